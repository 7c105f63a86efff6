import { content, expect, test, type App } from './support/app';
import { optionNamed, skipConfirmation } from './support/answers';
import { launchWith } from './support/storage';
import { stopClock } from './support/touches';
import { labels } from '../../src/content/labels';

const fruits = content('topics/fruits');

const animals = content('topics/animals');

const swipeBack = (app: App) => app.slide({ x: 350, y: 380 }, { x: 50, y: 380 });

async function open(app: App, topicId: string) {
  await app.fakeClock();
  await launchWith(app.page);
  await app.tap('home-topics', `topic-${topicId}`);
}

async function expectCard(app: App, { wordAr }) {
  await expect(app.id('card-word')).toHaveText(wordAr);
  await expect(app.id('card-word')).toBeInViewport({ ratio: 0.99 });
  await expect.poll(async () => (await app.heard()).findLast((clip) => clip !== labels.cards.invite)).toBe(wordAr);
}

const expectSeen = (app: App, count: number) =>
  expect(app.id('card-progress')).toHaveAttribute('aria-valuenow', `${count}`);

test('check 2: a new child has 41 topics, each at 0%', async ({ app }) => {
  await launchWith(app.page);
  await app.tap('home-topics');
  const [first, second] = await Promise.all([0, 1].map((place) => app.centre(app.id(/^topic-/).nth(place))));
  expect(first.x).toBeGreaterThan(second.x);
  expect(Object.values(await app.listed(/^ring-/, 'aria-valuenow'))).toEqual(Array(41).fill('0'));
});

test('check 3: five of ten fruits lead to the exercise and fill half the ring, which a restart keeps', async ({
  app,
  page,
}) => {
  await open(app, 'fruits');
  for (const [index, fruit] of fruits.slice(0, 5).entries()) {
    if (index) await app.swipeToNext();
    await expectCard(app, fruit);
    await expectSeen(app, index + 1);
    await expect(app.id('card-exercise')).toHaveCount(index === 4 ? 1 : 0);
  }
  await expect.poll(() => app.heard()).toContain(labels.cards.invite);
  await app.tap('back');
  await expect(app.id('ring-fruits')).toHaveAttribute('aria-valuenow', '50');

  await page.reload();
  await app.tap('home-topics');
  await expect(app.id('ring-fruits')).toHaveAttribute('aria-valuenow', '50');
  await app.tap('topic-fruits');
  await expectCard(app, fruits[4]);
  await swipeBack(app);
  await expectCard(app, fruits[3]);
});

test('one hard flick turns exactly one card, each way, to both ends', async ({ app }) => {
  const days = content('topics/weekdays');
  const flick = (from: number, to: number) => app.slide({ x: from, y: 380 }, { x: to, y: 380 }, 3);
  await open(app, 'weekdays');
  await expectCard(app, days[0]);
  for (const day of [...days.slice(1), days.at(-1)]) {
    await flick(60, 330);
    await expectCard(app, day);
  }
  await expect(app.id('card-exercise')).toBeInViewport({ ratio: 0.99 });
  for (const day of days.slice(0, -1).reverse()) {
    await flick(330, 60);
    await expectCard(app, day);
  }
});

test('flicking past ten cards marks none of them', async ({ app, page }) => {
  await open(app, 'animals');
  await expectSeen(app, 1);
  await stopClock(app);
  for (let flick = 0; flick < 11; flick++) {
    await app.swipeToNext();
    await page.clock.runFor(400);
  }
  await page.clock.resume();
  await expectCard(app, animals[11]);
  await expectSeen(app, 2);
});

test('a card dragged a little and let go stays, and does not speak again', async ({ app }) => {
  await open(app, 'fruits');
  await expectCard(app, fruits[0]);
  await app.touch([100, 140, 180, 140, 110].map((x) => ({ x, y: 300 })));
  await expectCard(app, fruits[0]);
  await expectSeen(app, 1);
  expect((await app.heard()).filter((clip) => clip === fruits[0].wordAr)).toHaveLength(1);
});

