import {fireEvent, screen} from '@testing-library/react-native';
import {buildEvent, buildPage} from '../../../jest/fixtures';
import {buildGuest} from '../../../jest/guestFixtures';
import {mockServer} from '../../../jest/mockServer';
import {pressButton, renderScreen} from '../../../jest/renderScreen';
import {Stack} from '../../navigation/Stack';
import {NoticeDeliveries} from './NoticeDeliveries';
import {deliveryScreens} from './routes';

const event = buildEvent();
const batchesPath = `/events/${event.id}/message-batches`;
const batchPath = `${batchesPath}/batch-1`;
const counts = {queuedCount: 0, sentCount: 588, failedCount: 1, unreachableCount: 1, staleCount: 0};
const outcomes = [
  {
    id: '1',
    status: 'failed',
    guestName: 'Chiamaka Nwosu',
    guest: buildGuest(),
    recipient: '+2348035550000',
  },
  {id: '2', status: 'unreachable', guestName: 'Mama Titi', cause: 'No phone number.'},
];

function renderNotices(overrides = {}) {
  const batch = {id: 'batch-1', kind: 'cancellation', counts: {...counts, ...overrides}};
  mockServer.onGet(`/events/${event.id}`).reply(200, event);
  mockServer.onGet(batchesPath).reply(200, buildPage([batch]));
  mockServer.onGet(batchPath).reply(200, batch.counts);
  mockServer
    .onGet(`${batchPath}/messages`)
    .reply(({params}) => [200, buildPage(outcomes.filter(({status}) => status === params.status))]);
  return renderScreen(
    <>
      <Stack.Screen name="Guests">{() => <NoticeDeliveries eventId={event.id} />}</Stack.Screen>
      {deliveryScreens}
    </>,
    'Guests',
  );
}

test('retries the failed messages from their summary', async () => {
  mockServer.onPost(`${batchPath}/retry`).reply(200, {...counts, queuedCount: 1});
  await renderNotices();

  await pressButton('Retry 1');

  expect(await screen.findByText('Sending to 1 guest')).toBeOnTheScreen();
});

test('says why a retry sent nothing', async () => {
  mockServer.onPost(`${batchPath}/retry`).reply(200, counts);
  await renderNotices();

  await pressButton('Retry 1');

  expect(await screen.findByText(/^Nothing was sent. Add a phone number/)).toBeOnTheScreen();
});

test('lists the guests of the chosen outcome with the cause', async () => {
  await renderNotices();
  await pressButton(/^See who/);

  fireEvent.press(await screen.findByRole('radio', {name: /Unreachable/}));

  expect(await screen.findByText('No phone number.')).toBeOnTheScreen();
});

test('says why an archived send lists nobody', async () => {
  await renderNotices({failedCount: 0, unreachableCount: 0, isArchived: true});

  await pressButton(/^See who/);

  expect(await screen.findByText('Only the totals are left')).toBeOnTheScreen();
});

test('offers no retry of an archived send', async () => {
  await renderNotices({isArchived: true});

  await screen.findByRole('button', {name: /^See who/});

  expect(screen.queryByRole('button', {name: /^Retry/})).toBeNull();
});

test('opens on the unreachable guests when none has failed', async () => {
  await renderNotices({failedCount: 0});

  await pressButton(/^See who/);

  expect(await screen.findByText('Mama Titi')).toBeOnTheScreen();
});

test('lets the host correct the contact of a failed message', async () => {
  await renderNotices();
  await pressButton(/^See who/);

  await pressButton('Edit Chiamaka Nwosu');

  expect(await screen.findByDisplayValue(buildGuest().phone)).toBeOnTheScreen();
});

test('says when the contact of a failed message has changed since', async () => {
  await renderNotices();

  await pressButton(/^See who/);

  expect(await screen.findByText(/^Their contact has changed/)).toBeOnTheScreen();
});
