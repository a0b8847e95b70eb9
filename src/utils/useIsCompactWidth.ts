import {useWindowDimensions} from 'react-native';

const minRegularWidth = 360;

/** Whether a small phone or large text leaves too little width for decoration beside text. */
export function useIsCompactWidth(): boolean {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale < minRegularWidth;
}
