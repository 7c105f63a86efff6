import { formInGap } from '../../arabic/joining';
import { piecesOf } from '../../arabic/rude';
import type { Visual } from '../../contracts/visual';
import { LETTERS, type LetterId } from '../../contracts/letter';
import type { LONG_VOWELS } from '../../contracts/letterPath';
import type { Primer } from '../../contracts/primer';
import type { Item } from '../../contracts/topic';
import { visualOf } from '../cards';

export interface BlendPiece {
  /** As its tile shows it. */
  alone: string;
  /** The form that it takes in the whole, with its joining strokes. */
  joined: string;
  sayAr: string;
}

/** Pieces that are sounded one by one, and then slide together. */
export interface Blend {
  pieces: BlendPiece[];
  wholeAr: string;
  /** What the whole means. A lone syllable has no picture. */
  picture?: Visual;
}

const HALVES = {
  aa: { short: 'a', lengthener: 'alif' },
  ii: { short: 'i', lengthener: 'yaa' },
  uu: { short: 'u', lengthener: 'waaw' },
} as const;

/** A doubled letter is on two tiles, and in the word it stays with the second. */
export function wordBlend(item: Item): Blend {
  const { wordAr } = item;
  const syllables = piecesOf(wordAr);
  const pieces = syllables.map(({ written, spoken, span: [start] }, at) => {
    const end = syllables[at + 1]?.span[0] ?? wordAr.length;
    const joined = formInGap(wordAr.slice(0, start), wordAr.slice(start, end), wordAr.slice(end));
    return { alone: written, joined, sayAr: spoken };
  });
  return { pieces, wholeAr: wordAr, picture: visualOf(item) };
}

/** A short syllable and the letter that lengthens it: بَ and ا make بَا. */
export function stretchBlend({ letters }: Primer, letterId: LetterId, vowel: (typeof LONG_VOWELS)[number]): Blend {
  const { short, lengthener } = HALVES[vowel];
  const { syllables } = letters[letterId];
  const [first, second] = [syllables[short].sayAr, LETTERS[lengthener]];
  return {
    pieces: [
      { alone: first, joined: formInGap('', first, second), sayAr: first },
      { alone: second, joined: formInGap(first, second, ''), sayAr: letters[lengthener].nameAr },
    ],
    wholeAr: syllables[vowel].sayAr,
  };
}
