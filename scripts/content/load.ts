import path from 'node:path';
import * as v from 'valibot';
import { imageSchema, textSchema } from '../../src/contracts/fields';
import type { Exercise } from '../../src/contracts/exercise';
import type { Game } from '../../src/contracts/game';
import type { LetterGuide } from '../../src/contracts/guide';
import type { Lesson } from '../../src/contracts/lesson';
import type { Primer } from '../../src/contracts/primer';
import { topicSchema, type Topic } from '../../src/contracts/topic';
import type { ConfusedSounds } from '../../src/rules/confusedSounds';
import { loadConfusedSounds } from './confusedSounds';
import { loadCourse } from './course';
import { fieldsOf, type ContentString } from './fields';
import { loadGames } from './games';
import { loadGuides } from './guides';
import { loadPrimer } from './letterPath';
import { contentFiles, readContent } from './read';
import { whileClean } from './report';
import { loadWordOrder } from './wordOrder';

/** Area, then key, then the label's text or the picture's name. */
export type Catalogue = Record<string, Record<string, string>>;

export interface Content {
  labels: Catalogue;
  pictures: Catalogue;
  topics: Topic[];
  lessons: Lesson[];
  exercises: Exercise[];
  guides: LetterGuide[];
  games: Game[];
  wordOrder: string[][];
  confusedSounds: ConfusedSounds;
  primer: Primer;
}

function loadCatalogue(folder: string, read: (file: string) => Record<string, string> | undefined): Catalogue {
  return Object.fromEntries(contentFiles(folder).map((file) => [path.parse(file).name, read(file) ?? {}]));
}

function loadTopics(problems: string[]): Topic[] {
  const topics = contentFiles('content/topics').flatMap((file) => {
    const topic = readContent(file, topicSchema, problems);
    if (topic && topic.id !== path.parse(file).name) problems.push(`${file}: id: it must match the file's name`);
    return topic ?? [];
  });
  return topics.sort((a, b) => a.order - b.order);
}

/** Everything under content/ that can be read. What can't is added to `problems`. */
export function loadContent(problems: string[]): Content {
  const topics = loadTopics(problems);
  const confusedSounds = loadConfusedSounds(problems);
  const content = {
    labels: loadCatalogue('content/labels', (file) =>
      readContent(file, v.record(v.string(), textSchema), problems, () => true),
    ),
    pictures: loadCatalogue('content/pictures', (file) =>
      readContent(file, v.record(v.string(), imageSchema), problems),
    ),
    topics,
    ...loadCourse(topics, confusedSounds, whileClean(problems)),
    guides: loadGuides(problems),
    games: loadGames(topics, whileClean(problems)),
    wordOrder: loadWordOrder(topics, whileClean(problems)),
    confusedSounds,
  };
  return { ...content, primer: loadPrimer(content, content.wordOrder, problems) };
}

/** Every string of the content, with labels counted as spoken fields and interface pictures as images. */
export function contentFields({ labels, pictures, topics, ...rest }: Content): ContentString[] {
  const catalogue = (folder: string, areas: Catalogue, key: string): ContentString[] =>
    Object.entries(areas).flatMap(([area, entries]) =>
      Object.entries(entries).map(([name, value]) => ({
        key,
        value,
        where: `content/${folder}/${area}.json: ${name}`,
      })),
    );
  const inFile = (file: string, value: unknown): ContentString[] =>
    fieldsOf(value).map((field) => ({ ...field, where: `${file}: ${field.where}` }));
  return [
    ...topics.flatMap((topic) => inFile(`content/topics/${topic.id}.json`, topic)),
    ...catalogue('labels', labels, 'labelAr'),
    ...catalogue('pictures', pictures, 'image'),
    ...Object.entries(rest).flatMap(([kind, value]) => inFile(`content/${kind}`, value)),
  ];
}
