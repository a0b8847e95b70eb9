import * as v from 'valibot';
import type {ItemStorage, KeyValueStorage} from '../device/types';

/** How one kind of record is stored. A change that older values fail needs a new version. */
export interface RecordFormat<Value> {
  version: number;
  schema: v.GenericSchema<Value>;
  /** `migrations[n]` converts a value of version n - 1 to version n. It may throw. */
  migrations?: Record<number, (value: unknown) => unknown>;
}

export interface StoredRecord<Value> {
  /** Resolves to undefined when the record is missing or invalid. */
  read(): Promise<Value | undefined>;
  write(value: Value): Promise<void>;
  remove(): Promise<void>;
}

const envelopeSchema = v.object({formatVersion: v.number(), value: v.optional(v.unknown())});

export function encodeRecord<Value>(format: RecordFormat<Value>, value: Value): string {
  return JSON.stringify({formatVersion: format.version, value});
}

/** Migrates and validates `encoded`. Returns undefined when it is invalid or of a later version. */
export function decodeRecord<Value>(
  format: RecordFormat<Value>,
  encoded: string,
): Value | undefined {
  try {
    const envelope = v.parse(envelopeSchema, JSON.parse(encoded));
    let {value} = envelope;
    for (let version = envelope.formatVersion + 1; version <= format.version; version++) {
      value = format.migrations?.[version]?.(value);
    }
    return envelope.formatVersion <= format.version && v.is(format.schema, value)
      ? value
      : undefined;
  } catch {
    return undefined;
  }
}

/** Returns typed access to the record under `key`. */
export function openRecord<Value>(
  storage: ItemStorage,
  key: string,
  format: RecordFormat<Value>,
): StoredRecord<Value> {
  return {
    async read() {
      const encoded = await storage.getItem(key);
      return encoded === null ? undefined : decodeRecord(format, encoded);
    },
    write: value => storage.setItem(key, encodeRecord(format, value)),
    remove: () => storage.removeItem(key),
  };
}

/** Reads every record whose key starts with `prefix`, in no particular order. */
export async function readRecords<Value>(
  storage: KeyValueStorage,
  prefix: string,
  format: RecordFormat<Value>,
): Promise<{values: Value[]; invalidKeys: string[]}> {
  const entries = await storage.getMany(await listKeys(storage, prefix));
  const values: Value[] = [];
  const invalidKeys: string[] = [];
  for (const [key, encoded] of Object.entries(entries)) {
    if (encoded === null) {
      continue;
    }
    const value = decodeRecord(format, encoded);
    if (value === undefined) {
      invalidKeys.push(key);
    } else {
      values.push(value);
    }
  }
  return {values, invalidKeys};
}

export async function listKeys(storage: KeyValueStorage, prefix: string): Promise<string[]> {
  const keys = await storage.getAllKeys();
  return keys.filter(key => key.startsWith(prefix));
}

/** Returns the schema of an API enum. It accepts any string, since a newer server may add values. */
export function createOpenEnumSchema<Value extends string>(): v.GenericSchema<Value> {
  return v.custom<Value>(value => typeof value === 'string');
}
