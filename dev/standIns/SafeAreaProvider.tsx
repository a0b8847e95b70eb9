import type {PropsWithChildren} from 'react';
import {useWindowDimensions} from 'react-native';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
  type EdgeInsets,
} from 'react-native-safe-area-context';

const notchedInsets = {top: 47, right: 0, bottom: 26, left: 0};
const landscapeInsets = {top: 0, right: 47, bottom: 21, left: 47};
const compactInsets = {top: 20, right: 0, bottom: 0, left: 0};

function chooseInsets(width: number, height: number): EdgeInsets {
  if (width > height) {
    return landscapeInsets;
  }
  return height > 700 ? notchedInsets : compactInsets;
}

/** Gives the preview a phone's insets, so content under a notch or a home bar shows up in it. */
export function SafeAreaProvider({children}: PropsWithChildren) {
  const {width, height} = useWindowDimensions();
  return (
    <SafeAreaFrameContext value={{x: 0, y: 0, width, height}}>
      <SafeAreaInsetsContext value={chooseInsets(width, height)}>{children}</SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}
