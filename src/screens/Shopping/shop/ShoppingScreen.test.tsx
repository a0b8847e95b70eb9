import {fireEvent, screen} from '@testing-library/react-native';
import {
  callbackUrl,
  cancelUrl,
  checkoutUrl,
  mockPayment,
  navigateWebView,
  paymentId,
} from '../../../../jest/checkout';
import {buildPage} from '../../../../jest/fixtures';
import {buildAcceptedInvitation} from '../../../../jest/invitationFixtures';
import {getRequestBodies, mockServer} from '../../../../jest/mockServer';
import {advanceTime, pressButton, renderScreen} from '../../../../jest/renderScreen';
import {buildProduct, buildShopSettings, buildVariant} from '../../../../jest/shopFixtures';
import {buildBuyerOrder, buildCatalog} from '../../../../jest/shoppingFixtures';
import {checkoutScreens} from '../../Checkout/routes';
import {invitationScreens} from '../../Invitations/routes';
import {shoppingScreens} from '../routes';

const catalogPath = '/events/event-1/shop-catalog';
const addIndigo = 'Add Cord lace (Indigo)';
const screens = (
  <>
    {shoppingScreens}
    {checkoutScreens}
    {invitationScreens}
  </>
);

function serveCatalog(overrides) {
  mockServer.onGet(catalogPath).reply(200, buildCatalog(overrides));
}

function renderShop(device) {
  return renderScreen(screens, 'Shopping', {eventId: 'event-1'}, device);
}

async function openBasket() {
  await pressButton(addIndigo);
  await pressButton(/^Basket/);
}

async function openCheckout(label = 'Pay ₦45,000') {
  await pressButton(label);
  await screen.findByTestId('web-view');
}

async function choosePart(amount) {
  fireEvent.press(await screen.findByRole('tab', {name: 'Pay part now'}));
  fireEvent.changeText(await screen.findByLabelText('Amount to pay now'), amount);
}

const listOrderRequests = () => getRequestBodies('post', '/shop-orders');

beforeEach(() => {
  serveCatalog();
  mockPayment({kind: 'shop'});
  mockServer.onPost('/shop-orders').reply(201, {paymentId, checkoutUrl});
});

test('orders each chosen variant at the displayed total', async () => {
  await renderShop();
  await pressButton(addIndigo);
  await pressButton('Increase Cord lace (Indigo)');
  fireEvent.press(screen.getByRole('radio', {name: 'Wine'}));
  await pressButton('Add Cord lace (Wine)');
  await pressButton('Basket · 3 items · ₦135,000');

  await openCheckout('Pay ₦135,000');

  expect(listOrderRequests()).toMatchObject([
    {
      lines: [
        {variantId: 'variant-1', quantity: 2},
        {variantId: 'variant-2', quantity: 1},
      ],
      buyerName: 'Chiamaka Nwosu',
      expectedAmountKobo: 135_000_00,
    },
  ]);
});

test('sends the company for the receipt', async () => {
  await renderShop();
  await openBasket();
  await pressButton('Add a company to the receipt');
  fireEvent.changeText(screen.getByLabelText(/^Company name/), 'Kano Mills Ltd');

  await openCheckout();

  expect(listOrderRequests()).toMatchObject([{companyName: 'Kano Mills Ltd'}]);
});

test('sends a part payment with the whole total', async () => {
  await renderShop();
  await openBasket();
  await choosePart('30000');

  await openCheckout('Pay ₦30,000');

  expect(listOrderRequests()).toMatchObject([
    {partAmountKobo: 30_000_00, expectedAmountKobo: 45_000_00},
  ]);
});

test('pays in full after a part was refused', async () => {
  const message = 'Pay at least ₦22,500 now.';
  await renderShop();
  await openBasket();
  await choosePart('100');
  mockServer
    .onPost('/shop-orders')
    .reply(422, {code: 'invalid', message, fields: {partAmountKobo: message}});
  await pressButton('Pay ₦100');
  await screen.findByText(message);

  fireEvent.press(screen.getByRole('tab', {name: 'Pay in full'}));
  await pressButton('Pay ₦45,000');

  expect(listOrderRequests().map(body => body.partAmountKobo)).toEqual([100_00, undefined]);
});

test('offers no part payment in a shop that takes none', async () => {
  serveCatalog({settings: buildShopSettings()});
  await renderShop();

  await openBasket();

  await screen.findByRole('button', {name: 'Pay ₦45,000'});
  expect(screen.queryByRole('tab')).toBeNull();
});

test('asks for the new total after a price change', async () => {
  await renderShop();
  await openBasket();
  serveCatalog({indigo: {priceKobo: 50_000_00}});
  mockServer.onPost('/shop-orders').reply(409, {code: 'price_changed', message: 'It changed.'});

  await pressButton('Pay ₦45,000');
  await pressButton('Pay ₦50,000');

  expect(listOrderRequests().map(body => body.expectedAmountKobo)).toEqual([45_000_00, 50_000_00]);
});

