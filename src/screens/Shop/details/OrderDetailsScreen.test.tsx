import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {buildEvent} from '../../../../jest/fixtures';
import {getRequestBodies, mockServer} from '../../../../jest/mockServer';
import {pressButton, renderScreen} from '../../../../jest/renderScreen';
import {buildOrderLine, buildShopOrder, buildShopOrderDetails} from '../../../../jest/shopFixtures';
import {shopScreens} from '../routes';

const {eventId, id: orderId, orderUrl} = buildShopOrder();
const orderPath = `/events/${eventId}/shop-orders/${orderId}`;
const cashPayment = {
  id: 'payment-1',
  method: 'cash',
  amountKobo: 60_000_00,
  receivedAt: '2027-01-05T10:00:00Z',
};

function mockOrder(order = {}, payments = [cashPayment]) {
  mockServer
    .onGet(orderPath)
    .reply(200, buildShopOrderDetails({order: buildShopOrder(order), payments}));
}

async function renderOrder(order, payments) {
  mockServer.onGet(`/events/${eventId}`).reply(200, buildEvent());
  mockOrder(order, payments);
  const result = await renderScreen(shopScreens, 'OrderDetails', {eventId, orderId});
  await screen.findByText('Payments');
  return result;
}

function expectRequestBodies(method, path, expectedBodies) {
  return waitFor(() => expect(getRequestBodies(method, orderPath + path)).toEqual(expectedBodies));
}

test('records a hand-back once it is confirmed', async () => {
  mockServer.onPost().reply(201, buildShopOrderDetails());
  await renderOrder({handBackKobo: 5_000_00});

  await pressButton('Done handing back');
  await pressButton('Yes, they have');

  await expectRequestBodies('post', '/hand-backs', [{amountKobo: 5_000_00}]);
});

test('suggests the balance for a recorded payment', async () => {
  mockServer.onPost().reply(201, buildShopOrderDetails());
  await renderOrder();

  await pressButton('Record payment');
  await pressButton('Save');

  await expectRequestBodies('post', '/recorded-payments', [
    {method: 'cash', amountKobo: 30_000_00},
  ]);
});

test('voids recorded money with a reason', async () => {
  mockServer.onPost().reply(200, buildShopOrderDetails());
  await renderOrder();

  await pressButton('Void ₦60,000 in cash');
  await fireEvent.changeText(screen.getByLabelText('Reason'), 'Wrong order');
  await pressButton('Void payment');

  await expectRequestBodies('post', '/recorded-payments/payment-1/void', [{reason: 'Wrong order'}]);
});

test('replaces the collection code after a confirmation', async () => {
  mockServer.onPost(`${orderPath}/collection-code`).reply(204);
  await renderOrder();

  await pressButton('Replace the collection code');
  fireEvent.press(screen.getByLabelText('Replace'));

  expect(await screen.findByText('Code replaced')).toBeOnTheScreen();
});

test('an online payment cannot be voided', async () => {
  await renderOrder({}, [{...cashPayment, method: 'online'}]);

  expect(screen.queryByRole('button', {name: /^Void/})).toBeNull();
});

test('asks before it hands over an order that owes', async () => {
  await renderOrder();

  await pressButton('Mark collected');

  expect(screen.getByText('₦30,000 is still owed')).toBeOnTheScreen();
  expect(mockServer.history.put).toEqual([]);
});

test('hands over a paid order at once', async () => {
  mockServer.onPut().reply(200, buildShopOrderDetails());
  await renderOrder({status: 'paid', paidKobo: 90_000_00, owedKobo: 0});

  await pressButton('Mark collected');

  await expectRequestBodies('put', '/collection', [undefined]);
});

test('undoes a collection', async () => {
  mockServer.onDelete().reply(200, buildShopOrderDetails());
  await renderOrder({collectedAt: '2027-01-06T10:00:00Z'});

  await pressButton('Undo collection');

  await expectRequestBodies('delete', '/collection', [undefined]);
});

test('copies the buyer’s link', async () => {
  const {device} = await renderOrder();

  await pressButton('Copy the buyer’s link');

  expect(device.sharing.copyText).toHaveBeenCalledWith(orderUrl);
});

describe('a refund of one unit', () => {
  const expectedBody = {variantId: 'variant-1', quantity: 1};

  async function previewRefund(overrides = {}) {
    mockServer.onGet(`${orderPath}/refund-preview`).reply(200, {
      onlineKobo: 10_000_00,
      handBackKobo: 5_000_00,
      remainingTotalKobo: 45_000_00,
      remainingOwedKobo: 0,
      walletDebitKobo: 9_650_00,
      shortfallKobo: 0,
      ...overrides,
    });
    const result = await renderOrder();
    await pressButton('Refund');
    await fireEvent.press(screen.getByRole('radio', {name: /^Cord lace/}));
    await pressButton('Continue');
    await screen.findByText('1 × Cord lace (Indigo)');
    return result;
  }

  test('shows what leaves the wallet and what the host hands back', async () => {
    await previewRefund();

    expect(screen.getByText('₦9,650')).toBeOnTheScreen();
    expect(screen.getByText('₦5,000')).toBeOnTheScreen();
  });

  test('leads to the top-up when the wallet is short', async () => {
    mockServer.onPost().reply(200, buildShopOrderDetails());
    const {externalRoutes} = await previewRefund({shortfallKobo: 2_000_00});

    await pressButton('Refund ₦15,000');

    await waitFor(() => expect(externalRoutes).toEqual([{name: 'OwedRefunds', params: {eventId}}]));
  });

  test('repeats the same request after a lost response, although the order has changed', async () => {
    mockServer.onPost().timeout();
    await previewRefund();
    mockOrder({lines: [buildOrderLine({quantity: 1, refundedCount: 1})]});
    await pressButton('Refund ₦15,000');
    await screen.findByText(/taking too long/);

    await pressButton('Refund ₦15,000');

    await expectRequestBodies('post', '/refund', [expectedBody, expectedBody]);
    const keys = mockServer.history.post.map(({headers}) => headers['Idempotency-Key']);
    expect(keys).toEqual([expect.any(String), keys[0]]);
  });
});
