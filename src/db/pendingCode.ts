import * as v from 'valibot';
import type {Schemas} from '../api/types';
import type {ItemStorage} from '../device/types';
import {openRecord, type RecordFormat, type StoredRecord} from './storedRecord';

/** A code that was sent and not yet entered. Its digits are never stored. */
export interface PendingCode {
  contact: Schemas['Contact'];
  sentAt: number;
}

const pendingCodeFormat: RecordFormat<PendingCode> = {
  version: 1,
  schema: v.object({
    contact: v.object({phone: v.optional(v.string()), email: v.optional(v.string())}),
    sentAt: v.number(),
  }),
};

/** Without `userId`, the code is for signing in. */
export function openPendingCode(storage: ItemStorage, userId = ''): StoredRecord<PendingCode> {
  return openRecord(storage, `pending-code:${userId}`, pendingCodeFormat);
}
