import { shelfOf } from '../../src/rules/shelves';
import { pictureFile } from '../pictures/files';
import { clipFiles, soundFiles } from './media';
import { inSmallFolder } from './smallFolders';

export type Row = [key: string, file: string];
export type MediaTables = Record<'images' | 'clips', Row[]>;
type Source = [name: string, text: string];

const ROWS_TO_A_SHELF = 32;

export function pictureRows(images: string[]): Row[] {
  return images.map((image) => [image, inSmallFolder(pictureFile(image))]);
}

export function mediaTables(images: string[]): MediaTables {
  const clips = [...clipFiles(), ...soundFiles()].map(([clip, file]): Row => [clip, inSmallFolder(file)]);
  return { images: pictureRows(images), clips };
}

/** Many small modules, so that loading the table compiles nothing, and a look-up compiles one shelf of it. */
function shelvesOf(table: string, rows: Row[]): Source[] {
  const shelves = Array.from({ length: Math.floor(rows.length / ROWS_TO_A_SHELF) + 1 }, () => '');
  for (const [key, file] of rows)
    shelves[shelfOf(key, shelves.length)] += `case ${JSON.stringify(key)}:return require('../../../../${file}');\n`;
  return shelves.map((cases, at) => [`shelves/${table}${at}.js`, `module.exports=(key)=>{switch(key){\n${cases}}};\n`]);
}

/** The shelves, and media.ts, which lists them. */
export function mediaSources(tables: MediaTables): Source[] {
  const shelved = Object.entries(tables).map(([table, rows]) => ({ table, shelves: shelvesOf(table, rows) }));
  const lists = shelved.map(({ table, shelves }) => {
    const loaders = shelves.map(([name]) => `(key)=>require('./${name}')(key),\n`).join('');
    return `export const ${table}: ((key: string) => number | undefined)[] = [\n${loaders}];\n`;
  });
  return [...shelved.flatMap(({ shelves }) => shelves), ['media.ts', lists.join('')]];
}
