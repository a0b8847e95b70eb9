import {
  PixelRatio,
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';
import {colors, type ColorName} from '../../constants/colors';
import {
  fontFamilies,
  typography,
  type FontWeight,
  type TextVariant,
} from '../../constants/typography';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorName;
  align?: 'center' | 'right';
  /** Tabular figures without letter spacing, so ₦ stays clear of the digits. */
  isNumeric?: boolean;
}

const maxFontScale = 2;
/** Headings grow less than body text, as the platforms' own do, so that a long name fits a line. */
const maxScaledFontSize = 40;

function computeMaxFontScale(variant: TextVariant): number {
  return Math.max(1, Math.min(maxFontScale, maxScaledFontSize / typography[variant].fontSize));
}

/** Raises `numberOfLines` with the font scale, so that enlarged text shows as many words. */
function scaleLineLimit({numberOfLines, allowFontScaling}: NativeTextProps, maxScale: number) {
  if (!numberOfLines || allowFontScaling === false) {
    return numberOfLines;
  }
  const fontScale = Math.min(PixelRatio.getFontScale(), maxScale);
  return Math.round(numberOfLines * Math.max(fontScale, 1));
}

export function Text({
  variant = 'body',
  weight,
  color = 'textPrimary',
  align,
  isNumeric,
  maxFontSizeMultiplier,
  style,
  ...props
}: TextProps) {
  const maxScale = maxFontSizeMultiplier ?? computeMaxFontScale(variant);
  return (
    <NativeText
      maxFontSizeMultiplier={maxScale}
      {...props}
      numberOfLines={scaleLineLimit(props, maxScale)}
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
