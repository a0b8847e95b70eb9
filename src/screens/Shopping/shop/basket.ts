import type {Schemas} from '../../../api/types';
import {i18n} from '../../../locales/i18n';

/** The server's limit on the units of one line. */
const maxLineQuantity = 20;

/** One variant as a buyer can order it now. */
export interface ShopItem {
  variantId: string;
  productName: string;
  variantName: string;
  imageUrl?: string;
  priceKobo: number;
  maxQuantity: number;
  /** Present when `maxQuantity` is 0. */
  unavailableReason?: 'soldOut' | 'reserved' | 'closed' | 'removed';
}

export interface BasketLine extends ShopItem {
  quantity: number;
}

/**
 * With `mayHoldReservation`, reserved units count as available: they can be those of the buyer's
 * abandoned checkout, which the next one takes over. The server refuses them if they are not.
 */
export function listItems(product: Schemas['Product'], mayHoldReservation: boolean): ShopItem[] {
  const isClosed = product.status === 'closed';
  return product.variants.map(variant => {
    const unsoldCount = variant.quantity - variant.sold;
    const maxQuantity =
      mayHoldReservation && !isClosed
        ? Math.min(unsoldCount, maxLineQuantity)
        : variant.maxOrderQuantity;
    const stockReason = unsoldCount > 0 ? 'reserved' : 'soldOut';
    const reason = isClosed ? 'closed' : stockReason;
    return {
      variantId: variant.id,
      productName: product.name,
      variantName: variant.name,
      imageUrl: product.imageUrl,
      priceKobo: variant.priceKobo,
      maxQuantity,
      unavailableReason: maxQuantity === 0 ? reason : undefined,
    };
  });
}

/** Gives each line its current price and stock. A line that left the catalog stays, so the buyer sees it go. */
export function refreshLines(lines: BasketLine[], items: ShopItem[]): BasketLine[] {
  return lines.map(line => {
    const item = items.find(({variantId}) => variantId === line.variantId);
    return item
      ? {...item, quantity: line.quantity}
      : {...line, maxQuantity: 0, unavailableReason: 'removed'};
  });
}

/** A `quantity` of 0 removes the line. */
export function setLineQuantity(
  lines: BasketLine[],
  item: ShopItem,
  quantity: number,
): BasketLine[] {
  const isItem = ({variantId}: BasketLine) => variantId === item.variantId;
  const changedLines = lines.some(isItem)
    ? lines.map(line => (isItem(line) ? {...item, quantity} : line))
    : [...lines, {...item, quantity}];
  return changedLines.filter(line => line.quantity > 0);
}

/** Says why `line` cannot be ordered as it is. */
export function describeShortage(line: BasketLine): string | undefined {
  if (line.unavailableReason) {
    return i18n.t(`shopping.product.${line.unavailableReason}`);
  }
  return line.quantity > line.maxQuantity
    ? i18n.t('shopping.product.fewLeft', {quantity: line.maxQuantity})
    : undefined;
}
