import fs from 'node:fs';
import path from 'node:path';

export interface Clip {
  text: string;
  /** Relative to the manifest. Without its extension it is the clip's id. */
  file: string;
  source: 'voice' | 'recording';
  /** Of whatever made the clip, so that a change shows. */
  hash: string;
}

const MANIFEST = 'manifest.json';

export function readManifest(folder: string): Clip[] {
  return (JSON.parse(fs.readFileSync(path.join(folder, MANIFEST), 'utf8')) as { clips: Clip[] }).clips;
}

/** An interrupted run never leaves half a file under the real name. */
export function writeWhole(file: string, data: string | Uint8Array): void {
  fs.writeFileSync(`${file}.part`, data);
  fs.renameSync(`${file}.part`, file);
}

/** One line a clip, in a fixed order, so that changes merge and read well. */
export function writeManifest(folder: string, clips: Clip[]): void {
  const lines = [...clips]
    .sort((a, b) => (a.text < b.text ? -1 : 1))
    .map(({ text, file, source, hash }) => JSON.stringify({ text, file, source, hash }));
  writeWhole(path.join(folder, MANIFEST), `{"clips":[\n${lines.join(',\n')}\n]}\n`);
}

/** The files in the folder that none of the clips owns. */
export function strayFiles(folder: string, clips: Clip[]): string[] {
  const owned = new Set([MANIFEST, ...clips.map(({ file }) => file)]);
  return fs.readdirSync(folder).filter((file) => !owned.has(file) && !file.startsWith('.'));
}
