import * as v from 'valibot';
import type {Schemas} from '../api/types';
import type {ItemStorage} from '../device/types';
import {openRecord, type RecordFormat, type StoredRecord} from './storedRecord';

export const sessionFormat: RecordFormat<Schemas['Session']> = {
  version: 1,
  schema: v.object({
    token: v.string(),
    user: v.object({
      id: v.string(),
      displayName: v.string(),
      phone: v.optional(v.string()),
      email: v.optional(v.string()),
      createdAt: v.string(),
    }),
  }),
};

export function openSession(secureStorage: ItemStorage): StoredRecord<Schemas['Session']> {
  return openRecord(secureStorage, 'session', sessionFormat);
}
