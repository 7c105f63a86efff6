import file from '../../../content/letter-path.json';
import { compilePath, pathProblems, type PathFile } from '../../../scripts/content/letterPath';
import { loadContent } from '../../../scripts/content/load';

const content = loadContent([]);
const PATH = file as PathFile;
const problemsWith = (edit: Partial<PathFile>, bank = content) =>
  pathProblems({ ...PATH, ...edit }, bank, content.primer);

it.each<[Partial<PathFile>, string]>([
  [{ stops: PATH.stops.filter(({ id }) => id !== 'ain') }, 'exactly one stop must teach "ain"'],
  [{ stops: [...PATH.stops, { id: 'reading-1' }] }, 'reading-1: the id is used twice'],
  [{ stops: [...PATH.stops, { id: 'more', lessonId: 'lost' }] }, 'there is no "lost"'],
  [{ stops: [{ id: 'too-soon' }, ...PATH.stops] }, 'must open with three letters'],
  [{ plainTopics: ['dragons'] }, 'there is no "dragons"'],
])('names a slip in the path: %#', (edit, problem) => {
  expect(problemsWith(edit)).toEqual([expect.stringContaining(problem)]);
});

it("holds the alphabet topic's ids to the letters' own", () => {
  const topics = content.topics.map((topic) => ({ ...topic, items: topic.items.filter(({ id }) => id !== 'zaay') }));
  expect(problemsWith({}, { ...content, topics })).toEqual([expect.stringContaining('alphabet.json: items: the ids')]);
});

it('names a letter for which no question could be made', () => {
  const narrow = { ...PATH, plainTopics: ['fruits'] };
  const problems = pathProblems(narrow, content, compilePath(narrow, content, content.wordOrder));
  expect(problems).toContainEqual(expect.stringContaining('a word that starts with ظ'));
});
