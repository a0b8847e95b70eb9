import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useThankYouQueue, useThankYous} from '../../api/thankYous';
import type {Schemas} from '../../api/types';
import {Button} from '../../components/buttons/Button';
import {Avatar} from '../../components/graphics/Avatar';
import {FilterPill} from '../../components/inputs/FilterPill';
import {PillScroller} from '../../components/inputs/PillScroller';
import {EventHeader} from '../../components/layout/EventHeader';
import {Screen} from '../../components/layout/Screen';
import {ListRow} from '../../components/lists/ListRow';
import {PagedList} from '../../components/lists/PagedList';
import {UnconfirmedNotice} from '../../components/whatsApp/UnconfirmedNotice';
import type {ScreenProps} from '../../navigation/types';
import {joinDetails} from '../../utils/text';
import {EmptyNote} from '../Messages/EmptyNote';
import {describeTotal} from './giverLabels';
import {useThankYouActions} from './useThankYouActions';

type ThankYou = Schemas['ThankYou'];

const filters = [undefined, 'pending', 'sent', 'skipped'] as const;
const captionColors = {pending: undefined, sent: 'success', skipped: 'warning'} as const;

export function GiversScreen({route}: ScreenProps<'Givers'>) {
  const {t} = useTranslation();
  const {eventId} = route.params;
  const [filter, setFilter] = useState(route.params.status);
  const queue = useThankYouQueue(eventId).data;
  const thankYous = useThankYous(eventId, filter);
  const {changeStatus, activeChange, unconfirmedEntry} = useThankYouActions<ThankYou>(eventId);

  function renderGiver(thankYou: ThankYou) {
    const {id, name, status} = thankYou;
    const isThanked = status === 'sent';
    const isActive = activeChange?.entryId === id;
    return (
      <ListRow
        title={name}
        caption={joinDetails(
          status !== 'pending' && t(`thankYous.list.statuses.${status}`),
          describeTotal(thankYou),
        )}
        captionColor={captionColors[status]}
        avatar={<Avatar name={name} />}
        action={
          <Button
            label={t(isThanked ? 'messages.queue.undo' : 'thankYous.list.thank')}
            accessibilityLabel={t(
              isThanked ? 'messages.queue.undoFor' : 'thankYous.list.thankGiver',
              {name},
            )}
            variant={isThanked ? 'outline' : 'tonal'}
            size="small"
            requiresNetwork
            isLoading={isActive}
            isDisabled={activeChange !== undefined && !isActive}
            onPress={() => changeStatus(thankYou, isThanked ? 'pending' : 'sent')}
          />
        }
      />
    );
  }

  const pills = (
    <PillScroller>
      {filters.map(status => (
        <FilterPill
          key={status ?? 'all'}
          label={t(`thankYous.list.statuses.${status ?? 'all'}`)}
          count={status && queue?.[`${status}Count`]}
          isSelected={status === filter}
          onPress={() => setFilter(status)}
        />
      ))}
    </PillScroller>
  );
  const notice = unconfirmedEntry && !activeChange && (
    <UnconfirmedNotice
      name={unconfirmedEntry.name}
      onRetry={() => changeStatus(unconfirmedEntry, 'sent')}
    />
  );
  return (
    <Screen
      header={<EventHeader eventId={eventId} title={t('thankYous.list.title')} />}
      footer={notice}>
      <PagedList
        query={thankYous}
        header={pills}
        renderItem={renderGiver}
        empty={<EmptyNote message={t('thankYous.list.empty')} />}
      />
    </Screen>
  );
}
