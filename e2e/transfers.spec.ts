import {expect, test} from '@playwright/test';
import {getText, openTile} from './support/app';
import {createSprayEvent} from './support/sprays';
import {openTransferAccount, sendTransfer} from './support/transfers';
import {addBankAccount} from './support/wallet';

const numberPattern = /^\d{3} \d{3} \d{4}$/;

test('a host gets an account number, and a transfer to it is a spray', async ({page}) => {
  const {host, event} = await createSprayEvent();
  await addBankAccount(host, event);
  await openTile(page, host, event, 'Spray');

  await page.getByRole('switch', {name: 'Spray by bank transfer'}).click();
  const accountNumber = (await getText(page, numberPattern).innerText()).replaceAll(' ', '');
  await sendTransfer(accountNumber, {amountKobo: 20_000_00, senderName: 'ADA NGOZI EZE'});

  await expect(getText(page, '₦20,000 from 1 spray')).toBeVisible();
});

test('an open transfer tab follows a new featured fund and then the switch', async ({page}) => {
  const {host, event, config} = await createSprayEvent();
  await openTransferAccount(host, event.id);
  await page.clock.install();
  await page.goto(config.sprayUrl);
  await getText(page, 'Bank transfer').click();

  await host.post(`/events/${event.id}/funds`, {
    title: 'Honeymoon',
    goalKobo: 800_000_00,
    isFeatured: true,
  });
  await page.clock.fastForward(5000);
  await expect(getText(page, 'Your transfer goes to “Honeymoon”')).toBeVisible();

  await host.put(`/events/${event.id}/transfer-account`, {enabled: false});
  await page.clock.fastForward(5000);
  await expect(getText(page, numberPattern)).toHaveCount(0);
});

test.describe('without JavaScript', () => {
  test.use({javaScriptEnabled: false});

  test('the tabs switch between the account and the form, which keeps its input', async ({
    page,
  }) => {
    const {host, event, config} = await createSprayEvent();
    await openTransferAccount(host, event.id);
    await page.goto(config.sprayUrl);
    const messageField = page.locator('[name="message"]');
    await messageField.fill('Dance well');

    await getText(page, 'Bank transfer').click();
    await expect(getText(page, numberPattern)).toBeVisible();
    await expect(messageField).toBeHidden();

    await getText(page, 'Pay here').click();
    await expect(messageField).toHaveValue('Dance well');
  });
});
