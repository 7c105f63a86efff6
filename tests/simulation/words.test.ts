import { TOPICS } from '../../src/content/topics';
import { knownAmong } from '../../src/rules/knownWords';
import { getProgress, getToday, markSeen } from '../../src/state/progress';
import { seeded } from '../support/random';
import { NATURES, forgetfulChild } from './learners';
import { goToDay, newChild, playLesson } from './play';

const SEEDS = Number(process.env.SEEDS ?? 3);
const DAYS = 90;
const WORDS = TOPICS.filter(({ id }) => id !== 'alphabet').flatMap(({ itemIds }) => itemIds);

const sum = (values) => values.reduce((a, b) => a + b, 0);
const questionsIn = (steps) => steps.filter(({ part, task }) => part !== 'letters' && task.type !== 'card').length;
const cardsIn = (steps) => steps.flatMap(({ task }) => (task.type === 'card' ? task.itemId : []));

async function live(nature, seed, { isAway = (_day) => false, browsed = [] } = {}) {
  const random = seeded(seed);
  const child = forgetfulChild(nature, random);
  await newChild();
  for (const id of browsed) {
    markSeen(id);
    child.meet(`${id}:hear`, getToday());
  }
  const lessons = [];
  for (let day = 0; day < DAYS; day++) {
    goToDay(day);
    if (!isAway(day)) lessons.push(playLesson(child, random));
  }
  goToDay(DAYS);
  const held = (ids, later) => sum(ids.map((id) => child.holds(`${id}:hear`, getToday() + later)));
  const known = knownAmong(WORDS, getProgress().memory, getToday());
  return { lessons, held: held(WORDS, 7), known: known.length, knownHeld: held(known, 0) };
}

const table = {};
afterAll(() => process.env.SEEDS && console.table(table));

async function trial(name, nature, habits?) {
  const lives = [];
  for (let seed = 1; seed <= SEEDS; seed++) lives.push(await live(nature, seed, habits));
  const mean = (figure) => sum(lives.map((life) => life[figure])) / SEEDS;
  const lessons = lives.flatMap((life) => life.lessons);
  table[name] = {
    held: mean('held'),
    known: mean('known'),
    reallyHeld: mean('knownHeld') / mean('known'),
    questions: sum(lessons.map(questionsIn)) / lessons.length,
    longest: Math.max(...lessons.map(questionsIn)),
  };
  return { ...table[name], lives };
}

test.each([
  ['slow', 110, 0.8],
  ['middling', 180, 0.9],
  ['quick', 215, 0.9],
])('a %s learner holds %d words a week after 90 days, and what is called known is held', async (name, words, share) => {
  const { held, reallyHeld, questions } = await trial(name, NATURES[name]);
  expect(questions).toBeLessThanOrEqual(20.5);
  expect(held).toBeGreaterThanOrEqual(words);
  expect(reallyHeld).toBeGreaterThanOrEqual(share);
});

test('a child who only guesses is said to know six words at most', async () => {
  expect((await trial('guessing', NATURES.guessing)).known).toBeLessThanOrEqual(6);
});

test('missed weeks leave the lesson its length, and what is called known still true', async () => {
  const isAway = (day) => (day >= 20 && day < 34) || (day >= 55 && day < 62);
  const { held, reallyHeld, longest } = await trial('misses three weeks', NATURES.middling, { isAway });
  expect(longest).toBeLessThanOrEqual(24);
  expect(held).toBeGreaterThanOrEqual(135);
  expect(reallyHeld).toBeGreaterThanOrEqual(0.9);
});

test('after browsing 300 cards, at least every second lesson that has room for new words brings unseen ones', async () => {
  const browsed = WORDS.slice(0, 300);
  const { held, lives } = await trial('browses 300 cards', NATURES.middling, { browsed });
  expect(held).toBeGreaterThanOrEqual(180);
  for (const { lessons } of lives) {
    const bringsUnseen = (steps) => cardsIn(steps).some((id) => !browsed.includes(id));
    const runsWithout = (list, length) =>
      list.filter((_, from) => from + length <= list.length && !list.slice(from, from + length).some(bringsUnseen));
    const withRoom = lessons.filter((steps) => cardsIn(steps).length);
    expect(runsWithout(withRoom, 2)).toEqual([]);
    // Her review alone can fill a week of lessons, and a child who is behind is meant to wait.
    expect(runsWithout(lessons, 14)).toEqual([]);
  }
});
