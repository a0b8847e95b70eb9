import {fireEvent, screen} from '@testing-library/react-native';
import {buildEvent, buildPage} from '../../../jest/fixtures';
import {getRequestBodies, mockServer} from '../../../jest/mockServer';
import {advanceTime, goOffline, pressButton, renderScreen} from '../../../jest/renderScreen';
import {
  bankAccount,
  buildPayoutTransaction,
  buildTransaction,
  buildWallet,
} from '../../../jest/walletFixtures';
import {fallbackPollIntervalMs} from '../../api/topics';
import {walletScreens} from './routes';

const eventPath = '/events/event-1';

async function renderWallet({
  wallet = buildWallet(),
  transactions = [buildTransaction()],
  event = buildEvent(),
} = {}) {
  mockServer.onGet(eventPath).reply(200, event);
  mockServer.onGet(`${eventPath}/wallet`).reply(200, wallet);
  mockServer
    .onGet(`${eventPath}/wallet/transactions`)
    .reply(({params}) => [
      200,
      buildPage(transactions.filter(({kind}) => !params.filter || kind === params.filter)),
    ]);
  const rendered = await renderScreen(walletScreens, 'Wallet', {eventId: event.id});
  await screen.findByText('Available balance');
  return rendered;
}

describe('the wallet', () => {
  test('names the shop among the sources of what was collected', async () => {
    await renderWallet({
      wallet: buildWallet({revenue: [{source: 'shop', collectedKobo: 61_000_00}]}),
    });

    await pressButton(/^Collected/);

    expect(await screen.findByText('Shop')).toBeOnTheScreen();
    expect(screen.getByText('₦61,000')).toBeOnTheScreen();
  });

  test('says when pending money usually arrives', async () => {
    await renderWallet({wallet: buildWallet({expectedSettlementAt: '2037-02-15T23:00:00Z'})});

    expect(screen.getByText('Usually arrives by Monday, 16 February 2037')).toBeOnTheScreen();
  });

  test('splits the fees between Paystack and Ariya', async () => {
    await renderWallet();

    await pressButton(/Collected/);

    expect(screen.getByText('−₦315')).toBeOnTheScreen();
    expect(screen.getByText('−₦245')).toBeOnTheScreen();
  });

  test('calls a spray live giving in the calm style', async () => {
    await renderWallet({
      wallet: buildWallet({giftStyle: 'calm'}),
      transactions: [buildTransaction({source: 'spray'})],
    });

    expect(await screen.findByText(/^Live giving ₦/)).toBeOnTheScreen();
  });

  test('says how money arrives while there is none', async () => {
    await renderWallet({transactions: []});

    expect(await screen.findByText('No money yet')).toBeOnTheScreen();
  });

  test('offers a co-host neither withdrawal nor the bank account', async () => {
    await renderWallet({event: buildEvent({role: 'co_host', permissions: ['view_wallet']})});

    expect(screen.getByText('Only the host can withdraw.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: /Withdraw|Bank/})).toBeNull();
  });

  test('keeps the balance and disables Withdraw offline', async () => {
    await renderWallet();

    await goOffline();

    expect(screen.getByText('₦5,000')).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Withdraw'})).toBeDisabled();
  });

  test.each([
    ['Export statement', 'statement'],
    ['Export gift list', 'gift-list'],
  ])('"%s" shares a CSV file', async (buttonName, file) => {
    const {device} = await renderWallet();
    mockServer
      .onGet(`${eventPath}/wallet/${file}`)
      .reply(200, 'Name\r\n', {'content-type': 'text/csv'});

    await pressButton(buttonName);

    expect(device.sharing.shareFile).toHaveBeenCalledWith({
      name: `${file}.csv`,
      mimeType: 'text/csv',
      text: '\uFEFFName\r\n',
    });
  });
});

describe('transactions', () => {
  test('the detail of a gift shows both fees', async () => {
    await renderWallet();

    await pressButton(/Tola/);

    expect(screen.getByText('−₦175')).toBeOnTheScreen();
    expect(screen.getByText('−₦100')).toBeOnTheScreen();
  });

  test('a gift without a label is anonymous', async () => {
    await renderWallet({transactions: [buildTransaction({label: ''})]});

    expect(await screen.findByText('Anonymous')).toBeOnTheScreen();
  });

  test('the detail of a failed payout shows its cause', async () => {
    const cause = 'Your bank sent the money back.';
    await renderWallet({transactions: [buildPayoutTransaction({status: 'failed', cause})]});

    await pressButton(/Failed/);

    expect(screen.getByText(cause)).toBeOnTheScreen();
  });

  test('a payout becomes paid without a refresh', async () => {
    const transactions = [buildPayoutTransaction({status: 'processing'})];
    await renderWallet({transactions});
    await screen.findByText('Processing');

    transactions[0] = buildPayoutTransaction({status: 'paid'});
    await advanceTime(fallbackPollIntervalMs);

    expect(await screen.findByText('Paid')).toBeOnTheScreen();
  });

  test('a filter narrows the full list', async () => {
    await renderWallet({transactions: [buildTransaction(), buildPayoutTransaction()]});
    await pressButton('See all');

    fireEvent.press(await screen.findByRole('radio', {name: 'Payouts'}));
    await advanceTime(100);

    expect(screen.getByText('Payout to Guaranty Trust Bank')).toBeOnTheScreen();
    expect(screen.queryByText('Tola')).toBeNull();
  });
});

describe('withdrawing', () => {
  async function enterAmount(input, wallet = buildWallet()) {
    await renderWallet({wallet});
    await pressButton('Withdraw');
    fireEvent.changeText(screen.getByLabelText('Amount'), input);
  }

  test.each([
    ['6000', 'That’s more than your available balance of ₦5,000.'],
    ['999.99', 'The least you can withdraw is ₦1,000.'],
    ['plenty', 'Enter an amount in naira, like 5,000.'],
  ])('refuses %s', async (input, expected) => {
    await enterAmount(input);

    expect(screen.getByText(expected)).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Withdraw', disabled: true})).toBeOnTheScreen();
  });

  test('adds separators while the host types', async () => {
    await enterAmount('₦1,2500.');

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('₦12,500.');
  });

  test('"Everything" requests the balance to the kobo', async () => {
    await enterAmount('', buildWallet({availableKobo: 12_345_67}));
    mockServer.onPost('/payouts').reply(201, {});

    fireEvent.press(screen.getByRole('radio', {name: 'Everything'}));
    await pressButton('Withdraw ₦12,345.67');

    expect(getRequestBodies('post', '/payouts')).toEqual([
      {eventId: 'event-1', amountKobo: 12_345_67},
    ]);
  });

  test('shows the server’s error in the sheet', async () => {
    await enterAmount('5000');
    const message = 'Withdrawals are paused.';
    mockServer.onPost('/payouts').reply(409, {code: 'negative_wallet', message});

    await pressButton('Withdraw ₦5,000');

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  test('retries a lost response with the same idempotency key', async () => {
    await enterAmount('5000');
    mockServer.onPost('/payouts').networkError();
    await pressButton('Withdraw ₦5,000');
    await screen.findByText('Check your connection and try again.');

    await pressButton('Withdraw ₦5,000');

    const [first, second] = mockServer.history.post;
    expect(second.headers['Idempotency-Key']).toBe(first.headers['Idempotency-Key']);
  });
});

describe('adding a bank account', () => {
  const accountPath = `${eventPath}/bank-account`;
  const banks = [
    {id: 1, code: '058', name: 'Guaranty Trust Bank'},
    {id: 2, code: '033', name: 'United Bank For Africa'},
  ];

  async function openBankPicker() {
    await renderWallet({wallet: buildWallet({bankAccount: undefined})});
    mockServer.onGet('/banks').reply(200, buildPage(banks));
    await pressButton('Withdraw');
    await pressButton(/Choose your bank/);
  }

  async function enterAccount() {
    await openBankPicker();
    await pressButton(/Guaranty Trust Bank/);
    await advanceTime(1000);
    fireEvent.changeText(screen.getByLabelText('Account number'), '012 345 4821');
  }

  test.each([
    ['gtbank', /Guaranty/, /United/],
    ['UBA', /United/, /Guaranty/],
    ['trust', /Guaranty/, /United/],
  ])('finds a bank by "%s"', async (search, expected, excluded) => {
    await openBankPicker();

    fireEvent.changeText(screen.getByLabelText('Search banks'), search);

    expect(await screen.findByText(expected)).toBeOnTheScreen();
    expect(screen.queryByText(excluded)).toBeNull();
  });

  test('saves the account once its name is shown', async () => {
    mockServer.onPost(`${accountPath}/resolve`).reply(200, bankAccount);
    mockServer.onPut(accountPath).reply(200, bankAccount);
    await enterAccount();
    await screen.findByText(bankAccount.accountName);

    await pressButton('Use this account');

    expect(getRequestBodies('put', accountPath)).toEqual([
      {bankCode: '058', accountNumber: '0123454821'},
    ]);
  });

  test('cannot save an account that the bank does not know', async () => {
    const message = 'We couldn’t find this account.';
    mockServer
      .onPost(`${accountPath}/resolve`)
      .reply(400, {code: 'invalid_input', message, fields: {accountNumber: message}});

    await enterAccount();

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Use this account'})).toBeDisabled();
  });
});

describe('cancelling an event', () => {
  async function renderCancellation(overrides = {}) {
    mockServer.onGet(eventPath).reply(200, buildEvent());
    mockServer.onPost(`${eventPath}/cancel`).reply(200, buildEvent({status: 'cancelled'}));
    mockServer.onGet(`${eventPath}/cancellation-preview`).reply(200, {
      reachableGuestCount: 1200,
      unreachableGuestCount: 0,
      ticketCount: 1,
      ticketRefundKobo: 5_000_00,
      walletDebitKobo: 4_725_00,
      shortfallKobo: 0,
      giftKobo: 0,
      ...overrides,
    });
    await renderScreen(walletScreens, 'CancelEvent', {eventId: 'event-1'});
    await screen.findByText('Here’s what will happen');
  }

  test('lists who is told and what is refunded', async () => {
    await renderCancellation();

    expect(screen.getByText('We tell 1,200 guests')).toBeOnTheScreen();
    expect(screen.getByText('Buyers get ₦5,000 back.')).toBeOnTheScreen();
    expect(screen.getByText('₦4,725 leaves your wallet')).toBeOnTheScreen();
  });

  test('separates the shop’s online refunds from what the host hands back', async () => {
    await renderCancellation({
      shopOrderCount: 3,
      shopRefundKobo: 60_000_00,
      handBackKobo: 8_000_00,
    });

    expect(screen.getByText('3 shop orders are cancelled')).toBeOnTheScreen();
    expect(screen.getByText(/the ₦60,000 they paid online/)).toBeOnTheScreen();
    expect(screen.getByText('You hand back ₦8,000')).toBeOnTheScreen();
  });

  test('warns when the wallet cannot cover the refunds', async () => {
    await renderCancellation({shortfallKobo: 725_00});

    expect(screen.getByText('Your wallet is ₦725 short')).toBeOnTheScreen();
  });

  test('cancels only after a confirmation', async () => {
    await renderCancellation();
    await pressButton('Cancel event');
    expect(mockServer.history.post).toHaveLength(0);

    await pressButton('Yes, cancel');

    expect(mockServer.history.post).toHaveLength(1);
  });
});
