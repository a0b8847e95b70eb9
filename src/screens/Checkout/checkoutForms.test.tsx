import {fireEvent, screen} from '@testing-library/react-native';
import {
  buildPayment,
  callbackUrl,
  cancelUrl,
  checkoutUrl,
  mockPayment,
  navigateWebView,
  paymentId,
} from '../../../jest/checkout';
import {buildEvent, buildPage, session} from '../../../jest/fixtures';
import {getRequestBodies, mockServer} from '../../../jest/mockServer';
import {advanceTime, goOffline, pressButton, renderScreen} from '../../../jest/renderScreen';
import {buildTier} from '../../../jest/ticketFixtures';
import {useDeleteAccount} from '../../api/account';
import {Button} from '../../components/buttons/Button';
import {useSession} from '../../context/services';
import {openOwnPaymentIds} from '../../db/ownPaymentIds';
import {Stack} from '../../navigation/Stack';
import {registryScreens} from '../Registry/routes';
import {sprayScreens} from '../Spray/routes';
import {ticketScreens} from '../Tickets/routes';
import {ShortfallCard} from '../Wallet/ShortfallCard';
import {checkoutScreens} from './routes';

const event = buildEvent();
const tier = buildTier();
const publicSlug = 'k7mq2xdp';
const checkoutPathPattern = /(sprays|contributions|purchases|orders|top-ups)$/;
const payLabel = /^(Pay|Top up) ₦5,000$/;

function TopUpScreen({route}) {
  return <ShortfallCard wallet={route.params} canTopUp />;
}

function DeleteAccountScreen() {
  return useSession(state => state.session) ? <DeleteAccountButton /> : null;
}

function DeleteAccountButton() {
  const deleteAccount = useDeleteAccount();
  return <Button label="Delete account" onPress={() => deleteAccount.mutate()} />;
}

const screens = (
  <>
    {checkoutScreens}
    {registryScreens}
    {sprayScreens}
    {ticketScreens}
    <Stack.Screen name="Wallet" component={TopUpScreen} />
    <Stack.Screen name="Profile" component={DeleteAccountScreen} />
  </>
);

const paramsByForm = {
  Spray: {publicSlug},
  Contribute: {publicSlug, fundId: 'fund-1'},
  BuyItem: {publicSlug, itemId: 'item-1'},
  OrderSummary: {eventTitle: event.title, tier, quantity: 1},
  Wallet: {eventId: event.id, shortfallKobo: 4_800_00, topUpPriceKobo: 5_000_00},
};

function serveProducts({priceKobo = 5_000_00, isOpen = true} = {}) {
  const amounts = {isOpen, presetsKobo: [priceKobo], minKobo: 100_00, maxKobo: 1_000_000_00};
  const stock = {quantity: 1, purchased: 0, reserved: 0, maxOrderQuantity: 1};
  mockServer.onGet(`/spray-pages/${publicSlug}`).reply(200, {event, ...amounts});
  mockServer.onGet(`/registries/${publicSlug}`).reply(200, {
    ...amounts,
    funds: [{id: 'fund-1', title: 'Honeymoon', goalKobo: 800_000_00, raisedKobo: 0, percentage: 0}],
    items: [{id: 'item-1', name: 'Dinner set', priceKobo, ...stock}],
  });
  mockServer
    .onGet(/ticket-catalog$/)
    .reply(200, {event, tiers: [{...tier, priceKobo}], guestName: 'Ada Buyer'});
}

async function renderForm(name, device) {
  const app = await renderScreen(screens, name, paramsByForm[name], device);
  await advanceTime(10);
  if (name === 'Contribute') {
    fireEvent.press(await screen.findByRole('radio', {name: '₦5,000'}));
    await advanceTime(0);
  }
  return app;
}

async function restartAt(name, {device, unmount}) {
  unmount();
  return renderForm(name, device);
}

async function closeDuringTransfer(name) {
  const app = await renderForm(name);
  await pressButton(payLabel);
  mockPayment({isInProgress: true});
  await navigateWebView(callbackUrl);
  await pressButton('Close');
  await advanceTime(10);
  return app;
}

beforeEach(() => {
  serveProducts();
  mockPayment();
  mockServer.onPost(checkoutPathPattern).reply(201, {paymentId, checkoutUrl});
});

describe('a transfer that is under way', () => {
  test.each(Object.keys(paramsByForm))('replaces the pay button of %s', async name => {
    await closeDuringTransfer(name);

    expect(screen.getByText('Payment not confirmed yet')).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: payLabel})).toBeNull();
  });

  test('is still shown after a restart', async () => {
    await restartAt('Spray', await closeDuringTransfer('Spray'));

    expect(await screen.findByText('Payment not confirmed yet')).toBeOnTheScreen();
  });

  test('is shown as paid once it arrives', async () => {
    await closeDuringTransfer('BuyItem');

    mockPayment({status: 'succeeded'});
    await advanceTime(6000);

    expect(screen.getByText('Your payment is confirmed')).toBeOnTheScreen();
  });

  test('is not shown as the decline that preceded it', async () => {
    await renderForm('Spray');
    await pressButton(payLabel);
    mockPayment({status: 'failed'});
    await navigateWebView(callbackUrl);

    await pressButton('Close');
    await advanceTime(10);

    expect(screen.getByText('Payment not confirmed yet')).toBeOnTheScreen();
  });

  test('lets the payer start another payment on purpose', async () => {
    await closeDuringTransfer('Spray');

    await pressButton('Start another payment');

    expect(screen.getByRole('button', {name: payLabel})).toBeEnabled();
  });
});

