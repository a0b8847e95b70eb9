import {StyleSheet, Text as NativeText, type TextProps as NativeTextProps} from 'react-native';
import {colors, type ColorName} from '../constants/colors';
import {fontFamilies, typography, type FontWeight, type TextVariant} from '../constants/typography';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorName;
  align?: 'center' | 'right';
  /** Tabular figures without letter spacing, so ₦ stays clear of the digits. */
  isNumeric?: boolean;
}

export function Text({
  variant = 'body',
  weight,
  color = 'textPrimary',
  align,
  isNumeric,
  style,
  ...props
}: TextProps) {
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...props}
      style={[
        typography[variant],
        {color: colors[color], textAlign: align},
        weight && {fontFamily: fontFamilies[weight]},
        isNumeric && styles.numeric,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  numeric: {fontVariant: ['tabular-nums'], letterSpacing: 0},
});
