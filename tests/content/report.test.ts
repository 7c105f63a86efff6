import { everythingDone } from '../../scripts/bench/families';
import { REPORTS, knownWordRows, practiceRows } from '../../src/content/report';
import { topicById } from '../../src/content/topics';
import { dayOf } from '../../src/rules/days';
import { starTotal } from '../../src/rules/stars';
import { emptyProgress } from '../../src/storage/recordKinds';

const [done, today] = [everythingDone(), dayOf(new Date())];
const met = { step: 0, run: 0, due: today + 1 };
const known = { step: 3, run: 3, due: today + 5, askedOn: today - 7 };
const missed = (daysAgo: number) => ({ ...met, askedOn: today - daysAgo, missedOn: today - daysAgo });
const remembering = (memory) => ({ ...emptyProgress, memory });

it("lists stars that add up to the total, a letter's questions and a retired exercise among them", () => {
  const result = { bestStars: 2, attempts: 1, lastScore: 0.8 } as const;
  const progress = { ...done, exercises: { ...done.exercises, 'letter-baa': result, gone: result } };
  const reports = [REPORTS.exercises, REPORTS.traces, REPORTS.games];
  const listed = reports.map(({ rows }) =>
    rows(progress, today).reduce((sum, row) => sum + Number(row.stars ?? row.value), 0),
  );
  expect(listed).toEqual(reports.map(({ figure }) => figure(progress, today)));
  expect(listed[0] + listed[1] + listed[2]).toBe(starTotal(progress));
  expect(REPORTS.exercises.rows(progress, today).at(-1)).toMatchObject({ id: 'retired', value: '2' });
});

it('counts a finished topic, however small', () => {
  const seen = Object.fromEntries(topicById('fruits').itemIds.map((id) => [id, '2027-01-01']));
  expect(REPORTS.topics.figure({ ...emptyProgress, seen }, today)).toBe(1);
});

it('tells apart lessons with one title', () => {
  const names = REPORTS.lessons.rows(done, today).map(({ titleAr, noteAr }) => `${titleAr} ${noteAr}`);
  expect(new Set(names).size).toBe(Object.keys(done.lessons).length);
});

it('shows 28 letters by skill, and counts one only when all three are known', () => {
  const progress = remembering({ 'baa:name': known, 'baa:sounds': met });
  const rows = REPORTS.knownLetters.rows(progress, today);
  expect([rows.length, rows[1].skills]).toEqual([28, ['standingKnown', 'standingLearning', 'standingNew']]);
  expect([progress, done].map((each) => REPORTS.knownLetters.figure(each, today))).toEqual([0, 28]);
});

it("shows a letter or a number as itself, never as its example's picture", () => {
  const toPractise = practiceRows(
    remembering({ 'baa:name': met, [`${topicById('numbers').itemIds[2]}:hear`]: met }),
    today,
  );
  expect(toPractise.map(({ visual }) => visual.label ?? visual.number)).toEqual(['ب', 3]);
  const listed = [REPORTS.knownLetters, REPORTS.traces].flatMap(({ rows }) => rows(done, today));
  expect(
    [...toPractise, ...listed, ...knownWordRows('numbers', done, today)].filter(({ visual }) => visual.image),
  ).toEqual([]);
});

it('offers five things to practise, the latest misses first, and nothing known or retired', () => {
  const progress = remembering({
    'grapes:hear': met,
    'lion:hear': met,
    'cat:hear': known,
    'meem:name': { ...met, run: 1, askedOn: today },
    'banana:hear': missed(3),
    'baa:name': missed(2),
    'baa:sounds': missed(2),
    'gone:hear': missed(0),
    'apple:read': missed(1),
  });
  expect(practiceRows(progress, today).map(({ id }) => id)).toEqual(['apple', 'baa', 'banana', 'meem', 'grapes']);
});
