import * as v from 'valibot';
import type {DeviceServices, ItemStorage} from '../device/types';
import {listKeys, openRecord, type RecordFormat, type StoredRecord} from './storedRecord';

export type CacheDevice = Pick<DeviceServices, 'storage' | 'secureStorage' | 'crypto'>;

/** One stored read. The caller validates `data` against the response's current schema. */
export interface CachedQuery {
  data: unknown;
  dataUpdatedAt: number;
}

const cachedQueryFormat: RecordFormat<CachedQuery> = {
  version: 1,
  schema: v.object({data: v.unknown(), dataUpdatedAt: v.number()}),
};

const keyPrefix = 'cached-query:';
/** The HMAC serves as a plain hash, so its key is not a secret. */
const hashKeyHex = '00'.repeat(32);
/** Stands in plain storage for an entry that is in the keychain, whose keys cannot be listed. */
const keychainMarker = 'keychain';
/** Matches a non-empty JSON field that grants access: a pass code, a private link or a token. */
const secretFieldPattern =
  /"(passCode|inviteUrl|bigScreenUrl|livestreamUrl|payUrl|whatsAppUrl|\w*[tT]oken)":"[^"]+"/g;
/** A host's lists of people are too large for the keychain, and open without their secret fields. */
const largeListHashPrefixes = [
  '["/events/{id}/guests"',
  '["/events/{id}/message-batches/{batchId}/messages"',
  '["/events/{id}/pledges"',
  '["/events/{id}/ticket-tiers/{tierId}/tickets"',
];
/** Matches the hash of a query without parameters, such as `["/events",{},"pages"]`. */
const emptyInputPattern = /^\["[^"]+",\{\}/;

export function openCachedQuery(
  device: CacheDevice,
  userId: string,
  queryHash: string,
): StoredRecord<CachedQuery> {
  const key = `${keyPrefix}${userId}:${buildEntryId(device, queryHash)}`;
  const isLargeList = largeListHashPrefixes.some(prefix => queryHash.startsWith(prefix));
  const storage: ItemStorage = {
    getItem: () => readEntry(device, key),
    setItem: (_key, json) => writeEntry(device, key, isLargeList ? redactSecrets(json) : json),
    removeItem: () => removeEntries(device, [key]),
  };
  return openRecord(storage, key, cachedQueryFormat);
}

/** Deletes the reads of `userId`, or else everyone's. */
export async function deleteCachedQueries(device: CacheDevice, userId = ''): Promise<void> {
  await removeEntries(device, await listKeys(device.storage, keyPrefix + userId));
}

/**
 * Hashes a query with parameters, because one can be a token. Home's lists have none, so they are
 * restored before the crypto library is loaded.
 */
function buildEntryId({crypto}: CacheDevice, queryHash: string): string {
  const hasParameters = !emptyInputPattern.test(queryHash);
  return hasParameters ? crypto.computeHmacSha256(hashKeyHex, queryHash) : queryHash;
}

function redactSecrets(json: string): string {
  return json.replace(secretFieldPattern, '"$1":""');
}

async function readEntry({storage, secureStorage}: CacheDevice, key: string) {
  const json = await storage.getItem(key);
  return json === keychainMarker ? secureStorage.getItem(key) : json;
}

/** An entry moves to the keychain with its first secret, and stays there. */
async function writeEntry({storage, secureStorage}: CacheDevice, key: string, json: string) {
  const hasSecret = json.search(secretFieldPattern) >= 0;
  if (hasSecret || (await storage.getItem(key)) === keychainMarker) {
    await storage.setItem(key, keychainMarker);
    await secureStorage.setItem(key, json);
  } else {
    await storage.setItem(key, json);
  }
}

async function removeEntries({storage, secureStorage}: CacheDevice, keys: string[]) {
  const entries = await storage.getMany(keys);
  const keychainKeys = keys.filter(key => entries[key] === keychainMarker);
  await Promise.all(keychainKeys.map(key => secureStorage.removeItem(key)));
  await storage.removeMany(keys);
}
