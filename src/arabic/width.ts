import { joins } from './letters';
import { stripMarks } from './marks';

/** Widths in ems in Scheherazade New, rounded up: joined to the next letter, and not. */
const WIDTHS: [letters: string, joined: number, ending: number][] = [
  ['اأإآ', 0.36, 0.36],
  [' ', 0.26, 0.26],
  ['ـ', 0.2, 0.2],
  ['بتث', 0.34, 0.98],
  ['نيئىل', 0.4, 0.8],
  ['سش', 0.76, 1.05],
  ['\u25CC', 0.7, 0.7],
  ['صض', 0.87, 1.18],
  ['جحخطظ', 0.73, 0.8],
  ['كفق', 0.68, 1.06],
  ['عغ', 0.53, 0.74],
  ['رزوؤةء', 0.42, 0.42],
];

function measure(text: string): number {
  const letters = [...stripMarks(text)];
  return letters.reduce((sum, letter, i) => {
    const [, joined, ending] = WIDTHS.find(([set]) => set.includes(letter)) ?? ['', 0.55, 0.57];
    return sum + (joins(letter, letters[i + 1]) ? joined : ending);
  }, 0);
}

/** A layout tries many sizes, and asks about the same few texts for each. */
const measured = new Map<string, number>();

/** How wide a line of taught text is, in ems, so that it can be sized before it is drawn. */
export function widthInEms(text: string): number {
  const ems = measured.get(text) ?? measure(text);
  measured.set(text, ems);
  return ems;
}

/** Side room for marks that overhang. It is not padding, since Android clips text at its padding. */
const MARGIN = 0.15;

/** The width that a line of taught text needs, with its margins. */
export function roomInEms(text: string): number {
  return widthInEms(text) + 2 * MARGIN;
}
