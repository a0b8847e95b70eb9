import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {buildEvent} from '../../../../jest/fixtures';
import {getRequestBodies, mockServer} from '../../../../jest/mockServer';
import {pressButton, renderScreen} from '../../../../jest/renderScreen';
import {buildTier} from '../../../../jest/ticketFixtures';
import {ticketScreens} from '../routes';

const event = buildEvent({role: 'visitor'});
const catalogPath = `/events/${event.id}/ticket-catalog`;
const plainCatalog = {event, tiers: [buildTier()], needsApproval: false};
const refusedCatalog = {...plainCatalog, discountError: 'This code isn’t valid.'};
const discountedCatalog = {
  ...plainCatalog,
  tiers: [buildTier({discountedPriceKobo: 4_000_00})],
  discount: {code: 'EARLY', token: 'token-1', percentOff: 20},
};

beforeEach(() => {
  mockServer.onGet(catalogPath).reply(({params: {discountCode}}) => {
    if (!discountCode) {
      return [200, plainCatalog];
    }
    return [200, ['early', 'token-1'].includes(discountCode) ? discountedCatalog : refusedCatalog];
  });
});

async function enterCode(text) {
  await renderScreen(ticketScreens, 'BuyTickets', {eventId: event.id});
  await pressButton('Have a code?');
  fireEvent.changeText(screen.getByLabelText('Code'), text);
  await pressButton('Apply');
}

function openLink(link = {}) {
  mockServer
    .onGet('/discount-links/token-1')
    .reply(200, {eventId: event.id, code: 'EARLY', needsInvitation: false, ...link});
  return renderScreen(ticketScreens, 'DiscountLink', {token: 'token-1'});
}

test('applies a typed code', async () => {
  await enterCode('early');

  expect(await screen.findByText('EARLY applied')).toBeOnTheScreen();
});

test('shows why a typed code is refused', async () => {
  await enterCode('wrong');

  expect(await screen.findByText('This code isn’t valid.')).toBeOnTheScreen();
});

test('orders at the discounted total with the token of a link', async () => {
  mockServer.onPost('/ticket-orders').reply(409, {code: 'sold_out', message: 'Sold out'});
  await openLink();

  await pressButton('Continue');
  await pressButton('Pay ₦4,000');

  await waitFor(() =>
    expect(getRequestBodies('post', '/ticket-orders')).toMatchObject([
      {discountCode: 'token-1', expectedAmountKobo: 4_000_00},
    ]),
  );
});

test('says on the order summary that the code is for another ticket', async () => {
  mockServer.onGet(catalogPath).reply(200, {...discountedCatalog, tiers: plainCatalog.tiers});
  await openLink();

  await pressButton('Continue');

  expect(await screen.findByText('Your code isn’t for this ticket')).toBeOnTheScreen();
});

test('returns to the full price when the code is removed', async () => {
  await openLink();

  await pressButton('Remove code');

  expect(await screen.findByRole('button', {name: 'Have a code?'})).toBeOnTheScreen();
  expect(screen.queryByText('₦4,000')).toBeNull();
});

test('keeps the code of a private event until its invitation is opened after a restart', async () => {
  const {device, unmount} = await openLink({needsInvitation: true});
  await screen.findByText('EARLY is saved');
  unmount();

  await renderScreen(
    ticketScreens,
    'BuyTickets',
    {eventId: event.id, inviteToken: 'invite-1'},
    device,
  );

  expect(await screen.findByText('EARLY applied')).toBeOnTheScreen();
});

test('keeps the price of an order whose outcome is unknown, though its code is now used up', async () => {
  mockServer.onPost('/ticket-orders').reply(() => {
    mockServer.onGet(catalogPath).reply(200, refusedCatalog);
    return [502];
  });
  await openLink();

  await pressButton('Continue');
  await pressButton('Pay ₦4,000');
  await screen.findByText('Your code no longer works');

  expect(screen.getByRole('button', {name: 'Pay ₦4,000'})).toBeOnTheScreen();
});
