import type { Locator, Page } from '@playwright/test';
import { content, expect, test, type App } from './support/app';
import { choicesAt, chooseSettings, poke, runOutOfTime } from './support/games';
import { confirm, openParentArea, stored } from './support/parent';

const ACTIONS: Record<string, (app: App, choice: Locator) => Promise<void>> = {
  balloons: poke,
  ball: (app, goal) => app.drag(app.id('ball'), goal),
  cannon: poke,
  kitchen: (app, food) => app.drag(food, app.id('pot')),
  body: poke,
};

async function open(app: App, gameId: string, ...settings: string[]) {
  await app.page.clock.install();
  await app.startAs();
  await chooseSettings(app, 'sound-false', ...settings);
  await app.tap('home-games', `game-${gameId}`);
}

async function hitTargets(app: App, count: number, act = poke) {
  for (let turn = 0; turn < count; turn++) await act(app, (await choicesAt(app, turn)).right);
  await expect(app.id(`turn-${count}`)).toBeVisible();
}

const secondsLeft = async (app: App) => Number(await app.id('game-time').getAttribute('aria-valuenow'));

const show = (page: Page, state: 'hidden' | 'visible') =>
  page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, state);

for (const [gameId, act] of Object.entries(ACTIONS)) {
  test(`${gameId}: four hits earn a star, and the best score outlives a restart`, async ({ app, page }) => {
    await open(app, gameId);
    await hitTargets(app, 4, act);
    await expect(app.id('game-score')).toHaveText('٤');
    await runOutOfTime(app);
    await expect(app.id('result-score')).toContainText('٤');
    await expect(app.id('result-stars')).toHaveAttribute('aria-valuenow', '1');

    await app.tap('result-again');
    await expect(app.id('game-score')).toHaveText('٠');
    await runOutOfTime(app);
    await expect(app.id('result-best')).toContainText('٤');

    await page.reload();
    await expect(app.id('home-stars')).toHaveText('١');
    await app.tap('home-games');
    await expect(app.id(`best-${gameId}`)).toHaveText('٤');
  });

  test(`${gameId}: with reduced motion on a small phone, every choice is in view and 64 points wide`, async ({
    app,
    page,
  }) => {
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await page.setViewportSize({ width: 360, height: 640 });
    await open(app, gameId);
    await hitTargets(app, 4, async (_, right) => {
      for (const choice of await app.id(/^choice-/).all()) {
        const { width, height } = (await choice.boundingBox())!;
        expect(Math.round(Math.min(width, height))).toBeGreaterThanOrEqual(64);
        await expect(choice).toBeInViewport({ ratio: 0.99 });
      }
      await poke(app, right);
    });
    await expect(app.id('game-score')).toHaveText('٤');
  });
}

test('balloons rise, and wait in view for a slow child', async ({ app, page }) => {
  await open(app, 'balloons');
  const { right } = await choicesAt(app, 0);
  const start = await app.centre(right);
  await page.clock.fastForward(30_000);
  await expect.poll(async () => (await app.centre(right)).y).toBeLessThan(start.y - 100);
  await expect(right).toBeInViewport({ ratio: 0.99 });
});

test('the kitchen takes a drop beside the pot as no try, and a wrong food as a miss', async ({ app, page }) => {
  await open(app, 'kitchen');
  const first = await choicesAt(app, 0);
  await app.slide(await app.centre(first.wrong), { x: 24, y: 560 });
  await hitTargets(app, 1, ACTIONS.kitchen);

  const second = await choicesAt(app, 1);
  await app.drag(second.wrong, app.id('pot'));
  await expect(second.wrong.locator('svg')).toBeVisible();
  await page.clock.runFor(1000);
  await expect(app.id('flight')).toHaveCount(0);
  await app.drag(second.right, app.id('pot'));
  await expect(app.id('turn-2')).toBeVisible();
  await expect(app.id('game-score')).toHaveText('١');
});

test('a region takes the colour that was chosen for it', async ({ app, page }) => {
  const { paints } = content('games').find(({ id }) => id === 'body');
  const asked: string[] = [];
  await open(app, 'body');
  await hitTargets(app, 6, async (_, right) => {
    asked.push((await right.getAttribute('data-testid'))!.replace('choice-', ''));
    await poke(app, right);
  });
  await expect(page.getByTestId(`region-${asked[3]}`)).toHaveAttribute('fill', paints[asked[2]]);
  await expect(page.getByTestId(/^region-/).and(page.locator('[fill="#FFFFFF"]'))).toHaveCount(4);
});

for (const [numerals, digits] of [
  ['arabic', /^[٠-٩]+$/],
  ['western', /^[0-9]+$/],
] as const) {
  test(`the cannon's targets carry ${numerals} numerals`, async ({ app }) => {
    await open(app, 'cannon', `numerals-${numerals}`);
    await expect(app.id(/^choice-/)).toHaveText([digits, digits, digits, digits]);
    await expect(app.id('game-hint')).toHaveText(await (await choicesAt(app, 0)).right.innerText());
  });
}

test('the clock stops in the background, and goes on from there', async ({ app, page }) => {
  await open(app, 'cannon');
  await expect(app.id('turn-0')).toBeVisible();
  await page.clock.fastForward(20_000);
  await expect.poll(() => secondsLeft(app)).toBeLessThanOrEqual(40);
  await show(page, 'hidden');
  const paused = await secondsLeft(app);
  await page.clock.fastForward(300_000);
  expect(await secondsLeft(app)).toBe(paused);
  await show(page, 'visible');
  await expect.poll(() => secondsLeft(app)).toBeLessThan(paused);
  expect(await secondsLeft(app)).toBeGreaterThan(paused - 10);
});

test('a round counts toward minutes, and goes with a reset', async ({ app, page }) => {
  await open(app, 'cannon');
  await hitTargets(app, 3);
  for (let quarter = 0; quarter < 4; quarter++) await page.clock.fastForward(15_000);
  await app.tap('result-back', 'back');
  await openParentArea(app);
  await expect(app.id('parent-minutes')).toContainText('١');
  await expect(app.id('parent-stars')).toContainText('١');

  await app.tap('profile-reset');
  await confirm(app);
  await expect(app.id('parent-minutes')).toContainText('٠');
  await page.reload();
  await app.tap('home-games');
  await expect(app.id('best-cannon')).toHaveText('٠');
});

test('a best score goes with its child', async ({ app, page }) => {
  const scoreKeys = async () => Object.keys(await stored(page)).filter((key) => key.startsWith('games:'));
  await open(app, 'cannon');
  await hitTargets(app, 1);
  await runOutOfTime(app);
  await app.tap('result-back', 'back');
  await expect.poll(scoreKeys).toHaveLength(1);
  await openParentArea(app);
  await app.tap('profile-delete');
  await confirm(app);
  await expect.poll(scoreKeys).toEqual([]);
});
