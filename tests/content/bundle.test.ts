import { labels } from '../../src/content/labels';
import { clipAsset, imageAsset, loadMedia } from '../../src/content/media';
import { TOPICS, itemsOf } from '../../src/content/topics';
import { piecesOf } from '../../src/arabic/rude';
import { clipsOf, slowWordOf } from '../../src/rules/cards';
import { loadContent } from '../../scripts/content/load';
import { clipFiles, soundFiles } from '../../scripts/content/media';
import { pictureNames } from '../../scripts/content/pictures';
import { wordKey } from '../../scripts/content/vocabulary';
import { pictureFile } from '../../scripts/pictures/files';

const items = TOPICS.flatMap(({ id }) => itemsOf(id));

beforeAll(loadMedia);

test('41 topics hold the 28 letters and at least 1,100 distinct words', () => {
  expect(TOPICS.map(({ order }) => order)).toEqual(Array.from({ length: 41 }, (_, i) => i + 1));
  expect(items.filter(({ letter }) => letter)).toHaveLength(28);
  expect(
    new Set(items.filter(({ letter }) => !letter).map(({ wordAr }) => wordKey(wordAr))).size,
  ).toBeGreaterThanOrEqual(1100);
});

test.each([
  ['fruits', 10],
  ['weekdays', 7],
  ['hijri-months', 12],
  ['gregorian-months', 12],
  ['arab-countries', 22],
])('%s has exactly %i cards', (id, count) => {
  expect(itemsOf(id)).toHaveLength(count);
});

test('every animal sound has a recording, and every preposition moves', () => {
  expect(itemsOf('animal-sounds').filter(({ extraSound }) => extraSound).length).toBeGreaterThanOrEqual(16);
  expect(itemsOf('prepositions').filter(({ motion }) => !motion?.some(({ path }) => path))).toEqual([]);
});

test('every label has its spoken twin', () => {
  expect(
    Object.values(labels)
      .flatMap(Object.values)
      .filter((text) => !clipAsset(text)),
  ).toEqual([]);
});

test('everything a card says has a clip, syllables included', () => {
  const said = items.flatMap((item) => [...clipsOf(item), ...piecesOf(slowWordOf(item)).map(({ spoken }) => spoken)]);
  expect(said.filter((text) => !clipAsset(text))).toEqual([]);
});

test('every card finds its picture, and an unknown name finds nothing', () => {
  expect(items.filter(({ image }) => !imageAsset(image))).toEqual([]);
  expect([imageAsset('noto/no-such-picture'), clipAsset('no such clip')]).toEqual([undefined, undefined]);
});

test('asset names stay distinct once Android flattens them', () => {
  const images = pictureNames(loadContent([]));
  const files = [...images.map(pictureFile), ...[...clipFiles(), ...soundFiles()].map(([, file]) => file)];
  const flattened = files.map((file) =>
    file
      .replace(/\.\w+$/, '')
      .toLowerCase()
      .replaceAll('/', '_')
      .replace(/[^a-z0-9_]/g, ''),
  );
  expect(new Set(flattened).size).toBe(files.length);
});
