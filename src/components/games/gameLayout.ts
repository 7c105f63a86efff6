import type { ViewStyle } from 'react-native';
import type { Room } from '../../contracts/activity';
import type { Figure } from '../../contracts/game';
import type { Point } from '../../contracts/guide';
import { TOUCH, space } from '../../theme';

/** `x` and `y` are its centre, from the scene's top left corner. */
export type Box = Point & Room;

export const GRID = 128;
export const PROMPT_HEIGHT = 88;
/** The time bar, the prompt, and the gaps under both. */
const ABOVE_SCENE = PROMPT_HEIGHT + 3 * space.sm;
const BESIDE_SCENE = 200;
/** A scene's width over its height. Any wider, and its backdrop would crowd out the play. */
const WIDEST_SCENE = 1.75;

/** The prompt stands above the scene or, on a phone held sideways, beside it. */
export function shareRoom({ width, height }: Room): { beside: boolean; promptWidth: number; scene: Room } {
  const beside = width > height * WIDEST_SCENE;
  const left = beside ? { width: width - BESIDE_SCENE - space.md, height } : { width, height: height - ABOVE_SCENE };
  const scene = { ...left, width: Math.floor(Math.min(left.width, left.height * WIDEST_SCENE)) };
  return { beside, promptWidth: beside ? BESIDE_SCENE : width, scene };
}

export function isWide({ width, height }: Room): boolean {
  return width > height * 1.1;
}

/** The length that a scene's toys are measured in: its width, unless it is too low for that. */
export function scaleOf({ width, height }: Room): number {
  return Math.min(width, height * 0.82);
}

export function placed({ x, y, width, height }: Box): ViewStyle {
  return { position: 'absolute', start: x - width / 2, top: y - height / 2, width, height };
}

/** For whatever is only looked at. */
export function scenery(box: Box): ViewStyle {
  return { ...placed(box), pointerEvents: 'none' };
}

/** Four places in an arch, so that none is in the way of a shot at another. */
export function archIn(scene: Room): Box[] {
  const { width, height } = scene;
  const wide = isWide(scene);
  const size = wide ? Math.min(width * 0.23, height * 0.4) : Math.min(width * 0.35, height * 0.26);
  const spare = Math.max(0, height - width * (wide ? 0.6 : 1.25));
  const high = width * (wide ? 0.1 : 0.14) + size / 2 + spare * 0.25;
  const low = high + size * (wide ? 0.25 : 1) + spare * 0.15;
  const [outer, inner] = wide ? [0.13, 0.375] : [0.19, 0.31];
  return [outer, inner, 1 - inner, 1 - outer].map((share, index) =>
    square(width * share, index % 3 ? high : low, size),
  );
}

export function square(x: number, y: number, size: number): Box {
  return { x, y, width: size, height: size };
}

/** Degrees clockwise from straight up. */
export function bearing(from: Point, to: Point): number {
  return (Math.atan2(to.x - from.x, from.y - to.y) * 180) / Math.PI;
}

/** Which of the goals a kick from `from` through `through` is aimed at, or -1 if it goes backwards. */
export function aimedAt(from: Point, through: Point, goals: readonly Point[]): number {
  if (through.y >= from.y) return -1;
  const errors = goals.map((goal) => Math.abs(bearing(from, goal) - bearing(from, through)));
  return errors.indexOf(Math.min(...errors));
}

/** Where a region is tapped when its figure fills `frame`. A small spot grows to a finger's size, within the scene. */
export function spotsOf({ regions }: Figure, regionId: string, frame: Box, scene: Room): Box[] {
  const unit = frame.width / GRID;
  const inside = (centre: number, side: number, room: number): number =>
    Math.max(side / 2, Math.min(centre, room - side / 2));
  const spots = regions.find(({ id }) => id === regionId)?.spots ?? [];
  return spots.map(([x, y, ...sides]) => {
    const [width, height] = sides.map((side) => Math.max(TOUCH, side * unit));
    return {
      x: inside(frame.x + (x - GRID / 2) * unit, width, scene.width),
      y: inside(frame.y + (y - GRID / 2) * unit, height, scene.height),
      width,
      height,
    };
  });
}

/** The largest frame that stands a figure on the scene's floor with all its spots inside, clear of a palette. */
export function frameFor({ regions }: Figure, scene: Room, palette: number): Box {
  const { width, height } = scene;
  const [aside, above] = isWide(scene) ? [palette, 0] : [0, palette];
  const depth = Math.max(GRID, ...regions.flatMap(({ spots }) => spots.map(([, y, , tall]) => y + tall / 2))) / GRID;
  const size = Math.min(width - aside, (height - above) / depth);
  return square(Math.min(width / 2, width - aside - size / 2), height - size * (depth - 0.5), size);
}

/** A strip of `count` wells of paint along the top of a scene, or down the side of a wide one. */
export function paletteIn(scene: Room, count: number): { palette: Box; well: number; wellAt: (index: number) => Box } {
  const wide = isWide(scene);
  const length = (wide ? scene.height : scene.width) - space.md;
  const well = Math.max(TOUCH, length * 0.22);
  const edge = space.sm + well / 2;
  const wellAt = (index: number): Box => {
    const along = space.sm + ((index + 0.5) * length) / count;
    return wide ? square(scene.width - edge, along, well) : square(along, edge, well);
  };
  return { well, wellAt, palette: { ...wellAt((count - 1) / 2), [wide ? 'height' : 'width']: length } };
}
