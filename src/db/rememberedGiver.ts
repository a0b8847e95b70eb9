import * as v from 'valibot';
import type {ItemStorage} from '../device/types';
import {openRecord, type RecordFormat, type StoredRecord} from './storedRecord';

/** How a user signed their previous gift. */
interface RememberedGiver {
  displayName: string;
  anonymous: boolean;
}

const giverFormat: RecordFormat<RememberedGiver> = {
  version: 1,
  schema: v.object({displayName: v.string(), anonymous: v.boolean()}),
};

export function openRememberedGiver(
  storage: ItemStorage,
  userId: string,
): StoredRecord<RememberedGiver> {
  return openRecord(storage, `giver:${userId}`, giverFormat);
}
