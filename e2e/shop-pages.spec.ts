import {expect, test} from '@playwright/test';
import {expectAccessible} from './support/accessibility';
import {createPhoneNumber, waitForMessage} from './support/api';
import {pressButton} from './support/app';
import {payOnWeb} from './support/payments';
import {chooseProducts, createShop, fillBasket, orderOnWeb} from './support/shop';

test('a buyer who leaves Paystack finds their basket, changes it and pays', async ({page}) => {
  const {host, event, shopUrl} = await createShop();
  const buyerPhone = createPhoneNumber();
  await orderOnWeb(page, shopUrl, {buyerPhone});
  await payOnWeb(page, 'cancel');

  await page.getByRole('link', {name: 'Back to the shop'}).click();
  await expect(page.getByRole('button', {name: 'Indigo × 2'})).toBeVisible();
  await expectAccessible(page);
  await pressButton(page, /^Basket · 3 items/);
  await page.waitForURL(/basket=/);
  await pressButton(page, 'Remove one Cord lace, Indigo');
  await expect(page.getByRole('button', {name: 'Pay ₦57,000'})).toBeVisible();
  await expectAccessible(page);
  await pressButton(page, 'Pay ₦57,000');
  await payOnWeb(page);

  await expect(page.getByRole('img', {name: 'Collection code of order 1001'})).toBeVisible();
  await expectAccessible(page);
  await waitForMessage(buyerPhone, /Order 1001 is confirmed/);
  const {items} = await host.get(`/events/${event.id}/products`);
  expect(items[0].variants[0]).toMatchObject({sold: 1, reserved: 0});
});

test('a basket changes without the network, and keeps the change', async ({page, context}) => {
  await page.goto((await createShop()).shopUrl);
  await chooseProducts(page);
  await pressButton(page, /^Basket · 3 items/);
  await page.waitForURL(/basket=/);
  await fillBasket(page, {buyerPhone: createPhoneNumber(), partAmount: '80,000'});

  await context.setOffline(true);
  await pressButton(page, 'Add one Cord lace, Indigo');
  await expect(page.getByText('At least ₦73,500. Pay the other ₦67,000')).toBeVisible();
  await context.setOffline(false);
  await pressButton(page, 'Remove one Aso-oke gele, Gold');

  await expect(page.getByText('At least ₦67,500. Pay the other ₦55,000')).toBeVisible();
});

test.describe('without JavaScript', () => {
  test.use({javaScriptEnabled: false});

  test('a buyer pays part of a basket, and then its balance', async ({page}) => {
    const {shopUrl} = await createShop();
    await page.goto(shopUrl);
    await page.getByLabel('Quantity of Cord lace, Wine').selectOption('2');
    await pressButton(page, 'View basket');
    await fillBasket(page, {buyerPhone: createPhoneNumber(), partAmount: '60k'});
    await page.getByLabel('Amount to pay now').press('Enter');
    await payOnWeb(page);

    await pressButton(page, 'Pay the ₦30,000 balance');
    await payOnWeb(page);

    await expect(page.getByText('Paid', {exact: true})).toBeVisible();
  });
});
