import { readNumber } from '../../src/arabic/numberWords';
import { playExercise } from './support/answers';
import { content, expect, test, type App } from './support/app';
import { openParentArea } from './support/parent';
import { launchWith, saved } from './support/storage';

const lesson = (id: string) => content('lessons').find((entry) => entry.id === id);
const exercise = (id: string) => content('exercises').find((entry) => entry.id === id);

async function turnToSummary(app: App, lessonId: string) {
  await app.tap(...lesson(lessonId).slides.map(() => 'slide-next'));
  await expect(app.id('lesson-summary')).toBeVisible();
}

test('check 4: the lesson on ain shows its four forms from right to left, and is spoken', async ({ app }) => {
  await launchWith(app.page);
  await app.tap('home-foundation', 'level-1', 'lesson-letter-ain', 'slide-next');
  const forms = app.id('letter-forms').getByRole('button');
  await expect(forms).toHaveText(['ع', 'عـ', 'ـعـ', 'ـع']);
  const centres = await Promise.all((await forms.all()).map((form) => app.centre(form)));
  expect(new Set(centres.map(({ y }) => y)).size).toBe(1);
  expect(centres).toEqual([...centres].sort((a, b) => b.x - a.x));
  await expect.poll(() => app.heard()).toContain(lesson('letter-ain').slides[1].textAr);
});

test('checks 6 and 7: seven of ten earn two stars, and a worse replay changes nothing', async ({ app }) => {
  await app.fakeClock();
  await launchWith(app.page);
  for (const [rightFirstTries, stars] of [
    [7, '2'],
    [4, '1'],
  ] as const) {
    await app.tap('home-exercises', 'exercise-missing-letter');
    await playExercise(app, exercise('missing-letter'), rightFirstTries, { hurry: true });
    await expect(app.id('result-stars')).toHaveAttribute('aria-valuenow', stars);
    await app.tap('result-back');
    await expect(app.id('stars-missing-letter')).toHaveAttribute('aria-valuenow', '2');
    await app.tap('back');
    await expect(app.id('home-stars')).toHaveText('٢');
  }
});

test('check 8: Level 2 has 20 lessons with 40 exercises, and Level 3 has 11 with 50', async ({ app }) => {
  await launchWith(app.page);
  await app.tap('home-foundation');
  for (const [level, lessons, exercises] of [
    [2, 20, 40],
    [3, 11, 50],
  ]) {
    const numbersIn = async (id: string) =>
      (await app.id(id).allInnerTexts()).map((text) => readNumber(text.split(':')[1]));
    await expect.poll(() => numbersIn(`level-${level}-exercises`)).toEqual([exercises]);
    await app.tap(`level-${level}`);
    const listed = Object.keys(await app.listed(/^(lesson|unplayed)-/));
    const count = (start: string) => listed.filter((id) => id.startsWith(start)).length;
    expect([count('lesson'), count('unplayed')]).toEqual([lessons, exercises]);
    await app.tap('back');
  }
});

test('ablution turns by an arrow or a swipe, and resumes at its step after a restart', async ({ app, page }) => {
  await launchWith(app.page);
  await app.tap('home-islam', 'lesson-islam-ablution', 'slide-next');
  await app.swipeToNext();
  await expect.poll(async () => (await saved(page, 'lessons'))?.['islam-ablution']?.lastSlide).toBe(2);
  await page.reload();
  await app.tap('home-islam', 'lesson-islam-ablution');
  await expect(app.id('slide-step')).toHaveText('٣');
});

test('a lesson, its exercise and their minutes show in its list and in the Parent Area', async ({ app }) => {
  await app.fakeClock();
  await launchWith(app.page);
  await app.tap('home-foundation', 'level-2', 'lesson-long-a');
  await expect(app.id('slide')).toBeVisible();
  for (let quarter = 0; quarter < 4; quarter++) await app.page.clock.fastForward(15_000);
  await turnToSummary(app, 'long-a');
  await app.tap('exercise-long-a-recognise');
  await playExercise(app, exercise('long-a-recognise'), undefined, { hurry: true });
  await app.tap('result-back', 'back');
  await expect(app.id(/^(played-long-a-recognise|unplayed-long-a-build)$/)).toHaveCount(2);
  await app.tap('lesson-long-a', 'slide-exercises');
  await expect(app.id('exercise-long-a-build')).toBeVisible();
  await app.tap('back', 'back', 'back');
  await openParentArea(app);
  await expect(app.id('parent-minutes')).toHaveText(/[١٢]$/);
  await app.tap('parent-lessons');
  await expect(app.id(/^report-/)).toContainText([lesson('long-a').titleAr]);
  await app.tap('back', 'parent-exercises');
  await expect(app.id('report-stars-long-a-recognise')).toHaveAttribute('aria-valuenow', '3');
});
