import {serverUrl} from './addresses';
import {publicClient} from './api';
import {pressButton} from './app';
import {createSprayEvent, openSprayForm} from './sprays';

/** Starts a spray at a new event and leaves the app on the fake Paystack's page. */
export async function openAppCheckout(page, eventOverrides = {}) {
  const {host, event} = await createSprayEvent(eventOverrides);
  await openSprayForm(page, host, event);
  await pressButton(page, /^Pay ₦/);
  return {host, event, checkoutUrl: await page.locator('iframe').getAttribute('src')};
}

/** Starts a spray at a new event and opens the fake Paystack's page in the browser. */
export async function openWebCheckout(page, eventOverrides = {}, displayName = 'Tola') {
  const {host, event, config} = await createSprayEvent(eventOverrides);
  const checkout = await publicClient.post('/sprays', {
    publicSlug: config.publicSlug,
    amountKobo: 5_000_00,
    displayName,
  });
  await page.goto(checkout.checkoutUrl);
  return {...checkout, host, event, receiptUrl: `${serverUrl}/p/${checkout.paymentId}`};
}
