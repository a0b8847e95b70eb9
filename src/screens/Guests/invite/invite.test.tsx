import {fireEvent, screen} from '@testing-library/react-native';
import {buildEvent} from '../../../../jest/fixtures';
import {getRequestBodies, mockServer} from '../../../../jest/mockServer';
import {pressButton, renderScreen} from '../../../../jest/renderScreen';
import {Stack} from '../../../navigation/Stack';
import {InvitationProgress} from './InvitationProgress';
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
  mockProgress();
});

function renderElement(element) {
  return renderScreen(<Stack.Screen name="Guests">{() => element}</Stack.Screen>, 'Guests');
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

test('says how many selected guests are unreachable', async () => {
  mockServer.onPost().reply(200, {queuedCount: 1, unreachableCount: 2});
  await renderElement(<SendInvitationsSheet {...sheetProps} guestIds={['1', '2', '3']} />);

  await pressButton('Send by SMS');

  expect(await screen.findByText(/2 guests are unreachable/)).toBeOnTheScreen();
});

test('says that delayed invitations are tried again', async () => {
  mockProgress({queuedCount: 5, isDelayed: true});

  await renderElement(<InvitationProgress eventId={event.id} />);

  expect(await screen.findByText(/keep trying for a day/)).toBeOnTheScreen();
});
