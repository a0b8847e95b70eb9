import type {DeviceServices, KeyValueStorage} from '../device/types';
import {decodeRecord, openRecord} from './storedRecord';

export type CheckInDevice = Pick<DeviceServices, 'storage' | 'secureStorage' | 'crypto'>;

/** Every check-in record belongs to one user at one event. */
export interface RecordScope {
  userId: string;
  eventId: string;
}

export type RecordKind = 'secret' | 'cursor' | 'guests' | 'scan' | 'queue' | 'link';

export function buildRecordKey(
  {userId, eventId}: RecordScope,
  kind: RecordKind,
  id: string | number = '',
): string {
  return `check-in:${userId}:${eventId}:${kind}:${id}`;
}

/** Returns every record of one kind, in no particular order. */
export async function readRecords<Value>(
  storage: KeyValueStorage,
  scope: RecordScope,
  kind: RecordKind,
): Promise<Value[]> {
  const encodedValues = await storage.getMany(await listKeys(storage, buildRecordKey(scope, kind)));
  return Object.values(encodedValues)
    .filter(encoded => encoded !== null)
    .map(encoded => decodeRecord<Value>(encoded));
}

export async function deleteRecords(
  storage: KeyValueStorage,
  scope: RecordScope,
  kind: RecordKind,
): Promise<void> {
  await storage.removeMany(await listKeys(storage, buildRecordKey(scope, kind)));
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

/** Returns the id of this installation, which is created on first use. */
export async function getDeviceId({storage, crypto}: CheckInDevice): Promise<string> {
  const record = openRecord<string>(storage, 'device-id');
  const storedId = await record.read();
  if (storedId) {
    return storedId;
  }
  const deviceId = crypto.createUuid();
  await record.write(deviceId);
  return deviceId;
}

async function listKeys(storage: KeyValueStorage, prefix: string): Promise<string[]> {
  const keys = await storage.getAllKeys();
  return keys.filter(key => key.startsWith(prefix));
}
