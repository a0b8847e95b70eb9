import {expect, test} from '@playwright/test';
import {createHostedEvent, createPhoneNumber, createStaff, publicClient} from '../support/api';
import {fillField, getButton, getText, openDashboard, openTile, pressButton} from '../support/app';
import {dropNextResponse} from '../support/network';
import {payCheckout} from '../support/payments';
import {captureScreen, captureStates, longName} from './capture';

test.slow();

/** Returns a public event with three products and an order of every status. */
async function createShopWithOrders() {
  const {host, event} = await createHostedEvent({visibility: 'public'});
  const eventPath = `/events/${event.id}`;
  async function createVariants(name, priceKobo, quantitiesByName) {
    const variants = Object.entries(quantitiesByName).map(([variantName, quantity]) => ({
      name: variantName,
      priceKobo,
      quantity,
    }));
    return (await host.post(`${eventPath}/products`, {name, variants})).variants;
  }
  async function addOrder(buyerName, variant, quantity, amountKobo) {
    const {order} = await host.post(`${eventPath}/shop-orders`, {
      buyerName,
      buyerPhone: createPhoneNumber(),
      lines: [{variantId: variant.id, quantity}],
      payment: amountKobo && {method: 'cash', amountKobo},
    });
    return `${eventPath}/shop-orders/${order.id}`;
  }

  await host.post(`${eventPath}/guests`, {name: 'Tèmi Eze'});
  await host.patch(`${eventPath}/shop`, {
    allowsPartPayment: true,
    collectionAddress: '14 Bode Thomas, Surulere',
  });
  const [indigo, wine] = await createVariants('Cord lace, 5 yards', 45_000_00, {
    Indigo: 30,
    Wine: 30,
  });
  const [gold] = await createVariants('Aso-oke gele', 12_000_00, {Gold: 40, Indigo: 20});
  const [large, extraLarge] = await createVariants('Men’s fìlà', 8_000_00, {L: 20, XL: 4});
  await host.post(`${await addOrder('Kunle Ajayi', gold, 1)}/cancel`);
  await host.put(`${await addOrder('Ifeanyi Obi', large, 2, 8_000_00)}/collection`);
  await host.put(`${await addOrder('Hauwa Yusuf', extraLarge, 4, 32_000_00)}/collection`);
  await addOrder('Women’s Guild', indigo, 26, 1_170_000_00);
  await addOrder(longName, wine, 1);
  const checkout = await publicClient.post('/shop-orders', {
    eventId: event.id,
    buyerName: 'Chiamaka Nwosu',
    buyerPhone: createPhoneNumber(),
    lines: [
      {variantId: indigo.id, quantity: 2},
      {variantId: gold.id, quantity: 1},
    ],
    partAmountKobo: 60_000_00,
  });
  await payCheckout(checkout);
  await expect.poll(async () => (await host.get(`${eventPath}/shop-totals`)).owingCount).toBe(3);
  return {host, event};
}

test('the shop’s first product', async ({page}) => {
  const {host, event} = await createHostedEvent();

  await openTile(page, host, event, 'Shop');
  await captureScreen(page, 'shop-first-run');
  await pressButton(page, 'Add your first product');
  await captureScreen(page, 'shop-product-new');
  await fillField(page, 'Name', 'Cord lace, 5 yards');
  await fillField(page, 'Price', '45000');
  await fillField(page, 'Total stock', '30');
  await pressButton(page, 'Add colours or sizes');
  await fillField(page, 'Variant 1', 'Indigo');
  await fillField(page, 'Variant 2', 'Wine');
  await fillField(page, 'Price', '50');
  await fillField(page, 'Total stock', '20');
  await pressButton(page, 'Save');
  await captureScreen(page, 'shop-product-refused');
  await fillField(page, 'Price', '50000');
  await dropNextResponse(page, 'POST', /\/products$/);
  await pressButton(page, 'Save');
  await page.getByText(/Check your connection/).waitFor();
  await fillField(page, 'Variant 2', 'Burgundy');
  await pressButton(page, 'Save');
  await expect(getText(page, 'Indigo: 30 left · Burgundy: 20 left')).toHaveCount(1);
  await pressButton(page, /^Part payment/);
  await page.getByRole('switch', {name: 'Allow part payment'}).click();
  await captureScreen(page, 'shop-settings');
  await pressButton(page, 'Save');
  await getText(page, 'At least 50% to order').waitFor();
  await pressButton(page, 'Back');
  await captureScreen(page, 'shop-no-orders');
  await pressButton(page, 'Share the shop');
  await captureScreen(page, 'shop-share-private');
});

