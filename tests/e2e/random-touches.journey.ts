import { seeded } from '../support/random';
import { expect, test } from './support/app';
import { launchWith, saved } from './support/storage';
import { stopClock } from './support/touches';

/** CI takes a quick share; TOUCHES=5000 is the full run. */
const TOUCHES = Number(process.env.TOUCHES ?? 500);
const CHECK_EVERY = 50;
const TOUCH_GAP_MS = 500;

test(`${TOUCHES} random taps and swipes reach no crash or dead end, and delete no child`, async ({ app, page }) => {
  test.setTimeout(60_000 + TOUCHES * 500);
  await app.fakeClock();
  await launchWith(app.page);
  const children = async () => (await saved(page, 'profiles')).map(({ id }) => id);
  const [child] = await children();
  const met = new Set<string>();
  const gear = await app.centre(app.id('home-gear'));
  await app.tap('home-games');
  await app.id('game-ball').waitFor();
  const back = await app.centre(app.id('back'));
  await app.tap('back');
  // Time passes by the touch, so that a busy machine takes the same walk.
  await stopClock(app);
  let touchesAtGate = 0;

  for (let done = 0; done < TOUCHES; done += CHECK_EVERY) {
    const random = seeded(done);
    const anywhere = () => ({ x: random() * 390, y: random() * 844 });
    for (let touch = 0; touch < CHECK_EVERY; touch++) {
      const kind = random();
      // The corners that hold Back and the gear get extra taps, so that the walk covers many screens.
      const { x, y } = touch === 0 || kind < 0.05 ? gear : kind < 0.17 ? back : anywhere();
      touchesAtGate += await app.id('gate-question').count();
      if (touch === 0 || kind < 0.8) await page.touchscreen.tap(x, y);
      else await app.slide({ x, y }, anywhere(), 3);
      do await page.clock.fastForward(TOUCH_GAP_MS);
      while (await app.id('tap-shield').count());
    }
    await expect(app.id('crash-home')).toHaveCount(0);
    const wayOut = app.id(/^(back|home-topics|profile-tile|confirm-cancel)$/).first();
    await expect(wayOut).toBeVisible();
    met.add(await page.locator('#root').innerText());
    expect(await children()).toContain(child);
  }
  expect(met.size).toBeGreaterThan(TOUCHES / CHECK_EVERY / 4);
  expect(touchesAtGate).toBeGreaterThan(0);
});
