import {Buffer} from 'buffer';
import {createHmac, randomUUID} from 'crypto';
import type {CryptoProvider, KeyValueStorage} from '../src/device/types';

export const nodeCrypto: CryptoProvider = {
  createUuid: () => randomUUID(),
  computeHmacSha256: (keyHex, message) =>
    createHmac('sha256', Buffer.from(keyHex, 'hex')).update(message).digest('hex'),
};

export function createMemoryStorage(): KeyValueStorage & {values: Map<string, string>} {
  const values = new Map<string, string>();
  return {
    values,
    getItem: async key => values.get(key) ?? null,
    setItem: async (key, value) => {
      values.set(key, value);
    },
    removeItem: async key => {
      values.delete(key);
    },
    getAllKeys: async () => [...values.keys()],
    getMany: async keys => Object.fromEntries(keys.map(key => [key, values.get(key) ?? null])),
    setMany: async entries =>
      Object.entries(entries).forEach(([key, value]) => values.set(key, value)),
    removeMany: async keys => keys.forEach(key => values.delete(key)),
  };
}
