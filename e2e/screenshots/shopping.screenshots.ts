import {expect, test} from '@playwright/test';
import {readFile} from 'node:fs/promises';
import {serverUrl} from '../support/addresses';
import {createAccount, createHostedEvent} from '../support/api';
import {fillField, getButton, getText, openApp, openTile, pressButton} from '../support/app';
import {openClosingAccount} from '../support/closingAccount';
import {addAcceptedGuest} from '../support/guests';
import {openLinkInApp} from '../support/inviteLinks';
import {payCheckout, payInApp, payOnWeb} from '../support/payments';
import {decodeQrCode} from '../support/qrCode';
import {openAsInvitedGuest} from '../support/tickets';
import {
  captureOnlineAndOffline,
  captureScreen,
  captureStates,
  longName,
  longTitle,
} from './capture';

async function uploadCloth(host, tileName) {
  const tile = await readFile(`server/internal/core/patterns/static/patterns/${tileName}.png`);
  const body = new FormData();
  body.append('file', new Blob([tile]), 'cloth.png');
  const headers = {Authorization: `Bearer ${host.token}`};
  return (await fetch(`${serverUrl}/images`, {method: 'POST', headers, body})).json();
}

async function createAsoEbiShop() {
  const {host, event} = await createHostedEvent();
  const eventPath = `/events/${event.id}`;
  await host.patch(`${eventPath}/shop`, {
    orderDeadline: event.endAt,
    collectionAddress: '14 Bode Thomas, Surulere',
    collectionTimes: 'Saturdays, 10 AM to 4 PM',
    allowsPartPayment: true,
  });
  async function createProduct(name, tileName, priceKobo, quantityByName, description) {
    const variants = Object.entries(quantityByName).map(([variantName, quantity]) => ({
      name: variantName,
      priceKobo,
      quantity,
    }));
    const imageId = (await uploadCloth(host, tileName)).id;
    return host.post(`${eventPath}/products`, {name, description, imageId, variants});
  }
  const lace = await createProduct('Cord lace, 5 yards', 'lace-3434A8', 45_000_00, {
    Indigo: 4,
    Wine: 16,
  });
  await createProduct(
    'Aso-oke gele',
    'aso-oke-stripe-87591A',
    12_000_00,
    {Gold: 18, Indigo: 12},
    'Handwoven in Ìsẹ́yìn',
  );
  await createProduct('Men’s fìlà', 'akwete-weave-9C1C47', 8_000_00, {M: 14, L: 15, XL: 0});
  return {host, event, eventPath, lace};
}

function addLaceOrder({host, eventPath, lace}, quantity, overrides = {}) {
  const lines = [{variantId: lace.variants[0].id, quantity}];
  return host.post(`${eventPath}/shop-orders`, {lines, buyerName: longName, ...overrides});
}

async function fillBasket(page) {
  await pressButton(page, 'Add Cord lace, 5 yards (Indigo)');
  await pressButton(page, 'Increase Cord lace, 5 yards (Indigo)');
  await pressButton(page, 'Add Aso-oke gele (Gold)');
}

test('from a basket to a paid order', async ({page}) => {
  const {host, event, eventPath} = await createAsoEbiShop();
  await captureStates(page, 'shopping', /\/shop-catalog/, () =>
    openAsInvitedGuest(page, host, event, 'Shop'),
  );
  await fillBasket(page);
  await captureScreen(page, 'shopping-chosen');
  await pressButton(page, /^Basket/);
  await page.getByRole('tab', {name: 'Pay part now'}).click();
  await fillField(page, 'Amount to pay now', '60000');
  await captureOnlineAndOffline(page, 'shopping-basket');
  await pressButton(page, 'Add a company to the receipt');
  await page.getByLabel('Company name').fill('Kano Mills Ltd');
  await captureScreen(page, 'shopping-basket-company');
  await pressButton(page, 'Pay ₦60,000');
  await captureStates(page, 'shopping-order', /\/shop-order$/, () => payInApp(page));

  const {items} = await host.get(`${eventPath}/shop-orders`);
  const picture = await page.getByRole('img', {name: /^Collection code/}).screenshot();
  expect(await decodeQrCode(page, picture)).toBe(items[0].collectionCode);

  await pressButton(page, 'Pay part of the balance');
  await captureScreen(page, 'shopping-balance');
  await pressButton(page, 'Close');
  await pressButton(page, 'Pay the ₦42,000 balance');
  await payInApp(page);
  await expect(getText(page, 'Paid')).toHaveCount(2);
  await captureScreen(page, 'shopping-order-paid');
  await pressButton(page, 'Back');
  await getText(page, 'Your orders').waitFor();
  await captureScreen(page, 'shopping-own-orders');
});

