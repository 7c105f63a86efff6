import type { Point, Stroke } from '../../src/contracts/guide';
import type { Random } from '../../src/rules/random';
import { isDot, lengthOf, nearTo, resample } from '../../src/rules/tracingGeometry';

// Jest's sandbox makes each look-up of a global slow.
const { PI, ceil, cos, floor, hypot, max, min, round, sin } = Math;

const TOLERANCE = 0.08;
const TURN = 2 * PI;

export const times = <T>(count: number, make: (index: number) => T): T[] =>
  Array.from({ length: count }, (_, index) => make(index));

const within = (random: Random, least: number, most: number) => least + (most - least) * random();

function wave(random: Random, height: number, length: number): (along: number) => number {
  const phase = random();
  return (along) => height * sin(TURN * (phase + along / length));
}

/** Where a hand is on a line at each touch event. It crawls and rushes by turns, and cuts corners when it rushes. */
function unevenly(line: Stroke, random: Random): (Point & { along: number })[] {
  const fine = resample(line, ceil(lengthOf(line) / 0.005));
  const speed = wave(random, 5.5, within(random, 0.3, 0.9));
  const last = fine.length - 1 - floor(6 * random());
  const steps: number[] = [];
  for (let step = floor(6 * random()); step < last; step += round(6.5 + speed(step * 0.005))) steps.push(step);
  return [...steps, last].map((step) => ({ ...fine[step], along: step * 0.005 }));
}

/** Offset, wobbling and trembling, with its worst error between 8% and 10% of the board. */
function wobblyTrace(strokes: Stroke[], random: Random): Stroke[] {
  const [shift, heading] = [within(random, 0.02, 0.05), TURN * random()];
  const offset = { x: shift * cos(heading), y: shift * sin(heading) };
  const lines = strokes
    .filter((stroke) => !isDot(stroke))
    .map((line) => {
      const [dx, dy] = [offset.x, offset.y].map((part) => {
        const wobble = wave(random, 0.035, within(random, 0.4, 1.2));
        const tremble = wave(random, 0.007, within(random, 0.06, 0.15));
        return (along: number) => part + wobble(along) + tremble(along);
      });
      return unevenly(line, random).map(({ x, y, along }) => ({ x, y, dx: dx(along), dy: dy(along) }));
    });
  const scale = within(random, TOLERANCE, 0.1) / max(...lines.flat().map(({ dx, dy }) => hypot(dx, dy)));
  const slip = () => within(random, -0.02, 0.02);
  return [
    ...lines.map((line) => line.map(({ x, y, dx, dy }) => ({ x: x + scale * dx, y: y + scale * dy }))),
    ...strokes.filter(isDot).map(([{ x, y }]) => [{ x: x + offset.x + slip(), y: y + offset.y + slip() }]),
  ];
}

/** An invented child's trace. Somewhere it is always further from the guide than the tolerance. */
export function honestTrace(strokes: Stroke[], random: Random): Stroke[] {
  const drawing = wobblyTrace(strokes, random);
  return drawing.flat().every(nearTo(strokes, TOLERANCE)) ? honestTrace(strokes, random) : drawing;
}

/** Maps the unit square on to the box round a line, grown by a margin. */
function boxOf(line: Stroke, margin: number): (across: number, down: number) => Point {
  const [x, y] = (['x', 'y'] as const).map((axis) => {
    const values = line.map((point) => point[axis]);
    const [least, most] = [min(...values) - margin, max(...values) + margin];
    // Any narrower, and a scribble on alif would be alif.
    const side = max(0.2, most - least);
    return (share: number) => (least + most) / 2 + side * (share - 0.5);
  });
  return (across, down) => ({ x: x(across), y: y(down) });
}

const boxesOf = (line: Stroke) => [-0.05, 0, 0.04].map((margin) => boxOf(line, margin));

export function zigzagsOver(line: Stroke): Stroke[] {
  return boxesOf(line).flatMap((at) =>
    [4, 5, 6, 7, 8, 10, 12, 16].flatMap((legs) =>
      [0, 1].flatMap((first) => [
        times(legs + 1, (leg) => at(leg / legs, (leg + first) % 2)),
        times(legs + 1, (leg) => at((leg + first) % 2, leg / legs)),
      ]),
    ),
  );
}

export function ovalsOver(line: Stroke): Stroke[] {
  const round = (step: number) => [cos, sin].map((part) => 0.5 + 0.5 * part((TURN * step) / 24));
  return boxesOf(line).flatMap((at) =>
    [1, 2].map((laps) => times(24 * laps + 1, round).map(([across, down]) => at(across, down))),
  );
}

export function linesOver(line: Stroke): Stroke[] {
  const at = boxOf(line, 0);
  const shares = [0, 0.25, 0.5, 0.75, 1];
  return shares.flatMap((from) =>
    shares.flatMap((to) => [
      [at(0, from), at(1, to)],
      [at(from, 0), at(to, 1)],
    ]),
  );
}
