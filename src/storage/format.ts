import * as v from 'valibot';
import type { RecordKind } from '../contracts/records';
import type { Migration } from './migrations';
import { recordKinds } from './recordKinds';
import { formatNumber } from './schemas';

/** Every stored value carries its kind's format, so that a release can tell a later release's data from damage. */
const envelopeSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ format: formatNumber, data: v.optional(v.unknown()) }),
);

export type Decoded = { outcome: 'whole'; data: unknown } | { outcome: 'damaged' | 'newer' };

export function formatOf(kind: RecordKind): number {
  return (recordKinds[kind].migrations?.length ?? 0) + 1;
}

export function encode(kind: RecordKind, data: unknown): string {
  return JSON.stringify({ format: formatOf(kind), data });
}

/** Checks data of any format, and brings it up to its kind's present one. */
export function upgrade(kind: RecordKind, format: number, data: unknown): Decoded {
  if (format > formatOf(kind)) return { outcome: 'newer' };
  const { schema, migrations = [] } = recordKinds[kind];
  const steps: Migration[] = [...migrations.slice(format - 1), schema];
  try {
    return { outcome: 'whole', data: steps.reduce((value, step) => v.parse(step, value), data) };
  } catch {
    return { outcome: 'damaged' };
  }
}

export function decode(kind: RecordKind, stored: string): Decoded {
  const { success, output } = v.safeParse(envelopeSchema, stored);
  return success ? upgrade(kind, output.format, output.data) : { outcome: 'damaged' };
}
