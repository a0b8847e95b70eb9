import {expect, test} from '@playwright/test';
import {createAccount, createPhoneNumber, waitForMessage} from './support/api';
import {
  fillField,
  getButton,
  getSharedText,
  getText,
  openApp,
  presentCode,
  pressButton,
} from './support/app';
import {payOnWeb} from './support/payments';
import {decodeQrCode} from './support/qrCode';
import {settlePayments} from './support/wallet';

test.use({contextOptions: {reducedMotion: 'no-preference'}});

test('a whole wedding runs through the screens, from creation to payout', async ({
  page,
  browser,
}) => {
  test.slow();
  const host = await createAccount();
  const guestPage = await browser.newPage();
  const guestPhone = createPhoneNumber();
  await openApp(page, host);

  await test.step('create', async () => {
    await pressButton(page, 'Create event');
    await fillField(page, 'Event title', 'Ọláyínká & Ṣẹ́gun');
    await pressButton(page, 'Publish');
  });

  await test.step('import', async () => {
    await pressButton(page, /^Guests/);
    await pressButton(page, 'Import a list');
    await fillField(page, 'Or paste a list', `Chiamaka Nwosu ${guestPhone}`);
    await pressButton(page, 'Preview list');
    await pressButton(page, 'Add 1 guest');
  });

  await test.step('invite', async () => {
    await pressButton(page, 'Send invitations');
    await pressButton(page, 'Send by SMS');
    await pressButton(page, 'Back');
  });

  const passCode = await test.step('accept', async () => {
    await guestPage.goto((await waitForMessage(guestPhone, /\/i\//)).links[0]);
    await pressButton(guestPage, 'Accept');
    return decodeQrCode(page, await guestPage.getByRole('img', {name: /QR pass/}).screenshot());
  });

  await test.step('sell', async () => {
    await pressButton(page, /^Tickets/);
    await pressButton(page, 'Add tier');
    await fillField(page, 'Name', 'After-party');
    await fillField(page, 'Price', '5k');
    await fillField(page, 'Quantity', '60');
    await pressButton(page, 'Save');
    await pressButton(page, 'Back');

    await guestPage.reload();
    await guestPage.getByRole('link', {name: /Tickets/}).click();
    await pressButton(guestPage, 'Continue');
    await fillField(guestPage, 'Your name', 'Chiamaka Nwosu');
    await fillField(guestPage, 'Phone number', guestPhone);
    await pressButton(guestPage, 'Pay ₦5,000');
    await payOnWeb(guestPage);
    await expect(guestPage.getByRole('img', {name: /Chiamaka Nwosu/})).toBeVisible();
  });

  await test.step('scan offline', async () => {
    await pressButton(page, 'Scan guests in');
    await getText(page, 'Search name').waitFor();
    await page.context().setOffline(true);
    await presentCode(page, passCode);
    await expect(getText(page, '1 queued')).toBeVisible();
    await page.context().setOffline(false);
    await expect(getText(page, 'Online. All check-ins synced.')).toBeVisible();
    await pressButton(page, 'Back');
  });

  await test.step('spray', async () => {
    await pressButton(page, /^Spray/);
    await pressButton(page, /^Copy/);
    await pressButton(page, 'Back');

    await guestPage.goto(await getSharedText(page));
    await guestPage.locator('label', {hasText: '₦1,000'}).click();
    await pressButton(guestPage, 'Pay ₦1,000');
    await payOnWeb(guestPage);
    await expect(getButton(page, /^Spray/)).toContainText('₦1,000');
  });

  await test.step('settle and withdraw', async () => {
    await settlePayments(host, (await host.get('/events')).items[0]);
    await pressButton(page, /^Wallet/);
    await pressButton(page, 'Bank account');
    await pressButton(page, /Choose your bank/);
    await pressButton(page, /Guaranty Trust Bank/);
    await expect(page.getByRole('textbox', {name: 'Search banks'})).toBeHidden();
    await fillField(page, 'Account number', '0123456789');
    await pressButton(page, 'Use this account');
    await pressButton(page, 'Withdraw');
    await page.getByText('Everything').click();
    // ₦5,000 less ₦275 in fees, and ₦1,000 less ₦35.
    await pressButton(page, 'Withdraw ₦5,690');

    await expect(getButton(page, /Payout to.*−₦5,690/)).toContainText('Paid');
  });
});
