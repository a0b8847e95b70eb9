import * as v from 'valibot';
import type {ItemStorage} from '../device/types';
import {buildRecordKey, type RecordScope} from './checkInRecords';
import {openRecord, type RecordFormat, type StoredRecord} from './storedRecord';

export interface CheckpointChoice {
  checkpointId: string;
  chosenAtMs: number;
  /** The last checkpoint that a route parameter preselected. */
  presetId?: string;
}

const choiceFormat: RecordFormat<CheckpointChoice> = {
  version: 1,
  schema: v.object({
    checkpointId: v.string(),
    chosenAtMs: v.number(),
    presetId: v.optional(v.string()),
  }),
};

export function openCheckpointChoice(
  storage: ItemStorage,
  scope: RecordScope,
): StoredRecord<CheckpointChoice> {
  return openRecord(storage, buildRecordKey(scope, 'checkpoint'), choiceFormat);
}
