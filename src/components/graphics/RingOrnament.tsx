import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';
import type {Schemas} from '../../api/types';
import {colors} from '../../constants/colors';
import {createEventTheme} from '../../constants/themes';

const size = 140;
const offsets = {
  left: {left: -100},
  right: {right: -100},
  topRight: {top: -size / 2, right: -size / 2},
};

interface RingOrnamentProps {
  position: keyof typeof offsets;
  themeColor: Schemas['ThemeColor'];
}

/** Dashes a circle into `count` marks of length `markLength`. */
function buildDashedCircle(radius: number, count: number, markLength: number) {
  const gapLength = (2 * Math.PI * radius) / count - markLength;
  return {r: radius, fill: 'none', strokeDasharray: [markLength, gapLength]};
}

/** An adire ring that reaches in from a side or a corner of a parent that clips it. */
export const RingOrnament = memo(function RingOrnamentView({
  position,
  themeColor,
}: RingOrnamentProps) {
  const theme = createEventTheme(themeColor);
  return (
    <View aria-hidden style={[styles.ring, offsets[position]]}>
      <Svg width={size} height={size} viewBox="-70 -70 140 140">
        <Circle
          {...buildDashedCircle(67, 48, 0.1)}
          stroke={theme.light}
          strokeWidth={3}
          strokeLinecap="round"
        />
        <Circle r={62} fill={theme.base} />
        <Circle {...buildDashedCircle(54, 44, 2)} stroke={colors.accent} strokeWidth={9} />
        <Circle r={44} fill={colors.primary} />
        <Circle r={37} fill="none" stroke={theme.background} strokeWidth={2} />
        <Circle r={30} fill="none" stroke={theme.background} strokeWidth={2} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  ring: {position: 'absolute'},
});
