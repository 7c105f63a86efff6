import { DAMMA, FATHA, KASRA, SHADDA, SUKUN } from '../../src/arabic/marks';
import { decibels, levels, loudnessOf, ms, peakOf, rms } from '../sounds/wave';
import type { Wave } from '../sounds/wave';
import { formantsAt } from './formants';
import { planOf } from './plan';
import type { Segment } from './segments';
import { MARGIN, shaped } from './shape';
import type { Model } from './speak';
import { BIN_HZ, envelopeAt } from './spectrum';

const CONSONANTS = [...'ءبتثجحخدذرزسشصضطظعغفقكلمنهوي'];
const VOWELS = [
  { short: FATHA, long: `${FATHA}ا` },
  { short: KASRA, long: `${KASRA}ي` },
  { short: DAMMA, long: `${DAMMA}و` },
];
const PLAIN_TWINS = { ص: 'س', ض: 'د', ط: 'ت', ظ: 'ذ', ق: 'ك' };
const STEP_MS = 5;

interface Utterance {
  wave: Wave;
  segments: Segment[];
}

type Say = (text: string) => Promise<Utterance>;
type Reading = [what: string, value: number];

function middle({ from, to }: Segment): number {
  return MARGIN + (from + to) / 2;
}

/** Milliseconds for which the sound is more like the middle of this segment than the middle of any other. */
function heldFor({ wave, segments }: Utterance, index: number, floorDb = -Infinity): number {
  const colourAt = (time: number): Float64Array => envelopeAt(wave, time).subarray(0, 6000 / BIN_HZ);
  const levelAt = (time: number): number => decibels(rms(wave.subarray(time - ms(10), time + ms(10))));
  const [own, ...others] = [segments[index], ...segments.filter((_, at) => Math.abs(at - index) === 1)]
    .map(middle)
    .map(colourAt);
  const [centre, from, to] = [segments[index], segments[index - 1], segments[index + 1]].map(
    (segment) => segment && middle(segment),
  );
  let count = 0;
  for (let time = from ?? MARGIN; time < (to ?? wave.length - ms(10)); time += ms(STEP_MS)) {
    const colour = colourAt(time);
    const distance = (other: Float64Array): number =>
      colour.reduce((sum, log, bin) => sum + (log - other[bin]) ** 2, 0);
    const isLike = (!to && time >= centre) || others.every((other) => distance(own) < distance(other));
    if (isLike && levelAt(time) - levelAt(centre) > floorDb) count++;
  }
  return count * STEP_MS;
}

/** F1 and F2 of the last vowel. A weak formant that is missed reads too high, so the lowest of three moments is taken. */
function vowelFormants({ wave, segments }: Utterance): number[] {
  const { from, to } = segments[segments.length - 1];
  const readings = [0.2, 0.35, 0.5].map((share) => formantsAt(wave, Math.round(MARGIN + from + (to - from) * share)));
  return [0, 1].map((order) => Math.min(...readings.map((formants) => formants[order])));
}

function audibility({ wave }: Utterance, from: number, to: number): number {
  return decibels(peakOf(levels(wave.subarray(MARGIN + from, MARGIN + to), ms(STEP_MS)))) - loudnessOf(wave);
}

async function vowelReadings(say: Say, consonant: string): Promise<Record<string, Reading[]>> {
  const utterances: Utterance[][] = [];
  for (const { short, long } of VOWELS) utterances.push([await say(consonant + short), await say(consonant + long)]);
  const vowelMs = (utterance: Utterance): number => heldFor(utterance, utterance.segments.length - 1, -15);
  const gaps = (['short', 'long'] as const).map((length, at): Reading => {
    const points = utterances.map((pair) => vowelFormants(pair[at]));
    const apart = points.map(([f1, f2], vowel) =>
      Math.hypot(f1 - points[(vowel + 1) % 3][0], f2 - points[(vowel + 1) % 3][1]),
    );
    return [`${consonant} ${length}`, Math.min(...apart)];
  });
  return {
    length: utterances.map(([short, long], at) => [consonant + VOWELS[at].long, vowelMs(long) / vowelMs(short)]),
    gaps,
    opening:
      consonant === 'ء'
        ? []
        : utterances.map(([utterance], at) => [
            consonant + VOWELS[at].short,
            audibility(utterance, 0, utterance.segments[0].to),
          ]),
  };
}

async function consonantReadings(say: Say, consonant: string): Promise<Record<string, Reading[]>> {
  const [single, doubled, closed] = [FATHA, FATHA + SHADDA, SUKUN].map((marks) => `أَ${consonant}${marks}`);
  const last = await say(closed);
  return {
    doubling: [[doubled, heldFor(await say(doubled), 1) / heldFor(await say(single), 1)]],
    closing: [[closed, audibility(last, last.segments[1].from + ms(35), last.wave.length - MARGIN)]],
  };
}

async function emphasisReadings(say: Say): Promise<Reading[]> {
  async function secondFormant(text: string): Promise<number> {
    const { wave, segments } = await say(text);
    return formantsAt(wave, MARGIN + segments[1].from + ms(35))[1];
  }
  const readings: Reading[] = [];
  for (const [dark, plain] of Object.entries(PLAIN_TWINS)) {
    for (const vowel of VOWELS.flatMap(({ short, long }) => [short, long])) {
      readings.push([dark + vowel, (await secondFormant(plain + vowel)) - (await secondFormant(dark + vowel))]);
    }
  }
  return readings;
}

const RULES: Record<string, [title: string, least: number]> = {
  length: ['Long vowel over its short twin', 2],
  doubling: ['Doubled consonant over a single one', 1.7],
  gaps: ['Closest two of a, i and u in the F1-F2 plane, Hz', 150],
  emphasis: ['Fall of F2 after an emphatic, Hz', 1],
  opening: ['First consonant against the vowel, dB', -30],
  closing: ['Last consonant against the vowel, dB', -30],
};

/** Prints what the sound of every consonant and vowel measures, and returns the readings that break a rule. */
export async function measure(model: Model): Promise<string[]> {
  const utterances = new Map<string, Utterance>();
  async function say(text: string): Promise<Utterance> {
    const [plan] = planOf(text);
    const utterance = utterances.get(text) ?? {
      wave: shaped(await model(plan), plan),
      segments: plan.segments,
    };
    utterances.set(text, utterance);
    return utterance;
  }
  const groups: Record<string, Reading[]>[] = [{ emphasis: await emphasisReadings(say) }];
  for (const consonant of CONSONANTS)
    groups.push(await vowelReadings(say, consonant), await consonantReadings(say, consonant));

  return Object.entries(RULES).flatMap(([rule, [title, least]]) => {
    const readings = groups.flatMap((group) => group[rule] ?? []).sort((a, b) => a[1] - b[1]);
    const short = readings.filter(([, value]) => !(value >= least));
    const [lowest, median] = [0, readings.length >> 1].map((at) => readings[at][1].toFixed(1));
    console.log(
      `${title}: ${readings.length - short.length} of ${readings.length} reach ${least}; lowest ${lowest}, median ${median}`,
    );
    return short.map(([what, value]) => `${title}: ${what} has ${value.toFixed(1)}`);
  });
}
