import {useWindowDimensions} from 'react-native';

const minLargeFontScale = 1.3;

/** Whether the phone's text size is too large for texts to share a row. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= minLargeFontScale;
}
