import { PATH } from '../../src/content/letterPath';
import type { Step } from '../../src/contracts/today';
import { optionNamed } from './support/answers';
import { expect, test, type App } from './support/app';
import { launchWith, saved } from './support/storage';
import { SOON, keepParts, playToday } from './support/today';

const dayAt = (day: number) => new Date(2027, 0, 10 + day, 16);

/** Opens today's lesson at its letters. The parts on words have their own journey. */
async function openLetters(app: App, day: number) {
  const { page } = app;
  await page.clock.setSystemTime(dayAt(day));
  if (day > 0) await app.tap('today-done');
  await app.tap('home-today');
  await app.id('today-progress').waitFor();
  await keepParts(app, ['letters']);
  await app.tap('home-today');
}

test('a new child learns four letters, blends them, and reads a word that was not said', async ({ app, page }) => {
  test.slow();
  await app.fakeClock(dayAt(0));
  await launchWith(page, [{ name: 'Sami' }]);
  const isReading = ({ task }: Step) => task.type === 'read';
  const touchSyllables = async ({ task }: Step) => {
    if (task.type !== 'blend' && task.type !== 'stretch') return;
    await app.id('syllable').first().waitFor();
    for (const tile of await app.id('syllable').all()) await tile.tap();
    await expect.poll(() => app.id('blended').count(), SOON).toBe(1);
  };
  let reading: Step | undefined;
  for (let day = 0; !reading; day++) {
    expect(day).toBeLessThan(7);
    await openLetters(app, day);
    reading = (await playToday(app, { until: isReading, onStep: touchSyllables })).find(isReading);
  }

  const { id, wordAr } = PATH.itemOf((reading.task as { itemId: string }).itemId);
  await expect(app.id('subject')).toHaveText(wordAr);
  await expect.poll(() => app.heard('ended')).toContain(PATH.prompts.read);
  expect(await app.heard()).toContain('مَامَا');
  const sinceAsked = () => app.heard().then((clips) => clips.slice(clips.indexOf(PATH.prompts.read)));
  expect(await sinceAsked()).not.toContain(wordAr);
  await optionNamed(app, wordAr).tap();
  await expect.poll(sinceAsked).toContain(wordAr);
  await expect.poll(() => saved(page, 'memory')).toHaveProperty([`${id}:read`]);
  expect(Object.keys(await saved(page, 'path')).sort()).toEqual(['baa', 'daal', 'laam', 'long-vowels', 'meem']);
});

test('Level 1 shows how far each letter has come, and a summary leads to its questions and the next lesson', async ({
  app,
  page,
}) => {
  const known = { step: 3, run: 3, due: null };
  await launchWith(page, [{ memory: { 'jeem:name': known, 'jeem:sounds': known, 'jeem:shapes': known } }]);
  await app.tap('home-foundation', 'level-1');
  await expect(app.id(/^lesson-letter-(?!shapes)/)).toHaveCount(28);
  await expect(app.id('learnt-jeem')).toHaveAttribute('aria-valuenow', '100');
  await expect(app.id('learnt-baa')).toHaveAttribute('aria-valuenow', '0');

  await app.tap('lesson-letter-baa', ...Array(4).fill('slide-next'), 'lesson-quiz');
  await optionNamed(app, 'ب').tap();
  await expect.poll(() => saved(page, 'memory')).toHaveProperty(['baa:name', 'askedOn']);
  await app.tap('back', 'lesson-next');
  await expect(app.id('slide-example').first()).toHaveText('ت');
  await app.tap('back');
  await expect(app.id('learnt-baa')).toHaveAttribute('aria-valuenow', '25');
});
