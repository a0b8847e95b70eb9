import type {KeyValueStorage} from '../../src/device/types';

/** Uses sessionStorage, so each browser tab is a phone of its own and a reload is an app restart. */
export function createStorage(prefix: string): KeyValueStorage {
  const readValue = (key: string) => sessionStorage.getItem(prefix + key);
  const writeValue = (key: string, value: string) => sessionStorage.setItem(prefix + key, value);
  const removeValue = (key: string) => sessionStorage.removeItem(prefix + key);
  return {
    getItem: async key => readValue(key),
    setItem: async (key, value) => writeValue(key, value),
    removeItem: async key => removeValue(key),
    getAllKeys: async () =>
      Object.keys(sessionStorage)
        .filter(key => key.startsWith(prefix))
        .map(key => key.slice(prefix.length)),
    getMany: async keys => Object.fromEntries(keys.map(key => [key, readValue(key)])),
    setMany: async entries =>
      Object.entries(entries).forEach(([key, value]) => writeValue(key, value)),
    removeMany: async keys => keys.forEach(removeValue),
  };
}
