import {expect, test} from '@playwright/test';
import {expectAccessible} from './support/accessibility';
import {createPhoneNumber, createStaff, waitForMessage} from './support/api';
import {fillField, getText, pressButton} from './support/app';
import {openBigScreen, openBoard} from './support/board';
import {fillEnvelope, openRecordForm} from './support/giftBook';
import {createLaunching, createPledge, openPledges, payPledge} from './support/pledges';

test('a treasurer records a pledge, sends its link and sees it paid in parts', async ({
  page,
  browser,
}) => {
  const {host, event} = await createLaunching();
  const phone = createPhoneNumber();
  await createPledge(host, event);
  await openPledges(page, await createStaff(host, event, 'treasurer'), event);

  await pressButton(page, 'Record a pledge');
  await fillField(page, 'Amount pledged', '12000000');
  await fillField(page, 'From', 'Sir Emeka Nwosu');
  await fillField(page, /^Phone/, phone);
  await pressButton(page, 'Save and close');
  await pressButton(page, /Sir Emeka Nwosu.*Not paid yet/);
  await pressButton(page, 'Send');
  await expect(getText(page, /^Sent /)).toBeVisible();

  const {body} = await waitForMessage(phone, /pledge/);
  const giverPage = await browser.newPage({javaScriptEnabled: false});
  await payPledge(giverPage, {payUrl: body.split(' ').at(-1)}, '10,000,000');
  await giverPage.close();
  await expect(getText(page, '₦10,000,000 paid of ₦12,000,000 pledged')).toBeVisible();

  await pressButton(page, 'Record a payment');
  await pressButton(page, 'Save');
  await expect(getText(page, '₦12,000,000 paid of ₦12,000,000 pledged')).toBeVisible();
});

test('an envelope in the gift book pays its giver’s pledge', async ({page}) => {
  const {host, event, fund} = await createLaunching();
  await createPledge(host, event, {fundId: fund.id});
  await openRecordForm(page, await createStaff(host, event, 'treasurer'), event);

  await fillEnvelope(page, '200000', 'bankole');
  await pressButton(page, /Pay their pledge/);
  await pressButton(page, 'Save and close');
  await pressButton(page, /pledge payment/);
  await pressButton(page, 'Open the pledge');

  await expect(getText(page, '₦200,000 paid of ₦500,000 pledged')).toBeVisible();
});

test('a host reminds everyone from the list', async ({page}) => {
  const {host, event} = await createLaunching();
  const pledge = await createPledge(host, event, {phone: createPhoneNumber()});
  await openPledges(page, host, event);

  await pressButton(page, 'List options');
  await pressButton(page, 'Remind everyone');
  await pressButton(page, 'Send SMS');

  expect((await waitForMessage(pledge.phone, /pledge/)).body).toContain(pledge.payUrl);
});

test('removing a pledge returns to the list', async ({page}) => {
  const {host, event} = await createLaunching();
  await createPledge(host, event, {displayName: 'Tola'});
  await openPledges(page, host, event);

  await pressButton(page, /Tola/);
  await pressButton(page, 'More actions');
  await pressButton(page, 'Remove pledge');
  await pressButton(page, 'Remove');

  await expect(getText(page, 'No pledges yet')).toBeVisible();
});

test('a pledge moves the fund on an open projector, and adds no gift', async ({page}) => {
  const {host, event, config, fund} = await createLaunching();
  await openBigScreen(page, config);

  await createPledge(host, event, {fundId: fund.id, amountKobo: 12_500_000_00});

  await expect(page.locator('#pledged-amount')).toHaveText('₦12,500,000');
  await expect(getText(page, 'No gifts yet')).toBeVisible();
});

test('the board of a launching leads to its fund, and on to a general gift', async ({page}) => {
  const {host, event} = await createLaunching();
  await openBoard(page, host, event);

  await pressButton(page, /^Give/);
  await pressButton(page, 'Give a general gift');

  await expect(getText(page, 'You’re giving to')).toBeVisible();
});

test('a pledge’s page has no serious accessibility violation', async ({page}) => {
  const {host, event} = await createLaunching();

  await page.goto((await createPledge(host, event)).payUrl);

  await expectAccessible(page);
});
