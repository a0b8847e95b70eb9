import {test} from '@playwright/test';
import {randomUUID} from 'node:crypto';
import {createPhoneNumber} from '../support/api';
import {fillField, getText, openTile, pressButton} from '../support/app';
import {openCollection} from '../support/collection';
import {createGateEvent, openScanner, presentCodeUntil} from '../support/scanner';
import {chooseCheckpoint} from '../support/scannerCheckpoints';
import {createProduct} from '../support/shop';
import {captureScreen, longName} from './capture';

async function createShopEvent() {
  const gateEvent = await createGateEvent({phone: createPhoneNumber()});
  const {host, event, guest} = gateEvent;
  const lace = await createProduct(host, event);
  const gele = await createProduct(host, event, {
    name: 'Aso-oke gele',
    variants: [{name: 'Gold', priceKobo: 12_000_00, quantity: 30}],
  });
  const lines = [
    {variantId: lace.variants[0].id, quantity: 2},
    {variantId: gele.variants[0].id, quantity: 1},
  ];
  async function addOrder(buyerName, amountKobo, buyerPhone = createPhoneNumber()) {
    const input = {lines, buyerName, buyerPhone, payment: {method: 'cash', amountKobo}};
    return (await host.post(`/events/${event.id}/shop-orders`, input)).order;
  }
  const paidOrder = await addOrder(guest.name, 102_000_00, guest.phone);
  return {...gateEvent, addOrder, paidOrder, owingOrder: await addOrder(longName, 60_000_00)};
}

async function captureResult(page, code, title, name) {
  await presentCodeUntil(page, code, title);
  await captureScreen(page, `collection-${name}`);
}

test('collecting orders', async ({page}) => {
  const {host, event, guest, paidOrder, owingOrder} = await createShopEvent();
  await openCollection(page, host, event);

  await captureResult(page, paidOrder.collectionCode, 'Hand over 3 items', 'green');
  await captureResult(page, guest.passCode, 'Not an order code', 'pass');
  await captureResult(page, paidOrder.collectionCode, 'Already collected', 'collected');
  await captureResult(page, owingOrder.collectionCode, 'Still owing', 'owing');
  await host.post(`/events/${event.id}/shop-orders/${owingOrder.id}/recorded-payments`, {
    method: 'cash',
    amountKobo: owingOrder.owedKobo,
  });
  await getText(page, 'Paid in full').waitFor();
  await captureScreen(page, 'collection-just-paid');
});

test('collecting orders offline', async ({page, context}) => {
  const {host, event, addOrder, paidOrder, owingOrder} = await createShopEvent();
  await addOrder('Hauwa Yusuf', 102_000_00);
  await host.post(`/events/${event.id}/shop-orders/${paidOrder.id}/refund`, {});
  await openCollection(page, host, event);
  await context.setOffline(true);
  await captureScreen(page, 'collection-offline');
  const newOrder = await addOrder('Ifeanyi Obi', 102_000_00);

  await captureResult(page, paidOrder.collectionCode, 'Order cancelled', 'cancelled');
  await captureResult(page, newOrder.collectionCode, 'Order not here yet', 'unlisted');
  await captureResult(page, owingOrder.collectionCode, 'Still owing', 'owing-offline');
  await pressButton(page, 'Find order');
  await fillField(page, 'Name, order number or phone', 'a');
  await captureScreen(page, 'collection-search');
});

test('orders at other checkpoints', async ({page}) => {
  const {host, event, checker, guest, paidOrder} = await createShopEvent();
  await host.post(`/events/${event.id}/checkpoints`, {name: 'Food'});
  await host.post(`/events/${event.id}/checkpoints`, {name: 'Souvenir', kind: 'per_party'});
  await openScanner(page, checker, event);

  await captureResult(page, paidOrder.collectionCode, 'Not a gate pass', 'code-at-gate');
  await chooseCheckpoint(page, 'Souvenir');
  await captureResult(page, guest.passCode, 'This guest bought aso-ebi.', 'souvenir');
  await pressButton(page, /^Scanning for/);
  await captureScreen(page, 'collection-selector');
});

test('flagged orders', async ({page}) => {
  const {host, event, checker, paidOrder, owingOrder} = await createShopEvent();
  const {orderCheckpoint} = await host.get(`/events/${event.id}/checkpoints`);
  const uploadCollections = (account, orders) =>
    account.post('/checkins/sync', {
      eventId: event.id,
      deviceId: account.user.id,
      scans: orders.map(order => ({
        id: randomUUID(),
        guestId: order.id,
        checkpointId: orderCheckpoint.id,
        scannedAt: new Date(),
      })),
    });
  await uploadCollections(checker, [paidOrder, owingOrder]);
  await uploadCollections(host, [paidOrder]);

  await openTile(page, host, event, 'Shop');
  await getText(page, '2 orders flagged').waitFor();
  await captureScreen(page, 'collection-notice');
  await pressButton(page, 'Review');
  await getText(page, 'Handed over more than once').waitFor();
  await captureScreen(page, 'collection-flagged');
});
