import * as v from 'valibot';
import type {ItemStorage} from '../device/types';
import {openRecord, type RecordFormat} from './storedRecord';

const idsFormat: RecordFormat<string[]> = {version: 1, schema: v.array(v.string())};

const maxIdCount = 1000;

/** The hosts' updates that a user has opened on this phone, latest first. */
export function openSeenUpdates(storage: ItemStorage, userId: string) {
  const record = openRecord(storage, `seen-updates:${userId}`, idsFormat);
  const listIds = async () => (await record.read()) ?? [];
  return {
    listIds,
    addIds: async (updateIds: string[]) =>
      record.write([...new Set([...updateIds, ...(await listIds())])].slice(0, maxIdCount)),
    removeAll: record.remove,
  };
}
