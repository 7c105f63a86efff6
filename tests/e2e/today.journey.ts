import { labels } from '../../src/content/labels';
import { itemById, topicOfItem } from '../../src/content/topics';
import { dayOf } from '../../src/rules/days';
import { content, expect, test, type App } from './support/app';
import { launchWith, saved } from './support/storage';
import { keepParts, playToday, savedLesson } from './support/today';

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
  await app.fakeClock(dayAt(1));
  await app.shortenClips();
  await launchWith(page, [{ name: 'Sami' }, { name: 'Lina' }]);

  const launch = async (day: number, announcement = labels.today.invite) => {
    await page.clock.setSystemTime(dayAt(day));
    await page.reload();
    await app.id('profile-tile').first().tap();
    await expect(app.id('home-today')).toHaveAttribute('aria-label', labels.today.title);
    await expect.poll(() => app.heard()).toContain(announcement);
    await app.tap('home-today');
  };
  /** The letters of later days have their own journey. */
  const launchWords = async (day: number) => {
    await launch(day);
    await keepParts(app, ['remember', 'newWords']);
    await app.id('profile-tile').first().tap();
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

  await launchWords(2);
  expect(asked(await finish([itemById(hard).wordAr]), 'remember')).toEqual(expect.arrayContaining([hard, ...easy]));

  await launchWords(4);
  await playToday(app, { until: (_, at) => at === 3 });
  const [left, percent] = [await savedLesson(app), await percentOf(app)];
  await launch(4, labels.today.carryOn);
  expect([await percentOf(app), await savedLesson(app)]).toEqual([percent, left]);
  await finish();

  await launchWords(9);
  const proved = asked(await finish(), 'remember').filter((id) => easy.includes(id));
  expect(proved).not.toEqual([]);
  await app.tap('home-stars');
  for (const id of proved) await expect(app.id(`sticker-${id}`)).toBeVisible();
  await expect(app.id(`sticker-${hard}`)).toHaveCount(0);
  await app.tap(`sticker-${proved[0]}`);
  await expect.poll(async () => (await app.heard()).at(-1)).toBe(itemById(proved[0]).wordAr);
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
  expect([await saved(page, 'memory', 1), await saved(page, 'path', 1)]).toEqual([{}, {}]);
});

test('with sound off, a lesson that names a retired word is played through midnight to its end', async ({
  app,
  page,
}) => {
  await app.fakeClock(dayAt(1, 23, 50));
  const tasks = [
    ['card', 'retired'],
    ['card', 'cat'],
    ['hear', 'retired'],
    ['hear', 'cat'],
  ];
  const steps = tasks.map(([type, itemId]) => ({ part: 'newWords', task: { type, itemId } }));
  await launchWith(page, [{ today: { day: dayOf(dayAt(1, 12)), steps, at: 0 } }], { soundOn: false });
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
