import {test} from '@playwright/test';
import {serverUrl} from '../support/addresses';
import {createHostedEvent, createPhoneNumber} from '../support/api';
import {fillField, getText, openApp, pressButton} from '../support/app';
import {openAppCheckout} from '../support/checkouts';
import {payCheckout, payInApp, payOnWeb} from '../support/payments';
import {createEventWithRegistry} from '../support/registry';
import {createSprayEvent} from '../support/sprays';
import {buyTickets, createTier} from '../support/tickets';
import {captureScreen, longTitle} from './capture';

test('a form with a transfer under way', async ({page}) => {
  const checkout = await openAppCheckout(page);
  await payInApp(page, 'transfer');
  await getText(page, 'Checking payment…').waitFor();
  await pressButton(page, 'Close');
  await captureScreen(page, 'spray-form-pending');
  await payCheckout(checkout);
  await pressButton(page, 'View payment');
  await getText(page, 'Oya, spray!').waitFor();
  await captureScreen(page, 'spray-notes-after-transfer');
});

test('your payments', async ({page}) => {
  const {host, event, fund, publicSlug} = await createEventWithRegistry();
  await openApp(page, host);
  await page.getByRole('tab', {name: 'Profile'}).click();
  await captureScreen(page, 'profile-payments');
  await pressButton(page, /^Your payments/);
  await getText(page, 'No payments yet').waitFor();
  await captureScreen(page, 'payments-empty');
  await pressButton(page, 'Back');

  const {config} = await createSprayEvent({title: longTitle});
  const gift = {publicSlug, amountKobo: 5_000_00, displayName: 'Tola'};
  await payCheckout(await host.post('/sprays', gift), 'decline');
  await payCheckout(await host.post('/contributions', {...gift, fundId: fund.id}), 'transfer');
  await buyTickets(host, await createTier(host, event));
  await payCheckout(
    await host.post('/sprays', {...gift, publicSlug: config.publicSlug, amountKobo: 250_000_00}),
  );
  await pressButton(page, /^Your payments/);
  await getText(page, '₦250,000').waitFor();
  await captureScreen(page, 'payments');
  await pressButton(page, /₦250,000/);
  await captureScreen(page, 'payment-receipt');
});

test('a web form with a transfer under way', async ({page}) => {
  const {config} = await createSprayEvent();
  await page.goto(config.sprayUrl);
  await pressButton(page, /^Pay/);
  await payOnWeb(page, 'transfer');
  await page.waitForURL('**/return*');
  await page.goto(config.sprayUrl);
  await captureScreen(page, 'web-spray-pending');
});

test('a free ticket by code', async ({page}) => {
  const {host, event} = await createHostedEvent({visibility: 'public'});
  const tier = await createTier(host, event, {priceKobo: 0});
  await page.goto(`${serverUrl}/e/${event.id}/tickets/${tier.id}`);
  await fillField(page, 'Your name', 'Emeka Okafor');
  await fillField(page, /^Your phone/, createPhoneNumber());
  await pressButton(page, 'Send code');
  await captureScreen(page, 'web-free-ticket-code');
});
