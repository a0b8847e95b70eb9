import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {colors} from '../../constants/colors';
import {spacing} from '../../constants/layout';
import {formatCount, joinDetails} from '../../utils/text';
import {ProgressBar} from '../indicators/Progress';
import {Card} from '../layout/Card';
import {Text} from '../text/Text';

interface QueueCounts {
  pendingCount: number;
  sentCount: number;
  skippedCount: number;
}

/** Returns the number of the next entry and the queue's length, for "37 of 300". */
export function formatQueuePosition({pendingCount, sentCount, skippedCount}: QueueCounts) {
  const doneCount = sentCount + skippedCount;
  return {
    position: formatCount(doneCount + Math.min(pendingCount, 1)),
    total: formatCount(doneCount + pendingCount),
  };
}

export function QueueProgressCard({counts}: {counts: QueueCounts}) {
  const {t} = useTranslation();
  const {pendingCount, sentCount, skippedCount} = counts;
  const doneCount = sentCount + skippedCount;
  return (
    <Card variant="brand" style={styles.card}>
      <View style={styles.figures}>
        <Text variant="headingLarge">
          {t('messages.queue.position', formatQueuePosition(counts))}
        </Text>
        <Text color="textSecondary">
          {joinDetails(
            t('messages.queue.sentCount', {total: formatCount(sentCount)}),
            skippedCount > 0 &&
              t('messages.queue.skippedCount', {total: formatCount(skippedCount)}),
          )}
        </Text>
      </View>
      <ProgressBar
        value={doneCount}
        total={doneCount + pendingCount}
        trackColor={colors.primaryMuted}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.sm, paddingTop: spacing.md},
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
