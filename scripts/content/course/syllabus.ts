import { lettersOf } from '../../../src/arabic/marks';
import type { Exercise } from '../../../src/contracts/exercise';
import type { Lesson, Slide } from '../../../src/contracts/lesson';

const LESSON_COUNTS = { 'level 1': 46, 'level 2': 20, 'level 3': 11, manners: 7, islam: 3 };
const EXERCISE_COUNTS = { general: 19, 'level 2': 40, 'level 3': 50 };
const MIN_SLIDES = 4;
const [MIN_QUESTIONS, MAX_QUESTIONS] = [5, 10];

function countProblems(folder: string, wanted: Record<string, number>, groups: string[]): string[] {
  return Object.entries(wanted).flatMap(([group, count]) => {
    const found = groups.filter((name) => name === group).length;
    return found === count ? [] : `${folder}: ${group}: there must be ${count}, and there are ${found}`;
  });
}

function repeated(values: string[]): string[] {
  return values.filter((value, index) => values.indexOf(value) < index);
}

/** A word that lights the letter just sounded must give it the same vowel. */
function strayExamples({ examples = [] }: Slide): string[] {
  return examples.slice(1).flatMap(({ label = '', lit }, before) => {
    const sound = examples[before].label ?? '';
    const [[said, more], [shown]] = [sound, lit ? label.slice(...lit) : ''].map(lettersOf);
    const strays = said?.marks && !more && shown?.letter === said.letter && shown.marks !== said.marks;
    return strays ? `${label} follows the sound ${sound} but lights another` : [];
  });
}

function lessonProblems({ id, slides }: Lesson): string[] {
  const steps = slides.flatMap(({ step }) => step ?? []);
  return [
    ...(slides.length < MIN_SLIDES ? [`it needs at least ${MIN_SLIDES} slides`] : []),
    ...(steps.some((step, index) => step !== index + 1) ? ['its steps must count up from 1'] : []),
    ...slides.flatMap(strayExamples),
  ].map((cause) => `content/lessons: ${id}: ${cause}`);
}

/** What a child sees and hears in each question, whatever the order of its options. */
function fingerprints({ questions }: Exercise): string[] {
  return questions.map(({ options, answer, ...asked }) =>
    JSON.stringify([asked, options.map(({ id, ...visual }) => JSON.stringify(visual)).sort()]),
  );
}

function exerciseProblems(exercises: Exercise[]): string[] {
  const asked = exercises.map(fingerprints);
  return exercises.flatMap(({ id, level, questions }, index) => {
    const own = new Set(asked[index]);
    const twin = asked.findIndex(
      (other, at) => at !== index && other.filter((one) => own.has(one)).length * 2 >= own.size,
    );
    const isSized = questions.length >= MIN_QUESTIONS && questions.length <= MAX_QUESTIONS;
    return [
      ...(isSized ? [] : [`it needs ${MIN_QUESTIONS} to ${MAX_QUESTIONS} questions`]),
      ...(own.size < questions.length ? ['it asks a question twice'] : []),
      ...(twin >= 0 ? [`half or more of its questions are also in ${exercises[twin].id}`] : []),
      ...(level && new Set(questions.map(({ type }) => type)).size < 2 ? ['it needs two types of question'] : []),
    ].map((cause) => `content/exercises: ${id}: ${cause}`);
  });
}

/** What must hold across the whole course: its counts, and that nothing is there twice. */
export function syllabusProblems(lessons: Lesson[], exercises: Exercise[]): string[] {
  const exerciseIds = exercises.map(({ id }) => id);
  const lessonGroups = lessons.map(({ kind, level }) => (level ? `level ${level}` : kind));
  const exerciseGroups = exercises.map(({ level }) => (level ? `level ${level}` : 'general'));
  return [
    ...countProblems('content/lessons', LESSON_COUNTS, lessonGroups),
    ...countProblems('content/exercises', EXERCISE_COUNTS, exerciseGroups),
    ...repeated(lessons.map(({ id }) => id)).map((id) => `content/lessons: ${id}: two lessons have this id`),
    ...repeated(exerciseIds).map((id) => `content/exercises: ${id}: two exercises have this id`),
    ...repeated(exercises.map(({ titleAr }) => titleAr)).map(
      (title) => `content/exercises: two have the title ${title}`,
    ),
    ...lessons.flatMap(lessonProblems),
    ...exerciseProblems(exercises),
  ];
}
