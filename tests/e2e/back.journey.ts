import { expect, test, type App } from './support/app';
import { openParentArea } from './support/parent';
import { launchWith } from './support/storage';

async function backTo(app: App, testId: string) {
  await app.page.evaluate(() => history.back());
  await expect(app.id(testId)).toBeVisible();
}

test("the system's Back goes up one screen at a time, and leaves only from Home", async ({ app, page }) => {
  await launchWith(page);
  await app.tap('home-topics', 'topic-fruits');
  await app.id('card-word').waitFor();
  await backTo(app, 'topic-fruits');
  await app.tap('topic-animals', 'card-overview');
  await expect(app.id('card-word')).toBeHidden();
  for (const testId of ['card-word', 'topic-animals', 'home-topics']) await backTo(app, testId);
  await page.evaluate(() => history.back());
  await expect(page).toHaveURL('about:blank');
});

test('Back closes a dialog, then the Parent Area, and Forward does not lead back in', async ({ app, page }) => {
  await launchWith(page);
  await openParentArea(app);
  await app.tap('parent-about');
  await expect(app.id('parent-area')).toBeHidden();
  await backTo(app, 'parent-area');
  await app.tap('profile-reset');
  await app.id('confirm').waitFor();
  await backTo(app, 'parent-area');
  await expect(app.id('confirm')).toBeHidden();
  await expect(app.id('parent-area')).toBeVisible();
  await backTo(app, 'home-topics');
  for (let step = 0; step < 3; step++) await page.goForward();
  await expect(app.id('home-topics')).toBeVisible();
  await expect(page.getByTestId('parent-area')).toHaveCount(0);
});

test('Back asks before it loses a typed name', async ({ app, page }) => {
  await page.goto('./');
  await app.tap('welcome-start');
  await app.id('profile-name').fill('Sami');
  await backTo(app, 'profile-stay');
  await app.tap('profile-stay');
  await expect(app.id('profile-name')).toHaveValue('Sami');
});

test('a stroke that the system takes for its Back gesture does not leave the board', async ({ app, page }) => {
  await launchWith(page);
  await app.tap('home-board', 'letter-ب', 'form-isolated');
  const { x, y } = await app.centre(app.id('board-canvas'));
  await app.unshielded();
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x, y }] });
  await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [{ x: x - 40, y }] });
  await session.send('Input.dispatchTouchEvent', { type: 'touchCancel', touchPoints: [] });
  await expect(page.getByTestId('board-ink')).toHaveAttribute('d', /M/);
  await page.goBack();
  await app.tap('board-clear');
  await app.slide({ x, y }, { x: x - 60, y });
  await backTo(app, 'form-isolated');
});
