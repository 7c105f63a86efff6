import { roomInEms, widthInEms } from '../arabic/width';
import { TOUCH, fonts } from '../theme';

/** Taught text at a size, and the room that it takes. */
export interface TextBox {
  size: number;
  lines: number;
  width: number;
  height: number;
}

/** The picture of a card or a slide is never drawn smaller. */
export const LEAST_PICTURE = 140;
/** Room for marks that overhang the two ends of a line. */
const MARGIN_EMS = roomInEms('');
/** The blank above the first line and below the last, which may lie outside a trimmed box. */
const LEADING_EMS = 0.5;

const wordWidths = new Map<string, number>();

/** Remembered, since a layout tries each word at many sizes. */
function emsOf(word: string): number {
  const ems = wordWidths.get(word) ?? widthInEms(word);
  wordWidths.set(word, ems);
  return ems;
}

/** The largest size at which a text is one line. */
export function fittingSize(text: string, width: number): number {
  return Math.floor(width / (emsOf(text) + MARGIN_EMS));
}

/** Breaks the text between words, before it is drawn. The box is tall enough to be tapped. */
export function textBox(text: string, size: number, width: number, trimmed = true): TextBox {
  let [lines, left] = [0, 0];
  for (const ems of text.split(' ').map(emsOf)) {
    if (ems > left) [lines, left] = [lines + 1, width / size - MARGIN_EMS];
    left -= ems + emsOf(' ');
  }
  const height = Math.ceil(size * (lines * fonts.taught.lineHeight - (trimmed ? LEADING_EMS : 0)));
  return { size, lines, width, height: Math.max(TOUCH, height) };
}
