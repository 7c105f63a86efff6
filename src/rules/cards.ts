import type { Face } from '../contracts/face';
import type { Item } from '../contracts/topic';

/** Up to here a number's picture is one thing, repeated. Past it, and for zero, the picture shows the whole amount. */
const MOST_COUNTED = 20;

/** What a card says, in order. */
export function clipsOf({ wordAr, letter, extraSound }: Item): string[] {
  if (letter) return [wordAr, ...(letter.noteAr ? [letter.noteAr] : []), letter.soundAr, letter.exampleAr];
  return extraSound ? [`animal-${extraSound}`, wordAr] : [wordAr];
}

/** The word that is sounded out syllable by syllable. */
export function slowWordOf({ wordAr, letter }: Item): string {
  return letter?.exampleAr ?? wordAr;
}

/** What stands for an item wherever its word is not shown. */
export function faceOf({ wordAr: sayAr, letter, number, image }: Item): Face {
  if (letter) return { sayAr, label: letter.glyph };
  return { sayAr, image, number, count: number && number <= MOST_COUNTED ? number : undefined };
}
