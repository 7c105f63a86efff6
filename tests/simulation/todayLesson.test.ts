import fc from 'fast-check';
import wordOrder from '../../src/content/generated/wordOrder.json';
import { PATH, canRead } from '../../src/content/letterPath';
import { topicQuestions } from '../../src/content/questions';
import { taskExists } from '../../src/content/todayLesson';
import { topicOfItem } from '../../src/content/topics';
import { afterMiss, afterStep, lessonPercent, lessonState } from '../../src/rules/today/lesson';
import { changeProgress, getProgress, getToday, markSeen, passStop } from '../../src/state/progress';
import { beginLesson, endStep, missStep, recordStepTry } from '../../src/state/today';
import { seeded } from '../support/random';
import { goToDay, newChild, playLesson } from './play';

const WORDS = wordOrder.flat();
const random = seeded(1);
const childWho = (answers) => ({ meet: () => undefined, answers });
const perfect = childWho(() => true);
const idsOf = (steps, type, part?) =>
  steps.filter((step) => step.task.type === type && (!part || step.part === part)).map(({ task }) => task.itemId);
const plan = () => (beginLesson(random), getProgress().today.steps);
const state = () => lessonState(getProgress().today, getToday());

function hold(itemIds, step, dueIn) {
  const record = { step, run: Math.min(step, 3), due: getToday() + dueIn, askedOn: getToday() - 1 };
  changeProgress('memory', (memory) => ({
    ...memory,
    ...Object.fromEntries(itemIds.map((id) => [`${id}:hear`, record])),
  }));
}

beforeEach(newChild);

test('the first lesson shows the first set of words, asks each, and goes on to letters', () => {
  const steps = plan();
  const cards = idsOf(steps.slice(0, 5), 'card');
  expect(cards.slice(0, wordOrder[0].length)).toEqual(wordOrder[0]);
  expect(new Set(cards.map(topicOfItem)).size).toBe(1);
  expect(idsOf(steps.slice(cards.length, 2 * cards.length), 'hear').sort()).toEqual(cards.sort());
  expect(new Set(steps.slice(2 * cards.length).map(({ part }) => part))).toEqual(new Set(['letters']));
});

test('the topic changes from day to day, and a child who is always right comes to get more than five words', () => {
  const days = Array.from({ length: 6 }, (_, day) => (goToDay(day), idsOf(playLesson(perfect, random), 'card')));
  days.slice(1).forEach((cards, day) => expect(topicOfItem(cards[0])).not.toBe(topicOfItem(days[day].at(-1))));
  expect(new Set(days.flat()).size).toBe(days.flat().length);
  const most = Math.max(...days.map((cards) => cards.length));
  expect(most > 5 && most <= 10).toBe(true);
});

test('browsed and unseen words take turns, whatever the dates and however many lessons have no room for either', () => {
  const browsed = WORDS.slice(0, 60);
  browsed.forEach(markSeen);
  const kinds = [0, 2, 4, 6, 8, 10].map((day) => {
    goToDay(day);
    changeProgress('days', () => ({}));
    hold(WORDS.slice(-20), 2, day === 2 || day === 6 ? 0 : 5);
    const [first] = idsOf(playLesson(perfect, random), 'card');
    return first ? (browsed.includes(first) ? 'browsed' : 'unseen') : '';
  });
  expect(kinds).toEqual(['browsed', '', 'unseen', '', 'browsed', 'unseen']);
});

test.each([
  [17, 17, 3],
  [19, 19, 1],
  [300, 20, 0],
])('%d due words give %d to remember and %d new ones', (due, remembered, fresh) => {
  hold(WORDS.slice(-due), 2, -9);
  const steps = plan();
  expect([idsOf(steps, 'hear', 'remember').length, idsOf(steps, 'card').length]).toEqual([remembered, fresh]);
});

test('a missed word returns unscored before the end, and again the next day', () => {
  hold(WORDS.slice(0, 8), 3, 0);
  const hard = WORDS[2];
  const steps = playLesson(
    childWho((id) => id !== `${hard}:hear`),
    random,
  );
  expect(idsOf(steps, 'hear', 'remember')).toEqual([...WORDS.slice(0, 8), hard]);
  const { memory, days } = getProgress();
  expect([memory[`${hard}:hear`].step, days[getToday()].tries - days[getToday()].right]).toEqual([1, 1]);
  goToDay(1);
  expect(idsOf(plan(), 'hear', 'remember')).toContain(hard);
});

test('leaving after a miss and coming back gives no second first try', () => {
  hold(['apple'], 3, 0);
  plan();
  const tried = { itemId: 'apple', skill: 'hear', choices: 4 };
  recordStepTry({ ...tried, right: false });
  missStep();
  goToDay(1);
  const steps = plan();
  recordStepTry({ ...tried, right: true });
  missStep();
  expect([getProgress().memory['apple:hear'].step, getProgress().today.steps]).toEqual([1, steps]);
});

test('a step that ends twice moves the lesson on once', () => {
  plan();
  endStep(0);
  endStep(0);
  expect(getProgress().today.at).toBe(1);
});

test('a lesson carries on past midnight, and the new day then has its own', () => {
  const steps = plan();
  [0, 1, 2].forEach(endStep);
  goToDay(1);
  expect([state(), plan(), getProgress().today.at]).toEqual(['begun', steps, 3]);
  playLesson(perfect, random);
  expect(state()).toBe('waiting');
});

