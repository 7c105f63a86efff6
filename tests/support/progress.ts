import fc from 'fast-check';
import { everythingDone, seededChildId } from '../../scripts/bench/families';
import type { LastingProgress, NamelessChild } from '../../src/contracts/backup';
import { GAPS } from '../../src/rules/memory';
import { seeded } from './random';

const PLAIN = { noNullPrototype: true };
const byId = (value) => fc.dictionary(fc.constantFrom('apple:hear', 'baa:name', 'ball', '20821'), value, PLAIN);
const record = (fields, requiredKeys = Object.keys(fields)) => fc.record(fields, { ...PLAIN, requiredKeys });
const [day, date] = [fc.integer({ min: 20_800, max: 20_803 }), fc.constantFrom('2027-01-02', '2027-01-03')];

export const anyProgress = record({
  seen: byId(date),
  celebrated: byId(date),
  places: byId(fc.string({ unit: 'grapheme' })),
  memory: byId(
    record(
      {
        step: fc.nat(5),
        run: fc.nat(3),
        due: fc.option(day),
        askedOn: day,
        missedOn: day,
        everKnown: fc.constant(true),
        mistakenFor: fc.constant('fig'),
      },
      ['step', 'run', 'due'],
    ),
  ),
  days: byId(record({ minutes: fc.nat(9), tries: fc.nat(9), right: fc.nat(9) })),
  path: byId(day),
  lessons: byId(record({ state: fc.constantFrom('started', 'done'), lastSlide: fc.nat(5) })),
  exercises: byId(record({ bestStars: fc.nat(3), attempts: fc.nat(4), lastScore: fc.constantFrom(0, 2 / 3, 1) })),
  traces: byId(fc.nat(3)),
  games: byId(fc.nat(12)),
  minutes: fc.nat(999).map((seconds) => seconds / 60),
}) as fc.Arbitrary<LastingProgress>;

/** Six children who have done everything. No two records are alike, so they compress worse than real ones. */
export function sixVariedChildren(): NamelessChild[] {
  const [done, random] = [everythingDone(), seeded(1)];
  const below = (count: number) => Math.floor(random() * count);
  const varied = (group, make) => Object.fromEntries(Object.keys(group).map((id) => [id, make()]));
  const itemIds = Object.keys(done.seen);
  const memoryRecord = () => {
    const [step, askedOn] = [below(6), 20_800 + below(75)];
    const missed = below(2) ? { missedOn: askedOn - below(300) } : {};
    const standing = below(10)
      ? { run: 3, everKnown: true }
      : { run: below(3), mistakenFor: itemIds[below(itemIds.length)] };
    return { step, askedOn, due: askedOn + GAPS[step], ...missed, ...standing };
  };
  return Array.from({ length: 6 }, (_, avatar) => ({
    id: seededChildId(avatar),
    avatar,
    progress: {
      ...done,
      seen: varied(done.seen, () => new Date(1.8e12 + below(3e10)).toISOString()),
      memory: varied(done.memory, memoryRecord),
      exercises: varied(done.exercises, () => ({ bestStars: below(4), attempts: below(30), lastScore: below(8) / 7 })),
    },
  }));
}
