import {fireEvent, screen} from '@testing-library/react-native';
import {createFakeDevice} from '../../../../jest/fakeDevice';
import {buildEvent, buildPage, cancellationRestriction} from '../../../../jest/fixtures';
import {getRequestBodies, mockServer} from '../../../../jest/mockServer';
import {pressButton, renderScreen} from '../../../../jest/renderScreen';
import {messageScreens} from '../routes';

const event = buildEvent();
const queuePath = `/events/${event.id}/whatsapp-queues/queue-1`;
const entryPath = `${queuePath}/entries/Bassey`;

function buildEntry(name, overrides = {}) {
  return {
    id: name,
    name,
    phone: '+2348095550134',
    groupName: '',
    status: 'pending',
    text: `Hello ${name}`,
    url: `https://wa.me/2348095550134?text=${name}`,
    ...overrides,
  };
}

const sentEntry = buildEntry('Bassey', {status: 'sent'});
const queue = {
  id: 'queue-1',
  summary: {id: 'queue-1', pendingCount: 264, sentCount: 34, skippedCount: 2},
  message: 'Hello {name}',
  next: buildEntry('Bassey'),
};
const advancedQueue = {...queue, next: buildEntry('Chiamaka'), previous: sentEntry};

function mockQueue(response) {
  mockServer.onGet(queuePath).reply(200, response);
}

/** The server records the send, and its response has `status`. */
function mockSend(status = 200, body: object = {entry: sentEntry, queue: advancedQueue}) {
  mockServer.onPut(entryPath).reply(() => {
    mockQueue(advancedQueue);
    return [status, body];
  });
}

function renderQueue(device = createFakeDevice()) {
  return renderScreen(
    messageScreens,
    'WhatsAppQueue',
    {eventId: event.id, queueId: 'queue-1'},
    device,
  );
}

beforeEach(() => {
  mockServer.onGet(`/events/${event.id}`).reply(200, event);
  mockQueue(queue);
  mockSend();
});

test('resumes at the next guest', async () => {
  await renderQueue();

  expect(await screen.findByText('37 of 300')).toBeOnTheScreen();
});

test('one tap opens the chat and shows the next guest', async () => {
  const {device} = await renderQueue();

  await pressButton('Send to Bassey');

  expect(await screen.findByText('Chiamaka')).toBeOnTheScreen();
  expect(device.sharing.openUrl).toHaveBeenCalledWith(sentEntry.url);
});

test('opens no chat for a guest whom a co-host has messaged', async () => {
  mockSend(409, {code: 'already_sent', message: 'Bassey was already sent this.'});
  const {device} = await renderQueue();

  await pressButton('Send to Bassey');

  expect(await screen.findByText('Chiamaka')).toBeOnTheScreen();
  expect(device.sharing.openUrl).not.toHaveBeenCalled();
});

test('stays on the guest after a lost response, and retries with the same key', async () => {
  mockSend(502, {});
  await renderQueue();
  await pressButton('Send to Bassey');
  await screen.findByText('Not sent to Bassey yet');

  mockSend();
  await pressButton('Send to Bassey');

  const [firstKey, secondKey] = mockServer.history.put.map(
    ({headers}) => headers?.['Idempotency-Key'],
  );
  expect([firstKey, secondKey]).toEqual([expect.any(String), firstKey]);
});

test('marks nobody as sent without WhatsApp', async () => {
  const device = createFakeDevice();
  jest.mocked(device.sharing.canOpenUrl).mockResolvedValue(false);
  await renderQueue(device);

  await pressButton('Send to Bassey');

  expect(await screen.findByText(/WhatsApp isn’t on this phone/)).toBeOnTheScreen();
  expect(mockServer.history.put).toHaveLength(0);
});

test('undoes the send when WhatsApp fails to open', async () => {
  const device = createFakeDevice();
  jest.mocked(device.sharing.openUrl).mockRejectedValue(new Error('No activity found'));
  await renderQueue(device);

  await pressButton('Send to Bassey');

  await screen.findByText(/WhatsApp didn’t open/);
  expect(getRequestBodies('put', entryPath)).toEqual([{status: 'sent'}, {status: 'pending'}]);
});

test('undoes the previous guest', async () => {
  mockQueue(advancedQueue);
  await renderQueue();

  await pressButton('Undo for Bassey');

  expect(getRequestBodies('put', entryPath)).toEqual([{status: 'pending'}]);
});

test('says that the host chooses the chat of a guest without a phone', async () => {
  mockQueue({...queue, next: buildEntry('Ada', {phone: undefined})});
  await renderQueue();

  expect(await screen.findByText(/ask you to choose their chat/)).toBeOnTheScreen();
});

test('edits the text for everyone', async () => {
  mockServer.onPatch(queuePath).reply(200, queue);
  await renderQueue();

  await pressButton('Edit for everyone');
  fireEvent.changeText(await screen.findByLabelText('Message'), 'Dear {name}');
  await pressButton('Save');

  expect(getRequestBodies('patch', queuePath)).toEqual([{message: 'Dear {name}'}]);
});

test('offers the skipped guests at the end', async () => {
  mockQueue({...queue, next: undefined});
  mockServer.onPatch(queuePath).reply(200, queue);
  await renderQueue();

  await pressButton('Go through 2 skipped');

  expect(getRequestBodies('patch', queuePath)).toEqual([{isStopped: false}]);
});

test('offers no Send for a cancelled event', async () => {
  mockQueue({...queue, restriction: cancellationRestriction});
  await renderQueue();

  await screen.findByText(cancellationRestriction.reason);
  expect(screen.queryByRole('button', {name: 'Send to Bassey'})).toBeNull();
});

test('sends to a skipped guest from the list', async () => {
  mockQueue({...queue, next: undefined});
  mockServer
    .onGet(`${queuePath}/entries`)
    .reply(200, buildPage([buildEntry('Bassey', {status: 'skipped'})]));
  const {device} = await renderQueue();

  await pressButton('Everyone in this queue');
  await pressButton('Send to Bassey');

  expect(device.sharing.openUrl).toHaveBeenCalledWith(sentEntry.url);
});
