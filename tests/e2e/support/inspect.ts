import AxeBuilder from '@axe-core/playwright';
import type { Stop } from '../../../scripts/browser/tour';
import { expect, test, type App } from './app';
import { spilledTexts } from './ink';
import { SIZES, sizeFaults } from './sizes';

const NO_HINT = '[data-testid=speaker-hint] { display: none }';
/** Where the pieces of one word are laid out, and their test id. */
const ONE_ROW = { 'build-word': 'slot', 'today-build': 'slot', 'today-blend': 'syllable', 'letter-order': 'option' };

/** Outside CI, it leaves a picture in test-results. */
export async function screenshot({ page }: App, name: string) {
  if (!process.env.CI) await page.screenshot({ path: test.info().outputPath(`${name}.jpg`), style: NO_HINT });
}

/** Turns the screen that shows through every size, and checks it. */
export async function inspect(app: App, name: string, kind: Stop['kind']) {
  const { page } = app;
  await app.unshielded();
  for (const size of SIZES) {
    const where = `${name}-${size.width}x${size.height}`;
    await page.setViewportSize(size);
    // This counts the browser's own frames, which bring the resize. A faked clock's do not.
    await page.waitForFunction((count) => ++count.frames > 3, { frames: 0 }, { polling: 'raf' });
    await page.evaluate(async () => {
      await Promise.allSettled([
        document.fonts.ready,
        ...[...document.images].map((image) => image.complete || image.decode()),
      ]);
    });
    await screenshot(app, where);
    expect.soft([...(await sizeFaults(page, kind)), ...(await spilledTexts(page))], where).toEqual([]);
    if (!ONE_ROW[name]) continue;
    const tops = await app
      .id(ONE_ROW[name])
      .evaluateAll((all) => all.map((piece) => piece.getBoundingClientRect().top));
    expect.soft(new Set(tops).size, `rows on ${where}`).toBe(1);
  }
}

export async function expectAccessible({ page }: App, name: string) {
  // Loading axe takes as long as running it, so a page gets it once.
  const axeSource = (await page.evaluate('"axe" in window')) ? ';' : undefined;
  const axe = new AxeBuilder({ page, axeSource })
    .setLegacyMode()
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa']);
  const { violations } = await axe.analyze();
  expect
    .soft(
      violations.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`),
      name,
    )
    .toEqual([]);
}
