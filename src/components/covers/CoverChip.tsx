import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../../api/types';
import type {IconComponent} from '../../constants/icons';
import {radii, spacing} from '../../constants/layout';
import {createEventTheme} from '../../constants/themes';
import {Icon} from '../graphics/Icon';
import {Text} from '../text/Text';

interface CoverChipProps {
  themeColor: Schemas['ThemeColor'];
  icon: IconComponent;
  label: string;
}

/** A label that stays readable on any cover. */
export function CoverChip({themeColor, icon, label}: CoverChipProps) {
  return (
    <View style={[styles.chip, {backgroundColor: createEventTheme(themeColor).background}]}>
      <Icon icon={icon} color="accent" size={15} />
      <Text variant="caption" weight="semibold" color="textOnDark" style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
  },
  label: {flexShrink: 1},
});
