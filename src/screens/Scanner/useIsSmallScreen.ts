import {useWindowDimensions} from 'react-native';

/** Whether decoration must give way to the viewfinder and to guests' names. */
export function useIsSmallScreen(): boolean {
  const {width, height, fontScale} = useWindowDimensions();
  return width / fontScale < 375 || height < 700;
}
