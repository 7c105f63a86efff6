import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';

import type { SpokenText } from '../content/spoken';
import { inProject } from '../paths';
import type { Bitrate } from '../sounds/mp3';
import { synthesisCode } from './fingerprint';
import type { Clip } from './manifest';
import { planOf } from './plan';
import { matchRecordings } from './recordings';
import { hasContext } from './takes';

const SYNTHESIS = digest(synthesisCode());

export interface Folders {
  speech: string;
  recordings: string;
}

export const FOLDERS: Folders = { speech: inProject('assets/speech'), recordings: inProject('recordings') };

/** A clip as it should be. `recording` is the path of the file that replaces the voice. */
export interface ClipSpec extends Clip, SpokenText {
  recording?: string;
}

function digest(data: string | Uint8Array): string {
  return createHash('sha256').update(data).digest('hex').slice(0, 12);
}

export function clipId(text: string): string {
  return `s_${digest(text)}`;
}

/** The shorter a text, the less its context helps a listener, and the more bits it gets. */
export function bitrateOf(text: string): Bitrate {
  if (hasContext(text)) return 24;
  return planOf(text).flatMap(({ segments }) => segments).length > 2 ? 32 : 48;
}

function specOf(spoken: SpokenText, recording: string | undefined): ClipSpec {
  const clip = { ...spoken, file: `${clipId(spoken.text)}.mp3` };
  if (recording) return { ...clip, source: 'recording', hash: digest(fs.readFileSync(recording)), recording };
  return {
    ...clip,
    source: 'voice',
    hash: digest(JSON.stringify([SYNTHESIS, bitrateOf(spoken.text), planOf(spoken.text)])),
  };
}

export function failure({ text, where, recording }: SpokenText & { recording?: string }, error: unknown): string {
  const place = recording ? `recordings/${path.basename(recording)}` : where;
  return `${place}: "${text}": ${error instanceof Error ? error.message : error}`;
}

/** The clips that these texts need, and what is wrong with the texts or the recordings' names. */
export function clipSpecsFor(texts: SpokenText[], recordings: string): { specs: ClipSpec[]; problems: string[] } {
  const ids = new Map(texts.map(({ text }) => [text, clipId(text)]));
  const { fileOf, problems } = matchRecordings(fs.readdirSync(recordings), ids);
  const specs = texts.flatMap((spoken) => {
    const file = fileOf.get(spoken.text);
    try {
      return specOf(spoken, file && path.join(recordings, file));
    } catch (error) {
      problems.push(failure(spoken, error));
      return [];
    }
  });
  return { specs, problems };
}
