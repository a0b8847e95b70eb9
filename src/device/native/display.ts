import {activateKeepAwake, deactivateKeepAwake} from '@sayem314/react-native-keep-awake';
import {Platform} from 'react-native';
import Orientation from 'react-native-orientation-locker';
import type {Display} from '../types';
import NativeAriyaDevice from './specs/NativeAriyaDevice';

export const display: Display = {
  lockOrientation(orientation) {
    if (orientation === 'portrait') {
      Orientation.lockToPortrait();
    } else if (Platform.OS === 'ios') {
      // lockToLandscape omits requestGeometryUpdate, which rotates the screen from iOS 16.
      Orientation.lockToLandscapeLeft();
    } else {
      Orientation.lockToLandscape();
    }
  },
  setKeepAwake: isEnabled => (isEnabled ? activateKeepAwake() : deactivateKeepAwake()),
  setFullBrightness: isEnabled => NativeAriyaDevice.setFullBrightness(isEnabled),
};
