import { isVowel } from '../../src/arabic/phonemes';
import type { Sound } from '../../src/arabic/phonemes';
import { RATE, levels, ms, peakOf, rms } from '../sounds/wave';
import type { Wave } from '../sounds/wave';
import { clamp, gate } from './curves';
import { COLOURS, colouredNoise, uvularNoise } from './noises';
import { envelopeAt, filtered, noise, perBin, resonated } from './spectrum';
import type { LogSpectrum } from './spectrum';

/** One consonant, at `from` to `to` of `wave`, which a shaper changes in place. */
interface Patch {
  wave: Wave;
  from: number;
  to: number;
  before?: Sound;
  after?: Sound;
  /** The RMS of the phrase's loudest vowel. Every `loudness` below is a share of it. */
  level: number;
  friction: number;
}

type Shaper = (patch: Patch) => void;

function scale({ wave }: Patch, gainAt: (time: number) => number): void {
  wave.forEach((sample, time) => (wave[time] = sample * gainAt(time)));
}

function mixIn(
  { wave, from, to, level, friction }: Patch,
  hiss: Wave,
  loudness: number,
  shareAt: (time: number) => number,
): void {
  const gain = (level * loudness * friction) / rms(hiss.subarray(from, to));
  hiss.forEach((sample, time) => (wave[time] += sample * gain * shareAt(time)));
}

function replace(patch: Patch, hiss: Wave, loudness: number): void {
  const { from, to, before, after } = patch;
  const shareAt = (time: number): number =>
    gate(time, from, after ? to : to + ms(50), ms(before ? 17 : 38), ms(after ? 17 : 50));
  scale(patch, (time) => 1 - shareAt(time));
  mixIn(patch, hiss, loudness, shareAt);
}

/** Noise in the shape of the vowels on either side. */
function whisper({ wave, from, to, before, after }: Patch, colour: LogSpectrum): Wave {
  const vowels = [...(isVowel(before) ? [from - ms(21)] : []), ...(isVowel(after) ? [to + ms(29)] : [])];
  const [opening, closing] = [vowels[0], vowels.at(-1)].map((time) => envelopeAt(wave, time ?? from));
  return filtered(noise(wave.length), (time) => {
    const progress = clamp((time - from) / (to - from));
    return perBin((_, bin) => opening[bin] + (closing[bin] - opening[bin]) * progress + colour[bin]);
  });
}

/** A silence. At the end it is let go with a breath, or nothing would be heard of it. */
function hamza(patch: Patch): void {
  const { from, to, after } = patch;
  const breath = after ? undefined : whisper(patch, COLOURS.breath);
  scale(patch, (time) => 1 - gate(time, from + ms(8), after ? to - ms(4) : Infinity, ms(15), ms(6)));
  if (breath) mixIn(patch, breath, 0.1, (time) => gate(time, to - ms(32), to + ms(6), ms(25), ms(15)));
}

/** Quieter and creaky. */
function ain(patch: Patch): void {
  const { from, to } = patch;
  scale(patch, (time) => {
    const creak = clamp(0.5 + 2 * Math.sin((2 * Math.PI * 45 * time) / RATE + Math.sin(time / 170)));
    return (
      (1 - 0.5 * gate(time, from + ms(12), to - ms(12), ms(62))) * (1 - 0.4 * gate(time, from, to, ms(50)) * creak)
    );
  });
}

/** Alone, a syllable's hiss can come out louder than its vowel. */
function sibilant(patch: Patch): void {
  const { wave, from, to, level } = patch;
  const excess = 1 - Math.min(1, (0.5 * level) / rms(wave.subarray(from, to - ms(25))));
  scale(patch, (time) => 1 - excess * gate(time, from - ms(10), patch.after ? to - ms(15) : Infinity, ms(20)));
}

function recolour({ wave, from, to }: Patch, colour: LogSpectrum): void {
  const gainAt = (time: number): LogSpectrum | undefined => {
    const share = gate(time, from, to - ms(10), ms(15));
    return share ? colour.map((gain) => gain * share) : undefined;
  };
  wave.set(filtered(wave, gainAt));
}

/** A lower hiss than that of س. */
function saad(patch: Patch): void {
  recolour(patch, COLOURS.saad);
  sibilant(patch);
}

/** The model drops an h that no vowel follows. */
function closingHaa(patch: Patch): void {
  if (!isVowel(patch.after)) replace(patch, whisper(patch, COLOURS.breath), 0.06);
}

/** Without added friction the model's ð is close to d. */
function dhaal(patch: Patch): void {
  const { wave, from, to } = patch;
  mixIn(patch, colouredNoise(wave.length, COLOURS.teeth), 0.025, (time) =>
    gate(time, from + ms(8), to - ms(4), ms(25), ms(15)),
  );
}

/** Before a dark vowel the model's ð is a stop. Its z never closes, so we take that and remove the hiss. */
function dhaa(patch: Patch): void {
  recolour({ ...patch, from: patch.from - ms(10), to: patch.to + ms(patch.after ? 15 : 60) }, COLOURS.blunt);
  dhaal(patch);
}

