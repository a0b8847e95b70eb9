import Check from 'lucide-react-native/icons/check';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {colors} from '../../constants/colors';
import type {IconComponent} from '../../constants/icons';
import {minTouchSize, radii, spacing} from '../../constants/layout';
import {formatCount} from '../../utils/text';
import {Icon} from '../graphics/Icon';
import {Text} from '../text/Text';
import {Touchable} from '../buttons/Touchable';

interface FilterPillProps {
  label: string;
  accessibilityLabel?: string;
  count?: number;
  trailingIcon?: IconComponent;
  isSelected: boolean;
  isStruckThrough?: boolean;
  /** A checkbox pill shows a tick, because several can be selected. */
  role?: 'radio' | 'checkbox' | 'button';
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export function FilterPill({
  label,
  accessibilityLabel,
  count,
  trailingIcon,
  isSelected,
  isStruckThrough,
  role = 'radio',
  onPress,
  style,
}: FilterPillProps) {
  const weight = isSelected ? 'semibold' : 'medium';
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={[styles.target, style]}>
      <View style={[styles.pill, isSelected && styles.selected]}>
        {role === 'checkbox' && isSelected && <Icon icon={Check} size={15} />}
        <Text weight={weight} style={[styles.label, isStruckThrough && styles.struckThrough]}>
          {label}
        </Text>
        {count !== undefined && (
          <Text weight={weight} color={isSelected ? 'textPrimary' : 'textSecondary'}>
            {formatCount(count)}
          </Text>
        )}
        {trailingIcon && <Icon icon={trailingIcon} size={15} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: minTouchSize,
    minHeight: minTouchSize,
    justifyContent: 'center',
    paddingVertical: spacing.xs,
  },
  pill: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.borderButton,
    borderRadius: radii.cover,
    backgroundColor: colors.surface,
  },
  label: {flexShrink: 1},
  struckThrough: {textDecorationLine: 'line-through'},
  selected: {borderColor: colors.primary, backgroundColor: colors.primary},
});
