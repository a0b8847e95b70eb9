import Check from 'lucide-react-native/icons/check';
import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import {colors} from '../../constants/colors';
import {minTouchSize, spacing} from '../../constants/layout';
import {Touchable} from '../buttons/Touchable';
import {Icon} from '../graphics/Icon';
import {Text} from '../text/Text';

interface ChoicePillProps {
  label: string;
  accessibilityLabel?: string;
  isSelected: boolean;
  isDisabled?: boolean;
  isOnDark?: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** One radio button of a guest's answer. */
export function ChoicePill({
  label,
  accessibilityLabel,
  isSelected,
  isDisabled,
  isOnDark,
  onPress,
  style,
}: ChoicePillProps) {
  return (
    <Touchable
      role="radio"
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.pill,
        isOnDark && styles.pillOnDark,
        isSelected && (isOnDark ? styles.selectedOnDark : styles.selected),
        isDisabled && styles.disabled,
        style,
      ]}>
      {isSelected && <Icon icon={Check} size={15} />}
      <Text
        weight={isSelected ? 'semibold' : 'medium'}
        color={isOnDark && !isSelected ? 'textOnDark' : 'textPrimary'}
        style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    minWidth: minTouchSize,
    maxWidth: '100%',
    minHeight: minTouchSize,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: minTouchSize / 2,
  },
  pillOnDark: {borderColor: colors.borderButtonOnDark},
  selected: {borderColor: colors.primary, backgroundColor: colors.primary},
  selectedOnDark: {borderColor: colors.surface, backgroundColor: colors.surface},
  disabled: {opacity: 0.4},
  label: {flexShrink: 1},
});
