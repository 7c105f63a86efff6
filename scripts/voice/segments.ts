import { HEAVY_LAM } from '../../src/arabic/phonemes';
import type { Sound } from '../../src/arabic/phonemes';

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
  /** Tokens after the phrase, never heard, that keep its last sound whole. */
  tail: string;
  darkness: number;
  friction: number;
  isCareful: boolean;
}

export function isAmong(letters: string, ...sounds: (Sound | undefined)[]): boolean {
  return sounds.some((sound) => sound !== undefined && letters.includes(sound));
}

export function lengthOf({ segments }: PhrasePlan): number {
  return segments[segments.length - 1].to;
}
