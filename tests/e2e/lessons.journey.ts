import { readNumber } from '../../src/arabic/numberWords';
import { playExercise } from './support/answers';
import { content, expect, test, type App } from './support/app';
import { confirm, openParentArea, stored } from './support/parent';

const lesson = (id: string) => content('lessons').find((entry) => entry.id === id);
const exercise = (id: string) => content('exercises').find((entry) => entry.id === id);

async function turnToSummary(app: App, lessonId: string) {
  await app.tap(...lesson(lessonId).slides.map(() => 'slide-next'));
  await expect(app.id('lesson-summary')).toBeVisible();
}

test('check 4: the lesson on ain shows its four forms from right to left, and is spoken', async ({ app }) => {
  await app.startAs();
  await app.tap('home-foundation', 'level-1', 'lesson-letter-ain', 'slide-next');
  const forms = app.id('letter-forms').getByRole('button');
  await expect(forms).toHaveText(['ع', 'عـ', 'ـعـ', 'ـع']);
  const centres = await Promise.all((await forms.all()).map((form) => app.centre(form)));
  expect(new Set(centres.map(({ y }) => y)).size).toBe(1);
  expect(centres).toEqual([...centres].sort((a, b) => b.x - a.x));
  await expect.poll(() => app.heard()).toContain(lesson('letter-ain').slides[1].textAr);
});

test('checks 6 and 7: seven of ten earn two stars, and a worse replay changes nothing', async ({ app }) => {
  await app.startAs();
  for (const [rightFirstTries, stars] of [
    [7, '2'],
    [4, '1'],
  ] as const) {
    await app.tap('home-exercises', 'exercise-missing-letter');
    await playExercise(app, exercise('missing-letter'), rightFirstTries);
    await expect(app.id('result-stars')).toHaveAttribute('aria-valuenow', stars);
    await app.tap('result-back');
    await expect(app.id('stars-missing-letter')).toHaveAttribute('aria-valuenow', '2');
    await app.tap('back');
    await expect(app.id('home-stars')).toHaveText('٢');
  }
});

test('check 8: Level 2 has 20 lessons with 40 exercises, and Level 3 has 11 with 50', async ({ app }) => {
  await app.startAs();
  await app.tap('home-foundation');
  for (const [level, lessons, exercises] of [
    [2, 20, 40],
    [3, 11, 50],
  ]) {
    const numbersIn = async (id: string) =>
      (await app.id(id).allInnerTexts()).map((text) => readNumber(text.split(':')[1]));
    expect(await numbersIn(`level-${level}-exercises`)).toEqual([exercises]);
    await app.tap(`level-${level}`);
    await expect(app.id(/^lesson-/)).toHaveCount(lessons);
    expect((await numbersIn('exercise-count')).reduce((sum, count) => sum + count)).toBe(exercises);
    await app.tap('back');
  }
});

test('ablution resumes at its step after a restart', async ({ app, page }) => {
  await app.startAs();
  await app.tap('home-islam', 'lesson-islam-ablution', 'slide-next', 'slide-next');
  await expect.poll(async () => JSON.stringify(await stored(page))).toMatch(/lastSlide\W+2/);
  await page.reload();
  await app.tap('home-islam', 'lesson-islam-ablution');
  await expect(app.id('slide-step')).toHaveText('٣');
});

/** A minute in a lesson, its summary, one of its exercises, and on to the Parent Area. */
async function practiseAndOpenParentArea(app: App) {
  await app.page.clock.install();
  await app.startAs();
  await app.tap('home-foundation', 'level-2', 'lesson-long-a');
  await expect(app.id('slide')).toBeVisible();
  for (let quarter = 0; quarter < 4; quarter++) await app.page.clock.fastForward(15_000);
  await turnToSummary(app, 'long-a');
  await app.tap('exercise-long-a-recognise');
  await playExercise(app, exercise('long-a-recognise'));
  await app.tap('result-back', 'lesson-done', 'back', 'back');
  await openParentArea(app);
}

test('a lesson, its exercise and their minutes show in the Parent Area, and go with a reset', async ({ app }) => {
  await practiseAndOpenParentArea(app);
  await expect(app.id('parent-minutes')).toHaveText(/[١٢]$/);
  await app.tap('parent-lessons');
  await expect(app.id(/^report-/)).toHaveText([lesson('long-a').titleAr]);
  await app.tap('back', 'parent-exercises');
  await expect(app.id('report-stars-long-a-recognise')).toHaveAttribute('aria-valuenow', '3');

  await app.tap('back', 'profile-reset');
  await confirm(app);
  for (const part of ['minutes', 'lessons', 'exercises', 'stars'])
    await expect(app.id(`parent-${part}`)).toHaveText(/[^١-٩]٠$/);
  await app.tap('back', 'home-foundation');
  await expect(app.id('level-2-done')).toHaveAttribute('aria-valuenow', '0');
});

test('they go with a deleted profile too', async ({ app, page }) => {
  const keys = async () => Object.keys(await stored(page)).filter((key) => /lessons|exercises|minutes/.test(key));
  await practiseAndOpenParentArea(app);
  await expect.poll(keys).toHaveLength(3);
  await app.tap('profile-delete');
  await confirm(app);
  await expect.poll(keys).toEqual([]);
});
