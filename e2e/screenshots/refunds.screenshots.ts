import {expect, test} from '@playwright/test';
import {getButton, getText, openTile, pressButton} from '../support/app';
import {openAppCheckout, openWebCheckout} from '../support/checkouts';
import {payInApp, payOnWeb} from '../support/payments';
import {createSprayEvent, paySpray} from '../support/sprays';
import {buyTickets, createTier} from '../support/tickets';
import {
  addBankAccount,
  failingRefundEmail,
  getWallet,
  openDispute,
  settlePayments,
} from '../support/wallet';
import {captureScreen, longName} from './capture';

/** Returns an empty wallet with one valid ticket, and one whose refund is about to fail. */
async function createWithdrawnWallet() {
  const {host, event} = await createSprayEvent();
  const tier = await createTier(host, event);
  await buyTickets(host, tier, {buyerName: longName, payerEmail: failingRefundEmail});
  const {items} = await host.get(`/events/${event.id}/ticket-tiers/${tier.id}/tickets`);
  await host.post(`/events/${event.id}/tickets/${items[0].id}/refund`);
  await buyTickets(host, tier);
  await settlePayments(host, event);
  await addBankAccount(host, event);
  await host.post('/payouts', {eventId: event.id, amountKobo: 4_725_00});
  return {host, event};
}

test('a refund after a withdrawal, and its top-up', async ({page}) => {
  const {host, event} = await createWithdrawnWallet();
  await openTile(page, host, event, 'Tickets');
  await pressButton(page, /^After-party/);
  await pressButton(page, /Emeka Okafor/);
  await pressButton(page, 'Refund ticket');
  await getText(page, 'Refund ₦5,000?').waitFor();
  await captureScreen(page, 'refunds-shortfall-dialog');

  await pressButton(page, 'Refund ticket');
  await getButton(page, /^Send again/).waitFor();
  await captureScreen(page, 'refunds-owed');

  await openTile(page, host, event, 'Wallet');
  await getButton(page, /^Top up/).waitFor();
  await captureScreen(page, 'refunds-wallet');
  await pressButton(page, /^Top up/);
  await payInApp(page);
  await pressButton(page, 'Done');
  await getText(page, 'Your available balance is below zero').waitFor();
  await captureScreen(page, 'refunds-topped-up');

  await pressButton(page, /^View/);
  await pressButton(page, /^Send again/);
  await expect.poll(async () => (await getWallet(host, event)).failedRefundKobo).toBe(0);
  await captureScreen(page, 'refunds-retried');
});

test('a disputed ticket', async ({page}) => {
  const {host, event} = await createSprayEvent();
  await openDispute(await buyTickets(host, await createTier(host, event), {buyerName: longName}));

  await openTile(page, host, event, 'Tickets');
  await pressButton(page, /^After-party/);
  await getText(page, 'Disputed').waitFor();
  await captureScreen(page, 'dispute-buyers');

  await openTile(page, host, event, 'Wallet');
  await getText(page, '₦5,000 is disputed').waitFor();
  await captureScreen(page, 'dispute-wallet');
});

test('close wallet', async ({page}) => {
  const {host, event, config} = await createSprayEvent();
  await paySpray(config, {amountKobo: 1_000_00});
  await settlePayments(host, event);
  await addBankAccount(host, event);
  await openTile(page, host, event, 'Wallet');
  await host.post(`/events/${event.id}/cancel`);

  await getButton(page, /^Close wallet/).waitFor();
  await captureScreen(page, 'wallet-closable');
  await pressButton(page, /^Close wallet/);
  await captureScreen(page, 'wallet-close');
  await pressButton(page, 'Yes, close');
  await expect.poll(async () => (await getWallet(host, event)).isClosed).toBe(true);
});

test('returned transfer', async ({page}) => {
  await openAppCheckout(page);
  await payInApp(page, 'wrong-amount');
  await getText(page, 'Your transfer was returned').waitFor();
  await captureScreen(page, 'checkout-returned');

  await openWebCheckout(page);
  await payOnWeb(page, 'wrong-amount');
  await getText(page, 'Your transfer was returned').waitFor();
  await captureScreen(page, 'web-payment-returned');
});
