import Mic from 'lucide-react-native/icons/mic';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useIssueMcLink, useRounds} from '../../api/rounds';
import type {Schemas} from '../../api/types';
import {Button} from '../../components/buttons/Button';
import {IconBadge} from '../../components/graphics/IconBadge';
import {ListRow} from '../../components/lists/ListRow';
import {McLinkSheet} from './McLinkSheet';
import {roundIconsByGiftStyle} from './roundIcons';
import {useShareMcLink} from './useShareMcLink';

export function RoundsRow({config: {eventId, giftStyle}}: {config: Schemas['SprayConfig']}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const rounds = useRounds(eventId).data?.items.filter(round => !round.isRemoved) ?? [];
  const activeRound = rounds.find(round => round.isActive);
  const idleCaption =
    rounds.length > 0
      ? t('rounds.roundCount', {count: rounds.length})
      : t('rounds.hint', {context: giftStyle});
  return (
    <ListRow
      leading={<IconBadge icon={roundIconsByGiftStyle[giftStyle]} />}
      title={t('rounds.title')}
      caption={
        activeRound
          ? t('rounds.activeWithTitle', {context: giftStyle, title: activeRound.title})
          : idleCaption
      }
      hasChevron
      onPress={() => navigation.navigate('Rounds', {eventId})}
    />
  );
}

export function McPageRow({eventId}: {eventId: string}) {
  const {t} = useTranslation();
  const issueLink = useIssueMcLink(eventId);
  const shareLink = useShareMcLink(eventId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        leading={<IconBadge icon={Mic} />}
        title={t('rounds.mc.title')}
        caption={t('rounds.mc.hint')}
        onPress={() => setIsSheetOpen(true)}
        action={
          <Button
            label={t('rounds.mc.share')}
            accessibilityLabel={t('rounds.mc.shareLabel')}
            variant="tonal"
            size="small"
            requiresNetwork
            isLoading={issueLink.isPending}
            onPress={() => issueLink.mutate(undefined, {onSuccess: ({url}) => shareLink(url)})}
          />
        }
      />
      {isSheetOpen && <McLinkSheet eventId={eventId} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
