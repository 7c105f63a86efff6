import { topicQuestions, wordQuestion } from '../../src/content/questions';
import { TOPICS, itemsOf } from '../../src/content/topics';
import { GAPS } from '../../src/rules/memory';
import { wordsToAsk } from '../../src/rules/quiz';
import { emptyProgress } from '../../src/storage/recordKinds';
import { seeded } from '../support/random';

const seenOf = (items) => Object.fromEntries(items.map(({ id }) => [id, '2027-01-01T00:00:00.000Z']));
const TODAY = 10;
const asked = (askedOn, step = 3) => ({ step, run: step, askedOn, due: askedOn + GAPS[step] });
const memoryOf = (records) => Object.fromEntries(Object.entries(records).map(([id, record]) => [`${id}:hear`, record]));
const randoms = Array.from({ length: 40 }, (_, seed) => seeded(seed));

test.each(TOPICS.map(({ id }) => id))('every question on %s has four options and one right answer', (id) => {
  const items = itemsOf(id);
  const byId = Object.fromEntries(items.map((item) => [item.id, item]));
  for (const random of randoms) {
    const share = random();
    const seen = seenOf(items.filter(() => random() < share));
    const questions = topicQuestions(id, { ...emptyProgress, seen }, TODAY, random);
    expect(questions.length).toBe(Math.min(10, Math.max(5, Object.keys(seen).length)));
    expect(new Set(questions.map(({ answer }) => answer)).size).toBe(questions.length);
    for (const { options, answer, subject } of questions) {
      const rivals = options.filter((option) => option.id !== answer);
      expect(rivals).toHaveLength(3);
      expect(new Set(options.map(({ image, label, number }) => `${image} ${label} ${number}`)).size).toBe(4);
      expect(options.filter(({ sayAr }) => sayAr === subject.sayAr).map((option) => option.id)).toEqual([answer]);
      expect(
        rivals.filter((rival) => byId[answer].alike?.includes(rival.id) || byId[rival.id].alike?.includes(answer)),
      ).toEqual([]);
    }
  }
});

test('days, months, currencies and relatives show their words', () => {
  expect(TOPICS.filter(({ showWords }) => showWords).map(({ id }) => id)).toEqual(
    expect.arrayContaining(['weekdays', 'hijri-months', 'gregorian-months', 'currencies', 'family']),
  );
  const [{ options }] = topicQuestions('weekdays', emptyProgress, TODAY, seeded(1));
  expect(options.map(({ label }) => label)).toEqual(options.map(({ sayAr }) => sayAr));
});

test('wrong choices are words that the child has met, where there are enough', () => {
  const met = ['cat', 'cow', 'duck', 'fish'];
  const memory = memoryOf(Object.fromEntries(met.map((id) => [id, asked(1)])));
  const { options } = wordQuestion('cat', { ...emptyProgress, memory }, seeded(1));
  expect(options.map(({ id }) => id).sort()).toEqual(met);
});

describe('which words are asked', () => {
  const items = itemsOf('fruits');
  const [a, b, c, d, e, , , , , last] = items.map(({ id }) => id);
  const ask = (progress) => wordsToAsk(items, progress, TODAY, seeded(2)).map(({ id }) => id);

  test('due first, then never asked, then asked longest ago', () => {
    const memory = memoryOf({ [a]: asked(3), [b]: asked(1), [c]: asked(4, 0), [d]: asked(2) });
    expect(ask({ seen: seenOf(items.slice(0, 5)), memory })).toEqual([c, e, b, d, a]);
  });

  test('too few seen words are topped up with the most familiar others', () => {
    expect(ask({ seen: seenOf(items.slice(-1)), memory: {} })).toEqual([last, a, b, c, d]);
  });

  test('a missed word comes back though its card is unseen', () => {
    expect(ask({ seen: seenOf(items.slice(0, 6)), memory: memoryOf({ [last]: asked(1, 0) }) })[0]).toBe(last);
  });

  test('half of the questions are kept for due words, and half for words not yet asked', () => {
    const animals = itemsOf('animals').slice(0, 40);
    const due = animals.slice(0, 20);
    const memory = memoryOf(Object.fromEntries(due.map(({ id }) => [id, asked(1, 1)])));
    const chosen = wordsToAsk(animals, { seen: seenOf(animals), memory }, TODAY, seeded(3));
    expect([chosen.length, chosen.filter((item) => due.includes(item)).length]).toEqual([10, 5]);
  });
});
