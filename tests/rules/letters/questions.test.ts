import { spokenTexts } from '../../../scripts/content/spoken';
import { formInGap, withoutJoins } from '../../../src/arabic/joining';
import { stripMarks } from '../../../src/arabic/marks';
import { CONFUSED_SOUNDS } from '../../../src/content/confusedSounds';
import { PATH, letterQuestion } from '../../../src/content/letterPath';
import type { ArrangeQuestion, GapQuestion, Question } from '../../../src/contracts/exercise';
import { LETTERS, LETTER_IDS, type LetterId } from '../../../src/contracts/letter';
import { VOWELS, type LetterTask } from '../../../src/contracts/letterPath';
import { spell } from '../../../src/rules/answers';
import { soundAlike } from '../../../src/rules/confusedSounds';
import { whenUnheard } from '../../../src/rules/fairness';
import { wordBlend } from '../../../src/rules/letters/blends';
import type { Learner } from '../../../src/rules/letters/source';
import { areAlike } from '../../../src/rules/quiz';
import { rudeTextIn } from '../../../src/rules/rudeQuestion';
import { SECURE, learnerAfter, stopsBefore } from '../../support/letters';
import { seeded } from '../../support/random';

const DRAWS = 24;
const random = seeded(17);
const READER = learnerAfter(PATH.stops.length);

function ask(task: LetterTask, learner: Learner = READER) {
  const question = letterQuestion(task, learner, random) as Question;
  const isAnswer = ({ id }: { id: string }) => id === question.answer;
  const [right, wrong] = [question.options.find(isAnswer)!, question.options.filter((option) => !isAnswer(option))];
  return { question, right, wrong };
}

/** Every letter, for a new child, at the letter's own stop and at the end of the path. */
function askAll(type: 'name' | 'vowel' | 'consonant' | 'first-sound' | 'find' | 'gap') {
  return LETTER_IDS.flatMap((letterId) =>
    [learnerAfter(0), learnerAfter(stopsBefore(letterId)), READER].flatMap((learner) =>
      Array.from({ length: DRAWS }, (_, draw) => ({
        letterId,
        ...ask({ type, letterId, vowel: VOWELS[draw % VOWELS.length] } as LetterTask, learner),
      })),
    ),
  );
}

const [names, vowels, consonants] = [askAll('name'), askAll('vowel'), askAll('consonant')];
const [firstSounds, finds, gaps] = [askAll('first-sound'), askAll('find'), askAll('gap')];
const reads = PATH.words.map((word) => ({ word, ...ask({ type: 'read', itemId: word.id }) }));
const builds = [...PATH.nurseryWords, ...PATH.words]
  .filter((word) => word.builds)
  .map((word) => ({ word, ...ask({ type: 'build', itemId: word.id }) }));
const picks = [...names, ...vowels, ...consonants, ...firstSounds, ...finds, ...gaps, ...reads];
const all = [...picks, ...builds];
const opening = (text = '') => text[0].replace(/[أإآ]/, 'ا');

/** Fails with the first question for which the rule does not hold. */
function expectOfEach<Case>(cases: Case[], holds: (asked: Case) => unknown) {
  expect(cases.length).toBeGreaterThan(0);
  expect(cases.find((asked) => !holds(asked))).toBeUndefined();
}

describe('every question', () => {
  it('has one right answer among three or more that all look different', () => {
    expectOfEach(picks, ({ question: { options }, wrong }) => {
      const looks = new Set(options.map(({ label, image, number }) => `${label} ${image} ${number}`));
      return wrong.length >= 2 && wrong.length === options.length - 1 && looks.size === options.length;
    });
  });

  it('says only texts that have clips', () => {
    const said = all.flatMap(({ question: { promptAr, solvedAr, subject, options } }) => [
      promptAr,
      solvedAr,
      ...[subject, ...options].map((visual) => visual?.sayAr),
    ]);
    const blends = [...PATH.nurseryWords, ...PATH.words].filter((word) => word.blends);
    const pieces = blends.flatMap(({ id }) => wordBlend(PATH.itemOf(id)).pieces.map(({ sayAr }) => sayAr));
    const clips = new Set(spokenTexts().map(({ text }) => text));
    expect([...new Set([...said, ...pieces])].filter((text) => text && !clips.has(text))).toEqual([]);
  });

  it('shows nothing rude, however it is answered', () => {
    expectOfEach(all, ({ question }) => !rudeTextIn(question));
  });

  it('never asks the ear to tell apart what the voice does not', () => {
    const apart = (texts: (string | undefined)[]) =>
      texts.every((a = '') => texts.every((b = '') => !soundAlike(a, b, CONFUSED_SOUNDS)));
    expectOfEach([...names, ...consonants, ...gaps, ...builds], ({ question }) =>
      apart(question.options.map(({ label }) => label)),
    );
    expectOfEach(firstSounds, ({ question }) => apart(question.options.map(({ sayAr }) => sayAr?.[0])));
  });

  it('never prints a syllable above its twin when sound is off', () => {
    expectOfEach([...vowels, ...consonants], ({ question }) => whenUnheard(question) === 'left-out');
  });
});

