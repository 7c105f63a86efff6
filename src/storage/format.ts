import * as v from 'valibot';
import type { RecordKind } from '../contracts/records';
import type { KeyValueStore } from './keyValueStore';
import { keyOf, recordKinds, type Slot } from './recordKinds';

/** Every stored value carries this, so that a release can tell a later release's data from damage. */
const FORMAT = 1;

const envelopeSchema = v.object({ format: v.number(), data: v.optional(v.unknown()) });

export type Reading = { outcome: 'whole'; data: unknown } | { outcome: 'absent' | 'damaged' | 'unreadable' | 'newer' };

export function encode(data: unknown): string {
  return JSON.stringify({ format: FORMAT, data });
}

function decode(kind: RecordKind, stored: string): Reading {
  try {
    const { format, data } = v.parse(envelopeSchema, JSON.parse(stored));
    if (format > FORMAT) return { outcome: 'newer' };
    return format === FORMAT && v.is(recordKinds[kind].schema, data)
      ? { outcome: 'whole', data }
      : { outcome: 'damaged' };
  } catch {
    return { outcome: 'damaged' };
  }
}

/** One key at a time, because a `multiGet` fails as a whole and can't say which key is at fault. */
export function readSlot(store: KeyValueStore, slot: Slot): Promise<Reading> {
  return store.getItem(keyOf(slot)).then(
    (stored): Reading => (stored === null ? { outcome: 'absent' } : decode(slot.kind, stored)),
    (): Reading => ({ outcome: 'unreadable' }),
  );
}
