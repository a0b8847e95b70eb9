import {fireEvent, screen} from '@testing-library/react-native';
import {buildEvent, buildPage} from '../../../../jest/fixtures';
import {getRequestBodies, mockServer} from '../../../../jest/mockServer';
import {pressButton, renderScreen} from '../../../../jest/renderScreen';
import {buildProduct, buildShopOrderDetails, buildVariant} from '../../../../jest/shopFixtures';
import {shopScreens} from '../routes';

const eventId = buildEvent().id;
const eventPath = `/events/${eventId}`;
const ordersPath = `${eventPath}/shop-orders`;
const increaseLabel = 'Increase Cord lace (Indigo)';

beforeEach(async () => {
  const guest = {id: 'guest-1', name: 'Chiamaka Nwosu', groupName: '', tableLabel: ''};
  const product = buildProduct({variants: [buildVariant({quantity: 5, sold: 2, reserved: 1})]});
  mockServer.onGet(eventPath).reply(200, buildEvent());
  mockServer.onGet(`${eventPath}/products`).reply(200, buildPage([product]));
  mockServer.onGet(`${eventPath}/giver-suggestions`).reply(200, buildPage([guest]));
  mockServer.onGet(`${ordersPath}/order-1`).reply(200, buildShopOrderDetails());
  await renderScreen(shopScreens, 'AddOrder', {eventId});
  await fireEvent.changeText(await screen.findByLabelText('Buyer'), 'Chia');
});

test('adds a guest’s order with its total in cash, and opens it', async () => {
  mockServer.onPost(ordersPath).reply(201, buildShopOrderDetails());

  await pressButton(/^Chiamaka Nwosu/);
  await pressButton(increaseLabel);
  await fireEvent.press(screen.getByRole('tab', {name: 'Cash'}));
  await pressButton('Add order · ₦45,000');

  await screen.findByText('Order 1048');
  expect(getRequestBodies('post', ordersPath)).toEqual([
    {
      buyerName: 'Chiamaka Nwosu',
      buyerPhone: '',
      payerEmail: '',
      guestId: 'guest-1',
      lines: [{variantId: 'variant-1', quantity: 1}],
      payment: {method: 'cash', amountKobo: 45_000_00},
    },
  ]);
});

test('sends the buyer’s email address', async () => {
  mockServer.onPost(ordersPath).reply(201, buildShopOrderDetails());
  await pressButton('Add an email address');
  await fireEvent.changeText(screen.getByLabelText(/^Email address/), 'chia@example.com');

  await pressButton(increaseLabel);
  await pressButton('Add order · ₦45,000');

  await screen.findByText('Order 1048');
  expect(getRequestBodies('post', ordersPath)).toMatchObject([{payerEmail: 'chia@example.com'}]);
});

test('asks for an item', async () => {
  await pressButton('Add order');

  expect(await screen.findByText('Choose at least one item.')).toBeOnTheScreen();
});

test('stops at the units that are neither sold nor reserved', async () => {
  await pressButton(increaseLabel);
  await pressButton(increaseLabel);

  expect(screen.getByRole('button', {name: increaseLabel})).toBeDisabled();
});

test('an edited retry after a lost response keeps its idempotency key', async () => {
  mockServer.onPost(ordersPath).timeout();
  await pressButton(increaseLabel);
  await pressButton('Add order · ₦45,000');
  await screen.findByText(/taking too long/);

  await pressButton(increaseLabel);
  await pressButton('Add order · ₦90,000');

  const keys = mockServer.history.post.map(({headers}) => headers['Idempotency-Key']);
  expect(keys).toEqual([expect.any(String), keys[0]]);
});
