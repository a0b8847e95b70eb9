import {expect, test} from '@playwright/test';
import amounts from '../server/testdata/amounts.json';
import {formatNaira} from '../src/utils/money';
import {expectAccessible} from './support/accessibility';
import {serverUrl} from './support/addresses';
import {publicClient} from './support/api';
import {fillField, getButton, getSharedText, getText, openTile, pressButton} from './support/app';
import {payInApp, payOnWeb} from './support/payments';
import {createSprayEvent, openBoard, openSprayForm, paySpray, swipeNote} from './support/sprays';

test.use({contextOptions: {reducedMotion: 'no-preference'}});

async function openWebPage(context, url) {
  const page = await context.newPage();
  await page.goto(url);
  return page;
}

async function enterCustomAmount(page, amount) {
  await page.getByText('Enter a custom amount').click();
  await fillField(page, 'Amount', amount);
}

async function getThrownCount({paymentId}) {
  return (await publicClient.get(`/payments/${paymentId}/notes`)).thrownCount;
}

test('acceptance 6: a web guest’s spray reaches the board and the leaderboard', async ({
  page,
  context,
}) => {
  const {host, event, config} = await createSprayEvent();
  await openBoard(page, host, event);

  const guestPage = await openWebPage(context, config.sprayUrl);
  await guestPage.locator('label', {hasText: '₦1,000'}).click();
  await fillField(guestPage, 'Name on the board', 'Tola');
  await fillField(guestPage, /^Message/, 'Dance well, my people!');
  await pressButton(guestPage, 'Pay ₦1,000');
  await payOnWeb(guestPage);

  await page.bringToFront();
  await expect(getText(page, 'Tola sprayed')).toBeVisible();
  await expect(getText(page, '“Dance well, my people!”')).toBeVisible();
  await getText(page, 'Top sprayers').click();
  await expect(getText(page, 'Tola').locator('../..')).toContainText('₦1,000');
});

test('acceptance 7: an anonymous spray is on the board and not on the leaderboard', async ({
  page,
  context,
}) => {
  const {host, event, config} = await createSprayEvent();
  await paySpray(config);
  await openBoard(page, host, event);

  const guestPage = await openWebPage(context, config.sprayUrl);
  await guestPage.locator('label', {hasText: '₦500'}).click();
  await fillField(guestPage, 'Name on the board', 'Tola');
  await guestPage.getByRole('switch').check();
  await pressButton(guestPage, 'Pay ₦500');
  await payOnWeb(guestPage);

  await page.bringToFront();
  await expect(getText(page, 'Anonymous sprayed')).toBeVisible();
  await getText(page, 'Top sprayers').click();
  await expect(getText(page, 'Tola').locator('../..')).toContainText('₦1,000');
  await expect(getText(page, /Anonymous/)).toHaveCount(0);
});

test('acceptance 8: ₦50 shows an error and disables the pay button', async ({page, context}) => {
  const {host, event, config} = await createSprayEvent();
  await openSprayForm(page, host, event);

  for (const form of [page, await openWebPage(context, config.sprayUrl)]) {
    await enterCustomAmount(form, '50');

    await expect(getText(form, 'Enter an amount from ₦100 to ₦1,000,000.')).toBeVisible();
    await expect(getButton(form, 'Pay')).toBeDisabled();
  }
});

test('a guest pays in the app, throws the notes and sprays again under the same name', async ({
  page,
}) => {
  const {host, event} = await createSprayEvent();
  await openSprayForm(page, host, event);

  await page.getByRole('radio', {name: '₦5,000'}).click();
  await fillField(page, 'Name on the board', 'Tola');
  await pressButton(page, 'Pay ₦5,000');
  await payInApp(page);
  await swipeNote(page);
  await expect(getText(page, '9 of 10 notes left')).toBeVisible();
  await pressButton(page, 'Spray all');
  await pressButton(page, 'Spray again');

  await expect(page.getByRole('textbox', {name: 'Name on the board'})).toHaveValue('Tola');
});

