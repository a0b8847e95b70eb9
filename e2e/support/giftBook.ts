import {fillField, openTile, pressButton} from './app';

/** Records a gift, by default ₦20,000 in cash from Mrs Bello. */
export function recordGift(account, event, overrides = {}) {
  return account.post(`/events/${event.id}/recorded-gifts`, {
    method: 'cash',
    amountKobo: 20_000_00,
    displayName: 'Mrs Bello',
    ...overrides,
  });
}

/** Returns the newest 200 gifts. */
export async function listGifts(account, event) {
  return (await account.get(`/events/${event.id}/gifts?limit=200`)).items;
}

export function openGiftBook(page, account, event) {
  return openTile(page, account, event, 'Gift book');
}

export async function openRecordForm(page, account, event) {
  await openGiftBook(page, account, event);
  await pressButton(page, 'Record a gift');
}

export async function fillEnvelope(page, amount, giverName) {
  await fillField(page, 'Amount', amount);
  await fillField(page, 'From', giverName);
}
