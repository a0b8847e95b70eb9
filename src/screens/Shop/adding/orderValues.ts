import type {Schemas} from '../../../api/types';
import {requireKobo} from '../../../utils/money';

/** The chosen number of units, by variant id. */
export type Quantities = Record<string, number>;

export interface OrderValues {
  buyerName: string;
  /** Empty unless the buyer was chosen from the guest list. */
  guestId: string;
  buyerPhone: string;
  payerEmail: string;
  quantities: Quantities;
  method: Schemas['RecordedPaymentInput']['method'] | 'none';
  amountKobo: string;
}

export const emptyOrderValues: OrderValues = {
  buyerName: '',
  guestId: '',
  buyerPhone: '',
  payerEmail: '',
  quantities: {},
  method: 'none',
  amountKobo: '',
};

export function computeTotalKobo(products: Schemas['Product'][], quantities: Quantities): number {
  return products
    .flatMap(product => product.variants)
    .reduce((sum, {id, priceKobo}) => sum + priceKobo * (quantities[id] ?? 0), 0);
}

export function convertToOrderInput({
  quantities,
  method,
  amountKobo,
  ...buyer
}: OrderValues): Schemas['ManualShopOrderInput'] {
  return {
    ...buyer,
    guestId: buyer.guestId || undefined,
    lines: Object.entries(quantities)
      .map(([variantId, quantity]) => ({variantId, quantity}))
      .filter(line => line.quantity > 0),
    payment: method === 'none' ? undefined : {method, amountKobo: requireKobo(amountKobo)},
  };
}
