import fs from 'node:fs';
import path from 'node:path';
import { build } from 'esbuild';
import type { Release } from '../../src/contracts/caching';
import { inProject } from '../paths';
import { hashOf, namesUnder } from './files';

const MEDIA = /\.(mp3|webp)$/;
const HASHED = /[0-9a-f]{32}/;

/** `firstNeeded` holds file names without their endings. Media that it leaves out comes last. */
export function releaseOf(folder: string, firstNeeded: string[]): Release {
  const names = namesUnder(folder).filter((name) => name !== 'sw.js');
  const places = new Map(firstNeeded.map((stem, place) => [stem, place]));
  const placeOf = (name: string): number => places.get(path.basename(name).split('.')[0]) ?? places.size;
  const addressOf = (name: string): string =>
    HASHED.test(name) ? name : `${name}?v=${hashOf(fs.readFileSync(path.join(folder, name)))}`;
  const shell = names.filter((name) => !MEDIA.test(name)).map(addressOf);
  const media = names
    .filter((name) => MEDIA.test(name))
    .sort((a, b) => placeOf(a) - placeOf(b))
    .map(addressOf);
  const [entry] = /js\/index-\w+\.js/.exec(fs.readFileSync(path.join(folder, 'index.html'), 'utf8'))!;
  return { id: hashOf([...shell, ...media].join()), entry, shell, media };
}

export async function writeServiceWorker(folder: string, release: Release): Promise<void> {
  await build({
    entryPoints: [inProject('src/offline/worker/index.ts')],
    outfile: path.join(folder, 'sw.js'),
    bundle: true,
    minify: true,
    define: { RELEASE: JSON.stringify(release) },
  });
}
