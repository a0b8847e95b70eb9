import SquarePen from 'lucide-react-native/icons/square-pen';
import {useTranslation} from 'react-i18next';
import {findRestriction} from '../../../api/eventActions';
import {useEvent} from '../../../api/events';
import {usePastAnnouncements, useUpcomingMessages} from '../../../api/messages';
import {Button} from '../../../components/buttons/Button';
import {RestrictionNotice} from '../../../components/indicators/RestrictionNotice';
import {EventHeader} from '../../../components/layout/EventHeader';
import {Screen} from '../../../components/layout/Screen';
import {ScrollContent} from '../../../components/layout/ScrollContent';
import {SectionHeader} from '../../../components/layout/SectionHeader';
import {PagedList} from '../../../components/lists/PagedList';
import {getVisibleData, QueryPlaceholder} from '../../../components/states/QueryState';
import {Skeleton} from '../../../components/states/Skeleton';
import type {ScreenProps} from '../../../navigation/types';
import {NoticeDeliveries} from '../../Deliveries/NoticeDeliveries';
import {EmptyNote} from '../EmptyNote';
import {AnnouncementCard} from './AnnouncementCard';
import {QueueCard} from './QueueCard';
import {ScheduledCard} from './ScheduledCard';

const skeleton = (
  <>
    <Skeleton height={156} />
    <Skeleton height={150} />
  </>
);

export function MessagesScreen({navigation, route}: ScreenProps<'Messages'>) {
  const {t} = useTranslation();
  const {eventId} = route.params;
  const event = useEvent(eventId).data;
  const restriction = event && findRestriction(event, 'announce');
  const upcomingQuery = useUpcomingMessages(eventId);
  const upcoming = getVisibleData(upcomingQuery);
  const history = usePastAnnouncements(eventId);

  const footer = (
    <Button
      label={t('messages.new')}
      icon={SquarePen}
      isDisabled={restriction !== undefined}
      requiresNetwork
      onPress={() => navigation.navigate('Announcement', {eventId})}
    />
  );
  return (
    <Screen header={<EventHeader eventId={eventId} title={t('messages.title')} />} footer={footer}>
      {upcoming ? (
        <PagedList
          query={history}
          header={
            <>
              <RestrictionNotice restriction={restriction} />
              {upcoming.queues.map(queue => (
                <QueueCard key={queue.id} eventId={eventId} queue={queue} />
              ))}
              <SectionHeader title={t('messages.scheduled')} />
              <ScheduledCard eventId={eventId} upcoming={upcoming} />
              <NoticeDeliveries eventId={eventId} />
              <SectionHeader title={t('messages.sent')} />
            </>
          }
          renderItem={announcement => (
            <AnnouncementCard eventId={eventId} announcement={announcement} />
          )}
          empty={
            <EmptyNote title={t('messages.nothingSent')} message={t('messages.nothingSentHint')} />
          }
          skeleton={skeleton}
          separator="gap"
        />
      ) : (
        <ScrollContent>
          <QueryPlaceholder query={upcomingQuery} skeleton={skeleton} />
        </ScrollContent>
      )}
    </Screen>
  );
}
