import {test} from '@playwright/test';
import {getText, pressButton} from '../support/app';
import {openAppCheckout, openWebCheckout} from '../support/checkouts';
import {payCheckout, payInApp, payOnWeb} from '../support/payments';
import {captureScreen, longName, longTitle, nineDigitKobo} from './capture';

async function captureWhenShown(page, text, name) {
  await getText(page, text).waitFor();
  await captureScreen(page, name);
}

function overridePayment(page, overrides) {
  return page.route(/\/payments\/[\w-]+$/, async route => {
    const response = await route.fetch();
    await route.fulfill({response, json: {...(await response.json()), ...overrides}});
  });
}

test('checkout without a payment', async ({page, context}) => {
  const checkout = await openAppCheckout(page);
  await captureScreen(page, 'checkout');
  await payInApp(page, 'cancel');
  await captureWhenShown(page, 'Payment not finished', 'checkout-unfinished');
  await payCheckout(checkout, 'decline');
  await captureWhenShown(page, 'Payment declined', 'checkout-declined');

  // The WebView stand-in reads this.
  await page.evaluate(() => {
    Object.defineProperty(navigator, 'onLine', {value: false});
  });
  await pressButton(page, 'Try again');
  await captureWhenShown(page, 'Paystack didn’t load', 'checkout-error');
  await context.setOffline(true);
  await pressButton(page, 'Close');
  await captureWhenShown(page, 'Checking payment…', 'checkout-offline');
});

test('checkout with a slow transfer', async ({page}) => {
  await page.clock.install();
  await overridePayment(page, {isInProgress: true, amountKobo: nineDigitKobo});
  await openAppCheckout(page, {title: longTitle});
  await payInApp(page, 'cancel');
  await captureWhenShown(page, 'Date', 'checkout-checking');
  await page.clock.fastForward('02:00');
  await captureWhenShown(page, 'Not confirmed yet', 'checkout-unconfirmed');
  await page.reload();
  await captureWhenShown(page, 'Payment not confirmed yet', 'checkout-banner');
});

test('checkout of a contribution', async ({page}) => {
  await overridePayment(page, {kind: 'contribution'});
  await openAppCheckout(page);
  await payInApp(page);
  await captureWhenShown(page, 'Thank you!', 'checkout-paid');
});

test('checkout of a refunded payment', async ({page}) => {
  const {host, event} = await openAppCheckout(page);
  await host.post(`/events/${event.id}/cancel`);
  await payInApp(page);
  await captureWhenShown(page, 'Your refund', 'checkout-refunded');
});

test('receipt', async ({page}) => {
  const checkout = await openWebCheckout(page);
  await page.goto(`${checkout.receiptUrl}/return`);
  await captureScreen(page, 'web-payment-checking');
  await page.goto(checkout.receiptUrl);
  await captureScreen(page, 'web-payment-unconfirmed');
  await payCheckout(checkout);
  await page.reload();
  await captureScreen(page, 'web-payment-paid');
});

test('receipt of a declined and then refunded payment', async ({page}) => {
  const checkout = await openWebCheckout(page, {title: longTitle}, longName);
  await payCheckout(checkout, 'decline');
  await payOnWeb(page, 'cancel');
  await captureWhenShown(page, 'Payment declined', 'web-payment-declined');
  await checkout.host.post(`/events/${checkout.event.id}/cancel`);
  await payCheckout(checkout);
  await page.reload();
  await captureScreen(page, 'web-payment-refunded');
});
