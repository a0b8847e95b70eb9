import {fireEvent, screen} from '@testing-library/react-native';
import {
  callbackUrl,
  checkoutUrl,
  mockPayment,
  navigateWebView,
  paymentId,
} from '../../../../jest/checkout';
import {session} from '../../../../jest/fixtures';
import {getRequestBodies, mockServer} from '../../../../jest/mockServer';
import {advanceTime, goOffline, pressButton, renderScreen} from '../../../../jest/renderScreen';
import {buildBuyerOrder, buildCatalog, collectionUrl} from '../../../../jest/shoppingFixtures';
import {Button} from '../../../components/buttons/Button';
import {useSession} from '../../../context/services';
import {openSavedOrders} from '../../../db/savedOrders';
import {Stack} from '../../../navigation/Stack';
import {checkoutScreens} from '../../Checkout/routes';
import {PassesScreen} from '../../Invitations/PassesScreen';
import {shoppingScreens} from '../routes';

const {token} = buildBuyerOrder().order;
const balancePath = `/shop-orders/${token}/payments`;
const codeLabel = 'Collection code of Order 1048';
const payLabel = 'Pay the ₦30,000 balance';
const paid = {status: 'paid', paidKobo: 90_000_00, owedKobo: 0};

function SignOutScreen() {
  return <Button label="Sign out" onPress={useSession(state => state.endSession)} />;
}

const screens = (
  <>
    {shoppingScreens}
    {checkoutScreens}
    <Stack.Screen name="Passes" component={PassesScreen} />
    <Stack.Screen name="Profile" component={SignOutScreen} />
  </>
);

function serveOrder(orderOverrides, overrides) {
  const buyerOrder = buildBuyerOrder(orderOverrides, overrides);
  mockServer.onGet(`/shop-orders/${token}`).reply(200, buyerOrder);
  mockServer.onGet(`/payments/${paymentId}/shop-order`).reply(200, buyerOrder);
}

async function renderOrder(params = {token}) {
  const app = await renderScreen(screens, 'BuyerOrder', params);
  await screen.findByText('Chiamaka Nwosu');
  await advanceTime(10);
  return app;
}

function restartAt({device, unmount}, name, params) {
  unmount();
  return renderScreen(screens, name, params, device);
}

beforeEach(() => {
  serveOrder();
  mockPayment({kind: 'shop'});
  mockServer.onPost(balancePath).reply(201, {paymentId, checkoutUrl});
});

describe('the saved copy', () => {
  test.each([{token}, {paymentId}])('opens by %j offline after a restart', async params => {
    const app = await renderOrder({paymentId});
    await goOffline();

    await restartAt(app, 'BuyerOrder', params);

    expect(await screen.findByLabelText(codeLabel)).toBeOnTheScreen();
  });

  test('is listed with the passes offline', async () => {
    const app = await renderOrder();
    await goOffline();
    await restartAt(app, 'Passes');

    await pressButton(/Order 1048/);

    expect(await screen.findByLabelText(codeLabel)).toBeOnTheScreen();
  });

  test('leaves the passes once it is collected', async () => {
    const app = await renderOrder();
    serveOrder({...paid, status: 'collected', collectedAt: '2027-01-08T10:00:00Z'});

    await restartAt(app, 'Passes');
    await advanceTime(100);
    await advanceTime(100);
    await advanceTime(100);

    const [saved] = await openSavedOrders(app.device.secureStorage, session.user.id).read();
    expect(saved.copy.order.status).toBe('collected');
    expect(screen.queryByText('Order 1048')).toBeNull();
  });

  test('keeps its token out of plain storage', async () => {
    const {storage} = (await renderOrder()).device;
    await pressButton(payLabel);

    const entries = await storage.getMany(await storage.getAllKeys());

    expect(JSON.stringify(entries)).not.toContain(token);
  });

  test('is deleted at sign-out', async () => {
    const {device} = await restartAt(await renderOrder(), 'Profile');

    await pressButton('Sign out');

    expect(await openSavedOrders(device.secureStorage, session.user.id).read()).toBeUndefined();
  });
});

test('a driver gets the collection link and the address, and no token', async () => {
  const {device} = await renderOrder();

  await pressButton('Send to a driver');

  expect(device.sharing.shareText).toHaveBeenCalledWith(
    `Please collect 2 × Cord lace (Indigo) for Chiamaka Nwosu. Show the code at this link: ${collectionUrl}\n14 Bode Thomas · Saturdays`,
  );
});

test('paying the balance returns to the same screen, paid', async () => {
  const {navigation} = await renderOrder();
  await pressButton(payLabel);
  await screen.findByTestId('web-view');
  serveOrder(paid);
  mockPayment({kind: 'shop', status: 'succeeded'});

  await navigateWebView(callbackUrl);

  await screen.findByLabelText(codeLabel);
  expect(screen.queryByText('Owing')).toBeNull();
  expect(navigation.getState().routes.map(({name}) => name)).toEqual(['Tabs', 'BuyerOrder']);
});

test('a part of the balance is sent with the balance that was shown', async () => {
  await renderOrder();
  await pressButton('Pay part of the balance');
  fireEvent.changeText(await screen.findByLabelText('Amount to pay now'), '10000');

  await pressButton('Pay ₦10,000');

  expect(getRequestBodies('post', balancePath)).toEqual([
    {partAmountKobo: 10_000_00, expectedAmountKobo: 30_000_00},
  ]);
});

test('a balance that staff have lowered is shown before it is charged', async () => {
  await renderOrder();
  serveOrder({owedKobo: 20_000_00});
  mockServer.onPost(balancePath).reply(409, {code: 'balance_changed', message: 'It changed.'});

  await pressButton(payLabel);

  expect(await screen.findByRole('button', {name: 'Pay the ₦20,000 balance'})).toBeOnTheScreen();
});

test('an order that was collected while owing takes its balance and has no code', async () => {
  serveOrder({collectedAt: '2027-01-08T10:00:00Z'});

  await renderOrder();

  expect(screen.getByRole('button', {name: payLabel})).toBeEnabled();
  expect(screen.queryByLabelText(codeLabel)).toBeNull();
});

test.each([
  ['₦60,000 is refunded', {}, {refunds: [{amountKobo: 60_000_00, status: 'processed'}]}],
  ['Your ₦600 refund is waiting', {}, {refunds: [{amountKobo: 600_00, status: 'awaiting_funds'}]}],
  ['The host returns ₦8,000 to you', {handBackKobo: 8_000_00}, {}],
  ['₦60,000 is disputed', {disputedKobo: 60_000_00}, {}],
  [/was cancelled, so/, {status: 'cancelled', collectionCode: undefined}, {}],
  [/wasn’t placed/, {status: 'pending', collectionCode: undefined}, {}],
])('says %s', async (expected, orderOverrides, overrides) => {
  serveOrder(orderOverrides, overrides);

  await renderOrder();

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test.each([
  ['Shopping', {eventId: 'event-1'}, /Order 1048/],
  ['Receipt', {paymentId}, 'View your order'],
])('is found again from %s', async (name, params, buttonName) => {
  const ownOrders = [buildBuyerOrder().order];
  mockServer.onGet('/events/event-1/shop-catalog').reply(200, buildCatalog({ownOrders}));
  mockPayment({kind: 'shop', status: 'succeeded'});
  await renderScreen(screens, name, params);

  await pressButton(buttonName);

  expect(await screen.findByLabelText(codeLabel)).toBeOnTheScreen();
});
