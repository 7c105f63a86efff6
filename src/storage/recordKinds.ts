import * as v from 'valibot';
import type { DeviceRecords, Progress, RecordKind, Records } from '../contracts/records';
import { todayLessonSchema } from '../contracts/today';
import { GAPS } from '../rules/memory';
import { tracesToLetterIds, wordsToMemory, type Migration } from './migrations';
import { avatar, byId, count, stars, text } from './schemas';

interface KindRules<Data> {
  schema: v.GenericSchema<unknown, Data>;
  empty: Data;
  /** From format 1 onward. A kind's format is one more than its number of migrations. */
  migrations?: Migration[];
}

type Table<Groups> = { [Kind in keyof Groups]: KindRules<Groups[Kind]> };

const day = v.number();
const minutes = v.pipe(v.number(), v.finite(), v.minValue(0));
const memoryRecord = v.object({
  step: v.pipe(count, v.maxValue(GAPS.length - 1)),
  due: v.nullable(day),
  run: count,
  askedOn: v.optional(day),
  missedOn: v.optional(day),
  everKnown: v.optional(v.literal(true)),
  mistakenFor: v.optional(text),
});

const profileList = {
  schema: v.array(v.object({ id: text, name: text, avatar, createdAt: text })),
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
  places: { schema: byId(text), empty: {} },
  memory: { schema: byId(memoryRecord), empty: {}, migrations: [wordsToMemory] },
  days: { schema: byId(v.object({ minutes, tries: count, right: count })), empty: {} },
  path: { schema: byId(day), empty: {} },
  today: { schema: todayLessonSchema, empty: { day: null, steps: [], at: 0 } },
  celebrated: { schema: byId(text), empty: {} },
  lessons: { schema: byId(v.object({ state: v.picklist(['started', 'done']), lastSlide: count })), empty: {} },
  exercises: { schema: byId(v.object({ bestStars: stars, attempts: count, lastScore: v.number() })), empty: {} },
  traces: { schema: byId(stars), empty: {}, migrations: [tracesToLetterIds] },
  games: { schema: byId(count), empty: {} },
  minutes: { schema: minutes, empty: 0 },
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
export interface RecordGroup<Kind extends RecordKind = RecordKind> {
  kind: Kind;
  childId?: string;
}

export const deviceGroups: RecordGroup[] = Object.keys(deviceKinds).map((kind) => ({ kind: kind as RecordKind }));

export function childGroups(childId: string): RecordGroup<keyof Progress>[] {
  return Object.keys(childKinds).map((kind) => ({ kind: kind as keyof Progress, childId }));
}
