import type {Schemas} from '../../api/types';
import type {Tone} from '../../constants/colors';
import {i18n} from '../../locales/i18n';

type Order = Schemas['ShopOrder'];

export const statusTones = {
  pending: 'neutral',
  owing: 'warning',
  paid: 'success',
  collected: 'info',
  cancelled: 'neutral',
} satisfies Record<Schemas['ShopOrderStatus'], Tone>;

/** `variantName` is empty for a product's only variant. */
export function formatItemName(productName: string, variantName: string): string {
  return variantName ? i18n.t('shop.itemName', {productName, variantName}) : productName;
}

export function formatUnits(quantity: number, name: string): string {
  return i18n.t('shop.units', {quantity, name});
}

/** Lists the units that are not refunded. */
export function summarizeLines(lines: Schemas['ShopOrderLine'][], separator = ', '): string {
  return lines
    .filter(line => line.quantity > 0)
    .map(line => formatUnits(line.quantity, formatItemName(line.productName, line.variantName)))
    .join(separator);
}

/** A pending order has no number. */
export function formatOrderNumber({number}: Pick<Order, 'number'>): string {
  return number === undefined
    ? i18n.t('shop.unnumberedOrder')
    : i18n.t('shop.orderNumber', {number});
}

/** An order loses its buyer's name when they delete their account. */
export function getBuyerName(order: Pick<Order, 'buyerName' | 'number'>): string {
  return order.buyerName || formatOrderNumber(order);
}
