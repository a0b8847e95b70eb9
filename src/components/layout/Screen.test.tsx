import {renderScreen} from '../../../jest/renderScreen';
import {Stack} from '../../navigation/Stack';
import {Screen} from './Screen';

test.each([
  [{}, 'dark'],
  [{isFullBleed: true}, 'light'],
])('a screen with the props %j gives its route a %s status bar', async (props, expected) => {
  const screens = <Stack.Screen name="Example">{() => <Screen {...props} />}</Stack.Screen>;

  const {navigation} = await renderScreen(screens, 'Example');

  expect(navigation.getCurrentOptions().statusBarStyle).toBe(expected);
});
