import {createHostedEvent, deleteSignInCodes, waitForCode} from './api';
import {buyTickets, createTier} from './tickets';
import {addBankAccount, getWallet, settlePayments} from './wallet';

export const operatorEmail = 'operator@ariya.example';

/** Returns a ticket that its host refunded after withdrawing its money. */
export async function createUnfundedRefund(eventOverrides = {}) {
  const {host, event} = await createHostedEvent(eventOverrides);
  const tier = await createTier(host, event);
  const checkout = await buyTickets(host, tier);
  await settlePayments(host, event);
  await addBankAccount(host, event);
  const {availableKobo} = await getWallet(host, event);
  await host.post('/payouts', {eventId: event.id, amountKobo: availableKobo});
  const {items} = await host.get(`/events/${event.id}/ticket-tiers/${tier.id}/tickets`);
  await host.post(`/events/${event.id}/tickets/${items[0].id}/refund`);
  return {host, event, checkout};
}

/** Completes the sign-in form that `page` shows. */
export async function signInToConsole(page) {
  await deleteSignInCodes(operatorEmail);
  await page.getByLabel('Your email address').fill(operatorEmail);
  await page.getByRole('button', {name: 'Send code'}).click();
  const codeField = page.getByLabel('The code sent to');
  await codeField.waitFor();
  await codeField.fill(await waitForCode(operatorEmail));
  await page.getByRole('button', {name: 'Sign in'}).click();
  await page.getByRole('button', {name: 'Sign out'}).waitFor();
}

/** Gives a reason in the open dialog and submits it. */
export async function confirmAction(page, label, reason) {
  const dialog = page.getByRole('dialog', {name: label});
  await dialog.getByRole('textbox').fill(reason);
  await dialog.getByRole('button', {name: label}).click();
  await page.getByRole('status').waitFor();
}
