import { inkOf } from '../../src/arabic/height';
import { widthInEms } from '../../src/arabic/width';
import { LESSONS } from '../../src/content/course';
import { PATH } from '../../src/content/letterPath';
import { piecesOf } from '../../src/arabic/rude';
import { content, expect, test } from './support/app';
import { spilledTexts } from './support/ink';
import { SIZES } from './support/sizes';
import { launchWith } from './support/storage';

test.use({ contextOptions: { reducedMotion: 'reduce' } });

test('every letter lies whole on its card, at every size and in a wide window', async ({ app, page }) => {
  await app.fakeClock();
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

test('whatever a tile can show keeps its marks within the height that is reckoned for it', async ({ app }) => {
  const visuals = [
    ...content('exercises').flatMap(({ questions }) =>
      questions.flatMap(({ subject, options }) => [subject, ...options]),
    ),
    ...LESSONS.flatMap(({ slides }) => slides.flatMap(({ examples = [] }) => examples)),
  ];
  const texts = new Set([
    ...visuals.flatMap((visual) => visual?.label ?? []),
    ...content('topics').flatMap(({ id }) => content(`topics/${id}`).map(({ wordAr }) => wordAr)),
    ...Object.values(PATH.letters).flatMap(({ glyph, syllables }) => [
      glyph,
      ...Object.values(syllables).map(({ sayAr }) => sayAr),
    ]),
    ...PATH.words.flatMap(({ text, blends }) => (blends ? piecesOf(text).map(({ written }) => written) : [])),
  ]);
  await launchWith(app.page);
  await app.tap('home-topics', 'topic-fruits');
  // In ems from the centre of the line.
  const reaches = await app.id('card-word').evaluate(
    async (shown, all: string[]) => {
      const pen = document.createElement('canvas').getContext('2d')!;
      pen.font = `1000px ${getComputedStyle(shown).fontFamily}`;
      await document.fonts.load(pen.font);
      return all.map((text) => {
        const ink = pen.measureText(text);
        const baseline = (ink.fontBoundingBoxAscent - ink.fontBoundingBoxDescent) / 2;
        return {
          text,
          up: (ink.actualBoundingBoxAscent - baseline) / 1000,
          down: (ink.actualBoundingBoxDescent + baseline) / 1000,
        };
      });
    },
    [...texts],
  );
  const spilled = reaches.filter(({ text, up, down }) => {
    const { ems, sag } = inkOf(text);
    return Math.max(up + sag, down - sag) > ems / 2;
  });
  expect(spilled).toEqual([]);
});
