import { ms } from '../sounds/wave';
import type { Wave } from '../sounds/wave';
import { isVowel } from '../../src/arabic/phonemes';
import { along, clamp, gate } from './curves';
import type { Curve } from './curves';
import { EMPHATICS, isAmong } from './segments';
import type { Segment } from './segments';
import { BIN_HZ, envelopeAt, equaliser, filtered, perBin } from './spectrum';
import type { LogSpectrum } from './spectrum';

// prettier-ignore
const TIGHT = equaliser([[350, -16], [800, 5.6], [1700, 5.6], [2600, 0]]);
// prettier-ignore
const BACK = equaliser([[400, 0], [800, 4.8], [1150, 4.8], [1600, -4.8], [2300, -8], [2900, 0]]);
const MOST_GAIN = 3.5;
const DARKENING = `${EMPHATICS}ق`;

/** The first three formants, in Hz, of each vowel beside an emphatic or ق: in its middle, and where the two meet. */
const DARK_VOWELS: Record<string, { middle: number[]; edge: number[] }> = {
  a: { middle: [660, 1080, 2600], edge: [520, 1020, 2650] },
  i: { middle: [400, 1650, 2500], edge: [440, 1150, 2600] },
  ii: { middle: [340, 2100, 2650], edge: [440, 1150, 2600] },
  u: { middle: [400, 780, 2500], edge: [420, 850, 2600] },
};
const HIGHER_FORMANTS = [3500, 4500, 5500, 6500, 7500, 8500, 9500, 10500, 11500];

/** Near emphatics and uvulars the second formant falls; near ح and ع the first rises. */
export function coloured(raw: Wave, segments: Segment[]): Wave {
  function nearness(time: number, sounds: string[], reach: number): number {
    const distances = segments
      .filter(({ sound }) => sounds.includes(sound))
      .map(({ from, to }) => Math.max(from - time, time - to, 0));
    return Math.max(0, 1 - Math.min(...distances) / ms(reach));
  }
  return filtered(raw, (time) => {
    const back = Math.max(nearness(time, [...DARKENING], 160), nearness(time, [...'خغ'], 100));
    const tight = Math.max(1.3 * nearness(time, ['ع'], 100), 0.7 * nearness(time, ['ح'], 70));
    if (!back && !tight) return undefined;
    const isFront = nearness(time, ['i', 'ii', 'ي'], 25) > 0.5;
    const [first, second] = isFront ? [350, 2200] : [650, 1450];
    const source: Curve = [
      [0, 0],
      [first * (1 + (isFront ? 0.3 : 0.03) * back + 0.45 * tight), first],
      [second * (1 - (isFront ? 0.35 : 0.22) * back - 0.06 * tight), second],
      [3200 * (1 - 0.15 * tight), 3200],
      [4500, 4500],
      [12000, 12000],
    ];
    const envelope = envelopeAt(raw, time);
    return perBin((hz, bin) => {
      const moved = envelope[Math.round(along(source, hz) / BIN_HZ)] - envelope[bin];
      return clamp(moved + tight * TIGHT[bin] + back * BACK[bin], -MOST_GAIN, MOST_GAIN);
    });
  });
}

/** The envelope below 4 kHz of a voice with these formants. */
function envelopeWith(formants: number[]): LogSpectrum {
  const poles = [...formants, ...HIGHER_FORMANTS];
  return perBin((hz) => {
    if (hz > 4000) return 0;
    const source = 0.55 * (hz / 4000) ** 2 - 0.35 * Math.log(1 + (hz / 200) ** 2);
    return poles.reduce((log, centre, order) => {
      const damping = (35 + 15 * order) ** 2;
      return (
        log +
        Math.log((centre ** 2 + damping) / Math.sqrt(((hz - centre) ** 2 + damping) * ((hz + centre) ** 2 + damping)))
      );
    }, source);
  });
}

function vowelPower(envelope: LogSpectrum): number {
  return envelope.subarray(240 / BIN_HZ, 3520 / BIN_HZ).reduce((sum, log) => sum + Math.exp(2 * log), 0);
}

/** Gives each vowel that touches an emphatic or ق the formants of its Arabic form, at the same loudness. */
export function darkened(wave: Wave, segments: Segment[], darkness: number): Wave {
  return filtered(wave, (time) => {
    const at = segments.findIndex(({ from, to }) => time >= from && time < to);
    const [before, here, after] = [segments[at - 1], segments[at], segments[at + 1]];
    if (!isVowel(here?.sound) || !isAmong(DARKENING, before?.sound, after?.sound)) return undefined;
    const { middle, edge } = DARK_VOWELS[here.sound] ?? DARK_VOWELS[here.sound[0]];
    let [formants, share] = [middle, darkness];
    for (const [side, distance] of [
      [before, time - here.from],
      [after, here.to - time],
    ] as const) {
      const pull = Math.exp(-((distance / ms(45)) ** 2));
      if (isAmong(DARKENING, side?.sound)) formants = formants.map((hz, order) => hz + (edge[order] - hz) * pull);
      // The model's own glide to a plain consonant is left alone.
      else if (side) share *= clamp(distance / ms(35));
    }
    const [has, wants] = [envelopeAt(wave, time), envelopeWith(formants)];
    const offset = Math.log(vowelPower(has) / vowelPower(wants)) / 2;
    return perBin(
      (hz, bin) => share * gate(hz, 200, 3300, 200, 800) * clamp(wants[bin] + offset - has[bin], -MOST_GAIN, MOST_GAIN),
    );
  });
}
