import { RATE, SILENCE, levelled, levels, ms, peakOf, rms, trimmed } from '../sounds/wave';
import type { Wave } from '../sounds/wave';

const STEP = ms(10);
/** In steps. */
const LENGTHS = {
  /** A vowel holds its level this long, and a click does not. */
  vowel: 4,
  /** The room's noise is measured over the quietest stretch of this length. */
  room: 8,
  /** A quiet end shorter than this may be a weak consonant of a file that is already trimmed. */
  consonant: 15,
  gapBefore: 3,
  /** The silence before the release of a last doubled stop, as in بَطّ. */
  gapAfter: 28,
};
/** A voice held below this (-46 dBFS) is too faint to be levelled. */
const FAINTEST = 0.005;
const OVER_ROOM = 2.5;
/** Shares of the loudest vowel's level. */
const [WEAKEST_VOWEL, WEAKEST_CONSONANT] = [0.12, 0.008];
const RUMBLE_HZ = 60;

/** Also removes a microphone's constant offset. */
function withoutRumble(wave: Wave): Wave {
  let slow = wave[0];
  return wave.map((sample) => sample - (slow += ((sample - slow) * 2 * Math.PI * RUMBLE_HZ) / RATE));
}

function windows(values: Wave, width: number): Wave[] {
  return Array.from({ length: values.length - width + 1 }, (_, at) => values.subarray(at, at + width));
}

/** How many of these steps, which lead away from a vowel, still belong to the word. Only a click is louder than it. */
function reach(steps: Wave, floor: number, voice: number, longestGap: number): number {
  let [kept, quiet] = [0, 0];
  for (const [at, level] of steps.entries()) {
    if (level <= floor ? ++quiet > longestGap : level > voice && quiet > 0) break;
    if (level > floor) kept = at + 1;
  }
  const rest = steps.subarray(kept);
  return rest.length < LENGTHS.consonant && peakOf(rest) < WEAKEST_VOWEL * voice ? steps.length : kept;
}

/** The speech in a person's recording, levelled, without the room's noise and the clicks around it. */
export function findSpeech(recorded: Wave): Wave {
  const wave = withoutRumble(recorded);
  const steps = levels(wave, STEP);
  const held = Float32Array.from(windows(steps, LENGTHS.vowel), (window) => Math.min(...window));
  const voice = peakOf(held);
  // Recorders pad a file with true silence, which says nothing about the room.
  const stretches = windows(steps, LENGTHS.room)
    .filter((window) => Math.min(...window) > 1e-5)
    .map(rms);
  const quietest = stretches.reduce((least, level) => Math.min(least, level), Infinity);
  const hasRoom = stretches.filter((level) => level < 1.5 * quietest).length >= LENGTHS.consonant;
  const floor = Math.max(hasRoom ? OVER_ROOM * quietest : 0, WEAKEST_CONSONANT * voice);
  if (voice < FAINTEST || voice <= floor) throw new Error('the recording is silent, or holds only noise');

  const isVowel = (level: number): boolean => level > Math.max(floor, WEAKEST_VOWEL * voice);
  const [first, last] = [held.findIndex(isVowel), held.findLastIndex(isVowel) + LENGTHS.vowel];
  const from = first - reach(steps.slice(0, first).reverse(), floor, voice, LENGTHS.gapBefore);
  const to = last + reach(steps.subarray(last), floor, voice, LENGTHS.gapAfter);
  return trimmed(levelled(wave.subarray(Math.max(0, from - 1) * STEP, (to + 3) * STEP)), 2 * SILENCE);
}
