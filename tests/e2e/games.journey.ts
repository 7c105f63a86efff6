import type { Locator, Page } from '@playwright/test';
import { between } from '../../src/rules/tracingGeometry';
import { content, expect, test, type App, type Point } from './support/app';
import { choicesAt, poke, runOutOfTime, touchesOn } from './support/games';
import { openParentArea } from './support/parent';
import { SIZES } from './support/sizes';
import { launchWith } from './support/storage';

/** Answers with the game's own gesture. */
async function answer(app: App, gameId: string, choice: Locator, thumb?: Point) {
  await app.unshielded();
  const ends = { ball: [app.id('ball'), choice], kitchen: [choice, app.id('pot')] }[gameId] ?? [choice];
  const [from, to] = await Promise.all(ends.map((end) => app.centre(end)));
  const along = (share: number) => between(from, to, share);
  await app.touch(to ? [0, 0.05, 0.1, 0.3, 0.6, 0.9, 1].map(along) : [from], 0, thumb);
}

async function open(app: App, gameId: string, numerals: 'arabic' | 'western' = 'arabic') {
  await app.fakeClock();
  await launchWith(app.page, [{}], { soundOn: false, numerals });
  await app.tap('home-games', `game-${gameId}`);
}

/** Hurries the clock until something has appeared, or gone. */
async function skipTo(app: App, testId: string, count = 1) {
  const skip = () => app.page.clock.fastForward(450).then(() => app.id(testId).count());
  await expect.poll(skip, { intervals: [30, 30, 30, 30, 250] }).toBe(count);
}

async function hitTargets(app: App, count: number, act = (right: Locator, _turn: number) => poke(app, right)) {
  for (let turn = 0; turn < count; turn++) {
    await act((await choicesAt(app, turn)).right, turn);
    await skipTo(app, `turn-${turn + 1}`);
  }
}

/** The choices and taught texts that are too small, or that a finger can't reach. */
function faultsOn(app: App): Promise<string[]> {
  return app.id(/^(choice-|taught$|prompt-|ball$|game-hint$)/).evaluateAll((views) =>
    views.flatMap((view) => {
      const id = view.dataset.testid!;
      if (/taught|target/.test(id)) return parseFloat(getComputedStyle(view).fontSize) >= 24 ? [] : id;
      const { x, y, width, height, right, bottom } = view.getBoundingClientRect();
      const inView = x >= 0 && y >= 0 && right <= innerWidth && bottom <= innerHeight;
      const onTop = view.contains(document.elementFromPoint(x + width / 2, y + height / 2));
      return inView && onTop && Math.min(width, height) > 63.5 ? [] : id;
    }),
  );
}

const secondsLeft = async (app: App) => Number(await app.id('game-time').getAttribute('aria-valuenow'));

const show = (page: Page, state: 'hidden' | 'visible') =>
  page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, state);