test('a line that sells out', async ({page}) => {
  const shop = await createAsoEbiShop();
  await openAsInvitedGuest(page, shop.host, shop.event, 'Shop');
  await pressButton(page, /^Enlarge the photo of Cord/);
  await captureScreen(page, 'shopping-photo');
  await pressButton(page, 'Close');
  await fillBasket(page);
  await pressButton(page, /^Basket/);
  await addLaceOrder(shop, 4);

  await pressButton(page, 'Pay ₦102,000');
  await getButton(page, /^Remove Cord/).waitFor();
  await captureScreen(page, 'shopping-basket-sold-out');
});

test('a private, an empty and a crowded shop', async ({page}) => {
  const {host, event} = await createHostedEvent({title: longTitle});
  const guest = await addAcceptedGuest(host, event);
  await openApp(page, await createAccount());
  await openLinkInApp(page, {url: `${serverUrl}/e/${event.id}/shop`});
  await getText(page, 'Open your invitation').waitFor();
  await captureScreen(page, 'shopping-private');
  await openLinkInApp(page, {url: `${guest.inviteUrl}/shop`});
  await getText(page, 'Nothing on sale yet').waitFor();
  await captureScreen(page, 'shopping-empty');

  await host.post(`/events/${event.id}/products`, {
    name: longTitle,
    orderDeadline: event.endAt,
    collectionAddress: 'Shop 12, Balógun Market, Lagos Island',
    variants: [longName, 'Wine'].map(name => ({name, priceKobo: 10_000_000_00, quantity: 3})),
  });
  await page.reload();
  await pressButton(page, /^Add Ìgbéyàwó/);
  await captureScreen(page, 'shopping-long');
});

test('an order from its link, offline and cancelled', async ({page}) => {
  const shop = await createAsoEbiShop();
  const {order} = await addLaceOrder(shop, 1, {payment: {method: 'cash', amountKobo: 20_000_00}});
  const buyer = await createAccount();
  await addAcceptedGuest(shop.host, shop.event, {phone: buyer.phone});
  await openApp(page, buyer);
  await openLinkInApp(page, {url: order.orderUrl});
  await getText(page, /^Saved on this phone/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'shopping-order-end');
  await pressButton(page, 'Back');
  await page.getByRole('tab', {name: 'Passes'}).click();
  await getText(page, 'Your orders').waitFor();
  await captureScreen(page, 'shopping-passes');

  await shop.host.post(`${shop.eventPath}/shop-orders/${order.id}/refund`, {});
  await shop.host.post(`${shop.eventPath}/cancel`);
  await pressButton(page, /Order 1001/);
  await getText(page, /^The host returns/).waitFor();
  await captureScreen(page, 'shopping-order-cancelled');
});

test('an order without a sign-in', async ({page}) => {
  const {order} = await addLaceOrder(await createAsoEbiShop(), 1);
  await openLinkInApp(page, {url: order.orderUrl});
  await getText(page, /^Sign in and open/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'shopping-order-signed-out');

  const browserPage = page.context().waitForEvent('page');
  await pressButton(page, 'Pay the ₦45,000 balance');
  await payOnWeb(await browserPage);
  await expect((await browserPage).getByText('Paid', {exact: true})).toBeVisible();
});

test('shop money in the reports', async ({page}) => {
  const shop = await createAsoEbiShop();
  const {host, event} = shop;
  const {order} = await addLaceOrder(shop, 3, {payment: {method: 'cash', amountKobo: 40_000_00}});
  await payCheckout(
    await host.post(`/shop-orders/${order.token}/payments`, {partAmountKobo: 60_000_00}),
  );

  await openTile(page, host, event, 'Analytics');
  await getText(page, '1 shop order').waitFor();
  await captureScreen(page, 'shopping-report-analytics');
  await openTile(page, host, event, 'Command Center');
  await getText(page, /for an order$/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'shopping-report-activity');
  await pressButton(page, 'Back');
  await pressButton(page, 'Event options');
  await pressButton(page, 'Cancel event');
  await getText(page, 'You hand back ₦40,000').waitFor();
  await captureScreen(page, 'shopping-report-cancel');
  await openTile(page, host, event, 'Wallet');
  await pressButton(page, /^Collected/);
  await captureScreen(page, 'shopping-report-wallet');
  await pressButton(page, 'Close');
  const accountPage = await openClosingAccount(page, 'Open closing account');
  await captureScreen(accountPage, 'shopping-report-account', [{width: 900, height: 844}]);
});
