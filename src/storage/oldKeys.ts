import type { RecordKind } from '../contracts/records';
import { keyOf, ownerOf } from './keys';
import type { KeyValueStore } from './keyValueStore';

/** Release 1.0 had these kinds, and put no prefix on their keys. */
const DEVICE_KINDS: RecordKind[] = ['profiles', 'profilesCopy', 'settings', 'gate', 'crashes'];
const CHILD_KINDS: Record<string, RecordKind> = {
  seen: 'seen',
  words: 'memory',
  celebrated: 'celebrated',
  lessons: 'lessons',
  exercises: 'exercises',
  traces: 'traces',
  games: 'games',
  minutes: 'minutes',
};

/** A bare name such as `settings` may be another app's, so the value must start as ours do. */
const OUR_VALUE = /^\{\s*"format":\s*\d+,\s*"data":/;

function keyPairs(childId: string | undefined): { oldKey: string; key: string }[] {
  return childId === undefined
    ? DEVICE_KINDS.map((kind) => ({ oldKey: kind, key: keyOf({ kind }) }))
    : Object.entries(CHILD_KINDS).map(([name, kind]) => ({
        oldKey: `${name}:${childId}`,
        key: keyOf({ kind, childId }),
      }));
}

function oldKeyOf(key: string): string | undefined {
  return keyPairs(ownerOf(key)).find((pair) => pair.key === key)?.oldKey;
}

function newKeyOf(oldKey: string): string | undefined {
  return keyPairs(oldKey.split(':').at(1)).find((pair) => pair.oldKey === oldKey)?.key;
}

export interface StoreWithOldKeys extends KeyValueStore {
  /** Whether a read or a listing has met this key's old twin. Writing the key moves it. */
  hasOldKey(key: string): boolean;
}

/** Shows release 1.0's values under our own keys. A new key always wins, so a move can be cut off anywhere. */
export function withOldKeys(store: KeyValueStore): StoreWithOldKeys {
  const oldKeys = new Map<string, string>();

  async function listedAs(storedKey: string): Promise<string> {
    const key = newKeyOf(storedKey);
    if (!key || !OUR_VALUE.test((await store.getItem(storedKey)) ?? '')) return storedKey;
    oldKeys.set(key, storedKey);
    return key;
  }

  return {
    async getItem(key) {
      const [value, oldKey] = [await store.getItem(key), oldKeyOf(key)];
      if (value !== null || !oldKey) return value;
      const old = await store.getItem(oldKey);
      // A key that names one of our children is ours, whatever it holds.
      if (old === null || !(ownerOf(key) || OUR_VALUE.test(old))) return null;
      oldKeys.set(key, oldKey);
      return old;
    },
    async setItem(key, value) {
      const oldKey = oldKeys.get(key);
      if (!oldKey) return store.setItem(key, value);
      try {
        await store.setItem(key, value);
      } catch (error) {
        if ((await store.getItem(key)) !== null) throw error;
        // With no room for two, the value lives on where it is.
        return store.setItem(oldKey, value);
      }
      await store.multiRemove([oldKey]);
      oldKeys.delete(key);
    },
    async multiRemove(keys) {
      // Old keys go first, or a cut could uncover a stale value.
      await store.multiRemove([...keys.flatMap((key) => oldKeyOf(key) ?? []), ...keys]);
      keys.forEach((key) => oldKeys.delete(key));
    },
    getAllKeys: async () => Promise.all((await store.getAllKeys()).map(listedAs)),
    hasOldKey: (key) => oldKeys.has(key),
  };
}
