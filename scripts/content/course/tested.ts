import { withoutJoins } from '../../../src/arabic/joining';
import type { Skill } from '../../../src/contracts/answer';
import type { Option, Question } from '../../../src/contracts/exercise';
import type { Lexicon } from './lexicon';
import type { Drill } from './schema';

const BARE_LETTER = /^.$/;
const PLAIN_LETTER = /^.[\u064E-\u0650\u0652]?$/;
const SHORT_OR_LONG_SOUND = /^.(\u064Eا?|\u064Fو?|\u0650ي?)$/;

/** A skill, with the item that each option stands for. The right option comes first. */
type Finding = [skill: Skill, itemIds: (string | undefined)[]];

function findingOf(lexicon: Lexicon, drill: Drill['drill'], { subject, options }: Question): Finding | undefined {
  const labels = options.map(({ label = '' }) => withoutJoins(label));
  const letters = labels.map((label) => lexicon.letterIdOf(label[0]));
  const allAre = (pattern: RegExp): boolean => letters.every(Boolean) && labels.every((label) => pattern.test(label));
  const isOneLetter = new Set(letters).size === 1;
  switch (drill) {
    case 'picture':
    case 'digit':
      // A riddle has no subject, and is solved without knowing the word.
      return subject && ['hear', options.map(({ sayAr, number }) => lexicon.wordIdOf(number ?? sayAr ?? ''))];
    case 'match':
      if (allAre(BARE_LETTER)) return ['name', letters];
      return allAre(SHORT_OR_LONG_SOUND) ? ['sounds', letters] : ['read', labels.map(lexicon.wordIdOf)];
    case 'initial':
      return ['sounds', letters];
    case 'twin':
    case 'shared':
      return ['shapes', letters];
    case 'gap':
      if (isOneLetter) return allAre(SHORT_OR_LONG_SOUND) ? ['sounds', letters] : undefined;
      return allAre(PLAIN_LETTER) ? ['shapes', letters] : undefined;
    default:
      return undefined;
  }
}

/** Names the word or letter that a question can't be answered without, if there is one. */
export function withTested(lexicon: Lexicon, drill: Drill['drill'], question: Question): Question {
  const [skill, itemIds = []] = findingOf(lexicon, drill, question) ?? [];
  const [itemId] = itemIds;
  if (!skill || !itemId) return question;
  // A wrong vowel on the right letter is not a mistake for another item.
  const named = (option: Option, at: number): Option =>
    at > 0 && itemIds[at] === itemId ? option : { ...option, itemId: itemIds[at] };
  return { ...question, tests: { itemId, skill }, options: question.options.map(named) };
}
