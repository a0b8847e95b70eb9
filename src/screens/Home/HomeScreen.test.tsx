import {screen} from '@testing-library/react-native';
import {buildEvent, buildPage} from '../../../jest/fixtures';
import {mockServer} from '../../../jest/mockServer';
import {advanceTime, goOffline, pressButton, renderScreen} from '../../../jest/renderScreen';
import {Stack} from '../../navigation/Stack';
import {HomeScreen} from './HomeScreen';

const event = buildEvent();

function renderHome(device) {
  return renderScreen(
    <Stack.Screen name="Home" component={HomeScreen} />,
    'Home',
    undefined,
    device,
  );
}

function serveEvents(events = [event]) {
  mockServer.resetHandlers();
  mockServer.onGet('/events').reply(200, buildPage(events));
  mockServer.onGet(/invitations|healthz/).reply(200, buildPage([]));
  mockServer.onGet().reply(404, {code: 'not_found', message: 'Not found.'});
}

test('invites a new user to create an event', async () => {
  serveEvents([]);
  await renderHome();

  expect(await screen.findByText('Create your first event')).toBeOnTheScreen();
});

test('shows a spinner once a request is slow', async () => {
  serveEvents();
  mockServer.onGet('/events').reply(() => new Promise(() => {}));
  await renderHome();
  expect(screen.queryByTestId('slow-request-spinner')).toBeNull();

  await advanceTime(2000);

  expect(screen.getByTestId('slow-request-spinner')).toBeOnTheScreen();
});

test('gives a request 15 seconds', async () => {
  serveEvents();
  mockServer.onGet('/events').timeout();
  await renderHome();

  expect(await screen.findByText(/This is taking too long/)).toBeOnTheScreen();
  expect(mockServer.history.get[0].timeout).toBe(15_000);
});

test('loads on Retry after an error', async () => {
  serveEvents();
  mockServer.onGet('/events').reply(503, {code: 'unavailable', message: 'Ariya is busy.'});
  await renderHome();
  await screen.findByText('Ariya is busy.');

  serveEvents();
  await pressButton('Retry');

  expect(await screen.findByText(event.title)).toBeOnTheScreen();
});

test('shows cached events with their time after a restart offline', async () => {
  jest.setSystemTime(new Date('2027-02-13T15:42:00Z'));
  serveEvents();
  const {device, unmount} = await renderHome();
  await advanceTime(1000);
  unmount();
  jest.setSystemTime(new Date('2027-02-13T18:00:00Z'));

  await goOffline();
  await renderHome(device);

  expect(await screen.findByText(/Last updated 4:42 PM/)).toBeOnTheScreen();
  expect(screen.getByText(event.title)).toBeOnTheScreen();
});

test('enables writes again once the server answers', async () => {
  await goOffline();
  await renderHome();
  expect(screen.getByRole('button', {name: 'Create'})).toBeDisabled();

  serveEvents();
  await advanceTime(4000);

  expect(screen.getByRole('button', {name: 'Create'})).toBeEnabled();
});
