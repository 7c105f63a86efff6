import fc from 'fast-check';
import { letterCardLayout, pictureOn, wordCardLayout } from '../../src/components/cards/cardLayout';
import { deckLayout } from '../../src/components/cards/deckLayout';
import { PROGRESS_HEIGHT, controlLayout } from '../../src/components/controlLayout';
import { EXAMPLE_GAP, slideLayout } from '../../src/components/lessons/slideLayout';
import { insideSheet } from '../../src/components/sheetRoom';
import { LESSONS } from '../../src/content/course';
import { TOPICS, itemsOf } from '../../src/content/topics';

const WINDOWS = [
  [320, 568],
  [360, 640],
  [390, 844],
  [667, 375],
  [844, 390],
  [820, 1180],
  [1180, 820],
];
const pageOf = (width: number, height: number) => ({ width: Math.min(width, 840) - 32, height: height - 96 });
const words = TOPICS.flatMap(({ id }) => itemsOf(id)).filter(({ letter }) => !letter);
const slides = LESSONS.flatMap(({ id, slides }) => slides.map((slide, index) => ({ ...slide, id: `${id} ${index}` })));

describe.each(WINDOWS)('at %ix%i', (width, height) => {
  const page = pageOf(width, height);

  test('every word card fits, with its picture and its word the largest things on it', () => {
    const room = insideSheet(deckLayout(page, { exercise: true, trace: false }).card);
    const cramped = words.filter((item) => {
      const { needs, stage, word, also, sentence } = wordCardLayout(item, room);
      const small = [also, sentence].flatMap((box) => box?.size ?? []);
      const picture = pictureOn(stage);
      const pictureFits = picture >= 140 && picture <= Math.min(stage.width, stage.height);
      return needs > room.height || !pictureFits || small.some((size) => size < 24 || size >= word.size);
    });
    expect(cramped.map(({ id }) => id)).toEqual([]);
  });

  test('a letter card fits', () => {
    const room = insideSheet(deckLayout(page, { exercise: true, trace: true }).card);
    expect(letterCardLayout(room).needs).toBeLessThanOrEqual(room.height);
  });

  test('every slide fits', () => {
    const room = insideSheet(controlLayout({ ...page, height: page.height - PROGRESS_HEIGHT }).page);
    expect(slides.filter((slide) => slideLayout(slide, room).needs > room.height).map(({ id }) => id)).toEqual([]);
  });
});

test("in any room and at any text size, a slide's examples keep within their stage, and can be read and tapped", () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...slides.filter(({ examples }) => examples)),
      fc.integer({ min: 260, max: 800 }),
      fc.integer({ min: 180, max: 1000 }),
      fc.constantFrom(1, 1.3),
      (slide, width, height, textScale) => {
        const { examples: cell, stage } = slideLayout(slide, { width, height }, textScale);
        const rows = Math.ceil(slide.examples.length / cell.columns);
        expect(cell.textSize).toBeGreaterThanOrEqual(24);
        expect(Math.min(cell.width, cell.height)).toBeGreaterThanOrEqual(64);
        expect(cell.columns * (cell.width + EXAMPLE_GAP) - EXAMPLE_GAP).toBeLessThanOrEqual(stage.width);
        expect(rows * (cell.height + EXAMPLE_GAP) - EXAMPLE_GAP).toBeLessThanOrEqual(stage.height);
      },
    ),
    { seed: 8, numRuns: 500 },
  );
});
