import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {buildEvent, buildPage} from '../../../jest/fixtures';
import {buildAcceptedInvitation} from '../../../jest/invitationFixtures';
import {getRequestBodies, mockServer} from '../../../jest/mockServer';
import {pressButton, renderScreen} from '../../../jest/renderScreen';
import {buildTier} from '../../../jest/ticketFixtures';
import {invitationScreens} from '../Invitations/routes';
import {ticketScreens} from './routes';

const event = buildEvent();
const eventPath = `/events/${event.id}`;
const holderPath = '/invitations/TOKEN/ticket-transfer';

async function renderPass(state, ticketTierName) {
  const accepted = buildAcceptedInvitation();
  const invitation = {...accepted, state, guest: {...accepted.guest, ticketTierName}};
  mockServer.onGet('/invitations').reply(200, buildPage([invitation]));
  mockServer.onGet('/invitations/TOKEN').reply(200, invitation);
  const rendered = await renderScreen(invitationScreens, 'Pass', {token: 'TOKEN'});
  await screen.findByLabelText('QR pass for Chiamaka Nwosu');
  return rendered;
}

async function openHostTicket(overrides = {}) {
  const ticket = {
    id: 'ticket-1',
    guestId: 'guest-1',
    status: 'valid',
    priceKobo: 5_000_00,
    holderName: 'Emeka Okafor',
    buyerName: 'Emeka Okafor',
    createdAt: '2027-01-04T09:00:00Z',
    ...overrides,
  };
  mockServer.onGet(eventPath).reply(200, event);
  mockServer.onGet(`${eventPath}/ticket-sales`).reply(200, {tiers: [buildTier()]});
  mockServer.onGet(`${eventPath}/ticket-tiers/tier-1/tickets`).reply(200, buildPage([ticket]));
  await renderScreen(ticketScreens, 'TierBuyers', {eventId: event.id, tierId: 'tier-1'});
  await pressButton(/Emeka Okafor/);
}

function renderHolderForm() {
  return renderScreen(ticketScreens, 'TransferTicket', {
    source: {token: 'TOKEN'},
    holderName: 'Chiamaka Nwosu',
  });
}

async function submitRecipient() {
  fireEvent.changeText(await screen.findByLabelText('Their name'), 'Zainab Bello');
  fireEvent.press(screen.getByText('Email'));
  fireEvent.changeText(screen.getByLabelText('Email address'), 'zainab@example.com');
  await pressButton('Transfer ticket');
}

test('a pass with a ticket opens the transfer of its link', async () => {
  const {externalRoutes} = await renderPass('going', 'VIP');

  await pressButton('Transfer ticket');

  expect(externalRoutes).toMatchObject([
    {name: 'TransferTicket', params: {source: {token: 'TOKEN'}}},
  ]);
});

test.each([
  ['without a ticket', 'going', undefined],
  ['that is checked in', 'checked_in', 'VIP'],
])('a pass %s offers no transfer', async (_, state, tierName) => {
  await renderPass(state, tierName);

  expect(screen.queryByText('Transfer ticket')).not.toBeOnTheScreen();
});

test('a host transfers the ticket from the holder whom they saw', async () => {
  const path = `${eventPath}/tickets/ticket-1/transfer`;
  mockServer.onPost(path).reply(204);
  await openHostTicket();

  await pressButton('Transfer ticket');
  await submitRecipient();

  await waitFor(() =>
    expect(getRequestBodies('post', path)).toEqual([
      {guestId: 'guest-1', name: 'Zainab Bello', contact: 'zainab@example.com'},
    ]),
  );
});

test('a host is offered no transfer after check-in', async () => {
  await openHostTicket({checkedInAt: '2027-01-09T15:00:00Z'});
  await screen.findByText('Refund ticket');

  expect(screen.queryByText('Transfer ticket')).not.toBeOnTheScreen();
});

test('a refused contact stays in the form with the reason', async () => {
  const message = 'Enter a full email address, like ade@example.com.';
  mockServer.onPost(holderPath).reply(400, {code: 'invalid', message, fields: {contact: message}});
  await renderHolderForm();

  await submitRecipient();

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.getByLabelText('Email address')).toHaveDisplayValue('zainab@example.com');
});

test('a retry after an unknown outcome repeats the idempotency key', async () => {
  mockServer.onPost(holderPath).reply(503, {code: 'unavailable', message: 'Busy'});
  await renderHolderForm();
  await submitRecipient();
  await screen.findByText('Busy');

  await pressButton('Transfer ticket');

  await waitFor(() => expect(mockServer.history.post).toHaveLength(2));
  const [firstKey, secondKey] = mockServer.history.post.map(
    ({headers}) => headers['Idempotency-Key'],
  );
  expect([firstKey, secondKey]).toEqual([expect.any(String), firstKey]);
});
