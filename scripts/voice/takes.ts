import choices from './chosen-takes.json';

/** One way to say a text. Every take has the same speaker and pitch. Lengths are in the model's frames. */
export interface Take {
  /** The tokens for a short a, and for one beside an emphatic or a uvular. */
  frontA: string;
  backA: string;
  stressedVowel: number;
  longVowel: number;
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
}

const USUAL_TAKE: Take = {
  frontA: 'ɐ',
  backA: 'ʌ',
  stressedVowel: 4,
  longVowel: 11,
  lastVowel: 3,
  feminineA: 4,
  onset: 0,
  ending: 0,
  darkness: 0.7,
  friction: 1,
};
/** A lone syllable teaches its vowel, so the vowel is at its most open and its darkest. */
const SYLLABLE_TAKE: Take = { ...USUAL_TAKE, frontA: 'a', backA: 'ɑ', darkness: 1 };
const SENTENCE_TAKE: Take = { ...USUAL_TAKE, stressedVowel: 3, longVowel: 8 };

/** What to try, in this order, when a recogniser mishears the usual take. */
export const RETAKES = {
  open: {
    frontA: 'a',
    backA: 'ɑ',
    stressedVowel: 3,
    feminineA: 3,
    lastVowel: 2,
    darkness: 1,
    friction: 1.4,
    ending: 1,
  },
  slow: { onset: 1, longVowel: 12, lastVowel: 4, friction: 0.7, darkness: 0.85, tail: '.' },
  brisk: { backA: 'ɑ', stressedVowel: 3, longVowel: 9, darkness: 0.5, friction: 0.6, tail: ' tˈa.' },
  firm: { frontA: 'a', backA: 'ʌ', onset: 1, ending: 1, feminineA: 3, darkness: 1, friction: 1.6, tail: ', kˈa.' },
  front: { frontA: 'æ', backA: 'ʌ', longVowel: 10, lastVowel: 4, darkness: 0.7, friction: 1.2, tail: 'ə.' },
  soft: { frontA: 'ɐ', onset: 2, lastVowel: 4, longVowel: 13, darkness: 1, friction: 0.45 },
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
  return { ...{ syllable: SYLLABLE_TAKE, word: USUAL_TAKE, sentence: SENTENCE_TAKE }[kind], ...retake };
}
