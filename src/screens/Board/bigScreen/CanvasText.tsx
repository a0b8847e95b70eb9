import {Text, type TextProps} from '../../../components/text/Text';

/** Mean advance widths, as fractions of the font size. */
const characterWidths = {numeric: 0.61, text: 0.56, display: 0.5};
const minFontSize = 22;

interface CanvasTextProps extends TextProps {
  children: string;
  /** The font size in design pixels. */
  size: number;
  lineHeight?: number;
  isDisplay?: boolean;
  /** Shrinks the font until the text fits this width. */
  fitWidth?: number;
}

/** One line of the big screen. It ignores the system's text size, because the hall reads it. */
export function CanvasText({
  size,
  lineHeight = size * 1.4,
  isDisplay,
  fitWidth = Infinity,
  style,
  ...props
}: CanvasTextProps) {
  const letterWidth = isDisplay ? characterWidths.display : characterWidths.text;
  const characterWidth = props.isNumeric ? characterWidths.numeric : letterWidth;
  const fittedSize = Math.max(fitWidth / (props.children.length * characterWidth), minFontSize);
  const fontSize = Math.min(size, fittedSize);
  const letterSpacing = isDisplay || props.isNumeric ? 0 : fontSize * -0.02;
  return (
    <Text
      variant={isDisplay ? 'displayLarge' : 'body'}
      weight={isDisplay ? undefined : 'semibold'}
      color="textOnDark"
      numberOfLines={1}
      allowFontScaling={false}
      {...props}
      style={[{fontSize, lineHeight, letterSpacing}, style]}
    />
  );
}
