import type { RecordKind, Records } from '../contracts/records';
import { encode, readGroup, type Reading } from '../storage/format';
import type { KeyValueStore } from '../storage/keyValueStore';
import { keyOf, ownerOf, recordKinds, type RecordGroup } from '../storage/recordKinds';
import { createWriteQueue } from '../storage/writeQueue';
import { groupAt, setGroupInMemory, useSaved, type Fault } from './store';

type Edit<Data = unknown> = (data: Data) => Data;

/** Keeps the groups in memory and in storage in step. A group is written only once it has been read. */
export interface Persistence {
  /** Reads the groups that are not loaded yet. */
  load(groups: readonly RecordGroup[]): Promise<void>;
  change<Kind extends RecordKind>(group: RecordGroup<Kind>, edit: Edit<Records[Kind]>): void;
  /** Writes what memory holds, whatever is stored. */
  overwrite(group: RecordGroup): void;
  /** Empties the groups in memory and removes them from storage. */
  erase(groups: readonly RecordGroup[]): void;
  /** Removes the groups of children who are not in the list. */
  sweep(): Promise<void>;
  /** Says whether every change so far is stored. */
  flush(): Promise<boolean>;
  close(): void;
}

export function createPersistence(store: KeyValueStore): Persistence {
  const loaded = new Set<string>();
  /** Edits to groups that are not loaded, to be replayed on what is read. */
  const waiting = new Map<string, Edit[]>();
  let writesFailing = false;
  let closed = false;

  const queue = createWriteQueue(store, (saved) => {
    writesFailing = !saved;
    reportSaving();
  });

  function save(group: RecordGroup, data: unknown): void {
    queue.put(keyOf(group), () => encode(group.kind, data));
  }

  function reportSaving(): void {
    const state = useSaved.getState();
    const saveFailed = writesFailing || state.faults.some((fault) => waiting.has(keyOf(fault)));
    if (saveFailed !== state.saveFailed) useSaved.setState({ saveFailed });
  }

  function setFault(group: RecordGroup, cause: Fault['cause'] | null): void {
    const { faults } = useSaved.getState();
    const others = faults.filter((fault) => keyOf(fault) !== keyOf(group));
    if (cause) useSaved.setState({ faults: [...others, { ...group, cause }] });
    else if (others.length < faults.length) useSaved.setState({ faults: others });
    reportSaving();
  }

  function markLoaded(group: RecordGroup): void {
    loaded.add(keyOf(group));
    waiting.delete(keyOf(group));
    setFault(group, null);
  }

  function close(): void {
    closed = true;
    queue.close();
  }

  function accept(group: RecordGroup, reading: Reading): void {
    const key = keyOf(group);
    // A reset or a second read may have settled the group while this read was under way.
    if (closed || loaded.has(key)) return;
    if (reading.outcome === 'newer') {
      close();
      useSaved.setState({ status: 'newer' });
    } else if (reading.outcome === 'damaged' || reading.outcome === 'unreadable') {
      setFault(group, reading.outcome);
    } else {
      const stored = reading.outcome === 'whole' ? reading.data : recordKinds[group.kind].empty;
      const data = (waiting.get(key) ?? []).reduce((current, edit) => edit(current), stored);
      if (data !== groupAt(group)) setGroupInMemory(group, data);
      markLoaded(group);
      if (data !== stored) save(group, data);
    }
  }

  return {
    async load(groups) {
      const wanted = groups.filter((group) => !loaded.has(keyOf(group)));
      const readings = await Promise.all(wanted.map(async (group) => [group, await readGroup(store, group)] as const));
      readings.forEach(([group, reading]) => accept(group, reading));
    },
    change(group, edit) {
      const key = keyOf(group);
      const before = groupAt(group);
      const after = edit(before);
      if (after !== before) setGroupInMemory(group, after);
      if (!loaded.has(key)) {
        waiting.set(key, [...(waiting.get(key) ?? []), edit as Edit]);
        reportSaving();
      } else if (after !== before) {
        save(group, after);
      }
    },
    overwrite(group) {
      markLoaded(group);
      save(group, groupAt(group));
    },
    erase(groups) {
      for (const group of groups) {
        setGroupInMemory(group, recordKinds[group.kind].empty);
        markLoaded(group);
      }
      queue.remove(groups.map(keyOf));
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