/** The model's θ hisses enough to be taken for s. */
function thaa(patch: Patch): void {
  recolour(
    patch,
    COLOURS.blunt.map((gain) => (0.25 * gain) / patch.friction ** 2),
  );
}

/** With too little hiss, it is taken for t. */
function hissingThaa(patch: Patch): void {
  const { wave, from, to } = patch;
  thaa(patch);
  mixIn(patch, colouredNoise(wave.length, COLOURS.teeth), 0.05, (time) => gate(time, from + ms(8), to, ms(30), ms(15)));
}

/** The model taps once between vowels. Anywhere else, and when doubled, we beat the tongue for it. */
function raa(patch: Patch): void {
  const { from, to, before, after } = patch;
  const beats = Math.round((to - from) / ms(40));
  if (beats === 1 && isVowel(before) && isVowel(after)) return;
  scale(
    patch,
    (time) => 1 - 0.6 * gate(time, from, to, ms(10)) * Math.sin((Math.PI * beats * (time - from)) / (to - from)) ** 4,
  );
}

/** The moment a stop opens: the first rise in the treble after its quietest point. */
function releaseOf({ wave, from, to }: Patch): number {
  const step = ms(2);
  const treble = levels(filtered(wave, () => COLOURS.treble).subarray(from + ms(12), to + ms(38)), step);
  const closure = treble.subarray(0, (to - from - ms(20)) / step);
  const quietest = closure.indexOf(Math.min(...closure));
  const bar = treble[quietest] + 0.12 * (peakOf(treble.subarray(quietest)) - treble[quietest]);
  return from + ms(12) + step * treble.findIndex((level, at) => at >= quietest && level >= bar);
}

function decay(time: number, onset: number, milliseconds: number): number {
  return time < onset ? 0 : Math.exp((onset - time) / ms(milliseconds));
}

function addBurst({ wave, level, friction }: Patch, burst: Wave, peak: number): void {
  const gain = (peak * level * friction) / peakOf(burst);
  burst.forEach((sample, time) => (wave[time] += sample * gain));
}

/** Before a dark vowel, a stop with no burst of the tongue's tip is taken for b. */
function tongueBurst(patch: Patch): void {
  if (!isVowel(patch.after)) return;
  const release = releaseOf(patch) - ms(4);
  const hiss = colouredNoise(patch.wave.length, COLOURS.emphaticBurst);
  addBurst(
    patch,
    hiss.map((sample, time) => sample * decay(time, release, 7)),
    0.6,
  );
}

/** A silent closure and a low burst, with a puff of air where no vowel follows. */
function qaaf(patch: Patch): void {
  const { wave, from, to, before, after } = patch;
  const release = isVowel(after) ? releaseOf(patch) : to - ms(25);
  scale(
    patch,
    (time) => 1 - gate(time, before ? from + ms(8) : 0, after ? release - ms(3) : Infinity, ms(17), ms(2.5)),
  );
  const click = noise(wave.length).map((sample, time) => sample * decay(time, release - ms(6), 6));
  addBurst(patch, resonated(click, [1100, 250], [825, 400]), 0.8);
  if (isVowel(after)) return;
  mixIn(patch, colouredNoise(wave.length, COLOURS.qaafPuff), 0.3, (time) =>
    decay(time, release - ms(10), after ? 12 : 28),
  );
}

/** Arabic opens a voiceless stop even when no vowel follows; the model does not. */
function releasedWith(colour: LogSpectrum): Shaper {
  return (patch) => {
    const { wave, from, to, after } = patch;
    if (isVowel(after)) return;
    scale(patch, (time) => 1 - gate(time, from + ms(30), after ? to - ms(8) : Infinity, ms(20), ms(8)));
    mixIn(patch, colouredNoise(wave.length, colour), 0.24, (time) =>
      decay(time, to - ms(after ? 30 : 35), after ? 14 : 28),
    );
  };
}

export const SHAPERS: Record<Sound, Shaper | undefined> = {
  ء: hamza,
  ت: releasedWith(COLOURS.taaBurst),
  ث: thaa,
  ح: (patch) => replace(patch, whisper(patch, COLOURS.pharynx), 0.35),
  خ: (patch) => replace(patch, uvularNoise(patch.wave.length), 0.25),
  ذ: dhaal,
  ر: raa,
  س: sibilant,
  ش: sibilant,
  ص: saad,
  ض: tongueBurst,
  ط: releasedWith(COLOURS.emphaticBurst),
  ظ: dhaa,
  ع: ain,
  ق: qaaf,
  ك: releasedWith(COLOURS.kaafBurst),
  ه: closingHaa,
};

export const CAREFUL_SHAPERS: typeof SHAPERS = {
  ...SHAPERS,
  ث: hissingThaa,
  ح: (patch) => replace(patch, whisper(patch, COLOURS.narrowPharynx), 0.35),
  ط: (patch) => (isVowel(patch.after) ? tongueBurst : releasedWith(COLOURS.emphaticBurst))(patch),
};
