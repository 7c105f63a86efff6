import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { WaveFile } from 'wavefile';

import { speechProblems } from '../../../scripts/content/speech';
import type { SpokenText } from '../../../scripts/content/spoken';
import { decodeSound } from '../../../scripts/sounds/codec';
import { encodeMp3 } from '../../../scripts/sounds/mp3';
import { RATE, joined, levelled, silence } from '../../../scripts/sounds/wave';
import { readManifest, writeManifest } from '../../../scripts/voice/manifest';
import { clipId, clipSpecsFor } from '../../../scripts/voice/clipSpecs';
import type { Folders } from '../../../scripts/voice/clipSpecs';
import { planOf } from '../../../scripts/voice/plan';
import { plannedLength } from '../../../scripts/voice/speak';
import { updateClips } from '../../../scripts/voice/update';

const [PEN, BOOK] = ['قَلَم', 'كِتَاب'];
const root = fs.mkdtempSync(path.join(os.tmpdir(), 'clips-'));
let folders: Folders;

beforeEach(() => {
  folders = { speech: fs.mkdtempSync(path.join(root, 's')), recordings: fs.mkdtempSync(path.join(root, 'r')) };
  writeManifest(folders.speech, []);
});
afterAll(() => fs.rmSync(root, { recursive: true }));

function words(...texts: string[]): SpokenText[] {
  return texts.map((text) => ({ text, kind: 'word', where: 'topics/school.json' }));
}

function tone(length: number, hz = 220, rate = RATE): Float32Array {
  return Float32Array.from({ length }, (_, at) => 0.3 * Math.sin((2 * Math.PI * hz * at) / rate));
}

function hum(text: string): Promise<Buffer> {
  return encodeMp3(levelled(tone(plannedLength(planOf(text)))), 48);
}

function fileOf(text: string): string {
  return path.join(folders.speech, `${clipId(text)}.mp3`);
}

async function update(texts: SpokenText[], { voice = hum, prunes = true } = {}) {
  const say = jest.fn(voice);
  const { specs } = clipSpecsFor(texts, folders.recordings);
  const startWorkers = async () => ({ size: 2, say, close: () => {} });
  const failures = await updateClips(folders.speech, specs, { startWorkers, onProgress: () => {}, prunes });
  return { said: say.mock.calls.map(([text]) => text), failures };
}

describe('making clips', () => {
  it('makes only what is missing, and removes what is unused', async () => {
    await update(words(PEN, 'بَاب'));
    expect((await update(words(PEN, BOOK))).said).toEqual([BOOK]);
    expect(fs.existsSync(fileOf('بَاب'))).toBe(false);
    expect(await speechProblems(words(PEN, BOOK), folders)).toEqual([]);
  });

  it('keeps unused clips when told not to prune', async () => {
    await update(words(PEN));
    await update([], { prunes: false });
    expect(fs.existsSync(fileOf(PEN))).toBe(true);
  });

  it('names the entry that fails, and makes the rest', async () => {
    const voice = (text: string) => (text === PEN ? Promise.reject(new Error('no memory')) : hum(text));
    expect((await update(words(PEN, BOOK), { voice })).failures).toEqual([`topics/school.json: "${PEN}": no memory`]);
    expect((await update(words(PEN, BOOK))).said).toEqual([PEN]);
  });

  it('carries on after an interruption', async () => {
    const texts = words(...[...'بتثجحخدذرزسشصضطظعغفقكلمن'].map((letter) => `${letter}َا`));
    await new Promise<void>((interrupt) => {
      let count = 0;
      const voice = (text: string) =>
        ++count <= 21 ? hum(text) : new Promise<Buffer>(() => count === 23 && interrupt());
      void update(texts, { voice });
    });
    expect((await update(texts)).said).toHaveLength(4);
  });
});

