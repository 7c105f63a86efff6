import fs from 'node:fs';
import path from 'node:path';

import { encodeMp3 } from '../sounds/codec';
import { readManifest, strayFiles, writeManifest, writeWhole } from './manifest';
import { bitrateOf, failure } from './orders';
import type { Order } from './orders';
import { readRecording } from './recordings';
import { inLanes } from './studio';
import type { Studio } from './studio';

export interface Workshop {
  /** Called only when there is something to synthesise, with how many texts. */
  openStudio: (count: number) => Promise<Studio>;
  onProgress: (done: number, total: number) => void;
  /** Whether clips that no order names are deleted. */
  prunes: boolean;
}

const SAVE_EVERY = 20;

/** Makes the folder hold these clips, keeping those that are up to date. Returns what failed. */
export async function updateClips(
  folder: string,
  orders: Order[],
  { openStudio, onProgress, prunes }: Workshop,
): Promise<string[]> {
  const clips = new Map(readManifest(folder).map((clip) => [clip.text, clip]));
  const isCurrent = ({ text, hash, file }: Order): boolean =>
    clips.get(text)?.hash === hash && fs.existsSync(path.join(folder, file));
  const due = orders.filter((order) => !isCurrent(order));
  const failures: string[] = [];
  let done = 0;

  async function make(order: Order, sound: () => Promise<Uint8Array>): Promise<void> {
    try {
      writeWhole(path.join(folder, order.file), await sound());
      clips.set(order.text, order);
    } catch (error) {
      failures.push(failure(order, error));
    }
    if (++done % SAVE_EVERY === 0) writeManifest(folder, [...clips.values()]);
    onProgress(done, due.length);
  }

  const queue: Order[] = [];
  for (const order of due) {
    const { recording, text } = order;
    if (recording) await make(order, async () => encodeMp3(await readRecording(recording), bitrateOf(text)));
    else queue.push(order);
  }
  if (queue.length > 0) {
    const studio = await openStudio(queue.length);
    await inLanes(studio, queue, (order, lane) => make(order, () => studio.say(order.text, lane)));
  }
  const ordered = new Set(orders.map(({ text }) => text));
  const kept = [...clips.values()].filter(({ text }) => !prunes || ordered.has(text));
  writeManifest(folder, kept);
  for (const file of strayFiles(folder, kept)) fs.rmSync(path.join(folder, file));
  return failures;
}
