/** Mono samples from -1 to 1, at `RATE`. */
export type Wave = Float32Array;

export const RATE = 24_000;
/** Every clip is brought to this loudness, in dBFS. */
export const LOUDNESS = -18;
/** Anything quieter than this amplitude (-52 dBFS) counts as silence. */
export const SILENCE = 0.0025;

/** Leaves room for the overshoot that MP3 coding adds. */
const CEILING = 0.74;
const KNEE = 0.55;

export function ms(milliseconds: number): number {
  return Math.round((milliseconds * RATE) / 1000);
}

export function decibels(amplitude: number): number {
  return 20 * Math.log10(amplitude);
}

export function rms(wave: Wave): number {
  let sum = 1e-12;
  for (let at = 0; at < wave.length; at++) sum += wave[at] * wave[at];
  return Math.sqrt(sum / Math.max(1, wave.length));
}

export function peakOf(wave: Wave): number {
  let peak = 0;
  for (let at = 0; at < wave.length; at++) peak = Math.max(peak, Math.abs(wave[at]));
  return peak;
}

/** The RMS of each stretch of `width` samples. */
export function levels(wave: Wave, width: number): Wave {
  return Float32Array.from({ length: Math.ceil(wave.length / width) }, (_, at) =>
    rms(wave.subarray(at * width, (at + 1) * width)),
  );
}

/** In dBFS. Each stretch counts in proportion to its level, so that pauses do not count. */
export function loudnessOf(wave: Wave): number {
  const stretches = levels(wave, ms(15));
  const moment = (order: number): number => stretches.reduce((sum, level) => sum + level ** order, 0);
  return decibels(Math.sqrt(moment(3) / moment(1)));
}

export function joined(waves: Wave[]): Wave {
  const whole = new Float32Array(waves.reduce((length, wave) => length + wave.length, 0));
  let at = 0;
  for (const wave of waves) {
    whole.set(wave, at);
    at += wave.length;
  }
  return whole;
}

export function silence(milliseconds: number): Wave {
  return new Float32Array(ms(milliseconds));
}

/** Cuts what is quieter than `floor` from both ends, and fades the cuts. */
export function trimmed(wave: Wave, floor: number): Wave {
  const isSound = (sample: number): boolean => Math.abs(sample) > floor;
  const kept = wave.slice(Math.max(0, wave.findIndex(isSound) - ms(3)), wave.findLastIndex(isSound) + ms(20));
  return kept.map((sample, at) => sample * Math.min(1, at / ms(3), (kept.length - at) / ms(20)));
}

/** Scales to `target` dBFS, and rounds off the few peaks that would then be too high. */
export function levelled(wave: Wave, target = LOUDNESS): Wave {
  const gain = 10 ** ((target - loudnessOf(wave)) / 20);
  return wave.map((sample) => {
    const size = Math.abs(sample) * gain;
    const room = CEILING - KNEE;
    return Math.sign(sample) * (size < KNEE ? size : KNEE + room * Math.tanh((size - KNEE) / room));
  });
}
