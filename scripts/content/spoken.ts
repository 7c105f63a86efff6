import { lettersOf } from '../../src/arabic/marks';
import { piecesOf } from '../../src/arabic/rude';
import { vowellingProblems } from '../../src/arabic/vowelling';
import { isSpoken } from './fields';
import { contentFields, loadContent, type Content } from './load';

export interface SpokenText {
  text: string;
  kind: 'letter' | 'syllable' | 'word' | 'sentence';
  where: string;
}

function kindOf(text: string, key: string): SpokenText['kind'] {
  if (key === 'wordAr' || key === 'alsoAr') return 'word';
  if (/[ .،؟!:]/.test(text)) return 'sentence';
  return lettersOf(text).length <= 2 ? 'syllable' : 'word';
}

/** Every text that the app can say, once each. A text with wrong marks is left to the content check. */
export function spokenTexts(content: Content = loadContent([])): SpokenText[] {
  const letters = new Set(
    content.topics.flatMap(({ items }) => items.flatMap((item) => (item.letter ? item.wordAr : []))),
  );
  const fields = contentFields(content).filter((field) => isSpoken(field) && !vowellingProblems(field.value).length);
  const all: SpokenText[] = [
    ...fields.map(({ key, value: text, where }) => ({
      text,
      kind: letters.has(text) ? 'letter' : kindOf(text, key),
      where,
    })),
    ...fields
      .filter(({ key }) => key === 'wordAr' || key === 'exampleAr')
      .flatMap(({ value, where }) =>
        piecesOf(value).map(({ spoken }): SpokenText => ({ text: spoken, kind: 'syllable', where })),
      ),
  ];
  const first = new Map<string, SpokenText>();
  for (const entry of all) if (!first.has(entry.text)) first.set(entry.text, entry);
  return [...first.values()];
}
