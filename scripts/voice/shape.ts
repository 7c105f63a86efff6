import { isVowel } from '../../src/arabic/phonemes';
import { ms, rms } from '../sounds/wave';
import type { Wave } from '../sounds/wave';
import { CAREFUL_SHAPERS, SHAPERS } from './consonants';
import { gate } from './curves';
import { equalised } from './equalise';
import { FRAME } from './segments';
import type { PhrasePlan } from './segments';
import { coloured, darkened } from './vowelColour';

/** Samples that the model's sound has before the first segment and after the last. */
export const MARGIN = 3 * FRAME;

/** Turns the model's sound of a phrase into Arabic, by making the sounds that it never learnt. */
export function shaped(raw: Wave, { segments: planned, darkness, friction, isCareful }: PhrasePlan): Wave {
  const segments = planned.map((segment) => ({ ...segment, from: segment.from + MARGIN, to: segment.to + MARGIN }));
  const level = Math.max(
    ...segments.filter(({ sound }) => isVowel(sound)).map(({ from, to }) => rms(raw.subarray(from, to))),
  );
  const wave = darkened(coloured(raw, segments), segments, darkness);
  const shapers = isCareful ? CAREFUL_SHAPERS : SHAPERS;
  segments.forEach(({ sound, from, to }, at) => {
    const [before, after] = [segments[at - 1]?.sound, segments[at + 1]?.sound];
    shapers[sound]?.({
      wave: wave.subarray(from - MARGIN, to + MARGIN),
      from: MARGIN,
      to: MARGIN + to - from,
      before,
      after,
      level,
      friction,
    });
  });
  const end = segments[segments.length - 1].to + ms(20);
  const finished = isCareful ? equalised(wave, segments) : wave;
  return finished.map((sample, time) => sample * gate(time, MARGIN, end, ms(12), ms(38)));
}
