import type { RecordKind, Records } from '../contracts/records';
import { encode } from '../storage/format';
import { keyOf, ownerOf, spareKeyOf } from '../storage/keys';
import type { KeyValueStore } from '../storage/keyValueStore';
import { withOldKeys } from '../storage/oldKeys';
import { readGroup, type Reading } from '../storage/readGroup';
import { childGroups, deviceGroups, recordKinds, type RecordGroup } from '../storage/recordKinds';
import { createWriteQueue } from '../storage/writeQueue';
import { faultOf, groupAt, setGroupInMemory, useSaved, type Fault } from './store';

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
  /** Removes the groups of children who are not in the list, and moves loaded groups off release 1.0's keys. */
  tidy(): Promise<void>;
  /** Says whether every change so far is stored. */
  flush(): Promise<boolean>;
  close(): void;
}

export function createPersistence(deviceStore: KeyValueStore): Persistence {
  const store = withOldKeys(deviceStore);
  const loaded = new Set<string>();
  /** Edits to groups that are not loaded, to be replayed on what is read. */
  const waiting = new Map<string, Edit[]>();
  let writesFailing = false;
  let closed = false;

  const queue = createWriteQueue(store, (saved) => {
    writesFailing = !saved;
    reportSaving();
  });

  function isSound(group: RecordGroup): boolean {
    return loaded.has(keyOf(group)) && !faultOf(group);
  }

  function save(group: RecordGroup, data: unknown): void {
    queue.put(isSound(group) ? keyOf(group) : spareKeyOf(group), () => encode(group.kind, data));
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

  function markLoaded(group: RecordGroup, cause: 'damaged' | null = null): void {
    loaded.add(keyOf(group));
    waiting.delete(keyOf(group));
    setFault(group, cause);
  }

  function close(): void {
    closed = true;
    queue.close();
  }

  function accept(group: RecordGroup, { outcome, data: read }: Reading): void {
    const key = keyOf(group);
    // A reset or a second read may have settled the group while this read was under way.
    if (closed || loaded.has(key)) return;
    if (outcome === 'newer') {
      close();
      useSaved.setState({ status: 'newer' });
    } else if (outcome === 'unreadable') {
      setFault(group, outcome);
    } else {
      const { empty } = recordKinds[group.kind];
      const found: unknown = read ?? empty;
      const data = (waiting.get(key) ?? []).reduce((current, edit) => edit(current), found);
      if (data !== groupAt(group)) setGroupInMemory(group, data);
      markLoaded(group, outcome === 'damaged' ? outcome : null);
      if (data !== (outcome === 'absent' ? empty : found)) save(group, data);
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
      const wasDamaged = faultOf(group)?.cause === 'damaged';
      markLoaded(group);
      save(group, groupAt(group));
      // The spare goes only once what it holds is safe under the group's own key.
      if (wasDamaged) void queue.flush().then((saved) => saved && queue.remove([spareKeyOf(group)]));
    },
    erase(groups) {
      for (const group of groups) {
        setGroupInMemory(group, recordKinds[group.kind].empty);
        markLoaded(group);
      }
      queue.remove(groups.flatMap((group) => [spareKeyOf(group), keyOf(group)]));
    },
    async tidy() {
      // Orphans and old keys harm nothing, so after a failure they can wait for the next launch.
      const keys = await store.getAllKeys().catch(() => []);
      if (closed || !isSound({ kind: 'profiles' })) return;
      const childIds = useSaved.getState().profiles.map(({ id }) => id);
      const owners = new Set([undefined, ...childIds]);
      queue.remove(keys.filter((key) => !owners.has(ownerOf(key))));
      [...deviceGroups, ...childIds.flatMap(childGroups)]
        .filter((group) => isSound(group) && store.hasOldKey(keyOf(group)))
        .forEach((group) => save(group, groupAt(group)));
    },
    flush: async () => (await queue.flush()) && waiting.size === 0,
    close,
  };
}
