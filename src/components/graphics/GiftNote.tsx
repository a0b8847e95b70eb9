import {memo} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import Svg, {Circle, G, Path, Rect, Text as SvgText} from 'react-native-svg';
import {colors} from '../../constants/colors';
import {getNoteColors, noteAspectRatio, type NoteColors} from '../../constants/notes';
import {fontFamilies} from '../../constants/typography';

interface GiftNoteProps {
  /** Selects the note's colours. */
  amountKobo: number;
  width: number;
  /** Printed under the medallion, such as "₦500". */
  label?: string;
  style?: StyleProp<ViewStyle>;
}

const rayAngles = Array.from({length: 28}, (_, index) => (index * 2 * Math.PI) / 28);
const raysPath = buildRaysPath(28, 35);
const dotsPath = buildRaysPath(41, 41.05);

/** The decorative note of design/note-*.svg, drawn on a 120 by 220 canvas. */
export const GiftNote = memo(function GiftNoteView({
  amountKobo,
  width,
  label,
  style,
}: GiftNoteProps) {
  const noteColors = getNoteColors(amountKobo);
  return (
    <View aria-hidden style={style}>
      <Svg width={width} height={width / noteAspectRatio} viewBox="0 0 120 220">
        <Rect width={120} height={220} rx={9} fill={noteColors.background} />
        <Path
          d="M0 10h120M0 40h120M0 180h120M0 210h120"
          stroke={noteColors.foreground}
          strokeWidth={2}
        />
        <DiamondBand top={14} noteColors={noteColors} />
        <DiamondBand top={184} noteColors={noteColors} />
        <G
          transform={`translate(60 ${label ? 94 : 110})`}
          fill="none"
          stroke={noteColors.foreground}
          strokeLinecap="round"
          strokeLinejoin="round">
          <Path d={dotsPath} strokeWidth={3.4} />
          <Path d={raysPath} strokeWidth={2} />
          <Circle r={23} fill={colors.accentSubtle} stroke="none" />
          <Path d="M-8 11v-22l16 22v-22M-13 -3h26M-13 3h26" strokeWidth={2.8} />
        </G>
        {label ? (
          <SvgText
            x={60}
            y={166}
            textAnchor="middle"
            fontFamily={fontFamilies.bold}
            fontSize={Math.min(24, 165 / label.length)}
            fill={noteColors.foreground}>
            {label}
          </SvgText>
        ) : null}
      </Svg>
    </View>
  );
});

/** A 120 by 22 band of a note, for use inside an `Svg`. */
function DiamondBand({top, noteColors}: {top: number; noteColors: NoteColors}) {
  return (
    <G transform={`translate(0 ${top})`}>
      <Rect width={120} height={22} fill={noteColors.foreground} />
      <Path d={buildDiamondsPath(7.5)} fill={colors.accentSubtle} />
      <Path d={buildDiamondsPath(22.5)} fill={noteColors.background} />
    </G>
  );
}

function buildDiamondsPath(firstX: number): string {
  return [0, 30, 60, 90].map(offset => `M${firstX + offset} 3.5l6 7.5l-6 7.5l-6 -7.5z`).join('');
}

function buildRaysPath(innerRadius: number, outerRadius: number): string {
  const formatPoint = (angle: number, radius: number) =>
    `${(radius * Math.cos(angle)).toFixed(2)} ${(radius * Math.sin(angle)).toFixed(2)}`;
  return rayAngles
    .map(angle => `M${formatPoint(angle, innerRadius)}L${formatPoint(angle, outerRadius)}`)
    .join('');
}