describe.each([
  ['BuyItem', '/registry-purchases'],
  ['OrderSummary', '/ticket-orders'],
])('%s', (name, path) => {
  test('names its abandoned checkout after a restart', async () => {
    const app = await renderForm(name);
    await pressButton(payLabel);
    await navigateWebView(cancelUrl);
    await pressButton('Leave without paying');

    await restartAt(name, app);
    await pressButton(payLabel);

    expect(getRequestBodies('post', path)[1].previousPaymentId).toBe(paymentId);
  });

  test('asks for the new total after a price change', async () => {
    await renderForm(name);
    serveProducts({priceKobo: 8_000_00});
    mockServer
      .onPost(checkoutPathPattern)
      .reply(409, {code: 'price_changed', message: 'The price has changed.'});

    await pressButton('Pay ₦5,000');
    await pressButton('Pay ₦8,000');

    expect(getRequestBodies('post', path).map(body => body.expectedAmountKobo)).toEqual([
      5_000_00, 8_000_00,
    ]);
  });
});

test('a ticket is offered in the buyer’s name on the guest list', async () => {
  await renderScreen(screens, 'BuyTickets', {eventId: tier.eventId});

  await pressButton('Continue');

  expect(screen.getByDisplayValue('Ada Buyer')).toBeOnTheScreen();
});

test.each(['Spray', 'Contribute', 'BuyItem'])(
  '%s starts with the invitation’s name',
  async name => {
    await renderScreen(screens, name, {...paramsByForm[name], guestName: 'Aunty Ngọzị'});

    expect(await screen.findByDisplayValue('Aunty Ngọzị')).toBeOnTheScreen();
  },
);

test('an earlier gift without a name leaves the next one named', async () => {
  const app = await renderForm('Spray');
  fireEvent.changeText(screen.getByDisplayValue(session.user.displayName), '');
  await pressButton(payLabel);

  await restartAt('BuyItem', app);

  expect(screen.getByDisplayValue(session.user.displayName)).toBeOnTheScreen();
});

test('a spray stays anonymous when its form is closed before paying', async () => {
  const app = await renderForm('Spray');
  fireEvent.press(screen.getByRole('switch', {name: 'Give anonymously'}));
  await advanceTime(10);

  await restartAt('Spray', app);

  expect(screen.getByRole('switch', {name: 'Give anonymously'})).toBeChecked();
});

test('deleting the account leaves no payment id or giver on the phone', async () => {
  mockServer.onDelete('/me').reply(204);
  const {device} = await restartAt('Profile', await closeDuringTransfer('Spray'));

  await pressButton('Delete account');
  await advanceTime(10);

  const keys = await device.storage.getAllKeys();
  expect(keys.filter(key => key.includes(session.user.id))).toEqual([]);
  expect(await openOwnPaymentIds(device.secureStorage, session.user.id).listIds()).toEqual([]);
});

test('a spray stays anonymous through a pause', async () => {
  await renderForm('Spray');
  fireEvent.press(screen.getByRole('switch', {name: 'Give anonymously'}));
  serveProducts({isOpen: false});
  await advanceTime(6000);
  screen.getByText('Gifting is closed');

  serveProducts();
  await advanceTime(6000);

  expect(screen.getByRole('switch', {name: 'Give anonymously'})).toBeChecked();
});

describe('the list of payments', () => {
  const listPath = '/me/payments/search';
  const servePayments = overrides =>
    mockServer.onPost(listPath).reply(200, buildPage([buildPayment(overrides)]));

  test('asks for an anonymous gift that was made on this phone', async () => {
    servePayments();
    const app = await renderForm('Spray');
    fireEvent.press(screen.getByRole('switch', {name: 'Give anonymously'}));
    await pressButton(payLabel);

    await restartAt('Payments', app);

    expect(getRequestBodies('post', listPath)).toEqual([{paymentIds: [paymentId]}]);
  });

  test('opens a receipt offline after a restart', async () => {
    servePayments({status: 'succeeded', kind: 'spray'});
    const app = await renderForm('Payments');
    await goOffline();
    await restartAt('Payments', app);

    await pressButton(/₦5,000/);

    expect(screen.getByRole('button', {name: 'Throw your notes'})).toBeOnTheScreen();
  });

  test('shows a transfer that the server has not yet seen', async () => {
    servePayments();
    mockPayment({isInProgress: true});

    await renderForm('Payments');

    expect(await screen.findByText('Not confirmed')).toBeOnTheScreen();
  });

  test('offers a way to pay after a reversed charge', async () => {
    const reversal = {status: 'failed', returnReason: 'charge_reversed', checkoutUrl: undefined};
    const originUrl = `https://ariya.example.com/s/${publicSlug}`;
    servePayments(reversal);
    mockPayment({...reversal, originUrl});
    const {device} = await renderForm('Payments');

    await pressButton(/Returned/);
    await pressButton('Pay again');

    expect(device.sharing.openUrl).toHaveBeenCalledWith(originUrl);
  });

  test('resumes an unfinished checkout', async () => {
    servePayments();
    await renderForm('Payments');

    await pressButton(/Not finished/);
    await pressButton('Continue paying');

    expect(screen.getByTestId('web-view')).toHaveProp('url', checkoutUrl);
  });
});
