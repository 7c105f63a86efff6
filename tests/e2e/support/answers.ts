import { expect, type App } from './app';

const nameOf = ({ label, sayAr, number }) =>
  label ?? sayAr ?? Number(number).toLocaleString('ar-EG', { useGrouping: false });

const namesShown = (app: App) =>
  app.id('option').evaluateAll((tiles) => tiles.map((tile) => tile.getAttribute('aria-label')));

export function optionNamed(app: App, name: string) {
  return app
    .id('option')
    .and(app.page.getByLabel(name, { exact: true }))
    .first();
}

/** Answers the question on screen rightly, by dragging wherever its type can be dragged. */
export async function solve(app: App, { type, options, answer }) {
  const names = [answer].flat().map((id) => nameOf(options.find((option) => option.id === id)));
  if (type === 'drag-to-target') return app.drag(optionNamed(app, names[0]), app.id('slot'));
  if (type === 'classify') return app.drag(app.id('subject'), optionNamed(app, names[0]));
  if (type === 'build-word') {
    for (const [index, name] of names.entries()) {
      await app.drag(optionNamed(app, name), app.id('slot').first());
      await expect(app.id('placed')).toHaveCount(index + 1);
    }
    return;
  }
  if (type !== 'order-letters') return optionNamed(app, names[0]).tap();
  for (const [place, name] of names.entries()) {
    const from = (await namesShown(app)).indexOf(name, place);
    if (from === place) continue;
    // This waits until the tiles have stopped moving.
    for (const index of [from, place]) await app.id('option').nth(index).scrollIntoViewIfNeeded();
    await app.drag(app.id('option').nth(from), app.id('option').nth(place));
    await expect(app.id('option').nth(place)).toHaveAttribute('aria-label', name);
  }
  await app.tap('order-check');
}

/** Taps a wrong option of a question that is answered by one pick. */
export function miss(app: App, { options, answer }) {
  return optionNamed(app, nameOf(options.find(({ id }) => id !== answer))).tap();
}

/** Ends a solved question at once. It needs a faked clock. */
export async function skipConfirmation(app: App, turn: number) {
  await app.id(`question-${turn}`).getByTestId('asking-card').waitFor({ state: 'detached' });
  await app.page.clock.fastForward(6000);
  await app.id(`question-${turn}`).waitFor({ state: 'detached' });
  await app.unshielded();
}

/**
 * Plays the open exercise to its end. Questions after the first `rightFirstTries` get a wrong tap first, and so return.
 * `hurry` needs a faked clock.
 */
export async function playExercise(
  app: App,
  { questions },
  rightFirstTries = questions.length,
  { hurry = false } = {},
) {
  for (const [turn, question] of [...questions, ...questions.slice(rightFirstTries)].entries()) {
    await app.id(`question-${turn}`).waitFor();
    if (turn >= rightFirstTries && turn < questions.length) await miss(app, question);
    await solve(app, question);
    if (hurry) await skipConfirmation(app, turn);
  }
  await expect(app.id('result-again')).toBeVisible();
}
