import fs from 'node:fs';
import path from 'node:path';

import { openMp3Decoder } from '../sounds/codec';
import { LOUDNESS, RATE, SILENCE, decibels, loudnessOf, ms, peakOf } from '../sounds/wave';
import type { Wave } from '../sounds/wave';
import { readManifest, strayFiles } from '../voice/manifest';
import { FOLDERS, failure, clipSpecsFor } from '../voice/clipSpecs';
import type { ClipSpec } from '../voice/clipSpecs';
import { planOf } from '../voice/plan';
import { plannedLength } from '../voice/speak';
import type { SpokenText } from './spoken';

const BUDGET_BYTES = 26_000_000;
const HIGHEST_PEAK_DB = -1;
const LOUDNESS_SPREAD_DB = 2;
const LONGEST_LEAD_MS = 60;
/** How long a clip may be against its plan, after up to `PADDING` of MP3 framing. A person may speak much more slowly. */
const PACES = { voice: [0.7, 1.15], recording: [0.5, 4] };
const PADDING = ms(250);
const REMAKE = 'run npm run voice';

export function soundProblem(wave: Wave, { text, source }: Pick<ClipSpec, 'text' | 'source'>): string | undefined {
  const [peak, loudness, planned] = [peakOf(wave), loudnessOf(wave), plannedLength(planOf(text))];
  const [fastest, slowest] = PACES[source];
  if (peak < SILENCE) return 'is silent';
  if (decibels(peak) > HIGHEST_PEAK_DB) return `is clipped: it peaks at ${decibels(peak).toFixed(1)} dBFS`;
  if (wave.length < planned * fastest || wave.length > planned * slowest + PADDING) {
    return `has an implausible length: ${(wave.length / RATE).toFixed(2)} s where about ${(planned / RATE).toFixed(2)} s is expected`;
  }
  if (Math.abs(loudness - LOUDNESS) > LOUDNESS_SPREAD_DB) return `is at ${loudness.toFixed(1)} dBFS, not ${LOUDNESS}`;
  // At the lowest bitrate a first ف loses its treble, and starts fainter than anything else.
  return peakOf(wave.subarray(0, ms(LONGEST_LEAD_MS))) < SILENCE / 3
    ? `starts with over ${LONGEST_LEAD_MS} ms of silence`
    : undefined;
}

/** In the usual take, since only one of the two may have a chosen one. */
function soundsAlike(one: string, other: string): boolean {
  const [first, second] = [one, other].map((text) =>
    planOf(text, {}).flatMap(({ segments }) => segments.map(({ sound, to }) => sound + to)),
  );
  return first.join() === second.join();
}

/** Examines every clip's file, with no model. */
export async function speechProblems(texts: SpokenText[], folders = FOLDERS): Promise<string[]> {
  const { specs, problems } = clipSpecsFor(texts, folders.recordings);
  const clips = new Map(readManifest(folders.speech).map((clip) => [clip.text, clip]));
  const textWithBytes = new Map<string, string>();
  const decodeMp3 = await openMp3Decoder();
  let size = 0;

  async function examine(spec: ClipSpec): Promise<void> {
    const [clip, file] = [clips.get(spec.text), path.join(folders.speech, spec.file)];
    if (clip?.file !== spec.file || !fs.existsSync(file)) throw new Error(`its clip is missing; ${REMAKE}`);
    if (clip.hash !== spec.hash) throw new Error(`its clip is stale; ${REMAKE}`);
    const bytes = fs.readFileSync(file);
    size += bytes.length;
    const twin = textWithBytes.get(bytes.toString('latin1'));
    textWithBytes.set(bytes.toString('latin1'), spec.text);
    const problem =
      twin && !soundsAlike(twin, spec.text)
        ? `is the same as that of "${twin}"`
        : soundProblem(await decodeMp3(bytes), spec);
    if (problem) throw new Error(`its clip ${spec.file} ${problem}`);
  }

  for (const spec of specs) await examine(spec).catch((error) => problems.push(failure(spec, error)));
  const spoken = new Set(texts.map(({ text }) => text));
  const unused = [...clips.values()].filter(({ text }) => !spoken.has(text)).map(({ file }) => file);
  return [
    ...problems,
    ...[...unused, ...strayFiles(folders.speech, [...clips.values()])].map(
      (file) => `assets/speech/${file}: no text uses it; ${REMAKE}`,
    ),
    ...(size > BUDGET_BYTES ? [`assets/speech: ${size} bytes is over the budget of ${BUDGET_BYTES}`] : []),
  ];
}
