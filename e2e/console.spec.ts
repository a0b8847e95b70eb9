import {expect, test} from '@playwright/test';
import {expectAccessible} from './support/accessibility';
import {publicClient, waitForMessage} from './support/api';
import {
  confirmAction,
  createUnfundedRefund,
  operatorEmail,
  signInToConsole,
} from './support/console';

test('an operator goes from the alert email to a paid refund', async ({page}) => {
  const {event, checkout} = await createUnfundedRefund();
  const alertPattern = new RegExp(`Refund awaiting funds.*${event.id}`, 's');
  const alert = await waitForMessage(operatorEmail, alertPattern);

  await page.goto(alert.links[0]);
  await signInToConsole(page);
  await expectAccessible(page);
  await page.getByRole('button', {name: 'Pay refund'}).click();
  await confirmAction(page, 'Pay refund', 'The host can’t be reached');

  await expect(page.getByRole('row', {name: /Paid an unfunded refund/})).toContainText(
    'The host can’t be reached',
  );
  await expect
    .poll(async () => (await publicClient.get(`/payments/${checkout.paymentId}`)).refunds)
    .toEqual([{amountKobo: 5_000_00, status: 'processed'}]);
});
