import type { Span } from '../contracts/visual';
import { DAMMA, FATHA, KASRA, SHADDA, SUKUN } from './marks';
import { HEAVY_LAM, isLong, isVowel } from './phonemes';
import type { Phoneme, Sound } from './phonemes';
import { soundsOf } from './sounds';

export interface Syllable {
  /** Offsets in the NFC text: whole letters with their marks. A doubled letter belongs to both its syllables. */
  span: Span;
  /** The one vowelled spelling of this sound, so that equal sounds share a clip. */
  spoken: string;
  /** As a tile shows it. A doubled letter is written twice, closing one syllable and opening the next. */
  written: string;
}

const SPELLING: Record<string, { mark: string; long: string; openingHamza: string; closingHamza: string }> = {
  a: { mark: FATHA, long: 'ا', openingHamza: 'أ', closingHamza: 'أ' },
  i: { mark: KASRA, long: 'ي', openingHamza: 'إ', closingHamza: 'ئ' },
  u: { mark: DAMMA, long: 'و', openingHamza: 'أ', closingHamza: 'ؤ' },
};

function spell([onset, vowel, ...coda]: Sound[]): string {
  const { mark, long, openingHamza, closingHamza } = SPELLING[vowel[0]];
  // The first half of a doubled و or ي sounds as the long vowel: قُوَّة is قُو and وَهْ.
  if (!isLong(vowel) && coda.length === 1 && coda[0] === long) return spell([onset, vowel.repeat(2)]);
  const letter = onset === 'ء' ? openingHamza : onset;
  const open = onset === 'ء' && vowel === 'aa' ? 'آ' : letter + mark + (isLong(vowel) ? long : '');
  if (coda.length === 0) return open;
  if (coda[0] === coda[1]) return open + coda[0] + SHADDA;
  if (isLong(vowel)) return open + coda.join(SUKUN);
  return open + (coda[0] === 'ء' ? closingHamza : coda[0]) + SUKUN + coda.slice(1).join('');
}

function spanOf(phonemes: Phoneme[]): Span {
  return [phonemes[0].start, Math.max(...phonemes.map(({ end }) => end))];
}

function write(text: string, [start, end]: Span, previous?: Span, next?: Span): string {
  const own = text.slice(start, end);
  const opened = previous && previous[1] > start ? own.replace(SHADDA, '') : own;
  return next && next[0] < end ? opened.replace(/[\u064B-\u0652]+$/, SUKUN) : opened;
}

/** Every syllable opens with one consonant, so one may run across words: فِي الْبَيْت starts with فِلْ. */
export function syllablesOf(text: string): Syllable[] {
  const groups = soundsOf(text).flatMap(({ words }) => {
    const phonemes = words.flat();
    const onsets = phonemes.flatMap((_, index) => (isVowel(phonemes[index + 1]?.sound) ? [index] : []));
    return onsets.map((from, order) => phonemes.slice(from, onsets[order + 1]));
  });
  const spans = groups.map(spanOf);
  return groups.map((phonemes, index) => ({
    span: spans[index],
    spoken: spell(phonemes.map(({ sound }) => (sound === HEAVY_LAM ? 'ل' : sound))),
    written: write(text.normalize('NFC'), spans[index], spans[index - 1], spans[index + 1]),
  }));
}
