import { PATH } from '../../src/content/letterPath';
import type { Question } from '../../src/contracts/exercise';
import { LETTER_IDS } from '../../src/contracts/letter';
import type { Task } from '../../src/contracts/today';
import { skillsOf } from '../../src/rules/letters/standing';
import { isKnown, recordOf } from '../../src/rules/memory';
import { getProgress, getToday } from '../../src/state/progress';
import { seeded } from '../support/random';
import { NATURES, forgetfulChild, type Child } from './learners';
import { goToDay, newChild, playLesson } from './play';

const SEEDS = Array.from({ length: Number(process.env.SEEDS ?? 1) }, (_, seed) => seed + 1);
const DAYS = 90;

type Nature = (random: () => number) => Child;
const rightIn =
  (share: number): Nature =>
  (random) => ({ meet: () => undefined, answers: () => random() < share });

/** One lesson a day. Days are counted from 1, and what never happens takes Infinity. */
async function live(nature: Nature, seed: number, confuses?: (question: Question) => string | undefined) {
  const random = seeded(seed);
  const child = nature(random);
  await newChild();
  const lessons = Array.from({ length: DAYS }, (_, day) => {
    goToDay(day);
    return playLesson(child, random, confuses).map(({ task }) => task);
  });
  const dayOf = (matches: (task: Task) => boolean) => lessons.findIndex((tasks) => tasks.some(matches)) + 1 || Infinity;
  const metOn = LETTER_IDS.map((id) => dayOf((task) => task.type === 'slides' && task.lessonId === `letter-${id}`));
  const skills = LETTER_IDS.flatMap(skillsOf).map((tested) => recordOf(getProgress().memory, tested));
  return {
    lessons,
    firstWord: dayOf(({ type }) => type === 'read'),
    allLetters: Math.max(...metOn),
    pathEnd: dayOf((task) => 'passes' in task && task.passes === PATH.stops.at(-1)?.id),
    skillsKnown: skills.filter((record) => isKnown(record, getToday())).length,
  };
}

const table: Record<string, unknown> = {};
afterAll(() => process.env.SEEDS && console.table(table));

/** The latest day on which each thing happened, over the seeds, and the range of skills known at the end. */
async function trial(name: string, nature: Nature) {
  const lives: Awaited<ReturnType<typeof live>>[] = [];
  for (const seed of SEEDS) lives.push(await live(nature, seed));
  const most = (figure: 'firstWord' | 'allLetters' | 'pathEnd' | 'skillsKnown') =>
    Math.max(...lives.map((life) => life[figure]));
  const figures = {
    firstWord: most('firstWord'),
    allLetters: most('allLetters'),
    pathEnd: most('pathEnd'),
    fewestKnown: Math.min(...lives.map(({ skillsKnown }) => skillsKnown)),
    mostKnown: most('skillsKnown'),
  };
  table[name] = figures;
  return figures;
}

it.each<[string, Nature]>([
  ['is right 85% of the time', rightIn(0.85)],
  ['forgets at a middling rate', (random) => forgetfulChild(NATURES.middling, random)],
])('a child who %s reads a word within a week, and meets every letter within 60 days', async (name, nature) => {
  const { firstWord, allLetters } = await trial(name, nature);
  expect(firstWord).toBeLessThanOrEqual(7);
  expect(allLetters).toBeLessThanOrEqual(60);
});

it('a child who knows the letters reads in her fourth lesson, and ends the path in her fifteenth', async () => {
  const { firstWord, pathEnd, fewestKnown } = await trial('knows the letters', rightIn(1));
  expect(firstWord).toBeLessThanOrEqual(4);
  expect(pathEnd).toBeLessThanOrEqual(15);
  expect(fewestKnown).toBe(84);
});

it('a slow child gets days of practice, and still meets every letter', async () => {
  const { allLetters } = await trial('forgets quickly', (random) => forgetfulChild(NATURES.slow, random));
  expect(allLetters).toBeGreaterThan(PATH.stops.length);
  expect(allLetters).toBeLessThanOrEqual(DAYS);
});

it('a child who only guesses is said to know next to nothing', async () => {
  const { mostKnown } = await trial('only guesses', (random) => forgetfulChild(NATURES.guessing, random));
  expect(mostKnown).toBeLessThanOrEqual(6);
});

it.each([
  ['baa', 'noon'],
  ['daal', 'dhaal'],
])('a child who confuses %s and %s is shown those two side by side, and no others', async (...pair) => {
  const confuses = ({ tests, options }: Question) =>
    pair.includes(tests?.itemId ?? '')
      ? pair.find((id) => id !== tests?.itemId && options.some(({ itemId }) => itemId === id))
      : undefined;
  const { lessons, allLetters } = await live(rightIn(1), 1, confuses);
  const compared = lessons.flat().flatMap((task) => (task.type === 'compare' ? [task.letterId, task.otherId] : []));
  expect(new Set(compared)).toEqual(new Set(pair));
  expect(allLetters).toBeLessThanOrEqual(60);
});
