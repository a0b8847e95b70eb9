import {test} from '@playwright/test';
import {serverUrl} from '../support/addresses';
import {createHostedEvent, createPhoneNumber, publicClient} from '../support/api';
import {pressButton} from '../support/app';
import {uploadImage} from '../support/flyer';
import {addGuest} from '../support/guests';
import {payCheckout, payOnWeb} from '../support/payments';
import {chooseProducts, createProduct, createShop, fillBasket} from '../support/shop';
import {captureScreen, longName, longTitle} from './capture';

const patternDirectory = 'server/internal/core/patterns/static/patterns';

async function captureUrl(page, url, name) {
  await page.goto(url);
  await captureScreen(page, `web-shop-${name}`);
}

async function capturePageEnd(page, name) {
  await page.locator('footer').scrollIntoViewIfNeeded();
  await captureScreen(page, `web-shop-${name}`);
}

test('the shop, the basket and an order that is paid in two parts', async ({page}) => {
  const {host, event, lace, gele, shopUrl} = await createShop({
    title: 'Ọláyínká & Ṣẹ́gun',
    type: 'wedding',
  });
  for (const [product, pattern] of [
    [lace, 'lace-3434A8'],
    [gele, 'aso-oke-stripe-87591A'],
  ]) {
    const image = await uploadImage(host, `${patternDirectory}/${pattern}.png`);
    await host.patch(`/events/${event.id}/products/${product.id}`, {imageId: image.id});
  }
  await createProduct(host, event, {
    name: 'Men’s fìlà',
    variants: ['M', 'L', 'XL'].map(name => ({
      name,
      priceKobo: 8_000_00,
      quantity: name === 'XL' ? 0 : 20,
    })),
  });
  await host.patch(`/events/${event.id}/shop`, {orderDeadline: event.endAt});

  await captureUrl(page, shopUrl, 'products');
  await chooseProducts(page);
  await captureScreen(page, 'web-shop-products-chosen');
  await pressButton(page, /^Basket/);
  await fillBasket(page, {buyerPhone: createPhoneNumber(), partAmount: '60,000'});
  await captureScreen(page, 'web-shop-basket');
  await pressButton(page, 'Pay ₦60,000');
  await payOnWeb(page);
  await page.waitForURL('**/o/*');
  await captureScreen(page, 'web-shop-order-owing');
  await page.getByText('Pay part of the balance').click();
  await page.getByLabel('Amount to pay now').fill('50,000');
  await pressButton(page, 'Pay this amount');
  await captureScreen(page, 'web-shop-order-part-error');

  const [order] = (await host.get(`/events/${event.id}/shop-orders`)).items;
  await captureUrl(page, order.collectionUrl, 'driver');
  await captureUrl(page, `${order.collectionUrl}/code.png`, 'saved-code');
  await page.goto(order.orderUrl);
  await pressButton(page, 'Pay the ₦42,000 balance');
  await payOnWeb(page);
  await page.waitForURL('**/o/*');
  await captureScreen(page, 'web-shop-order-paid');
});

test('refusals of a basket', async ({page}) => {
  const {host, event, lace, gele, shopUrl} = await createShop({
    title: longTitle,
    themeColor: '#9C1C47',
  });
  const changeVariant = (product, changes) =>
    host.patch(`/events/${event.id}/products/${product.id}`, {
      variants: [{id: product.variants[0].id, ...changes}],
    });
  await page.goto(shopUrl);
  await chooseProducts(page);
  await pressButton(page, /^Basket/);
  await fillBasket(page, {buyerPhone: createPhoneNumber(), partAmount: '5,000'});
  await pressButton(page, 'Pay ₦5,000');
  await captureScreen(page, 'web-shop-basket-part-error');
  await changeVariant(lace, {priceKobo: 50_000_00});
  await changeVariant(gele, {quantity: 0});
  await pressButton(page, 'Pay ₦5,000');
  await captureScreen(page, 'web-shop-basket-refused');

  await host.patch(`/events/${event.id}`, {requireApproval: true});
  await captureUrl(page, shopUrl, 'approval');
  await host.patch(`/events/${event.id}`, {requireApproval: false});
  await host.patch(`/events/${event.id}/shop`, {orderDeadline: '2020-01-01T00:00:00Z'});
  await captureUrl(page, shopUrl, 'closed');
  await host.patch(`/events/${event.id}`, {visibility: 'private'});
  await captureUrl(page, shopUrl, 'private');
  const empty = await createHostedEvent({visibility: 'public'});
  await captureUrl(page, `${serverUrl}/e/${empty.event.id}/shop`, 'empty');
});

test('an invited guest’s order in its other statuses', async ({page}) => {
  const {host, event, lace, gele} = await createShop({title: longTitle, themeColor: '#0C7552'});
  const guest = await addGuest(host, event, {name: longName});
  const checkout = await publicClient.post('/shop-orders', {
    eventId: event.id,
    inviteToken: guest.inviteUrl.split('/').pop(),
    lines: [lace, gele].map(product => ({variantId: product.variants[0].id, quantity: 12})),
    buyerName: longName,
    buyerPhone: createPhoneNumber(),
  });
  const {order} = await publicClient.get(`/payments/${checkout.paymentId}/shop-order`);
  const orderPath = `/events/${event.id}/shop-orders/${order.id}`;
  await captureUrl(page, order.orderUrl, 'order-pending');
  await payCheckout(checkout);
  await page.goto(guest.inviteUrl);
  await capturePageEnd(page, 'invitation-link');
  await captureUrl(page, `${guest.inviteUrl}/shop`, 'own-order');
  await host.post(`${orderPath}/refund`, {variantId: gele.variants[0].id, quantity: 2});
  await host.put(`${orderPath}/collection`);
  await captureUrl(page, order.orderUrl, 'order-collected');
  await host.post(`${orderPath}/refund`, {});
  await host.post(`/events/${event.id}/cancel`);
  await captureUrl(page, order.orderUrl, 'order-cancelled');
  await captureUrl(page, `${guest.inviteUrl}/shop`, 'cancelled');
});

test.describe('without JavaScript', () => {
  test.use({javaScriptEnabled: false});

  test('the shop', async ({page}) => {
    await captureUrl(page, (await createShop()).shopUrl, 'products-no-script');
  });
});
