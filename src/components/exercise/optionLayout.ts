import { widthInEms } from '../../arabic/width';
import type { Face } from '../../contracts/face';

export interface OptionLayout {
  columns: number;
  /** The size of one option's face. */
  width: number;
  height: number;
  /** Where each option's own speaker button goes, if it has one. */
  speaker: 'none' | 'below' | 'beside';
}

interface Room {
  width: number;
  height: number;
  gap: number;
  /** The least side of a touch target. */
  touch: number;
}

const LONE_LETTER_EMS = 1.4;
const LONE_WORD_EMS = 3.6;
const TALLEST_TEXT = 120;

/** Letters stand in a row, pictures and words in twos, and phrases one under another. */
export function layOutOptions(options: readonly Face[], { width, height, gap, touch }: Room): OptionLayout {
  const hasPictures = options.some(({ image }) => image);
  const ems = Math.max(...options.map(({ label = '' }) => widthInEms(label)));
  const speaks = options.some(({ label, sayAr }) => label && sayAr);
  const arrange = (columns: number): OptionLayout => {
    const rows = Math.ceil(options.length / columns);
    const [cell, tall] = [(width - gap * (columns - 1)) / columns, (height - gap * (rows - 1)) / rows];
    const speaker = !speaks ? 'none' : columns === 1 || tall < 2 * touch ? 'beside' : 'below';
    const across = cell - (speaker === 'beside' ? touch : 0);
    const down = Math.min(tall - (speaker === 'below' ? touch : 0), hasPictures ? across * 1.25 : TALLEST_TEXT);
    const side = Math.min(across, down);
    const [faceWidth, faceHeight] = hasPictures && !speaks ? [side, side] : [across, down];
    return { columns, speaker, width: Math.floor(faceWidth), height: Math.max(touch, Math.floor(faceHeight)) };
  };
  const inOneRow = arrange(options.length);
  if (hasPictures) {
    const inTwos = arrange(2);
    // A second row must earn its room with clearly larger pictures.
    const gain = Math.min(inTwos.width, inTwos.height) / Math.min(inOneRow.width, inOneRow.height);
    return gain > 1.3 ? inTwos : inOneRow;
  }
  if (ems <= LONE_LETTER_EMS && inOneRow.width >= touch) return inOneRow;
  if (options.length === 3 && inOneRow.width / ems >= 36) return inOneRow;
  const inTwos = arrange(2);
  return ems <= LONE_WORD_EMS && inTwos.width / ems >= 28 ? inTwos : arrange(1);
}

export interface TileLayout {
  width: number;
  height: number;
  /** The height of `count` tiles, wrapped into rows. */
  heightOf: (count: number) => number;
}

const LARGEST_TILE = 110;
const TILE_TEXT = 28;

/** Equal tiles, wide enough for the widest, and as large as lets them share one row. */
export function layOutTiles(tiles: readonly Face[], { width: room, gap, touch }: Omit<Room, 'height'>): TileLayout {
  const ems = Math.max(...tiles.map(({ label = '' }) => widthInEms(label)));
  const inOneRow = Math.min(LARGEST_TILE, (room + gap) / tiles.length - gap);
  const height = Math.floor(Math.max(touch, inOneRow));
  const width = Math.floor(Math.max(height, Math.min(ems * TILE_TEXT + 2 * gap, (room - gap) / 2)));
  const perRow = Math.floor((room + gap) / (width + gap));
  return { width, height, heightOf: (count) => Math.ceil(count / perRow) * (height + gap) };
}
