import { Resvg } from '@resvg/resvg-js';
import { loadGuides, readGuides } from '../../../scripts/content/guides';
import { ALPHABET, formsOf } from '../../../src/arabic/letters';
import { TATWEEL } from '../../../src/arabic/marks';
import type { LetterGuide, Point } from '../../../src/contracts/guide';
import { LETTERS } from '../../../src/contracts/letter';
import { distance, isDot, nearTo } from '../../../src/rules/tracingGeometry';

const FONT = require
  .resolve('@expo-google-fonts/noto-sans-arabic/package.json')
  .replace('package.json', '100Thin/NotoSansArabic_100Thin.ttf');
const UNITS_PER_PIXEL = 10;
const TOP = -900;

const withLetter = (guide: LetterGuide) => ({ ...guide, letter: LETTERS[guide.letterId] });
const problems: string[] = [];
const onFont = readGuides(problems).map(withLetter);
const onBoard = loadGuides([]).map(withLetter);
const find = (letter: string, form: string) => onBoard.find((guide) => guide.letter === letter && guide.form === form)!;

/** The inked pixels of a text, in font units from the left end of its baseline. */
function inkOf(text: string): Point[] {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="200" height="140" viewBox="0 ${TOP} 2000 1400"><text font-size="1000">${text}</text></svg>`;
  const { pixels, width } = new Resvg(svg, { font: { loadSystemFonts: false, fontFiles: [FONT] } }).render();
  const ink: Point[] = [];
  for (let pixel = 0; pixel < pixels.length / 4; pixel++) {
    if (pixels[4 * pixel + 3] < 128) continue;
    ink.push({
      x: ((pixel % width) + 0.5) * UNITS_PER_PIXEL,
      y: (Math.floor(pixel / width) + 0.5) * UNITS_PER_PIXEL + TOP,
    });
  }
  return ink;
}

test('every letter has its four forms', () => {
  expect(problems).toEqual([]);
  expect(onBoard.map(({ letter, form }) => letter + form)).toEqual(
    ALPHABET.flatMap((letter) => ['isolated', 'initial', 'medial', 'final'].map((form) => letter + form)),
  );
});

test.each(onFont)('$letter $form lies on its glyph, and covers it', ({ letter, form, strokes }) => {
  // The font draws a lone haa in its joined shape; U+06D5 is the round one.
  const text = formsOf(letter)[form].replace(/^ه$/, '\u06D5');
  const ink = inkOf(text);
  // The font leaves a lone meem's head open, where school books close it.
  const slack = text === 'م' ? 70 : 25;
  const onInk = (point: Point, reach: number) => ink.some((pixel) => distance(pixel, point) <= reach);
  expect(strokes.flatMap((stroke) => stroke.filter((point) => !onInk(point, isDot(stroke) ? 30 : slack)))).toEqual([]);

  // Guides take in only the near part of a joining line.
  const xs = strokes.flat().map(({ x }) => x);
  const isSpareJoin = ({ x, y }: Point) =>
    Math.abs(y) < 30 &&
    ((text.endsWith(TATWEEL) && x < Math.min(...xs)) || (text.startsWith(TATWEEL) && x > Math.max(...xs)));
  const [onLine, onDot] = [nearTo(strokes, 45), nearTo(strokes.filter(isDot), 75)];
  expect(ink.filter((pixel) => !isSpareJoin(pixel) && !onLine(pixel) && !onDot(pixel))).toEqual([]);
});

test('guides keep a margin, put the body before the dots, and leave room between numbered starts', () => {
  for (const { strokes } of onBoard) {
    expect(strokes.flat().every(({ x, y }) => Math.max(Math.abs(x - 0.5), Math.abs(y - 0.5)) < 0.4)).toBe(true);
    expect(strokes.map((stroke) => (isDot(stroke) ? '.' : '~')).join('')).toMatch(/^~{1,2}\.{0,3}$/);
    const starts = strokes.map(([start]) => start);
    expect(starts.every((start, index) => starts.slice(0, index).every((other) => distance(start, other) > 0.08))).toBe(
      true,
    );
  }
});

test('a joined form starts at its join on the right, and leaves by its join on the left', () => {
  for (const { letter, form, strokes } of onFont) {
    const [text, lines] = [formsOf(letter)[form], strokes.filter((stroke) => !isDot(stroke))];
    const xs = lines.flat().map(({ x }) => x);
    if (text.startsWith(TATWEEL)) expect([text, lines[0][0].x]).toEqual([text, Math.max(...xs)]);
    if (text.endsWith(TATWEEL)) expect(lines.map((line) => line.at(-1)!.x)).toContain(Math.min(...xs));
  }
});

test.each([
  ['ابدرسكلن', 'down'],
  ['حه', 'right'],
  ['عفقوي', 'left'],
  ['صطم', 'up'],
])('each of %s sets off %s', (letters, way) => {
  for (const letter of letters) {
    const [start, , , next] = find(letter, 'isolated').strokes[0];
    const [dx, dy] = [next.x - start.x, next.y - start.y];
    const heading = Math.abs(dx) > Math.abs(dy) ? (dx > 0 ? 'right' : 'left') : dy > 0 ? 'down' : 'up';
    expect([letter, heading]).toEqual([letter, way]);
  }
});
