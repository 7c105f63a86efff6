import { numberInWords } from '../../src/arabic/numberWords';
import { content, expect, test, type App } from './support/app';
import { openParentArea } from './support/parent';
import { launchWith } from './support/storage';
import { doubleTap, stopClock } from './support/touches';

const fruits = content('topics/fruits');
const lesson = (id: string) => content('lessons').find((entry) => entry.id === id);

/** What took each touch: the test id of a button, or of the shield. */
const touched = (app: App): Promise<string[]> => app.page.evaluate('window.touched');

async function expectOneAction(app: App, testId: string, shows: string) {
  await doubleTap(app, await app.reach(testId));
  expect((await touched(app)).slice(-2)).toEqual([testId, 'tap-shield']);
  await expect(app.id(shows).first()).toBeVisible();
}

test.beforeEach(async ({ app, page }) => {
  await app.fakeClock();
  await page.addInitScript(`
    window.touched = [];
    addEventListener('touchstart', ({ target }) => touched.push((target.closest('button') ?? target).dataset.testid));
  `);
  await launchWith(app.page);
  await app.tap('home-games', 'back');
});

test('a double tap on a tile, on Back or on the last Next of a lesson is one action', async ({ app }) => {
  await expectOneAction(app, 'home-foundation', 'level-2');
  await expectOneAction(app, 'level-2', 'lesson-long-a');
  await app.tap('lesson-long-a', ...lesson('long-a').slides.slice(1).fill('slide-next'));
  await expectOneAction(app, 'slide-next', 'lesson-summary');
  await expectOneAction(app, 'back', 'lesson-long-a');
});

test('a double tap that opens an exercise answers nothing, while quick taps on an arrow all count', async ({ app }) => {
  await app.tap('home-exercises');
  await expectOneAction(app, 'exercise-missing-letter', 'question-0');
  await app.tap('back', 'back', 'home-topics', 'topic-fruits', 'card-next');
  for (let pair = 0; pair < 4; pair++) await doubleTap(app, app.id('card-next'));
  await expect(app.id('card-word')).toHaveText(fruits[9].wordAr);
  await expectOneAction(app, 'card-exercise', 'question-0');
});

test('a tap as a game ends does not skip its result, and Again is one action', async ({ app, page }) => {
  await app.tap('home-games', 'game-ball');
  await app.id('game-field').waitFor();
  await stopClock(app);
  await page.clock.fastForward(60_000);
  const { x, y } = await app.centre(app.id('result-back'));
  await page.touchscreen.tap(x, y);
  expect((await touched(app)).at(-1)).toBe('tap-shield');
  await page.clock.resume();
  await expectOneAction(app, 'result-again', 'game-field');
});

test('a double tap on the reset confirmation touches no setting beneath it', async ({ app }) => {
  await openParentArea(app);
  await expectOneAction(app, 'profile-reset', 'confirm-code');
  const words = await app.id('confirm-words').innerText();
  const codes = Array.from({ length: 1000 }, (_, code) => (code % 100 > 20 ? numberInWords(code) : ''));
  await app.id('confirm-code').fill(String(codes.lastIndexOf(words)));
  await expectOneAction(app, 'confirm-yes', 'parent-area');
});

test('a slow press speaks, and acts as the finger lifts', async ({ app }) => {
  await app.tap('home-topics', 'topic-fruits');
  await app.touch([await app.centre(app.id('card-next'))], 900);
  await expect(app.id('card-word')).toHaveText(fruits[1].wordAr);

  await app.tap('back', 'back', 'home-exercises', 'exercise-missing-letter');
  await app.touch([await app.centre(app.id('option').first())], 900);
  await expect.poll(async () => (await app.heard()).join()).toMatch(/effect.(right|wrong)/);
});

test('a tap that slips 20 points acts, in a list too, and a scroll opens nothing', async ({ app }) => {
  const slip = async (testId: string, across: number, down: number) => {
    const { x, y } = await app.centre(app.id(testId).first());
    await app.slide({ x, y }, { x: x + across, y: y + down }, 4);
  };
  await slip('home-topics', 20, 0);
  await slip('topic-numbers', 0, 90);
  await slip('topic-fruits', 0, -20);
  await expect(app.id('card-word')).toHaveText(fruits[0].wordAr);

  await app.tap('back', 'back', 'home-exercises', 'exercise-build-words');
  await slip('option', 20, 0);
  await expect(app.id('placed')).toHaveCount(1);
});

test('with a thumb on the margin or on a button, another finger taps and swipes', async ({ app }) => {
  const margin = { x: 4, y: 500 };
  await app.touch([await app.centre(app.id('home-topics'))], 0, margin);
  await app.touch([await app.centre(app.id('topic-fruits'))], 0, margin);
  await app.touch([await app.centre(app.id('card-next'))], 0, await app.centre(app.id('card-listen')));
  await expect(app.id('card-word')).toHaveText(fruits[1].wordAr);
  await app.touch(
    [100, 150, 200, 250].map((x) => ({ x, y: 300 })),
    0,
    margin,
  );
  await expect(app.id('card-word')).toHaveText(fruits[2].wordAr);
});

test('spreading two fingers in a game does not zoom the page', async ({ app, page }) => {
  await app.tap('home-games', 'game-balloons');
  await app.unshielded();
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= 10; step++) {
    const touchPoints = [-1, 1].map((side, id) => ({ id, x: 195 + side * (20 + 14 * step), y: 420 }));
    await session.send('Input.dispatchTouchEvent', { type: step ? 'touchMove' : 'touchStart', touchPoints });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  expect(await page.evaluate(() => visualViewport!.scale)).toBe(1);
});
