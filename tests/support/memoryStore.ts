import type { KeyValueStore } from '../../src/storage/keyValueStore';

export interface MemoryStore extends KeyValueStore {
  values: Map<string, string>;
  rejectWrites: boolean;
  unreadableKeys: Set<string>;
  /** The most characters that all keys and values may hold together. */
  quota: number;
}

export const sizeOf = (values: Map<string, string>) => [...values].flat().join('').length;

/** The stand-in for AsyncStorage. */
export function createMemoryStore(entries: Iterable<readonly [string, string]> = []): MemoryStore {
  const store: MemoryStore = {
    values: new Map(entries),
    rejectWrites: false,
    unreadableKeys: new Set(),
    quota: Infinity,
    async getItem(key) {
      if (store.unreadableKeys.has(key)) throw new Error(`Cannot read ${key}`);
      return store.values.get(key) ?? null;
    },
    async setItem(key, value) {
      if (store.rejectWrites) throw new Error(`Cannot write ${key}`);
      if (store.quota < Infinity && sizeOf(new Map(store.values).set(key, value)) > store.quota)
        throw new Error('Full');
      store.values.set(key, value);
    },
    async multiRemove(keys) {
      if (store.rejectWrites) throw new Error(`Cannot remove ${keys.join(', ')}`);
      keys.forEach((key) => store.values.delete(key));
    },
    getAllKeys: async () => [...store.values.keys()],
  };
  return store;
}
