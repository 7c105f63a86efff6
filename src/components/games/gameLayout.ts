import type { Figure } from '../../contracts/game';
import { TOUCH } from '../../theme';

export interface Size {
  width: number;
  height: number;
}

export interface Place {
  x: number;
  y: number;
}

/** `x` and `y` are its centre, from the field's top left corner. */
export type Box = Place & Size;

/** Below this the targets would crowd each other, so the screen scrolls instead. */
const LEAST_HEIGHT = 340;
const WIDEST_SHAPE = 0.82;
export const GRID = 128;

/** A field is always upright, whatever the window's shape. */
export function fieldIn(room: Size): Size {
  const height = Math.max(LEAST_HEIGHT, room.height);
  return { width: Math.floor(Math.min(room.width, height * WIDEST_SHAPE)), height };
}

export function square(x: number, y: number, size: number): Box {
  return { x, y, width: size, height: size };
}

/** Degrees clockwise from straight up. */
export function bearing(from: Place, to: Place): number {
  return (Math.atan2(to.x - from.x, from.y - to.y) * 180) / Math.PI;
}

/** Which of the goals a kick from `from` through `through` is aimed at, or -1 if it goes backwards. */
export function aimedAt(from: Place, through: Place, goals: readonly Place[]): number {
  if (through.y >= from.y) return -1;
  const errors = goals.map((goal) => Math.abs(bearing(from, goal) - bearing(from, through)));
  return errors.indexOf(Math.min(...errors));
}

/** Where a region is tapped when its figure fills `frame`. */
export function spotsOf({ regions }: Figure, regionId: string, frame: Box): Box[] {
  const unit = frame.width / GRID;
  const spots = regions.find(({ id }) => id === regionId)?.spots ?? [];
  return spots.map(([x, y, width, height]) => ({
    x: frame.x + (x - GRID / 2) * unit,
    y: frame.y + (y - GRID / 2) * unit,
    width: Math.max(TOUCH, width * unit),
    height: Math.max(TOUCH, height * unit),
  }));
}

/** The largest frame that stands a figure on the field's floor with all its spots inside, under `headroom`. */
export function frameFor({ regions }: Figure, { width, height }: Size, headroom: number): Box {
  const depth = Math.max(GRID, ...regions.flatMap(({ spots }) => spots.map(([, y, , tall]) => y + tall / 2))) / GRID;
  const size = Math.min(width, (height - headroom) / depth);
  return square(width / 2, height - size * (depth - 0.5), size);
}
