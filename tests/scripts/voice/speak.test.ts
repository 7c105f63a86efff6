import { LOUDNESS, decibels, loudnessOf, ms, peakOf, rms } from '../../../scripts/sounds/wave';
import { formantsAt } from '../../../scripts/voice/formants';
import { planOf } from '../../../scripts/voice/plan';
import { lengthOf } from '../../../scripts/voice/segments';
import type { PhrasePlan } from '../../../scripts/voice/segments';
import { energyOf, pitchOf } from '../../../scripts/voice/prosody';
import { MARGIN, shaped } from '../../../scripts/voice/shape';
import { plannedLength, speak } from '../../../scripts/voice/speak';
import { resonated } from '../../../scripts/voice/spectrum';

const CONSONANTS = [...'ءبتثجحخدذرزسشصضطظعغفقكلمنهوي'];

/** In place of the model: a steady front a, as long as the phrase. */
async function drone(plan: PhrasePlan): Promise<Float32Array> {
  const pulses = Float32Array.from({ length: lengthOf(plan) + 2 * MARGIN }, (_, at) => Number(at % 200 === 0));
  const vowel = resonated(pulses, [700, 90], [1550, 110], [2500, 150], [3500, 200]);
  const peak = peakOf(vowel);
  return vowel.map((sample) => (0.5 * sample) / peak);
}

function lengths(text: string): number[] {
  return planOf(text)[0].segments.map(({ from, to }) => to - from);
}

function middles({ segments }: PhrasePlan): Float32Array {
  return Float32Array.from(segments, ({ from, to }) => (from + to) / 2);
}

async function shape(text: string): Promise<{ wave: Float32Array; at: Float32Array }> {
  const [plan] = planOf(text);
  return { wave: shaped(await drone(plan), plan), at: middles(plan).map((time) => time + MARGIN) };
}

describe('the plan', () => {
  it.each(CONSONANTS)('makes a long vowel and a doubled %s really long, in words and sentences', (letter) => {
    for (const rest of ['', ' لَنَا هُنَا']) {
      expect(lengths(`مَ${letter}َارَ${rest}`)[3]).toBeGreaterThanOrEqual(2 * lengths(`مَ${letter}َرَ${rest}`)[3]);
      expect(lengths(`مَ${letter}َّ${rest}`)[2]).toBeGreaterThanOrEqual(2 * lengths(`مَ${letter}َ${rest}`)[2]);
    }
  });

  it('backs an a in a word with an emphatic', () => {
    const tokens = (text: string) =>
      planOf(text)[0]
        .segments.map((segment) => segment.tokens)
        .join('');
    expect([tokens('سَبَبَ'), tokens('صَبَبَ')]).toEqual(['sˈɐbɐbɐ', 'sˈʌbʌbʌ']);
  });
});

describe('prosody', () => {
  function endOverStart(text: string): number {
    const [plan] = planOf(text);
    const pitch = pitchOf(plan, middles(plan));
    return pitch[pitch.length - 1] / pitch[0];
  }

  it('rises for a question, hangs at a comma and falls at a full stop', () => {
    expect(endOverStart('مَنْ مَعَنَا؟')).toBeGreaterThan(1.15);
    expect(endOverStart('مَنْ مَعَنَا،')).toBeCloseTo(1, 1);
    expect(endOverStart('مَنْ مَعَنَا.')).toBeLessThan(0.9);
  });

  it("peaks on each word's stress", () => {
    const [plan] = planOf('وَلَدُنَا يَنَامُ مَعَنَا.');
    const pitch = pitchOf(plan, middles(plan));
    plan.segments.forEach(({ isStressed }, at) => isStressed && expect(pitch[at]).toBeGreaterThan(pitch[at - 1]));
  });

  it('gives no voice to a voiceless consonant, and keeps a last consonant strong', () => {
    const [plan] = planOf('سَمَن');
    expect([...pitchOf(plan, middles(plan))].map((hz) => hz > 0)).toEqual([false, true, true, true, true]);
    const energy = energyOf(plan, middles(plan));
    expect(energy[4]).toBeGreaterThan(energy[2] - 1.5);
  });
});

describe('shaping', () => {
  it.each([...'صضطظق'])('lowers the second formant after %s', async (letter) => {
    const [plain, dark] = await Promise.all([shape('سَا'), shape(`${letter}َا`)]);
    expect(formantsAt(plain.wave, plain.at[1])[1]).toBeCloseTo(1550, -2);
    expect(formantsAt(dark.wave, dark.at[1])[1]).toBeLessThan(1250);
  });

  it.each(['سَأَلَ', 'سَقْلَ', 'سَتْلَ'])('closes the mouth or throat in %s', async (text) => {
    const { wave, at } = await shape(text);
    const levelAt = (time: number) => rms(wave.subarray(time - ms(5), time + ms(5)));
    expect(levelAt(at[2])).toBeLessThan(levelAt(at[1]) / 20);
  });

  it.each(['سص', 'دض', 'تط', 'زظ', 'هح'])('tells apart %s, which share a token', async (pair) => {
    const [plain, shapedOne] = await Promise.all([...pair].map((letter) => speak(planOf(`${letter}ِي`), drone)));
    expect(rms(plain.map((sample, at) => sample - (shapedOne[at] ?? 0)))).toBeGreaterThan(rms(plain) / 4);
  });
});

it('speaks a sentence at the planned length and level, with a pause at its comma', async () => {
  const text = 'نَعَمْ، هَٰذَا قَلَمِي.';
  const wave = await speak(planOf(text), drone);
  const comma = lengthOf(planOf(text)[0]);
  expect(wave.length / plannedLength(planOf(text))).toBeCloseTo(1.05, 1);
  expect(loudnessOf(wave)).toBeCloseTo(LOUDNESS, 0);
  expect(decibels(peakOf(wave))).toBeLessThan(-1);
  expect(peakOf(wave.subarray(comma + ms(70), comma + ms(320)))).toBe(0);
});
