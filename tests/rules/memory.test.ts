import fc from 'fast-check';
import { addToDay, dayOf } from '../../src/rules/days';
import { afterFirstTry, afterMeeting, byEar, dueAmong, isDue, isKnown, remember } from '../../src/rules/memory';

const RIGHT = { itemId: 'apple', skill: 'hear', right: true, choices: 4 };
const WRONG = { ...RIGHT, right: false };
const met = afterMeeting(undefined, 100);
const climbed = (times) =>
  Array.from({ length: times }).reduce((record) => afterFirstTry(record, RIGHT, record.due), met);

test('a thing is due the day after it is met, then after 2, 5, 12, 30 and 75 days', () => {
  expect([0, 1, 2, 3, 4, 5, 6].map((times) => climbed(times).due)).toEqual([101, 103, 108, 120, 150, 225, 300]);
});

test('three counted right tries make it known, until it is overdue by twice its gap', () => {
  expect(isKnown(climbed(2), 103)).toBe(false);
  expect([108, 144, 145].map((day) => isKnown(climbed(3), day))).toEqual([true, true, false]);
});

test.each([
  ['before it is due', RIGHT, 102],
  ['between two choices', { ...RIGHT, choices: 2 }, 103],
  ['with help', { ...RIGHT, helped: true }, 103],
])('a right answer %s proves nothing', (_, tried, day) => {
  expect(afterFirstTry(climbed(1), tried, day)).toEqual({ ...climbed(1), askedOn: day });
});

test('a card shown again just before its first question proves nothing', () => {
  expect(afterFirstTry(afterMeeting(met, 130), RIGHT, 130)).toMatchObject({ step: 0, due: 131 });
  expect(afterMeeting(climbed(2), 130)).toEqual(climbed(2));
});

test('a miss costs two steps, once a day, and the sticker stays', () => {
  const missed = afterFirstTry(climbed(5), { ...WRONG, mistakenFor: 'fig' }, 160);
  expect(missed).toMatchObject({ step: 3, run: 0, due: 161, everKnown: true, mistakenFor: 'fig' });
  expect([160, 161].map((day) => afterFirstTry(missed, WRONG, day).step)).toEqual([3, 1]);
  expect(isKnown(missed, 160)).toBe(false);
});

test('a game only makes a missed thing due, and adds nothing that the child has not met', () => {
  expect(afterFirstTry(climbed(4), { ...WRONG, timed: true }, 125)).toEqual({ ...climbed(4), due: 126 });
  expect(afterFirstTry(undefined, { ...RIGHT, timed: true }, 125)).toBeUndefined();
  expect(afterFirstTry(climbed(1), { ...RIGHT, timed: true }, 103).step).toBe(2);
});

test('reading a known word reviews it by ear too, and misreading it costs only its reading', () => {
  const read = (times, right) => remember({ 'apple:hear': climbed(times) }, { ...RIGHT, skill: 'read', right }, 120);
  expect([read(3, true), read(3, false), read(2, true)].map((memory) => memory['apple:hear'].step)).toEqual([4, 3, 2]);
  expect(read(3, false)['apple:read']).toMatchObject({ due: 121, missedOn: 120 });
});

test('a clock set far forward and back again neither blocks nor erases', () => {
  const future = afterFirstTry(climbed(3), RIGHT, 5000);
  expect([isDue(future, 121), isKnown(future, 121)]).toEqual([true, true]);
  expect(afterFirstTry(future, RIGHT, 121)).toMatchObject({ step: 5, due: 196 });
});

test('flying a day west makes nothing due', () => {
  expect(isDue(climbed(2), 102)).toBe(false);
});

test('due things come least secure first, without those that were only met', () => {
  const memory = {
    'a:hear': climbed(3),
    'b:hear': met,
    'c:hear': climbed(1),
    'd:hear': climbed(5),
    'baa:name': climbed(2),
  };
  const due = dueAmong(['a', 'b', 'c', 'd', 'e', 'baa'].map(byEar), memory, 160);
  expect(due.map(({ itemId }) => itemId)).toEqual(['c', 'baa', 'a']);
});

test('whatever is answered in one day, the step rises by one at most and falls by two at most', () => {
  const tried = fc.record({
    right: fc.boolean(),
    choices: fc.integer({ min: 2, max: 4 }),
    helped: fc.boolean(),
    timed: fc.boolean(),
  });
  const days = fc.array(fc.tuple(fc.integer({ min: 0, max: 400 }), fc.array(tried)));
  const property = fc.property(days, (history) => {
    history.reduce((before, [day, tries]) => {
      const after = tries.reduce((record, each) => afterFirstTry(record, { ...RIGHT, ...each }, day), before);
      expect(after.step - before.step).toBeLessThanOrEqual(1);
      expect(after.step - before.step).toBeGreaterThanOrEqual(-2);
      expect(isDue(after, day) || after.due <= day + 76).toBe(true);
      if (before.everKnown || isKnown(after, day)) expect(after.everKnown).toBe(true);
      return after;
    }, met);
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});

test('a day runs from local midnight to midnight', () => {
  const [early, late, next] = [
    [7, 0, 0],
    [7, 23, 59],
    [8, 0, 0],
  ].map((at) => dayOf(new Date(2027, 0, ...at)));
  expect([late - early, next - early]).toEqual([0, 1]);
});

test('the diary adds up a day, and keeps the four weeks nearest to it', () => {
  const played = [9000, ...Array.from({ length: 40 }, (_, day) => day), 39];
  const days = played.reduce((diary, day) => addToDay(diary, day, { tries: 2, right: 1 }), {});
  expect(Object.keys(days).map(Number)).toEqual(Array.from({ length: 28 }, (_, day) => day + 12));
  expect(days[39]).toEqual({ minutes: 0, tries: 4, right: 2 });
});
