import { isVowel } from '../../src/arabic/phonemes';
import type { Sound } from '../../src/arabic/phonemes';
import { ms } from '../sounds/wave';
import { along, clamp, gate } from './curves';
import type { Curve } from './curves';
import { isAmong, lengthOf } from './segments';
import type { PhrasePlan } from './segments';

const USUAL_HZ = 128;
/** Where the pitch ends, against the usual pitch: a comma hangs, a question rises, and anything else falls. */
const ENDINGS: Record<string, number> = { '؟': 1.4, '،': 1.04, '؛': 1.04, ':': 1.04 };
const FALL = 0.82;
const AIN_DIP = 0.32;
const VOICELESS = 'ءتثحخسشصطفقكه';

/** On the model's own scale, near what it gives each kind of sound in the middle of a sentence. */
const ENERGY = { vowel: 7.8, sonorant: 6.8, silence: -9 };
const OBSTRUENT_ENERGY = Object.entries({ ءتطقك: -0.7, ثحخف: 2.8, سشص: 4.3, بجدزض: 4.8, ه: 5.3, غ: 5.8, ذظ: 6.3 });
const SMOOTHING = [1, 2, 3, 2, 1];

/** A multiple of the usual pitch over time: a peak on each word's stress, each a little lower than the last. */
function melodyOf(plan: PhrasePlan): Curve {
  const vowels = plan.segments.filter(({ sound }) => isVowel(sound));
  const stressed = vowels.filter(({ isStressed }) => isStressed);
  const accents = stressed.length > 0 ? stressed : [vowels[0]];
  const isQuestion = plan.close === '؟';
  const points: [number, number][] = [[-ms(12), 1]];
  accents.forEach(({ from }, order) => {
    const peak = from + ms(38);
    const height = accents.length > 1 ? 1.24 - (0.14 * order) / (accents.length - 1) : 1.18;
    const previous = points[points.length - 1][0];
    if (order > 0) points.push([Math.max((previous + peak) / 2, peak - ms(160)), height - 0.16]);
    points.push([peak, isQuestion && order === accents.length - 1 ? 1 : height]);
  });
  return [
    ...points,
    [isQuestion ? vowels[vowels.length - 1].to : lengthOf(plan) + ms(25), ENDINGS[plan.close] ?? FALL],
  ];
}

function soundAt({ segments }: PhrasePlan, time: number): Sound | undefined {
  return segments.find(({ from, to }) => time >= from && time < to)?.sound;
}

/** In Hz at each of these times, and 0 where there is no voice. */
export function pitchOf(plan: PhrasePlan, times: Float32Array): Float32Array {
  const melody = melodyOf(plan);
  const ains = plan.segments.filter(({ sound }) => sound === 'ع');
  return times.map((time) => {
    const nearby = [-13, 0, 13].map((offset) => soundAt(plan, time + ms(offset)));
    if (!nearby.some((sound) => sound && !isAmong(VOICELESS, sound))) return 0;
    const tightness = Math.max(0, ...ains.map(({ from, to }) => gate(time, from, to, ms(50))));
    return USUAL_HZ * along(melody, time) * (1 - AIN_DIP * tightness);
  });
}

/** Held up to the last sound. The model's own energy dies away over the last syllable, and takes its consonant along. */
export function energyOf(plan: PhrasePlan, times: Float32Array): Float32Array {
  const end = lengthOf(plan);
  function energyAt(time: number): number {
    const sound = soundAt(plan, clamp(time, 0, end - 1));
    const obstruent = OBSTRUENT_ENERGY.find(([letters]) => isAmong(letters, sound))?.[1];
    const full = isVowel(sound) ? ENERGY.vowel : (obstruent ?? ENERGY.sonorant);
    return ENERGY.silence + (full - ENERGY.silence) * gate(time, -ms(20), end + ms(115), ms(40), ms(70));
  }
  return times.map((time) =>
    SMOOTHING.reduce((sum, weight, at) => sum + (weight / 9) * energyAt(time + ms(12.5 * (at - 2))), 0),
  );
}
