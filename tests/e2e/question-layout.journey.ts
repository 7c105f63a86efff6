import { returnHome } from '../../scripts/browser/tour';
import { layOutQuestion } from '../../src/components/exercise/questionLayout';
import { skipConfirmation, solve } from './support/answers';
import { content, expect, test, type App } from './support/app';
import { launchWithLessonsDone, openExercise, solveUpTo } from './support/exercises';
import { spilledTexts } from './support/ink';
import { screenshot } from './support/inspect';

const exercises = content('exercises');
const isBlank = ({ type, solvedAr }) => type === 'missing-letter' && solvedAr;

/** Notes each solved gap's pieces as they are drawn from right to left, since it stays up only for a moment. */
function watchGaps({ page }: App) {
  return page.evaluate(`
    new MutationObserver(() => {
      const text = document.querySelector('[data-testid=solved-card] [data-taught]');
      if (!text) return;
      const pieces = [...text.childNodes].map((node) => {
        const range = new Range();
        range.selectNodeContents(node);
        return { text: node.textContent, box: range.getBoundingClientRect() };
      });
      pieces.sort((a, b) => b.box.left + b.box.right - a.box.left - a.box.right);
      window.drawn = pieces.map((piece) => piece.text).join('');
    }).observe(document.body, { subtree: true, attributeFilter: ['data-testid'] });
  `);
}

test('every blank takes its answer in its own place, and the whole phrase is then said', async ({ app, page }) => {
  test.slow();
  const withBlanks = exercises.filter(({ questions }) => questions.some(isBlank));
  expect(withBlanks.map(({ id }) => id)).toEqual(
    expect.arrayContaining(['spelling-punctuation-question', 'gender-build']),
  );
  await app.fakeClock();
  await launchWithLessonsDone(app);
  for (const exercise of withBlanks) {
    await openExercise(app, exercise);
    await watchGaps(app);
    for (const [turn, question] of exercise.questions
      .slice(0, exercise.questions.findLastIndex(isBlank) + 1)
      .entries()) {
      await app.id(`question-${turn}`).waitFor();
      await solve(app, question);
      if (isBlank(question)) {
        const { before, after, options, answer, solvedAr } = question;
        await expect
          .poll(() => page.evaluate('window.drawn'))
          .toBe(before + options.find(({ id }) => id === answer).label + after);
        await expect.poll(() => app.heard()).toContain(solvedAr);
      }
      await skipConfirmation(app, turn);
    }
    await returnHome(app);
  }
});

/** What is off screen, outside its card, or taught text that is too small. */
function misfits(app: App) {
  return app.id('question').evaluate((question) => {
    const card = question.querySelector('[data-testid=asking-card]')!;
    const screen = new DOMRect(0, 0, innerWidth, innerHeight);
    const outside = [...question.querySelectorAll('button, [data-testid=prompt], [data-testid=slot]')].filter(
      (part) => {
        const [box, room] = [part.getBoundingClientRect(), card.contains(part) ? card.getBoundingClientRect() : screen];
        return Math.max(room.left - box.left, box.right - room.right, room.top - box.top, box.bottom - room.bottom) > 1;
      },
    );
    const taught = [...question.querySelectorAll('[data-taught]')];
    const small = taught.filter((text) => parseFloat(getComputedStyle(text).fontSize) < 24);
    return [...outside, ...small].map((part) => part.ariaLabel ?? part.textContent);
  });
}

test('the tightest question of each type fits a small phone, and can be answered after turning it', async ({
  app,
  page,
}) => {
  test.slow();
  const loosestFirst = exercises
    .flatMap((exercise) =>
      exercise.questions.map((question, turn) => ({
        exercise,
        question,
        turn,
        ...layOutQuestion(question, { width: 288, height: 456 }),
      })),
    )
    .sort((a, b) => b.scale - a.scale);
  await app.fakeClock();
  await launchWithLessonsDone(app);
  for (const [type, { exercise, question, turn }] of new Map(
    loosestFirst.map((entry) => [entry.question.type, entry]),
  )) {
    await page.setViewportSize({ width: 390, height: 844 });
    await openExercise(app, exercise);
    await solveUpTo(app, exercise, turn);
    for (const [width, height] of [
      [320, 568],
      [844, 390],
    ]) {
      await page.setViewportSize({ width, height });
      await expect.poll(async () => (await app.id('question').boundingBox())!.height).toBeLessThan(height);
      expect(await misfits(app), `${type} at ${width}`).toEqual([]);
      expect(await spilledTexts(page), `${type} at ${width}`).toEqual([]);
      await screenshot(app, `${width}-${type}`);
    }
    await solve(app, question);
    await skipConfirmation(app, turn);
    await returnHome(app);
  }
});
