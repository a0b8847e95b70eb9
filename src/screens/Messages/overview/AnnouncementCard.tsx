import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSubEventSummaries} from '../../../api/subEvents';
import type {Schemas} from '../../../api/types';
import {Card} from '../../../components/layout/Card';
import {Divider} from '../../../components/layout/Divider';
import {ListRow} from '../../../components/lists/ListRow';
import {Text} from '../../../components/text/Text';
import {spacing} from '../../../constants/layout';
import {formatDateTime} from '../../../utils/dates';
import {formatCount, joinDetails} from '../../../utils/text';
import {DeliverySummary} from '../../Deliveries/DeliverySummary';
import {toPluralValues} from '../../Guests/guestLabels';
import {describeAudience} from '../messageLabels';

interface AnnouncementCardProps {
  eventId: string;
  announcement: Schemas['Announcement'];
}

export function AnnouncementCard({eventId, announcement}: AnnouncementCardProps) {
  const {t} = useTranslation();
  const subEvents = useSubEventSummaries(eventId);
  const {message, reminderKind, sendAt, channel} = announcement;
  return (
    <Card hasRows>
      <View style={styles.summary}>
        {reminderKind && (
          <Text variant="caption" weight="semibold" color="textBrand">
            {t(`messages.reminders.titles.${reminderKind}`)}
          </Text>
        )}
        <Text weight="medium">{message}</Text>
        <Text variant="caption" color="textSecondary">
          {joinDetails(
            formatDateTime(sendAt),
            describeAudience(announcement, subEvents),
            channel && t(`messages.channels.${channel}`),
          )}
        </Text>
      </View>
      <Divider />
      <Outcome eventId={eventId} announcement={announcement} />
    </Card>
  );
}

function Outcome({eventId, announcement}: AnnouncementCardProps) {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const {id, message, status, channel, reachedCount, unreachableCount, sentCount} = announcement;
  if (reachedCount + unreachableCount === 0) {
    return (
      <Text color="warning" style={styles.note}>
        {t(status === 'stopped' ? 'messages.stopped' : 'messages.noAudience')}
      </Text>
    );
  }
  switch (channel) {
    case undefined: // Its outcomes were not kept.
      return (
        <Text color="textSecondary" style={styles.note}>
          {t('messages.guestCount', toPluralValues(reachedCount))}
        </Text>
      );
    case 'whatsapp':
      return (
        <ListRow
          title={t('messages.queue.progress', {
            sent: formatCount(sentCount),
            total: formatCount(reachedCount),
          })}
          hasChevron
          onPress={() => navigate('WhatsAppQueue', {eventId, queueId: id})}
        />
      );
    default:
      return (
        <View style={styles.counts}>
          <DeliverySummary eventId={eventId} batchId={id} title={message} counts={announcement} />
        </View>
      );
  }
}

const styles = StyleSheet.create({
  summary: {gap: spacing.xs, paddingTop: spacing.lg, paddingBottom: spacing.md},
  note: {paddingVertical: spacing.md},
  counts: {paddingVertical: spacing.sm},
});
