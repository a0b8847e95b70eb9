import type {PropsWithChildren} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {colors} from '../../constants/colors';
import {radii, shadows, spacing} from '../../constants/layout';
import {Touchable} from '../buttons/Touchable';

const variantStyles = {
  outline: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
    boxShadow: shadows.card,
  },
  muted: {backgroundColor: colors.surfaceMuted},
  brand: {backgroundColor: colors.primarySubtle},
  onDark: {backgroundColor: colors.surfaceOnDark},
} satisfies Record<string, ViewStyle>;

interface CardProps {
  variant?: keyof typeof variantStyles;
  /** Removes the vertical padding, for rows that bring their own. */
  hasRows?: boolean;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  variant = 'outline',
  hasRows,
  onPress,
  style,
  children,
}: PropsWithChildren<CardProps>) {
  const cardStyle = [styles.card, variantStyles[variant], hasRows && styles.rows, style];
  if (onPress) {
    return (
      <Touchable onPress={onPress} style={cardStyle}>
        {children}
      </Touchable>
    );
  }
  return <View style={cardStyle}>{children}</View>;
}

const styles = StyleSheet.create({
  card: {padding: spacing.lg, borderRadius: radii.card},
  rows: {paddingVertical: 0},
});
