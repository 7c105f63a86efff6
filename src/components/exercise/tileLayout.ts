import { roomInEms } from '../../arabic/width';
import type { Room } from '../../contracts/activity';
import type { Visual } from '../../contracts/visual';
import { TOUCH, space } from '../../theme';
import { LEAST_TAUGHT_SIZE, layOutVisual } from '../visualLayout';

/** A set of tiles. Its width and height are those of the whole set. */
export interface TileLayout extends Room {
  columns: number;
  gap: number;
  sizeOf: (visual: Visual) => Room & { textSize: number };
  /** See `scaleOf`. */
  scale: number;
}

/** A tile's border, and the thicker edge that it stands on. */
export const TILE_BORDER = 2;
export const TILE_EDGE = 6;
const LEAST_PICTURE = 56;
/** A tile is at most this many times as tall as it is wide, and a picture's tile as wide as it is tall. */
const LONGEST = { text: 1.45, picture: 1.25 };

/** The room for a visual inside its tile. */
export function insideTile({ image }: Visual, { width, height }: Room): Room {
  const padding = image ? Math.min(width, height) * 0.08 : 0;
  return { width: width - 2 * TILE_BORDER - padding, height: height - TILE_BORDER - TILE_EDGE - padding };
}

/** How many times its least size the smaller part of a visual is drawn at. Under 1 it is too small. */
export function scaleOf(visual: Visual, box: Room): number {
  const { picture, text } = layOutVisual(visual, box);
  const pictureSide = picture ? Math.min(picture.width, picture.height) : Infinity;
  return Math.min(pictureSide / LEAST_PICTURE, (text?.size ?? Infinity) / LEAST_TAUGHT_SIZE);
}

export function best<Choice>(choices: readonly Choice[], worth: (choice: Choice) => number): Choice {
  const worths = choices.map(worth);
  return choices[worths.indexOf(Math.max(...worths))];
}

function share(length: number, parts: number, gap: number): number {
  return Math.floor((length - gap * (parts - 1)) / parts);
}

/** Tiles of the given widths, as tall as suits their visuals. All their text has one size, so that none stands out. */
function tilesOf(
  visuals: readonly Visual[],
  room: Room,
  columns: number,
  gap: number,
  widthOf: (visual: Visual) => number,
): TileLayout {
  const rows = Math.ceil(visuals.length / columns);
  const least = (measure: (visual: Visual) => number): number => Math.min(...visuals.map(measure));
  const inside = (visual: Visual, height: number): Room => insideTile(visual, { width: widthOf(visual), height });
  const hasText = visuals.some(({ label, number }) => label || number !== undefined);
  const tallest = Math.min(share(room.height, rows, gap), least(widthOf) * LONGEST[hasText ? 'text' : 'picture']);
  const textSize = least((visual) => layOutVisual(visual, inside(visual, tallest)).text?.size ?? Infinity);
  const wanted = visuals.some(({ image }) => image) ? Infinity : Math.max(TOUCH + space.md, textSize * 2.6);
  const height = Math.floor(Math.min(tallest, wanted));
  const reach = Math.min(height, least(widthOf)) / TOUCH;
  return {
    width: room.width,
    height: rows * (height + gap) - gap,
    columns,
    gap,
    sizeOf: (visual) => ({ width: widthOf(visual), height, textSize }),
    scale: Math.min(
      reach < 1 ? reach : Infinity,
      least((visual) => scaleOf(visual, inside(visual, height))),
    ),
  };
}

/** Equal tiles, in however many columns draw their visuals largest. A short last row must earn its gap. */
export function layOutGrid(visuals: readonly Visual[], room: Room): TileLayout {
  const gap = Math.min(room.width, room.height) < 300 ? space.sm : space.sm + space.xs;
  const onlyPictures = visuals.every(({ image, label }) => image && !label);
  const grids = visuals.map((_, index) => {
    const columns = visuals.length - index;
    const tall = share(room.height, Math.ceil(visuals.length / columns), gap);
    const width = Math.min(
      share(room.width, columns, gap),
      onlyPictures ? Math.floor(tall * LONGEST.picture) : Infinity,
    );
    return tilesOf(visuals, room, columns, gap, () => width);
  });
  return best(grids, ({ scale, columns }) =>
    scale > 1 && visuals.length % columns ? Math.max(1, scale * 0.8) : scale,
  );
}

/** The pieces of one word or sentence, in one row. Where they can't all be touched otherwise, it takes the margins. */
export function layOutRow(visuals: readonly Visual[], room: Room): TileLayout {
  const needOf = ({ label = '' }: Visual): number =>
    Math.max(TOUCH, Math.ceil(roomInEms(label) * LEAST_TAUGHT_SIZE) + 2 * TILE_BORDER);
  const spare = Math.max(0, room.width - visuals.reduce((sum, visual) => sum + needOf(visual), 0));
  const gap = Math.min(space.sm, Math.floor(spare / (visuals.length - 1)));
  const growth = (room.width - gap * (visuals.length - 1)) / (room.width - spare);
  return tilesOf(visuals, room, visuals.length, gap, (visual) => Math.floor(needOf(visual) * Math.min(growth, 3)));
}

/** A grid that fits the room if it can, and otherwise grows downward until its visuals are large enough. */
export function layOutScrollingGrid(visuals: readonly Visual[], { width, height }: Room): TileLayout {
  const grid = layOutGrid(visuals, { width, height });
  const canGrow = height < visuals.length * 2 * TOUCH;
  return grid.scale < 1 && canGrow ? layOutScrollingGrid(visuals, { width, height: height + TOUCH }) : grid;
}
