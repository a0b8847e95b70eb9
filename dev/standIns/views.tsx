import {Image, StyleSheet, View, type ViewStyle} from 'react-native';
import {colors} from '../../src/constants/colors';
import {radii, spacing} from '../../src/constants/layout';
import {fontFamilies} from '../../src/constants/typography';
import type {DatePickerProps, GradientProps} from '../../src/device/types';

export function Gradient({colors: stopColors, locations, direction, style}: GradientProps) {
  const stops = stopColors.map((color, index) =>
    locations ? `${color} ${locations[index]! * 100}%` : color,
  );
  const side = direction === 'horizontal' ? 'right' : 'bottom';
  const background = {
    backgroundImage: `linear-gradient(to ${side}, ${stops.join()})`,
    pointerEvents: 'none',
  };
  return <View style={[style ?? StyleSheet.absoluteFill, background as ViewStyle]} />;
}

export function CachedImage({url}: {url: string}) {
  return <Image source={{uri: url}} style={StyleSheet.absoluteFill} />;
}

const dateInputStyle = {
  padding: spacing.lg,
  border: `1px solid ${colors.borderStrong}`,
  borderRadius: radii.control,
  color: colors.textPrimary,
  font: `16px ${fontFamilies.semibold}`,
};

const inputsByMode = {
  date: {type: 'date', label: 'Date', valueLength: 10},
  datetime: {type: 'datetime-local', label: 'Date and time', valueLength: 16},
};

export function DatePicker({
  mode = 'datetime',
  value,
  timeZoneOffsetMinutes,
  onChange,
}: DatePickerProps) {
  const {type, label, valueLength} = inputsByMode[mode];
  const offsetMs = timeZoneOffsetMinutes * 60_000;
  return (
    <input
      type={type}
      aria-label={label}
      style={dateInputStyle}
      defaultValue={new Date(value.getTime() + offsetMs).toISOString().slice(0, valueLength)}
      onChange={({target}) => target.value && onChange(new Date(target.valueAsNumber - offsetMs))}
    />
  );
}
