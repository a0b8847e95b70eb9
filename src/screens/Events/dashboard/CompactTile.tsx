import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {Touchable} from '../../../components/buttons/Touchable';
import {Icon} from '../../../components/graphics/Icon';
import {Text} from '../../../components/text/Text';
import {colors} from '../../../constants/colors';
import type {IconComponent} from '../../../constants/icons';
import {radii, spacing} from '../../../constants/layout';
import {useIsLargeText} from '../../../utils/useIsLargeText';

interface CompactTileProps {
  icon: IconComponent;
  label: string;
  onPress: () => void;
}

export function CompactTile({icon, label, onPress}: CompactTileProps) {
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.cell, isLargeText && styles.wideCell]}>
      <Touchable onPress={() => onPress()} style={styles.tile}>
        <Icon icon={icon} color="textBrand" />
        <Text variant="caption" weight="medium" align="center">
          {label}
        </Text>
      </Touchable>
    </View>
  );
}

/** Lays CompactTiles out in three columns, or in two when the text is large. */
export function CompactTileGrid({children}: PropsWithChildren) {
  return <View style={styles.grid}>{children}</View>;
}

const styles = StyleSheet.create({
  // Padding in place of a gap keeps the tiles of an incomplete row as wide as the others.
  grid: {flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs},
  cell: {width: '33.3%', padding: spacing.xs},
  wideCell: {width: '50%'},
  tile: {
    flexGrow: 1,
    minHeight: 72,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceMuted,
  },
});
