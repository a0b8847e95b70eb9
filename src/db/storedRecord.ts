import type {ItemStorage} from '../device/types';

export interface StoredRecord<Value> {
  read(): Promise<Value | undefined>;
  write(value: Value): Promise<void>;
  remove(): Promise<void>;
}

/** The format of every stored value. A release that changes a record migrates it in decodeRecord. */
const formatVersion = 1;

export function encodeRecord(value: unknown): string {
  return JSON.stringify({formatVersion, value});
}

export function decodeRecord<Value>(encoded: string): Value {
  const record = JSON.parse(encoded) as {formatVersion: number; value: Value};
  if (record.formatVersion !== formatVersion) {
    throw new Error(
      `stored record has formatVersion ${record.formatVersion}, expected ${formatVersion}`,
    );
  }
  return record.value;
}

/** Returns typed access to the versioned JSON value under `key`. */
export function openRecord<Value>(storage: ItemStorage, key: string): StoredRecord<Value> {
  return {
    async read() {
      const encoded = await storage.getItem(key);
      return encoded === null ? undefined : decodeRecord<Value>(encoded);
    },
    write: value => storage.setItem(key, encodeRecord(value)),
    remove: () => storage.removeItem(key),
  };
}
