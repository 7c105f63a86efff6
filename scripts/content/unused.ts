import fs from 'node:fs';
import path from 'node:path';
import { inProject } from '../paths';
import { BRAND } from '../pictures/brand';
import { compose, type Composition } from '../pictures/compose';
import type { Content } from './load';
import { soundFiles } from './media';
import { cardsOf } from './vocabulary';

export function unusedArt(pictures: Composition[]): string[] {
  const brand = Object.values(BRAND).map(([image]) => compose(image));
  const used = new Set([...pictures, ...brand].flatMap(({ uses }) => [...uses]));
  return fs
    .readdirSync(inProject('art'), { recursive: true, encoding: 'utf8' })
    .map((file) => file.replaceAll(path.sep, '/'))
    .filter((file) => file.endsWith('.svg') && !used.has(file.slice(0, -'.svg'.length)))
    .map((file) => `art/${file}: no content uses this drawing`);
}

/** Animal recordings and cards must match one to one. */
export function recordingProblems({ topics }: Content): string[] {
  const recordings = soundFiles().filter(([name]) => name.startsWith('animal-'));
  const wanted = cardsOf(topics).flatMap(({ item, where }) =>
    item.extraSound ? { name: `animal-${item.extraSound}`, where } : [],
  );
  return [
    ...wanted
      .filter(({ name }) => !recordings.some(([have]) => have === name))
      .map(({ name, where }) => `${where} > extraSound: assets/sounds/${name.replaceAll('-', '_')}.mp3 does not exist`),
    ...recordings
      .filter(([name]) => !wanted.some((want) => want.name === name))
      .map(([, file]) => `${file}: no card uses this recording`),
  ];
}
