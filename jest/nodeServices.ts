import {Buffer} from 'buffer';
import {createHmac, randomUUID} from 'crypto';

export const nodeCrypto = {
  createUuid: () => randomUUID(),
  computeHmacSha256: (keyHex, message) =>
    createHmac('sha256', Buffer.from(keyHex, 'hex')).update(message).digest('hex'),
};

export function createMemoryStorage() {
  const values = new Map();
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
