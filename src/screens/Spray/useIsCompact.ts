import {useWindowDimensions} from 'react-native';

const minRegularWidth = 360;

/** Returns whether the phone is too narrow for the regular layout. */
export function useIsCompact(): boolean {
  return useWindowDimensions().width < minRegularWidth;
}
