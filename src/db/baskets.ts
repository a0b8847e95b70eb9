import * as v from 'valibot';
import type {KeyValueStorage} from '../device/types';
import {openPendingPayment} from './pendingPayments';
import {listKeys, openRecord, type RecordFormat} from './storedRecord';

/** It has the names and the price, which a line still shows after its variant has left the shop. */
const lineSchema = v.object({
  variantId: v.string(),
  productName: v.string(),
  variantName: v.string(),
  priceKobo: v.number(),
  quantity: v.number(),
});

const valuesSchema = v.object({
  lines: v.array(lineSchema),
  buyerName: v.string(),
  buyerPhone: v.string(),
  companyName: v.string(),
  plan: v.picklist(['full', 'part']),
  partAmountKobo: v.string(),
});

export type ChosenLine = v.InferOutput<typeof lineSchema>;
export type BasketValues = v.InferOutput<typeof valuesSchema>;

interface SavedBasket {
  values: BasketValues;
  /** The unpaid checkout that the basket started. */
  paymentId?: string;
}

const basketFormat: RecordFormat<SavedBasket> = {
  version: 1,
  schema: v.object({values: valuesSchema, paymentId: v.optional(v.string())}),
};

function buildKey(userId: string, eventId = ''): string {
  return `basket:${userId}:${eventId}`;
}

export function openBasket(storage: KeyValueStorage, userId: string, eventId: string) {
  const record = openRecord(storage, buildKey(userId, eventId), basketFormat);
  return {
    /** Resolves to undefined once the basket's checkout is no longer pending: it can be paid from Home. */
    async readUnpaid(): Promise<BasketValues | undefined> {
      const {values, paymentId} = (await record.read()) ?? {};
      const isUnpaid = !paymentId || (await openPendingPayment(storage, userId, paymentId).read());
      return isUnpaid ? values : undefined;
    },
    save: (basket: SavedBasket) =>
      basket.values.lines.length > 0 ? record.write(basket) : record.remove(),
  };
}

export async function removeBaskets(storage: KeyValueStorage, userId: string): Promise<void> {
  await storage.removeMany(await listKeys(storage, buildKey(userId)));
}