test('a second lesson on one day brings other words, and proves nothing twice', () => {
  const first = idsOf(playLesson(perfect, random), 'hear');
  expect(state()).toBe('done');
  const second = idsOf(playLesson(perfect, random), 'hear');
  expect([second.length > 0, second.filter((id) => first.includes(id))]).toEqual([true, []]);
  expect(Object.values(getProgress().memory).filter(({ step }) => step > 0)).toEqual([]);
});

test.each([-1, -400, 4000])(
  'with the day moved by %d, a lesson still brings new words and nothing is erased',
  (day) => {
    const first = idsOf(playLesson(perfect, random), 'card');
    goToDay(day);
    expect(state()).toBe('waiting');
    const next = idsOf(playLesson(perfect, random), 'card');
    expect([next.length > 0, next.filter((id) => first.includes(id))]).toEqual([true, []]);
    goToDay(3);
    expect(idsOf(plan(), 'hear', 'remember').sort()).toEqual([...first, ...next].sort());
  },
);

test('with sound off nothing steps up, and new words still come every day', () => {
  for (let day = 0; day < 8; day++) {
    goToDay(day);
    const steps = plan();
    expect(idsOf(steps, 'card').filter((id) => !getProgress().memory[`${id}:hear`]).length).toBeGreaterThan(0);
    steps.forEach(({ task }, at) => {
      if (task.type === 'hear')
        recordStepTry({ itemId: task.itemId, skill: 'hear', right: true, choices: 4, helped: true });
      endStep(at);
    });
  }
  expect(Object.values(getProgress().memory).filter(({ step }) => step > 0)).toEqual([]);
});

test('a retired word is never planned, and a saved step that names it is known to be gone', () => {
  hold(['dodo-of-old', 'apple'], 1, 0);
  expect(idsOf(plan(), 'hear', 'remember')).toEqual(['apple']);
  expect(['dodo-of-old', 'apple'].map((itemId) => taskExists({ type: 'hear', itemId }))).toEqual([false, true]);
});

test.each([0, 5, PATH.stops.length])('after %d stops, saved ids that name nothing never reach a lesson', (stops) => {
  [...PATH.stops.slice(0, stops).map(({ id }) => id), 'peh'].forEach(passStop);
  goToDay(1);
  const missed = { step: 0, run: 0, due: getToday(), askedOn: getToday() - 1, missedOn: getToday() - 1 };
  const confusing = (id, mistakenFor) =>
    ['name', 'sounds', 'shapes', 'hear', 'read'].map((skill) => [`${id}:${skill}`, { ...missed, mistakenFor }]);
  changeProgress('memory', () => Object.fromEntries([...confusing('peh', 'baa'), ...confusing('baa', 'peh')]));
  changeProgress('traces', () => ({ 'peh:final': 1 }));
  const steps = playLesson(perfect, random);
  expect(steps.at(-1).task.type).toBe('trace');
  expect(JSON.stringify(steps)).not.toContain('peh');
});

describe('a child who knows every word and has passed every stop', () => {
  beforeEach(() => {
    hold(WORDS, 5, 40);
    PATH.stops.forEach(({ id }) => passStop(id));
  });

  test('still has a short lesson, by ear and in print', () => {
    const steps = plan();
    expect(['card', 'hear', 'read'].map((type) => idsOf(steps, type, 'remember').length)).toEqual([0, 5, 2]);
    expect(steps.at(-1).part).toBe('letters');
  });

  test('reads two of her due words in place of hearing them', () => {
    const due = WORDS.filter((id) => canRead(id, getProgress())).slice(100, 130);
    hold(due, 4, 0);
    const [heard, read] = ['hear', 'read'].map((type) => idsOf(plan(), type, 'remember'));
    expect([...read, ...heard]).toEqual(due.slice(0, 20));
    expect(read).toHaveLength(2);
  });

  test("reads two words of a topic's exercise, which a child who can't decode them does not", () => {
    const inPrint = (progress) =>
      topicQuestions('fruits', progress, getToday(), random).filter(({ tests }) => tests.skill === 'read');
    expect([inPrint(getProgress()).length, inPrint({ ...getProgress(), path: {} }).length]).toEqual([2, 0]);
  });
});

test('whatever is missed, the bar never goes back, every card gets its question and every miss returns', async () => {
  const misses = fc.array(fc.boolean(), { minLength: 80, maxLength: 80 });
  const property = fc.asyncProperty(fc.nat(25), misses, async (due, missed) => {
    await newChild();
    hold(WORDS.slice(50, 50 + due), 1, 0);
    plan();
    let lesson = getProgress().today;
    while (lesson.at < lesson.steps.length) {
      const next = afterStep(missed[lesson.at] ? afterMiss(lesson) : lesson);
      expect(lessonPercent(next)).toBeGreaterThanOrEqual(lessonPercent(lesson));
      lesson = next;
    }
    const asked = idsOf(lesson.steps, 'hear');
    expect(asked).toEqual(expect.arrayContaining(idsOf(lesson.steps, 'card')));
    expect(asked.length).toBeLessThanOrEqual(25);
    for (const step of lesson.steps)
      expect(lesson.steps.filter(({ task }) => task === step.task)).toHaveLength(step.missed ? 2 : 1);
  });
  await fc.assert(property, { seed: 1, numRuns: 40 });
});
