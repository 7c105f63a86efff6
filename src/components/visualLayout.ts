import { inkOf } from '../arabic/height';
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

/** The height of digits in ems, under a picture and alone. */
const DIGIT_EMS = { pictured: 0.85, lone: 1.2 };
/** The largest sizes worth drawing. */
const LARGEST = { digits: 170, inkHeight: 360 };
const TEXT_SHARE = 0.42;
/** A box this many times as wide as it is tall has its picture beside its text. */
const WIDE = 2.4;

function fitText({ image, number, label = '' }: Visual, box: Room, largest: number): VisualLayout['text'] {
  const isNumber = number !== undefined;
  const { ems, sag } = isNumber ? { ems: DIGIT_EMS[image ? 'pictured' : 'lone'], sag: 0 } : inkOf(label);
  const fitting = Math.min(box.height / ems, box.width / roomInEms(String(number ?? label)));
  const size = Math.floor(Math.min(largest, isNumber ? LARGEST.digits : LARGEST.inkHeight / ems, fitting));
  return { width: box.width, height: box.height, size, lift: sag * size };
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
  const leastHeight = Math.ceil(LEAST_TAUGHT_SIZE * inkOf(visual.label ?? '').ems);
  const textHeight = Math.max(height * TEXT_SHARE, Math.min(leastHeight, height / 2));
  const text = fitText(visual, { width, height: textHeight }, largestText);
  return { beside: false, picture: { width, height: height - textHeight }, text };
}
