import { HEAVY_LAM, isLong, isVowel } from '../../src/arabic/phonemes';
import type { Phoneme, Sound } from '../../src/arabic/phonemes';
import { soundsOf } from '../../src/arabic/sounds';
import { EMPHATICS, FRAME, isAmong } from './segments';
import type { PhrasePlan, Segment } from './segments';
import { takeOf } from './takes';
import type { Take } from './takes';

/** An ordinary sentence, on which the generator's statistics are measured. */
export const REFERENCE = 'يَجْلِسُ الْوَلَدُ الصَّغِيرُ فِي حَدِيقَةِ الْبَيْتِ وَيَشْرَبُ كُوبًا مِنَ الْمَاءِ.';

type Part = readonly [tokens: string, frames: number];

/** The model's nearest token for each consonant. Its ʔ says t, so a hamza is a gap that is later made silent. */
// prettier-ignore
const CONSONANTS: Record<Sound, Part> = {
  'ء': [' ', 3], 'ب': ['b', 3], 'ت': ['t', 4], 'ث': ['θ', 4], 'ج': ['ʤ', 4], 'ح': ['h', 5], 'خ': ['x', 5],
  'د': ['d', 3], 'ذ': ['ð', 4], 'ر': ['r', 2], 'ز': ['z', 4], 'س': ['s', 5], 'ش': ['ʃ', 5], 'ص': ['s', 5],
  'ض': ['d', 4], 'ط': ['t', 4], 'ظ': ['z', 4], 'ع': ['a', 4], 'غ': ['ɣ', 4], 'ف': ['f', 4], 'ق': ['ɡ', 5],
  'ك': ['k', 4], 'ل': ['l', 3], 'م': ['m', 3], 'ن': ['n', 3], 'ه': ['h', 3], 'و': ['w', 3], 'ي': ['j', 3],
  [HEAVY_LAM]: ['l', 3],
};
const VOWELS: Record<Sound, string> = { i: 'ɪ', u: 'ʊ', ii: 'iː', uu: 'uː' };
const SHORT_VOWEL = 3;
/** A last long vowel fades as it ends, so it needs more frames to sound as long. */
const FADE = 2;
/** A tail colours the consonant before it, so each kind gets the one that adds nothing to it. */
const TAILS = Object.entries({ بدضج: 'ə.', منلرويع: ', kˈa.' });
const USUAL_TAIL = ' tˈa.';

interface Place {
  sound: Sound;
  before?: Sound;
  after?: Sound;
  word: Phoneme[];
  isStressed: boolean;
  isDoubled: boolean;
  inSentence: boolean;
  isFeminine: boolean;
  inLastSyllable: boolean;
}

function vowelFrames({ sound, after, isStressed, isFeminine, inSentence, inLastSyllable }: Place, take: Take): number {
  if (isLong(sound) && !inLastSyllable) return take.innerLongVowel;
  if (isLong(sound)) return take.longVowel + (after || inSentence ? 0 : FADE);
  if (!after) return take.lastVowel;
  if (isFeminine) return take.feminineA;
  return isStressed ? take.stressedVowel : SHORT_VOWEL;
}

function vowel(place: Place, take: Take): Part {
  const { sound, before, after, word, isStressed } = place;
  const isBack =
    isAmong(`${EMPHATICS}قخغر`, before, after) || isAmong(EMPHATICS, ...word.map((phoneme) => phoneme.sound));
  const [shortA, longA] = isBack ? [take.backA, 'ɑː'] : [take.frontA, 'aː'];
  return [(isStressed ? 'ˈ' : '') + (VOWELS[sound] ?? (isLong(sound) ? longA : shortA)), vowelFrames(place, take)];
}

function consonant({ sound, after, isDoubled, inSentence }: Place, take: Take): Part {
  const [usualToken, frames] = CONSONANTS[sound];
  const token = take.tokens?.[sound] ?? usualToken;
  if (isDoubled) return [token + token, 2 * (frames + take.onset) + (inSentence ? 1 : 2)];
  if (after) return [token, frames + (isVowel(after) ? take.onset : 0)];
  // After a long silence, a last stop's release is not heard as part of the word.
  return [token, frames + take.ending - Number(isAmong('تطكق', sound))];
}

function tailAfter({ sound }: Segment, take: Take): string {
  if (isVowel(sound)) return '.';
  return take.tail ?? TAILS.find(([letters]) => isAmong(letters, sound))?.[1] ?? USUAL_TAIL;
}

function segmentsOf(words: Phoneme[][], take: Take): Segment[] {
  const phonemes = words.flatMap((word) =>
    word.map((phoneme, index) => ({ ...phoneme, word, opensWord: index === 0 })),
  );
  const lastVowel = phonemes.findLastIndex(({ sound }) => isVowel(sound));
  const inSentence = words.length > 2;
  const segments: Segment[] = [];
  phonemes.forEach(({ sound, role, word, opensWord }, index) => {
    const before = phonemes[index - 1]?.sound;
    // A vowel that follows silence starts with its own glottal stop.
    if (sound === before || (sound === 'ء' && index === 0)) return;
    const [isStressed, isDoubled] = [role === 'stressed', sound === phonemes[index + 1]?.sound];
    const after = phonemes[index + (isDoubled ? 2 : 1)]?.sound;
    const isFeminine = sound === 'a' && after === 'ه' && index === phonemes.length - 2;
    const inLastSyllable = index >= lastVowel;
    const place = { sound, before, after, word, isStressed, isDoubled, isFeminine, inLastSyllable, inSentence };
    const [tokens, frames] = isVowel(sound) ? vowel(place, take) : consonant(place, take);
    const space = opensWord && index > 0 && sound !== 'ء' ? ' ' : '';
    const from = segments.at(-1)?.to ?? 0;
    segments.push({ sound, tokens: space + tokens, from, to: from + frames * FRAME, isStressed });
  });
  return segments;
}

/** Every sound of a text, with its tokens and its exact place in time. */
export function planOf(text: string, retake?: Partial<Take>): PhrasePlan[] {
  return soundsOf(text).map(({ words, close }) => {
    const take = takeOf(text, words.length > 2 ? 'sentence' : words.flat().length > 2 ? 'word' : 'syllable', retake);
    const segments = segmentsOf(words, take);
    const { darkness, friction, isCareful } = take;
    return { segments, close, tail: tailAfter(segments[segments.length - 1], take), darkness, friction, isCareful };
  });
}
