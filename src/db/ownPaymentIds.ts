import * as v from 'valibot';
import type {ItemStorage} from '../device/types';
import {openRecord, type RecordFormat} from './storedRecord';

const idsFormat: RecordFormat<string[]> = {version: 1, schema: v.array(v.string())};

/** The most that the server accepts in one request. */
const maxIdCount = 500;

/** The payments that a user started on this phone. Nothing else links them to their anonymous gifts. */
export function openOwnPaymentIds(secureStorage: ItemStorage, userId: string) {
  const record = openRecord(secureStorage, `payment-ids:${userId}`, idsFormat);
  const listIds = async () => (await record.read()) ?? [];
  return {
    listIds,
    addId: async (paymentId: string) =>
      record.write([paymentId, ...(await listIds())].slice(0, maxIdCount)),
    removeAll: record.remove,
  };
}