test('a card speaks and counts on coming back from the board', async ({ app, page }) => {
  const [, baa] = content('topics/alphabet');
  await open(app, 'alphabet');
  await expectSeen(app, 1);
  await stopClock(app);
  await app.tap('card-next', 'card-trace');
  await page.clock.resume();
  await app.unshielded();
  const before = (await app.heard()).length;
  await app.tap('back');
  await expect(app.id('card-word')).toBeInViewport({ ratio: 0.99 });
  await expect.poll(async () => (await app.heard()).slice(before)).toContain(baa.letter.soundAr);
  await expectSeen(app, 2);
});

test('arrows, arrow keys and the picture all speak the card that shows', async ({ app, page }) => {
  await open(app, 'fruits');
  await expect(app.id('card-previous')).toBeDisabled();
  await app.tap('card-next', 'card-next');
  await expectCard(app, fruits[2]);
  await page.keyboard.press('ArrowLeft');
  await expectCard(app, fruits[3]);
  await page.keyboard.press('ArrowRight');
  await expectCard(app, fruits[2]);
  const before = (await app.heard()).length;
  await page.touchscreen.tap(195, 300);
  await expect.poll(async () => (await app.heard()).slice(before)).toEqual([fruits[2].wordAr]);
});

test('arrows that outrun the drawing of cards still land on the right one', async ({ app, page }) => {
  await open(app, 'animals');
  await expectCard(app, animals[0]);
  for (let press = 0; press < 60; press++) await page.keyboard.press('ArrowLeft');
  await expectCard(app, animals[60]);
});

test('card 50 is kept through a turn of the screen and a return, and the overview opens there', async ({
  app,
  page,
}) => {
  const target = animals[49];
  await open(app, 'animals');
  await app.tap('card-overview', `overview-${target.id}`);
  await expectCard(app, target);
  await page.setViewportSize({ width: 844, height: 390 });
  await expectCard(app, target);
  await app.tap('back', 'topic-animals');
  await expectCard(app, target);
  await app.tap('card-overview');
  await expect(app.id(`overview-${target.id}`)).toBeInViewport({ ratio: 0.99 });
  await page.setViewportSize({ width: 390, height: 844 });
  await expect(app.id(`overview-${target.id}`)).toBeInViewport({ ratio: 0.99 });
  expect(Object.keys(await app.listed(/^overview-/))).toHaveLength(animals.length);
});

test('the last card offers an exercise that is played by ear', async ({ app }) => {
  await open(app, 'fruits');
  for (let i = 1; i < fruits.length; i++) await app.tap('card-next');
  await app.tap('card-exercise');
  const asked = [];
  const total = Number(await app.id('run-progress').getAttribute('aria-valuemax'));
  for (let index = 0; index < total; index++) {
    await expect(app.id(`question-${index}`)).toBeVisible();
    const lastHeard = async () => (await app.heard()).at(-1);
    const unasked = fruits.map(({ wordAr }) => wordAr).filter((word) => !asked.includes(word));
    await expect.poll(async () => unasked.includes(await lastHeard())).toBe(true);
    asked.push(await lastHeard());
    await optionNamed(app, asked[index]).tap();
    await skipConfirmation(app, index);
  }
  await expect(app.id('result-stars')).toHaveAttribute('aria-valuenow', '3');
  await app.tap('result-back');
  await expectCard(app, fruits.at(-1));
  await app.tap('back', 'back');
  await expect(app.id('home-stars')).toHaveText('٣');
});

test('a preposition moves on a tap, even with motion reduced', async ({ app, page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await open(app, 'prepositions');
  const actor = app.id('card-picture').locator('[style*="translateX"]').first();
  const atRest = await actor.getAttribute('style');
  await stopClock(app);
  await app.tap('card-picture');
  await expect(actor).not.toHaveAttribute('style', atRest!);
  await page.clock.resume();
  await expect(actor).toHaveAttribute('style', atRest!);
});
