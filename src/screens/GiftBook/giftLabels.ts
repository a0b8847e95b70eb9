import type {Schemas} from '../../api/types';
import {i18n} from '../../locales/i18n';
import {formatNaira} from '../../utils/money';
import {formatCount} from '../../utils/text';

type Gift = Schemas['Gift'];

export function isRecorded({status}: Gift): boolean {
  return status === 'recorded' || status === 'voided';
}

export function isCounted({status}: Gift): boolean {
  return status === 'succeeded' || status === 'recorded';
}

export function getGiverName(gift: Gift): string {
  return gift.displayName ?? i18n.t('giftBook.anonymous');
}

export function formatKind(kind: Schemas['GiftKind'], giftStyle: Schemas['GiftStyle']): string {
  return kind === 'spray'
    ? i18n.t('giftBook.kinds.spray', {context: giftStyle})
    : i18n.t(`giftBook.kinds.${kind}`);
}

function prependQuantity(quantity: number, title: string): string {
  return quantity > 1
    ? i18n.t('giftBook.quantityOf', {quantity: formatCount(quantity), title})
    : title;
}

/** Returns "Spray", a fund's title, or "2 × Dinner set". */
export function describePurpose(gift: Gift, giftStyle: Schemas['GiftStyle']): string {
  const title = gift.purposeTitle ?? formatKind(gift.kind, giftStyle);
  return gift.kind === 'registry' ? prependQuantity(gift.quantity, title) : title;
}

/** Returns "50 × Bag of cement" for a recorded item. */
export function describeItem(gift: Gift): string {
  return prependQuantity(gift.quantity, gift.description ?? i18n.t('giftBook.methods.item'));
}

function describeValue(gift: Gift): string {
  const amount = formatNaira(gift.amountKobo);
  switch (gift.method) {
    case 'item':
      return describeItem(gift);
    case 'checkout':
    case 'bank_transfer':
      return amount;
    default:
      return i18n.t(`giftBook.record.values.${gift.method}`, {amount});
  }
}

/** Returns "Mrs Bello, ₦20,000 cash". */
export function summarizeGift(gift: Gift): string {
  return `${getGiverName(gift)}, ${describeValue(gift)}`;
}
