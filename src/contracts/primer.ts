import type { LetterId } from './letter';
import type { Vowel } from './letterPath';
import type { Item } from './topic';

/** What a reader needs besides the 28 letters and their short vowels. */
export const SIGNS = ['long-vowels', 'sukun', 'taa-marbuta', 'shadda', 'hamza'] as const;

export type Sign = (typeof SIGNS)[number];

/** A stop that teaches nothing is a reading stop. */
export interface Stop {
  id: string;
  teaches?: LetterId | Sign;
  lessonId?: string;
}

export interface PrimerLetter {
  glyph: string;
  nameAr: string;
  syllables: Record<Vowel, { sayAr: string }>;
  lookAlikes: LetterId[];
}

/** A pictured word that the path teaches the child to read. */
export interface PrimerWord {
  id: string;
  text: string;
  /** How many stops must be passed before it can be read. */
  stops: number;
  /** A thing that a child can name from its picture alone. */
  plain?: true;
  /** It has two to four syllables that may be said alone. */
  blends?: true;
  /** Those syllables, as tiles, spell it exactly. */
  builds?: true;
}

/** content/letter-path.json, compiled with all that is too slow to work out as a lesson opens. */
export interface Primer {
  stops: Stop[];
  letters: Record<LetterId, PrimerLetter>;
  /** The most familiar first. */
  words: PrimerWord[];
  /** Nursery words such as مَامَا, which have no card. They are blended and built, and never asked in print. */
  nurseryWords: (Item & PrimerWord)[];
}
