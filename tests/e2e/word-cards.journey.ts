import { content, expect, test, type App } from './support/app';
import { optionNamed } from './support/answers';

const fruits = content('topics/fruits');

const swipeBack = (app: App) => app.slide({ x: 350, y: 380 }, { x: 50, y: 380 });

async function open(app: App, topicId: string) {
  await app.startAs();
  await app.tap('home-topics', `topic-${topicId}`);
}

async function expectCard(app: App, { wordAr }) {
  await expect(app.id('card-word')).toHaveText(wordAr);
  await expect(app.id('card-word')).toBeInViewport({ ratio: 0.99 });
  await expect.poll(async () => (await app.heard()).at(-1)).toBe(wordAr);
}

test('check 2: a new child has 41 topics, each at 0%', async ({ app }) => {
  await app.startAs();
  await app.tap('home-topics');
  await expect(app.id(/^topic-/)).toHaveCount(41);
  await expect(app.id(/^ring-/).and(app.page.locator('[aria-valuenow="0"]'))).toHaveCount(41);
  const [first, second] = [await app.centre(app.id('topic-alphabet')), await app.centre(app.id('topic-numbers'))];
  expect(first.x).toBeGreaterThan(second.x);
});

test('check 3: five of ten fruits fill half the ring, which a restart keeps', async ({ app, page }) => {
  await open(app, 'fruits');
  for (const [index, fruit] of fruits.slice(0, 5).entries()) {
    if (index) await app.swipeToNext();
    await expectCard(app, fruit);
    await expect(app.id('card-progress')).toHaveAttribute('aria-valuenow', `${index + 1}`);
  }
  await app.tap('back');
  await expect(app.id('ring-fruits')).toHaveAttribute('aria-valuenow', '50');

  await page.reload();
  await app.tap('home-topics');
  await expect(app.id('ring-fruits')).toHaveAttribute('aria-valuenow', '50');
  await app.tap('topic-fruits');
  await expectCard(app, fruits[5]);
  await swipeBack(app);
  await expectCard(app, fruits[4]);
});

test('one quick flick turns exactly one card, each way, to both ends', async ({ app, page }) => {
  const days = content('topics/weekdays');
  await open(app, 'weekdays');
  await expectCard(app, days[0]);
  for (const day of days.slice(1)) {
    await app.swipeToNext();
    await page.waitForTimeout(800);
    await expectCard(app, day);
  }
  await expect(app.id('card-exercise')).toBeInViewport({ ratio: 0.99 });
  for (const day of days.slice(0, -1).reverse()) {
    await swipeBack(app);
    await page.waitForTimeout(800);
    await expectCard(app, day);
  }
});

test('flicking past ten cards marks none of them', async ({ app, page }) => {
  const animals = content('topics/animals');
  await open(app, 'animals');
  await expect(app.id('card-progress')).toHaveAttribute('aria-valuenow', '1');
  const position = async () => {
    const word = await app.id('card-word').textContent();
    return animals.findIndex(({ wordAr }) => wordAr === word);
  };
  while ((await position()) < 11) await app.swipeToNext();
  await expect(app.id('card-progress')).toHaveAttribute('aria-valuenow', '2');
  await expectCard(app, animals[await position()]);
  await app.tap('card-overview');
  for (const [index, { id, wordAr }] of animals.slice(0, 11).entries()) {
    const isUnmarked = (await page.getByTestId(`overview-${id}`).getAttribute('aria-label')) === wordAr;
    expect(isUnmarked, id).toBe(index > 0);
  }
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
  const animals = content('topics/animals');
  await open(app, 'animals');
  await expectCard(app, animals[0]);
  for (let press = 0; press < 60; press++) await page.keyboard.press('ArrowLeft');
  await page.waitForTimeout(1500);
  await expectCard(app, animals[60]);
});

test('the overview jumps to any card, and a turn of the screen keeps it', async ({ app, page }) => {
  const target = content('topics/animals')[16];
  await open(app, 'animals');
  await app.tap('card-overview', `overview-${target.id}`);
  await expectCard(app, target);
  await page.setViewportSize({ width: 820, height: 600 });
  await expectCard(app, target);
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
  }
  await expect(app.id('result-stars')).toHaveAttribute('aria-valuenow', '3');
  await app.tap('result-back');
  await expectCard(app, fruits.at(-1));
  await app.tap('back', 'back');
  await expect(app.id('home-stars')).toHaveText('٣');
});

test('a preposition moves again on a tap', async ({ app, page }) => {
  await open(app, 'prepositions');
  const actor = app.id('card-motion').last().locator('> [style*="translateX"]').first();
  const restingStyle = async () => {
    await page.waitForTimeout(2000);
    return actor.getAttribute('style');
  };
  const atRest = await restingStyle();
  await page.touchscreen.tap(195, 300);
  await expect(actor).not.toHaveAttribute('style', atRest!);
  await expect(actor).toHaveAttribute('style', atRest!);
});
