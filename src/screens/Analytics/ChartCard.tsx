import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../../api/types';
import {Card} from '../../components/layout/Card';
import {IconBadge} from '../../components/graphics/IconBadge';
import {Text} from '../../components/text/Text';
import type {IconComponent} from '../../constants/icons';
import {spacing} from '../../constants/layout';

export interface ChartProps {
  report: Schemas['Analytics'];
}

interface ChartCardProps {
  title: string;
  total: string;
  unit?: string;
  /** The chart's text equivalent, one entry per data point. Without any, the empty state shows. */
  pointDescriptions: string[];
  emptyIcon: IconComponent;
  emptyMessage: string;
}

export function ChartCard({
  title,
  total,
  unit,
  pointDescriptions,
  emptyIcon,
  emptyMessage,
  children,
}: PropsWithChildren<ChartCardProps>) {
  return (
    <Card style={styles.stack}>
      <View style={styles.heading}>
        <Text role="heading" weight="semibold">
          {title}
        </Text>
        <Text variant="title" isNumeric>
          {total}
          {unit ? (
            <Text variant="caption" color="textSecondary">
              {' '}
              {unit}
            </Text>
          ) : null}
        </Text>
      </View>
      {pointDescriptions.length > 0 ? (
        <View
          accessible
          role="img"
          aria-label={`${title}: ${pointDescriptions.join('; ')}`}
          style={styles.stack}>
          {children}
        </View>
      ) : (
        <View style={styles.empty}>
          <IconBadge icon={emptyIcon} />
          <Text color="textSecondary" style={styles.emptyMessage}>
            {emptyMessage}
          </Text>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  stack: {gap: spacing.sm},
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  empty: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  emptyMessage: {flex: 1},
});
