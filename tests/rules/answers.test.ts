import fc from 'fast-check';
import { NO_TRIES, afterTry, deal, firstTryAt, hintedOption, isRight } from '../../src/rules/answers';
import { seeded } from '../support/random';

const tiles = (word) => {
  const options = [...word].map((label, i) => ({ id: `t${i}`, label }));
  return { type: 'order-letters', promptAr: 'x', options, answer: options.map(({ id }) => id) };
};
const pick = { type: 'choose-one', promptAr: 'x', options: ['a', 'b', 'c', 'd'].map((id) => ({ id })), answer: 'a' };

test('a word with a repeated letter has two right orders', () => {
  expect(isRight(tiles('باب'), ['t2', 't1', 't0'])).toBe(true);
  expect(isRight(tiles('باب'), ['t1', 't0', 't2'])).toBe(false);
});

test('tiles never start solved, and none is lost', () => {
  const random = seeded(3);
  const words = fc
    .array(fc.constantFrom(...'بتا'), { minLength: 2, maxLength: 6 })
    .filter((word) => new Set(word).size > 1);
  fc.assert(
    fc.property(words, (word) => {
      const dealt = deal(tiles(word), random).options.map(({ label }) => label);
      expect(dealt).not.toEqual(word);
      expect([...dealt].sort()).toEqual([...word].sort());
    }),
    { seed: 3, numRuns: 300 },
  );
});

test('the right option lands in every place about equally often', () => {
  const random = seeded(4);
  const places = Array.from({ length: 300 }, () => deal(pick, random).options.findIndex(({ id }) => id === 'a'));
  for (const place of [0, 1, 2, 3]) expect(places.filter((at) => at === place).length).toBeGreaterThan(50);
});

test('only the first tap can be right first time, and taps after the right one change nothing', () => {
  fc.assert(
    fc.property(fc.array(fc.constantFrom('a', 'b', 'c')), (early) => {
      const taps = [...early, 'a', 'b'];
      const tries = taps.reduce((now, tap) => afterTry(now, pick, tap), NO_TRIES);
      expect(tries).toEqual({ solved: true, misses: taps.slice(0, taps.indexOf('a')) });
    }),
    { seed: 4 },
  );
});

test('the answer is hinted after two misses, until it is found', () => {
  const after = (...taps) =>
    hintedOption(
      pick,
      taps.reduce((now, tap) => afterTry(now, pick, tap), NO_TRIES),
    );
  expect([after(), after('b'), after('b', 'c'), after('b', 'c', 'a')]).toEqual([undefined, undefined, 'a', undefined]);
});

test('following the hints spells any word', () => {
  const random = seeded(5);
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...'بتا'), { minLength: 2, maxLength: 6 }), (word) => {
      const question = deal(tiles(word), random);
      const placed = word.reduce(
        (ids) => [...ids, hintedOption(question, { misses: [[], []], solved: false }, ids)],
        [],
      );
      expect([isRight(question, placed), new Set(placed).size]).toEqual([true, word.length]);
    }),
    { seed: 5 },
  );
});

test('a first try counts the different rows that tiles can make', () => {
  const tests = { itemId: 'door', skill: 'read' };
  const choices = (word) => firstTryAt({ ...tiles(word), tests }, ['t0', 't1', 't2'], false).choices;
  expect([choices('باب'), choices('قلم')]).toEqual([3, 6]);
});

test('another vowel of the same letter is not a letter mistaken for itself', () => {
  const options = [
    ['ba', 'baa'],
    ['bu', 'baa'],
    ['ta', 'taa'],
  ].map(([id, itemId]) => ({ id, itemId }));
  const question = { ...pick, options, answer: 'ba', tests: { itemId: 'baa', skill: 'sounds' } };
  expect(['ba', 'bu', 'ta'].map((id) => firstTryAt(question, id, false).mistakenFor)).toEqual([
    undefined,
    undefined,
    'taa',
  ]);
  expect(firstTryAt(pick, 'a', false)).toBeUndefined();
});
