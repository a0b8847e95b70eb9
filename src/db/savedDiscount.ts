import * as v from 'valibot';
import type {ItemStorage} from '../device/types';
import {openRecord, type RecordFormat, type StoredRecord} from './storedRecord';

/** The discount code that a user last entered or opened by its link. */
export interface SavedDiscount {
  eventId: string;
  token: string;
}

const discountFormat: RecordFormat<SavedDiscount> = {
  version: 1,
  schema: v.object({eventId: v.string(), token: v.string()}),
};

export function openSavedDiscount(
  secureStorage: ItemStorage,
  userId: string,
): StoredRecord<SavedDiscount> {
  return openRecord(secureStorage, `saved-discount:${userId}`, discountFormat);
}
