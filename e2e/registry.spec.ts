import {expect, test} from '@playwright/test';
import {expectAccessible} from './support/accessibility';
import {fillField, getButton, getText, openTile, pressButton} from './support/app';
import {payInApp, payOnWeb} from './support/payments';
import {createEventWithRegistry} from './support/registry';
import {openAsInvitedGuest} from './support/tickets';

test('a contribution in the app moves the fund’s progress', async ({page}) => {
  const {host, event} = await createEventWithRegistry();
  await openAsInvitedGuest(page, host, event, 'Funds & Registry');

  await pressButton(page, 'Contribute: Our first home');
  await fillField(page, 'Amount', '150,000');
  await pressButton(page, 'Pay ₦150,000');
  await payInApp(page);
  await getText(page, 'Thank you!').waitFor();
  await pressButton(page, 'Done');

  await expect(getText(page, 'Gift registry')).toBeVisible();
  await expect(getText(page, '10%')).toBeVisible();
});

test('an item bought in the app shows as gifted', async ({page}) => {
  const {host, event} = await createEventWithRegistry();
  await openAsInvitedGuest(page, host, event, 'Funds & Registry');

  await pressButton(page, 'Buy: Yam pounder');
  await pressButton(page, 'Pay ₦85,000');
  await payInApp(page);
  await getText(page, 'Thank you!').waitFor();
  await pressButton(page, 'Done');

  await expect(getText(page, 'Gifted')).toBeVisible();
});

test('the host sees a contribution made on the web without JavaScript', async ({page, browser}) => {
  const {host, event, registryUrl} = await createEventWithRegistry();
  const giverPage = await browser.newPage({javaScriptEnabled: false});

  await giverPage.goto(registryUrl);
  await giverPage.getByRole('link', {name: 'Contribute: Our first home'}).click();
  await getText(giverPage, '₦20,000').click();
  await fillField(giverPage, 'Name on the board', 'Aunty Ngọzị');
  await pressButton(giverPage, 'Contribute');
  await payOnWeb(giverPage);
  await giverPage.waitForURL('**/p/*');
  await giverPage.close();
  await openTile(page, host, event, 'Funds & Registry');
  await pressButton(page, /^Gift book/);

  await expect(getButton(page, /^Aunty Ngọzị.*₦20,000/)).toBeVisible();
});

test('a web guest who abandons the checkout of the last unit can still buy it', async ({page}) => {
  const {itemUrl, registryUrl} = await createEventWithRegistry();
  await page.goto(itemUrl);
  await pressButton(page, 'Pay ₦85,000');
  await page.waitForURL('**/paystack/checkout/*');

  await page.goto(itemUrl);
  await pressButton(page, 'Pay ₦85,000');
  await payOnWeb(page);
  await page.waitForURL('**/p/*');

  await page.goto(registryUrl);
  await expect(page.getByText('Gifted')).toBeVisible();
});

test('the gift pages have no serious accessibility violation', async ({page}) => {
  const {registryUrl, fundUrl, itemUrl} = await createEventWithRegistry();

  for (const url of [registryUrl, fundUrl, itemUrl]) {
    expect((await page.goto(url)).status()).toBe(200);
    await expectAccessible(page);
  }
});
