import {expect, test} from '@playwright/test';
import {serverUrl} from './support/addresses';
import {createHostedEvent, createPhoneNumber} from './support/api';
import {
  fillField,
  getButton,
  getText,
  openDashboard,
  openTile,
  presentCode,
  pressButton,
} from './support/app';
import {expectAccessible} from './support/accessibility';
import {payInApp, payOnWeb} from './support/payments';
import {decodeQrCode} from './support/qrCode';
import {buyTickets, createTier, openAsInvitedGuest} from './support/tickets';

async function reloadTier(host, event) {
  return (await host.get(`/events/${event.id}/ticket-tiers`)).items[0];
}

async function scanPass(page, host, event, passCode) {
  await openDashboard(page, host, event);
  await pressButton(page, 'Scan guests in');
  await presentCode(page, passCode);
}

test('acceptance 9: a sold-out tier shows "Sold out" and makes no charge', async ({page}) => {
  const {host, event} = await createHostedEvent();
  const tier = await createTier(host, event, {quantity: 1});
  await openAsInvitedGuest(page, host, event, 'Tickets');
  await pressButton(page, 'Continue');
  await buyTickets(host, tier);

  await pressButton(page, 'Pay ₦5,000');

  await expect(page.getByRole('alert')).toHaveText('Sold out');
  await expect(page.locator('iframe')).toHaveCount(0);
  await pressButton(page, 'Back');
  await expect(page.getByRole('radio', {name: /Sold out/})).toBeDisabled();
  expect(await reloadTier(host, event)).toMatchObject({sold: 1, reserved: 0});
});

test('a host adds a tier', async ({page}) => {
  const {host, event} = await createHostedEvent();
  await openTile(page, host, event, 'Tickets');

  await pressButton(page, 'Add tier');
  await fillField(page, 'Name', 'Dinner seat');
  await fillField(page, 'Price', '25,000');
  await fillField(page, 'Quantity', '60');
  await pressButton(page, 'Save');

  await expect(getButton(page, /^Dinner seat On sale ₦25,000/)).toBeVisible();
});

test('a guest buys two tickets in the app and gets two passes', async ({page}) => {
  const {host, event} = await createHostedEvent();
  await createTier(host, event);
  await openAsInvitedGuest(page, host, event, 'Tickets');

  await pressButton(page, 'Increase Quantity');
  await pressButton(page, 'Continue');
  await fillField(page, 'Ticket 2', 'Zainab Bello');
  await pressButton(page, 'Pay ₦10,000');
  await payInApp(page);

  await expect(page.getByRole('img', {name: 'QR pass for Chiamaka Nwosu'})).toBeVisible();
  await expect(page.getByRole('img', {name: 'QR pass for Zainab Bello'})).toBeVisible();
});

test('a guest gets a free ticket without a checkout', async ({page}) => {
  const {host, event} = await createHostedEvent();
  await createTier(host, event, {priceKobo: 0});
  await openAsInvitedGuest(page, host, event, 'Tickets');

  await pressButton(page, 'Continue');
  await pressButton(page, 'Get free ticket');

  await expect(page.getByRole('img', {name: 'QR pass for Chiamaka Nwosu'})).toBeVisible();
});

test('a ticket bought on the web without JavaScript scans green', async ({page, browser}) => {
  const {host, event} = await createHostedEvent({visibility: 'public'});
  await createTier(host, event);
  const buyerPage = await browser.newPage({javaScriptEnabled: false});

  await buyerPage.goto(`${serverUrl}/e/${event.id}/tickets`);
  await pressButton(buyerPage, 'Continue');
  await fillField(buyerPage, 'Your name', 'Emeka Okafor');
  await fillField(buyerPage, 'Phone number', createPhoneNumber());
  await pressButton(buyerPage, 'Pay ₦5,000');
  await payOnWeb(buyerPage);
  const passImage = await buyerPage.getByRole('img', {name: /Emeka Okafor/}).screenshot();
  await buyerPage.close();
  await scanPass(page, host, event, await decodeQrCode(page, passImage));

  await expect(getText(page, 'Checked in')).toBeVisible();
});

test('a ticket that the host refunds shows as refunded and scans red', async ({page}) => {
  const {host, event} = await createHostedEvent();
  const {paymentId} = await buyTickets(host, await createTier(host, event));
  const {passes} = await host.get(`/ticket-orders/${paymentId}`);
  await openTile(page, host, event, 'Tickets');

  await pressButton(page, /^After-party/);
  await pressButton(page, /Emeka Okafor/);
  await pressButton(page, 'Refund ticket');
  await getText(page, 'Refund ₦5,000?').waitFor();
  await pressButton(page, 'Refund ticket');

  await expect(getButton(page, /Emeka Okafor.*Refunded/)).toBeVisible();
  await scanPass(page, host, event, passes[0].passCode);
  await expect(getText(page, 'This ticket was refunded')).toBeVisible();
});

test('the ticket pages have no serious accessibility violation', async ({page}) => {
  const {host, event} = await createHostedEvent({visibility: 'public'});
  const tier = await createTier(host, event);
  const {paymentId} = await buyTickets(host, tier, {quantity: 2});

  for (const path of [
    `/e/${event.id}/tickets`,
    `/e/${event.id}/tickets/${tier.id}?quantity=2`,
    `/p/${paymentId}/tickets`,
  ]) {
    expect((await page.goto(serverUrl + path)).status()).toBe(200);
    await expectAccessible(page);
  }
});
