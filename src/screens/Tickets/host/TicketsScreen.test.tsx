import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {buildEvent, buildPage} from '../../../../jest/fixtures';
import {getRequestBodies, mockServer} from '../../../../jest/mockServer';
import {goOffline, pressButton, renderScreen} from '../../../../jest/renderScreen';
import {buildTier} from '../../../../jest/ticketFixtures';
import {ticketScreens} from '../routes';

const event = buildEvent({visibility: 'public'});
const tier = buildTier();
const eventPath = `/events/${event.id}`;
const tiersPath = `${eventPath}/ticket-tiers`;
const tierPath = `${tiersPath}/${tier.id}`;
const salesUrl = 'https://ariya.example/e/event-1/tickets';

function serveSales(tiers) {
  mockServer.onGet(eventPath).reply(200, event);
  mockServer
    .onGet(`${eventPath}/ticket-sales`)
    .reply(200, {tiers, sold: 142, capacity: 214, revenueKobo: 2_250_000_00, salesUrl});
}

async function renderTickets(tiers = [tier]) {
  serveSales(tiers);
  return renderScreen(ticketScreens, 'Tickets', {eventId: event.id});
}

async function openTicket(overrides = {}) {
  const ticket = {
    id: 'ticket-1',
    status: 'valid',
    priceKobo: 5_000_00,
    holderName: 'Zainab Bello',
    buyerName: 'Emeka Okafor',
    createdAt: '2027-01-04T09:00:00Z',
    ...overrides,
  };
  serveSales([tier]);
  mockServer.onGet(`${tierPath}/tickets`).reply(200, buildPage([ticket]));
  await renderScreen(ticketScreens, 'TierBuyers', {eventId: event.id, tierId: tier.id});
  await pressButton(/Zainab Bello/);
}

async function fillNewTier(quantity) {
  await pressButton('Add tier');
  fireEvent.changeText(screen.getByLabelText('Name'), 'VIP');
  fireEvent.changeText(screen.getByLabelText('Price'), '25k');
  fireEvent.changeText(screen.getByLabelText('Quantity'), quantity);
}

test('invites a host without tiers to add one', async () => {
  await renderTickets([]);

  expect(await screen.findByText('Sell your first ticket')).toBeOnTheScreen();
});

test('shows the totals that the server computed', async () => {
  await renderTickets();

  expect(await screen.findByText('₦2,250,000')).toBeOnTheScreen();
  expect(screen.getByText('142 of 214 sold')).toBeOnTheScreen();
});

test('creates a tier with its price in kobo', async () => {
  await renderTickets([]);
  mockServer.onPost(tiersPath).reply(201, tier);

  await fillNewTier('60');
  await pressButton('Save');

  await waitFor(() =>
    expect(getRequestBodies('post', tiersPath)).toEqual([
      {name: 'VIP', description: '', priceKobo: 25_000_00, quantity: 60, isHidden: false},
    ]),
  );
});

test('refuses a quantity that is not a whole number', async () => {
  await renderTickets([]);

  await fillNewTier('6.5');
  await pressButton('Save');

  expect(await screen.findByText('Enter a whole number, like 50.')).toBeOnTheScreen();
});

test('saves the picked end of sales', async () => {
  await renderTickets();
  mockServer.onPatch(tierPath).reply(200, tier);
  const salesEnd = '2037-02-13T19:00:00.000Z';

  await pressButton('Edit After-party');
  await pressButton(/Sales end/);
  fireEvent(screen.getByTestId('date-picker'), 'change', new Date(salesEnd));
  await pressButton('Done');
  await pressButton('Save');

  await waitFor(() => expect(getRequestBodies('patch', tierPath)).toMatchObject([{salesEnd}]));
});

test('removes a tier after a confirmation', async () => {
  await renderTickets();
  mockServer.onDelete(tierPath).reply(204);

  await pressButton('Edit After-party');
  await pressButton('Remove');
  await screen.findByText('Remove After-party?');
  await pressButton('Remove');

  await waitFor(() => expect(mockServer.history.delete).toHaveLength(1));
});

test('puts an archived tier back on sale', async () => {
  await renderTickets([buildTier({status: 'archived'})]);
  mockServer.onPatch(tierPath).reply(200, tier);

  await pressButton('Edit After-party');
  await pressButton('Put back on sale');

  await waitFor(() =>
    expect(getRequestBodies('patch', tierPath)).toMatchObject([{isArchived: false}]),
  );
});

test('turns off the ticket requirement', async () => {
  await renderTickets();
  mockServer.onPatch(eventPath).reply(200, event);

  fireEvent.press(await screen.findByRole('switch', {name: 'Require a ticket'}));

  await waitFor(() =>
    expect(getRequestBodies('patch', eventPath)).toEqual([{requireTicket: false}]),
  );
});

test('shares the ticket link', async () => {
  const {device} = await renderTickets();

  await pressButton('Share ticket link');

  expect(device.sharing.shareText).toHaveBeenCalledWith(expect.stringContaining(salesUrl));
});

test('disables adding while offline', async () => {
  await renderTickets();
  await screen.findByText('After-party');

  await goOffline();

  expect(screen.getByRole('button', {name: 'Add tier'})).toBeDisabled();
});

test('refunds a ticket after confirming the amount', async () => {
  await openTicket();
  const refundPath = `${eventPath}/tickets/ticket-1/refund`;
  mockServer
    .onGet(`${refundPath}-preview`)
    .reply(200, {walletDebitKobo: 4_725_00, shortfallKobo: 0});
  mockServer.onPost(refundPath).reply(200, {});

  await pressButton('Refund ticket');
  await screen.findByText('Refund ₦5,000?');
  await pressButton('Refund ticket');

  await waitFor(() => expect(getRequestBodies('post', refundPath)).toHaveLength(1));
});

test('shows the shortfall before a refund', async () => {
  await openTicket();
  mockServer
    .onGet(`${eventPath}/tickets/ticket-1/refund-preview`)
    .reply(200, {walletDebitKobo: 4_725_00, shortfallKobo: 725_00});

  await pressButton('Refund ticket');

  expect(await screen.findByText(/Your wallet is ₦725 short/)).toBeOnTheScreen();
});

test('explains a disputed ticket', async () => {
  await openTicket({status: 'refunded', isDisputed: true});

  expect(screen.getByText(/The ticket is paused and its seat is held/)).toBeOnTheScreen();
});

test('explains a refund that awaits funds', async () => {
  await openTicket({status: 'refunded', refundStatus: 'awaiting_funds'});

  expect(screen.getByText(/Your wallet doesn’t cover this refund yet/)).toBeOnTheScreen();
});

test('offers no second refund', async () => {
  await openTicket({status: 'refunded', refundStatus: 'processed'});

  expect(screen.queryByRole('button', {name: 'Refund ticket'})).not.toBeOnTheScreen();
});
