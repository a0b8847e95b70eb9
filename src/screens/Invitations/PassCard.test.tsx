import {act} from '@testing-library/react-native';
import {buildEvent} from '../../../jest/fixtures';
import {renderScreen} from '../../../jest/renderScreen';
import {Stack} from '../../navigation/Stack';
import {PassCard} from './PassCard';

const guest = {name: 'Chiamaka Nwosu', partySize: 1, passCode: 'guest-1.0123456789abcdef'};
const screens = (
  <Stack.Screen name="Pass">{() => <PassCard event={buildEvent()} guest={guest} />}</Stack.Screen>
);

test.each(['setFullBrightness', 'setKeepAwake'])(
  'a pass enables %s until its screen closes',
  async methodName => {
    const {device, navigation} = await renderScreen(screens, 'Pass');

    act(() => navigation.goBack());

    expect(device.display[methodName].mock.calls).toEqual([[true], [false]]);
  },
);
