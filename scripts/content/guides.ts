import * as v from 'valibot';
import { formsOf, joins } from '../../src/arabic/letters';
import { TATWEEL } from '../../src/arabic/marks';
import type { LetterGuide, Point, Stroke } from '../../src/contracts/guide';
import type { LetterForm } from '../../src/contracts/lesson';
import { LETTERS, LETTER_IDS } from '../../src/contracts/letter';
import { distance, isDot, lengthOf, resample } from '../../src/rules/tracingGeometry';
import { readContent } from './read';

const FILE = 'content/guides.json';

const POINT = String.raw`-?\d+,-?\d+`;
const CURVE = `${POINT}( ${POINT})+`;
const strokeSchema = v.pipe(
  v.string(),
  v.regex(new RegExp(`^${CURVE}( \\| ${CURVE})*$`), 'write it as "x,y x,y | x,y x,y"'),
);
const pointSchema = v.pipe(v.string(), v.regex(new RegExp(`^${POINT}$`), 'write it as "x,y"'));
const guidesSchema = v.strictObject({
  shapes: v.record(v.string(), v.pipe(v.array(strokeSchema), v.nonEmpty())),
  letters: v.record(
    v.string(),
    v.strictObject({
      shapes: v.array(v.string()),
      dots: v.optional(v.strictObject({ count: v.picklist([1, 2, 3]), at: v.array(pointSchema) })),
    }),
  ),
});

/** Offsets in font units: right, left, then the top. They are wider apart than the font's, to fit a fingertip. */
const DOT_PATTERNS = { 1: ['0,0'], 2: ['75,0', '-75,0'], 3: ['75,42', '-75,42', '0,-85'] };
const SAMPLES_PER_SPAN = 12;
/** The share of the board that a letter's longer side fills, and the least that side is taken to be, in font units. */
const FILL = 0.78;
const LEAST_SIDE = 560;
const STEP = 0.02;

function pointOf(text: string): Point {
  const [x, y] = text.split(',').map(Number);
  return { x, y };
}

/** A cubic Hermite spline through the knots. */
function smooth(knots: Point[]): Stroke {
  const slopes = knots.map((knot, index) => {
    const [before, after] = [knots[index - 1] ?? knot, knots[index + 1] ?? knot];
    const run = distance(before, knot) + distance(knot, after);
    return { x: (after.x - before.x) / run, y: (after.y - before.y) / run };
  });
  return knots.slice(1).flatMap((to, index) =>
    Array.from({ length: SAMPLES_PER_SPAN + 1 }, (_, sample) => {
      const [from, t] = [knots[index], sample / SAMPLES_PER_SPAN];
      const on = (axis: keyof Point): number =>
        from[axis] +
        (to[axis] - from[axis]) * t * t * (3 - 2 * t) +
        distance(from, to) * t * (1 - t) * (slopes[index][axis] * (1 - t) - slopes[index + 1][axis] * t);
      return { x: on('x'), y: on('y') };
    }),
  );
}

/** The guides in the font's own units, where they lie on its glyphs. */
export function readGuides(problems: string[]): LetterGuide[] {
  const source = readContent(FILE, guidesSchema, problems);
  if (!source) return [];
  return LETTER_IDS.flatMap((letterId) =>
    (Object.keys(formsOf(LETTERS[letterId])) as LetterForm[]).flatMap((form, position) => {
      const letter = LETTERS[letterId];
      // A letter that never joins onward lists two shapes: the one that stands alone, and the one that joins back.
      const slot = joins(letter, TATWEEL) ? position : Math.floor(position / 2);
      const { shapes = [], dots } = source.letters[letter] ?? {};
      const body = source.shapes[shapes[slot]];
      if (!body || (dots && !dots.at[slot])) {
        problems.push(`${FILE}: letters > ${letter}: the ${form} form has no ${body ? 'place for its dots' : 'shape'}`);
        return [];
      }
      const lines = body.map((stroke) => stroke.split(' | ').flatMap((curve) => smooth(curve.split(' ').map(pointOf))));
      const marks = (dots ? DOT_PATTERNS[dots.count] : []).map((offset) => {
        const [centre, { x, y }] = [pointOf(dots!.at[slot]), pointOf(offset)];
        return [{ x: centre.x + x, y: centre.y + y }];
      });
      return { letterId, form, strokes: [...lines, ...marks] };
    }),
  );
}

/** Centres a guide on the unit square. Its points are evenly spaced, so that each counts alike towards coverage. */
function onBoard(guide: LetterGuide): LetterGuide {
  const [across, down] = (['x', 'y'] as const).map((axis) => {
    const values = guide.strokes.flat().map((point) => point[axis]);
    const [least, most] = [Math.min(...values), Math.max(...values)];
    return { middle: (least + most) / 2, side: most - least };
  });
  const scale = FILL / Math.max(across.side, down.side, LEAST_SIDE);
  const place = (offset: number): number => Number((0.5 + offset * scale).toFixed(3));
  const strokes = guide.strokes
    .map((stroke) => (isDot(stroke) ? stroke : resample(stroke, Math.ceil((lengthOf(stroke) * scale) / STEP) + 1)))
    .map((stroke) => stroke.map(({ x, y }) => ({ x: place(x - across.middle), y: place(y - down.middle) })));
  return { ...guide, strokes };
}

export function loadGuides(problems: string[]): LetterGuide[] {
  return readGuides(problems).map(onBoard);
}
