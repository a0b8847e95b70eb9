import {createNavigationContainerRef, NavigationContainer} from '@react-navigation/native';
import {onlineManager} from '@tanstack/react-query';
import {act, configure, fireEvent, render, screen} from '@testing-library/react-native';
import {View} from 'react-native';
import {setUpTests} from 'react-native-reanimated';
import {AppProviders} from '../src/context/AppProviders';
import {openSession} from '../src/db/session';
import {Stack} from '../src/navigation/Stack';
import {createFakeDevice} from './fakeDevice';
import {session} from './fixtures';
import {mockServer} from './mockServer';

export const apiUrl = 'http://127.0.0.1:8080';

const frameDurationMs = 16;

setUpTests();
// Reanimated's version has no delay, so an animation would draw 1,000 frames a simulated second.
global.requestAnimationFrame = callback =>
  setTimeout(() => callback(performance.now()), frameDurationMs);
// Timers are fake, so this is simulated time and does not depend on the machine's speed.
configure({asyncUtilTimeout: 5000});

beforeEach(() => {
  jest.useFakeTimers();
  onlineManager.setOnline(true);
});

export async function storeSession(device, storedSession = session) {
  await openSession(device.secureStorage).write(storedSession);
}

/**
 * Opens one of an area's `screens` for a signed-in user, above an empty "Tabs" route.
 * A navigation to another area is recorded in `externalRoutes`.
 */
export async function renderScreen(screens, name, params, device = createFakeDevice()) {
  await storeSession(device);
  const navigation = createNavigationContainerRef();
  const externalRoutes = [];
  const {unmount} = render(
    <AppProviders deviceServices={device} apiUrl={apiUrl}>
      <NavigationContainer
        ref={navigation}
        initialState={{routes: [{name: 'Tabs'}, {name, params}]}}
        onUnhandledAction={({payload}) =>
          externalRoutes.push({name: payload.name, params: payload.params})
        }>
        <Stack.Navigator screenOptions={{headerShown: false}}>
          <Stack.Screen name="Tabs" component={EmptyScreen} />
          {screens}
        </Stack.Navigator>
      </NavigationContainer>
    </AppProviders>,
  );
  await advanceTime(0);
  return {device, navigation, externalRoutes, unmount};
}

function EmptyScreen() {
  return <View />;
}

export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function pressButton(name) {
  const button = await screen.findByRole('button', {name});
  fireEvent.press(button);
  await advanceTime(0);
}

export async function goOffline() {
  mockServer.resetHandlers();
  mockServer.onAny().networkError();
  await act(async () => onlineManager.setOnline(false));
}
