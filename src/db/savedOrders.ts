import * as v from 'valibot';
import type {Schemas} from '../api/types';
import type {ItemStorage} from '../device/types';
import {
  createOpenEnumSchema,
  openRecord,
  type RecordFormat,
  type StoredRecord,
} from './storedRecord';

const lineSchema = v.object({
  variantId: v.string(),
  productName: v.string(),
  variantName: v.string(),
  imageUrl: v.optional(v.string()),
  unitPriceKobo: v.number(),
  quantity: v.number(),
  refundedCount: v.number(),
  totalKobo: v.number(),
});

/** The part of a buyer's order that collection needs. It does not grow with the API's response. */
export const orderCopySchema = v.object({
  order: v.object({
    id: v.string(),
    token: v.string(),
    number: v.optional(v.number()),
    status: createOpenEnumSchema<Schemas['ShopOrderStatus']>(),
    buyerName: v.string(),
    lines: v.array(lineSchema),
    totalKobo: v.number(),
    paidKobo: v.number(),
    owedKobo: v.number(),
    collectionCode: v.optional(v.string()),
    collectionUrl: v.optional(v.string()),
    collectedAt: v.optional(v.string()),
  }),
  collectionPoints: v.array(
    v.object({address: v.string(), times: v.string(), productNames: v.array(v.string())}),
  ),
  eventTitle: v.string(),
  themeColor: createOpenEnumSchema<Schemas['ThemeColor']>(),
  coverPattern: createOpenEnumSchema<Schemas['CoverPattern']>(),
});

export type OrderCopy = v.InferOutput<typeof orderCopySchema>;

export interface SavedOrder {
  copy: OrderCopy;
  /** The token of the order, and the ids of the payments through which it was opened. */
  keys: string[];
  updatedAt: number;
}

const ordersFormat: RecordFormat<SavedOrder[]> = {
  version: 1,
  schema: v.array(
    v.object({copy: orderCopySchema, keys: v.array(v.string()), updatedAt: v.number()}),
  ),
};

const maxFinishedOrderCount = 10;

export function openSavedOrders(
  secureStorage: ItemStorage,
  userId: string,
): StoredRecord<SavedOrder[]> {
  return openRecord(secureStorage, `orders:${userId}`, ordersFormat);
}

/** Whether the buyer still has to pay for `order` or to collect it. */
export function isOrderOpen({status}: OrderCopy['order']): boolean {
  return status === 'owing' || status === 'paid';
}

/** Adds `changed` first, or replaces its earlier copy in place. Only finished orders are ever dropped. */
export function mergeSavedOrder(savedOrders: SavedOrder[], changed: SavedOrder): SavedOrder[] {
  const previous = savedOrders.find(({keys}) => keys.includes(changed.copy.order.token));
  const merged = previous
    ? savedOrders.map(saved =>
        saved === previous
          ? {...changed, keys: [...new Set([...saved.keys, ...changed.keys])]}
          : saved,
      )
    : [changed, ...savedOrders];
  const dropped = merged.filter(({copy}) => !isOrderOpen(copy.order)).slice(maxFinishedOrderCount);
  return merged.filter(saved => !dropped.includes(saved));
}
