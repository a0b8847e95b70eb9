import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../../api/types';
import {ProgressBar} from '../../components/indicators/Progress';
import {Text} from '../../components/text/Text';
import {colors} from '../../constants/colors';
import {spacing} from '../../constants/layout';
import {formatCount} from '../../utils/text';

export function ThankYouProgress({queue}: {queue: Schemas['ThankYouQueue']}) {
  const {t} = useTranslation();
  const {pendingCount, sentCount, skippedCount} = queue;
  const giverCount = pendingCount + sentCount + skippedCount;
  if (giverCount === 0) {
    return null;
  }
  return (
    <View style={styles.progress}>
      <View style={styles.figures}>
        <Text variant="headingSmall">
          {t('thankYous.progress', {sent: formatCount(sentCount), total: formatCount(giverCount)})}
        </Text>
        {pendingCount > 0 && (
          <Text color="textSecondary">
            {t('thankYous.remaining', {total: formatCount(pendingCount)})}
          </Text>
        )}
      </View>
      <ProgressBar value={sentCount} total={giverCount} color={colors.success} />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: {gap: spacing.sm},
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
