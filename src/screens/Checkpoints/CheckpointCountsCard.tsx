import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../../api/types';
import {ProgressBar} from '../../components/indicators/Progress';
import {Card} from '../../components/layout/Card';
import {Text} from '../../components/text/Text';
import {spacing} from '../../constants/layout';
import {formatCount} from '../../utils/text';
import {CheckpointBadge} from './CheckpointBadge';

/** Renders nothing for a sub-event that scans only at its entry. */
export function CheckpointCountsCard({
  checkpoints = [],
}: {
  checkpoints?: Schemas['CheckpointCounts'];
}) {
  const {t} = useTranslation();
  if (checkpoints.length === 0) {
    return null;
  }
  return (
    <Card style={styles.card}>
      <Text role="heading" weight="semibold">
        {t('checkpoints.title')}
      </Text>
      {checkpoints.map(({id, name, kind, admittedCount, expectedCount}) => (
        <View key={id} accessible style={styles.row}>
          <CheckpointBadge kind={kind} />
          <View style={styles.figures}>
            <Text weight="semibold">{name}</Text>
            <ProgressBar value={admittedCount} total={expectedCount} />
            <Text variant="caption" color="textSecondary" isNumeric>
              {t(`checkpoints.progress.${kind}`, {
                count: expectedCount,
                part: formatCount(admittedCount),
                total: formatCount(expectedCount),
              })}
            </Text>
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.md},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  figures: {flex: 1, gap: spacing.xs},
});
