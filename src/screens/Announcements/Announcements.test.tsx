import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {buildEvent, buildPage} from '../../../jest/fixtures';
import {getRequestBodies, mockServer} from '../../../jest/mockServer';
import {pressButton, renderScreen} from '../../../jest/renderScreen';
import {Stack} from '../../navigation/Stack';
import {InvitationProgress} from './InvitationProgress';
import {PrintCardsSheet} from './PrintCardsSheet';
import {announcementScreens} from './routes';
import {SendInvitationsSheet} from './SendInvitationsSheet';

const event = buildEvent({invitationMessage: 'Wear gold.'});
const eventPath = `/events/${event.id}`;
const sheetProps = {eventId: event.id, onClose: () => {}};

function mockProgress(counts = {}) {
  mockServer.onGet(`${eventPath}/invitation-progress`).reply(200, {
    queuedCount: 0,
    sentCount: 0,
    failedCount: 0,
    unsentWithPhoneCount: 1200,
    unsentWithEmailCount: 1,
    ...counts,
  });
}

beforeEach(() => {
  mockServer.onGet(eventPath).reply(200, event);
  mockServer.onGet(`${eventPath}/announcements`).reply(200, buildPage([]));
  mockProgress();
});

function renderElement(element) {
  return renderScreen(<Stack.Screen name="Guests">{() => element}</Stack.Screen>, 'Guests');
}

function renderAnnouncement() {
  return renderScreen(announcementScreens, 'Announcement', {
    eventId: event.id,
    suggestedMessage: 'New venue: Hall B.',
  });
}

test('says how many guests a bulk send invites', async () => {
  await renderElement(<SendInvitationsSheet {...sheetProps} />);

  expect(await screen.findByText('1,200 guests to invite by SMS')).toBeOnTheScreen();
});

test('emails the chosen guests with the event’s message', async () => {
  mockServer.onPost().reply(200, {queuedCount: 1, unreachableCount: 0});
  await renderElement(<SendInvitationsSheet {...sheetProps} guestIds={['guest-1']} />);
  await screen.findByDisplayValue('Wear gold.');

  fireEvent.press(screen.getByRole('tab', {name: 'Email'}));
  await pressButton('Send by email');

  expect(getRequestBodies('post', `${eventPath}/invitations`)).toEqual([
    {channel: 'email', guestIds: ['guest-1'], message: 'Wear gold.'},
  ]);
});

test('suggests another channel when nothing was queued', async () => {
  mockServer.onPost().reply(200, {queuedCount: 0, unreachableCount: 1});
  await renderElement(<SendInvitationsSheet {...sheetProps} guestIds={['guest-1']} />);
  await screen.findByDisplayValue('Wear gold.');

  await pressButton('Send by SMS');

  expect(await screen.findByText(/Try email or WhatsApp/)).toBeOnTheScreen();
});

test('sends by email after SMS reached nobody', async () => {
  mockServer.onPost().replyOnce(200, {queuedCount: 0, unreachableCount: 1});
  mockServer.onPost().replyOnce(200, {queuedCount: 1, unreachableCount: 0});
  await renderElement(<SendInvitationsSheet {...sheetProps} guestIds={['guest-1']} />);
  await pressButton('Send by SMS');
  await screen.findByText(/Try email or WhatsApp/);

  fireEvent.press(screen.getByRole('tab', {name: 'Email'}));
  await pressButton('Send by email');

  expect(await screen.findByText('Sending 1 invitation')).toBeOnTheScreen();
});

test('follows a send until it ends with its failures', async () => {
  mockProgress({queuedCount: 600, sentCount: 300});
  await renderElement(<InvitationProgress eventId={event.id} />);
  await screen.findByText('300 of 900');

  mockProgress({sentCount: 898, failedCount: 2});

  expect(await screen.findByText('2 invitations failed')).toBeOnTheScreen();
});

test('retries only the failed invitations', async () => {
  mockProgress({failedCount: 2});
  mockServer.onPost().reply(200, {queuedCount: 2, unreachableCount: 0});
  await renderElement(<InvitationProgress eventId={event.id} />);

  await pressButton('Retry failed invitations');
  await pressButton('Send by SMS');

  expect(getRequestBodies('post', `${eventPath}/invitations`)).toMatchObject([{onlyFailed: true}]);
});

test('opens the print page of numbered cards', async () => {
  const url = 'https://ariya.example/cards/token';
  mockServer
    .onPost(`${eventPath}/access-cards`, {numberedCount: 50, partySize: 1})
    .reply(201, {url, cardCount: 50});
  const {device} = await renderElement(<PrintCardsSheet {...sheetProps} />);

  fireEvent.press(await screen.findByRole('radio', {name: /Numbered cards/}));
  fireEvent.changeText(await screen.findByLabelText('Number of cards'), '50');
  await pressButton('Open print page');

  await waitFor(() => expect(device.sharing.openUrl).toHaveBeenCalledWith(url));
});

test('an edited retry of numbered cards keeps the key of the lost request', async () => {
  mockServer.onPost().reply(502);
  await renderElement(<PrintCardsSheet {...sheetProps} />);
  fireEvent.press(await screen.findByRole('radio', {name: /Numbered cards/}));

  for (const cardCount of ['50', '60']) {
    fireEvent.changeText(await screen.findByLabelText('Number of cards'), cardCount);
    await pressButton('Open print page');
  }

  const [firstKey, secondKey] = mockServer.history.post.map(
    ({headers}) => headers?.['Idempotency-Key'],
  );
  expect([firstKey, secondKey]).toEqual([expect.any(String), firstKey]);
});

test('announces the suggested message to the chosen audience', async () => {
  mockServer.onPost().reply(201, {reachedCount: 312});
  await renderAnnouncement();

  fireEvent.press(await screen.findByRole('radio', {name: 'Accepted'}));
  await pressButton('Send announcement');

  expect(getRequestBodies('post', `${eventPath}/announcements`)).toEqual([
    {message: 'New venue: Hall B.', audience: 'accepted', channel: 'sms'},
  ]);
});

test('keeps a refused announcement with the reason', async () => {
  mockServer.onPost().reply(429, {code: 'rate_limited', message: 'You can send 3,000 SMS a day.'});
  await renderAnnouncement();

  await pressButton('Send announcement');

  expect(await screen.findByText('You can send 3,000 SMS a day.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('New venue: Hall B.');
});
