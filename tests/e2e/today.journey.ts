import { labels } from '../../src/content/labels';
import { itemById, topicOfItem } from '../../src/content/topics';
import { content, expect, test, type App } from './support/app';
import { openParentArea, stored } from './support/parent';
import { playToday, savedLesson } from './support/today';

const [hard, ...easy]: string[] = content('wordOrder')[0];
const dayAt = (day: number, hour = 16, minute = 0) => new Date(Date.UTC(2027, 0, 9 + day, hour, minute));
const asked = (steps, part) =>
  steps.flatMap((step) => (step.part === part && step.task.type === 'hear' ? step.task.itemId : []));
const percentOf = (app: App) => app.id('today-progress').getAttribute('aria-valuenow');

test.use({ timezoneId: 'UTC' });

test('over nine days a missed word returns, a lesson resumes, known words are shown, and a sibling is untouched', async ({
  app,
  page,
}) => {
  test.slow();
  await page.clock.install({ time: dayAt(1) });
  await app.startAs();
  await expect.poll(() => app.heard()).toContain(labels.today.invite);
  await app.tap('home-child', 'profile-add');
  await app.fillProfile('Lina', 7);

  const launch = async (day: number) => {
    await page.clock.setSystemTime(dayAt(day));
    await page.reload();
    await app.id('profile-tile').first().tap();
    await expect(app.id('home-today')).toHaveAttribute('aria-label', labels.today.title);
    await app.tap('home-today');
  };
  const finish = async (misses: string[] = []) => {
    const steps = await playToday(app, { misses });
    expect(await percentOf(app)).toBe('100');
    await expect(app.id(/^sticker-/).first()).toBeVisible();
    await app.tap('today-done');
    await expect(app.id('home-today')).toHaveAttribute('aria-label', labels.today.more);
    return steps;
  };

  await launch(1);
  const first = await finish([itemById(hard).wordAr]);
  expect(asked(first, 'newWords').filter((id) => id === hard)).toHaveLength(2);

  await launch(2);
  expect(asked(await finish([itemById(hard).wordAr]), 'remember')).toEqual(expect.arrayContaining([hard, ...easy]));

  // Only the word that was missed is due so soon.
  await launch(3);
  await playToday(app, { until: (_, at) => at === 3 });
  const [left, percent] = [await savedLesson(app), await percentOf(app)];
  expect(asked(left.steps, 'remember').filter((id) => [hard, ...easy].includes(id))).toEqual([hard]);
  await launch(4);
  expect([await percentOf(app), await savedLesson(app)]).toEqual([percent, left]);
  await playToday(app);
  await app.tap('today-done', 'home-today');
  await finish();

  await launch(9);
  await finish();
  await app.tap('home-stars');
  for (const id of easy) await expect(app.id(`sticker-${id}`)).toBeVisible();
  await app.tap(`sticker-${easy[0]}`);
  await expect.poll(async () => (await app.heard()).at(-1)).toBe(itemById(easy[0]).wordAr);
  const stickers = await app.id(/^sticker-/).evaluateAll((views) => views.map((view) => view.dataset.testid));
  const topic = topicOfItem(hard)!;
  const known = topic.itemIds.filter((id) => stickers.includes(`sticker-${id}`)).length;
  await app.tap('back', 'home-topics');
  await expect(app.id(`known-${topic.id}`)).toHaveAttribute(
    'aria-valuenow',
    String(Math.floor((known * 100) / topic.itemIds.length)),
  );

  await app.tap('back', 'home-child');
  await app.id('profile-tile').last().tap();
  await expect(app.id('home-today')).toHaveAttribute('aria-label', labels.today.title);
  await app.tap('home-stars');
  await expect(app.id('album-today')).toBeVisible();
  expect(Object.keys(await stored(page)).filter((key) => /(memory|words|today|path):/.test(key))).toHaveLength(3);
});

test('with sound off, a lesson that names a retired word is played through midnight to its end', async ({
  app,
  page,
}) => {
  await page.clock.install({ time: dayAt(1, 23, 50) });
  await app.startAs();
  await openParentArea(app);
  await app.tap('sound-false', 'back', 'home-today', 'back');
  const tasks = [
    ['card', 'retired'],
    ['card', 'cat'],
    ['hear', 'retired'],
    ['hear', 'cat'],
  ];
  const steps = tasks.map(([type, itemId]) => ({ part: 'newWords', task: { type, itemId } }));
  await page.evaluate(
    (data) => {
      localStorage.setItem(
        Object.keys(localStorage).find((key) => key.includes('today:'))!,
        JSON.stringify({ format: 1, data }),
      );
    },
    { ...(await savedLesson(app)), steps },
  );
  await page.reload();
  await app.tap('home-today');
  await playToday(app, { until: (_, at) => at === 3 });

  await page.clock.setSystemTime(dayAt(2, 0, 1));
  await expect(app.id('subject')).toHaveText(itemById('cat').wordAr);
  await app
    .id('option')
    .and(page.getByLabel(itemById('cat').wordAr, { exact: true }))
    .tap();
  await expect(app.id(/^sticker-/)).toHaveCount(1);
  await app.tap('today-done');
  await expect(app.id('home-today')).toHaveAttribute('aria-label', labels.today.title);
  expect(await app.heard()).toEqual([]);
});
