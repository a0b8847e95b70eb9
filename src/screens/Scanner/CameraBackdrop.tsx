import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors} from '../../constants/colors';
import {useDevice} from '../../context/services';

const scrimColors = [colors.surfaceDark, `${colors.surfaceDark}CC`, `${colors.surfaceDark}00`];

/** The camera picture, with a scrim behind the header and the panel's colour behind the home bar. */
export function CameraBackdrop({children}: PropsWithChildren) {
  const {Gradient} = useDevice();
  const insets = useSafeAreaInsets();
  return (
    <View style={StyleSheet.absoluteFill}>
      {children}
      <Gradient colors={scrimColors} locations={[0, 0.14, 0.3]} />
      <View style={[styles.homeBar, {height: insets.bottom}]} />
    </View>
  );
}

const styles = StyleSheet.create({
  homeBar: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    backgroundColor: colors.surfaceDarkRaised,
  },
});
