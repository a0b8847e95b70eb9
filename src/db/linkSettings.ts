import * as v from 'valibot';
import type {TcpAddress} from '../device/sockets';
import type {ItemStorage} from '../device/types';
import {buildRecordKey, type RecordScope} from './checkInRecords';
import {openRecord, type RecordFormat, type StoredRecord} from './storedRecord';

export type LinkSettings =
  /** `correctedHost` replaces the address that the phone reports. */
  {role: 'server'; port: number; correctedHost?: string} | {role: 'client'; address: TcpAddress};

const linkFormat: RecordFormat<LinkSettings | undefined> = {
  version: 1,
  schema: v.optional(
    v.variant('role', [
      v.object({
        role: v.literal('server'),
        port: v.number(),
        correctedHost: v.optional(v.string()),
      }),
      v.object({
        role: v.literal('client'),
        address: v.object({host: v.string(), port: v.number()}),
      }),
    ]),
  ),
};

/** The value is undefined while linking is off. */
export function openLinkSettings(
  storage: ItemStorage,
  scope: RecordScope,
): StoredRecord<LinkSettings | undefined> {
  return openRecord(storage, buildRecordKey(scope, 'link'), linkFormat);
}
