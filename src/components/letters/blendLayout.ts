import { centredEms } from '../../arabic/height';
import { withoutJoins } from '../../arabic/joining';
import { widthInEms } from '../../arabic/width';
import type { Room } from '../../contracts/activity';
import type { Blend } from '../../rules/letters/blends';
import { TOUCH, space, tints, type Tint } from '../../theme';

/** A syllable keeps its colour as it slides, so that the eye can follow it into the word. */
export const PIECE_TINTS: readonly Tint[] = [tints.language, tints.home, tints.world, tints.people];

export interface BlendLayout extends Room {
  tile: Room;
  gap: number;
  /** Text sizes on a tile and in the joined word. */
  tileSize: number;
  wordSize: number;
  /** For each piece, how far right of the row's middle its centre is: on its tile, and in the word. */
  places: { apart: number; joined: number }[];
}

const MARGIN_EMS = 0.5;

export function layOutBlend({ pieces, wholeAr }: Blend, { width, height }: Room): BlendLayout {
  const count = pieces.length;
  const gap = Math.min(Math.floor((width - count * TOUCH) / (count - 1)), count > 2 ? width / 28 : space.xl);
  const tile = { width: Math.floor(Math.min((width - gap * (count - 1)) / count, height * 1.1)), height };
  const fitted = (text: string, room: number): number =>
    Math.floor(Math.min(height / centredEms(text), room / (widthInEms(text) + MARGIN_EMS)));
  const wordSize = fitted(wholeAr, width);
  const shares = pieces.map(({ joined }) => widthInEms(joined) - widthInEms(joined.replace(withoutJoins(joined), '')));
  const sum = (from: number, to: number): number => shares.slice(from, to).reduce((total, each) => total + each, 0);
  return {
    width,
    height,
    tile,
    gap,
    tileSize: Math.min(wordSize, ...pieces.map(({ alone }) => fitted(alone, tile.width))),
    wordSize,
    places: pieces.map((_, at) => ({
      apart: ((count - 1) / 2 - at) * (tile.width + gap),
      joined: ((sum(at + 1, count) - sum(0, at)) / 2) * wordSize,
    })),
  };
}
