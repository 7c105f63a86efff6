import fs from 'node:fs';
import path from 'node:path';
import { inProject } from '../paths';
import { contentFiles } from './read';

/** Each voiced text with its file, from the project's root. */
export function clipFiles(): [text: string, file: string][] {
  const manifest = fs.readFileSync(inProject('assets/speech/manifest.json'), 'utf8');
  const { clips } = JSON.parse(manifest) as { clips: { text: string; file: string }[] };
  return clips.map(({ text, file }) => [text, `assets/speech/${file}`]);
}

/** Each effect and animal recording, named like effect-right or animal-sea-lion, with its file. */
export function soundFiles(): [name: string, file: string][] {
  return contentFiles('assets/sounds', '.mp3').map((file) => [path.parse(file).name.replaceAll('_', '-'), file]);
}
