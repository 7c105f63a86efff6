import { playExercise } from './support/answers';
import { content, expect, test } from './support/app';
import { launchWith } from './support/storage';

const TYPES = [
  'choose-one',
  'missing-letter',
  'order-letters',
  'drag-to-target',
  'odd-one-out',
  'build-word',
  'classify',
];
const listed = content('exercises').filter(({ level }) => level === null);

for (const type of TYPES) {
  test(`${type} questions are answered with real touches`, async ({ app }) => {
    const exercise = listed.find(({ questions }) => questions.some((question) => question.type === type));
    await app.fakeClock();
    await launchWith(app.page, [{ name: 'Sami' }]);
    await app.tap('home-exercises', `exercise-${exercise.id}`);
    await playExercise(app, exercise, undefined, { hurry: true });
    await expect(app.id('result-stars')).toHaveAttribute('aria-valuenow', '3');
  });
}

test('a drop outside the target is no try, by finger or by mouse', async ({ app, page }) => {
  await launchWith(app.page, [{ name: 'Sami' }]);
  await app.tap('home-exercises', 'exercise-drag-items');
  await expect(app.id('option').first()).toBeVisible();
  const from = await app.centre(app.id('option').first());
  const outside = { x: 195, y: 120 };
  await app.slide(from, outside);
  await app.id('option').first().tap({ trial: true });
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(outside.x, outside.y, { steps: 10 });
  await page.mouse.up();
  await app.id('option').first().tap({ trial: true });
  expect((await app.heard()).filter((clip) => clip.startsWith('effect'))).toEqual([]);
  await app.id('option').first().tap();
  await expect.poll(async () => (await app.heard()).filter((clip) => clip.startsWith('effect'))).toHaveLength(1);
});
