import fc from 'fast-check';
import { LASTING_KINDS, MERGES } from '../../src/rules/mergeProgress';
import { anyProgress } from '../support/progress';

const merge = (ours, theirs) =>
  Object.fromEntries(LASTING_KINDS.map((kind: string) => [kind, MERGES[kind](ours[kind], theirs[kind])]));
const forAnyPair = (check) => fc.assert(fc.property(anyProgress, anyProgress, check), { seed: 1, numRuns: 300 });

it('changes nothing the second time, or when a child meets their own backup', () => {
  forAnyPair((ours, theirs) => {
    expect(merge(merge(ours, theirs), theirs)).toEqual(merge(ours, theirs));
    expect(merge(ours, ours)).toEqual(ours);
    expect(merge(ours, theirs).minutes).toBe(Math.max(ours.minutes, theirs.minutes));
  });
});

it.each<[string, (record) => number]>([
  ['seen', () => 1],
  ['celebrated', () => 1],
  ['places', () => 1],
  ['path', (day) => -day],
  ['memory', ({ run, step }) => 10 * run + step],
  ['memory', ({ everKnown }) => (everKnown ? 1 : 0)],
  ['days', ({ tries }) => tries],
  ['days', ({ minutes }) => minutes],
  ['lessons', ({ state, lastSlide }) => (state === 'done' ? 99 : lastSlide)],
  ['exercises', ({ bestStars }) => bestStars],
  ['traces', Number],
  ['games', Number],
])('keeps the better of each record in %s', (kind, worth) => {
  forAnyPair((ours, theirs) => {
    for (const id of Object.keys({ ...ours[kind], ...theirs[kind] })) {
      const held = [ours, theirs].flatMap((progress) => progress[kind][id] ?? []);
      expect(worth(merge(ours, theirs)[kind][id])).toBe(Math.max(...held.map((record) => worth(record))));
    }
  });
});
