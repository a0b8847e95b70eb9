import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Tone} from '../../constants/colors';
import type {IconComponent} from '../../constants/icons';
import {spacing} from '../../constants/layout';
import {useIsLargeText} from '../../utils/useIsLargeText';
import {Card} from '../layout/Card';
import {FittedNumber} from '../text/FittedNumber';
import {Icon} from '../graphics/Icon';
import {IconBadge} from '../graphics/IconBadge';
import {Skeleton} from '../states/Skeleton';
import {Text} from '../text/Text';

export interface StatTileProps {
  icon: IconComponent;
  tone: Tone;
  label: string;
  value: string;
  caption: string;
  onPress?: () => void;
}

export function StatTile({icon, tone, label, value, caption, onPress}: StatTileProps) {
  const isLargeText = useIsLargeText();
  return (
    <Card onPress={onPress} style={[styles.cell, isLargeText && styles.fullWidth, styles.tile]}>
      <View style={styles.heading}>
        <IconBadge icon={icon} tone={tone} size={28} />
        <Text weight="medium" style={styles.label}>
          {label}
        </Text>
      </View>
      <View style={styles.figures}>
        <View style={styles.fill}>
          <FittedNumber>{value}</FittedNumber>
          <Text variant="caption" color="textSecondary">
            {caption}
          </Text>
        </View>
        {onPress && <Icon icon={ChevronRight} color="textSecondary" size={16} />}
      </View>
    </Card>
  );
}

/** Lays StatTiles out in two columns, or in one when the text is large. */
export function TileGrid({children}: PropsWithChildren) {
  return <View style={styles.grid}>{children}</View>;
}

export function TileGridSkeleton({tileCount}: {tileCount: number}) {
  return (
    <TileGrid>
      {Array.from({length: tileCount}, (_, index) => (
        <View key={index} style={styles.cell}>
          <Skeleton height={100} />
        </View>
      ))}
    </TileGrid>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  cell: {flexBasis: '45%', flexGrow: 1},
  fullWidth: {flexBasis: '100%'},
  tile: {
    gap: spacing.xs,
    padding: spacing.md,
    paddingRight: spacing.sm,
  },
  heading: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  label: {flex: 1, letterSpacing: -0.1},
  figures: {flexDirection: 'row', alignItems: 'center'},
  fill: {flex: 1},
});