describe("a person's recording", () => {
  function record(name: string, rate: number, channels: number, gain = 1): string {
    const samples = joined([new Float32Array(rate), tone(rate * 0.6, 300, rate), new Float32Array(rate)]).map(
      (sample, at) => sample + 0.001 * Math.sin(at),
    );
    const file = new WaveFile();
    file.fromScratch(
      channels,
      rate,
      '16',
      Array(channels).fill(samples.map((sample) => Math.round(sample * gain * 32767))),
    );
    fs.writeFileSync(path.join(folders.recordings, name), file.toBuffer());
    return path.join(folders.recordings, name);
  }

  it.each([
    [44_100, 2],
    [8000, 1],
  ])('replaces the voice, from %i Hz and %i channels, until it is removed', async (rate, channels) => {
    await update(words(PEN));
    const recording = record(`${PEN}.wav`, rate, channels);
    expect(await speechProblems(words(PEN), folders)).toEqual([expect.stringContaining('stale')]);
    expect(await update(words(PEN))).toEqual({ said: [], failures: [] });
    expect(readManifest(folders.speech)[0].source).toBe('recording');
    expect((await decodeSound(fs.readFileSync(fileOf(PEN)))).length / RATE).toBeCloseTo(0.7, 1);
    expect(await speechProblems(words(PEN), folders)).toEqual([]);
    fs.rmSync(recording);
    expect((await update(words(PEN))).said).toEqual([PEN]);
  });

  it('is read by its bytes, whatever its name says', async () => {
    fs.copyFileSync(path.join(__dirname, 'fixtures/pen.m4a'), path.join(folders.recordings, `${clipId(PEN)}.MP3`));
    expect(await update(words(PEN))).toEqual({ said: [], failures: [] });
    expect(await speechProblems(words(PEN), folders)).toEqual([]);
  });

  it('needs no model', async () => {
    record(`${PEN}.wav`, 8000, 1);
    const startWorkers = jest.fn();
    const { specs } = clipSpecsFor(words(PEN), folders.recordings);
    await updateClips(folders.speech, specs, { startWorkers, onProgress: () => {}, prunes: true });
    expect(startWorkers).not.toHaveBeenCalled();
    expect(fs.existsSync(fileOf(PEN))).toBe(true);
  });

  it('is named when it is silent or not sound at all', async () => {
    record(`${PEN}.wav`, 8000, 1, 0);
    fs.writeFileSync(path.join(folders.recordings, `${BOOK}.mp3`), 'not sound');
    expect((await update(words(PEN, BOOK))).failures).toEqual([
      expect.stringMatching(`recordings/${PEN}.wav.*silent`),
      expect.stringMatching(`recordings/${BOOK}.mp3.*cannot be read as sound`),
    ]);
  });
});

describe('the check', () => {
  const length = plannedLength(planOf(PEN));

  it.each([
    ['silent', new Float32Array(length)],
    ['clipped', tone(length).map((sample) => Math.max(-1, Math.min(1, sample * 5)))],
    ['implausible length', levelled(tone(length * 3))],
    ['implausible length', levelled(tone(length / 5))],
    ['dBFS, not', levelled(tone(length), -26)],
    ['ms of silence', joined([silence(90), levelled(tone(length))])],
  ])('finds a clip with "%s"', async (problem, wave) => {
    await update(words(PEN), { voice: () => encodeMp3(wave, 48) });
    expect(await speechProblems(words(PEN), folders)).toEqual([expect.stringContaining(problem)]);
  });

  it.each([
    ['not sound', () => Buffer.from('not sound')],
    ['cut short', (bytes: Buffer) => bytes.subarray(0, 700)],
  ])('names a file that is %s, and not the clip after it', async (_, damage) => {
    await update(words(PEN, BOOK));
    fs.writeFileSync(fileOf(PEN), damage(fs.readFileSync(fileOf(PEN))));
    expect(await speechProblems(words(PEN, BOOK), folders)).toEqual([expect.stringContaining(PEN)]);
  });

  it('finds missing, unused and stray files', async () => {
    await update(words(PEN, BOOK));
    fs.renameSync(fileOf(PEN), path.join(folders.speech, 'other.mp3'));
    expect(await speechProblems(words(PEN, 'بَاب'), folders)).toEqual([
      expect.stringMatching(`${PEN}.*missing`),
      expect.stringMatching('بَاب.*missing'),
      expect.stringMatching(`${clipId(BOOK)}.*no text uses it`),
      expect.stringMatching('other.mp3: no text uses it'),
    ]);
  });

  it('lets two texts have the same sound only if they are said alike', async () => {
    const texts = words(PEN, 'قَلَمْ', 'كَلَم');
    await update(texts, { voice: () => hum(PEN) });
    expect(await speechProblems(texts, folders)).toEqual([expect.stringMatching('كَلَم.*is the same as')]);
  });
});
