import { setImmediate } from 'node:timers/promises';
import type { KeyValueStore } from '../../src/storage/keyValueStore';

export const FATES = ['lands', 'rejected', 'landsButRejected', 'halfLands'] as const;
export type Fate = (typeof FATES)[number];

interface Call {
  effects: (() => void)[];
  resolve: () => void;
  reject: (error: Error) => void;
}

/** A store whose writes hang until the test decides their fate. */
export function createUnreliableStore(entries: Iterable<[string, string]> = []) {
  const values = new Map(entries);
  const calls: Call[] = [];
  const hang = (effects: Call['effects']) =>
    new Promise<void>((resolve, reject) => calls.push({ effects, resolve, reject }));

  function land({ effects }: Call, fate: Fate): void {
    const share = { lands: 1, landsButRejected: 1, halfLands: 0.5, rejected: 0 }[fate];
    effects.slice(0, Math.floor(effects.length * share)).forEach((effect) => effect());
  }

  const store: KeyValueStore = {
    getItem: async (key) => values.get(key) ?? null,
    getAllKeys: async () => [...values.keys()],
    setItem: (key, value) => hang([() => values.set(key, value)]),
    multiRemove: (keys) => hang(keys.map((key) => () => values.delete(key))),
  };

  /** Answers the newest call first, which would expose writes that overlap. */
  async function answer(fate: Fate): Promise<void> {
    await setImmediate();
    const call = calls.pop();
    if (!call) return;
    land(call, fate);
    if (fate === 'lands') call.resolve();
    else call.reject(new Error('The disk refused'));
    await setImmediate();
  }

  return {
    store,
    values,
    answer,
    async answerAll(): Promise<void> {
      do await answer('lands');
      while (calls.length > 0);
    },
    /** The process dies, and never hears how its last call ended. */
    cutOff: (fate: Fate) => calls.splice(0).forEach((call) => land(call, fate)),
  };
}
