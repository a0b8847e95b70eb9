import {expect} from '@playwright/test';
import {toolsUrl} from './addresses';

export function getWallet(host, event) {
  return host.get(`/events/${event.id}/wallet`);
}

/** Settles every payment at the fake Paystack, and waits until those of `event` are available. */
export async function settlePayments(host, event) {
  await fetch(`${toolsUrl}/paystack/controls/settle`, {method: 'POST'});
  await expect.poll(async () => (await getWallet(host, event)).pendingKobo).toBe(0);
}

export function openDispute({checkoutUrl}) {
  return fetch(`${toolsUrl}/paystack/controls/dispute`, {
    method: 'POST',
    body: new URLSearchParams({checkoutUrl}),
  });
}

export function addBankAccount(host, event, accountNumber = '0123454821') {
  return host.put(`/events/${event.id}/bank-account`, {bankCode: '058', accountNumber});
}

/** The fake Paystack reverses every transfer to this account. */
export const reversingAccountNumber = '9999999999';

/** The fake Paystack fails the first refund of each payment by this payer. */
export const failingRefundEmail = 'refund-fails@example.com';
