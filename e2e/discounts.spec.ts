import {expect, test} from '@playwright/test';
import {serverUrl} from './support/addresses';
import {createHostedEvent, createPhoneNumber} from './support/api';
import {fillField, getButton, getSharedText, getText, openTile, pressButton} from './support/app';
import {payOnWeb} from './support/payments';
import {createTier} from './support/tickets';

test('a host hides a tier, and its link sells it at a discount without JavaScript', async ({
  page,
  browser,
}) => {
  const {host, event} = await createHostedEvent({visibility: 'public'});
  await createTier(host, event, {name: 'Sponsor'});
  await openTile(page, host, event, 'Tickets');

  await pressButton(page, 'Edit Sponsor');
  await page.getByRole('switch', {name: 'Hidden'}).click();
  await pressButton(page, 'Save');
  await getText(page, 'Percent').click();
  await fillField(page, 'Percent off', '40');
  await pressButton(page, 'Save');
  await pressButton(page, /^Share link/);
  await expect.poll(() => getSharedText(page)).toContain('/d/');
  const [url] = /http\S+/.exec(await getSharedText(page));

  const buyerPage = await browser.newPage({javaScriptEnabled: false});
  await buyerPage.goto(`${serverUrl}/e/${event.id}/tickets`);
  await expect(getText(buyerPage, 'No tickets on sale')).toBeVisible();
  await buyerPage.goto(url);
  await pressButton(buyerPage, 'Continue');
  await fillField(buyerPage, 'Your name', 'Emeka Okafor');
  await fillField(buyerPage, 'Phone number', createPhoneNumber());
  await pressButton(buyerPage, 'Pay ₦3,000');
  await payOnWeb(buyerPage);
  await expect(buyerPage.getByRole('img', {name: /Emeka Okafor/})).toBeVisible();
  await buyerPage.close();

  await expect(getButton(page, /^SPONSOR-.*1 used ₦3,000/)).toBeVisible();
});
