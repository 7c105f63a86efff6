import type { Exercise } from '../contracts/exercise';
import type { Lesson } from '../contracts/lesson';
import exercises from './generated/exercises.json';
import lessons from './generated/lessons.json';

/** In the order in which they are listed. */
export const LESSONS = lessons as unknown as Lesson[];
export const EXERCISES = exercises as unknown as Exercise[];

export function lessonsOf({ kind, level }: Pick<Lesson, 'kind' | 'level'>): Lesson[] {
  return LESSONS.filter((lesson) => lesson.kind === kind && lesson.level === level);
}

/** With no level, the exercises of the Exercises list. */
export function exercisesOf(level: Exercise['level']): Exercise[] {
  return EXERCISES.filter((exercise) => exercise.level === level);
}

export function lessonById(lessonId: string): Lesson {
  const lesson = LESSONS.find(({ id }) => id === lessonId);
  if (!lesson) throw new Error(`There is no lesson "${lessonId}"`);
  return lesson;
}

export function exerciseById(exerciseId: string): Exercise {
  const exercise = EXERCISES.find(({ id }) => id === exerciseId);
  if (!exercise) throw new Error(`There is no exercise "${exerciseId}"`);
  return exercise;
}
