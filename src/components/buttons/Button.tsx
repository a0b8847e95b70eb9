import {ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {colors} from '../../constants/colors';
import type {IconComponent} from '../../constants/icons';
import {controlHeight, minTouchSize, radii, spacing} from '../../constants/layout';
import {joinDetails} from '../../utils/text';
import {useButtonAppearance, type ButtonStateProps, type ButtonVariant} from './buttonAppearance';
import {Icon} from '../graphics/Icon';
import {Text} from '../text/Text';
import {Touchable} from './Touchable';

export interface ButtonProps extends ButtonStateProps {
  label: string;
  /** Replaces `label` for screen readers where several buttons share it. */
  accessibilityLabel?: string;
  /** Shown at the end of the button, which moves `label` to its start. */
  amount?: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: 'regular' | 'small';
  icon?: IconComponent;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  accessibilityLabel,
  amount,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  style,
  ...state
}: ButtonProps) {
  const {isPressDisabled, foreground, surfaceStyle} = useButtonAppearance(variant, state);
  const isSmall = size === 'small';
  return (
    <Touchable
      aria-label={accessibilityLabel ?? joinDetails(label, amount)}
      aria-busy={state.isLoading}
      disabled={isPressDisabled}
      onPress={() => onPress()}
      style={[styles.target, style]}>
      <View style={[styles.surface, isSmall ? styles.small : styles.regular, surfaceStyle]}>
        {state.isLoading && <ActivityIndicator color={colors[foreground]} />}
        {!state.isLoading && icon && (
          <Icon icon={icon} color={foreground} size={isSmall ? 16 : 20} />
        )}
        <Text
          variant={isSmall ? 'body' : 'bodyLarge'}
          weight="semibold"
          color={foreground}
          align="center"
          style={styles.label}>
          {label}
        </Text>
        {amount ? (
          <Text
            variant="bodyLarge"
            weight="semibold"
            color={foreground}
            isNumeric
            style={styles.amount}>
            {amount}
          </Text>
        ) : null}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {minHeight: minTouchSize, justifyContent: 'center'},
  surface: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
  },
  regular: {minHeight: controlHeight, gap: spacing.sm, borderRadius: radii.control},
  small: {minHeight: 36, gap: 6, borderRadius: radii.pill},
  label: {flexShrink: 1},
  amount: {marginLeft: 'auto'},
});
