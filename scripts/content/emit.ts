import fs from 'node:fs';
import path from 'node:path';
import type { TopicSummary } from '../../src/contracts/topic';
import { inProject } from '../paths';
import type { Content } from './load';
import { mediaSources, mediaTables, pictureRows, type Row } from './mediaTables';
import { contentFiles } from './read';

const OUT = 'src/content/generated';

/** An unchanged file keeps its date, so that the bundler keeps its cache. */
function writeIfChanged(file: string, text: string): void {
  fs.mkdirSync(path.dirname(file), { recursive: true });
  if (!fs.existsSync(file) || fs.readFileSync(file, 'utf8') !== text) fs.writeFileSync(file, text);
}

/** Functions rather than values, so that nothing is loaded until it is asked for. */
function lazyTable(name: string, type: string, entries: Row[]): string {
  const rows = entries.map(([key, file]) => `${JSON.stringify(key)}:()=>require('../../../${file}'),`);
  return `export const ${name}: Record<string, (() => ${type}) | undefined> = {\n${rows.join('\n')}\n};\n`;
}

function licences(): { name: string; text: string }[] {
  return [...contentFiles('licences', '.txt'), 'assets/sounds/CREDITS.md'].map((file) => ({
    name: file.startsWith('licences') ? path.parse(file).name : 'Animal recordings',
    text: fs.readFileSync(inProject(file), 'utf8'),
  }));
}

/** Writes what the app imports. The first screen loads only labels.ts. */
export function emit({ labels, pictures, topics, ...rest }: Content, images: string[], root = inProject()): void {
  const write = (name: string, text: string): void => writeIfChanged(path.join(root, OUT, name), text);
  const inInterface = new Set(Object.values(pictures).flatMap(Object.values));
  const summaries = topics.map(({ items, ...topic }): TopicSummary => ({
    ...topic,
    itemIds: items.map(({ id }) => id),
  }));

  write(
    'labels.ts',
    `export const labels = ${JSON.stringify(labels, null, 1)};\n` +
      `export const pictures = ${JSON.stringify(pictures, null, 1)};\n` +
      lazyTable('interfaceImages', 'number', pictureRows(images.filter((image) => inInterface.has(image)))),
  );
  for (const source of mediaSources(mediaTables(images.filter((image) => !inInterface.has(image))))) write(...source);
  write(
    'items.ts',
    lazyTable(
      'itemsByTopic',
      'unknown',
      topics.map(({ id }) => [id, `${OUT}/topics/${id}.json`]),
    ),
  );
  for (const { id, items } of topics) write(`topics/${id}.json`, JSON.stringify(items.map(({ en, ...item }) => item)));
  for (const [kind, value] of Object.entries({ ...rest, topics: summaries, licences: licences() })) {
    write(`${kind}.json`, JSON.stringify(value));
  }
}
