import fc from 'fast-check';
import { invitesToExercise, milestone, resumeCard, ringPercent } from '../../src/rules/rings';

const ids = (count, prefix = 'w') => Array.from({ length: count }, (_, i) => `${prefix}${i}`);
const seenOf = (list) => Object.fromEntries(list.map((id) => [id, '2027-01-01T00:00:00.000Z']));

test.each([
  [5, 10, 50],
  [29, 50, 58],
  [2, 3, 66],
  [199, 200, 99],
])('%i of %i is %i%%', (seen, total, percent) => {
  expect(ringPercent(ids(total), seenOf(ids(seen)))).toBe(percent);
});

test('a ring is full only when every card is seen, and ignores cards no longer in the topic', () => {
  fc.assert(
    fc.property(fc.array(fc.boolean(), { minLength: 1, maxLength: 120 }), fc.nat(30), (flags, retired) => {
      const all = ids(flags.length);
      const seen = all.filter((_, i) => flags[i]);
      const percent = ringPercent(all, seenOf([...seen, ...ids(retired, 'retired')]));
      expect(percent).toBe(ringPercent(all, seenOf(seen)));
      expect(percent === 100).toBe(flags.every(Boolean));
    }),
    { seed: 1 },
  );
});

test.each([
  ['where it was left', ['w0', 'w2'], 'w3', 'w3'],
  ['at its first unseen card, with no place kept', ['w0', 'w1', 'w3'], undefined, 'w2'],
  ['at its first unseen card, if the place was retired', ['w0'], 'gone', 'w1'],
  ['where it was left, even when finished', ids(4), 'w2', 'w2'],
  ['from the start, when finished and left at the end', ids(4), 'w3', 'w0'],
])('a topic resumes %s', (_, seen, place, expected) => {
  expect(resumeCard(ids(4), seenOf(seen), place)).toBe(expected);
});

test('the exercise is proposed after every five new cards of a topic, and after its last', () => {
  const counts = Array.from({ length: 12 }, (_, i) => i + 1);
  expect(counts.filter((count) => invitesToExercise(ids(12), seenOf([...ids(count), 'other'])))).toEqual([5, 10, 12]);
});

test('every tenth card is cheered, and a topic once', () => {
  expect([9, 10, 11, 20].map((count) => milestone(ids(30), seenOf(ids(count)), false))).toEqual([
    null,
    'tenth',
    null,
    'tenth',
  ]);
  expect(milestone(ids(7), seenOf(ids(7)), false)).toBe('topic');
  expect(milestone(ids(7), seenOf(ids(7)), true)).toBeNull();
});
