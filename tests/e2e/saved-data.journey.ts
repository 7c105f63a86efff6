import { format1, lina, sami } from '../support/format1';
import { App, expect, test } from './support/app';
import { answerGate, confirm, seed, stored } from './support/parent';

const whole = new Map(format1);

async function repair(app: App) {
  await app.tap('recovery-repair');
  await answerGate(app, 'rightly');
  await confirm(app);
}

async function seeFirstCard(app: App, topicId: string) {
  await app.tap('home-topics', `topic-${topicId}`);
  await expect(app.id('card-word')).toBeVisible();
  await app.page.waitForTimeout(2000);
  await app.tap('back');
  await expect(app.id(`ring-${topicId}`)).not.toHaveAttribute('aria-valuenow', '0');
}

test('damaged progress waits for the parent, and only it is reset', async ({ app, page }) => {
  const key = `seen:${sami.id}`;
  await seed(page, new Map(whole).set(key, '{"format":1,"da'));
  await expect(app.id('recovery-faults')).toContainText(sami.name);
  await app.tap('recovery-repair');
  await answerGate(app, 'wrongly');
  await app.tap('recovery-later');
  await app.id('profile-tile').first().tap();
  await seeFirstCard(app, 'fruits');
  await expect(app.id('save-failed')).toBeVisible();
  expect((await stored(page))[key]).toBe('{"format":1,"da');

  await page.reload();
  const before = await stored(page);
  await repair(app);
  await expect(app.id('profile-tile')).toHaveCount(2);
  expect(await stored(page)).toEqual({ ...before, gate: expect.any(String), [key]: '{"format":1,"data":{}}' });
});

test('a damaged profile list comes back from its copy', async ({ app, page }) => {
  await seed(page, new Map(whole).set('profiles', 'null'));
  await expect(app.id('recovery')).toBeVisible();
  await expect(app.id('recovery-later')).toHaveCount(0);
  await repair(app);
  await expect(app.id('profile-tile')).toHaveText([sami.name, lina.name]);
  await app.id('profile-tile').first().tap();
  await expect(app.id('home-stars')).toHaveText('8');
});

test('data of a newer format stops the app and stays as it is', async ({ app, page }) => {
  const newer = new Map(whole).set('settings', '{"format":2,"data":{}}');
  await seed(page, newer);
  await expect(app.id('stopped-newer')).toBeVisible();
  expect(await stored(page)).toEqual(Object.fromEntries(newer));
});

test('a failed save is shown, and made good once storage works', async ({ app, page }) => {
  await app.startAs();
  await page.evaluate(
    `window.setItem = Storage.prototype.setItem; Storage.prototype.setItem = () => { throw new Error('full'); }; 0`,
  );
  await seeFirstCard(app, 'fruits');
  await expect(app.id('save-failed')).toBeVisible();
  await page.evaluate('Storage.prototype.setItem = window.setItem; 0');
  await expect(app.id('save-failed')).toHaveCount(0);
  await page.reload();
  await app.tap('home-topics');
  await expect(app.id('ring-fruits')).toHaveAttribute('aria-valuenow', '10');
});

test("two tabs take turns, and neither overwrites the other's progress", async ({ app, context }) => {
  await app.startAs();
  await seeFirstCard(app, 'fruits');
  const second = new App(await context.newPage());
  await second.page.goto('./');
  await expect(app.id('stopped-elsewhere')).toBeVisible();
  await seeFirstCard(second, 'weekdays');

  await app.page.bringToFront();
  await app.tap('continue-here');
  await expect(second.id('stopped-elsewhere')).toBeVisible();
  await seeFirstCard(app, 'colours');
  await app.page.reload();
  await app.tap('home-topics');
  for (const topicId of ['fruits', 'weekdays', 'colours']) {
    await expect(app.id(`ring-${topicId}`)).not.toHaveAttribute('aria-valuenow', '0');
  }
});
