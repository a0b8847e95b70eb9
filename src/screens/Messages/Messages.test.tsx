import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {buildEvent, buildPage} from '../../../jest/fixtures';
import {getRequestBodies, mockServer} from '../../../jest/mockServer';
import {advanceTime, pressButton, renderScreen} from '../../../jest/renderScreen';
import {messageScreens} from './routes';

const event = buildEvent();
const eventPath = `/events/${event.id}`;
const announcementsPath = `${eventPath}/announcements`;
const scheduledPath = `${announcementsPath}/message-1`;
const sendAt = '2027-02-12T17:00:00.000Z';
const scheduled = {
  id: 'message-1',
  message: 'Park behind the chapel.',
  audience: 'accepted',
  channel: 'sms',
  status: 'scheduled',
  sendAt,
  reachedCount: 0,
  queuedCount: 0,
  sentCount: 0,
  failedCount: 0,
  unreachableCount: 0,
  staleCount: 0,
};
const reminder = {
  kind: 'reply_by',
  isOn: false,
  state: 'available',
  sendAt,
  audience: 'invited',
  guestCount: 300,
  message: 'Please reply: {link}',
};

function mockUpcoming(overrides = {}) {
  mockServer
    .onGet(`${eventPath}/upcoming-messages`)
    .reply(200, {queues: [], reminders: [reminder], scheduled: [scheduled], ...overrides});
}

function mockPreview(overrides = {}) {
  mockServer.onPost(`${eventPath}/announcement-preview`).reply(200, {
    countByAudience: {all: 606, accepted: 306},
    reachedCount: 293,
    unreachableCount: 13,
    uninvitedCount: 0,
    withoutPhoneCount: 19,
    emailCount: 6,
    smsCount: 287,
    dailySmsLimit: 3000,
    remainingSmsCount: 3000,
    ...overrides,
  });
}

beforeEach(() => {
  mockServer.onGet(eventPath).reply(200, event);
  mockServer.onGet(announcementsPath).reply(200, buildPage([scheduled]));
  mockServer.onPost(announcementsPath).reply(201, scheduled);
  mockServer.onPatch(scheduledPath).reply(200, scheduled);
  mockServer
    .onPost(`${eventPath}/announcement-length`)
    .reply(200, {length: 142, capacity: 160, segmentCount: 1});
  mockUpcoming();
  mockPreview();
});

describe('a new message', () => {
  function renderForm(params: object = {suggestedMessage: 'Hall B.'}) {
    return renderScreen(messageScreens, 'Announcement', {eventId: event.id, ...params});
  }

  async function chooseSendTime() {
    fireEvent.press(await screen.findByRole('radio', {name: 'Choose a time'}));
    fireEvent(await screen.findByTestId('date-picker'), 'change', new Date(sendAt));
    await pressButton('Done');
    await advanceTime(1000);
  }

  test('shows its SMS count and length before sending', async () => {
    await renderForm();

    expect(await screen.findByText('287 SMS')).toBeOnTheScreen();
    expect(await screen.findByText('142 of 160 · 1 SMS each')).toBeOnTheScreen();
  });

  test('warns when today’s SMS would not be enough', async () => {
    mockPreview({remainingSmsCount: 40});
    await renderForm();

    expect(await screen.findByText('only 40 left today')).toBeOnTheScreen();
  });

  test('names the guests whom it cannot reach', async () => {
    mockServer
      .onGet(`${eventPath}/announcement-audience`)
      .reply(({params}) => [200, buildPage([{id: '1', name: `Mama Titi, ${params.reach}`}])]);
    await renderForm();

    await pressButton('See who');

    expect(await screen.findByText('Mama Titi, unreachable')).toBeOnTheScreen();
  });

  test('goes to the chosen audience', async () => {
    await renderForm();

    fireEvent.press(await screen.findByRole('radio', {name: /^Accepted/}));
    await pressButton('Send to 293 guests');

    expect(getRequestBodies('post', announcementsPath)).toEqual([
      {message: 'Hall B.', audience: 'accepted', channel: 'sms'},
    ]);
  });

  test('is scheduled for the chosen time', async () => {
    await renderForm();

    await chooseSendTime();
    await pressButton('Schedule for 293 guests');

    expect(getRequestBodies('post', announcementsPath)).toMatchObject([{sendAt}]);
  });

  test('by WhatsApp has no send time', async () => {
    await renderForm();
    await chooseSendTime();

    fireEvent.press(screen.getByRole('tab', {name: 'WhatsApp'}));
    await pressButton('Start with 293 guests');

    expect(getRequestBodies('post', announcementsPath)).toEqual([
      {message: 'Hall B.', audience: 'all', channel: 'whatsapp'},
    ]);
  });

  test('gets a placeholder at the cursor', async () => {
    await renderForm({suggestedMessage: 'Hello, come early.'});
    const field = await screen.findByLabelText('Message');

    fireEvent(field, 'selectionChange', {nativeEvent: {selection: {start: 5, end: 5}}});
    await pressButton('Add the guest’s name');

    expect(field).toHaveDisplayValue('Hello {name}, come early.');
  });

  test('to those without a reply starts as a reminder', async () => {
    await renderForm({audience: 'invited'});

    expect(await screen.findByDisplayValue(/Please reply here: \{link\}/)).toBeOnTheScreen();
  });

  test('is kept with the reason when it is refused', async () => {
    const message = 'You can send 3,000 SMS a day.';
    mockServer.onPost(announcementsPath).reply(429, {code: 'rate_limited', message});
    await renderForm();

    await pressButton('Send to 293 guests');

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Hall B.');
  });
});

describe('Messages', () => {
  function renderMessages() {
    return renderScreen(messageScreens, 'Messages', {eventId: event.id});
  }

  test('switches a reminder on', async () => {
    mockServer.onPut().reply(200, reminder);
    await renderMessages();

    fireEvent.press(await screen.findByRole('switch', {name: 'Reply reminder'}));
    await advanceTime(0);

    expect(getRequestBodies('put', `${eventPath}/reminders`)).toEqual([
      {kind: 'reply_by', isOn: true},
    ]);
  });

  test('leads to the event form when the reply reminder has no date', async () => {
    mockUpcoming({reminders: [{...reminder, state: 'no_date'}]});
    const {externalRoutes} = await renderMessages();

    await pressButton(/Reply reminder/);
    await pressButton('Set a reply-by date');

    await waitFor(() => expect(externalRoutes).toMatchObject([{name: 'EditEvent'}]));
  });

  test('saves only the changed fields of a scheduled message', async () => {
    await renderMessages();
    await pressButton(/Park behind the chapel/);

    fireEvent.changeText(await screen.findByLabelText('Message'), 'Park at the school.');
    await pressButton('Schedule for 293 guests');

    expect(getRequestBodies('patch', scheduledPath)).toEqual([
      {message: 'Park at the school.', sendNow: false},
    ]);
  });

  test('returns from an edited message once it is cancelled', async () => {
    mockServer.onDelete(scheduledPath).reply(204);
    const {navigation} = await renderMessages();
    await pressButton(/Park behind the chapel/);
    fireEvent.changeText(await screen.findByLabelText('Message'), 'Park at the school.');

    await pressButton('Cancel this message');
    await pressButton('Cancel message');

    await waitFor(() => expect(navigation.getCurrentRoute()?.name).toBe('Messages'));
  });

  test('says why a stopped message was not sent', async () => {
    mockServer.onGet(announcementsPath).reply(200, buildPage([{...scheduled, status: 'stopped'}]));
    await renderMessages();

    expect(await screen.findByText(/because the event was cancelled/)).toBeOnTheScreen();
  });
});
