import {createAccount, createPhoneNumber} from './api';
import {openApp, pressButton} from './app';
import {addGuest} from './guests';
import {payCheckout} from './payments';

export function createTier(host, event, overrides = {}) {
  return host.post(`/events/${event.id}/ticket-tiers`, {
    name: 'After-party',
    priceKobo: 5_000_00,
    quantity: 10,
    ...overrides,
  });
}

/** Orders and pays for one ticket, with `overrides` applied. The host may order at any event. */
export async function buyTickets(buyer, tier, overrides = {}) {
  const checkout = await buyer.post('/ticket-orders', {
    tierId: tier.id,
    quantity: 1,
    buyerName: 'Emeka Okafor',
    buyerPhone: createPhoneNumber(),
    ...overrides,
  });
  await payCheckout(checkout);
  return checkout;
}

/** Opens the app as a newly invited guest, and follows the invitation's link named `linkTitle`. */
export async function openAsInvitedGuest(page, host, event, linkTitle) {
  const guest = await createAccount('Chiamaka Nwosu');
  await addGuest(host, event, {phone: guest.phone});
  await openApp(page, guest);
  await pressButton(page, `Reply to ${event.title}`);
  await pressButton(page, new RegExp(`^${linkTitle}`));
}
