import { countUtf8Bytes } from '../../src/domain/capacity';
import type { KeyValueStorage } from '../../src/services/storage/PlannerRepository';

const ANDROID_READ_LIMIT = 2 * 1024 * 1024;

interface StorageOperation {
  type: 'list' | 'read' | 'write' | 'remove';
  key: string;
}

export interface MemoryStorage extends KeyValueStorage {
  values: Map<string, string>;
  /** One entry per key, because a multi-key write is not atomic on iOS. */
  operations: StorageOperation[];
  shouldFail: (operation: StorageOperation) => boolean;
}

/** AsyncStorage with the strictest behaviour of either platform. */
export function createMemoryStorage(values = new Map<string, string>()): MemoryStorage {
  function recordOperation(type: StorageOperation['type'], key: string): void {
    storage.operations.push({ type, key });
    if (storage.shouldFail({ type, key }))
      throw new Error(`Simulated ${type} failure for "${key}"`);
  }

  function readEntry(key: string): [string, string | null] {
    recordOperation('read', key);
    const value = values.get(key) ?? null;
    // A UTF-16 unit is at most 3 bytes, so shorter values need no encoding.
    const mayExceedLimit = value !== null && value.length * 3 > ANDROID_READ_LIMIT;
    if (mayExceedLimit && countUtf8Bytes(value) > ANDROID_READ_LIMIT) {
      throw new Error(`Row too big to fit into CursorWindow for "${key}"`);
    }
    return [key, value];
  }

  function runAsync<Result>(operation: () => Result): Promise<Result> {
    return Promise.resolve().then(operation);
  }

  const storage: MemoryStorage = {
    values,
    operations: [],
    shouldFail: () => false,
    getAllKeys: () =>
      runAsync(() => {
        recordOperation('list', '');
        return [...values.keys()];
      }),
    multiGet: (keys) => runAsync(() => keys.map(readEntry)),
    multiSet: (entries) =>
      runAsync(() => {
        if (entries.length === 0) throw new Error('multiSet requires at least one entry');
        for (const [key, value] of entries) {
          recordOperation('write', key);
          values.set(key, value);
        }
      }),
    multiRemove: (keys) =>
      runAsync(() => {
        for (const key of keys) {
          recordOperation('remove', key);
          values.delete(key);
        }
      }),
  };
  return storage;
}
