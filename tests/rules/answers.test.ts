import fc from 'fast-check';
import { NEW_RUN, afterTry, deal, isRight, nextQuestion } from '../../src/rules/answers';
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

test('only first tries score, however often the child taps', () => {
  fc.assert(
    fc.property(fc.array(fc.array(fc.constantFrom('a', 'b', 'c'))), (questions) => {
      const run = questions.reduce(
        (before, taps) => nextQuestion([...taps, 'a'].reduce((now, tap) => afterTry(now, pick, tap), before)),
        NEW_RUN,
      );
      expect(run.rightFirstTries).toBe(questions.filter(([first = 'a']) => first === 'a').length);
    }),
    { seed: 4 },
  );
});
