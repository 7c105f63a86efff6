import { seeded } from '../support/random';
import { expect, test } from './support/app';
import { stored } from './support/parent';

/** CI takes a quick share; TOUCHES=5000 is the full run. */
const TOUCHES = Number(process.env.TOUCHES ?? 500);
const CHECK_EVERY = 50;

test(`${TOUCHES} random taps and swipes reach no crash or dead end, and delete no child`, async ({ app, page }) => {
  test.setTimeout(60_000 + TOUCHES * 500);
  await app.startAs();
  const children = async () => JSON.parse((await stored(page)).profiles).data.map(({ id }) => id);
  const [child] = await children();
  const met = new Set<string>();

  for (let done = 0; done < TOUCHES; done += CHECK_EVERY) {
    const random = seeded(done);
    const anywhere = () => ({ x: random() * 390, y: random() * 844 });
    for (let touch = 0; touch < CHECK_EVERY; touch++) {
      const kind = random();
      // The corner that holds the back button gets extra taps, so that the walk covers many screens.
      const { x, y } = kind < 0.12 ? { x: 342, y: 40 } : anywhere();
      if (kind < 0.8) await page.touchscreen.tap(x, y);
      else await app.slide({ x, y }, anywhere(), 3);
    }
    await expect(app.id('crash-home')).toHaveCount(0);
    const wayOut = app.id(/^(back|home-topics|profile-tile|confirm-cancel)$/).first();
    await expect(wayOut).toBeVisible();
    met.add(await page.locator('#root').innerText());
    expect(await children()).toContain(child);
  }
  expect(met.size).toBeGreaterThan(TOUCHES / CHECK_EVERY / 4);
});
