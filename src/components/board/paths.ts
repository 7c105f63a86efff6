import type { Point, Stroke } from '../../contracts/guide';
import { isDot } from '../../rules/tracingGeometry';

/** The side of the board in SVG units. */
export const UNITS = 1000;
export const INK_WIDTH = 46;
export const DOT_WIDTH = 76;
export const PEN = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

export function lineTo({ x, y }: Point): string {
  'worklet';
  return `L${Math.round(x * UNITS)} ${Math.round(y * UNITS)}`;
}

/** Puts the pen down, with a hair of a line: not every renderer caps a line of no length. */
export function startAt({ x, y }: Point): string {
  'worklet';
  return `M${Math.round(x * UNITS)} ${Math.round(y * UNITS)}h0.1`;
}

export function strokePath(stroke: Stroke): string {
  'worklet';
  return stroke.map((point, index) => (index ? lineTo(point) : startAt(point))).join('');
}

export function pathOf(strokes: Stroke[]): string {
  return strokes.map(strokePath).join('');
}

export function dotsPath(strokes: Stroke[]): string {
  return pathOf(strokes.filter(isDot));
}
