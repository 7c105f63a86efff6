import { loadContent } from '../../../scripts/content/load';
import { spokenTexts } from '../../../scripts/content/spoken';
import { promptsOf } from '../../../scripts/record/prompts';

const content = loadContent([]);
const prompts = promptsOf(content);

function textsOf(group: string): string[] {
  return prompts.filter((prompt) => prompt.group === group).map(({ text }) => text);
}

it('offers every spoken text once', () => {
  expect(prompts.map(({ text }) => text).sort()).toEqual(
    spokenTexts(content)
      .map(({ text }) => text)
      .sort(),
  );
});

it('starts with the letters, then their syllables, in the order of the alphabet', () => {
  expect([...new Set(prompts.map(({ group }) => group))]).toEqual([
    'letters',
    'syllables',
    'words',
    'word-parts',
    'sentences',
  ]);
  expect(textsOf('letters')).toHaveLength(28);
  expect(textsOf('letters').slice(0, 3)).toEqual(['أَلِف', 'بَاء', 'تَاء']);
  expect(textsOf('syllables').join(' ')).toContain('بَ بِ بُ بَا بِي بُو تَ');
});

it('gives the words in the daily order, with their pictures', () => {
  const letters = textsOf('letters');
  const items = new Map(content.topics.flatMap((topic) => topic.items.map((item) => [item.id, item])));
  const daily = content.wordOrder
    .flat()
    .map((id) => items.get(id)!)
    .filter(({ wordAr }) => !letters.includes(wordAr))
    .slice(0, 20);
  expect(daily).toHaveLength(20);
  expect(prompts.filter(({ group }) => group === 'words').slice(0, 20)).toMatchObject(
    daily.map(({ wordAr, image }) => ({ text: wordAr, image })),
  );
});
