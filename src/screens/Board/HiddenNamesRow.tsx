import UserRoundX from 'lucide-react-native/icons/user-round-x';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useHiddenNames, useSetHidden} from '../../api/board';
import {getErrorMessage} from '../../api/errors';
import type {PagedQuery} from '../../api/hooks';
import type {Schemas} from '../../api/types';
import {Button} from '../../components/buttons/Button';
import {TextButton} from '../../components/buttons/TextButton';
import {IconBadge} from '../../components/graphics/IconBadge';
import {ErrorNotice} from '../../components/indicators/Notice';
import {DividedRows} from '../../components/layout/Divider';
import {ListRow} from '../../components/lists/ListRow';
import {Sheet} from '../../components/overlays/Sheet';
import {useOverlay} from '../../components/overlays/useOverlay';
import {Text} from '../../components/text/Text';

/** Leads to the names that can be restored. It renders nothing while there is none. */
export function HiddenNamesRow({eventId, isOnDark}: {eventId: string; isOnDark?: boolean}) {
  const {t} = useTranslation();
  const query = useHiddenNames(eventId);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      {Boolean(query.data?.length) && (
        <ListRow
          isOnDark={isOnDark}
          leading={<IconBadge icon={UserRoundX} />}
          title={t('board.hiddenNames.title')}
          caption={t('board.hiddenNames.hint')}
          hasChevron
          onPress={() => setIsOpen(true)}
        />
      )}
      {isOpen && (
        <HiddenNamesSheet eventId={eventId} query={query} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}

interface HiddenNamesSheetProps {
  eventId: string;
  query: PagedQuery<Schemas['HiddenName']>;
  onClose: () => void;
}

function HiddenNamesSheet({eventId, query, onClose}: HiddenNamesSheetProps) {
  const {t} = useTranslation();
  const overlay = useOverlay(onClose);
  const setHidden = useSetHidden(eventId);
  const [errorMessage, setErrorMessage] = useState<string>();
  const names = query.data ?? [];

  function restoreName(displayName: string) {
    setErrorMessage(undefined);
    setHidden.mutate(
      {target: {type: 'name', displayName}, hidden: false},
      {onError: error => setErrorMessage(getErrorMessage(error))},
    );
  }

  return (
    <Sheet
      overlay={overlay}
      title={t('board.hiddenNames.title')}
      caption={t('board.hiddenNames.hint')}>
      <ErrorNotice message={errorMessage} />
      {names.length === 0 && <Text color="textSecondary">{t('board.hiddenNames.empty')}</Text>}
      <DividedRows>
        {names.map(({id, displayName}) => (
          <ListRow
            key={id}
            title={displayName}
            action={
              <Button
                label={t('board.hiddenNames.restore')}
                accessibilityLabel={t('board.hiddenNames.restoreLabel', {name: displayName})}
                variant="tonal"
                size="small"
                requiresNetwork
                isDisabled={setHidden.isPending}
                onPress={() => restoreName(displayName)}
              />
            }
          />
        ))}
      </DividedRows>
      {query.hasNextPage && (
        <TextButton label={t('board.hiddenNames.more')} onPress={query.fetchNextPage} />
      )}
    </Sheet>
  );
}
