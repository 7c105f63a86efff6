import { skipConfirmation, solve } from './answers';
import { content, type App } from './app';

/** From Home to any exercise: one of the list, or one at the end of its lesson. */
export async function openExercise(app: App, { id, level }) {
  if (level === null) return app.tap('home-exercises', `exercise-${id}`);
  const lesson = content('lessons').find((each) => each.level === level && each.exerciseIds.includes(id));
  await app.tap('home-foundation', `level-${level}`, `lesson-${lesson.id}`);
  await app
    .id(/^(slide-next|lesson-summary)$/)
    .first()
    .waitFor();
  while (!(await app.id('lesson-summary').count())) await app.tap('slide-next');
  await app.tap(`exercise-${id}`);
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
