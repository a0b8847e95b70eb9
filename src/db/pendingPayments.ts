import * as v from 'valibot';
import type {KeyValueStorage} from '../device/types';
import {
  listKeys,
  openRecord,
  readRecords,
  type RecordFormat,
  type StoredRecord,
} from './storedRecord';

/** A checkout that the payer has not seen succeed. */
export interface PendingPayment {
  paymentId: string;
  checkoutUrl?: string;
  /** Whether the payer reached the end of Paystack's page. */
  isSubmitted: boolean;
  /** Whether the payer has seen that it was not paid. It can still succeed, and hold a reservation. */
  isDismissed?: boolean;
  /** What it pays for: the id of a tier, fund, item or wallet, or a spray link's slug. */
  productId?: string;
  updatedAt: number;
}

const paymentFormat: RecordFormat<PendingPayment> = {
  version: 1,
  schema: v.object({
    paymentId: v.string(),
    checkoutUrl: v.optional(v.string()),
    isSubmitted: v.boolean(),
    isDismissed: v.optional(v.boolean()),
    productId: v.optional(v.string()),
    updatedAt: v.number(),
  }),
};

const maxAgeMs = 3 * 24 * 60 * 60 * 1000;

function buildKey(userId: string, paymentId = ''): string {
  return `pending-payment:${userId}:${paymentId}`;
}

export function openPendingPayment(
  storage: KeyValueStorage,
  userId: string,
  paymentId: string,
): StoredRecord<PendingPayment> {
  return openRecord(storage, buildKey(userId, paymentId), paymentFormat);
}

/** Returns a user's pending payments, newest first, and deletes the expired and invalid ones. */
export async function listPendingPayments(
  storage: KeyValueStorage,
  userId: string,
): Promise<PendingPayment[]> {
  const {values: payments, invalidKeys} = await readRecords(
    storage,
    buildKey(userId),
    paymentFormat,
  );
  const isExpired = (payment: PendingPayment) => Date.now() - payment.updatedAt > maxAgeMs;

  const expiredKeys = payments.filter(isExpired).map(({paymentId}) => buildKey(userId, paymentId));
  await storage.removeMany([...expiredKeys, ...invalidKeys]);
  return payments
    .filter(payment => !isExpired(payment))
    .sort((first, second) => second.updatedAt - first.updatedAt);
}

export async function removePendingPayments(
  storage: KeyValueStorage,
  userId: string,
): Promise<void> {
  await storage.removeMany(await listKeys(storage, buildKey(userId)));
}
