import { HEAVY_LAM, isVowel } from '../../src/arabic/phonemes';
import type { Sound } from '../../src/arabic/phonemes';
import { ms } from '../sounds/wave';
import type { Wave } from '../sounds/wave';
import { along } from './curves';
import fitted from './equalisers.json';
import type { Segment } from './segments';
import { equaliser, filtered } from './spectrum';

/** Decibels for each of `bandsHz`. */
type Gains = number[];
type Setting = readonly [time: number, gains: Gains];
type Place = 'first' | 'beforeVowel' | 'beforeConsonant' | 'last';

/** For each place, the consonant's two halves. For each of a, i and u, the edge of the vowel beside it. */
type ConsonantGains = Record<Place, Gains[]> & Record<'vowelAfter' | 'vowelBefore', Record<Sound, Gains>>;

const CONSONANTS: Record<Sound, ConsonantGains> = { ...fitted.consonants, [HEAVY_LAM]: fitted.consonants.ل };
const VOWELS: Record<Sound, Gains> = fitted.vowels;
const VOWEL_EDGE = ms(15);

function placeOf(before?: Sound, after?: Sound): Place {
  if (!before) return 'first';
  if (!after) return 'last';
  return isVowel(after) ? 'beforeVowel' : 'beforeConsonant';
}

function settingsOf({ sound, from, to }: Segment, before?: Sound, after?: Sound): Setting[] {
  if (!isVowel(sound)) {
    const halves = CONSONANTS[sound][placeOf(before, after)];
    return halves.map((gains, half) => [from + ((to - from) * (half + 0.5)) / 2, gains]);
  }
  return [
    [from + VOWEL_EDGE, CONSONANTS[before ?? 'ء'].vowelAfter[sound[0]]],
    [(from + to) / 2, VOWELS[sound]],
    ...(after ? [[to - VOWEL_EDGE, CONSONANTS[after].vowelBefore[sound[0]]] as const] : []),
  ];
}

/** Brings out what tells the sounds apart, gliding between settings. docs/voice.md says how they were fitted. */
export function equalised(wave: Wave, segments: Segment[]): Wave {
  const settings = segments.flatMap((segment, at) =>
    settingsOf(segment, segments[at - 1]?.sound, segments[at + 1]?.sound),
  );
  const bands = fitted.bandsHz.map((hz, band) => ({
    hz,
    curve: settings.map(([time, gains]) => [time, gains[band]] as const),
  }));
  return filtered(wave, (time) => equaliser(bands.map(({ hz, curve }) => [hz, along(curve, time)])));
}
