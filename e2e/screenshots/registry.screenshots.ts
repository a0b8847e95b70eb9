import {test} from '@playwright/test';
import {createHostedEvent} from '../support/api';
import {getText, openTile, pressButton} from '../support/app';
import {payCheckout} from '../support/payments';
import {createEventWithRegistry} from '../support/registry';
import {openAsInvitedGuest} from '../support/tickets';
import {
  captureOnlineAndOffline,
  captureScreen,
  captureStates,
  longName,
  longTitle,
  nineDigitKobo,
} from './capture';

async function createEventWithGifts() {
  const registry = await createEventWithRegistry();
  const {host, event, fund, item, publicSlug} = registry;
  const eventPath = `/events/${event.id}`;
  const honeymoon = await host.post(`${eventPath}/funds`, {
    title: 'Honeymoon',
    goalKobo: nineDigitKobo,
  });
  await host.post(`${eventPath}/registry-items`, {
    name: 'Dinner set',
    priceKobo: 45_000_00,
    quantity: 4,
  });
  await host.post(`${eventPath}/registry-items`, {
    name: longTitle,
    priceKobo: 10_000_000_00,
    quantity: 1,
  });
  for (const [path, gift] of [
    ['/contributions', {fundId: fund.id, amountKobo: 900_000_00, anonymous: true}],
    ['/contributions', {fundId: honeymoon.id, amountKobo: 10_000_000_00, displayName: longName}],
    [
      '/registry-purchases',
      {itemId: item.id, quantity: 1, displayName: 'Mama Àdùkẹ́', message: 'Ẹ kú oríire o!'},
    ],
  ]) {
    await payCheckout(await host.post(path, {publicSlug, ...gift}));
  }
  return registry;
}

test('a host’s registry', async ({page}) => {
  const {host, event} = await createEventWithGifts();

  await captureStates(page, 'registry', /\/registry$/, () =>
    openTile(page, host, event, 'Funds & Registry'),
  );
  await pressButton(page, 'Edit: Our first home');
  await captureScreen(page, 'registry-fund');
  await pressButton(page, 'Close');
  await pressButton(page, 'Edit: Dinner set');
  await captureScreen(page, 'registry-item');
});

test('an empty registry', async ({page}) => {
  const {host, event} = await createHostedEvent();

  await openTile(page, host, event, 'Funds & Registry');
  await getText(page, 'Tell guests what you’d love').waitFor();
  await captureScreen(page, 'registry-empty');
});

test('giving in the app', async ({page}) => {
  const {host, event} = await createEventWithGifts();

  await captureStates(page, 'registry-guest', /\/registries\//, () =>
    openAsInvitedGuest(page, host, event, 'Funds & Registry'),
  );
  await pressButton(page, 'Contribute: Our first home');
  await page.getByRole('radio', {name: '₦10,000'}).click();
  await captureOnlineAndOffline(page, 'registry-contribute');
  await pressButton(page, 'Back');
  await pressButton(page, 'Buy: Dinner set');
  await captureOnlineAndOffline(page, 'registry-buy');
  await pressButton(page, 'Add a company to the receipt');
  await page.getByLabel('Company name').fill('Kano Mills Ltd');
  await captureScreen(page, 'registry-buy-company');
});

test('giving on the web', async ({page}) => {
  const {registryUrl, fundUrl} = await createEventWithGifts();

  await page.goto(registryUrl);
  await captureScreen(page, 'web-registry');
  await page.getByRole('link', {name: 'Buy: Dinner set'}).click();
  await captureScreen(page, 'web-registry-item');
  await page.getByText('Add a company to the receipt').click();
  await page.getByLabel('Company name').fill('Kano Mills Ltd');
  await captureScreen(page, 'web-registry-item-company');
  await page.goto(fundUrl);
  await captureScreen(page, 'web-registry-fund');
});
