import { HEAVY_LAM, isLong, isVowel } from '../../src/arabic/phonemes';
import type { Phoneme, Sound } from '../../src/arabic/phonemes';
import { soundsOf } from '../../src/arabic/sounds';

/** Samples in one frame of the model: 25 ms. */
export const FRAME = 600;
export const EMPHATICS = `صضطظ${HEAVY_LAM}`;

export interface Segment {
  sound: Sound;
  /** What the model is asked to say for it. */
  tokens: string;
  /** In samples from the start of the phrase; both are whole frames. */
  from: number;
  to: number;
  isStressed: boolean;
}

export interface PhrasePlan {
  segments: Segment[];
  close: string;
}

type Part = readonly [tokens: string, frames: number];

/** The model's nearest token for each consonant. Its ʔ says t, so a hamza is a gap that is later made silent. */
// prettier-ignore
const CONSONANTS: Record<Sound, Part> = {
  'ء': [' ', 3], 'ب': ['b', 3], 'ت': ['t', 4], 'ث': ['θ', 4], 'ج': ['ʤ', 4], 'ح': ['h', 5], 'خ': ['x', 5],
  'د': ['d', 3], 'ذ': ['ð', 4], 'ر': ['ɾ', 2], 'ز': ['z', 4], 'س': ['s', 5], 'ش': ['ʃ', 5], 'ص': ['s', 5],
  'ض': ['d', 4], 'ط': ['t', 4], 'ظ': ['ð', 4], 'ع': ['ɑ', 4], 'غ': ['ɣ', 4], 'ف': ['f', 4], 'ق': ['ɡ', 5],
  'ك': ['k', 4], 'ل': ['l', 3], 'م': ['m', 3], 'ن': ['n', 3], 'ه': ['h', 3], 'و': ['w', 3], 'ي': ['j', 3],
  [HEAVY_LAM]: ['l', 3],
};
const VOWELS: Record<Sound, string> = { a: 'a', i: 'ɪ', u: 'ʊ', aa: 'aː', ii: 'iː', uu: 'uː' };
/** A last long vowel fades as it ends, so it needs more frames to sound as long. */
const VOWEL_FRAMES = { short: 3, long: 10, longInSentence: 8, longAtEnd: 13 };

export function isAmong(letters: string, ...sounds: (Sound | undefined)[]): boolean {
  return sounds.some((sound) => sound !== undefined && letters.includes(sound));
}

interface Place {
  sound: Sound;
  before?: Sound;
  after?: Sound;
  word: Phoneme[];
  isStressed: boolean;
  isDoubled: boolean;
  inSentence: boolean;
}

function vowel({ sound, before, after, word, isStressed, inSentence }: Place): Part {
  const isBack =
    isAmong(`${EMPHATICS}قخغر`, before, after) || isAmong(EMPHATICS, ...word.map((phoneme) => phoneme.sound));
  const tokens = (isStressed ? 'ˈ' : '') + (isBack ? VOWELS[sound].replace('a', 'ɑ') : VOWELS[sound]);
  if (!isLong(sound)) return [tokens, VOWEL_FRAMES.short];
  return [tokens, VOWEL_FRAMES[inSentence ? 'longInSentence' : after ? 'long' : 'longAtEnd']];
}

function consonant({ sound, after, isDoubled, inSentence }: Place): Part {
  const [token, frames] = CONSONANTS[sound];
  if (isDoubled) return [token + token, 2 * frames + (inSentence ? 1 : 2)];
  return [token, after || sound === 'ه' ? frames : frames + 1];
}

function segmentsOf(words: Phoneme[][]): Segment[] {
  const phonemes = words.flatMap((word) =>
    word.map((phoneme, index) => ({ ...phoneme, word, opensWord: index === 0 })),
  );
  const segments: Segment[] = [];
  phonemes.forEach(({ sound, role, word, opensWord }, index) => {
    const before = phonemes[index - 1]?.sound;
    // A vowel that follows silence starts with its own glottal stop.
    if (sound === before || (sound === 'ء' && index === 0)) return;
    const [isStressed, isDoubled] = [role === 'stressed', sound === phonemes[index + 1]?.sound];
    const after = phonemes[index + (isDoubled ? 2 : 1)]?.sound;
    const place = { sound, before, after, word, isStressed, isDoubled, inSentence: words.length > 2 };
    const [tokens, frames] = isVowel(sound) ? vowel(place) : consonant(place);
    const space = opensWord && index > 0 && sound !== 'ء' ? ' ' : '';
    const from = segments.at(-1)?.to ?? 0;
    segments.push({ sound, tokens: space + tokens, from, to: from + frames * FRAME, isStressed });
  });
  return segments;
}

/** Every sound of a text, with its tokens and its exact place in time. */
export function planOf(text: string): PhrasePlan[] {
  return soundsOf(text).map(({ words, close }) => ({ segments: segmentsOf(words), close }));
}

export function lengthOf({ segments }: PhrasePlan): number {
  return segments[segments.length - 1].to;
}
