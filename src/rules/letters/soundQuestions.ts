import type { Option, PickQuestion } from '../../contracts/exercise';
import type { LetterId } from '../../contracts/letter';
import { LONG_VOWELS, SHORT_VOWELS, VOWELS, type Vowel } from '../../contracts/letterPath';
import { visualOf } from '../cards';
import { oneOf, withHeadShuffled } from '../random';
import { choicesByEar, rivalsOf } from './choices';
import { firstLetterOf } from './decoding';
import type { PathContext } from './source';
import { taughtSoFar } from './standing';

const FAMILIAR_WORDS = 4;
/** Each picture is named aloud, and a small child holds no more names than this. */
const NAMED_PICTURES = 3;

/** Hear one of these texts and pick it from those of other letters. */
function amongLetters(context: PathContext, letterId: LetterId, textsOf: (id: LetterId) => [string, string]): Option[] {
  return choicesByEar(context, letterId, rivalsOf(context, letterId)).map((id) => {
    const [label, sayAr] = textsOf(id);
    return { id, itemId: id, label, sayAr };
  });
}

function pickWhatIsHeard(promptAr: string, options: Option[], tests: PickQuestion['tests']): PickQuestion {
  const [{ id, sayAr }] = options;
  return { type: 'choose-one', promptAr, subject: { sayAr }, options, answer: id, tests };
}

/** Hear بَاء and pick ب. */
export function nameQuestion(context: PathContext, letterId: LetterId): PickQuestion {
  const { letters, prompts } = context.source;
  const options = amongLetters(context, letterId, (id) => [letters[id].glyph, letters[id].nameAr]);
  return pickWhatIsHeard(prompts.name, options, { itemId: letterId, skill: 'name' });
}

/** Hear بُ and pick it among بُ مُ دُ لُ. */
export function consonantQuestion(context: PathContext, letterId: LetterId, vowel: Vowel): PickQuestion {
  const { letters, prompts } = context.source;
  const options = amongLetters(context, letterId, (id) => {
    const { sayAr } = letters[id].syllables[vowel];
    return [sayAr, sayAr];
  });
  return pickWhatIsHeard(prompts.syllable, options, { itemId: letterId, skill: 'sounds' });
}

/** Hear بُ and pick it among بَ بِ بُ, or later among بَ بَا بُ بُو. In neither set does the answer stand out. */
export function vowelQuestion(context: PathContext, letterId: LetterId, vowel: Vowel): PickQuestion {
  const { source, random } = context;
  const sameLength: readonly Vowel[] = vowel.length > 1 ? LONG_VOWELS : SHORT_VOWELS;
  const others = sameLength.filter((other) => other !== vowel);
  const qualities = [vowel[0], oneOf(others, random)[0]];
  const knowsLong = vowel.length > 1 || taughtSoFar(context).includes('long-vowels');
  const wrong = knowsLong && random() < 0.5 ? VOWELS.filter((each) => qualities.includes(each[0])) : others;
  const options = [...new Set([vowel, ...wrong])].map((id) => {
    const { sayAr } = source.letters[letterId].syllables[id];
    return { id, label: sayAr, sayAr };
  });
  return pickWhatIsHeard(source.prompts.syllable, options, { itemId: letterId, skill: 'sounds' });
}

/** See ب and pick the picture whose word starts with it. The letter is not said, or the ear alone could do it. */
export function firstSoundQuestion(context: PathContext, letterId: LetterId): PickQuestion {
  const { source, random } = context;
  const pictureFor = (id: LetterId): Option => {
    const words = source.words.filter(({ plain, text }) => plain && firstLetterOf(text) === id);
    const [first, ...rest] = withHeadShuffled(words, FAMILIAR_WORDS, random);
    // A child may know a wrong picture by its regional name.
    const word = [first, ...rest].find(
      (each) => id === letterId || firstLetterOf(source.itemOf(each.id).alsoAr ?? each.text) !== letterId,
    );
    return { id, itemId: id, ...visualOf(source.itemOf((word ?? first).id)) };
  };
  const options = choicesByEar(context, letterId, rivalsOf(context, letterId), NAMED_PICTURES).map(pictureFor);
  return {
    type: 'choose-one',
    promptAr: source.prompts.firstSound,
    subject: { label: source.letters[letterId].glyph },
    namesOptions: true,
    solvedAr: options[0].sayAr,
    options,
    answer: letterId,
    tests: { itemId: letterId, skill: 'sounds' },
  };
}
