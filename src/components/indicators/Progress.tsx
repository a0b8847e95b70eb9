import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {CircularProgress} from 'react-native-circular-progress';
import {colors} from '../../constants/colors';
import {radii} from '../../constants/layout';

interface ProgressProps {
  /** Read by screen readers. Omit it where the text beside the graphic says the same. */
  label?: string;
  value: number;
  total: number;
  color?: string;
  trackColor?: string;
}

/** Returns `value` as a whole percentage of `total`. It is 100 only when `value` has reached `total`. */
export function computePercentage(value: number, total: number): number {
  return total > 0 ? Math.floor((value * 100) / total) : 0;
}

function describeProgress(label: string | undefined, percentage: number) {
  if (label === undefined) {
    return {'aria-hidden': true};
  }
  return {
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': percentage,
  } as const;
}

export function ProgressBar({
  label,
  value,
  total,
  color = colors.primary,
  trackColor = colors.border,
}: ProgressProps) {
  const percentage = Math.min(computePercentage(value, total), 100);
  return (
    <View
      {...describeProgress(label, percentage)}
      style={[styles.bar, {backgroundColor: trackColor}]}>
      <View style={[styles.bar, {width: `${percentage}%`, backgroundColor: color}]} />
    </View>
  );
}

export function ProgressRing({
  label,
  value,
  total,
  color = colors.primary,
  trackColor = colors.primaryMuted,
  size,
  children,
}: PropsWithChildren<ProgressProps & {size: number}>) {
  const percentage = Math.min(computePercentage(value, total), 100);
  return (
    <View {...describeProgress(label, percentage)}>
      <CircularProgress
        size={size}
        width={Math.round(size / 10)}
        fill={percentage}
        rotation={0}
        lineCap="round"
        tintColor={color}
        backgroundColor={trackColor}
      />
      <View style={styles.ringContent}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {height: 6, borderRadius: radii.pill},
  ringContent: {position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center'},
});
