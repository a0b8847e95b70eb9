import {useNavigation} from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import {useTranslation} from 'react-i18next';
import {useSubEventSummaries} from '../../../api/subEvents';
import type {Schemas} from '../../../api/types';
import {IconBadge} from '../../../components/graphics/IconBadge';
import {Card} from '../../../components/layout/Card';
import {DividedRows} from '../../../components/layout/Divider';
import {ListRow} from '../../../components/lists/ListRow';
import {formatDateTime} from '../../../utils/dates';
import {joinDetails} from '../../../utils/text';
import {describeAudience} from '../messageLabels';
import {ReminderRow} from './ReminderRow';

interface ScheduledCardProps {
  eventId: string;
  upcoming: Schemas['UpcomingMessages'];
}

export function ScheduledCard({eventId, upcoming}: ScheduledCardProps) {
  const {t} = useTranslation();
  const subEvents = useSubEventSummaries(eventId);
  const {navigate} = useNavigation();

  function renderAnnouncement(announcement: Schemas['Announcement']) {
    const {id, message, sendAt, channel = 'sms'} = announcement;
    const recipients = joinDetails(
      describeAudience(announcement, subEvents),
      t(`messages.channels.${channel}`),
    );
    return (
      <ListRow
        key={id}
        title={message}
        maxTitleLines={2}
        caption={`${formatDateTime(sendAt)}\n${recipients}`}
        avatar={<IconBadge icon={Clock} />}
        hasChevron
        onPress={() => navigate('ScheduledMessage', {eventId, announcement})}
      />
    );
  }

  return (
    <Card hasRows>
      <DividedRows>
        {upcoming.reminders.map(reminder => (
          <ReminderRow key={reminder.kind} eventId={eventId} reminder={reminder} />
        ))}
        {upcoming.scheduled.map(renderAnnouncement)}
      </DividedRows>
    </Card>
  );
}
