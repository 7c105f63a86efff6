import * as v from 'valibot';
import type { RecordKind } from '../contracts/records';
import type { KeyValueStore } from './keyValueStore';
import type { Migration } from './migrations';
import { keyOf, recordKinds, type RecordGroup } from './recordKinds';

/** Every stored value carries its kind's format, so that a release can tell a later release's data from damage. */
const envelopeSchema = v.object({
  format: v.pipe(v.number(), v.integer(), v.minValue(1)),
  data: v.optional(v.unknown()),
});

export type Reading = { outcome: 'whole'; data: unknown } | { outcome: 'absent' | 'damaged' | 'unreadable' | 'newer' };

function formatOf(kind: RecordKind): number {
  return (recordKinds[kind].migrations?.length ?? 0) + 1;
}

export function encode(kind: RecordKind, data: unknown): string {
  return JSON.stringify({ format: formatOf(kind), data });
}

function decode(kind: RecordKind, stored: string): Reading {
  try {
    const { format, data } = v.parse(envelopeSchema, JSON.parse(stored));
    if (format > formatOf(kind)) return { outcome: 'newer' };
    const { schema, migrations = [] } = recordKinds[kind];
    const steps: Migration[] = [...migrations.slice(format - 1), schema];
    return { outcome: 'whole', data: steps.reduce((value, step) => v.parse(step, value), data) };
  } catch {
    return { outcome: 'damaged' };
  }
}

/** One key at a time, because a `multiGet` fails as a whole and can't say which key is at fault. */
export function readGroup(store: KeyValueStore, group: RecordGroup): Promise<Reading> {
  return store.getItem(keyOf(group)).then(
    (stored): Reading => (stored === null ? { outcome: 'absent' } : decode(group.kind, stored)),
    (): Reading => ({ outcome: 'unreadable' }),
  );
}
