import type {KeyValueStorage} from '../device/types';
import {decodeRecord, openRecord, type StoredRecord} from './storedRecord';

/** A checkout whose outcome the payer has not seen. */
export interface PendingPayment {
  paymentId: string;
  checkoutUrl?: string;
  /** Whether the payer reached the end of Paystack's page. */
  isSubmitted: boolean;
  updatedAt: number;
}

const maxAgeMs = 3 * 24 * 60 * 60 * 1000;

function buildKey(userId: string, paymentId = ''): string {
  return `pending-payment:${userId}:${paymentId}`;
}

export function openPendingPayment(
  storage: KeyValueStorage,
  userId: string,
  paymentId: string,
): StoredRecord<PendingPayment> {
  return openRecord(storage, buildKey(userId, paymentId));
}

/** Returns a user's pending payments, newest first, and deletes the expired ones. */
export async function listPendingPayments(
  storage: KeyValueStorage,
  userId: string,
): Promise<PendingPayment[]> {
  const keys = (await storage.getAllKeys()).filter(key => key.startsWith(buildKey(userId)));
  const payments = Object.values(await storage.getMany(keys))
    .filter(encoded => encoded !== null)
    .map(encoded => decodeRecord<PendingPayment>(encoded));
  const isExpired = (payment: PendingPayment) => Date.now() - payment.updatedAt > maxAgeMs;

  await storage.removeMany(
    payments.filter(isExpired).map(({paymentId}) => buildKey(userId, paymentId)),
  );
  return payments
    .filter(payment => !isExpired(payment))
    .sort((first, second) => second.updatedAt - first.updatedAt);
}
