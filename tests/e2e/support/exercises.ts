import { skipConfirmation, solve } from './answers';
import { content, type App } from './app';
import { launchWith } from './storage';

/** Opens on Home, for a child who has finished every lesson and so can skip to its exercises. */
export function launchWithLessonsDone({ page }: App) {
  const done = content('lessons').map(({ id }) => [id, { state: 'done', lastSlide: 0 }]);
  return launchWith(page, [{ name: 'Sami', lessons: Object.fromEntries(done) }]);
}

/** From Home to any exercise: one of the list, or one of a finished lesson. */
export async function openExercise(app: App, { id, level }) {
  if (level === null) return app.tap('home-exercises', `exercise-${id}`);
  const lesson = content('lessons').find((each) => each.level === level && each.exerciseIds.includes(id));
  await app.tap('home-foundation', `level-${level}`, `lesson-${lesson.id}`);
  await app.tap('slide-exercises', `exercise-${id}`);
}

/** Solves the open exercise until a given question shows. It needs a faked clock. */
export async function solveUpTo(app: App, { questions }, to: number) {
  for (let turn = 0; turn < to; turn++) {
    await app.id(`question-${turn}`).waitFor();
    await solve(app, questions[turn]);
    await skipConfirmation(app, turn);
  }
  await app.id(`question-${to}`).waitFor();
}
