import { lettersOf } from '../../../src/arabic/marks';
import { piecesOf } from '../../../src/arabic/rude';
import { fail } from './faults';

/** A word as an author writes it: `before[focus|wrong|wrong]after @picture*count`. All but the word is optional. */
export interface Word {
  text: string;
  before: string;
  focus: string;
  after: string;
  /** What could be written, wrongly, in place of the focus. */
  wrongs: string[];
  /** A picture's name, or a word whose picture is borrowed. */
  picture?: string;
  count?: number;
}

const NOTATION = /^([^[\]|@]*?)(?:\[([^[\]@]*)\]([^[\]|@]*?))?(?: ?@([^*@]+)(?:\*(\d+))?)?$/;

export function parseWord(entry: string): Word {
  const [, before, choices = '', after = '', picture, count] =
    NOTATION.exec(entry) ?? fail('write a word as before[focus|wrong]after @picture*count');
  const [focus, ...wrongs] = choices.split('|');
  if ([focus, ...wrongs, after].some((part) => /^\p{M}/u.test(part))) fail('a bracket parts a mark from its letter');
  return { text: before + focus + after, before, focus, after, wrongs, picture, count: count ? +count : undefined };
}

/** Lam-alif is drawn as one shape, so half of it can be neither lit nor blanked. */
export function keepLamAlifWhole({ before, focus, after }: Word): void {
  const isCut = (left: string, right: string): boolean => /ل\p{M}*$/u.test(left) && /^[اأإآ]/.test(right);
  if (isCut(before, focus) || isCut(focus, after)) fail('the brackets cut a lam-alif in half');
}

export function letterTiles(text: string): string[] {
  return lettersOf(text).map(({ letter, marks }) => letter + marks);
}

export function writtenSyllables(text: string): string[] {
  const pieces = piecesOf(text);
  return pieces.length ? pieces.map(({ written }) => written) : fail(`a syllable of ${text} is rude alone`);
}
