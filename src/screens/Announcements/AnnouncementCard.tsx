import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {Schemas} from '../../api/types';
import {Card} from '../../components/layout/Card';
import {Text} from '../../components/text/Text';
import {spacing} from '../../constants/layout';
import {formatRecentTime} from '../../utils/dates';
import {formatCount, joinDetails} from '../../utils/text';
import {describeSegment} from '../Guests/guestLabels';

export function AnnouncementCard({announcement}: {announcement: Schemas['Announcement']}) {
  const {t} = useTranslation();
  const {audience, createdAt, message, reachedCount, unreachableCount} = announcement;
  return (
    <Card variant="muted" style={styles.card}>
      <Text>{message}</Text>
      <Text variant="caption" color="textSecondary">
        {joinDetails(
          formatRecentTime(createdAt),
          describeSegment(announcement),
          t(`announcements.audiences.${audience}`),
          t('announcements.reached', {count: reachedCount, total: formatCount(reachedCount)}),
          unreachableCount > 0 &&
            t('announcements.unreachable', {total: formatCount(unreachableCount)}),
        )}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.xs},
});
