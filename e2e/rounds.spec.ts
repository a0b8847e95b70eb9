import {expect, test} from '@playwright/test';
import {expectAccessible} from './support/accessibility';
import {publicClient} from './support/api';
import {getButton, getSharedText, getText, openTile, pressButton} from './support/app';
import {openBigScreen} from './support/board';
import {dropNextResponse} from './support/network';
import {payCheckout, payOnWeb} from './support/payments';
import {createPhone} from './support/phones';
import {createRound, getUnreadGifts, markGiftRead, openMcPage} from './support/rounds';
import {createSprayEvent, paySpray} from './support/sprays';
import {openTransferAccount, sendTransfer} from './support/transfers';

/** Opens the MC's page of a new event with one spray from each of `names`. */
async function openPageWithGifts(page, names) {
  const {host, event, config} = await createSprayEvent();
  await createRound(host, event, 'Everybody');
  for (const displayName of names) {
    await paySpray(config, {displayName, message: `Dance well, from ${displayName} and family`});
  }
  await openMcPage(page, host, event);
  return {host, event, config};
}

test('two rounds with checkouts and transfers reach the big screen and the MC', async ({page}) => {
  const {host, event, config} = await createSprayEvent();
  const accountNumber = await openTransferAccount(host, event.id);
  const [bigScreen, mcPhone, guestPhone] = await Promise.all([page, page, page].map(createPhone));
  await openBigScreen(bigScreen, config);

  await test.step('the host lists two rounds and shares the MC’s page', async () => {
    await openTile(page, host, event, 'Spray');
    await pressButton(page, 'Share the MC’s page');
    await expect.poll(() => getSharedText(page)).toContain('/m/');
    await mcPhone.goto((await getSharedText(page)).match(/http\S+/)[0]);
    await pressButton(page, /^Rounds/);
    await pressButton(page, 'Add rounds');
    await pressButton(page, 'Add Couple’s first dance');
    await getButton(page, 'Move Couple’s first dance up').waitFor();
    await pressButton(page, 'Add Mother of the bride');
    await pressButton(page, 'Back');
  });

  await test.step('the host starts the first round, which gets a checkout and a transfer', async () => {
    await pressButton(page, 'Start: Couple’s first dance');
    await getButton(page, 'End round').waitFor();
    await guestPhone.goto(config.sprayUrl);
    await expect(getText(guestPhone, 'Now dancing: Couple’s first dance')).toBeVisible();
    await guestPhone.locator('label', {hasText: '₦5,000'}).click();
    await guestPhone.getByLabel('Name on the board').fill('Tola');
    await guestPhone.getByRole('button', {name: /^Pay ₦/}).click();
    await payOnWeb(guestPhone);
    await expect(bigScreen.getByRole('main')).toContainText('Tola');
    await sendTransfer(accountNumber, {amountKobo: 20_000_00, senderName: 'EMEKA OKAFOR'});

    await expect(bigScreen.locator('#round-title, #round-total')).toHaveText([
      'Couple’s first dance',
      '₦25,000',
    ]);
  });

  const slowSpray = {publicSlug: config.publicSlug, amountKobo: 3_000_00, displayName: 'Zainab'};
  const slowCheckout = await publicClient.post('/sprays', slowSpray);
  const lateTransfer = {amountKobo: 10_000_00, senderName: 'ADA EZE', paidAt: Date.now()};

  await test.step('the MC starts the second round, and two gifts of the first arrive late', async () => {
    await mcPhone.getByRole('link', {name: 'Switch'}).click();
    await pressButton(mcPhone, 'Start Mother of the bride');
    await expect(bigScreen.getByRole('main')).toContainText('Mother of the bride');
    await payCheckout(slowCheckout);
    await sendTransfer(accountNumber, lateTransfer);
    await paySpray(config, {amountKobo: 50_000_00, displayName: 'Aunty Ngọzị'});
    await sendTransfer(accountNumber, {amountKobo: 100_000_00, senderName: 'MUSA GARBA'});
  });

  await expect(bigScreen.locator('#round-title, #round-total, #event-total')).toHaveText([
    'Mother of the bride',
    '₦150,000',
    '₦188,000',
  ]);
  await expect(bigScreen.locator('#latest-gift')).toContainText('Musa Garba');
  await expect(getText(mcPhone, 'Now dancing · ₦150,000')).toBeVisible();
  await expect(getUnreadGifts(mcPhone)).toHaveText([
    /For Couple’s first dance.*Tola\s*₦5,000/s,
    /For Couple’s first dance.*Emeka Okafor\s*₦20,000\s*By bank transfer/s,
    /For Couple’s first dance.*Zainab\s*₦3,000/s,
    /For Couple’s first dance.*Ada Eze\s*₦10,000/s,
    /For Mother of the bride.*Aunty Ngọzị\s*₦50,000/s,
    /For Mother of the bride.*Musa Garba\s*₦100,000/s,
  ]);
  await expect(getButton(page, /^Couple’s first dance/)).toContainText(/₦38,000\s*₦36,620 net/);
});

