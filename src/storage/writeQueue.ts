import { keyOf } from './keys';
import type { KeyValueStore } from './keyValueStore';

const RETRY_MS = 5000;
const REMOVED = Symbol('removed');

type Unsaved = (() => string) | typeof REMOVED;

/**
 * Written first, and nothing follows while they fail. So progress is never stored for a child whom
 * the list lacks, and never removed for one whom it still holds.
 */
const LIST_KEYS = [keyOf({ kind: 'profiles' }), keyOf({ kind: 'profilesCopy' })];

export interface WriteQueue {
  /** `encode` is called only if the value is still the newest when its turn comes. */
  put(key: string, encode: () => string): void;
  remove(keys: readonly string[]): void;
  /** Tries now, and says whether everything queued has reached the store. */
  flush(): Promise<boolean>;
  /** Starts no further write. */
  close(): void;
}

/** Keeps the newest unsaved value of each key, and has one call to the store under way at a time. */
export function createWriteQueue(store: KeyValueStore, onOutcome: (saved: boolean) => void): WriteQueue {
  const unsaved = new Map<string, Unsaved>();
  let draining: Promise<boolean> | null = null;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let closed = false;

  async function attempt(keys: string[], data: Unsaved, call: () => Promise<void>): Promise<boolean> {
    if (closed) return false;
    try {
      await call();
    } catch {
      return false;
    }
    keys.filter((key) => unsaved.get(key) === data).forEach((key) => unsaved.delete(key));
    return true;
  }

  async function writeBatch(batch: ReadonlyMap<string, Unsaved>): Promise<boolean> {
    const write = async (key: string): Promise<boolean> => {
      const encode = batch.get(key);
      return typeof encode !== 'function' || attempt([key], encode, () => store.setItem(key, encode()));
    };

    for (const key of LIST_KEYS) {
      if (!(await write(key))) return false;
    }
    const others = [...batch.keys()].filter((key) => !LIST_KEYS.includes(key));
    const removed = others.filter((key) => batch.get(key) === REMOVED);
    // Removals go before the rest, since they may free the room that it needs.
    let saved = removed.length === 0 || (await attempt(removed, REMOVED, () => store.multiRemove(removed)));
    for (const key of others) {
      if (!(await write(key))) saved = false;
    }
    return saved;
  }

  async function drain(): Promise<boolean> {
    clearTimeout(retry);
    let saved = true;
    while (saved && unsaved.size > 0) saved = await writeBatch(new Map(unsaved));
    draining = null;
    if (closed) return saved;
    if (!saved) retry = setTimeout(flush, RETRY_MS);
    onOutcome(saved);
    return saved;
  }

  function flush(): Promise<boolean> {
    // Starting a tick later puts all the changes of one action into one batch.
    draining ??= Promise.resolve().then(drain);
    return draining;
  }

  return {
    put(key, encode) {
      unsaved.set(key, encode);
      void flush();
    },
    remove(keys) {
      keys.forEach((key) => unsaved.set(key, REMOVED));
      void flush();
    },
    flush,
    close() {
      closed = true;
      clearTimeout(retry);
    },
  };
}
