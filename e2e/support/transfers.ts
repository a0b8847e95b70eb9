import {expect} from '@playwright/test';
import {toolsUrl} from './addresses';
import {addBankAccount} from './wallet';

/** Switches on gifts by bank transfer, and returns the account number once it exists. */
export async function openTransferAccount(host, eventId) {
  const path = `/events/${eventId}/transfer-account`;
  await addBankAccount(host, {id: eventId});
  await host.put(path, {enabled: true});
  await expect.poll(async () => (await host.get(path)).status).toBe('active');
  return (await host.get(path)).accountNumber;
}

/** Sends `{amountKobo, senderName, paidAt?}` at the fake Paystack, and returns its reference once it counts. */
export async function sendTransfer(accountNumber, transfer) {
  const paidAt = transfer.paidAt ? new Date(transfer.paidAt).toISOString() : '';
  const response = await fetch(`${toolsUrl}/paystack/controls/transfer`, {
    method: 'POST',
    body: new URLSearchParams({accountNumber, ...transfer, paidAt}),
  });
  const text = await response.text();
  if (!response.ok) {
    throw new Error(`The transfer to ${accountNumber} returned ${response.status}: ${text}`);
  }
  return text;
}
