import type { ChildProfile, RecordKind } from '../contracts/records';
import { MAX_PROFILES } from '../rules/names';
import { decode } from './format';
import { keyOf, ownerOf, spareKeyOf } from './keys';
import type { KeyValueStore } from './keyValueStore';
import type { RecordGroup } from './recordKinds';

export interface Reading {
  outcome: 'whole' | 'absent' | 'damaged' | 'unreadable' | 'newer';
  /** What was read, or what can stand in for a value that is absent or damaged. */
  data?: unknown;
}

/** One key at a time, because a `multiGet` fails as a whole and can't say which key is at fault. */
function readKey(store: KeyValueStore, kind: RecordKind, key: string): Promise<Reading> {
  return store.getItem(key).then(
    (stored): Reading => (stored === null ? { outcome: 'absent' } : decode(kind, stored)),
    (): Reading => ({ outcome: 'unreadable' }),
  );
}

/** Numbered until a parent names them. Those with most keys come first, as a cut-off deletion may have left a few. */
function childrenOf(keys: readonly string[]): ChildProfile[] {
  const owners = keys.flatMap((key) => ownerOf(key) ?? []);
  const keyCount = (id: string): number => owners.filter((owner) => owner === id).length;
  return [...new Set(owners)]
    .sort((a, b) => keyCount(b) - keyCount(a))
    .slice(0, MAX_PROFILES)
    .map((id, index) => ({ id, name: String(index + 1), avatar: index, createdAt: new Date().toISOString() }));
}

/** A lost list comes back from its copy, or else from the children's keys. */
async function rescueProfiles(store: KeyValueStore, lost: Reading): Promise<Reading> {
  const [copy, keys] = await Promise.all([
    readKey(store, 'profilesCopy', keyOf({ kind: 'profilesCopy' })),
    store.getAllKeys().catch(() => null),
  ]);
  if (copy.outcome === 'whole') return { ...lost, data: copy.data };
  if (copy.outcome === 'unreadable' || !keys) return { outcome: 'unreadable' };
  const children = childrenOf(keys);
  return children.length > 0 ? { outcome: 'damaged', data: children } : lost;
}

export async function readGroup(store: KeyValueStore, group: RecordGroup): Promise<Reading> {
  const reading = await readKey(store, group.kind, keyOf(group));
  const damaged = reading.outcome === 'damaged';
  if (group.kind === 'profiles' && (damaged || reading.outcome === 'absent')) return rescueProfiles(store, reading);
  if (!damaged) return reading;
  const spare = await readKey(store, group.kind, spareKeyOf(group));
  return spare.outcome === 'unreadable' || spare.outcome === 'newer' ? spare : { ...reading, data: spare.data };
}
