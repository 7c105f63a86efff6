import fc from 'fast-check';
import * as v from 'valibot';
import {
  PATH,
  letterQuestion,
  letterTaskEffects,
  letterTaskExists,
  planLetterTasks,
} from '../../../src/content/letterPath';
import { letterTaskSchema, type LetterTask } from '../../../src/contracts/letterPath';
import type { MemoryRecord } from '../../../src/contracts/memory';
import { stopsToDecode } from '../../../src/rules/letters/decoding';
import type { Learner } from '../../../src/rules/letters/source';
import { letterPercent } from '../../../src/rules/letters/standing';
import { SECURE, TODAY, learnerAfter, stopsBefore } from '../../support/letters';
import { seeded } from '../../support/random';

const MISSED: MemoryRecord = { step: 0, run: 0, due: TODAY, askedOn: TODAY - 1, missedOn: TODAY - 1 };
const random = seeded(3);
const plan = (learner: Learner, quick = false, today = TODAY) => planLetterTasks(learner, today, quick, random);
const stopsIn = (tasks: LetterTask[]) => tasks.flatMap((task) => letterTaskEffects(task).stopId ?? []);

describe('the letter part of a lesson', () => {
  it('is always about eight questions and one trace, can be saved, and reads nothing untaught', () => {
    const records = fc.constantFrom(SECURE, MISSED, { ...SECURE, due: TODAY }, { ...MISSED, mistakenFor: 'meem' });
    const today = fc.constantFrom(TODAY, TODAY - 1, TODAY - 400, TODAY + 400);
    const property = fc.property(
      fc.nat(PATH.stops.length),
      records,
      fc.boolean(),
      today,
      (from, record, quick, day) => {
        const tasks = plan(learnerAfter(from, record), quick, day);
        expect(v.parse(v.array(letterTaskSchema), JSON.parse(JSON.stringify(tasks)))).toEqual(tasks);
        expect(tasks.filter(({ type }) => type === 'trace')).toHaveLength(1);
        let [passed, questions] = [from, 0];
        tasks.forEach((task, at) => {
          expect(letterTaskExists(task)).toBe(true);
          const question = letterQuestion(task, learnerAfter(passed, record), random);
          const taught = passed + Math.min(1, stopsIn(tasks.slice(at)).length);
          const syllable = 'vowel' in task ? PATH.letters[task.letterId].syllables[task.vowel].sayAr : undefined;
          const text = 'itemId' in task ? PATH.itemOf(task.itemId).wordAr : syllable;
          if (text) expect(stopsToDecode(text, PATH.stops)).toBeLessThanOrEqual(taught);
          if (question) questions++;
          if (task.passes) expect(task.passes).toBe(PATH.stops[passed++].id);
        });
        expect(questions).toBeGreaterThanOrEqual(6);
        expect(questions).toBeLessThanOrEqual(11);
      },
    );
    fc.assert(property, { seed: 17, numRuns: 600 });
  });

  it('teaches a letter, asks for its name, sounds and shapes, and then traces it', () => {
    const learner = learnerAfter(0);
    const tasks = plan(learner, true);
    const tested = tasks.flatMap((task) => letterQuestion(task, learner, random)?.tests ?? []);
    expect(tasks[0]).toEqual({ type: 'slides', lessonId: 'letter-meem', brief: false });
    expect(letterTaskEffects(tasks[0]).met).toHaveLength(3);
    expect(tested).toEqual(expect.arrayContaining(letterTaskEffects(tasks[0]).met));
    expect(tasks.at(-1)).toEqual({ type: 'trace', letterId: 'meem', form: 'isolated' });
  });

  it('blends, reads and builds at each of seven reading stops', () => {
    const stops = PATH.stops.filter(({ teaches }) => !teaches);
    expect(stops).toHaveLength(7);
    for (const { id } of stops) {
      const types = plan(learnerAfter(stopsBefore(id))).map(({ type }) => type);
      expect(types.join()).toMatch(/(blend,)+(read,)+(build,)+trace/);
    }
  });

  it.each([
    ['long-vowels', 'laam'],
    ['alif', 'alif'],
  ])('shows at %s how %s fuses with alif', (stopId, letterId) => {
    expect(plan(learnerAfter(stopsBefore(stopId)))).toContainEqual({ type: 'stretch', letterId, vowel: 'aa' });
  });

  it('practises with a child who misses much, for two days at most', () => {
    const learner = learnerAfter(4, MISSED);
    const played = { minutes: 6, tries: 28, right: 7 };
    expect(stopsIn(plan(learner))).toEqual([]);
    expect(stopsIn(plan(learner, false, TODAY + 9))).toEqual([]);
    const days = { [TODAY]: played, [TODAY + 1]: played };
    expect(stopsIn(plan({ ...learner, days }, false, TODAY + 2))).toHaveLength(1);
  });

  it('hurries only a child who is quick with letters as well as with words', () => {
    expect(stopsIn(plan(learnerAfter(1), true))).toHaveLength(3);
    expect(stopsIn(plan(learnerAfter(1, MISSED), true))).toHaveLength(1);
  });

  it('practises in a second lesson on one day, and goes on after the clock is set back', () => {
    expect(stopsIn(plan(learnerAfter(8), false, TODAY - 1))).toEqual([]);
    expect(stopsIn(plan(learnerAfter(8), false, TODAY - 400))).toHaveLength(1);
  });

  it('knows a saved task whose content has gone', () => {
    expect(letterTaskExists({ type: 'read', itemId: 'dodo-egg' })).toBe(false);
    expect(letterTaskExists({ type: 'build', itemId: 'cat' })).toBe(false);
    expect(letterTaskExists({ type: 'slides', lessonId: 'letter-peh', brief: false })).toBe(false);
  });
});

it("fills a letter's ring from meeting it to knowing it, and opens it again once it is long overdue", () => {
  const percent = (record: MemoryRecord, today = TODAY) => letterPercent(learnerAfter(1, record).memory, 'meem', today);
  const known = { ...SECURE, run: 3 };
  expect(letterPercent({}, 'meem', TODAY)).toBe(0);
  expect([percent(MISSED), percent(SECURE), percent(known), percent(known, TODAY + 99)]).toEqual([25, 75, 100, 75]);
});
