import { roomInEms } from '../../arabic/width';
import type { Room } from '../../contracts/activity';
import type { Face } from '../../contracts/face';
import { TOUCH, space } from '../../theme';
import { LEAST_TAUGHT_SIZE, layOutFace } from '../faceLayout';

/** A set of tiles. Its width and height are those of the whole set. */
export interface TileLayout extends Room {
  columns: number;
  gap: number;
  sizeOf: (face: Face) => Room & { textSize: number };
  /** See `scaleOf`. */
  scale: number;
}

/** A tile's border, and the thicker edge that it stands on. */
export const TILE_BORDER = 2;
export const TILE_EDGE = 6;
const LEAST_PICTURE = 56;
/** A tile is at most this many times as tall as it is wide, and a picture's tile as wide as it is tall. */
const LONGEST = { text: 1.45, picture: 1.25 };

/** The room for a face inside its tile. */
export function insideTile({ image }: Face, { width, height }: Room): Room {
  const padding = image ? Math.min(width, height) * 0.08 : 0;
  return { width: width - 2 * TILE_BORDER - padding, height: height - TILE_BORDER - TILE_EDGE - padding };
}

/** How many times its least size the smaller part of a face is drawn at. Under 1 it is too small. */
export function scaleOf(face: Face, box: Room): number {
  const { picture, text } = layOutFace(face, box);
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

/** Tiles of the given widths, as tall as suits their faces. All their text has one size, so that none stands out. */
function tilesOf(
  faces: readonly Face[],
  room: Room,
  columns: number,
  gap: number,
  widthOf: (face: Face) => number,
): TileLayout {
  const rows = Math.ceil(faces.length / columns);
  const least = (measure: (face: Face) => number): number => Math.min(...faces.map(measure));
  const inside = (face: Face, height: number): Room => insideTile(face, { width: widthOf(face), height });
  const hasText = faces.some(({ label, number }) => label || number !== undefined);
  const tallest = Math.min(share(room.height, rows, gap), least(widthOf) * LONGEST[hasText ? 'text' : 'picture']);
  const textSize = least((face) => layOutFace(face, inside(face, tallest)).text?.size ?? Infinity);
  const wanted = faces.some(({ image }) => image) ? Infinity : Math.max(TOUCH + space.md, textSize * 2.6);
  const height = Math.floor(Math.min(tallest, wanted));
  const reach = Math.min(height, least(widthOf)) / TOUCH;
  return {
    width: room.width,
    height: rows * (height + gap) - gap,
    columns,
    gap,
    sizeOf: (face) => ({ width: widthOf(face), height, textSize }),
    scale: Math.min(
      reach < 1 ? reach : Infinity,
      least((face) => scaleOf(face, inside(face, height))),
    ),
  };
}

/** Equal tiles, in however many columns draw their faces largest. A short last row must earn its gap. */
export function layOutGrid(faces: readonly Face[], room: Room): TileLayout {
  const gap = Math.min(room.width, room.height) < 300 ? space.sm : space.sm + space.xs;
  const onlyPictures = faces.every(({ image, label }) => image && !label);
  const grids = faces.map((_, index) => {
    const columns = faces.length - index;
    const tall = share(room.height, Math.ceil(faces.length / columns), gap);
    const width = Math.min(
      share(room.width, columns, gap),
      onlyPictures ? Math.floor(tall * LONGEST.picture) : Infinity,
    );
    return tilesOf(faces, room, columns, gap, () => width);
  });
  return best(grids, ({ scale, columns }) => (scale > 1 && faces.length % columns ? Math.max(1, scale * 0.8) : scale));
}

/** The pieces of one word or sentence, in one row. Where they can't all be touched otherwise, it takes the margins. */
export function layOutRow(faces: readonly Face[], room: Room): TileLayout {
  const needOf = ({ label = '' }: Face): number =>
    Math.max(TOUCH, Math.ceil(roomInEms(label) * LEAST_TAUGHT_SIZE) + 2 * TILE_BORDER);
  const spare = Math.max(0, room.width - faces.reduce((sum, face) => sum + needOf(face), 0));
  const gap = Math.min(space.sm, Math.floor(spare / (faces.length - 1)));
  const growth = (room.width - gap * (faces.length - 1)) / (room.width - spare);
  return tilesOf(faces, room, faces.length, gap, (face) => Math.floor(needOf(face) * Math.min(growth, 3)));
}

/** A grid that fits the room if it can, and otherwise grows downward until its faces are large enough. */
export function layOutScrollingGrid(faces: readonly Face[], { width, height }: Room): TileLayout {
  const grid = layOutGrid(faces, { width, height });
  const canGrow = height < faces.length * 2 * TOUCH;
  return grid.scale < 1 && canGrow ? layOutScrollingGrid(faces, { width, height: height + TOUCH }) : grid;
}
