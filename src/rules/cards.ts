import type { Visual } from '../contracts/visual';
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

/** What stands for an item away from its card. `showWord` is for a picture that can't carry it alone. */
export function visualOf({ wordAr: sayAr, letter, number, image }: Item, showWord?: boolean): Visual {
  if (letter) return { sayAr, label: letter.glyph };
  const count = number && number <= MOST_COUNTED ? number : undefined;
  return { sayAr, image, number, count, ...(showWord && { label: sayAr }) };
}
