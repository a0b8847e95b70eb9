import {Platform, Vibration} from 'react-native';

export type PulseCount = 1 | 2 | 3;

/** Android alternates pauses and durations. */
const androidPatterns = {1: [0, 80], 2: [0, 180, 120, 180], 3: [0, 400, 120, 400, 120, 400]};

/** Every iOS pulse lasts about 400 ms, and a pattern lists only the delay before each. */
const iosPatterns = {1: [0], 2: [0, 600], 3: [0, 600, 600]};

export function playVibration(pulseCount: PulseCount): void {
  // iOS ignores a pattern while another is playing.
  Vibration.cancel();
  Vibration.vibrate((Platform.OS === 'ios' ? iosPatterns : androidPatterns)[pulseCount]);
}
