import {expect, test} from '@playwright/test';
import {serverUrl} from './support/addresses';
import {publicClient} from './support/api';
import {fillField, getButton, getText, pressButton} from './support/app';
import {openWebCheckout} from './support/checkouts';
import {dropNextResponse} from './support/network';
import {payCheckout, payInApp, payOnWeb} from './support/payments';
import {createPhone} from './support/phones';
import {createEventWithRegistry} from './support/registry';
import {
  createSprayEvent,
  getSprayConfig,
  openBoard,
  openSprayForm,
  paySpray,
} from './support/sprays';

/** Fails the matching requests until the result's `isOver` is set. */
async function startOutage(page, urlPattern) {
  const outage = {failureCount: 0, isOver: false};
  await page.route(urlPattern, route => {
    if (outage.isOver) {
      return route.fallback();
    }
    outage.failureCount += 1;
    return route.abort('connectionreset');
  });
  return outage;
}

test('a payer whose responses are dropped gives once and is told so', async ({page}) => {
  const {host, event} = await createSprayEvent();
  const boardPage = await createPhone(page);
  await openBoard(boardPage, host, event);
  await openSprayForm(page, host, event);
  await dropNextResponse(page, 'POST', /\/sprays$/);
  await pressButton(page, 'Pay ₦1,000');
  await page.getByRole('alert').waitFor();
  await pressButton(page, 'Pay ₦1,000');

  const outage = await startOutage(page, /\/payments\/[\w-]+$/);
  await payInApp(page);
  await getText(page, 'Checking payment…').waitFor();
  await pressButton(page, 'Close');
  await expect(getText(page, 'Payment not confirmed yet')).toBeVisible();
  await expect(getButton(page, 'Pay ₦1,000')).toHaveCount(0);
  outage.isOver = true;

  await expect(getText(page, 'Your payment is confirmed')).toBeVisible();
  await expect(getText(boardPage, `${host.user.displayName} sprayed`)).toBeVisible();
  expect((await getSprayConfig(host, event)).sprayCount).toBe(1);
});

test('an anonymous giver finds the receipt and the notes after a restart', async ({page}) => {
  const {host, event} = await createSprayEvent();
  await openSprayForm(page, host, event);
  await page.getByRole('switch', {name: 'Give anonymously'}).click();
  await pressButton(page, 'Pay ₦1,000');
  await payInApp(page);
  await getText(page, 'Oya, spray!').waitFor();

  await page.reload();
  await page.getByRole('tab', {name: 'Profile'}).click();
  await pressButton(page, /^Your payments/);
  await pressButton(page, /₦1,000 Paid$/);
  await pressButton(page, 'Throw your notes');

  await expect(getText(page, '10 of 10 notes left')).toBeVisible();
});

test('a web page that says "Payment declined" follows a later success', async ({page}) => {
  await page.clock.install();
  const checkout = await openWebCheckout(page);
  await payCheckout(checkout, 'decline');
  await page.goto(checkout.receiptUrl);
  await expect(getText(page, 'Payment declined')).toBeVisible();

  await payCheckout(checkout);
  await page.clock.fastForward('00:15');

  await expect(getText(page, 'Thank you!')).toBeVisible();
});

test('a giver who cancels on the web finds the amount and message', async ({page}) => {
  await page.goto((await createEventWithRegistry()).fundUrl);
  await fillField(page, 'Or enter an amount', '7,500');
  await fillField(page, /^Message/, 'For the sofa');
  await pressButton(page, 'Contribute');

  await payOnWeb(page, 'cancel');
  await page.getByRole('link', {name: 'Back to the event'}).click();
  await page.getByRole('link', {name: /^Contribute/}).click();

  await expect(page.getByLabel('Or enter an amount')).toHaveValue('7,500');
  await expect(page.getByLabel(/^Message/)).toHaveValue('For the sofa');
});

test('notes thrown on the web are sent after an outage of 45 seconds', async ({page}) => {
  const {paymentId} = await paySpray((await createSprayEvent()).config);
  const notesPath = `/payments/${paymentId}/notes`;
  await page.clock.install();
  await page.goto(`${serverUrl}/p/${paymentId}/notes`);
  const outage = await startOutage(page, serverUrl + notesPath);
  const pollAfterRetry = readValue =>
    expect.poll(() => page.clock.fastForward(3000).then(readValue), {intervals: [20]});

  await pressButton(page, 'Spray all');
  await pollAfterRetry(() => outage.failureCount).toBeGreaterThan(15);
  outage.isOver = true;

  await pollAfterRetry(() => publicClient.get(notesPath)).toMatchObject({thrownCount: 10});
});
