import {test} from '@playwright/test';
import {createStaff} from '../support/api';
import {fillField, getButton, getText, openDashboard, openTile, pressButton} from '../support/app';
import {addGuest} from '../support/guests';
import {createSprayEvent, paySpray} from '../support/sprays';
import {buyTickets, createTier} from '../support/tickets';
import {addBankAccount, getWallet, reversingAccountNumber, settlePayments} from '../support/wallet';
import {
  captureOnlineAndOffline,
  captureScreen,
  captureStates,
  longName,
  nineDigitKobo,
} from './capture';

async function createBusyWallet(accountNumber = undefined) {
  const {host, event, config} = await createSprayEvent();
  const tier = await createTier(host, event, {priceKobo: 250_000_00});
  await paySpray(config, {displayName: longName, amountKobo: 1_000_000_00});
  await buyTickets(host, tier, {quantity: 10});
  await settlePayments(host, event);
  await addBankAccount(host, event, accountNumber);
  await host.post('/payouts', {eventId: event.id, amountKobo: 1_500_000_00});
  await paySpray(config, {anonymous: true, amountKobo: 10_000_00});
  await paySpray(config, {amountKobo: 5_000_00});
  return {host, event};
}

async function captureSheet(page, buttonName, name) {
  await pressButton(page, buttonName);
  await captureScreen(page, name);
  await pressButton(page, 'Close');
  await getButton(page, 'Close').waitFor({state: 'hidden'});
}

test('wallet', async ({page}) => {
  const {host, event} = await createBusyWallet();

  await captureStates(page, 'wallet', /\/wallet$/, () => openTile(page, host, event, 'Wallet'));
  await captureSheet(page, /^Collected/, 'wallet-totals');
  await pressButton(page, 'Withdraw');
  await fillField(page, 'Amount', '1000000');
  await captureScreen(page, 'wallet-withdraw');
  await fillField(page, 'Amount', '123456789');
  await captureScreen(page, 'wallet-withdraw-refused');
});

test('transactions', async ({page}) => {
  const {host, event} = await createBusyWallet(reversingAccountNumber);
  await openTile(page, host, event, 'Wallet');
  await getButton(page, /Payout to.*Failed/).waitFor();

  await captureStates(page, 'transactions', /\/transactions$/, () => pressButton(page, 'See all'));
  await captureSheet(page, /Payout to/, 'transactions-payout');
  await captureSheet(page, /Spray ₦1,000,000/, 'transactions-gift');
  await page.getByRole('radio', {name: 'Registry'}).click();
  await captureScreen(page, 'transactions-empty');
});

test('empty wallet and bank account', async ({page}) => {
  const {host, event} = await createSprayEvent();
  await openTile(page, host, event, 'Wallet');
  await getText(page, 'No money yet').waitFor();
  await captureScreen(page, 'wallet-empty');

  await pressButton(page, 'Bank account');
  await pressButton(page, /Choose your bank/);
  await captureScreen(page, 'bank-picker');
  await pressButton(page, /Guaranty/);
  await getButton(page, 'Close').waitFor({state: 'hidden'});
  await fillField(page, 'Account number', '0000000000');
  await captureScreen(page, 'bank-account-unknown');
  await fillField(page, 'Account number', '0123454821');
  await captureOnlineAndOffline(page, 'bank-account');
});

test('fresh code for a bank account', async ({page}) => {
  const {host, event} = await createSprayEvent();
  // The host has just signed in, so the server would neither ask for a code nor send another.
  const json = {code: 'verification_required', message: 'Confirm it’s you with a new code first.'};
  await page.route(/\/bank-account$/, route => route.fulfill({status: 403, json}));
  await openTile(page, host, event, 'Wallet');
  await page.route(/\/auth\/code$/, route => route.fulfill({status: 204}));
  await pressButton(page, 'Bank account');
  await pressButton(page, /Choose your bank/);
  await pressButton(page, /Guaranty/);
  await getButton(page, 'Close').waitFor({state: 'hidden'});
  await fillField(page, 'Account number', '0123454821');

  await pressButton(page, 'Use this account');
  await captureScreen(page, 'fresh-code');
  await pressButton(page, /me a code/);
  await page.getByLabel('6-digit code').fill('123456');
  await captureScreen(page, 'fresh-code-refused');
});

test('a co-host’s view of a large, overdrawn wallet', async ({page}) => {
  const {host, event} = await createBusyWallet();
  const json = {
    ...(await getWallet(host, event)),
    availableKobo: -nineDigitKobo,
    collectedKobo: nineDigitKobo,
    paidOutKobo: nineDigitKobo,
    refundedKobo: nineDigitKobo,
    unfundedRefundKobo: 25_000_00,
    shortfallKobo: nineDigitKobo,
    topUpPriceKobo: nineDigitKobo,
  };
  await page.route(/\/wallet$/, route => route.fulfill({json}));

  await openTile(page, await createStaff(host, event, 'co_host'), event, 'Wallet');
  await captureScreen(page, 'wallet-co-host');
});

test('cancel event', async ({page}) => {
  const {host, event} = await createBusyWallet();
  await addGuest(host, event, {name: 'Mama Bísí'});
  await openDashboard(page, host, event);
  await pressButton(page, 'Event options');

  await captureStates(page, 'cancel-event', /cancellation-preview/, () =>
    pressButton(page, 'Cancel event'),
  );
  await pressButton(page, 'Cancel event');
  await captureScreen(page, 'cancel-event-confirm');
});
