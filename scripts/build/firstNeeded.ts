import path from 'node:path';
import { fieldsOf } from '../content/fields';
import type { Content } from '../content/load';
import { clipFiles, soundFiles } from '../content/media';
import { pictureFile } from '../pictures/files';

/** About a fortnight of today's lessons. */
const FIRST_SETS = 12;

/** The file names, without endings, of the content's pictures and sounds, in the order in which a new child meets them. */
export function firstNeeded(content: Content): string[] {
  const { labels, pictures, topics, wordOrder, primer } = content;
  const items = new Map(topics.flatMap((topic) => topic.items.map((item) => [item.id, item])));
  const sets = wordOrder.map((ids) => ids.map((id) => items.get(id)));
  const inOrder = [
    pictures,
    soundFiles().map(([name]) => name),
    [labels.app, labels.home, labels.today, sets[0]],
    [labels, sets.slice(0, FIRST_SETS), primer.letters, [...items.values()].filter(({ letter }) => letter)],
    topics.map((topic) => ({ ...topic, items: topic.items.slice(0, 3) })),
    [sets, content],
  ];
  const clips = new Map([...clipFiles(), ...soundFiles()]);
  return [...new Set(fieldsOf(inOrder).map(({ value }) => path.parse(clips.get(value) ?? pictureFile(value)).name))];
}
