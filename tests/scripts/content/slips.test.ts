import fs from 'node:fs';
import { withLine } from '../../../scripts/content/lines';
import { loadContent } from '../../../scripts/content/load';
import { inProject } from '../../../scripts/paths';

afterEach(() => jest.restoreAllMocks());

test.each([
  ['content/topics/fruits.json', '"banana",', '"banana"،', 'Arabic comma'],
  ['content/topics/fruits.json', '"عِنَب"', '"عنَب"', 'no vowel'],
  ['content/lessons/level-1.json', '["tanween-words-recognise"]', '["short-vowels"]', 'no question of'],
  ['content/lessons/level-2.json', '"long-a",', '"long-a"', 'a comma is missing'],
  ['content/lessons/level-2.json', '"غَ[زَا]ل"', '"غ[زَا]ل"', 'no vowel'],
  ['content/lessons/islam/islam-prayer.json', '"image"', '"imgae"', 'no such field'],
  ['content/exercises/level-2.json', '"بَيْتٍ"]', '"بَيْت"]', 'exactly one bin'],
  ['content/exercises/general.json', '["قَمَر", "قَلَم", "بَقَرَة"]', '["قَمَر", "قَلَم"]', 'they share 2'],
  ['content/exercises/rules.json', 'أَقَصِيرٌ هَٰذَا الصَّوْتُ', 'هَلِ الصَّوْتُ قَصِيرٌ', 'opens with the hamza'],
])('in %s, %s mistyped as %s is the only error of all the content', (file, right, slip, cause) => {
  const read = fs.readFileSync;
  const text = read(inProject(file), 'utf8');
  const line = text.slice(0, text.indexOf(right)).split('\n').length;
  jest
    .spyOn(fs, 'readFileSync')
    .mockImplementation((path, options) =>
      path === inProject(file) ? Buffer.from(text.replace(right, slip)) : read(path, options),
    );
  const problems: string[] = [];
  loadContent(problems);
  expect(problems.map(withLine)).toEqual([expect.stringMatching(`^${file}:${line}: .*${cause}`)]);
});
