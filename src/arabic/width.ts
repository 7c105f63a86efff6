import { joins } from './letters';
import { stripMarks } from './marks';

/** Widths in ems in Scheherazade New, rounded up: joined to the next letter, and not. */
const WIDTHS: [letters: string, joined: number, ending: number][] = [
  ['اأإآ ', 0.3, 0.3],
  ['بتثنيئى', 0.3, 0.8],
  ['ل', 0.3, 0.6],
  ['سش', 0.6, 1],
  ['صض', 0.75, 1.1],
  ['جحخطظك', 0.65, 0.7],
  ['فق', 0.45, 0.85],
  ['دذرزوؤةء', 0.45, 0.45],
];

/** How wide a line of taught text is, in ems, so that it can be sized before it is drawn. */
export function widthInEms(text: string): number {
  const letters = [...stripMarks(text)];
  return letters.reduce((sum, letter, i) => {
    const [, joined, ending] = WIDTHS.find(([set]) => set.includes(letter)) ?? ['', 0.55, 0.6];
    return sum + (joins(letter, letters[i + 1]) ? joined : ending);
  }, 0);
}
