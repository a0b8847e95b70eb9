import {StyleSheet} from 'react-native';
import type {ColorName} from '../../constants/colors';
import type {IconComponent} from '../../constants/icons';
import {minTouchSize, spacing} from '../../constants/layout';
import {Icon} from '../graphics/Icon';
import {Text} from '../text/Text';
import {Touchable} from './Touchable';

export interface TextButtonProps {
  label: string;
  accessibilityLabel?: string;
  onPress: () => void;
  icon?: IconComponent;
  color?: ColorName;
  isDisabled?: boolean;
}

export function TextButton({
  label,
  accessibilityLabel,
  onPress,
  icon,
  color = 'textBrand',
  isDisabled,
}: TextButtonProps) {
  const foreground = isDisabled ? 'textSecondary' : color;
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.button}>
      {icon && <Icon icon={icon} color={foreground} size={16} />}
      <Text weight="semibold" color={foreground} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: minTouchSize,
    minHeight: minTouchSize,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  label: {flexShrink: 1},
});