for (const { id: gameId } of content('games')) {
  test(`${gameId}: four hits beside a resting thumb earn a star, and the best score outlives a restart`, async ({
    app,
    page,
  }) => {
    await open(app, gameId);
    const { x, y, width, height } = (await app.id('game-field').boundingBox())!;
    // On the margin, and on bare scenery: a thumb that lands on a balloon pops it.
    const down = gameId === 'balloons' ? 12 : height - 130;
    const thumbs = [5, x + width - 25].map((across) => ({ x: across, y: y + down }));
    await hitTargets(app, 4, (right, turn) => answer(app, gameId, right, thumbs[turn % 2]));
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

  test(`${gameId}: with reduced motion, a round goes on through every screen size with all in reach`, async ({
    app,
    page,
  }) => {
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await open(app, gameId);
    await hitTargets(app, 4, async (right, turn) => {
      // Only the body game's turns differ in layout.
      for (const size of gameId === 'body' ? SIZES : [SIZES[turn]]) {
        const before = await secondsLeft(app);
        await page.setViewportSize(size);
        await expect
          .poll(async () => (await app.id('game-field').boundingBox())!.height)
          .toBeCloseTo(size.height - (size.width > size.height ? 96 : 208), -2);
        await expect.poll(() => faultsOn(app)).toEqual([]);
        expect(await secondsLeft(app)).toBeLessThanOrEqual(before);
      }
      await poke(app, right);
    });
    await expect(app.id('game-score')).toHaveText('٤');
  });
}

test('hits are kept when a round is left, or closed in the background', async ({ app, page }) => {
  await open(app, 'balloons');
  await hitTargets(app, 3);
  await app.tap('back');
  await expect(app.id('best-balloons')).toHaveText('٣');

  await app.tap('game-cannon');
  await hitTargets(app, 3);
  await show(page, 'hidden');
  await page.reload();
  await expect(app.id('home-stars')).toHaveText('٢');
});

test('a thumb that rests on a wrong choice through a turn neither blocks a drag nor chooses', async ({ app, page }) => {
  await open(app, 'kitchen');
  const { right, wrong } = await choicesAt(app, 0);
  const [thumb, food, pot] = await Promise.all([wrong, right, app.id('pot')].map((view) => app.centre(view)));
  const send = await touchesOn(app);
  await send('touchStart', { ...thumb, id: 0 });
  await send('touchStart', { ...thumb, id: 0 }, { ...food, id: 1 });
  for (let step = 1; step <= 8; step++)
    await send('touchMove', { ...thumb, id: 0 }, { ...between(food, pot, step / 8), id: 1 });
  await send('touchEnd', { ...pot, id: 1 });
  await skipTo(app, 'turn-1');
  await send('touchEnd');
  await poke(app, (await choicesAt(app, 1)).right);
  await expect(app.id('game-score')).toHaveText('٢');
});

test('balloons rise, and wait in view for a slow child', async ({ app, page }) => {
  await open(app, 'balloons');
  const { right } = await choicesAt(app, 0);
  const start = await app.centre(right);
  await page.clock.fastForward(30_000);
  await expect.poll(async () => (await app.centre(right)).y).toBeLessThan(start.y - 100);
  await expect(right).toBeInViewport({ ratio: 0.99 });
});

test('the kitchen takes a drop beside the pot as no try, and a wrong food as a miss', async ({ app }) => {
  await open(app, 'kitchen');
  const first = await choicesAt(app, 0);
  await app.slide(await app.centre(first.wrong), { x: 24, y: 560 });
  await hitTargets(app, 1, (right) => answer(app, 'kitchen', right));

  const second = await choicesAt(app, 1);
  await app.drag(second.wrong, app.id('pot'));
  await expect(second.wrong.locator('svg')).toBeVisible();
  await skipTo(app, 'flight', 0);
  await app.drag(second.right, app.id('pot'));
  await skipTo(app, 'turn-2');
  await expect(app.id('game-score')).toHaveText('١');
});

test('a quick drag drops the food where the finger lifted, however long its last move', async ({ app }) => {
  await open(app, 'kitchen');
  const paths = [
    [0, 0.2, 0.4, 0.6, 0.8, 1],
    [0, 0.04, 0.08, 1],
  ];
  await hitTargets(app, paths.length, async (right, turn) => {
    const [food, pot] = [await app.centre(right), await app.centre(app.id('pot'))];
    await app.touch(paths[turn].map((share) => between(food, pot, share)));
  });
  await expect(app.id('game-score')).toHaveText('٢');
});

test('on a small phone, where the spots of a body are crowded, the one asked for is whole', async ({ app, page }) => {
  await page.setViewportSize(SIZES[0]);
  await open(app, 'body');
  await hitTargets(app, 8, async (right) => {
    await app.unshielded();
    const covered = await app.id((await right.getAttribute('data-testid'))!).evaluateAll((spots) =>
      spots.flatMap((spot) => {
        const { x, y, width, height } = spot.getBoundingClientRect();
        const shares = [0.03, 0.5, 0.97];
        return shares
          .flatMap((across) => shares.map((down) => document.elementFromPoint(x + across * width, y + down * height)))
          .map((view) => view?.closest<HTMLElement>('[data-testid^=choice-]')?.dataset.testid)
          .filter((id) => id && id !== spot.dataset.testid);
      }),
    );
    expect(covered).toEqual([]);
    await poke(app, right);
  });
});

test('a region takes the colour that was chosen for it', async ({ app, page }) => {
  const { paints } = content('games').find(({ id }) => id === 'body');
  const asked: string[] = [];
  await open(app, 'body');
  await hitTargets(app, 6, async (right) => {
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
    await open(app, 'cannon', numerals);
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

test('a round counts toward minutes and stars', async ({ app, page }) => {
  await open(app, 'cannon');
  await hitTargets(app, 3);
  for (let quarter = 0; quarter < 4; quarter++) await page.clock.fastForward(15_000);
  await app.tap('result-back', 'back');
  await openParentArea(app);
  await expect(app.id('parent-minutes')).toContainText('١');
  await expect(app.id('parent-stars')).toContainText('١');
});
