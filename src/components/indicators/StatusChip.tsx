import {StyleSheet, View} from 'react-native';
import {colors, tones, type Tone} from '../../constants/colors';
import type {IconComponent} from '../../constants/icons';
import {radii, spacing} from '../../constants/layout';
import {Icon} from '../graphics/Icon';
import {Text} from '../text/Text';

export interface StatusChipProps {
  label: string;
  tone: Tone;
  icon?: IconComponent;
}

export function StatusChip({label, tone, icon}: StatusChipProps) {
  const {foreground, background} = tones[tone];
  return (
    <View style={[styles.chip, {backgroundColor: colors[background]}]}>
      {icon && <Icon icon={icon} color={foreground} size={13} />}
      <Text
        variant="caption"
        weight="semibold"
        color={foreground}
        maxFontSizeMultiplier={1.4}
        style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: 24,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 9,
    borderRadius: radii.pill,
  },
  label: {flexShrink: 1},
});
