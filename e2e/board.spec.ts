import {expect, test} from '@playwright/test';
import {expectAccessible} from './support/accessibility';
import {publicClient} from './support/api';
import {getText, pressButton} from './support/app';
import {openBigScreen, openBoard} from './support/board';
import {payOnWeb} from './support/payments';
import {decodeQrCode} from './support/qrCode';
import {createSprayEvent, paySpray, swipeNote} from './support/sprays';
import {openTransferAccount} from './support/transfers';

test.use({contextOptions: {reducedMotion: 'no-preference'}});

async function scanQrCode(page) {
  return decodeQrCode(page, await page.locator('#qr-code').screenshot());
}

test('a guest pays on the web and swipes, and the hall sees the gift and the note', async ({
  page,
  context,
}) => {
  const {config} = await createSprayEvent();
  const bigScreen = await context.newPage();
  await openBigScreen(bigScreen, config);
  const notes = bigScreen.locator('#falling-notes img');

  await page.goto(await scanQrCode(bigScreen));
  await page.locator('label', {hasText: '₦5,000'}).click();
  await page.getByLabel('Name on the board').fill('Tola');
  await page.getByRole('button', {name: /^Pay/}).click();
  await payOnWeb(page);
  await expect(bigScreen.locator('#latest-gift')).toHaveText(/Tola sprayed\s+₦5,000/);
  await expect(bigScreen.locator('#total')).toHaveText('₦5,000');
  await expect(notes).toHaveCount(0);

  await Promise.all([notes.waitFor({state: 'attached'}), swipeNote(page)]);
});

test('one tap in the app takes a gift’s text off the big screen', async ({page, context}) => {
  const {host, event, config} = await createSprayEvent();
  const bigScreen = await context.newPage();
  await openBigScreen(bigScreen, config);
  await openBoard(page, host, event);
  await paySpray(config, {displayName: 'Heckler', message: '<b>Heckler</b> was here'});
  await expect(getText(bigScreen, '“<b>Heckler</b> was here”')).toBeVisible();

  await pressButton(page, 'Hide the name and message of Heckler');

  await expect(getText(page, 'A guest sprayed')).toBeVisible();
  await expect(bigScreen.getByRole('main')).not.toContainText('Heckler');
});

test('a burst leaves no extra element behind', async ({page}) => {
  const {config} = await createSprayEvent();
  await openBigScreen(page, config);
  const elementCount = await page.locator('body *').count();

  await Promise.all(
    Array.from({length: 30}, (_, index) => paySpray(config, {displayName: `Guest ${index}`})),
  );

  await expect(page.locator('#total')).toHaveText('₦30,000');
  await expect(page.locator('body *')).toHaveCount(elementCount);
});

test('“Spray all” shows 16 notes at once', async ({page}) => {
  const {config} = await createSprayEvent();
  const {paymentId} = await paySpray(config, {amountKobo: 500_000_00});
  await openBigScreen(page, config);

  const [noteCount] = await Promise.all([
    page.waitForFunction(() => document.getElementById('falling-notes').childElementCount),
    publicClient.put(`/payments/${paymentId}/notes`, {thrownCount: 50}),
  ]);

  expect(await noteCount.jsonValue()).toBe(16);
});

test('notes fall neither on the QR code nor on the account', async ({page}) => {
  const {host, event, config} = await createSprayEvent();
  await openTransferAccount(host, event.id);
  await openBigScreen(page, config);

  const [notes, code, account] = await Promise.all(
    ['#falling-notes', '#qr-code', '#account'].map(selector =>
      page.locator(selector).boundingBox(),
    ),
  );

  expect(notes.x).toBeGreaterThanOrEqual(code.x + code.width);
  expect(notes.y + notes.height).toBeLessThanOrEqual(account.y);
});

test('pausing replaces the QR code with “Gifting is closed”', async ({page}) => {
  const {host, event, config} = await createSprayEvent();
  await openBigScreen(page, config);

  await host.patch(`/events/${event.id}/spray-config`, {enabled: false});

  await expect(getText(page, 'Gifting is closed')).toBeVisible();
  await expect(page.getByRole('img', {name: 'QR code'})).toBeHidden();
});

test('the QR code leads to a fund once the host features it', async ({page}) => {
  const {host, event, config} = await createSprayEvent();
  await openBigScreen(page, config);

  const fund = await host.post(`/events/${event.id}/funds`, {
    title: 'Our first home',
    goalKobo: 1_500_000_00,
    isFeatured: true,
  });

  await expect(getText(page, '0% of ₦1,500,000')).toBeVisible();
  await expect.poll(() => scanQrCode(page)).toBe(`${config.sprayUrl}/funds/${fund.id}`);
});

test('a replaced link stops showing the board', async ({page}) => {
  const {host, event, config} = await createSprayEvent();
  await openBigScreen(page, config);

  await host.post(`/events/${event.id}/spray-config/replace-link`, {link: 'big_screen'});

  await expect(getText(page, 'This link doesn’t work')).toBeVisible();
});

test('the big screen recovers from an error response', async ({page}) => {
  const {config} = await createSprayEvent();
  await page.route(/\/board\?token=/, route => route.fulfill({status: 502}));
  await openBigScreen(page, config);
  await expect(getText(page, 'Reconnecting…')).toBeVisible();
  await paySpray(config);

  await page.unrouteAll();

  await expect(getText(page, 'Tola sprayed')).toBeVisible();
  await expect(getText(page, 'Reconnecting…')).toBeHidden();
});

test('the big screen replaces a connection that has gone silent', async ({page}) => {
  const {config} = await createSprayEvent();
  await page.clock.install();
  await openBigScreen(page, config);

  const [response] = await Promise.all([
    page.waitForResponse(/\/board\?token=/),
    page.clock.fastForward(31_000),
  ]);

  expect(response.status()).toBe(200);
});

test('the big screen is accessible', async ({page}) => {
  const {config} = await createSprayEvent();
  await paySpray(config);
  await paySpray(config, {anonymous: true});

  await openBigScreen(page, config);

  await expectAccessible(page);
});

test.describe('without JavaScript', () => {
  test.use({javaScriptEnabled: false});

  test('the big screen shows the QR code and the leaderboard', async ({page}) => {
    const {config} = await createSprayEvent();
    await paySpray(config);

    await page.goto(config.bigScreenUrl);

    await expect(page.getByRole('img', {name: 'QR code'})).toBeVisible();
    await expect(page.getByRole('list', {name: 'Top sprayers'})).toContainText('Tola₦1,000');
  });
});