test('marks and Undo reach a second phone', async ({page}) => {
  await openPageWithGifts(page, ['Ada', 'Bísí', 'Chidi']);
  const secondPhone = await createPhone(page);
  await secondPhone.goto(`${page.url()}?view=read`);

  await markGiftRead(page);
  await pressButton(page, 'Mark all of these read');
  await expect(secondPhone.locator('#read-gifts > li')).toHaveCount(3);
  await pressButton(page, 'Undo');

  await expect(getUnreadGifts(page)).toHaveText([/Bísí/, /Chidi/]);
  await expect(secondPhone.locator('#read-gifts > li')).toHaveText([/Ada/]);
});

test('a double tap marks one gift', async ({page}) => {
  await openPageWithGifts(page, ['Ada', 'Ife']);

  await getButton(page, 'Tap to mark read').dblclick();

  await expect(getUnreadGifts(page)).toHaveText([/Ife/]);
});

test('marks made offline are sent, and the gifts of the outage follow', async ({page, context}) => {
  const {config} = await openPageWithGifts(page, ['Ada', 'Bísí', 'Chidi']);
  await context.setOffline(true);
  await markGiftRead(page);
  await markGiftRead(page);
  await expect(page.getByRole('status')).toContainText('Reconnecting');
  await paySpray(config, {displayName: 'Dayo'});

  await dropNextResponse(page, 'POST', /\/marks$/);
  await context.setOffline(false);
  await getText(page, 'Dayo').waitFor();
  await page.reload();

  await expect(getUnreadGifts(page)).toHaveText([/Chidi/, /Dayo/]);
});

test('a hidden gift loses its text, and nothing on the page moves', async ({page}) => {
  const {host, event, config} = await openPageWithGifts(page, ['Heckler', 'Bísí', 'Chidi']);
  const gifts = getUnreadGifts(page);
  const [hiddenId, readId] = await gifts.evaluateAll(rows => rows.map(row => row.dataset.giftId));
  await page.evaluate(() => document.fonts.ready);
  const expectedBox = await gifts.nth(2).boundingBox();

  await host.patch(`/events/${event.id}/gifts/${hiddenId}`, {hidden: true});
  await page.request.post(`${page.url()}/marks`, {form: {giftIds: readId, isRead: true}});
  await paySpray(config, {displayName: 'Dayo'});

  await expect(gifts).toHaveText([/A guest/, /Bísí/, /Chidi/, /Dayo/]);
  await expect(page.getByRole('main')).not.toContainText('Heckler');
  expect(await gifts.nth(2).boundingBox()).toEqual(expectedBox);
});

test('an older gift waits at the end of the list until the next tap', async ({page}) => {
  await openPageWithGifts(page, ['Ada', 'Bísí', 'Chidi']);
  const giftIds = await getUnreadGifts(page).first().getAttribute('data-gift-id');
  await Promise.all([page.waitForResponse(/\/marks$/), markGiftRead(page)]);

  await page.request.post(`${page.url()}/marks`, {form: {giftIds, isRead: false}});
  await expect(getUnreadGifts(page)).toHaveText([/Bísí/, /Chidi/, /Ada/]);
  await markGiftRead(page);

  await expect(getUnreadGifts(page)).toHaveText([/Ada/, /Chidi/]);
});

test('a round switch without a network is refused, not queued', async ({page, context}) => {
  const {host, event} = await openPageWithGifts(page, []);
  await context.setOffline(true);

  await page.getByRole('link', {name: 'Rounds'}).click();
  await pressButton(page, 'Start Everybody');
  await expect(page.getByRole('alert')).toContainText('We couldn’t confirm the switch');
  await Promise.all([page.waitForResponse(/\/content$/), context.setOffline(false)]);

  expect((await host.get(`/events/${event.id}/rounds`)).items[0].isActive).toBe(false);
});

test('turning the link off in the app stops an open page', async ({page}) => {
  const mcPhone = await createPhone(page);
  const {host, event} = await openPageWithGifts(mcPhone, ['Ada']);
  await openTile(page, host, event, 'Spray');

  await pressButton(page, /^MC’s page/);
  await pressButton(page, 'Turn off the link');
  await pressButton(page, 'Turn off');

  await expect(getText(mcPhone, 'This link doesn’t work')).toBeVisible();
});

test('the MC’s page asks the screen to stay awake', async ({page}) => {
  await page.addInitScript(() => {
    navigator.wakeLock.request = async type => (window.wakeLockType = type);
  });

  await openPageWithGifts(page, []);

  expect(await page.evaluate(() => window.wakeLockType)).toBe('screen');
});

test('the MC’s page and its round switch are accessible', async ({page}) => {
  await openPageWithGifts(page, ['Ada', 'Bísí']);
  await expectAccessible(page);

  await page.getByRole('link', {name: 'Rounds'}).click();
  await expectAccessible(page);
});

test.describe('without JavaScript', () => {
  test.use({javaScriptEnabled: false});

  test('the MC marks gifts and undoes the last', async ({page}) => {
    await openPageWithGifts(page, ['Ada', 'Bísí', 'Chidi']);

    await markGiftRead(page);
    await markGiftRead(page);
    await pressButton(page, 'Undo');

    await expect(getUnreadGifts(page)).toHaveText([/Bísí/, /Chidi/]);
  });

  test('the MC starts a round', async ({page}) => {
    await openPageWithGifts(page, ['Ada']);

    await page.getByRole('link', {name: 'Rounds'}).click();
    await pressButton(page, 'Start Everybody');

    await expect(page.getByRole('heading', {level: 1})).toHaveText('Everybody');
  });
});
