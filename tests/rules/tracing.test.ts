import fc from 'fast-check';
import { GUIDES, guideOf } from '../../src/content/guides';
import type { LetterGuide, Stroke } from '../../src/contracts/guide';
import type { Random } from '../../src/rules/random';
import { traceId } from '../../src/rules/stars';
import { scoreTrace } from '../../src/rules/tracing';
import { distance, isDot, lengthOf, nearTo, resample } from '../../src/rules/tracingGeometry';
import { honestTrace, linesOver, ovalsOver, times, zigzagsOver } from '../support/drawings';
import { seeded } from '../support/random';

const idOf = ({ letterId, form }: LetterGuide) => traceId(letterId, form);
const failing = (isRight: (guide: LetterGuide) => boolean, guides = GUIDES) =>
  guides.filter((guide) => !isRight(guide)).map(idOf);
const dotted = GUIDES.filter(({ strokes }) => strokes.some(isDot));
const baa = guideOf('baa', 'isolated');

/** The guides on which one of the drawings earns three stars in place of the longest line, with all else exact. */
function fooledBy(drawingsOver: (line: Stroke) => Stroke[]) {
  return failing((guide) => {
    const body = guide.strokes.reduce((a, b) => (lengthOf(a) > lengthOf(b) ? a : b));
    const withBody = (drawn: Stroke) => guide.strokes.map((stroke) => (stroke === body ? drawn : stroke));
    return drawingsOver(body).every((drawn) => scoreTrace(guide, withBody(drawn)).stars < 3);
  });
}

describe('over all 112 guides', () => {
  test('an exact trace earns three stars', () => {
    expect(GUIDES).toHaveLength(112);
    expect(failing((guide) => scoreTrace(guide, guide.strokes).stars === 3)).toEqual([]);
  });

  test('of honest traces that leave the tolerance, 95% earn three, and no guide is much harder', () => {
    const wins = GUIDES.map((guide, seed) => {
      const random = seeded(seed);
      return times(20, () => scoreTrace(guide, honestTrace(guide.strokes, random))).filter(({ flaw }) => !flaw).length;
    });
    expect(wins.reduce((a, b) => a + b) / (20 * GUIDES.length)).toBeGreaterThanOrEqual(0.95);
    expect(Math.min(...wins)).toBeGreaterThanOrEqual(16);
  });

  test('no zigzag earns three', () => expect(fooledBy(zigzagsOver)).toEqual([]));

  test('an oval earns three only as ه', () => expect(fooledBy(ovalsOver)).toEqual(['haa:isolated']));

  test('a straight line earns three only as ا', () =>
    expect(fooledBy(linesOver)).toEqual(['alif:isolated', 'alif:initial']));

  test('no other letter earns three, but for ـغـ and ـفـ, whose loops differ by less than a wobble', () => {
    const passed = GUIDES.flatMap((guide) =>
      GUIDES.filter(({ letterId, strokes }) => letterId !== guide.letterId && strokes.length === guide.strokes.length)
        .filter(({ strokes }) => scoreTrace(guide, strokes).stars === 3)
        .map((other) => `${idOf(other)} on ${idOf(guide)}`),
    );
    expect(passed).toEqual(['faa:medial on ghain:medial', 'ghain:medial on faa:medial']);
  });

  test('a tap never stands for a line, such as the stem of ـط', () => {
    const tapped = ({ strokes }: LetterGuide) =>
      strokes
        .filter((line) => !isDot(line))
        .flatMap((line) => resample(line, 7).map((tap) => strokes.map((stroke) => (stroke === line ? [tap] : stroke))));
    expect(failing((guide) => tapped(guide).every((drawing) => scoreTrace(guide, drawing).stars < 3))).toEqual([]);
  });

  const anywhere = (random: Random) => ({ x: random(), y: random() });
  test.each<[string, (random: Random) => Stroke[]]>([
    ['a zigzag over the whole board', () => [times(14, (row) => ({ x: row % 2, y: row / 13 }))]],
    ['a scribble', (random) => [times(25, () => anywhere(random))]],
    ['forty random taps', (random) => times(40, () => [anywhere(random)])],
    ['an empty board', () => []],
  ])('%s earns none', (_, draw) => {
    const random = seeded(2);
    expect(
      failing((guide) => times(5, () => scoreTrace(guide, draw(random))).every(({ stars }) => stars === 0)),
    ).toEqual([]);
  });

  test.each<[string, (dot: Stroke) => Stroke[]]>([
    ['missing', () => []],
    ['on the other side of the letter', ([{ x, y }]) => [[{ x, y: y > 0.5 ? y - 0.4 : y + 0.4 }]]],
    ['a tenth of the board too high', ([{ x, y }]) => [[{ x, y: y - 0.1 }]]],
  ])('a last dot that is %s earns two', (_, spoil) => {
    expect(dotted).toHaveLength(60);
    const verdict = (guide: LetterGuide) =>
      scoreTrace(guide, [...guide.strokes.slice(0, -1), ...spoil(guide.strokes.at(-1)!)]);
    expect(failing((guide) => verdict(guide).stars === 2 && verdict(guide).flaw === 'dots', dotted)).toEqual([]);
  });
});

