import type {Schemas} from '../../../api/types';
import type {ChosenLine} from '../../../db/baskets';
import {i18n} from '../../../locales/i18n';

/** One variant as a buyer can order it now. */
export interface ShopItem {
  variantId: string;
  productName: string;
  variantName: string;
  imageUrl?: string;
  priceKobo: number;
  maxQuantity: number;
  /** Present when `maxQuantity` is 0. */
  unavailableReason?: 'soldOut' | 'closed' | 'removed';
}

export interface BasketLine extends ShopItem {
  quantity: number;
}

export function listItems(product: Schemas['Product']): ShopItem[] {
  const unavailableReason = product.status === 'closed' ? 'closed' : 'soldOut';
  return product.variants.map(variant => ({
    variantId: variant.id,
    productName: product.name,
    variantName: variant.name,
    imageUrl: product.imageUrl,
    priceKobo: variant.priceKobo,
    maxQuantity: variant.maxOrderQuantity,
    unavailableReason: variant.maxOrderQuantity === 0 ? unavailableReason : undefined,
  }));
}

/** Gives each line its current price and stock. A line that left the catalog stays, so the buyer sees it go. */
export function refreshLines(lines: ChosenLine[], items: ShopItem[]): BasketLine[] {
  return lines.map(line => {
    const item = items.find(({variantId}) => variantId === line.variantId);
    return item
      ? {...item, quantity: line.quantity}
      : {...line, maxQuantity: 0, unavailableReason: 'removed'};
  });
}

/** A `quantity` of 0 removes the line. */
export function setLineQuantity(
  lines: ChosenLine[],
  item: ShopItem,
  quantity: number,
): ChosenLine[] {
  const isItem = ({variantId}: ChosenLine) => variantId === item.variantId;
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
