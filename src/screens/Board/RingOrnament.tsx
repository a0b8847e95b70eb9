import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';
import type {Schemas} from '../../api/types';
import {colors} from '../../constants/colors';
import {createEventTheme} from '../../constants/themes';

const size = 140;
const visibleWidth = 40;

interface RingOrnamentProps {
  side: 'left' | 'right';
  themeColor: Schemas['ThemeColor'];
}

/** Dashes a circle into `count` marks of length `markLength`. */
function buildDashedCircle(radius: number, count: number, markLength: number) {
  const gapLength = (2 * Math.PI * radius) / count - markLength;
  return {r: radius, fill: 'none', strokeDasharray: [markLength, gapLength]};
}

/** An adire ring that reaches in from one side of a parent that clips it. */
export const RingOrnament = memo(function RingOrnamentView({side, themeColor}: RingOrnamentProps) {
  const theme = createEventTheme(themeColor);
  return (
    <View aria-hidden style={[styles.ring, {[side]: visibleWidth - size}]}>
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
