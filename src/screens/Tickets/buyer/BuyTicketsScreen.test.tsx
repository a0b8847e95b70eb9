import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {BackHandler} from 'react-native';
import {buildEvent, session} from '../../../../jest/fixtures';
import {getRequestBodies, mockServer} from '../../../../jest/mockServer';
import {goOffline, pressButton, renderScreen} from '../../../../jest/renderScreen';
import {buildTier} from '../../../../jest/ticketFixtures';
import {ticketScreens} from '../routes';

const event = buildEvent({role: 'visitor'});
const checkout = {paymentId: 'payment-1', checkoutUrl: 'https://checkout.example/1'};
const pass = {
  ticketId: 'ticket-1',
  holderName: 'Zainab Bello',
  status: 'valid',
  passCode: 'guest-1.0123456789abcdef',
  inviteUrl: 'https://ariya.example/i/first',
};

async function renderCatalog(tiers = [buildTier()], needsApproval = false) {
  mockServer.onGet(`/events/${event.id}/ticket-catalog`).reply(200, {event, tiers, needsApproval});
  mockServer.onPost('/ticket-orders').reply(201, checkout);
  mockServer.onGet('/payments/payment-1').reply(200, {status: 'pending'});
  const rendered = await renderScreen(ticketScreens, 'BuyTickets', {
    eventId: event.id,
    inviteToken: 'token-1',
  });
  await screen.findByText('Get tickets');
  return rendered;
}

function renderOrder(passes, isBuyerUnreachable = false) {
  const order = {event, tierName: 'After-party', quantity: 2, totalKobo: 10_000_00, passes};
  mockServer.onGet('/ticket-orders/payment-1').reply(200, {...order, isBuyerUnreachable});
  return renderScreen(ticketScreens, 'TicketOrder', {paymentId: 'payment-1'});
}

test('orders the chosen tier, quantity and names', async () => {
  await renderCatalog([buildTier(), buildTier({id: 'tier-2', name: 'VIP', priceKobo: 20_000_00})]);

  fireEvent.press(screen.getByRole('radio', {name: /VIP/}));
  await pressButton('Increase Quantity');
  await pressButton('Continue');
  fireEvent.changeText(await screen.findByLabelText('Ticket 2'), 'Zainab Bello');
  await pressButton('Pay ₦40,000');

  await waitFor(() =>
    expect(getRequestBodies('post', '/ticket-orders')).toEqual([
      {
        tierId: 'tier-2',
        quantity: 2,
        expectedAmountKobo: 40_000_00,
        inviteToken: 'token-1',
        buyerName: session.user.displayName,
        buyerPhone: '+234 809 000 0001',
        payerEmail: '',
        attendeeNames: ['', 'Zainab Bello'],
        attendeeContacts: ['', ''],
        companyName: '',
      },
    ]),
  );
});

test('sends the contact of an attendee with their ticket', async () => {
  await renderCatalog();
  await pressButton('Increase Quantity');
  await pressButton('Continue');

  await pressButton('Send this pass to them, ticket 2');
  fireEvent.changeText(screen.getByLabelText('Their phone or email'), 'zainab@example.com');
  await pressButton('Pay ₦10,000');

  await waitFor(() =>
    expect(getRequestBodies('post', '/ticket-orders')).toMatchObject([
      {attendeeContacts: ['', 'zainab@example.com']},
    ]),
  );
});

test('asks for no second contact in an order of one ticket', async () => {
  await renderCatalog();

  await pressButton('Continue');
  await screen.findByLabelText('Another name on the pass');

  expect(screen.queryByText('Send this pass to them')).not.toBeOnTheScreen();
});

test('shows a transferred ticket without its pass', async () => {
  await renderOrder([{...pass, passCode: undefined, inviteUrl: undefined, isTransferred: true}]);

  expect(await screen.findByText('Transferred')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/QR pass/)).not.toBeOnTheScreen();
});

test('opens the checkout of an order', async () => {
  const {externalRoutes} = await renderCatalog();

  await pressButton('Continue');
  await pressButton('Pay ₦5,000');

  await waitFor(() => expect(externalRoutes).toEqual([{name: 'Checkout', params: checkout}]));
});

test('does not ask for payment for a free ticket', async () => {
  await renderCatalog([buildTier({priceKobo: 0})]);

  await pressButton('Continue');

  expect(await screen.findByRole('button', {name: 'Get free ticket'})).toBeEnabled();
});

test('limits the quantity to the tickets that are left', async () => {
  await renderCatalog([buildTier({maxOrderQuantity: 2})]);

  await pressButton('Increase Quantity');

  expect(screen.getByRole('button', {name: 'Increase Quantity'})).toBeDisabled();
});

test.each([
  ['sold_out', /Sold out/],
  ['ended', /Sales ended/],
  ['scheduled', /Sales start Sun 1 Feb 2037/],
])('a %s tier says why it cannot be chosen', async (status, reason) => {
  await renderCatalog([
    buildTier({status, maxOrderQuantity: 0, salesStart: '2037-02-01T09:00:00Z'}),
  ]);

  expect(screen.getByRole('radio', {name: reason})).toBeDisabled();
});

test('offers no order before approval', async () => {
  await renderCatalog([buildTier()], true);

  expect(screen.getByText('The host approves guests first')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Continue'})).not.toBeOnTheScreen();
});

test('says so when the tier sells out during the order', async () => {
  await renderCatalog();
  mockServer.onPost('/ticket-orders').reply(409, {code: 'sold_out', message: 'Sold out'});

  await pressButton('Continue');
  await pressButton('Pay ₦5,000');

  expect(await screen.findByText('Sold out')).toBeOnTheScreen();
});

test('disables ordering while offline', async () => {
  await renderCatalog();

  await goOffline();

  expect(screen.getByRole('button', {name: 'Continue'})).toBeDisabled();
});

test('shares each pass by its own link', async () => {
  const inviteUrl = 'https://ariya.example/i/second';
  const {device} = await renderOrder([pass, {...pass, ticketId: 'ticket-2', inviteUrl}]);

  await pressButton('Share ticket 2');

  expect(device.sharing.shareText).toHaveBeenCalledWith(expect.stringContaining(inviteUrl));
});

test('tells the buyer that a refund awaits funds', async () => {
  await renderOrder([
    {...pass, status: 'refunded', refundStatus: 'awaiting_funds', passCode: undefined},
  ]);

  expect(await screen.findByText('Awaiting funds')).toBeOnTheScreen();
});

test('warns a buyer whom no message can reach', async () => {
  await renderOrder([pass], true);

  expect(await screen.findByText('We can’t text you these passes')).toBeOnTheScreen();
});

test('hardware back from an order skips the ticket form', async () => {
  const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
  const {navigation} = await renderCatalog([buildTier()]);
  await act(async () => navigation.navigate('TicketOrder', {paymentId: 'payment-1'}));
  const [, pressHardwareBack] = addBackListener.mock.lastCall;

  await act(async () => pressHardwareBack());

  expect(navigation.getCurrentRoute().name).toBe('Tabs');
});
