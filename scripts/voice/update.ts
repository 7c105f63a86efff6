import fs from 'node:fs';
import path from 'node:path';

import { decodeSound } from '../sounds/codec';
import { encodeMp3 } from '../sounds/mp3';
import { readManifest, strayFiles, writeManifest, writeWhole } from './manifest';
import { bitrateOf, failure } from './clipSpecs';
import type { ClipSpec } from './clipSpecs';
import { findSpeech } from './findSpeech';
import { shareOut } from './workerPool';
import type { WorkerPool } from './workerPool';

export interface UpdateOptions {
  /** Called only when there is something to synthesise, with how many texts. */
  startWorkers: (count: number) => Promise<WorkerPool>;
  onProgress: (done: number, total: number) => void;
  /** Whether clips that no spec names are deleted. */
  prunes: boolean;
}

const SAVE_EVERY = 20;

async function recordedClip(file: string, text: string): Promise<Uint8Array> {
  return encodeMp3(findSpeech(await decodeSound(fs.readFileSync(file))), bitrateOf(text));
}

/** Makes the folder hold these clips, keeping those that are up to date. Returns what failed. */
export async function updateClips(
  folder: string,
  specs: ClipSpec[],
  { startWorkers, onProgress, prunes }: UpdateOptions,
): Promise<string[]> {
  const clips = new Map(readManifest(folder).map((clip) => [clip.text, clip]));
  const isCurrent = ({ text, hash, file }: ClipSpec): boolean =>
    clips.get(text)?.hash === hash && fs.existsSync(path.join(folder, file));
  const due = specs.filter((spec) => !isCurrent(spec));
  const failures: string[] = [];
  let done = 0;

  async function make(spec: ClipSpec, sound: () => Promise<Uint8Array>): Promise<void> {
    try {
      writeWhole(path.join(folder, spec.file), await sound());
      clips.set(spec.text, spec);
    } catch (error) {
      failures.push(failure(spec, error));
    }
    if (++done % SAVE_EVERY === 0) writeManifest(folder, [...clips.values()]);
    onProgress(done, due.length);
  }

  const queue: ClipSpec[] = [];
  for (const spec of due) {
    const { recording, text } = spec;
    if (recording) await make(spec, () => recordedClip(recording, text));
    else queue.push(spec);
  }
  if (queue.length > 0) {
    const pool = await startWorkers(queue.length);
    await shareOut(pool, queue, (spec, worker) => make(spec, () => pool.say(spec.text, worker)));
  }
  const wanted = new Set(specs.map(({ text }) => text));
  const kept = [...clips.values()].filter(({ text }) => !prunes || wanted.has(text));
  writeManifest(folder, kept);
  for (const file of strayFiles(folder, kept)) fs.rmSync(path.join(folder, file));
  return failures;
}
