import { letterIdOf } from '../../src/contracts/letter';
import { content, expect, test, type App, type Point } from './support/app';
import { touchesOn } from './support/games';
import { launchWith, stored } from './support/storage';

/** The guide's strokes, where they lie in the window. */
async function strokesOf(app: App, letter: string, form: string): Promise<Point[][]> {
  const { x, y, width } = (await app.id('board-canvas').boundingBox())!;
  const { strokes } = content('guides').find((guide) => guide.letterId === letterIdOf(letter) && guide.form === form);
  return strokes.map((stroke) => stroke.map((point) => ({ x: x + point.x * width, y: y + point.y * width })));
}

const briskly = (stroke: Point[]) => stroke.filter((_, index) => index % 3 === 0 || index === stroke.length - 1);

async function trace(app: App, letter: string, form: string) {
  for (const stroke of await strokesOf(app, letter, form)) await app.touch(briskly(stroke));
  await app.tap('board-done');
}

async function openBaa(app: App) {
  await launchWith(app.page);
  await app.tap('home-board');
  await expect(app.id(/^letter-/)).toHaveCount(28);
  await app.tap('letter-ب', 'form-isolated');
}

const expectStars = (app: App, count: number) =>
  expect(app.id('board-stars')).toHaveAttribute('aria-valuenow', String(count));
const inkOn = (app: App, testId: string) =>
  app.page
    .getByTestId(testId)
    .getAttribute('d')
    .then((path) => path ?? '');
const saved = async (app: App, group: string) =>
  Object.entries(await stored(app.page)).find(([key]) => key.includes(`${group}:`))?.[1];

test('check 5: an accurate trace earns three stars and is saved, and Clear empties the canvas', async ({
  app,
  page,
}) => {
  await openBaa(app);
  await trace(app, 'ب', 'isolated');
  await expectStars(app, 3);
  await app.tap('board-canvas');
  await expectStars(app, 3);
  await expect(app.id('board-next')).toBeVisible();
  expect(await inkOn(app, 'board-ink')).not.toBe('');

  await app.tap('board-clear');
  await expect(app.id('board-done')).toBeDisabled();
  expect([await inkOn(app, 'board-ink'), await inkOn(app, 'board-live')]).toEqual(['', '']);

  await expect.poll(() => saved(app, 'traces')).toContain('"baa:isolated":3');
  await page.reload();
  await expect(app.id('home-stars')).toHaveText('٣');
  await app.tap('home-board');
  await expect(app.id('letter-ب').getByRole('progressbar')).toHaveAttribute('aria-valuenow', '3');
});

test('ink follows the first finger while it moves, and a second finger leaves none', async ({ app }) => {
  await openBaa(app);
  const [body, dot] = await strokesOf(app, 'ب', 'isolated');
  const send = await touchesOn(app);
  const first = (index: number) => ({ ...body[index], id: 0 });
  const second = (index: number) => ({ x: body[0].x - 4 * index, y: body[0].y - 70, id: 1 });

  await send('touchStart', first(0));
  for (let index = 1; index < 15; index++) await send('touchMove', first(index));
  await expect.poll(() => inkOn(app, 'board-live')).toMatch(/(L[^L]+){10}/);
  await send('touchStart', first(14), second(14));
  for (let index = 15; index < 40; index++) await send('touchMove', first(index), second(index));
  await send('touchEnd', second(39));
  for (let index = 40; index < body.length; index++) await send('touchMove', first(index));
  // It comes down again, and outstays the first.
  await send('touchStart', first(body.length - 1), second(10));
  await send('touchEnd', first(body.length - 1));
  for (let index = 11; index < 30; index++) await send('touchMove', second(index));
  await send('touchEnd');

  await app.touch(dot);
  await app.tap('board-done');
  await expectStars(app, 3);
});

