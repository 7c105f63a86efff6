import { roomInEms } from '../arabic/width';
import type { Room } from '../contracts/activity';
import type { Visual } from '../contracts/visual';

export interface VisualLayout {
  /** The picture stands beside the text, and not over it. */
  beside: boolean;
  picture?: Room;
  /** `lift` centres the ink, which hangs below the centre of its line. */
  text?: Room & { size: number; lift: number };
}

/** The smallest that taught text may be drawn. */
export const LEAST_TAUGHT_SIZE = 24;

/**
 * The height that ink needs, how far below the line's centre it hangs, and the largest size worth drawing.
 * A line's box is taller, and overhangs unseen.
 */
const INK = {
  digits: { ems: 0.85, sag: 0, largest: 170 },
  loneDigits: { ems: 1.2, sag: 0, largest: 170 },
  bare: { ems: 1.65, sag: 0.1, largest: 220 },
  marked: { ems: 1.9, sag: 0, largest: 180 },
};
/** Vowel marks, and an alif that carries a sign. */
const REACHES_HIGH = /[\u064B-\u0652\u0670\u0622\u0623]/;
const TEXT_SHARE = 0.42;
const LEAST_TEXT_HEIGHT = Math.ceil(LEAST_TAUGHT_SIZE * INK.marked.ems);
/** A box this many times as wide as it is tall has its picture beside its text. */
const WIDE = 2.4;

function fitText({ image, number, label = '' }: Visual, box: Room, largest: number): VisualLayout['text'] {
  const digits = image ? INK.digits : INK.loneDigits;
  const ink = number !== undefined ? digits : REACHES_HIGH.test(label) ? INK.marked : INK.bare;
  const fitting = Math.min(box.height / ink.ems, box.width / roomInEms(String(number ?? label)));
  const size = Math.floor(Math.min(largest, ink.largest, fitting));
  return { width: box.width, height: box.height, size, lift: ink.sag * size };
}

/** Shares a box between a visual's picture and its text, so that both sizes are known before they are drawn. */
export function layOutVisual(visual: Visual, { width, height }: Room, largestText = Infinity): VisualLayout {
  const box = { width, height };
  if (!visual.label && visual.number === undefined) return { beside: false, picture: visual.image ? box : undefined };
  if (!visual.image) return { beside: false, text: fitText(visual, box, largestText) };
  if (width >= WIDE * height) {
    const text = fitText(visual, { width: width - height, height }, largestText);
    return { beside: true, picture: { width: height, height }, text };
  }
  const textHeight = Math.max(height * TEXT_SHARE, Math.min(LEAST_TEXT_HEIGHT, height / 2));
  const text = fitText(visual, { width, height: textHeight }, largestText);
  return { beside: false, picture: { width, height: height - textHeight }, text };
}
