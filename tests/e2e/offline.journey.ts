import { CHROMIUM } from '../../scripts/browser/chromium';
import { clipAt, content, expect, type App } from './support/app';
import { choicesAt, chooseSettings, poke, runOutOfTime } from './support/games';
import { test, type Host } from './support/host';
import { screenshot } from './support/inspect';
import { openParentArea } from './support/parent';

test.use({ serviceWorkers: 'allow', launchOptions: CHROMIUM });

const ALL = /./;
const clips = (count: number) => Array.from({ length: count }, (_, index) => `clip${index}`);
const mediaServed = (host: Host) => host.served.filter((name) => /\.(mp3|webp)$/.test(name));
const isControlled = (app: App) => app.page.evaluate(() => Boolean(navigator.serviceWorker.controller));

/** Checks for an update, and gives the state in which its worker comes to rest. */
function update(app: App) {
  return app.page.evaluate(async () => {
    const registration = await navigator.serviceWorker.ready;
    await registration.update();
    const worker = (registration.installing ?? registration.waiting)!;
    while (worker.state === 'installing') await new Promise((resume) => (worker.onstatechange = resume));
    return worker.state;
  });
}

test('check 11: on a slow network the app keeps itself, and then works with no server', async ({ app, page, host }) => {
  test.setTimeout(420_000);
  host.latencyMs = 100;

  await test.step("it is usable and installable while it fetches a new child's media first", async () => {
    const start = Date.now();
    await app.startAs('Sami', 3, host.url);
    await expect.poll(() => isControlled(app)).toBe(true);
    const opensAfter = Date.now() - start;
    await expect(app.id('offline-saving')).toBeVisible();
    await expect.poll(() => mediaServed(host).length, { timeout: 60_000 }).toBeGreaterThan(400);
    const firstWords = content('topics')
      .flatMap(({ id }) => content(`topics/${id}`))
      .filter(({ id }) => content('wordOrder')[0].includes(id));
    for (const { wordAr } of firstWords) expect(mediaServed(host).slice(0, 400).map(clipAt)).toContain(wordAr);
    host.mostAtOnce = 0;
    await expect.poll(() => host.mostAtOnce).toBeGreaterThanOrEqual(6);
    // SLOW_NETWORK=1 keeps the delay to the end, and so measures what is worked out below.
    if (!process.env.SLOW_NETWORK) host.latencyMs = 0;

    await app.tap('home-topics', 'topic-fruits');
    await expect(app.id('card-progress')).toHaveAttribute('aria-valuenow', '1');
    const session = await page.context().newCDPSession(page);
    const { installabilityErrors } = await session.send('Page.getInstallabilityErrors');
    expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
    await app.tap('back', 'back');
    await openParentArea(app);
    await expect(app.id('offline-ready')).toBeVisible({ timeout: 240_000 });
    console.log(`Opens offline after ${opensAfter} ms; ${host.served.length} responses in ${Date.now() - start} ms`);
    expect((host.served.length * 0.1) / 6).toBeLessThan(135);
  });

  host.cut = ALL;
  await page.context().setOffline(true);
  await page.reload();
  await test.step('progress is kept, and a card never opened before shows and sounds', async () => {
    await app.tap('home-topics');
    await expect(app.id('ring-fruits')).toHaveAttribute('aria-valuenow', '10');
    await app.tap('topic-animals');
    await expect.poll(() => app.heard('ended')).toContain(content('topics/animals')[0].wordAr);
    await expect(app.id('card-picture').first().locator('img')).not.toHaveJSProperty('naturalWidth', 0);
    await app.tap('back', 'back');
  });

  await test.step('a lesson and a game run to their ends and are saved', async () => {
    const { slides } = content('lessons').find(({ id }) => id === 'letter-baa');
    await app.tap('home-foundation', 'level-1', 'lesson-letter-baa', ...slides.map(() => 'slide-next'));
    await expect(app.id('lesson-summary')).toBeVisible();
    await page.goto('about:blank');
    await app.fakeClock();
    await page.goto(host.url);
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

  await page.goto(`${host.url}privacy.html`);
  await expect(page.getByRole('heading')).toHaveText(['سياسة الخصوصية', 'Privacy policy']);
});

test('a cut is shown, the app opens during it, and keeping resumes where it stopped', async ({ app, page, host }) => {
  await host.deploy('first', clips(200));
  host.cut = /clip1\d\d/;
  await app.startAs('Sami', 3, host.url);
  await expect(app.id('offline-waiting')).toBeVisible();
  await screenshot(app, 'waiting');
  host.cut = ALL;
  await page.reload();
  await openParentArea(app);
  await expect(app.id('offline-waiting')).toBeVisible();
  host.cut = undefined;
  await expect(app.id('offline-ready')).toBeVisible({ timeout: 40_000 });
  expect(host.served.filter((name) => name.startsWith('media/'))).toHaveLength(200);
});

test('a full disk is told, and keeping goes on once there is room', async ({ app, page, host }) => {
  await host.deploy('first', clips(500));
  const session = await page.context().newCDPSession(page);
  const { origin } = new URL(host.url);
  await session.send('Storage.overrideQuotaForOrigin', { origin, quotaSize: 15e6 });
  await app.startAs('Sami', 3, host.url);
  await openParentArea(app);
  await app.id('offline-full').scrollIntoViewIfNeeded();
  await screenshot(app, 'full');
  await session.send('Storage.overrideQuotaForOrigin', { origin });
  await expect(app.id('offline-ready')).toBeVisible({ timeout: 40_000 });
});

test('an update fetches only what changed, and takes over only when it is whole', async ({ app, page, host }) => {
  const relaunch = () => page.goto('about:blank').then(() => page.goto(host.url));
  const opens = (clip: string) =>
    page.evaluate((url) => fetch(url).then(Boolean, () => false), `${host.url}media/${clip}.mp3`);
  await host.deploy('first', ['same', 'old']);
  await app.startAs('Sami', 3, host.url);
  await openParentArea(app);
  await expect(app.id('offline-ready')).toBeVisible();

  host.cut = /new\.mp3/;
  host.served = [];
  await host.deploy('second', ['same', 'new']);
  expect(await update(app)).toBe('redundant');
  host.cut = ALL;
  await relaunch();
  await openParentArea(app);
  await expect(app.id('offline-ready')).toBeVisible();
  expect([await page.locator('meta[name=second]').count(), await opens('old')]).toEqual([0, true]);

  host.cut = undefined;
  expect(await update(app)).toBe('installed');
  const fetched = host.served.filter((name) => !/^(sw\.js|js\/|assets\/assets\/)/.test(name));
  expect(fetched).toEqual(['index.html', 'media/new.mp3']);
  host.cut = ALL;
  await expect
    .poll(() => relaunch().then(() => page.locator('meta[name=second]').count()), { timeout: 60_000 })
    .toBe(1);
  await openParentArea(app);
  expect(await Promise.all(['same', 'new', 'old'].map(opens))).toEqual([true, true, false]);
});

for (const [change, isDeployed] of [
  ['the network returns', false],
  ['a new release is deployed', true],
] as const) {
  test(`screens that could not be fetched open once ${change}`, async ({ app, page, host, faults }) => {
    await host.deploy('first', []);
    host.cut = /sections-/;
    await app.startAs('Sami', 3, host.url);
    await app.tap('home-topics');
    await expect(app.id('needs-network')).toBeVisible();
    if (isDeployed) await host.deploy('second', []);
    host.cut = undefined;
    if (isDeployed) {
      await expect(page.locator('meta[name=second]')).toBeAttached();
      await app.tap('home-topics');
      faults.splice(0, faults.length, ...faults.filter((fault) => !fault.includes('404')));
    }
    await expect(app.id('topic-fruits')).toBeVisible();
  });
}
