import type { KeyValueStorage } from '@/services/storage/storage';

export type MemoryKeyValueStorage = KeyValueStorage & { values: Map<string, unknown> };

export function createMemoryKeyValueStorage(): MemoryKeyValueStorage {
  const values = new Map<string, unknown>();

  return {
    values,
    getString: key => {
      const value = values.get(key);
      return typeof value === 'string' ? value : undefined;
    },
    set: (key, value) => {
      values.set(key, value);
    },
    clearAll: () => values.clear(),
  };
}
