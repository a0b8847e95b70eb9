import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {Dimensions} from 'react-native';
import {buildEvent, buildPage, treasurerAccess} from '../../../../jest/fixtures';
import {getRequestBodies, mockServer} from '../../../../jest/mockServer';
import {goOffline, pressButton, renderScreen} from '../../../../jest/renderScreen';
import {buildShopOrder, buildShopSettings, buildShopTotals} from '../../../../jest/shopFixtures';
import {shopScreens} from '../routes';

const eventId = buildEvent().id;
const eventPath = `/events/${eventId}`;
const remindersPath = `${eventPath}/shop-reminders`;
const owingTotals = {orderCount: 5, owingCount: 4, paidCount: 1, owedKobo: 115_000_00};

async function renderShop({event = {}, totals = owingTotals, settings = {}} = {}) {
  const variants = [
    {id: 'variant-1', name: 'XL', orderedCount: 4, collectedCount: 1, inStockCount: 0},
  ];
  const products = [
    {id: 'product-1', name: 'Fìlà', orderedCount: 4, orderedKobo: 32_000_00, variants},
  ];
  mockServer.onGet(eventPath).reply(200, buildEvent(event));
  mockServer.onGet(`${eventPath}/shop`).reply(200, buildShopSettings(settings));
  mockServer.onGet(`${eventPath}/shop-totals`).reply(200, buildShopTotals(totals));
  mockServer.onGet(`${eventPath}/shop-orders`).reply(200, buildPage([buildShopOrder()]));
  mockServer.onGet(`${eventPath}/shop-quantities`).reply(200, {products});
  mockServer.onGet(`${eventPath}/products`).reply(200, buildPage([]));
  return renderScreen(shopScreens, 'Shop', {eventId});
}

async function openQuantities() {
  await fireEvent.press(await screen.findByRole('tab', {name: 'Quantities'}));
  await screen.findByText('Fìlà');
}

test('a shop without products leads to the product form', async () => {
  await renderShop({totals: {}});

  await pressButton('Add your first product');

  expect(await screen.findByText('New product')).toBeOnTheScreen();
});

test('opens on the first filter that has an order', async () => {
  await renderShop({totals: {orderCount: 1, paidCount: 1}});

  expect(await screen.findByRole('radio', {name: /^Paid/})).toBeChecked();
});

test('a search covers every status', async () => {
  await renderShop();

  await fireEvent.changeText(await screen.findByLabelText('Search name, phone or order'), '1048');

  await waitFor(() => expect(mockServer.history.get.at(-1).params).toEqual({search: '1048'}));
});

test('the scanner opens for collection while offline', async () => {
  const {externalRoutes} = await renderShop();
  await screen.findByText('Chiamaka Nwosu');
  await goOffline();

  await pressButton('Scan to collect');

  expect(externalRoutes).toEqual([{name: 'Scanner', params: {eventId, collectsOrders: true}}]);
});

test.each([
  [1, 'Sold out'],
  [2, '4 ordered, 1 collected, 0 in stock'],
])('at font scale %d, a variant without stock reads "%s"', async (fontScale, expected) => {
  Dimensions.set({window: {width: 390, height: 844, scale: 3, fontScale}});
  await renderShop();

  await openQuantities();

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('a treasurer is not offered the products', async () => {
  await renderShop({event: treasurerAccess});

  await openQuantities();

  expect(screen.queryByRole('button', {name: 'Edit products'})).toBeNull();
});

test('the list is exported as a file', async () => {
  mockServer
    .onGet(`${eventPath}/shop-order-list`)
    .reply(200, 'Order,Name', {'content-type': 'text/csv'});
  const {device} = await renderShop();
  await openQuantities();

  await pressButton('Export list');

  await waitFor(() =>
    expect(device.sharing.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({name: 'orders.csv'}),
    ),
  );
});

test('sharing says that a private event’s link needs an invitation', async () => {
  await renderShop({settings: {needsInvitation: true}});

  await pressButton('Share the shop');

  expect(await screen.findByText('This link alone can’t take an order')).toBeOnTheScreen();
});

describe('reminding those who owe', () => {
  async function openReminders(overrides = {}) {
    mockServer.onGet(remindersPath).reply(200, {
      owingCount: 4,
      reachedCount: 3,
      alreadyRemindedCount: 0,
      unreachableCount: 1,
      smsCount: 3,
      emailCount: 0,
      remainingSmsCount: 100,
      ...overrides,
    });
    mockServer.onPost(remindersPath).reply(204);
    await renderShop();
    await pressButton('Remind the 4 who owe');
  }

  test('is confirmed with the number of buyers that it reaches', async () => {
    await openReminders();

    await pressButton('Remind 3 buyers');

    await waitFor(() => expect(getRequestBodies('post', remindersPath)).toHaveLength(1));
  });

  test('is disabled past the SMS limit', async () => {
    await openReminders({remainingSmsCount: 2});

    expect(await screen.findByRole('button', {name: 'Remind 3 buyers'})).toBeDisabled();
  });
});