test.each([
  [0.35, 0],
  [0.45, 1],
  [0.6, 1],
  [0.7, 2],
  [0.8, 2],
  [0.9, 3],
])('covering %d of alif earns %d', (coverage, stars) => {
  const alif = guideOf('alif', 'isolated');
  const [top, foot] = [alif.strokes[0][0], alif.strokes[0].at(-1)!];
  const end = { x: 0.5, y: top.y + coverage * (foot.y - top.y) - 0.08 };
  expect(scoreTrace(alif, [[top, end]]).stars).toBe(stars);
});

test('the wrong number of strokes caps at two', () => {
  const [body, dot] = baa.strokes;
  expect(scoreTrace(baa, [body.slice(0, 30), body.slice(30), dot])).toEqual({ stars: 2, flaw: 'strokeCount' });
});

test('scrubbing along the letter is no attempt', () => {
  const [body, dot] = baa.strokes;
  const thereAndBack = [...body, ...[...body].reverse()];
  expect(scoreTrace(baa, [thereAndBack, dot]).stars).toBe(3);
  expect(scoreTrace(baa, [[...thereAndBack, ...thereAndBack], dot])).toEqual({ stars: 0, flaw: 'astray' });
});

test('a dot may be rubbed in', () => {
  const [body, [{ x, y }]] = baa.strokes;
  const rubbed = times(200, (step) => ({ x: x + 0.04 * Math.cos(step), y: y + 0.04 * Math.sin(step) }));
  expect(scoreTrace(baa, [body, rubbed]).stars).toBe(3);
});

test('one tap between two dots serves for only one of them', () => {
  const taa = guideOf('taa', 'isolated');
  const [body, [right], [left]] = taa.strokes;
  const middle = { x: (right.x + left.x) / 2, y: right.y };
  expect(distance(middle, right)).toBeLessThan(0.08);
  expect(scoreTrace(taa, [body, [middle], [body[0]]])).toEqual({ stars: 2, flaw: 'dots' });
});

describe('geometry', () => {
  const coordinate = fc.integer({ min: -20, max: 120 }).map((value) => value / 100);
  const point = fc.record({ x: coordinate, y: coordinate });
  const stroke = fc.array(point, { minLength: 1, maxLength: 8 });

  test('resampling keeps the ends and stays on the line', () => {
    fc.assert(
      fc.property(stroke, (line) => {
        const points = resample(line, 64);
        expect([points.length, points[0], points[63]]).toEqual([64, line[0], line.at(-1)]);
        expect(points.every(nearTo([line], 1e-9))).toBe(true);
      }),
      { seed: 3 },
    );
  });

  test('nearness agrees with a search of closely spaced points', () => {
    fc.assert(
      fc.property(fc.array(stroke, { maxLength: 3 }), fc.array(point), (lines, points) => {
        const [isNear, dense] = [nearTo(lines, 0.2), lines.flatMap((line) => resample(line, 1000))];
        for (const at of points) {
          const nearest = Math.min(...dense.map((other) => distance(at, other)));
          if (Math.abs(nearest - 0.2) > 0.01) expect(isNear(at)).toBe(nearest < 0.2);
        }
      }),
      { seed: 4, numRuns: 40 },
    );
  });
});
