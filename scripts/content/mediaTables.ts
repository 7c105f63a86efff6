import { shelfOf } from '../../src/rules/shelves';
import { pictureFile } from '../pictures/files';
import { clipFiles, soundFiles } from './media';
import { inSmallFolder } from './smallFolders';

export type Row = [key: string, file: string];
export type MediaTables = Record<'images' | 'clips', Row[]>;

const ROWS_TO_A_SHELF = 32;

export function pictureRows(images: string[]): Row[] {
  return images.map((image) => [image, inSmallFolder(pictureFile(image))]);
}

export function mediaTables(images: string[]): MediaTables {
  const clips = [...clipFiles(), ...soundFiles()].map(([clip, file]): Row => [clip, inSmallFolder(file)]);
  return { images: pictureRows(images), clips };
}

/** Many small functions, so that loading the table builds nothing, and a look-up compiles one shelf of it. */
function shelved(name: string, rows: Row[]): string {
  const shelves = Array.from({ length: Math.floor(rows.length / ROWS_TO_A_SHELF) + 1 }, () => '');
  for (const [key, file] of rows)
    shelves[shelfOf(key, shelves.length)] += `case ${JSON.stringify(key)}:return require('../../../${file}');\n`;
  const functions = shelves.map((cases) => `(key)=>{switch(key){\n${cases}}},\n`).join('');
  return `export const ${name}: ((key: string) => number | undefined)[] = [\n${functions}];\n`;
}

export function mediaSource({ images, clips }: MediaTables): string {
  return shelved('images', images) + shelved('clips', clips);
}
