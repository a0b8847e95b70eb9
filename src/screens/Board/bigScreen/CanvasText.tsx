import {Text, type TextProps} from '../../../components/text/Text';
import {formatNaira} from '../../../utils/money';
import {useCountUp} from '../useCountUp';

/** Mean advance widths, as fractions of the font size. */
const characterWidths = {numeric: 0.64, text: 0.56};

export interface CanvasTextProps extends TextProps {
  /** The font size in design pixels. */
  size: number;
  lineHeight?: number;
  isDisplay?: boolean;
}

/** Text of the big screen. It ignores the system's text size, because the hall reads it. */
export function CanvasText({
  size,
  lineHeight = size * 1.2,
  isDisplay,
  style,
  ...props
}: CanvasTextProps) {
  const letterSpacing = isDisplay || props.isNumeric ? 0 : size * -0.02;
  // A phone clips glyphs to the text's box, and tone marks reach beyond a tight line.
  const overhang = size * 0.2;
  return (
    <Text
      variant={isDisplay ? 'displayLarge' : 'body'}
      weight={isDisplay ? undefined : 'semibold'}
      color="textOnDark"
      allowFontScaling={false}
      {...props}
      style={[
        {
          fontSize: size,
          lineHeight,
          letterSpacing,
          paddingVertical: overhang,
          marginVertical: -overhang,
        },
        style,
      ]}
    />
  );
}

interface CanvasLineProps extends CanvasTextProps {
  children: string;
  width: number;
}

/** One line, such as an amount or an address, that shrinks from `size` to fit `width`. */
export function CanvasLine({size, width, ...props}: CanvasLineProps) {
  const characterWidth = props.isNumeric ? characterWidths.numeric : characterWidths.text;
  const fittedSize = Math.min(size, width / (props.children.length * characterWidth));
  return <CanvasText weight="bold" numberOfLines={1} {...props} size={fittedSize} />;
}

interface CanvasTotalProps extends Omit<CanvasLineProps, 'children'> {
  /** Undefined while amounts are hidden. */
  kobo?: number;
  textWithoutAmount: string;
}

export function CanvasTotal({kobo, textWithoutAmount, ...props}: CanvasTotalProps) {
  const displayedKobo = useCountUp(kobo ?? 0);
  return (
    <CanvasLine isNumeric {...props}>
      {kobo === undefined ? textWithoutAmount : formatNaira(displayedKobo)}
    </CanvasLine>
  );
}

export const labelProps = {size: 32, weight: 'medium', color: 'textOnDarkSecondary'} as const;
