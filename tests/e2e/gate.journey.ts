import { expect, test } from './support/app';
import { answerGate, openParentArea } from './support/parent';
import { launchWith } from './support/storage';

test('check 9: three wrong answers lock the gate for 30 s, through a restart', async ({ app, page }) => {
  const now = Date.now();
  await page.clock.setFixedTime(now);
  await launchWith(page);
  for (let wrong = 1; wrong <= 3; wrong++) {
    await app.tap('home-gear');
    await answerGate(app, 'wrongly');
    await expect(app.id('home-topics')).toBeVisible();
    if (wrong > 1) await page.reload();
  }
  await app.tap('home-gear');
  await expect(app.id('gate-locked')).toHaveText(/^(٣٠|٢.)$/);
  await expect(app.id(/gate-choice|parent-area/)).toHaveCount(0);

  await page.clock.setFixedTime(now + 30_000);
  await expect(app.id('gate-question')).toHaveText(/^[٤-٩] × [٤-٩]$/);
  await expect(app.id('gate-question-twin')).toHaveText(/^\d × \d$/);
  await answerGate(app, 'rightly');
  await expect(app.id('parent-area')).toBeVisible();
});

test('no history, link, reload or return from the background leads round the gate', async ({ app, page }) => {
  const hide = (hidden: boolean) =>
    page.evaluate(
      (state) => {
        Object.defineProperty(document, 'visibilityState', { value: state, configurable: true });
        document.dispatchEvent(new Event('visibilitychange'));
      },
      hidden ? 'hidden' : 'visible',
    );
  const waysOut = [
    () => page.reload(),
    () => page.goto('./?screen=ParentArea#/ParentArea'),
    async () => {
      for (const above of ['parent-area', 'home-topics']) {
        await page.goBack();
        await expect(app.id(above)).toBeVisible();
      }
      await page.goForward();
    },
    () => hide(true).then(() => hide(false)),
    () => app.tap('back', 'back'),
  ];
  await launchWith(page);
  for (const leave of waysOut) {
    await openParentArea(app);
    await app.tap('profile-edit');
    await expect(app.id('profile-name')).toBeVisible();
    await leave();
    await expect(app.id('home-topics')).toBeVisible();
    await expect(page.getByTestId(/parent-area|profile-name/)).toHaveCount(0);
  }
});