describe('no question can be solved without its skill', () => {
  it('a name or a syllable is only heard, and only the right option has that sound', () => {
    expectOfEach([...names, ...vowels, ...consonants], ({ question: { subject }, right, wrong }) => {
      const isOnlyHeard = Object.keys(subject ?? {}).join() === 'sayAr';
      return isOnlyHeard && right.sayAr === subject?.sayAr && wrong.every(({ sayAr }) => sayAr !== right.sayAr);
    });
    expectOfEach(
      [...names, ...vowels, ...consonants],
      ({ letterId, right }) => opening(right.label) === LETTERS[letterId],
    );
  });

  it('all 84 short and 84 long syllables are asked, those of alif with their hamza', () => {
    const asked = [...new Set(vowels.map(({ right }) => right.label ?? ''))];
    expect(asked.filter((text) => /\p{M}$/u.test(text))).toHaveLength(84);
    expect(asked.filter((text) => /[اويآ]$/.test(text))).toHaveLength(84);
    expect(asked.slice(0, 6)).toEqual(['أَ', 'إِ', 'أُ', 'آ', 'إِي', 'أُو']);
  });

  it('the letter of a first sound is not said, and opens one word only', () => {
    expectOfEach(firstSounds, ({ letterId, question: { subject, options }, right }) => {
      const opened = options.filter(({ sayAr }) => opening(sayAr) === LETTERS[letterId]);
      return !subject?.sayAr && options.every(({ label }) => !label) && opened.length === 1 && opened[0] === right;
    });
  });

  it('a letter to be found is in one word only, counting ة as ت and ه, and a seat of hamza as its letter', () => {
    const seats = (text = '') => text.replace(/[أإآ]/g, 'ا').replace('ة', 'ته').replace('ؤ', 'و').replace('ئ', 'ي');
    expectOfEach(finds, ({ letterId, right, wrong }) => {
      const letter = LETTERS[letterId];
      return right.label?.includes(letter) && wrong.every(({ label }) => !seats(label).includes(letter));
    });
  });

  it('the choices for a gap have the same joins and marks, and only the right one spells a word', () => {
    const words = new Set(PATH.words.map(({ text }) => text));
    expectOfEach(gaps, ({ question, right, wrong }) => {
      const { before, after, subject, options } = question as GapQuestion;
      const fill = ({ label = '' }) => before + withoutJoins(label) + after;
      const frames = new Set(options.map(({ label }) => label?.replace(/[ء-غف-ي]/, '')));
      const isJoined = options.every(
        ({ label = '' }) => label.includes('ـ') && label === formInGap(before, label, after),
      );
      return (
        isJoined && frames.size === 1 && fill(right) === subject?.sayAr && !wrong.some((each) => words.has(fill(each)))
      );
    });
  });

  it('a gap never cuts لا, joins on from the six that do not, or takes a long vowel for و or ي', () => {
    expectOfEach(gaps, ({ question, right }) => {
      const { before, after, options } = question as GapQuestion;
      const around = options.map(({ label = '' }) => stripMarks(`${before}[${label}]${after}`));
      const isLong = /\u064F\u0651?و$|\u0650\u0651?ي$/.test(before + withoutJoins(right.label ?? ''));
      return !isLong && !around.some((text) => /ل\[ـ?[اأإآ]|لـ?\][اأإآ]|[ادذرزو]ـ/.test(text));
    });
  });

  it('a word to be read is said only afterwards, and its pictures bear no words', () => {
    expectOfEach(reads, ({ word, question: { subject, solvedAr, namesOptions, options }, wrong }) => {
      const isSilent = !subject?.sayAr && !subject?.image && !namesOptions && solvedAr === word.text;
      const isFair = wrong.every(({ id }) => !areAlike(PATH.itemOf(id), PATH.itemOf(word.id)));
      return isSilent && isFair && options.length === 4 && options.every(({ image, label }) => image && !label);
    });
  });

  it('its first letter does not settle it', () => {
    expectOfEach(reads, ({ word, wrong }) => wrong.some(({ sayAr }) => opening(sayAr) === opening(word.text)));
  });

  it('the tiles of a word spell it exactly', () => {
    expectOfEach(
      builds,
      ({ word, question }) => spell(question as ArrangeQuestion, [question.answer].flat()) === word.text,
    );
  });
});

describe('wrong choices', () => {
  const offered = (letterId: LetterId, learner: Learner) =>
    ask({ type: 'name', letterId }, learner).wrong.map(({ id }) => id);

  it('are taught letters at first, and look-alikes later', () => {
    expect(offered('daal', learnerAfter(stopsBefore('daal')))).toEqual(expect.arrayContaining(['laam', 'meem']));
    expect(offered('khaa', learnerAfter(stopsBefore('khaa')))).not.toContain('jeem');
    expect(offered('khaa', READER)).toContain('jeem');
  });

  it('hold the letter that the child took this one for', () => {
    const memory = { ...READER.memory, 'baa:shapes': { ...SECURE, mistakenFor: 'sheen' } };
    expect(offered('baa', { ...READER, memory })).toContain('sheen');
  });
});
