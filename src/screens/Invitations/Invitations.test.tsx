import {screen} from '@testing-library/react-native';
import {buildEvent, buildPage} from '../../../jest/fixtures';
import {buildAcceptedInvitation, buildInvitation, noLinks} from '../../../jest/invitationFixtures';
import {getRequestBodies, mockServer} from '../../../jest/mockServer';
import {advanceTime, goOffline, pressButton, renderScreen} from '../../../jest/renderScreen';
import {Stack} from '../../navigation/Stack';
import {InvitationsSection} from './InvitationsSection';
import {PassesScreen} from './PassesScreen';
import {invitationScreens} from './routes';

const invitationPath = '/invitations/TOKEN';
const replyPath = `${invitationPath}/rsvp`;
const passLabel = 'QR pass for Chiamaka Nwosu';
const accepted = buildAcceptedInvitation();
const screens = (
  <>
    <Stack.Screen name="Home" component={InvitationsSection} />
    <Stack.Screen name="Passes" component={PassesScreen} />
    {invitationScreens}
  </>
);

function renderInvitation(invitation, routeName = 'Invitation') {
  mockServer.onGet('/invitations').reply(200, buildPage([]));
  mockServer.onGet(invitationPath).reply(200, invitation);
  return renderScreen(screens, routeName, {token: 'TOKEN'});
}

function renderHome(invitations) {
  mockServer.onGet('/invitations').reply(200, buildPage(invitations));
  return renderScreen(screens, 'Home');
}

function mockReply(invitation) {
  mockServer.onPost(replyPath).reply(() => {
    mockServer.onGet(invitationPath).reply(200, invitation);
    return [200, invitation];
  });
}

/** Lets pending reads reach the storage, and then closes the app. */
async function closeApp({unmount}) {
  await advanceTime(100);
  await advanceTime(100);
  unmount();
}

test('accepting shows the pass', async () => {
  await renderInvitation(buildInvitation());
  mockReply(accepted);

  await pressButton('Accept');

  expect(await screen.findByLabelText(passLabel)).toBeOnTheScreen();
});

test('sends the chosen party size', async () => {
  await renderInvitation(buildInvitation());
  mockReply(accepted);

  await pressButton('Increase party size');
  await pressButton('Accept');

  expect(getRequestBodies('post', replyPath)).toEqual([{rsvp: 'accepted', partySize: 2}]);
});

test('an accepted guest can change the reply', async () => {
  await renderInvitation(accepted);
  mockReply(buildInvitation({state: 'declined'}, {rsvp: 'declined'}));

  await pressButton('Change reply');
  await pressButton('Decline');

  expect(await screen.findByText('You declined')).toBeOnTheScreen();
});

test('a ticket holder cannot change the reply', async () => {
  await renderInvitation(buildAcceptedInvitation({ticketId: 'ticket-1', maxPartySize: 1}));

  await screen.findByRole('button', {name: 'Show pass'});

  expect(screen.queryByRole('button', {name: 'Change reply'})).toBeNull();
});

test('an invited ticket holder can change the party but not decline', async () => {
  await renderInvitation(buildAcceptedInvitation({ticketId: 'ticket-1', maxPartySize: 3}));

  await pressButton('Change reply');

  expect(screen.getByRole('button', {name: 'Accept'})).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Decline'})).toBeNull();
});

test('shows the server’s error for a reply', async () => {
  await renderInvitation(buildInvitation());
  mockServer.onPost(replyPath).reply(409, {code: 'event_ended', message: 'This event has ended.'});

  await pressButton('Accept');

  expect(await screen.findByText('This event has ended.')).toBeOnTheScreen();
});

test('disables replies offline', async () => {
  await renderInvitation(buildInvitation());
  await screen.findByRole('button', {name: 'Accept'});

  await goOffline();

  expect(screen.getByRole('button', {name: 'Accept'})).toBeDisabled();
});

test.each([
  ['cancelled', 'This event was cancelled'],
  ['ended', 'This event has ended'],
  ['awaiting_approval', 'Awaiting approval'],
  ['awaiting_ticket', 'One more step'],
  ['refunded', 'This ticket was refunded'],
])('explains the state %s and offers no reply', async (state, expectedTitle) => {
  await renderInvitation(buildInvitation({state}));

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Accept'})).toBeNull();
});

test('says that a refund is awaiting funds', async () => {
  await renderInvitation({
    ...buildInvitation({state: 'cancelled'}),
    refundStatus: 'awaiting_funds',
  });

  expect(await screen.findByText('The refund is awaiting funds')).toBeOnTheScreen();
});

const giftParams = {publicSlug: noLinks.publicSlug, guestName: accepted.guest.name};

test.each([
  ['hasTickets', /^Tickets/, 'BuyTickets', {eventId: 'event-1', inviteToken: 'TOKEN'}],
  ['hasSpray', /^Spray/, 'Spray', giftParams],
  ['hasGifts', /^Funds/, 'GuestRegistry', giftParams],
  ['hasBoard', /^Celebration Board/, 'Board', {eventId: 'event-1'}],
])('%s leads to its screen', async (link, label, name, params) => {
  const {externalRoutes} = await renderInvitation({...accepted, links: {...noLinks, [link]: true}});

  await pressButton(label);

  expect(externalRoutes).toEqual([{name, params}]);
});

test('opens the order of the day', async () => {
  const schedule = [{time: '2037-02-14T15:30:00Z', label: 'Reception'}];
  await renderInvitation(buildInvitation({event: buildEvent({schedule})}));

  await pressButton(/Order of the day/);

  expect(await screen.findByText(/^4:30 PM/)).toBeOnTheScreen();
});

test('shares the event without the personal link', async () => {
  const {device} = await renderInvitation(accepted);

  await pressButton('Share event');

  expect(device.sharing.shareText).toHaveBeenCalledWith(expect.not.stringContaining('TOKEN'));
});

test('Reply on Home opens the invitation', async () => {
  await renderHome([buildInvitation()]);
  mockServer.onGet(invitationPath).reply(200, buildInvitation());

  await pressButton(/^Reply to/);

  expect(await screen.findByText('Chiamaka Nwosu, you’re invited')).toBeOnTheScreen();
});

test.each([
  ['never opened', () => renderHome([accepted])],
  ['opened by link for another contact', () => renderInvitation(accepted, 'Pass')],
])('a pass %s opens offline after a restart', async (_description, startApp) => {
  const app = await startApp();
  await closeApp(app);
  await goOffline();

  await renderScreen(screens, 'Passes', undefined, app.device);
  await pressButton(/Chiamaka Nwosu/);

  expect(await screen.findByLabelText(passLabel)).toBeOnTheScreen();
});

test('withholds a saved pass once the host has removed the guest', async () => {
  const app = await renderHome([accepted]);
  await closeApp(app);
  mockServer.onGet(invitationPath).reply(404, {code: 'not_found', message: 'No such invitation.'});

  await renderScreen(screens, 'Pass', {token: 'TOKEN'}, app.device);

  await screen.findByText('No such invitation.');
  expect(screen.queryByLabelText(passLabel)).toBeNull();
});
