import {expect, test} from '@playwright/test';
import {serverUrl} from '../support/addresses';
import {createHostedEvent, createPhoneNumber, publicClient, waitForCode} from '../support/api';
import {pressButton} from '../support/app';
import {createTier} from '../support/tickets';
import {captureScreen} from './capture';

test('verifying a contact past the share of an address', async ({page}) => {
  const {host, event} = await createHostedEvent({visibility: 'public'});
  const tier = await createTier(host, event, {quantity: 50});
  const phone = createPhoneNumber();
  const unpaidOrder = {tierId: tier.id, quantity: 10, buyerName: 'Emeka', buyerPhone: phone};
  await publicClient.post('/ticket-orders', unpaidOrder);
  await publicClient.post('/ticket-orders', unpaidOrder);

  await page.goto(`${serverUrl}/e/${event.id}/tickets/${tier.id}`);
  await page.getByLabel('Your name').fill('Ngozi Eze');
  await page.getByLabel('Phone number').fill(phone);
  await pressButton(page, 'Pay ₦5,000');
  await captureScreen(page, 'web-buyer-contact');
  await pressButton(page, 'Send code');
  await captureScreen(page, 'web-buyer-code');
  await page.getByLabel('6-digit code').fill('1');
  await pressButton(page, 'Continue to payment');
  await page.getByLabel('6-digit code').fill(await waitForCode(phone));
  await captureScreen(page, 'web-buyer-code-error');
  await pressButton(page, 'Continue to payment');
  await expect(page).toHaveURL(/paystack/);
});
