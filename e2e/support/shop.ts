import {serverUrl} from './addresses';
import {createHostedEvent} from './api';
import {pressButton} from './app';

export function createProduct(host, event, overrides = {}) {
  return host.post(`/events/${event.id}/products`, {
    name: 'Cord lace',
    variants: [
      {name: 'Indigo', priceKobo: 45_000_00, quantity: 30},
      {name: 'Wine', priceKobo: 45_000_00, quantity: 4},
    ],
    ...overrides,
  });
}

/** Creates a public event that sells a lace and a gele, and takes part payment. */
export async function createShop(eventOverrides = {}) {
  const {host, event} = await createHostedEvent({visibility: 'public', ...eventOverrides});
  await host.patch(`/events/${event.id}/shop`, {
    allowsPartPayment: true,
    collectionAddress: '14 Bode Thomas, Surulere',
    collectionTimes: 'Saturdays, 10 AM to 4 PM',
  });
  const lace = await createProduct(host, event);
  const gele = await createProduct(host, event, {
    name: 'Aso-oke gele',
    description: 'Handwoven in Ìsẹ́yìn',
    variants: ['Gold', 'Indigo'].map(name => ({name, priceKobo: 12_000_00, quantity: 30})),
  });
  return {host, event, lace, gele, shopUrl: `${serverUrl}/e/${event.id}/shop`};
}

/** Adds two Indigo laces and a Gold gele, for ₦102,000, on the open shop page. */
export async function chooseProducts(page) {
  await pressButton(page, 'Add one Cord lace, Indigo');
  await pressButton(page, 'Add one Cord lace, Indigo');
  await pressButton(page, 'Add one Aso-oke gele, Gold');
}

/** Fills the open basket. Without `partAmount` the buyer pays in full. */
export async function fillBasket(page, {buyerPhone, partAmount = ''}) {
  await page.getByLabel('Your name').fill('Chiamaka Nwosu');
  await page.getByLabel('Phone number').fill(buyerPhone);
  if (partAmount) {
    await page.locator('label', {hasText: 'Pay part now'}).click();
    await page.getByLabel('Amount to pay now').fill(partAmount);
  }
}

/** Orders the basket of `chooseProducts`, and leaves `page` on the fake Paystack. */
export async function orderOnWeb(page, shopUrl, buyer) {
  await page.goto(shopUrl);
  await chooseProducts(page);
  await pressButton(page, /^Basket · 3 items/);
  await fillBasket(page, buyer);
  await pressButton(page, /^Pay ₦/);
}
