import type { KeyValueStorage } from '../../src/services/storage/PlannerRepository';

/** A separate namespace inside `storage`. */
export function createPrefixedStorage(storage: KeyValueStorage, prefix: string): KeyValueStorage {
  const addPrefix = (key: string) => prefix + key;
  const removePrefix = (key: string) => key.slice(prefix.length);
  return {
    getAllKeys: async () =>
      (await storage.getAllKeys()).filter((key) => key.startsWith(prefix)).map(removePrefix),
    multiGet: async (keys) =>
      (await storage.multiGet(keys.map(addPrefix))).map(([key, value]) => [
        removePrefix(key),
        value,
      ]),
    multiSet: (entries) => storage.multiSet(entries.map(([key, value]) => [addPrefix(key), value])),
    multiRemove: (keys) => storage.multiRemove(keys.map(addPrefix)),
  };
}
