import {expect, test} from '@playwright/test';
import {createPhoneNumber, createStaff} from './support/api';
import {getText, pressButton} from './support/app';
import {openCollection, waitForOrders} from './support/collection';
import {payOnWeb} from './support/payments';
import {createPhone} from './support/phones';
import {decodeQrCode} from './support/qrCode';
import {linkGates, openScanner, presentCodeUntil} from './support/scanner';
import {chooseCheckpoint} from './support/scannerCheckpoints';
import {createShop, orderOnWeb} from './support/shop';

test('an order goes from a part payment to offline collection', async ({page: scanner}) => {
  test.slow();
  const {host, event, shopUrl} = await createShop();
  const buyer = await createPhone(scanner);

  const code =
    await test.step('the buyer pays a part, and sends the code to a driver', async () => {
      await orderOnWeb(buyer, shopUrl, {buyerPhone: createPhoneNumber(), partAmount: '60,000'});
      await payOnWeb(buyer);
      const image = buyer.getByRole('img', {name: 'Collection code of order 1001'});
      return decodeQrCode(buyer, await image.screenshot());
    });

  await test.step('the order is amber while it owes', async () => {
    await openCollection(scanner, host, event);
    await presentCodeUntil(scanner, code, 'Still owing');
  });

  await test.step('the balance reaches the open scanner', async () => {
    await pressButton(buyer, 'Pay the ₦42,000 balance');
    await payOnWeb(buyer);
    await expect(getText(scanner, 'Paid in full')).toBeVisible();
  });

  await test.step('the same code collects it once, offline and after a restart', async () => {
    await scanner.route('**/api/**', route => route.abort());
    await openCollection(scanner, host, event);
    await presentCodeUntil(scanner, code, 'Hand over 3 items');
    await expect(getText(scanner, /^2 × Cord lace/)).toBeVisible();
    await expect(getText(scanner, '1 queued')).toBeVisible();
    await pressButton(scanner, 'Scan next');
    await presentCodeUntil(scanner, code, 'Already collected');
  });

  await test.step('the buyer sees the collection once the phone has synced', async () => {
    await scanner.unroute('**/api/**');
    await openCollection(scanner, host, event);
    await expect(getText(scanner, 'Online. All scans synced.')).toBeVisible();
    await buyer.reload();
    await expect(getText(buyer, 'Collected').first()).toBeVisible();
  });
});

test('a linked phone refuses and uploads the hand-over of an offline phone', async ({page}) => {
  test.slow();
  const {host, event, lace} = await createShop();
  const {order} = await host.post(`/events/${event.id}/shop-orders`, {
    lines: [{variantId: lace.variants[0].id, quantity: 1}],
    buyerName: 'Chiamaka Nwosu',
    buyerPhone: createPhoneNumber(),
    payment: {method: 'cash', amountKobo: 45_000_00},
  });
  const offlinePage = await createPhone(page);
  await openCollection(page, host, event);
  await openScanner(offlinePage, await createStaff(host, event, 'checker'), event);
  await chooseCheckpoint(offlinePage, 'Order collection');
  await waitForOrders(offlinePage);
  await linkGates(page, offlinePage, host, event);
  await offlinePage.route('**/api/**', route => route.abort());

  await presentCodeUntil(offlinePage, order.collectionCode, 'Hand over 1 item');

  await presentCodeUntil(page, order.collectionCode, 'Already collected');
  await expect
    .poll(() => host.get(`/events/${event.id}/shop-orders/${order.id}`))
    .toMatchObject({collectedByName: 'Musa Garba'});
});
