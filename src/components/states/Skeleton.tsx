import {useEffect} from 'react';
import {StyleSheet, View, type DimensionValue} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import {colors} from '../../constants/colors';
import {radii, spacing} from '../../constants/layout';
import {useDevice} from '../../context/services';

const sweepDurationMs = 1200;
const highlightColors = [`${colors.surface}00`, `${colors.surface}55`, `${colors.surface}00`];

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
  radius?: number;
}

/** A placeholder block. It is translucent, so it suits light and dark screens. */
export function Skeleton({height, width = '100%', radius = radii.card}: SkeletonProps) {
  const {Gradient} = useDevice();
  const offset = useSharedValue(-100);
  const highlightStyle = useAnimatedStyle(() => ({transform: [{translateX: `${offset.value}%`}]}));
  useEffect(() => {
    offset.value = withRepeat(withTiming(100, {duration: sweepDurationMs}), -1);
  }, [offset]);

  return (
    <View style={[styles.block, {width, height, borderRadius: radius}]}>
      <Animated.View style={[StyleSheet.absoluteFill, highlightStyle]}>
        <Gradient colors={highlightColors} direction="horizontal" />
      </Animated.View>
    </View>
  );
}

export function ListSkeleton({rowCount = 6}: {rowCount?: number}) {
  return (
    <View>
      {Array.from({length: rowCount}, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton width={40} height={40} radius={radii.badge} />
          <View style={styles.lines}>
            <Skeleton width={index % 2 ? '55%' : '75%'} height={12} />
            <Skeleton width="45%" height={10} />
          </View>
          <Skeleton width={64} height={14} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  block: {overflow: 'hidden', backgroundColor: colors.skeleton},
  row: {height: 60, flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  lines: {flex: 1, gap: spacing.sm},
});
