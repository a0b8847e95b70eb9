import {PixelRatio, StyleSheet, Text as NativeText, type TextProps as NativeTextProps} from 'react-native';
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

const maxFontScale = 2;

/** Raises `numberOfLines` with the font scale, so that enlarged text shows as many words. */
function scaleLineLimit({numberOfLines, allowFontScaling, maxFontSizeMultiplier}: NativeTextProps) {
  if (!numberOfLines || allowFontScaling === false) {
    return numberOfLines;
  }
  const fontScale = Math.min(PixelRatio.getFontScale(), maxFontSizeMultiplier ?? maxFontScale);
  return Math.round(numberOfLines * Math.max(fontScale, 1));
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
      maxFontSizeMultiplier={maxFontScale}
      {...props}
      numberOfLines={scaleLineLimit(props)}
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
