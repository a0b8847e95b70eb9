import * as v from 'valibot';
import type {DeviceServices, KeyValueStorage} from '../device/types';
import {listKeys, openRecord, type RecordFormat} from './storedRecord';

export type CheckInDevice = Pick<DeviceServices, 'storage' | 'secureStorage' | 'crypto'>;

/** Every check-in record belongs to one user at one event. */
export interface RecordScope {
  userId: string;
  eventId: string;
}

export type RecordKind =
  | 'secret'
  | 'signing-key'
  | 'cursor'
  | 'guests'
  | 'order-cursor'
  | 'orders'
  | 'scan'
  | 'queue'
  | 'link'
  | 'checkpoint';

export function buildRecordKey(
  {userId, eventId}: RecordScope,
  kind: RecordKind,
  id: string | number = '',
): string {
  return `check-in:${userId}:${eventId}:${kind}:${id}`;
}

export async function deleteRecords(
  storage: KeyValueStorage,
  scope: RecordScope,
  kind: RecordKind,
): Promise<void> {
  await storage.removeMany(await listKeys(storage, buildRecordKey(scope, kind)));
}

export async function deleteUserRecords(storage: KeyValueStorage, userId: string): Promise<void> {
  await storage.removeMany(await listKeys(storage, `check-in:${userId}:`));
}

/** Returns the events for which `userId` has any record. */
export async function listStoredEventIds(
  storage: KeyValueStorage,
  userId: string,
): Promise<string[]> {
  const prefix = `check-in:${userId}:`;
  const keys = await listKeys(storage, prefix);
  return [...new Set(keys.map(key => key.slice(prefix.length, key.indexOf(':', prefix.length))))];
}

const deviceIdFormat: RecordFormat<string> = {version: 1, schema: v.string()};

/** Returns the id of this installation, which is created on first use. */
export async function getDeviceId({storage, crypto}: CheckInDevice): Promise<string> {
  const record = openRecord(storage, 'device-id', deviceIdFormat);
  const storedId = await record.read();
  if (storedId) {
    return storedId;
  }
  const deviceId = crypto.createUuid();
  await record.write(deviceId);
  return deviceId;
}
