import { LETTERS } from '../../src/contracts/letter';
import type { Content } from '../content/load';
import { spokenTexts } from '../content/spoken';
import { clipId } from '../voice/clipSpecs';
import { soundsOf } from '../../src/arabic/sounds';

/** One text for a person to record. */
export interface Prompt {
  id: string;
  text: string;
  group: (typeof GROUPS)[number];
  image?: string;
}

const GROUPS = ['letters', 'syllables', 'words', 'word-parts', 'sentences'] as const;
const VOWELS = ['a', 'i', 'u', 'aa', 'ii', 'uu'];

/** The place in the alphabet's table of a letter with one vowel, or -1 for any other syllable. */
function syllablePlace(text: string): number {
  const [consonant, vowel, ...rest] = soundsOf(text)[0].words[0].map(({ sound }) => sound);
  const letter = consonant === 'ء' ? 0 : Object.values<string>(LETTERS).indexOf(consonant);
  return rest.length > 0 ? -1 : letter * VOWELS.length + VOWELS.indexOf(vowel);
}

/** Every spoken text, the most useful first: the letters, their syllables, the words in the daily order, the rest. */
export function promptsOf(content: Content): Prompt[] {
  const items = content.topics.flatMap((topic) => topic.items);
  const byId = new Map(items.map((item) => [item.id, item]));
  const cards = [
    ...items.filter(({ letter }) => letter),
    ...content.wordOrder.flat().flatMap((id) => byId.get(id) ?? []),
  ];
  const onCards = new Map<string | undefined, { place: number; image: string }>();
  for (const field of ['wordAr', 'alsoAr', 'sentenceAr'] as const) {
    for (const { [field]: text, image } of cards)
      if (!onCards.has(text)) onCards.set(text, { place: onCards.size, image });
  }
  const placed = spokenTexts(content).map(({ text, kind }): [place: number, Prompt] => {
    const [id, card] = [clipId(text), onCards.get(text)];
    if (kind === 'syllable' && !card) {
      const place = syllablePlace(text);
      return [place, { id, text, group: place < 0 ? 'word-parts' : 'syllables' }];
    }
    return [
      card?.place ?? onCards.size,
      { id, text, group: kind === 'syllable' ? 'words' : `${kind}s`, image: card?.image },
    ];
  });
  return placed
    .sort(([one, a], [other, b]) => GROUPS.indexOf(a.group) - GROUPS.indexOf(b.group) || one - other)
    .map(([, prompt]) => prompt);
}
