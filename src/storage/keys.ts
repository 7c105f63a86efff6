import type { RecordGroup } from './recordKinds';

/** In a browser, other apps on the same origin share the store. */
const PREFIX = 'hurufi';

export function keyOf({ kind, childId }: RecordGroup): string {
  return childId === undefined ? `${PREFIX}:${kind}` : `${PREFIX}:${kind}:${childId}`;
}

/** Where a group is saved while its own key holds damage, which only a parent may overwrite. */
export function spareKeyOf(group: RecordGroup): string {
  return keyOf(group).replace(':', ':spare-');
}

/** The child whose group is stored under `key`, if it is a child's key of ours. */
export function ownerOf(key: string): string | undefined {
  const [prefix, , childId] = key.split(':');
  return prefix === PREFIX ? childId : undefined;
}
