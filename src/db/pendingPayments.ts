import * as v from 'valibot';
import type {KeyValueStorage} from '../device/types';
import {openRecord, readRecords, type RecordFormat, type StoredRecord} from './storedRecord';

/** A checkout whose outcome the payer has not seen. */
export interface PendingPayment {
  paymentId: string;
  checkoutUrl?: string;
  /** Whether the payer reached the end of Paystack's page. */
  isSubmitted: boolean;
  updatedAt: number;
}

const paymentFormat: RecordFormat<PendingPayment> = {
  version: 1,
  schema: v.object({
    paymentId: v.string(),
    checkoutUrl: v.optional(v.string()),
    isSubmitted: v.boolean(),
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
