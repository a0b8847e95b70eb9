import {fireEvent, screen} from '@testing-library/react-native';
import {buildEvent, buildPage} from '../../../jest/fixtures';
import {getRequestBodies, mockServer} from '../../../jest/mockServer';
import {goOffline, pressButton, renderScreen} from '../../../jest/renderScreen';
import {thankYouScreens} from './routes';

const event = buildEvent();
const eventPath = `/events/${event.id}`;
const queuePath = `${eventPath}/thank-you-queue`;
const thankYouPath = `${eventPath}/thank-yous/Ngozi`;
const openLabel = 'Open in WhatsApp for Ngozi';

function buildThankYou(name, overrides = {}) {
  return {
    id: name,
    name,
    giftCount: 3,
    amountKobo: 85_000_00,
    status: 'pending',
    text: `Dear ${name}`,
    url: `https://wa.me/?text=${name}`,
    ...overrides,
  };
}

const thanked = buildThankYou('Ngozi', {status: 'sent'});
const queue = {
  message: 'Dear {name}',
  pendingCount: 126,
  sentCount: 12,
  skippedCount: 2,
  upcoming: [buildThankYou('Ngozi'), buildThankYou('Emeka')],
};
const advancedQueue = {...queue, upcoming: [buildThankYou('Emeka')], previous: thanked};

/** The server records the change, and its response has `status`. */
function mockChange(status = 200) {
  mockServer.onPut(thankYouPath).reply(() => {
    mockServer.onGet(queuePath).reply(200, advancedQueue);
    return [status, {thankYou: thanked, queue: advancedQueue}];
  });
}

function renderQueue(overrides = {}) {
  mockServer.onGet(queuePath).reply(200, {...queue, ...overrides});
  return renderScreen(thankYouScreens, 'ThankYous', {eventId: event.id});
}

beforeEach(() => {
  mockServer.onGet(eventPath).reply(200, event);
  mockChange();
});

test('does not count a skipped giver as thanked', async () => {
  await renderQueue();

  expect(await screen.findByText('12 of 140 thanked')).toBeOnTheScreen();
});

test('one tap opens the chat and shows the next giver', async () => {
  const {device} = await renderQueue();

  await pressButton(openLabel);

  expect(await screen.findByText('Dear Emeka')).toBeOnTheScreen();
  expect(device.sharing.openUrl).toHaveBeenCalledWith(thanked.url);
});

test.each([
  ['Already thanked', 'sent'],
  ['Skip', 'skipped'],
  ['Undo for Ngozi', 'pending'],
])('"%s" stores the status %s and opens no chat', async (label, status) => {
  const {device} = await renderQueue({previous: thanked});

  await pressButton(label);

  expect(getRequestBodies('put', thankYouPath)).toEqual([{status}]);
  expect(device.sharing.openUrl).not.toHaveBeenCalled();
});

test('stays on the giver after a lost response', async () => {
  mockChange(502);
  await renderQueue();

  await pressButton(openLabel);

  await screen.findByText('Not sent to Ngozi yet');
  expect(screen.getByText('Dear Ngozi')).toBeOnTheScreen();
});

test('saves the edited message', async () => {
  mockServer.onPatch(queuePath).reply(200, queue);
  await renderQueue();
  await pressButton('Edit message');

  fireEvent.changeText(screen.getByDisplayValue('Dear {name}'), 'Ẹ ṣé, {name}');
  await pressButton('Save');

  expect(getRequestBodies('patch', queuePath)).toEqual([{message: 'Ẹ ṣé, {name}'}]);
});

test('leads to the skipped givers once nobody is pending', async () => {
  const skipped = buildThankYou('Tola', {status: 'skipped'});
  mockServer
    .onGet(`${eventPath}/thank-yous`)
    .reply(({params}) => [200, buildPage(params.status === 'skipped' ? [skipped] : [])]);
  await renderQueue({pendingCount: 0, upcoming: []});

  await pressButton('See who you skipped');

  expect(await screen.findByRole('button', {name: 'Thank Tola'})).toBeOnTheScreen();
});

test('keeps the giver and disables sending offline', async () => {
  await renderQueue();
  await screen.findByText('Dear Ngozi');

  await goOffline();

  expect(screen.getByRole('button', {name: openLabel})).toBeDisabled();
});