test('the shop’s orders', async ({page}) => {
  const {host, event} = await createShopWithOrders();

  await openDashboard(page, host, event);
  await captureScreen(page, 'shop-dashboard');
  await captureStates(page, 'shop-orders', /\/shop-orders\?/, () => pressButton(page, /^Shop/));
  await pressButton(page, 'Remind the 3 who owe');
  await captureScreen(page, 'shop-remind');
  await pressButton(page, 'Remind 3 buyers');
  await page.getByRole('radio', {name: /^Cancelled/}).click();
  await captureScreen(page, 'shop-orders-cancelled');
  await page.getByLabel(/^Search (name|orders)/).fill('Nobody');
  await captureScreen(page, 'shop-orders-no-match');
});

test('the shop’s quantities and products', async ({page}) => {
  const {host, event} = await createShopWithOrders();

  await openTile(page, host, event, 'Shop');
  await captureStates(page, 'shop-quantities', /\/shop-quantities/, () =>
    page.getByRole('tab', {name: 'Quantities'}).click(),
  );
  await captureStates(page, 'shop-products', /\/events\/[^/]+\/products/, () =>
    pressButton(page, 'Edit products'),
  );
  await pressButton(page, /^Cord lace/);
  await captureScreen(page, 'shop-product-edit');
  await pressButton(page, 'Remove');
  await getText(page, 'Remove Cord lace, 5 yards?').waitFor();
  await pressButton(page, 'Remove');
  await getButton(page, /^Restore/).waitFor();
  await captureScreen(page, 'shop-product-archived');
});

test('an order from its balance to a refund', async ({page}) => {
  const {host, event} = await createShopWithOrders();

  await openTile(page, host, event, 'Shop');
  await captureStates(page, 'shop-order', /\/shop-orders\/[^/]+$/, () =>
    pressButton(page, /^Chiamaka/),
  );
  await pressButton(page, 'Record payment');
  await captureScreen(page, 'shop-order-payment');
  await dropNextResponse(page, 'POST', /\/recorded-payments$/);
  await pressButton(page, 'Save');
  await page.getByText(/Check your connection/).waitFor();
  await pressButton(page, 'Save');
  await expect(getText(page, '₦42,000 in cash')).toHaveCount(1);
  await pressButton(page, 'Mark collected');
  await captureScreen(page, 'shop-order-collected');
  await pressButton(page, /^Void/);
  await captureScreen(page, 'shop-order-void');
  await pressButton(page, 'Close');
  await pressButton(page, 'Refund');
  await page.getByRole('radio', {name: /^Cord lace/}).click();
  await captureScreen(page, 'shop-refund');
  await page.getByRole('radio', {name: /^The whole order/}).click();
  await pressButton(page, 'Continue');
  await captureScreen(page, 'shop-refund-preview');
  await pressButton(page, 'Refund ₦102,000');
  await getText(page, 'Hand back ₦42,000 yourself').hover();
  await captureScreen(page, 'shop-order-refunded');
  await pressButton(page, 'Done handing back');
  await captureScreen(page, 'shop-order-hand-back');
  await pressButton(page, 'Yes, they have');
  await page.getByText(/₦42,000 handed back/).hover();
  await captureScreen(page, 'shop-order-handed-back');
});

test('a treasurer adds an order', async ({page}) => {
  const {host, event} = await createShopWithOrders();

  await openTile(page, await createStaff(host, event, 'treasurer'), event, 'Shop');
  await captureScreen(page, 'shop-orders-treasurer');
  await pressButton(page, 'Add order');
  await fillField(page, 'Buyer', 'Temi');
  await pressButton(page, /^Tèmi Eze/);
  await pressButton(page, 'Increase Cord lace, 5 yards (Indigo)');
  await captureScreen(page, 'shop-add-order');
  await page.getByRole('tab', {name: 'Transfer'}).click();
  await fillField(page, 'Amount received', '50000');
  await pressButton(page, 'Add order · ₦45,000');
  await captureScreen(page, 'shop-add-order-refused');
  await page.getByRole('tab', {name: 'Not yet'}).click();
  await pressButton(page, 'Add order · ₦45,000');
  await getButton(page, 'Cancel order').hover();
  await captureScreen(page, 'shop-order-treasurer');
});
