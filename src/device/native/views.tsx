import FastImage from '@d11/react-native-fast-image';
import {StyleSheet} from 'react-native';
import NativeDatePicker from 'react-native-date-picker';
import LinearGradient from 'react-native-linear-gradient';
import type {DatePickerProps, GradientProps} from '../types';

const gradientStart = {x: 0, y: 0};
const gradientEnds = {vertical: {x: 0, y: 1}, horizontal: {x: 1, y: 0}};

export function Gradient({colors, locations, direction = 'vertical', style}: GradientProps) {
  return (
    <LinearGradient
      colors={colors}
      locations={locations}
      start={gradientStart}
      end={gradientEnds[direction]}
      pointerEvents="none"
      style={style ?? StyleSheet.absoluteFill}
    />
  );
}

export function CachedImage({url}: {url: string}) {
  return <FastImage source={{uri: url}} resizeMode="cover" style={StyleSheet.absoluteFill} />;
}

export function DatePicker({
  mode = 'datetime',
  value,
  timeZoneOffsetMinutes,
  onChange,
}: DatePickerProps) {
  return (
    <NativeDatePicker
      date={value}
      mode={mode}
      theme="light"
      minuteInterval={5}
      timeZoneOffsetInMinutes={timeZoneOffsetMinutes}
      onDateChange={onChange}
    />
  );
}
