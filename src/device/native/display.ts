import {activateKeepAwake, deactivateKeepAwake} from '@sayem314/react-native-keep-awake';
import Orientation from 'react-native-orientation-locker';
import type {Display} from '../types';

export const display: Display = {
  lockOrientation: orientation =>
    orientation === 'landscape' ? Orientation.lockToLandscape() : Orientation.lockToPortrait(),
  setKeepAwake: isEnabled => (isEnabled ? activateKeepAwake() : deactivateKeepAwake()),
};
