import type { RecordKind, Records } from '../contracts/records';
import { readSlot, type Reading } from '../storage/format';
import type { KeyValueStore } from '../storage/keyValueStore';
import { keyOf, ownerOf, recordKinds, type Slot } from '../storage/recordKinds';
import { createWriteQueue } from '../storage/writeQueue';
import { groupAt, showGroup, useSaved, type Fault } from './store';

type Edit<Data = unknown> = (data: Data) => Data;

/** Keeps the groups in memory and in storage in step. A group is written only once it has been read. */
export interface Ledger {
  /** Reads the groups that are not loaded yet. */
  load(slots: readonly Slot[]): Promise<void>;
  change<Kind extends RecordKind>(slot: Slot<Kind>, edit: Edit<Records[Kind]>): void;
  /** Writes what memory holds, whatever is stored. */
  overwrite(slot: Slot): void;
  /** Empties the groups in memory and removes them from storage. */
  erase(slots: readonly Slot[]): void;
  /** Removes the groups of children who are not in the list. */
  sweep(): Promise<void>;
  /** Says whether every change so far is stored. */
  flush(): Promise<boolean>;
  close(): void;
}

export function createLedger(store: KeyValueStore): Ledger {
  const loaded = new Set<string>();
  /** Edits to groups that are not loaded, to be replayed on what is read. */
  const waiting = new Map<string, Edit[]>();
  let writesFailing = false;
  let closed = false;

  const queue = createWriteQueue(store, (saved) => {
    writesFailing = !saved;
    reportSaving();
  });

  function reportSaving(): void {
    const state = useSaved.getState();
    const saveFailed = writesFailing || state.faults.some((fault) => waiting.has(keyOf(fault)));
    if (saveFailed !== state.saveFailed) useSaved.setState({ saveFailed });
  }

  function setFault(slot: Slot, cause: Fault['cause'] | null): void {
    const { faults } = useSaved.getState();
    const others = faults.filter((fault) => keyOf(fault) !== keyOf(slot));
    if (cause) useSaved.setState({ faults: [...others, { ...slot, cause }] });
    else if (others.length < faults.length) useSaved.setState({ faults: others });
    reportSaving();
  }

  function markLoaded(slot: Slot): void {
    loaded.add(keyOf(slot));
    waiting.delete(keyOf(slot));
    setFault(slot, null);
  }

  function close(): void {
    closed = true;
    queue.close();
  }

  function accept(slot: Slot, reading: Reading): void {
    const key = keyOf(slot);
    // A reset or a second read may have settled the group while this read was under way.
    if (closed || loaded.has(key)) return;
    if (reading.outcome === 'newer') {
      close();
      useSaved.setState({ status: 'newer' });
    } else if (reading.outcome === 'damaged' || reading.outcome === 'unreadable') {
      setFault(slot, reading.outcome);
    } else {
      const stored = reading.outcome === 'whole' ? reading.data : recordKinds[slot.kind].empty;
      const data = (waiting.get(key) ?? []).reduce((current, edit) => edit(current), stored);
      if (data !== groupAt(slot)) showGroup(slot, data);
      markLoaded(slot);
      if (data !== stored) queue.put(key, data);
    }
  }

  return {
    async load(slots) {
      const wanted = slots.filter((slot) => !loaded.has(keyOf(slot)));
      const readings = await Promise.all(wanted.map(async (slot) => [slot, await readSlot(store, slot)] as const));
      readings.forEach(([slot, reading]) => accept(slot, reading));
    },
    change(slot, edit) {
      const key = keyOf(slot);
      const before = groupAt(slot);
      const after = edit(before);
      if (after !== before) showGroup(slot, after);
      if (!loaded.has(key)) {
        waiting.set(key, [...(waiting.get(key) ?? []), edit as Edit]);
        reportSaving();
      } else if (after !== before) {
        queue.put(key, after);
      }
    },
    overwrite(slot) {
      markLoaded(slot);
      queue.put(keyOf(slot), groupAt(slot));
    },
    erase(slots) {
      for (const slot of slots) {
        showGroup(slot, recordKinds[slot.kind].empty);
        markLoaded(slot);
      }
      queue.remove(slots.map(keyOf));
    },
    async sweep() {
      // Orphans harm nothing, so after a failure they can wait for the next launch.
      const keys = await store.getAllKeys().catch(() => []);
      const { profiles } = useSaved.getState();
      if (closed || !loaded.has('profiles')) return;
      const children = new Set([undefined, ...profiles.map(({ id }) => id)]);
      queue.remove(keys.filter((key) => !children.has(ownerOf(key))));
    },
    flush: async () => (await queue.flush()) && waiting.size === 0,
    close,
  };
}
