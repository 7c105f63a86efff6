import type { Span } from '../contracts/visual';
import { FATHATAN, KASRA, SHADDA, SUKUN, lettersOf, stripMarks } from './marks';

const MARKS = '[\\u064B-\\u0652]*';
const EDGE = '[^\\u0621-\\u0652\\u0670]';
/** After the preposition لِ, the article loses its alif. */
const PREFIXES = `(?:وَ|فَ)?(?:بِ|لِ|كَ)?(?:ا?ل[${SUKUN}${KASRA}]?)?`;
const PRONOUNS = ['ي', 'ني', 'نا', 'ك', 'كما', 'كم', 'كن', 'ه', 'ها', 'هما', 'هم', 'هن'];
const PRONOUN = `(?:${PRONOUNS.map(withAnyMarks).join('|')})`;
const ARTICLE = new RegExp(`^ال[${SUKUN}${KASRA}]?`);

function withAnyMarks(letters: string): string {
  return [...letters].map((letter) => letter + MARKS).join('');
}

/** How many of a word's last letters change with its case or with a pronoun, and what they may become. */
function endingOf(bare: string): [length: number, pattern: string] {
  if (bare.endsWith('ة')) return [1, `ة${MARKS}|ت${MARKS}${PRONOUN}`];
  if (bare.endsWith('ى')) return [1, `ى|ا${PRONOUN}`];
  if (bare.endsWith('ء')) return [1, `ء${MARKS}ا?|[ءؤئ]${MARKS}${PRONOUN}`];
  if (bare === 'أب' || bare === 'أخ') return [0, `[واي]?${PRONOUN}?`];
  if (bare === 'اثنا') return [1, `[اي]${MARKS}`];
  if (/...[او]ن$/.test(bare)) return [2, `[${bare.at(-2)}ي]${MARKS}(?:ن${FATHATAN}ا|ن${MARKS}${PRONOUN}?|${PRONOUN})`];
  return [0, `ا|${PRONOUN}?`];
}

/** The inner vowels must be the card's own, since they alone tell رَجُل from رِجْل. */
function patternOf(word: string): string {
  const stem = word.replace(ARTICLE, '');
  const [length, ending] = endingOf(stripMarks(stem));
  const letters = lettersOf(stem);
  const fixed = letters.slice(0, letters.length - length).map(({ letter, marks }, i, all) => {
    if (i === all.length - 1 || letter === 'ا') return letter + MARKS;
    return i === 0 ? `${letter}${marks.replace(SHADDA, '')}${SHADDA}?` : letter + marks;
  });
  return `${PREFIXES}${fixed.join('')}(?:${ending})`;
}

/** Where a card's word or phrase first stands in a sentence. It takes whole written words, with all that is attached. */
export function spanOfWord(wordAr: string, sentenceAr: string): Span | undefined {
  const words = wordAr.split(new RegExp(EDGE)).filter(Boolean);
  const match = new RegExp(`(^|${EDGE})(${words.map(patternOf).join(' ')})(?=${EDGE}|$)`).exec(sentenceAr);
  if (!match?.[2]) return undefined;
  const start = match.index + match[1].length;
  return [start, start + match[2].length];
}
