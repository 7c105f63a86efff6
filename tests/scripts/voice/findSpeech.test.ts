import fs from 'node:fs';
import path from 'node:path';

import fc from 'fast-check';
import { WaveFile } from 'wavefile';

import { decodeSound, encodeWav } from '../../../scripts/sounds/codec';
import { RATE, joined, levelled, loudnessOf, ms, peakOf, rms, silence } from '../../../scripts/sounds/wave';
import type { Wave } from '../../../scripts/sounds/wave';
import { findSpeech } from '../../../scripts/voice/findSpeech';
import { noise } from '../../../scripts/voice/spectrum';

// Jest swaps in the ArrayBuffer of another realm, so the Vorbis decoder would not know its own memory for one.
globalThis.ArrayBuffer = new Float32Array().buffer.constructor as ArrayBufferConstructor;

/** The synthetic قَلَم, converted by ffmpeg. */
function pen(extension: string): Promise<Wave> {
  return decodeSound(fs.readFileSync(path.join(__dirname, `fixtures/pen.${extension}`)));
}

function hiss(length: number, decibels: number): Wave {
  return noise(length).map((sample) => sample * Math.sqrt(3) * 10 ** (decibels / 20));
}

function inRoom(decibels: number, ...parts: Wave[]): Wave {
  const dry = joined([silence(300), ...parts, silence(300)]);
  return hiss(dry.length, decibels).map((sample, at) => sample + dry[at]);
}

function vowel(milliseconds: number): Wave {
  return silence(milliseconds).map((_, at) => 0.2 * Math.sin(at / 10));
}

function millisecondsOf(wave: Wave): number {
  return (1000 * wave.length) / RATE;
}

const CLICK = noise(ms(40)).map((sample, at) => 0.9 * sample * Math.exp(-at / ms(4)));

describe('decoding', () => {
  it.each(['m4a', 'ogg', 'opus'])('reads %s as the same word', async (extension) => {
    const [original, wave] = [await pen('mp3'), await pen(extension)];
    expect(Math.abs(loudnessOf(wave) - loudnessOf(original))).toBeLessThan(1);
    expect(Math.abs(findSpeech(wave).length - findSpeech(original).length)).toBeLessThan(ms(40));
  });

  it.each([
    ['32f', 1],
    ['24', 2 ** 23],
    ['16', 2 ** 15],
  ])('keeps the shape of a WAV of depth %s', async (depth, scale) => {
    const [original, file] = [await pen('mp3'), new WaveFile()];
    file.fromScratch(
      1,
      RATE,
      depth,
      original.map((sample) => (scale > 1 ? Math.round(sample * scale) : sample)),
    );
    const wave = await decodeSound(file.toBuffer());
    expect(peakOf(wave.map((sample, at) => sample - original[at]))).toBeLessThan(0.001);
  });

  it('reads back the WAV that the booth writes', async () => {
    const original = await pen('mp3');
    const wave = await decodeSound(encodeWav(original));
    expect(peakOf(wave.map((sample, at) => sample - original[at]))).toBeLessThan(0.001);
  });
});

describe('finding the speech', () => {
  it('drops the room, a click before the word and one after it', async () => {
    const word = findSpeech(await pen('mp3'));
    const takes = fc.record({
      room: fc.integer({ min: -80, max: -45 }),
      voice: fc.integer({ min: -26, max: -12 }),
      gap: fc.integer({ min: 60, max: 900 }),
      offset: fc.constantFrom(0, 0.02),
    });
    fc.assert(
      fc.property(takes, ({ room, voice, gap, offset }) => {
        const take = inRoom(room, CLICK, silence(gap), levelled(word, voice), silence(300 + gap), CLICK);
        const found = findSpeech(take.map((sample) => sample + offset));
        expect(Math.abs(millisecondsOf(found) - millisecondsOf(word))).toBeLessThan(60);
      }),
      { seed: 1, numRuns: 30 },
    );
  });

  it('keeps a weak first consonant, and the release of a last doubled stop', () => {
    const take = inRoom(-60, hiss(ms(100), -44), vowel(150), silence(220), hiss(ms(30), -34));
    expect(millisecondsOf(findSpeech(take))).toBeGreaterThanOrEqual(500);
  });

  it('keeps the weak ends of a file that is already trimmed', () => {
    const found = findSpeech(joined([hiss(ms(100), -42), vowel(200), hiss(ms(100), -42)]));
    expect(millisecondsOf(found)).toBeGreaterThan(390);
    expect(rms(found.subarray(0, ms(80)))).toBeLessThan(rms(found) / 5);
  });

  it.each([
    ['nothing', silence(0)],
    ['true silence', silence(900)],
    ['a click in a room', inRoom(-50, CLICK)],
    ['a loud room', inRoom(-30)],
  ])('refuses %s', (_, wave) => {
    expect(() => findSpeech(wave)).toThrow('silent');
  });
});
