import type { Sound } from '../../src/arabic/phonemes';
import choices from './chosen-takes.json';

/** One way to say a text. Every take has the same speaker and pitch. Lengths are in the model's frames. */
export interface Take {
  /** The tokens for a short a, and for one beside an emphatic or a uvular. */
  frontA: string;
  backA: string;
  /** Replaces the usual token of these consonants. */
  tokens?: Record<Sound, string>;
  stressedVowel: number;
  /** A long vowel in the phrase's last syllable, and one before it. */
  longVowel: number;
  innerLongVowel: number;
  /** A short vowel that ends the phrase. */
  lastVowel: number;
  /** The a of a last ة. */
  feminineA: number;
  /** Added to a single consonant before a vowel, and to the phrase's last consonant. */
  onset: number;
  ending: number;
  /** Replaces the unheard tokens after a last consonant. */
  tail?: string;
  /** How far a vowel beside an emphatic moves to its Arabic formants, from 0 to 1. */
  darkness: number;
  /** Multiplies the noises and bursts that we add. */
  friction: number;
  /** Adds further cues to the consonants, and the fitted equalisers. */
  isCareful: boolean;
}

const USUAL_TAKE: Take = {
  frontA: 'ɐ',
  backA: 'ʌ',
  stressedVowel: 4,
  longVowel: 11,
  innerLongVowel: 11,
  lastVowel: 3,
  feminineA: 4,
  onset: 0,
  ending: 0,
  darkness: 0.7,
  friction: 1,
  isCareful: false,
};
/** A lone syllable teaches its vowel, so the vowel is at its most open and its darkest. */
const SYLLABLE_TAKE: Take = { ...USUAL_TAKE, frontA: 'a', backA: 'ɑ', darkness: 1 };
const SENTENCE_TAKE: Take = { ...USUAL_TAKE, stressedVowel: 3, longVowel: 8, innerLongVowel: 8 };

/** In a text of one or two words, no context helps the listener. */
export function hasContext(text: string): boolean {
  return text.split(' ').length > 2;
}

const CAREFUL_WORD: Partial<Take> = { isCareful: true, innerLongVowel: 9 };
const CAREFUL_SYLLABLE: Partial<Take> = { isCareful: true, lastVowel: 4, longVowel: 12 };

/** What to try, in this order, when a recogniser mishears the usual take. */
export const RETAKES = {
  brisk: {
    tokens: { ق: 'q', ج: 'ɟ' },
    stressedVowel: 3,
    innerLongVowel: 8,
    longVowel: 10,
    feminineA: 3,
    darkness: 0.5,
  },
  slow: { onset: 1, innerLongVowel: 10, longVowel: 13, darkness: 0.85, friction: 0.8, tail: '.' },
  open: { tokens: { ر: 'ɾ' }, frontA: 'a', backA: 'ɑ', stressedVowel: 3, ending: 1, darkness: 1, friction: 1.4 },
  front: { frontA: 'æ', backA: 'ʌ', feminineA: 5, darkness: 0.6, friction: 1.2, tail: 'ə.' },
  soft: { frontA: 'ɐ', onset: 2, innerLongVowel: 11, longVowel: 13, darkness: 1, friction: 0.5 },
  sharp: { onset: 2, darkness: 0.7, friction: 3 },
  // The rest are for a letter's name or a lone syllable.
  held: { onset: 3, friction: 0.6 },
  firm: { onset: 3, darkness: 0.75, friction: 1.7 },
  light: { onset: -1 },
  dental: { tokens: { ظ: 'ðz' }, onset: 1, darkness: 0.75, friction: 0.6 },
} satisfies Record<string, Partial<Take>>;

const CHOSEN = new Map(
  (Object.keys(RETAKES) as (keyof typeof RETAKES)[]).flatMap((name) =>
    choices[name].map((text: string) => [text, RETAKES[name]] as const),
  ),
);

/** A text with no chosen take gets the usual one of its kind. */
export function takeOf(
  text: string,
  kind: 'syllable' | 'word' | 'sentence',
  retake: Partial<Take> | undefined = CHOSEN.get(text),
): Take {
  const care = hasContext(text) ? {} : kind === 'syllable' ? CAREFUL_SYLLABLE : CAREFUL_WORD;
  return { ...{ syllable: SYLLABLE_TAKE, word: USUAL_TAKE, sentence: SENTENCE_TAKE }[kind], ...care, ...retake };
}
