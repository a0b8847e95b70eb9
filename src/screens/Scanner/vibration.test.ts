import {Platform, Vibration} from 'react-native';
import {playVibration} from './vibration';

const entriesPerPulse = Platform.select({ios: 1, android: 2});

test.each([1, 2, 3])('the pattern of %i pulses is in the format of the platform', pulseCount => {
  playVibration(pulseCount);

  expect(Vibration.vibrate.mock.lastCall[0]).toHaveLength(pulseCount * entriesPerPulse);
});
