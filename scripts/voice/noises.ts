import { RATE, rms } from '../sounds/wave';
import type { Wave } from '../sounds/wave';
import { equaliser, filtered, noise, resonated } from './spectrum';
import type { LogSpectrum } from './spectrum';

// prettier-ignore
export const COLOURS = {
  pharynx: equaliser([[0, -35], [500, -22], [900, -4], [2000, 8], [4000, 10], [6000, 0], [12000, -10]]),
  narrowPharynx: equaliser([[0, -35], [500, -20], [1000, 0], [1800, 12], [2600, 12], [3600, 0], [6000, -8], [9000, -18]]),
  breath: equaliser([[0, -25], [400, -12], [1000, 0], [4000, 3], [8000, -6]]),
  teeth: equaliser([[600, -30], [1500, -8], [4000, -4], [7000, 0], [11000, -4]]),
  taaBurst: equaliser([[500, -25], [1800, -8], [4000, 0], [7000, -4], [11000, -15]]),
  emphaticBurst: equaliser([[400, -15], [1100, -3], [2000, -10], [3500, 0], [7000, -10], [11000, -22]]),
  kaafBurst: equaliser([[600, -20], [1900, 0], [2800, -10], [4200, -6], [8000, -22]]),
  saad: equaliser([[600, 0], [1200, 6], [3500, 6], [5500, 0], [8000, -5]]),
  blunt: equaliser([[1500, 0], [3000, -16], [5000, -22], [9000, -16]]),
  qaafPuff: equaliser([[400, -22], [900, -4], [1300, 0], [1900, -14], [2800, -16], [3600, -8], [4600, -16], [8000, -28]]),
  treble: equaliser([[690, -87], [700, 0]]),
};

const UVULAR_BANDS = [
  { hz: 1150, width: 200, gain: 1 },
  { hz: 2500, width: 400, gain: 0.3 },
  { hz: 3600, width: 400, gain: 0.8 },
  { hz: 5500, width: 1500, gain: 0.4 },
];
const FLUTTER_HZ = 55;

export function colouredNoise(length: number, colour: LogSpectrum): Wave {
  return filtered(noise(length), () => colour);
}

/** Friction at the back of the mouth, with the flutter of the uvula. */
export function uvularNoise(length: number): Wave {
  const source = noise(length);
  const bands = UVULAR_BANDS.map(({ hz, width, gain }) => {
    const band = resonated(source, [hz, width], [hz, 3 * width]);
    return { band, gain: gain / rms(band) };
  });
  return source.map((_, time) => {
    const flutter = 1 + 0.7 * Math.sin((2 * Math.PI * FLUTTER_HZ * time) / RATE);
    return bands.reduce((sum, { band, gain }) => sum + band[time] * gain, 0) * flutter;
  });
}
