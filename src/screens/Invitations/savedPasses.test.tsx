import {screen} from '@testing-library/react-native';
import {createFakeDevice} from '../../../jest/fakeDevice';
import {buildEvent, buildPage} from '../../../jest/fixtures';
import {buildAcceptedInvitation, buildInvitation} from '../../../jest/invitationFixtures';
import {mockServer} from '../../../jest/mockServer';
import {advanceTime, goOffline, pressButton, renderScreen} from '../../../jest/renderScreen';
import {Stack} from '../../navigation/Stack';
import {DiscoverScreen} from '../Discover/DiscoverScreen';
import {TicketOrderScreen} from '../Tickets/buyer/TicketOrderScreen';
import {PassesScreen} from './PassesScreen';
import {invitationScreens} from './routes';

const passLabel = 'QR pass for Chiamaka Nwosu';
const savedNote = 'Saved on this phone. Works without data.';
const accepted = buildAcceptedInvitation();
const event = buildEvent({visibility: 'public', role: 'visitor'});
const screens = (
  <>
    <Stack.Screen name="Discover" component={DiscoverScreen} />
    <Stack.Screen name="TicketOrder" component={TicketOrderScreen} />
    <Stack.Screen name="Passes" component={PassesScreen} />
    {invitationScreens}
  </>
);

beforeEach(() =>
  mockServer.onGet('/invitations').reply(503, {code: 'unavailable', message: 'Busy'}),
);

async function acceptInvitation() {
  mockServer.onGet('/invitations/TOKEN').replyOnce(200, buildInvitation());
  mockServer.onGet('/invitations/TOKEN').networkError();
  mockServer.onPost('/invitations/TOKEN/rsvp').reply(200, accepted);
  const app = await renderScreen(screens, 'Invitation', {token: 'TOKEN'});
  await pressButton('Accept');
  await screen.findByText(savedNote);
  return app;
}

async function requestAttendance() {
  mockServer.onGet('/discover').reply(200, buildPage([event]));
  mockServer.onPost(`/events/${event.id}/attendance-requests`).reply(201, accepted.guest);
  const app = await renderScreen(screens, 'Discover');
  await pressButton('Request to attend');
  return app;
}

async function openTicketOrder() {
  const {id, name, passCode, inviteUrl} = accepted.guest;
  const passes = [{ticketId: 'ticket-1', guestId: id, holderName: name, passCode, inviteUrl}];
  mockServer
    .onGet('/ticket-orders/payment-1')
    .reply(200, {event, tierName: 'After-party', quantity: 1, totalKobo: 0, passes});
  const app = await renderScreen(screens, 'TicketOrder', {paymentId: 'payment-1'});
  await screen.findByLabelText(passLabel);
  return app;
}

test.each([
  ['a reply', acceptInvitation],
  ['an accepted request', requestAttendance],
  ['a ticket order', openTicketOrder],
])('the pass of %s is saved without another request', async (_, obtainPass) => {
  const app = await obtainPass();
  await advanceTime(100);
  app.unmount();
  await goOffline();

  await renderScreen(screens, 'Passes', undefined, app.device);
  await pressButton(/Chiamaka Nwosu/);

  expect(await screen.findByLabelText(passLabel)).toBeOnTheScreen();
});

test('a pass that the keychain refuses is not called saved', async () => {
  const device = createFakeDevice();
  const {setItem} = device.secureStorage;
  device.secureStorage.setItem = (key, value) =>
    key.startsWith('passes:')
      ? Promise.reject(new Error('keychain is locked'))
      : setItem(key, value);
  mockServer.onGet('/invitations/TOKEN').reply(200, accepted);

  await renderScreen(screens, 'Pass', {token: 'TOKEN'}, device);
  await screen.findByLabelText(passLabel);
  await advanceTime(100);

  expect(screen.queryByText(savedNote)).toBeNull();
});
