import {fireEvent, screen} from '@testing-library/react-native';
import {buildEvent, buildPage} from '../../../../jest/fixtures';
import {getRequestBodies, mockServer} from '../../../../jest/mockServer';
import {advanceTime, goOffline, pressButton, renderScreen} from '../../../../jest/renderScreen';
import {fallbackPollIntervalMs} from '../../../api/topics';
import {QrCode} from '../../../components/graphics/QrCode';
import {addUsherScreen} from '../routes';

const codesPath = '/events/event-1/gate-codes';
const lifetimeMs = 600_000;
const entry = {id: 'event-1', name: 'Entry', kind: 'entry', subEventId: 'event-1'};
const food = {id: 'food-1', name: 'Food', kind: 'per_person', subEventId: 'event-1'};
const checker = {id: 'staff-1', eventId: 'event-1', role: 'checker', responsibility: 'Main gate'};

/** Returns the codes that the screen creates, by idempotency key. */
async function renderAddUsher({
  checkpoints = [entry],
  orderCheckpoint = undefined,
  staff = [],
} = {}) {
  const codes = new Map();
  mockServer.onGet('/events/event-1').reply(200, buildEvent());
  mockServer
    .onGet('/events/event-1/checkpoints')
    .reply(200, {...buildPage(checkpoints), orderCheckpoint});
  mockServer.onGet('/events/event-1/staff').reply(200, buildPage(staff));
  mockServer.onPost(codesPath).reply(({headers}) => {
    const key = headers['Idempotency-Key'];
    const url = `https://ariya.example/g/code-${codes.size + 1}`;
    const code = codes.get(key) ?? {url, status: 'open', expiresAtMs: Date.now() + lifetimeMs};
    codes.set(key, code);
    return [201, {...code, expiresInSeconds: Math.round((code.expiresAtMs - Date.now()) / 1000)}];
  });
  const {device} = await renderScreen(addUsherScreen, 'AddUsher', {eventId: 'event-1'});
  await screen.findByLabelText('Gate code for Main gate');
  return {codes, device};
}

async function getShownToken() {
  await advanceTime(100);
  await screen.findByLabelText(/^Gate code for/);
  return screen.UNSAFE_getByType(QrCode).props.value.split('/').pop();
}

test('counts down', async () => {
  await renderAddUsher();

  await advanceTime(18_000);

  expect(screen.getByText('Works once · expires in 9:42')).toBeOnTheScreen();
});

test('shows the next code once one is used', async () => {
  const {codes} = await renderAddUsher();

  codes.forEach(code => (code.status = 'used'));
  await advanceTime(fallbackPollIntervalMs + 100);

  expect(await getShownToken()).toBe('code-2');
});

test('shows the next code once one has expired', async () => {
  await renderAddUsher();

  await advanceTime(lifetimeMs);

  expect(await getShownToken()).toBe('code-2');
});

test('keeps an open code on screen offline', async () => {
  await renderAddUsher();

  await goOffline();
  await advanceTime(fallbackPollIntervalMs);

  expect(await getShownToken()).toBe('code-1');
});

test('replaces the code by the reason once the event has ended', async () => {
  await renderAddUsher();

  mockServer.onPost(codesPath).reply(409, {code: 'event_ended', message: 'This event has ended.'});
  await advanceTime(fallbackPollIntervalMs);

  expect(await screen.findByText('This event has ended.')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Gate code for Main gate')).toBeNull();
});

test('sends a link with a code of its own', async () => {
  const {device} = await renderAddUsher();

  await pressButton('Send as a link instead');

  expect(await getShownToken()).toBe('code-1');
  expect(device.sharing.shareText).toHaveBeenCalledWith(expect.stringMatching(/\/g\/code-2$/));
});

test('makes a code for another gate', async () => {
  await renderAddUsher();

  await pressButton('Gate: Main gate');
  fireEvent.changeText(screen.getByLabelText('Gate name'), 'Side gate ');
  await pressButton('Done');

  await screen.findByLabelText('Gate code for Side gate');
  expect(getRequestBodies('post', codesPath).at(-1)).toEqual({gateName: 'Side gate'});
});

test('makes a code for the chosen checkpoint', async () => {
  await renderAddUsher({checkpoints: [entry, food]});

  await pressButton('Scans for: Entry');
  await pressButton('Food');

  await screen.findByRole('button', {name: 'Scans for: Food'});
  await advanceTime(100);
  expect(getRequestBodies('post', codesPath).at(-1).checkpointId).toBe('food-1');
});

test('makes a code for Order collection', async () => {
  await renderAddUsher({orderCheckpoint: {id: 'orders-1', name: 'Order collection'}});

  await pressButton('Scans for: Entry');
  await pressButton(/^Order collection/);

  await screen.findByRole('button', {name: 'Scans for: Order collection'});
  await advanceTime(100);
  expect(getRequestBodies('post', codesPath).at(-1).checkpointId).toBe('orders-1');
});

test('lists only ushers', async () => {
  const usher = {...checker, id: 'staff-2', displayName: 'Tèmi Eze', isUsher: true};
  await renderAddUsher({staff: [{...checker, displayName: 'Musa Garba'}, usher]});

  expect(await screen.findByText('Tèmi Eze')).toBeOnTheScreen();
  expect(screen.queryByText('Musa Garba')).toBeNull();
});
