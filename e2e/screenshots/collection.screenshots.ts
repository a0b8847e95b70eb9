import {test} from '@playwright/test';
import {randomUUID} from 'node:crypto';
import {createPhoneNumber} from '../support/api';
import {fillField, getText, openDashboard, openTile, pressButton} from '../support/app';
import {openCollection, waitForOrders} from '../support/collection';
import {createGateEvent, openScanner, presentCodeUntil} from '../support/scanner';
import {chooseCheckpoint} from '../support/scannerCheckpoints';
import {createProduct} from '../support/shop';
import {createGateCode, openAddUsher, scanGateCode, startScanning} from '../support/ushers';
import {captureOnlineAndOffline, captureScreen, longName} from './capture';

const souvenirInput = {name: 'Souvenir', kind: 'per_party'};
const busyError = {code: 'unavailable', message: 'Ariya is busy right now. Please try again.'};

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
  await host.post(`/events/${event.id}/checkpoints`, souvenirInput);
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
        orderId: order.id,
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
  await captureOnlineAndOffline(page, 'collection-flagged');

  await pressButton(page, 'Dismiss the flag on order 1002');
  await page.route(/\/dismissal$/, route => route.fulfill({status: 503, json: busyError}));
  await pressButton(page, 'Dismiss');
  await getText(page, busyError.message).waitFor();
  await captureScreen(page, 'collection-flagged-dismiss-error');
  await page.unroute(/\/dismissal$/);
  await pressButton(page, 'Dismiss');
  await getText(page, 'Handed over, still owing').waitFor({state: 'hidden'});
  await pressButton(page, 'Undo the scan by Musa Garba');
  await pressButton(page, 'Undo');
  await getText(page, /^If offline phones hand/).waitFor();
  await captureScreen(page, 'collection-flagged-empty');
});

test('replacing a code', async ({page}) => {
  const {host, event, owingOrder} = await createShopEvent();
  await openTile(page, host, event, 'Shop');
  await getText(page, longName).click();

  await getText(page, 'Sent to the wrong person?').scrollIntoViewIfNeeded();
  await captureScreen(page, 'collection-code-row');
  await pressButton(page, 'Replace the collection code');
  await captureScreen(page, 'collection-code-confirm');
  await pressButton(page, 'Replace');
  await getText(page, 'Code replaced').waitFor();
  await openCollection(page, host, event);
  await captureResult(page, owingOrder.collectionCode, 'Code replaced', 'replaced');
});

test('adding an usher for orders', async ({page}) => {
  const {host, event} = await createShopEvent();
  await openAddUsher(page, host, event);

  await pressButton(page, 'Scans for: Entry');
  await captureScreen(page, 'collection-usher-choice');
});

test('an usher collecting orders', async ({page}) => {
  const {host, event, paidOrder} = await createShopEvent();
  const {orderCheckpoint} = await host.get(`/events/${event.id}/checkpoints`);
  const {url} = await createGateCode(host, event, {checkpointId: orderCheckpoint.id});
  await scanGateCode(page, url);
  await fillField(page, 'Your name', 'Blessing Udoh');
  await pressButton(page, 'Start scanning');
  await waitForOrders(page);

  await captureResult(page, paidOrder.collectionCode, 'Hand over 3 items', 'usher-green');
});

test('an usher at the souvenirs', async ({page}) => {
  const {host, event, guest, paidOrder} = await createShopEvent();
  const souvenir = await host.post(`/events/${event.id}/checkpoints`, souvenirInput);
  await scanGateCode(page, (await createGateCode(host, event, {checkpointId: souvenir.id})).url);
  await startScanning(page);

  await captureResult(page, paidOrder.collectionCode, 'Not a gate pass', 'usher-code');
  await captureResult(page, guest.passCode, 'This guest bought aso-ebi.', 'usher-souvenir');
});

test('a checker after the event', async ({page}) => {
  const {host, event, checker, paidOrder} = await createShopEvent();
  await host.post(`/events/${event.id}/start`);
  await host.post(`/events/${event.id}/end`);
  await openDashboard(page, checker, event);

  await getText(page, 'Scan to collect').waitFor();
  await captureScreen(page, 'collection-after-event');
  await pressButton(page, 'Scan to collect');
  await waitForOrders(page);
  await captureResult(page, paidOrder.collectionCode, 'Hand over 3 items', 'after-event-green');
});
