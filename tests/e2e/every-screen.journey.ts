import AxeBuilder from '@axe-core/playwright';
import { widthInEms } from '../../src/arabic/width';
import { TOUR, approach, returnHome } from '../../scripts/browser/tour';
import { content, expect, test, type App } from './support/app';
import { spilledTexts } from './support/ink';

const SIZES = [
  { width: 360, height: 640 },
  { width: 390, height: 844 },
  { width: 820, height: 1180 },
];

/** Checks the screen that shows, and leaves its screenshot in test-results. */
async function inspect({ page }: App, name: string, withAxe: boolean) {
  await page.waitForTimeout(400);
  await page.screenshot({ path: test.info().outputPath(`${name}.png`) });
  const cramped = await page.evaluate(() =>
    [...document.querySelectorAll<HTMLElement>('button, input, [role=button], [role=radio], [role=tab], [role=switch]')]
      .filter((target) => target.checkVisibility() && Math.min(target.offsetWidth, target.offsetHeight) < 64)
      .map((target) => `${target.dataset.testid ?? target.ariaLabel} is ${target.offsetWidth}x${target.offsetHeight}`),
  );
  expect.soft(cramped, `touch targets on ${name}`).toEqual([]);
  expect
    .soft(await page.evaluate(() => document.documentElement.scrollWidth <= innerWidth), `width of ${name}`)
    .toBe(true);
  expect.soft(await spilledTexts(page), `letters on ${name}`).toEqual([]);
  if (!withAxe) return;
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
    .analyze();
  expect
    .soft(
      violations.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`),
      `axe on ${name}`,
    )
    .toEqual([]);
}

for (const viewport of SIZES) {
  test(`every screen is accessible at ${viewport.width}x${viewport.height}`, async ({ app, page }) => {
    test.setTimeout(300_000);
    const withAxe = viewport === SIZES[0];
    await page.setViewportSize(viewport);
    await page.goto('./');
    await expect(app.id('welcome-start')).toBeVisible();
    await inspect(app, 'welcome', withAxe);
    await app.tap('welcome-start');
    await inspect(app, 'new-profile', withAxe);
    await app.fillProfile('سَامِي', 3);
    await inspect(app, 'picker', withAxe);
    await app.tap('profile-tile');
    await expect(app.id('speaker-hint')).toHaveCount(0);
    await inspect(app, 'home', withAxe);
    for (const stop of TOUR) {
      await (await approach(app, stop)).tap();
      await expect(app.id(new RegExp(`^${stop.shows}`)).first()).toBeVisible();
      await inspect(app, stop.name, withAxe);
      await returnHome(app);
    }
  });
}

test('every letter lies whole on its card, at every size and in a wide window', async ({ app, page }) => {
  await app.startAs();
  await app.tap('home-topics', 'topic-alphabet');
  for (const viewport of [...SIZES, { width: 1180, height: 820 }]) {
    await page.setViewportSize(viewport);
    await app.tap('card-overview', 'overview-alif');
    const spilled = new Set();
    for (const { wordAr } of content('topics/alphabet')) {
      await expect(app.id('card-word')).toHaveText(wordAr);
      for (const text of await spilledTexts(page)) spilled.add(text);
      await page.keyboard.press('ArrowLeft');
    }
    expect.soft([...spilled], `${viewport.width} wide`).toEqual([]);
  }
});

test('every word fits the one line that is reckoned for it, with room for its marks', async ({ app }) => {
  const words = content('topics').flatMap(({ id }) =>
    content(`topics/${id}`).flatMap(({ wordAr, alsoAr }) => [wordAr, alsoAr ?? []].flat()),
  );
  await app.startAs();
  await app.tap('home-topics', 'topic-fruits');
  const inks = await app.id('card-word').evaluate(async (shown, texts: string[]) => {
    const { fontFamily, fontSize, lineHeight } = getComputedStyle(shown);
    const pen = document.createElement('canvas').getContext('2d')!;
    pen.font = `100px ${fontFamily}`;
    await document.fonts.load(pen.font);
    return texts.map((text) => {
      const ink = pen.measureText(text);
      const leading =
        ((100 * parseFloat(lineHeight)) / parseFloat(fontSize) -
          ink.fontBoundingBoxAscent -
          ink.fontBoundingBoxDescent) /
        2;
      const spare = Math.min(
        ink.fontBoundingBoxAscent - ink.actualBoundingBoxAscent,
        ink.fontBoundingBoxDescent - ink.actualBoundingBoxDescent,
      );
      return { text, ems: ink.width / 100, clips: spare + leading < 0 };
    });
  }, words);
  expect(inks.filter(({ text, ems, clips }) => clips || ems > widthInEms(text))).toEqual([]);
});