describe('a line that the server refuses', () => {
  async function refuseIndigo(catalogOverrides) {
    await renderShop();
    await pressButton(addIndigo);
    fireEvent.press(screen.getByRole('radio', {name: 'Wine'}));
    await pressButton('Add Cord lace (Wine)');
    await pressButton(/^Basket/);
    serveCatalog(catalogOverrides);
    mockServer
      .onPost('/shop-orders')
      .reply(409, {code: 'sold_out', message: 'None left.', fields: {'lines.0.quantity': 'None.'}});
    await pressButton('Pay ₦90,000');
    await advanceTime(10);
  }

  test.each([
    ['Sold out', {indigo: {sold: 30, maxOrderQuantity: 0}}],
    [
      'No longer on sale',
      {products: [buildProduct({variants: [buildVariant({id: 'variant-2'})]})]},
    ],
    ['None left.', {}],
  ])('says "%s" once', async (expected, catalogOverrides) => {
    await refuseIndigo(catalogOverrides);

    expect(screen.getByRole('alert')).toHaveTextContent(expected);
  });

  test('can be removed, and the rest ordered', async () => {
    await refuseIndigo({indigo: {sold: 30, maxOrderQuantity: 0}});

    await pressButton('Remove Cord lace (Indigo)');
    await pressButton('Pay ₦45,000');

    expect(listOrderRequests()[1].lines).toEqual([{variantId: 'variant-2', quantity: 1}]);
  });

  test('can be tried again unchanged', async () => {
    await refuseIndigo();

    await pressButton('Pay ₦90,000');

    expect(listOrderRequests()).toHaveLength(2);
  });
});

test('repeats the idempotency key after a lost response', async () => {
  await renderShop();
  await openBasket();
  mockServer.onPost('/shop-orders').timeout();

  await pressButton('Pay ₦45,000');
  await pressButton('Pay ₦45,000');

  const [first, second] = mockServer.history.post.map(({headers}) => headers['Idempotency-Key']);
  expect(second).toEqual(expect.any(String));
  expect(second).toBe(first);
});

describe('a checkout that was abandoned with the last unit', () => {
  async function abandonCheckout() {
    const app = await renderShop();
    await openBasket();
    await openCheckout();
    serveCatalog({indigo: {sold: 29, reserved: 1, maxOrderQuantity: 1}});
    await navigateWebView(cancelUrl);
    await pressButton('Leave without paying');
    return app;
  }

  test('keeps its basket', async () => {
    await abandonCheckout();

    await pressButton('Basket · 1 item · ₦45,000');

    await screen.findByRole('button', {name: 'Pay ₦45,000'});
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('gives its reservation to the next one after a restart', async () => {
    const {device, unmount} = await abandonCheckout();
    unmount();
    await renderShop(device);
    await pressButton(/^Basket/);

    await openCheckout();

    expect(listOrderRequests()[1].previousPaymentId).toBe(paymentId);
  });
});

test('a transfer that is under way replaces the basket button', async () => {
  await renderShop();
  await openBasket();
  await openCheckout();
  mockPayment({kind: 'shop', isInProgress: true});
  await navigateWebView(callbackUrl);

  await pressButton('Close');

  expect(await screen.findByText('Payment not confirmed yet')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: /^Basket/})).toBeNull();
});

test('a payment opens its order and empties the basket', async () => {
  mockServer.onGet(`/payments/${paymentId}/shop-order`).reply(200, buildBuyerOrder());
  await renderShop();
  await openBasket();
  await openCheckout();
  mockPayment({kind: 'shop', status: 'succeeded'});

  await navigateWebView(callbackUrl);
  await screen.findByLabelText('Collection code of Order 1048');
  await pressButton('Back');

  expect(await screen.findByRole('button', {name: addIndigo})).toBeOnTheScreen();
});

test('keeps a basket and its typed details after a restart', async () => {
  const {device, unmount} = await renderShop();
  await openBasket();
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Mama Tolu');
  await advanceTime(0);
  unmount();

  await renderShop(device);
  await pressButton('Basket · 1 item · ₦45,000');

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Mama Tolu');
});

describe('a basket that was paid for while the app was closed', () => {
  async function payAndCloseApp() {
    const {device, unmount} = await renderShop();
    await openBasket();
    await openCheckout();
    unmount();
    mockPayment({kind: 'shop', status: 'succeeded'});
    mockServer.onGet(`/payments/${paymentId}/shop-order`).reply(200, buildBuyerOrder());
    return device;
  }

  test('is empty when the shop opens first', async () => {
    await renderShop(await payAndCloseApp());
    await advanceTime(100);

    expect(screen.getByRole('button', {name: addIndigo})).toBeOnTheScreen();
  });

  test('is empty after its payment was opened from Home', async () => {
    const device = await payAndCloseApp();
    const params = {paymentId, checkoutUrl, initialStep: 'closed'};
    const {unmount} = await renderScreen(screens, 'Checkout', params, device);
    await screen.findByLabelText('Collection code of Order 1048');
    unmount();

    await renderShop(device);
    await advanceTime(100);

    expect(screen.getByRole('button', {name: addIndigo})).toBeOnTheScreen();
  });
});

test.each([
  ['The host approves guests first', {needsApproval: true}],
  ['This event has ended', {restriction: {code: 'event_ended', reason: 'This event has ended'}}],
])('sells nothing while it says "%s"', async (notice, overrides) => {
  serveCatalog(overrides);

  await renderShop();

  expect(await screen.findByText(notice)).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: addIndigo})).toBeNull();
});

test('a private shop points to the invitation', async () => {
  mockServer.onGet(catalogPath).reply(404, {code: 'not_found', message: 'Not found.'});

  await renderShop();

  expect(await screen.findByText('Open your invitation')).toBeOnTheScreen();
});

test.each(['Invitation', 'Pass'])('%s leads to the shop with its token', async name => {
  const links = {hasShop: true, giftStyle: 'festive', publicSlug: 'k7mq2xdp'};
  const invitation = buildAcceptedInvitation();
  mockServer.onGet('/invitations').reply(200, buildPage([{...invitation, links: undefined}]));
  mockServer.onGet('/invitations/TOKEN').reply(200, {...invitation, links});
  await renderScreen(screens, name, {token: 'TOKEN'});

  await pressButton(/^Shop/);

  await screen.findByRole('button', {name: addIndigo});
  const request = mockServer.history.get.find(({url}) => url === catalogPath);
  expect(request.params).toEqual({inviteToken: 'TOKEN'});
});
