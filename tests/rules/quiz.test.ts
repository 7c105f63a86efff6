import { TOPICS, itemsOf } from '../../src/content/topics';
import { topicQuestions, wordsToAsk } from '../../src/rules/quiz';
import { seeded } from '../support/random';

const seenOf = (items) => Object.fromEntries(items.map(({ id }) => [id, '2027-01-01T00:00:00.000Z']));
const asked = (day, missed = false) => ({ askedAt: `2027-01-0${day}T00:00:00.000Z`, missed, rightDays: [] });
const randoms = Array.from({ length: 40 }, (_, seed) => seeded(seed));

test.each(TOPICS.map((topic) => [topic.id, topic]))(
  'every question on %s has four options and one right answer',
  (id, topic) => {
    const items = itemsOf(id);
    const byId = Object.fromEntries(items.map((item) => [item.id, item]));
    for (const random of randoms) {
      const share = random();
      const seen = seenOf(items.filter(() => random() < share));
      const questions = topicQuestions(
        { items, showWords: topic.showWords, promptAr: 'x' },
        { seen, words: {} },
        random,
      );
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
  },
);

test('days, months, currencies and relatives show their words', () => {
  expect(TOPICS.filter(({ showWords }) => showWords).map(({ id }) => id)).toEqual(
    expect.arrayContaining(['weekdays', 'hijri-months', 'gregorian-months', 'currencies', 'family']),
  );
  const [{ options }] = topicQuestions(
    { items: itemsOf('weekdays'), showWords: true, promptAr: 'x' },
    { seen: {}, words: {} },
    seeded(1),
  );
  expect(options.map(({ label }) => label)).toEqual(options.map(({ sayAr }) => sayAr));
});

describe('which words are asked', () => {
  const items = itemsOf('fruits');
  const [a, b, c, d, e, , , , , last] = items.map(({ id }) => id);
  const ask = (progress) => wordsToAsk(items, progress, seeded(2)).map(({ id }) => id);

  test('missed first, then never asked, then asked longest ago', () => {
    const words = { [a]: asked(3), [b]: asked(1), [c]: asked(4, true), [d]: asked(2) };
    expect(ask({ seen: seenOf(items.slice(0, 5)), words })).toEqual([c, e, b, d, a]);
  });

  test('too few seen words are topped up with the most familiar others', () => {
    expect(ask({ seen: seenOf(items.slice(-1)), words: {} })).toEqual([last, a, b, c, d]);
  });

  test('a missed word comes back though its card is unseen', () => {
    expect(ask({ seen: seenOf(items.slice(0, 6)), words: { [last]: asked(1, true) } })[0]).toBe(last);
  });
});
