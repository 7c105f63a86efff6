import { TATWEEL, stripMarks } from '../../src/arabic/marks';
import { questionsDone, scoreOf } from '../../src/rules/exerciseScore';
import { fairQuestions, whenUnheard } from '../../src/rules/fairness';
import { gapVisual, isVisible, reviewVisual, writtenWith } from '../../src/rules/questionVisuals';
import { confirmationOf, missClips, questionClips } from '../../src/rules/questionSpeech';
import { ALL_QUESTIONS, COURSE_QUESTIONS, TOPIC_QUESTIONS, namesOf } from '../support/questions';

const unheard = (kind) => ALL_QUESTIONS.filter((question) => whenUnheard(question) === kind);
const kindsOf = (questions) => [...new Set(questions.map(whenUnheard))];
const from = (questions, prefix) => questions.filter(({ name }) => name.startsWith(prefix));

describe('without sound', () => {
  test('no printed target spells its answer', () => {
    const printed = unheard('printed');
    const spelt = printed.filter((question) => {
      const answer = stripMarks(writtenWith(question));
      return answer && stripMarks(question.subject.sayAr).includes(answer);
    });
    expect(printed.length).toBeGreaterThan(800);
    expect(namesOf(spelt)).toEqual([]);
  });

  test('no question stays with nothing on screen to go by', () => {
    const blind = unheard('unchanged').filter(({ subject, bySight }) => subject && !isVisible(subject) && !bySight);
    expect(namesOf(blind)).toEqual([]);
  });

  test('tanween that only the ear can tell is left out, and so is naming a letter', () => {
    const heard = from(COURSE_QUESTIONS, 'tanween-words-').filter(({ subject }) => !subject.label);
    expect(kindsOf(heard)).toEqual(['left-out']);
    expect(kindsOf(from(TOPIC_QUESTIONS, 'alphabet#'))).toEqual(['left-out']);
  });

  test('words to memorise stay, with nothing printed', () => {
    const spellings = from(COURSE_QUESTIONS, 'spelling-unwritten-').filter(({ type }) => type === 'choose-one');
    expect(kindsOf(spellings)).toEqual(['unchanged']);
  });

  test('a run loses only the unfair questions, and none while sound is on', () => {
    expect(fairQuestions(ALL_QUESTIONS, true)).toHaveLength(ALL_QUESTIONS.length);
    expect(kindsOf(fairQuestions(ALL_QUESTIONS, false)).sort()).toEqual(['printed', 'unchanged']);
    expect(fairQuestions(COURSE_QUESTIONS, false).length).toBeGreaterThan(0.8 * COURSE_QUESTIONS.length);
  });
});

test('after any miss, the last thing heard is the question and not the wrong option', () => {
  const misleading = ALL_QUESTIONS.filter((question) =>
    question.options.some(
      ({ id }) => missClips(question, id, 'no').at(-1) !== (question.subject?.sayAr ?? question.promptAr),
    ),
  );
  expect(namesOf(misleading)).toEqual([]);
});

test('options are never read out where one of them is what was asked for', () => {
  const given = ALL_QUESTIONS.filter((question) =>
    questionClips(question).slice(0, -1).includes(question.subject?.sayAr),
  );
  expect(namesOf(given)).toEqual([]);
});

test('a filled gap shows no joining stroke, and a filled phrase is the one that is said', () => {
  const gaps = ALL_QUESTIONS.filter(({ type }) => type === 'missing-letter');
  const phrases = gaps.filter(({ solvedAr }) => solvedAr);
  expect(namesOf(gaps.filter((gap) => gapVisual(gap, true).label.includes(TATWEEL)))).toEqual([]);
  expect(phrases.length).toBeGreaterThanOrEqual(14);
  for (const gap of phrases) expect(stripMarks(gapVisual(gap, true).label)).toBe(stripMarks(confirmationOf(gap)));
});

test('every missed question can be seen and heard on the result', () => {
  const blank = ALL_QUESTIONS.filter((question) => !isVisible(reviewVisual(question)) || !reviewVisual(question).sayAr);
  expect(namesOf(blank)).toEqual([]);
});

test('a question left out is in neither side of the score, and the bar fills once the misses have returned', () => {
  const outcomes = ['right', 'missed', 'left-out', 'missed'];
  expect(scoreOf([...'abcd'], outcomes)).toEqual({ right: 1, total: 3, missed: ['b', 'd'] });
  expect([0, 1, 2].map((returned) => questionsDone(outcomes, returned))).toEqual([3, 3.5, 4]);
});
