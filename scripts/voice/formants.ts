import type { Wave } from '../sounds/wave';
import { BIN_HZ, envelopeAt } from './spectrum';

const TOP_HZ = 4000;
const POLES = 13;
const LOWEST_HZ = 200;

/** Levinson's recursion: the all-pole filter with this autocorrelation. */
function predictor(correlation: number[]): number[] {
  let [filter, error] = [[1], correlation[0]];
  for (let order = 1; order < correlation.length; order++) {
    const reflection = -filter.reduce((sum, tap, lag) => sum + tap * correlation[order - lag], 0) / error;
    filter = [...filter, 0].map((tap, lag, taps) => tap + reflection * taps[order - lag]);
    error *= 1 - reflection ** 2;
  }
  return filter;
}

/** The formants at one moment, lowest first, in Hz: the peaks of a linear prediction fitted below 4 kHz. */
export function formantsAt(wave: Wave, time: number): number[] {
  const power = [...envelopeAt(wave, time).subarray(0, TOP_HZ / BIN_HZ)].map(
    (log, bin) => Math.exp(2 * log) * (1 + ((bin * BIN_HZ) / 500) ** 2),
  );
  const project = (values: number[], step: number, part: (angle: number) => number): number =>
    values.reduce((sum, value, at) => sum + value * part((Math.PI * at * step) / power.length), 0);
  const filter = predictor(Array.from({ length: POLES + 1 }, (_, lag) => project(power, lag, Math.cos)));
  const damping = power.map((_, bin) => Math.hypot(project(filter, bin, Math.cos), project(filter, bin, Math.sin)));
  return damping
    .flatMap((value, bin) => (value < damping[bin - 1] && value < damping[bin + 1] ? bin * BIN_HZ : []))
    .filter((hz) => hz > LOWEST_HZ);
}
