import * as v from 'valibot';
import type { DeviceRecords, Progress, RecordKind, Records } from '../contracts/records';
import { AVATAR_COUNT } from '../rules/names';

type Table<Groups> = { [Kind in keyof Groups]: { schema: v.GenericSchema<Groups[Kind]>; empty: Groups[Kind] } };

const text = v.string();
const count = v.pipe(v.number(), v.integer(), v.minValue(0));
const stars = v.picklist([0, 1, 2, 3]);

/** valibot takes an array for a record, which would let `[]` pass for any group. */
function byId<Value>(value: v.GenericSchema<Value>): v.GenericSchema<Record<string, Value>> {
  return v.pipe(
    v.custom<Record<string, Value>>((input) => !Array.isArray(input)),
    v.record(text, value),
  );
}

const profileList = {
  schema: v.array(
    v.object({ id: text, name: text, avatar: v.pipe(count, v.maxValue(AVATAR_COUNT - 1)), createdAt: text }),
  ),
  empty: [],
};

const deviceKinds: Table<DeviceRecords> = {
  profiles: profileList,
  profilesCopy: profileList,
  settings: {
    schema: v.object({
      soundOn: v.boolean(),
      narrationRate: v.picklist([0.8, 1, 1.2]),
      numerals: v.picklist(['arabic', 'western']),
      crashReports: v.boolean(),
      activeChildId: v.nullable(text),
    }),
    empty: { soundOn: true, narrationRate: 1, numerals: 'arabic', crashReports: false, activeChildId: null },
  },
  gate: {
    schema: v.object({ wrongInARow: count, lockedAt: v.nullable(v.number()) }),
    empty: { wrongInARow: 0, lockedAt: null },
  },
  crashes: { schema: v.array(v.object({ at: text, message: text })), empty: [] },
};

const childKinds: Table<Progress> = {
  seen: { schema: byId(text), empty: {} },
  words: { schema: byId(v.object({ askedAt: text, missed: v.boolean(), rightDays: v.array(text) })), empty: {} },
  celebrated: { schema: byId(text), empty: {} },
  lessons: { schema: byId(v.object({ state: v.picklist(['started', 'done']), lastSlide: count })), empty: {} },
  exercises: { schema: byId(v.object({ bestStars: stars, attempts: count, lastScore: v.number() })), empty: {} },
  traces: { schema: byId(stars), empty: {} },
  games: { schema: byId(count), empty: {} },
  minutes: { schema: v.pipe(v.number(), v.finite(), v.minValue(0)), empty: 0 },
};

/** Every kind of record. Loading, resetting and deleting all walk this table, so none can miss one. */
export const recordKinds: Table<Records> = { ...deviceKinds, ...childKinds };

function emptyGroups<Groups>(table: Table<Groups>): Groups {
  const kinds = Object.keys(table) as (keyof Groups)[];
  return Object.fromEntries(kinds.map((kind) => [kind, table[kind].empty])) as Groups;
}

export const emptyDeviceRecords = emptyGroups(deviceKinds);
export const emptyProgress = emptyGroups(childKinds);

/** Where one record group lives. Only a child's groups have a `childId`. */
export interface Slot<Kind extends RecordKind = RecordKind> {
  kind: Kind;
  childId?: string;
}

export const deviceSlots: Slot[] = Object.keys(deviceKinds).map((kind) => ({ kind: kind as RecordKind }));

export function childSlots(childId: string): Slot[] {
  return Object.keys(childKinds).map((kind) => ({ kind: kind as RecordKind, childId }));
}

export function keyOf({ kind, childId }: Slot): string {
  return childId === undefined ? kind : `${kind}:${childId}`;
}

/** The child whose group is stored under `key`, if it is a child's key. */
export function ownerOf(key: string): string | undefined {
  const [kind = '', childId] = key.split(':');
  return kind in childKinds ? childId : undefined;
}
