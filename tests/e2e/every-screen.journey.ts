import AxeBuilder from '@axe-core/playwright';
import { widthInEms } from '../../src/arabic/width';
import { TOUR, approach, stops, type Stop } from '../../scripts/browser/tour';
import { content, expect, test, type App } from './support/app';
import { spilledTexts } from './support/ink';
import { sizeFaults } from './support/sizes';
import { launchWith } from './support/storage';

const SIZES = [
  { width: 320, height: 568 },
  { width: 844, height: 390 },
  { width: 820, height: 1180 },
  { width: 390, height: 844 },
];

const NO_HINT = '[data-testid=speaker-hint] { display: none }';

const longest = (entries, textOf) =>
  entries.reduce((a, b) => (widthInEms(textOf(b) ?? '') > widthInEms(textOf(a) ?? '') ? b : a));
const cards = content('topics').flatMap(({ id: topicId, itemIds }) =>
  content(`topics/${topicId}`).map((item, index) => {
    const steps = itemIds.length < 12 ? Array(index).fill('card-next') : ['card-overview', `overview-${item.id}`];
    return { ...item, path: ['home-topics', `topic-${topicId}`, ...steps] };
  }),
);

/** With no `slide`, to the lesson's summary. */
function pathToLesson(lessonId: string, slide?: number): string[] {
  const { level, slides } = content('lessons').find(({ id }) => id === lessonId);
  return ['home-foundation', `level-${level}`, `lesson-${lessonId}`, ...slides.slice(0, slide).fill('slide-next')];
}

/** The content that is hardest to fit. */
const TIGHTEST = [
  ...stops('activity', [
    ['longest-word', longest(cards, ({ wordAr }) => wordAr).path, 'card-word'],
    ['longest-sentence', longest(cards, ({ sentenceAr }) => sentenceAr).path, 'card-sentence'],
    ['two-names', longest(cards, ({ alsoAr, sentenceAr }) => alsoAr && sentenceAr).path, 'card-sentence'],
    ['last-letter', cards.findLast(({ letter }) => letter).path, 'card-exercise'],
    ['last-number', cards.findLast(({ number }) => number).path, 'card-exercise'],
    ['preposition', cards.find(({ motion }) => motion).path, 'card-word'],
    ['letter-forms', pathToLesson('letter-ain', 1), 'letter-forms'],
    ['longest-slide', pathToLesson('spelling-soft-alif', 2), 'slide-text'],
    ['summary', pathToLesson('spelling-tanween'), 'lesson-summary'],
    ['punctuation', [...pathToLesson('spelling-punctuation'), 'exercise-spelling-punctuation-inside'], 'option'],
    ['build-sentence', [...pathToLesson('first-sentences'), 'exercise-first-sentences-build'], 'option'],
    ['madd-types', ['home-exercises', 'exercise-madd-types'], 'option'],
    ['shared-letter', ['home-exercises', 'exercise-shared-letter'], 'option'],
    ['letter-order', ['home-exercises', 'exercise-letter-order'], 'option'],
  ]),
  ...stops('menu', [
    ['worded-overview', ['home-topics', 'topic-hijri-months', 'card-overview'], 'overview-'],
    ['longest-titles', ['home-foundation', 'level-3'], 'lesson-spelling-'],
  ]),
];
/** Where the pieces of one word are laid out, and their test id. */
const ONE_ROW = { 'build-word': 'slot', 'letter-order': 'option' };

/** Turns the screen that shows through every size, and checks it. Outside CI it leaves screenshots in test-results. */
async function inspect(app: App, name: string, kind: Stop['kind']) {
  const { page } = app;
  await app.unshielded();
  for (const size of SIZES) {
    const where = `${name}-${size.width}x${size.height}`;
    await page.setViewportSize(size);
    await page.evaluate(async () => {
      for (let frame = 0; frame < 3; frame++) await new Promise(requestAnimationFrame);
      await Promise.allSettled([
        document.fonts.ready,
        ...[...document.images].map((image) => image.complete || image.decode()),
      ]);
    });
    if (!process.env.CI) await page.screenshot({ path: test.info().outputPath(`${where}.jpg`), style: NO_HINT });
    expect.soft([...(await sizeFaults(page, kind)), ...(await spilledTexts(page))], where).toEqual([]);
    if (!ONE_ROW[name]) continue;
    const tops = await app
      .id(ONE_ROW[name])
      .evaluateAll((all) => all.map((piece) => piece.getBoundingClientRect().top));
    expect.soft(new Set(tops).size, `rows on ${where}`).toBe(1);
  }
}

async function expectAccessible({ page }: App) {
  const axe = new AxeBuilder({ page })
    .setLegacyMode()
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa']);
  const { violations } = await axe.analyze();
  expect.soft(violations.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`)).toEqual([]);
}

// Nothing is then on its way to its place.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

test('screens of the first launch fit every size, and are accessible', async ({ app, page }) => {
  await page.goto('./');
  for (const [name, kind, shows, goOn] of [
    ['welcome', 'activity', 'welcome-start', () => app.tap('welcome-start')],
    ['new-profile', 'adult', 'profile-name', () => app.fillProfile('سَامِي', 3)],
    ['picker', 'menu', 'profile-tile', () => app.tap('profile-tile')],
    ['home', 'menu', 'home-topics', () => undefined],
  ] as const) {
    await app.id(shows).waitFor();
    await inspect(app, name, kind);
    await expectAccessible(app);
    await goOn();
  }
});

for (const stop of [...TOUR, ...TIGHTEST]) {
  test(`screen ${stop.name} fits every size`, async ({ app }) => {
    await launchWith(app.page, [{ name: 'سَامِي' }]);
    await (await approach(app, stop)).tap();
    await app
      .id(new RegExp(`^${stop.shows}`))
      .first()
      .waitFor();
    await inspect(app, stop.name, stop.kind);
    if (TOUR.includes(stop) || stop.name === 'summary') await expectAccessible(app);
  });
}

test('every letter lies whole on its card, at every size and in a wide window', async ({ app, page }) => {
  await launchWith(app.page);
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
  await launchWith(app.page);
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
