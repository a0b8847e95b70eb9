import {expect, test} from '@playwright/test';
import {expectAccessible} from './support/accessibility';
import {getText, pressButton} from './support/app';
import {openAppCheckout, openWebCheckout} from './support/checkouts';
import {payCheckout, payInApp, payOnWeb} from './support/payments';

test('a declined payer in the app sees the reason and pays on the second attempt', async ({
  page,
}) => {
  await openAppCheckout(page);
  await payInApp(page, 'decline');
  await page.frameLocator('iframe').getByRole('alert').waitFor();
  await payInApp(page, 'cancel');
  await expect(getText(page, 'Your bank said: “Insufficient Funds”')).toBeVisible();

  await pressButton(page, 'Try again');
  await payInApp(page);

  await expect(getText(page, 'Oya, spray!')).toBeVisible();
});

test('a payment made while the app was closed is resumed from Home', async ({page}) => {
  await payCheckout(await openAppCheckout(page));

  await page.reload();
  await expect(getText(page, 'Your payment is confirmed')).toBeVisible();
  await pressButton(page, 'View payment');

  await expect(getText(page, 'Oya, spray!')).toBeVisible();
});

test('a declined payer on the web sees the reason and pays on the second attempt', async ({
  page,
}) => {
  await openWebCheckout(page);
  await payOnWeb(page, 'decline');
  await page.getByRole('alert').waitFor();
  await payOnWeb(page, 'cancel');
  await expect(page.getByText('Your bank said: “Insufficient Funds”')).toBeVisible();

  await page.getByRole('link', {name: 'Try again'}).click();
  await payOnWeb(page);

  await expect(page).toHaveURL(/\/notes$/);
});

for (const javaScriptEnabled of [true, false]) {
  test.describe(`with JavaScript ${javaScriptEnabled ? 'on' : 'off'}`, () => {
    test.use({javaScriptEnabled});

    test('"Checking payment…" continues by itself when the money arrives', async ({page}) => {
      const checkout = await openWebCheckout(page);
      await page.goto(`${checkout.receiptUrl}/return`);
      await expect(page.getByRole('heading', {name: 'Checking payment…'})).toBeVisible();

      await payCheckout(checkout);

      await expect(page).toHaveURL(/\/notes$/);
    });
  });
}

test('the payment pages are accessible', async ({page}) => {
  const checkout = await openWebCheckout(page);
  for (const suffix of ['/return', '/cancel', '']) {
    await page.goto(checkout.receiptUrl + suffix);
    await expectAccessible(page);
  }

  await payCheckout(checkout);
  await page.reload();
  await expectAccessible(page);
});
