import { EXERCISES } from '../../src/content/course';
import { PATH, letterQuiz } from '../../src/content/letterPath';
import { TOPICS, itemsOf } from '../../src/content/topics';
import { buildQuestion, readQuestion } from '../../src/rules/letters/wordQuestions';
import { hearQuestion } from '../../src/rules/quiz';
import { seeded } from './random';

const random = seeded(15);
const learner = { path: {}, memory: {}, days: {}, traces: {} };
const context = { source: PATH, learner, random };
const named = (where: string, questions) =>
  questions.map((question, index) => ({ ...question, name: `${where}#${index}` }));

export const COURSE_QUESTIONS = EXERCISES.flatMap(({ id, questions }) => named(id, questions));

/** One for every card. */
export const TOPIC_QUESTIONS = TOPICS.flatMap(({ id, showWords }) => {
  const source = { items: itemsOf(id), showWords, promptAr: 'x', confusedSounds: PATH.confusedSounds };
  return named(
    id,
    source.items.map((item) => hearQuestion(item, source, {}, random)),
  );
});

export const PATH_QUESTIONS = [
  ...Object.keys(PATH.letters).flatMap((id) => named(id, letterQuiz(id, learner, random))),
  ...named(
    'read',
    PATH.words.map(({ id }) => readQuestion(context, id)),
  ),
  ...named(
    'build',
    PATH.words.filter(({ blends }) => blends).map(({ id }) => buildQuestion(context, id)),
  ),
];

export const ALL_QUESTIONS = [...COURSE_QUESTIONS, ...TOPIC_QUESTIONS, ...PATH_QUESTIONS];

export const namesOf = (questions) => questions.map(({ name }) => name);
