import { spanOfWord } from '../../src/arabic/findWord';
import type { Item, Topic } from '../../src/contracts/topic';

const SENTENCE_WORDS = { least: 3, most: 5 };

interface Card {
  topic: Topic;
  item: Item;
  where: string;
}

export function cardsOf(topics: Topic[]): Card[] {
  return topics.flatMap((topic) =>
    topic.items.map((item) => ({ topic, item, where: `content/topics/${topic.id}.json: items > ${item.id}` })),
  );
}

/** A word is the same word with or without its article or its final vowel. */
export function wordKey(wordAr: string): string {
  return wordAr
    .replace(/^الْ/, '')
    .replace(/^ال(.)([\u064E-\u0650])\u0651/, '$1$2')
    .replace(/[\u064B-\u0650\u0652](\u0651?)$/, '$1');
}

function repeats(cards: Card[], what: string, keyOf: (item: Item) => string | undefined): string[] {
  const first = new Map<string, Card>();
  return cards.flatMap((card) => {
    const key = keyOf(card.item);
    if (key === undefined) return [];
    const earlier = first.get(key);
    if (!earlier) first.set(key, card);
    return earlier ? `${card.where}: its ${what} is also that of ${earlier.where}` : [];
  });
}

function strayExample({ item: { letter }, where }: Card): string[] {
  if (!letter || letter.exampleAr.startsWith(letter.soundAr)) return [];
  return [`${where} > letter: ${letter.exampleAr} does not start with the sound ${letter.soundAr}`];
}

function sentenceProblems({ item: { wordAr, sentenceAr, isSentence, letter }, where }: Card): string[] {
  if (!sentenceAr) {
    return letter || isSentence ? [] : [`${where}: it needs a sentenceAr, or "isSentence": true if it is one`];
  }
  const { least, most } = SENTENCE_WORDS;
  const words = sentenceAr.split(' ').length;
  return [
    !spanOfWord(wordAr, sentenceAr) && `it does not hold ${wordAr} with the same inner vowels`,
    (words < least || words > most) && `it has ${words} words, and needs ${least} to ${most}`,
    !/[.!؟]$/.test(sentenceAr) && 'it must end with a full stop, an exclamation mark or a question mark',
  ].flatMap((problem) => (problem ? `${where} > sentenceAr: ${problem}` : []));
}

/** Repeats, broken links and faulty sentences. `drawingOf` gives a picture's SVG, so that a renamed copy is caught. */
export function vocabularyProblems(topics: Topic[], drawingOf: (image: string) => string | undefined): string[] {
  const cards = cardsOf(topics);
  const borrowsPicture = (item: Item): boolean => Boolean(item.letter ?? item.extraSound) || item.number !== undefined;
  return [
    ...repeats(cards, 'id', ({ id }) => id),
    ...repeats(cards, 'word', ({ letter, wordAr }) => (letter ? letter.glyph : wordKey(wordAr))),
    ...repeats(cards, 'picture', (item) => (borrowsPicture(item) ? undefined : drawingOf(item.image))),
    ...repeats(cards, 'sentence', ({ sentenceAr }) => sentenceAr),
    ...cards.flatMap(sentenceProblems),
    ...cards.flatMap(strayExample),
    ...cards.flatMap(({ topic, item, where }) =>
      (item.alike ?? [])
        .filter((id) => id === item.id || !topic.items.some((other) => other.id === id))
        .map((id) => `${where} > alike: "${id}" is not another item of this topic`),
    ),
  ];
}