test('a finger that rests on the board leaves no ink, while another traces', async ({ app }) => {
  await openBaa(app);
  const { x, y } = (await app.id('board-canvas').boundingBox())!;
  const resting = { x: x + 30, y: y + 30, id: 0 };
  const send = await touchesOn(app);
  await send('touchStart', resting);
  for (const stroke of await strokesOf(app, 'ب', 'isolated')) {
    const path = briskly(stroke).map((point) => ({ ...point, id: 1 }));
    for (const [index, point] of path.entries()) await send(index ? 'touchMove' : 'touchStart', resting, point);
    await send('touchEnd', path.at(-1)!);
  }
  await send('touchEnd');
  await app.tap('board-done');
  await expectStars(app, 3);
});

test('a letter is finished after the phone is turned, with the board and its buttons in view', async ({
  app,
  page,
}) => {
  const turnTo = async (width: number, height: number) => {
    const before = await app.id('board-canvas').boundingBox();
    await page.setViewportSize({ width, height });
    await expect.poll(async () => (await app.id('board-canvas').boundingBox())!.width).not.toBe(before!.width);
    for (const part of await app.id(/^board-(canvas|draw|clear|demo|done|next)$/).all()) {
      await expect(part).toBeInViewport({ ratio: 0.99 });
    }
  };
  await openBaa(app);
  await turnTo(320, 568);
  await app.touch(briskly((await strokesOf(app, 'ب', 'isolated'))[0]));
  await turnTo(844, 390);
  await app.touch((await strokesOf(app, 'ب', 'isolated'))[1]);
  await app.tap('board-done');
  await turnTo(820, 1180);
  await expectStars(app, 3);
});

test('a double tap on Done leaves the stars in view', async ({ app, page }) => {
  await app.fakeClock();
  await openBaa(app);
  for (const stroke of await strokesOf(app, 'ب', 'isolated')) await app.touch(briskly(stroke));
  const { x, y } = await app.centre(app.id('board-done'));
  await page.clock.pauseAt(Date.now() + 60_000);
  await page.touchscreen.tap(x, y);
  await expectStars(app, 3);
  await page.touchscreen.tap(x, y);
  await page.clock.runFor(1000);
  await expectStars(app, 3);
});

test('the demo writes the letter again when asked, and is no drawing', async ({ app }) => {
  await openBaa(app);
  await expect(app.id('board-pencil')).toBeHidden();
  await app.tap('board-demo');
  await expect.poll(() => inkOn(app, 'board-written'), { intervals: [100] }).toMatch(/(L[^L]+){20}/);
  await expect(app.id('board-pencil')).toBeHidden();
  await expect(app.id('board-done')).toBeDisabled();
});

test('three stars lead to the next letter in the same form', async ({ app }) => {
  await launchWith(app.page);
  await app.tap('home-board', 'letter-ت', 'form-medial');
  await trace(app, 'ت', 'medial');
  await app.tap('board-next');
  await expect(app.id('board-start')).toHaveText(['١', '٢', '٣', '٤']);
  await trace(app, 'ث', 'medial');
  await expectStars(app, 3);
  await app.tap('back');
  await expect(app.id('form-medial')).toContainText('ـثـ');
  await app.tap('back', 'back');
  await expect(app.id('home-stars')).toHaveText('٦');
});

test("a letter's card and its lesson lead to its forms", async ({ app }) => {
  await launchWith(app.page);
  await app.tap('home-topics', 'topic-alphabet', 'card-trace');
  await expect(app.id('form-final')).toContainText('ـا');
  await app.tap('form-isolated');
  await trace(app, 'ا', 'isolated');
  await expectStars(app, 3);
  await app.tap('back', 'back');
  await expect(app.id('card-trace')).toBeVisible();

  const lesson = content('lessons').find(({ letterId }) => letterId === 'ain');
  await app.tap('back', 'back', 'home-foundation', 'level-1', `lesson-${lesson.id}`);
  await app.tap(...lesson.slides.map(() => 'slide-next'), 'lesson-trace');
  await expect(app.id('form-medial')).toContainText('ـعـ');
});

test('tracing counts toward minutes', async ({ app }) => {
  await openBaa(app);
  expect(await saved(app, 'minutes')).toBeUndefined();
  await trace(app, 'ب', 'isolated');
  await app.tap('back', 'back', 'back');
  await expect.poll(() => saved(app, 'minutes')).toMatch(/0\.\d*[1-9]/);
  expect(await saved(app, 'traces')).toContain('baa:isolated');
});
