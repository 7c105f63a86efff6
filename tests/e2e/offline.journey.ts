import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { serve } from '../../scripts/browser/serve';
import { writeServiceWorker } from '../../scripts/build/web';
import { content, expect, test } from './support/app';
import { choicesAt, chooseSettings, poke, runOutOfTime } from './support/games';
import { openParentArea } from './support/parent';

test.use({ serviceWorkers: 'allow' });

let site, root, folder, url;

test.beforeEach(async () => {
  root = fs.mkdtempSync(path.join(os.tmpdir(), 'site-'));
  folder = path.join(root, 'some/folder');
  fs.cpSync(process.env.E2E_DIR ?? 'dist/web', folder, { recursive: true });
  site = await serve(root);
  url = `${site.url}some/folder/`;
});

test.afterEach(() => {
  site.stop();
  fs.rmSync(root, { recursive: true });
});

const isControlled = (page) => page.evaluate(() => Boolean(navigator.serviceWorker.controller));

test('check 11: from a sub-path, the app caches itself, takes an update, and works with no server', async ({
  app,
  page,
  context,
}) => {
  test.setTimeout(420_000);

  await test.step('it is usable while it caches, and installable', async () => {
    await app.startAs('Sami', 3, url);
    await expect(app.id('offline-progress')).toBeVisible();
    await app.tap('home-topics', 'topic-fruits');
    await expect(app.id('card-progress')).toHaveAttribute('aria-valuenow', '1');
    const session = await context.newCDPSession(page);
    const { installabilityErrors } = await session.send('Page.getInstallabilityErrors');
    expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
    await expect.poll(() => isControlled(page), { timeout: 240_000 }).toBe(true);
  });

  await test.step('an update arrives once the app is closed', async () => {
    fs.appendFileSync(path.join(folder, 'index.html'), '<meta name="release" content="next">');
    await writeServiceWorker(folder);
    await page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
    const isWaiting = () => page.evaluate(async () => Boolean((await navigator.serviceWorker.ready).waiting));
    await expect.poll(isWaiting, { timeout: 120_000 }).toBe(true);
    site.stop();
    await expect(async () => {
      await page.goto('about:blank');
      await page.waitForTimeout(1000);
      await page.goto(url);
      await expect(page.locator('meta[name=release]')).toBeAttached({ timeout: 500 });
    }).toPass({ timeout: 60_000 });
  });

  await context.setOffline(true);
  await test.step('progress is kept, and a card never opened before shows and sounds', async () => {
    await app.tap('home-topics');
    await expect(app.id('ring-fruits')).toHaveAttribute('aria-valuenow', '10');
    await app.tap('topic-animals');
    await expect.poll(() => app.heard('ended')).toContain(content('topics/animals')[0].wordAr);
    await expect(app.id('card-picture').first().locator('img')).toHaveJSProperty('naturalWidth', 640);
    await app.tap('back', 'back');
  });

  await test.step('a lesson and a game run to their ends and are saved', async () => {
    const { slides } = content('lessons').find(({ id }) => id === 'letter-baa');
    await app.tap('home-foundation', 'level-1', 'lesson-letter-baa', ...slides.map(() => 'slide-next'));
    await expect(app.id('lesson-summary')).toBeVisible();
    await page.clock.install();
    await page.reload();
    await chooseSettings(app, 'sound-false');
    await app.tap('home-games', 'game-cannon');
    for (const turn of [0, 1, 2]) await poke(app, (await choicesAt(app, turn)).right);
    await expect(app.id('game-score')).toHaveText('٣');
    await runOutOfTime(app);
    await expect(app.id('result-stars')).toHaveAttribute('aria-valuenow', '1');
    await page.reload();
    await expect(app.id('home-stars')).toHaveText('١');
    await openParentArea(app);
    await expect(app.id('parent-lessons')).toContainText('١');
    await expect(app.id('offline-progress')).toHaveAttribute('aria-valuenow', '100');
  });
});