test('a swipe on the web throws one note, and a short drag throws none', async ({page}) => {
  const checkout = await paySpray((await createSprayEvent()).config);
  await page.goto(`${serverUrl}/p/${checkout.paymentId}/notes`);

  await swipeNote(page, 40);
  await swipeNote(page);

  await expect(getText(page, '9 of 10 notes left')).toBeVisible();
  await expect.poll(() => getThrownCount(checkout)).toBe(1);
});

test('notes thrown on the web while offline are sent after reconnecting', async ({
  page,
  context,
}) => {
  const checkout = await paySpray((await createSprayEvent()).config);
  await page.goto(`${serverUrl}/p/${checkout.paymentId}/notes`);

  await context.setOffline(true);
  await swipeNote(page);
  await swipeNote(page);
  await expect(getText(page, '8 of 10 notes left')).toBeVisible();
  await context.setOffline(false);

  await expect.poll(() => getThrownCount(checkout)).toBe(2);
});

test('the web page reads the shared amount vectors', async ({page}) => {
  const {config} = await createSprayEvent();
  await page.goto(config.sprayUrl);
  await enterCustomAmount(page, '');

  for (const [input, kobo] of Object.entries(amounts.valid)) {
    await fillField(page, 'Amount', input);
    const isInRange = kobo >= config.minKobo && kobo <= config.maxKobo;
    await expect(getButton(page, /^Pay/)).toHaveText(
      isInRange ? `Pay ${formatNaira(kobo)}` : 'Pay',
    );
  }
  for (const input of [...amounts.ambiguous, ...amounts.invalid]) {
    await fillField(page, 'Amount', input);
    await expect(getButton(page, 'Pay')).toBeDisabled();
  }
});

test('the guest pages are accessible and load nothing from another origin', async ({page}) => {
  const {config} = await createSprayEvent();
  const {paymentId} = await paySpray(config);
  const origins = new Set();
  page.on('request', request => origins.add(new URL(request.url()).origin));

  for (const path of [`/s/${config.publicSlug}`, `/p/${paymentId}/notes`]) {
    await page.goto(serverUrl + path);
    await expectAccessible(page);
  }

  expect([...origins]).toEqual([serverUrl]);
});

test('pausing in Spray Setup closes the web page', async ({page}) => {
  const {host, event, config} = await createSprayEvent();
  await openTile(page, host, event, 'Spray');

  await page.getByRole('switch', {name: 'Spraying'}).click();
  await getText(page, 'Spraying is paused').waitFor();
  await page.goto(config.sprayUrl);

  await expect(getText(page, 'Gifting is closed')).toBeVisible();
});

test('the table cards print on one A4 page', async ({page}) => {
  const {host, event} = await createSprayEvent();
  await openTile(page, host, event, 'Spray');

  await pressButton(page, /^Print table cards/);
  await expect.poll(() => getSharedText(page)).not.toBeNull();
  await page.goto(await getSharedText(page));

  await expectAccessible(page);
  const pdf = await page.pdf({preferCSSPageSize: true});
  expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(1);
});

test.describe('without JavaScript', () => {
  test.use({javaScriptEnabled: false});

  test('a web guest pays, sprays all and sprays again under the same name', async ({page}) => {
    const {config} = await createSprayEvent();
    await page.goto(config.sprayUrl);

    await enterCustomAmount(page, '2.5k');
    await fillField(page, 'Name on the board', 'Ọlá Shittu');
    await pressButton(page, 'Pay');
    await payOnWeb(page);
    await expect(page.getByText('₦2,500 paid')).toBeVisible();
    await pressButton(page, 'Spray all');
    await page.getByRole('link', {name: 'Spray again'}).click();

    await expect(page.getByLabel('Name on the board')).toHaveValue('Ọlá Shittu');
  });
});
