import {screen} from '@testing-library/react-native';
import {buildEvent, buildPage, treasurerAccess} from '../../../jest/fixtures';
import {getRequestBodies, mockServer} from '../../../jest/mockServer';
import {goOffline, pressButton, renderScreen} from '../../../jest/renderScreen';
import {buildWallet} from '../../../jest/walletFixtures';
import {checkoutScreens} from '../Checkout/routes';
import {walletScreens} from './routes';

const eventPath = '/events/event-1';
const shortfall = {unfundedRefundKobo: 5_000_00, shortfallKobo: 4_725_00, topUpPriceKobo: 4_898_48};
const failedRefund = {
  id: 'refund-1',
  payerName: 'Emeka Okafor',
  amountKobo: 5_000_00,
  status: 'failed',
  createdAt: '2027-01-04T09:00:00Z',
};

const screens = (
  <>
    {walletScreens}
    {checkoutScreens}
  </>
);

async function renderWallet(overrides, event = buildEvent()) {
  mockServer.onGet(eventPath).reply(200, event);
  mockServer.onGet(`${eventPath}/wallet`).reply(200, buildWallet(overrides));
  mockServer.onGet(`${eventPath}/wallet/transactions`).reply(200, buildPage([]));
  await renderScreen(screens, 'Wallet', {eventId: event.id});
  await screen.findByText('Available balance');
}

async function openOwedRefunds(refunds, event) {
  mockServer.onGet(`${eventPath}/owed-refunds`).reply(200, buildPage(refunds));
  await renderWallet({failedRefundKobo: 5_000_00}, event);
  await pressButton('View refunds you owe');
}

test.each([
  [shortfall, 'This wallet is ₦4,725 short'],
  [shortfall, '₦5,000 in refunds is waiting for funds'],
  [{...shortfall, availableKobo: -9_000_00}, /came after a withdrawal.*all the host’s events/],
  [{availableKobo: -900_00}, 'Your available balance is below zero'],
  [{failedRefundKobo: 5_000_00}, '₦5,000 in refunds didn’t go through'],
  [{openDisputeKobo: 5_000_00}, '₦5,000 is disputed'],
  [{isFrozen: true}, 'Ariya has paused withdrawals'],
])('a wallet with %j says %s', async (overrides, expected) => {
  await renderWallet(overrides);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('a frozen wallet disables Withdraw', async () => {
  await renderWallet({isFrozen: true});

  expect(await screen.findByRole('button', {name: 'Withdraw'})).toBeDisabled();
});

describe('a shortfall', () => {
  test('is topped up by checkout', async () => {
    await renderWallet(shortfall);
    mockServer
      .onPost(`${eventPath}/wallet/top-ups`)
      .reply(201, {paymentId: 'payment-1', checkoutUrl: 'https://checkout.example.com/abc'});

    await pressButton('Top up ₦4,898.48');

    expect(await screen.findByText('Secured by Paystack')).toBeOnTheScreen();
  });

  test('disables Withdraw', async () => {
    await renderWallet(shortfall);

    expect(await screen.findByRole('button', {name: 'Withdraw'})).toBeDisabled();
  });
});

describe('the refunds that are owed', () => {
  test('a failed one can be sent again', async () => {
    const retryPath = `${eventPath}/refunds/refund-1/retry`;
    mockServer.onPost(retryPath).reply(204);
    await openOwedRefunds([failedRefund]);

    await pressButton('Send again to Emeka Okafor');

    expect(getRequestBodies('post', retryPath)).toHaveLength(1);
  });

  test('a failed one cannot be sent offline', async () => {
    await openOwedRefunds([failedRefund]);
    await screen.findByText('Emeka Okafor');

    await goOffline();

    expect(screen.getByRole('button', {name: /Send again/})).toBeDisabled();
  });

  test('one that awaits funds has no retry', async () => {
    await openOwedRefunds([{...failedRefund, status: 'awaiting_funds'}]);

    expect(await screen.findByText(/Awaiting funds/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: /Send again/})).toBeNull();
  });
});

describe('closing the wallet', () => {
  const closable = {availableKobo: 965_00, pendingKobo: 0, canClose: true};

  test('pays out the remainder after a confirmation', async () => {
    mockServer.onPost(`${eventPath}/wallet/close`).reply(201, {});
    await renderWallet(closable);
    await pressButton(/^Close wallet/);
    await screen.findByText(/We’ll send ₦965 to OLAYINKA AKINTOLA/);

    await pressButton('Yes, close');

    expect(getRequestBodies('post', `${eventPath}/wallet/close`)).toHaveLength(1);
  });

  test('is offered again for money that came in later', async () => {
    await renderWallet({...closable, isClosed: true});

    expect(screen.getByText('Get the ₦965 that came in after you closed it')).toBeOnTheScreen();
  });

  test('is not offered to a co-host', async () => {
    await renderWallet(closable, buildEvent({role: 'co_host', permissions: ['view_wallet']}));

    expect(screen.queryByText('Close wallet')).toBeNull();
  });
});

describe('a treasurer', () => {
  test('is told who can top up', async () => {
    await renderWallet(shortfall, buildEvent(treasurerAccess));

    expect(screen.getByText('Ask the host or a co-host to top it up.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: /Top up/})).toBeNull();
  });

  test('sees a failed refund and cannot send it again', async () => {
    await openOwedRefunds([failedRefund], buildEvent(treasurerAccess));

    expect(await screen.findByText('Emeka Okafor')).toBeOnTheScreen();
    expect(screen.queryByText('Send again')).toBeNull();
  });
});
