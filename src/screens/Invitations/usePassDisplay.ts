import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {useDevice} from '../../context/services';
import type {Display} from '../../device/types';

/** A ticket order shows several passes at once. */
let visiblePassCount = 0;

function setVisiblePassCount(display: Display, count: number): void {
  visiblePassCount = count;
  display.setFullBrightness(count > 0);
  display.setKeepAwake(count > 0);
}

/** Keeps the screen bright and awake while it shows a pass, so that the gate's camera can read it. */
export function usePassDisplay(): void {
  const {display} = useDevice();
  useFocusEffect(
    useCallback(() => {
      setVisiblePassCount(display, visiblePassCount + 1);
      return () => setVisiblePassCount(display, visiblePassCount - 1);
    }, [display]),
  );
}
