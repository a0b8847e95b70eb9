import Mic from 'lucide-react-native/icons/mic';
import Plus from 'lucide-react-native/icons/plus';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {findRestriction, isActionAllowed} from '../../api/eventActions';
import {useEvent} from '../../api/events';
import {useRounds} from '../../api/rounds';
import {useSprayConfig} from '../../api/sprays';
import type {Schemas} from '../../api/types';
import {RestrictionNotice} from '../../components/indicators/RestrictionNotice';
import {EventHeader} from '../../components/layout/EventHeader';
import {Screen} from '../../components/layout/Screen';
import {ScrollContent} from '../../components/layout/ScrollContent';
import {EmptyState} from '../../components/states/EmptyState';
import {getVisibleData, QueryState} from '../../components/states/QueryState';
import {Skeleton} from '../../components/states/Skeleton';
import type {ScreenProps} from '../../navigation/types';
import {ActiveRoundCard} from './ActiveRoundCard';
import {McLinkSheet} from './McLinkSheet';
import {RoundTotals} from './RoundTotals';
import {StartRoundButton} from './StartRoundButton';
import {UpcomingRounds} from './UpcomingRounds';

const skeleton = (
  <>
    <Skeleton height={184} />
    <Skeleton height={60} />
    <Skeleton height={60} />
    <Skeleton height={60} />
  </>
);

export function RoundsScreen({route}: ScreenProps<'Rounds'>) {
  const {eventId} = route.params;
  const {t} = useTranslation();
  const eventQuery = useEvent(eventId);
  const roundsQuery = useRounds(eventId);
  const [isLinkSheetOpen, setIsLinkSheetOpen] = useState(false);
  const nextRound = getVisibleData(roundsQuery)?.items.find(round => !round.startedAt);
  const canStart = eventQuery.data && isActionAllowed(eventQuery.data, 'spray');

  const footer = canStart && nextRound && (
    <StartRoundButton
      eventId={eventId}
      roundId={nextRound.id}
      label={t('rounds.startNext', {title: nextRound.title})}
    />
  );
  const linkAction = {
    icon: Mic,
    label: t('rounds.mc.title'),
    onPress: () => setIsLinkSheetOpen(true),
  };
  return (
    <Screen
      header={<EventHeader eventId={eventId} title={t('rounds.title')} actions={[linkAction]} />}
      footer={footer}>
      <ScrollContent isRefreshable>
        <QueryState query={roundsQuery} skeleton={skeleton}>
          {page => (
            <QueryState query={eventQuery} skeleton={skeleton} hasBanner={false}>
              {event => <RoundsContent event={event} page={page} />}
            </QueryState>
          )}
        </QueryState>
      </ScrollContent>
      {isLinkSheetOpen && (
        <McLinkSheet eventId={eventId} onClose={() => setIsLinkSheetOpen(false)} />
      )}
    </Screen>
  );
}

function RoundsContent({event, page}: {event: Schemas['Event']; page: Schemas['RoundPage']}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const giftStyle = useSprayConfig(event.id).data?.giftStyle ?? 'festive';
  const restriction = findRestriction(event, 'spray');
  const isOver = restriction !== undefined && !restriction.isTemporary;
  const rounds = page.items.filter(round => !round.isRemoved);
  const openEditor = () => navigation.navigate('EditRounds', {eventId: event.id});

  if (page.items.length === 0 && !isOver) {
    return (
      <EmptyState
        illustration="gifts"
        title={t('rounds.emptyTitle', {context: giftStyle})}
        message={t('rounds.emptyMessage')}
        action={{label: t('rounds.addFirst'), icon: Plus, onPress: openEditor}}
      />
    );
  }
  return (
    <>
      {restriction ? (
        <RestrictionNotice
          restriction={restriction}
          message={isOver ? undefined : t('rounds.draftMessage')}
        />
      ) : (
        <ActiveRoundCard
          event={event}
          giftStyle={giftStyle}
          round={rounds.find(round => round.isActive)}
        />
      )}
      {!isOver && <UpcomingRounds event={event} rounds={rounds} onEdit={openEditor} />}
      <RoundTotals event={event} page={page} />
    </>
  );
}
