import { afterAnswer, inAskingOrder, isKnown } from '../../src/rules/wordRecord';

const at = (day: number, hour = 12) => new Date(2027, 0, day, hour);

it('knows a word after first-try answers on two local days, not two on one day', () => {
  const oneDay = afterAnswer(afterAnswer(undefined, true, at(1, 0)), true, at(1, 23));
  expect(isKnown(oneDay)).toBe(false);
  expect(isKnown(afterAnswer(oneDay, false, at(2, 0)))).toBe(false);
  expect(isKnown(afterAnswer(oneDay, true, at(2, 0)))).toBe(true);
});

it('asks the missed, then the new, then those asked longest ago', () => {
  const words = {
    recent: afterAnswer(undefined, true, at(3)),
    old: afterAnswer(afterAnswer(undefined, false, at(1)), true, at(2)),
    missed: afterAnswer(undefined, false, at(4)),
  };
  expect(inAskingOrder(['recent', 'new-b', 'old', 'new-a', 'missed'], words)).toEqual([
    'missed',
    'new-b',
    'new-a',
    'old',
    'recent',
  ]);
});
