import { lina, sami } from '../support/format1';
import { format2 as whole } from '../support/format2';
import { OTHER_APPS } from '../support/otherApps';
import { App, expect, test } from './support/app';
import { answerGate, confirm, openParentArea } from './support/parent';
import { launchWith, seed, stored } from './support/storage';

async function repair(app: App) {
  await app.tap('recovery-repair');
  await answerGate(app, 'rightly');
  await confirm(app);
}

async function seeFirstCard(app: App, topicId: string) {
  await app.tap('home-topics', `topic-${topicId}`);
  await expect(app.id('card-word')).toBeVisible();
  await expect(app.id('card-progress')).toHaveAttribute('aria-valuenow', '1');
  await app.tap('back');
  await expect(app.id(`ring-${topicId}`)).not.toHaveAttribute('aria-valuenow', '0');
}

test('damaged progress waits for the parent, whose repair keeps what was played meanwhile', async ({ app, page }) => {
  const key = `hurufi:seen:${sami.id}`;
  await seed(page, new Map(whole).set(key, '{"format":1,"da'));
  await expect(app.id('recovery-faults')).toContainText(sami.name);
  await app.tap('recovery-repair');
  await answerGate(app, 'wrongly');
  await app.tap('recovery-later');
  await app.id('profile-tile').first().tap();
  await seeFirstCard(app, 'fruits');
  await expect(app.id('save-failed')).toHaveCount(0);

  await app.tap('back');
  await openParentArea(app);
  const { [`hurufi:spare-seen:${sami.id}`]: meanwhile, ...before } = await stored(page);
  expect([before[key], meanwhile]).toEqual(['{"format":1,"da', expect.stringContaining('banana')]);
  await app.tap('recovery-repair');
  await confirm(app);
  await expect(app.id('recovery-repair')).toHaveCount(0);
  expect(await stored(page)).toEqual({ ...before, [key]: meanwhile });
});

test('with the list and its copy lost, the parent names the children found by their progress', async ({
  app,
  page,
}) => {
  await seed(page, new Map(whole).set('hurufi:profiles', '[').set('hurufi:profilesCopy', '['));
  await repair(app);
  await expect(app.id('parent-stars')).toHaveText(['8', '3']);
  await app.id('child-name').first().fill('Sami');
  await app.id('child-name').last().fill('Lina');
  await app.tap('naming-save');
  await expect(app.id('profile-tile')).toHaveText(['Sami', 'Lina']);
  await page.reload();
  await app.id('profile-tile').first().tap();
  await expect(app.id('home-stars')).toHaveText('8');
});

test("another app's keys are left alone, and the browser is asked to keep ours", async ({ app, page }) => {
  await page.addInitScript('navigator.storage.persist = async () => (window.askedToKeep = true)');
  await seed(page, OTHER_APPS);
  await app.startAs();
  expect(await page.evaluate('window.askedToKeep')).toBe(true);
  expect(await stored(page)).toMatchObject(Object.fromEntries(OTHER_APPS));
});

test('a damaged profile list comes back from its copy', async ({ app, page }) => {
  await seed(page, new Map(whole).set('hurufi:profiles', 'null'));
  await expect(app.id('recovery')).toBeVisible();
  await expect(app.id('recovery-later')).toHaveCount(0);
  await repair(app);
  await expect(app.id('profile-tile')).toHaveText([sami.name, lina.name]);
  await app.id('profile-tile').first().tap();
  await expect(app.id('home-stars')).toHaveText('8');
});

test('data of a newer format stops the app and stays as it is', async ({ app, page }) => {
  const newer = new Map(whole).set('hurufi:settings', '{"format":2,"data":{}}');
  await seed(page, newer);
  await expect(app.id('stopped-newer')).toBeVisible();
  expect(await stored(page)).toEqual(Object.fromEntries(newer));
});

test('a failed save is shown, and made good once storage works', async ({ app, page }) => {
  await launchWith(app.page);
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
  await launchWith(app.page);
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
