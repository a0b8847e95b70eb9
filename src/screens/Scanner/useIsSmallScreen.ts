import {useWindowDimensions} from 'react-native';

/** Whether decoration must give way to the viewfinder and to guests' names. */
export function useIsSmallScreen(): boolean {
  const {width, height} = useWindowDimensions();
  return width < 375 || height < 700;
}
