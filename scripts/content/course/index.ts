import type { Exercise } from '../../../src/contracts/exercise';
import type { Lesson } from '../../../src/contracts/lesson';
import type { Topic } from '../../../src/contracts/topic';
import type { ConfusedSounds } from '../../../src/rules/confusedSounds';
import { contentFiles, readContent } from '../read';
import { whileClean } from '../report';
import type { Context } from './context';
import { compileExercises } from './exercises';
import { compileEach } from './faults';
import { letterLesson, ruleLesson, type LessonBody } from './lessons';
import { createLexicon, type Lexicon } from './lexicon';
import { practiceProblems } from './practice';
import * as schema from './schema';
import { syllabusProblems } from './syllabus';

interface Course {
  lessons: Lesson[];
  exercises: Exercise[];
}

const levelFile = (level: number): string => `content/lessons/level-${level}.json`;

function loadLetters(lexicon: Lexicon, topics: Topic[], problems: string[]): LessonBody[] {
  const file = 'content/lessons/letters.json';
  const source = readContent(file, schema.lettersSchema, problems);
  if (!source) return [];
  const cards = new Map(topics.flatMap(({ items }) => items).map((item) => [item.id, item]));
  return compileEach(
    source.letters,
    ({ id }) => `${file}: ${id}`,
    problems,
    (letter) => letterLesson(lexicon, source.template, letter, cards.get(letter.id)),
  );
}

function ruleLessons(lexicon: Lexicon, level: number, sources: schema.LevelSource, problems: string[]): LessonBody[] {
  return compileEach(
    sources,
    ({ id }) => `${levelFile(level)}: ${id}`,
    problems,
    (source) => ruleLesson(lexicon, source),
  );
}

function inLevel(level: Lesson['level'], bodies: LessonBody[]): Lesson[] {
  return bodies.map((body, index) => ({ ...body, kind: 'foundation', level, order: index + 1 }));
}

/** In Levels 2 and 3 each lesson has exercises of its own, listed under its id. */
function loadLevel(context: Context, level: 2 | 3, problems: string[]): Course {
  const file = `content/exercises/level-${level}.json`;
  const sources = readContent(file, schema.exercisesByLessonSchema, problems) ?? {};
  const lessons = readContent(levelFile(level), schema.levelSchema, problems);
  if (!lessons) return { lessons: [], exercises: [] };
  const bodies = ruleLessons(context.lexicon, level, lessons, problems);
  const own = bodies.map(({ id }) => compileExercises(context, sources[id] ?? [], level, file, problems));
  const strays = Object.keys(sources).filter((id) => !lessons.some((lesson) => lesson.id === id));
  problems.push(...strays.map((id) => `${file}: ${id}: ${levelFile(level)} has no such lesson`));
  const linked = bodies.map((body, index) => ({
    ...body,
    exerciseIds: [...own[index].map(({ id }) => id), ...body.exerciseIds],
  }));
  return { lessons: inLevel(level, linked), exercises: own.flat() };
}

function loadStories(folder: string, problems: string[]): Lesson[] {
  return contentFiles(folder)
    .flatMap((file) => readContent(file, schema.storySchema, problems) ?? [])
    .sort((a, b) => a.order - b.order)
    .map((story) => ({ ...story, exerciseIds: [] }));
}

function compileCourse(context: Context, topics: Topic[], problems: string[]): Course {
  const { lexicon } = context;
  const generalFile = 'content/exercises/general.json';
  const general = readContent(generalFile, schema.exerciseListSchema, problems) ?? [];
  const firstLevel = readContent(levelFile(1), schema.levelSchema, problems) ?? [];
  const levels = [loadLevel(context, 2, problems), loadLevel(context, 3, problems)];
  const lessons = [
    ...inLevel(1, [...loadLetters(lexicon, topics, problems), ...ruleLessons(lexicon, 1, firstLevel, problems)]),
    ...levels.flatMap((level) => level.lessons),
    ...loadStories('content/lessons/manners', problems),
    ...loadStories('content/lessons/islam', problems),
  ];
  const exercises = [
    ...compileExercises(context, general, null, generalFile, problems),
    ...levels.flatMap((level) => level.exercises),
  ];
  whileClean(problems).push(
    ...syllabusProblems(lessons, exercises),
    ...firstLevel.flatMap((source) => practiceProblems(source, exercises)).map((cause) => `${levelFile(1)}: ${cause}`),
  );
  return { lessons, exercises };
}

/** Compiles content/lessons and content/exercises, in the order in which the app lists them. */
export function loadCourse(topics: Topic[], confusedSounds: ConfusedSounds, problems: string[]): Course {
  const glossary = readContent('content/lessons/glossary.json', schema.glossarySchema, problems);
  const rules = readContent('content/exercises/rules.json', schema.rulesSchema, problems);
  const prompts = readContent('content/exercises/prompts.json', schema.promptsSchema, problems);
  if (!glossary || !rules || !prompts) return { lessons: [], exercises: [] };
  const context = { lexicon: createLexicon(topics, glossary), rules, prompts, confusedSounds };
  return compileCourse(context, topics, whileClean(problems));
}
