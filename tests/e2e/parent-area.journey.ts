import { format1, lina, sami } from '../support/format1';
import { format2 } from '../support/format2';
import { expect, test, type App } from './support/app';
import { confirm, openParentArea } from './support/parent';
import { launchWith, seed, stored } from './support/storage';

const keysOf = (values: Record<string, string>, childId: string) =>
  Object.entries(values)
    .filter(([key]) => key.includes(childId))
    .sort();

async function openAsSami(app: App, entries: Iterable<[string, string]> = format2) {
  await seed(app.page, entries);
  await app.id('profile-tile').first().tap();
  await openParentArea(app);
}

test("a child's progress of format 1 is all there", async ({ app }) => {
  await openAsSami(app, format1);
  await expect(app.id('parent-stars')).toContainText('8');
  await expect(app.id('parent-minutes')).toContainText('42');
  await expect(app.id('parent-lessons')).toContainText('1');
  await app.tap('parent-topics');
  await expect(app.id('report-fruits')).toContainText('20%');
  await expect(app.id('child-heading')).toHaveText(sami.name);
  await app.tap('back', 'parent-exercises');
  await expect(app.id('report-stars-topic-fruits')).toHaveAttribute('aria-valuenow', '2');
  await app.tap('back', 'parent-known');
  await expect(app.id(/^report-/)).toHaveText([/1 \/ 10/]);
  await app.tap('report-fruits');
  await expect(app.id(/^report-/)).toHaveText(['تُفَّاحَة'.normalize('NFC')]);
  await app.tap('back');
  await expect(app.id('report-fruits')).toBeVisible();
  await app.tap('back');
  await expect(app.id(/^practise-/)).toHaveText([/مَوْز/]);
  await app.tap('parent-about', 'privacy-policy');
  await expect(app.id(/^policy-/)).toHaveCount(2);
  await app.id('licence').filter({ hasText: 'Noto-Emoji' }).tap();
  await expect(app.page.getByText('END OF TERMS AND CONDITIONS')).toBeVisible();
});

test("check 10: deleting a profile removes its records and leaves the sibling's", async ({ app, page }) => {
  await openAsSami(app);
  const before = await stored(page);
  await app.tap('profile-delete');
  await expect(app.id('confirm')).toContainText(sami.name);
  await app.id('confirm-code').fill('111');
  await expect(app.id('confirm-error')).toBeVisible();
  await expect(app.id('confirm-yes')).toBeDisabled();
  await confirm(app);
  await expect(app.id('done')).toContainText(sami.name);
  await expect(app.id(/profile-(delete|reset)/)).toHaveCount(0);
  await app.tap('done-ok');
  await expect(app.id('profile-tile')).toHaveText([lina.name]);

  await page.reload();
  await expect(app.id('home-stars')).toHaveText('3');
  const after = await stored(page);
  expect(JSON.stringify(after)).not.toContain(sami.id);
  expect(keysOf(after, lina.id)).toEqual(keysOf(before, lina.id));
});

test('a reset keeps the name, the avatar and the sibling', async ({ app, page }) => {
  await openAsSami(app);
  const before = await stored(page);
  await app.tap('profile-reset');
  await confirm(app);
  await expect(app.id('done')).toContainText(sami.name);
  await app.tap('done-ok');
  for (const figure of ['minutes', 'seen', 'known', 'lessons', 'exercises', 'traces', 'games']) {
    await expect(app.id(`parent-${figure}`)).toHaveText(/^\D*0$/);
  }
  await app.tap('back');
  await expect(app.id('home-stars')).toHaveText('0');
  expect(await stored(page)).toEqual(
    Object.fromEntries(Object.entries(before).filter(([key]) => !key.includes(sami.id))),
  );
});

test('deleting the last child from the form leads back to the welcome', async ({ app }) => {
  await launchWith(app.page);
  await openParentArea(app);
  await app.tap('profile-edit', 'profile-delete');
  await confirm(app);
  await app.tap('done-ok');
  await expect(app.id('welcome-start')).toBeVisible();
  await expect(app.id('back')).toHaveCount(0);
});

test('check 12: Western numerals show as 1, 2, 3', async ({ app, page }) => {
  await launchWith(app.page);
  await openParentArea(app);
  await app.tap('numerals-western');
  await page.reload();
  await app.tap('home-topics', 'topic-numbers');
  for (const digit of ['1', '2', '3']) {
    await expect(app.id('card-picture').getByText(digit, { exact: true })).toBeInViewport();
    await app.tap('card-next');
  }
});

test('errors in handlers, timers and promises reach the crash log', async ({ app, page, faults }) => {
  await launchWith(page, [{ name: 'Sami' }], { crashReports: true });
  await app.id('home-gear').waitFor();
  await page.addScriptTag({
    content: `
      const fail = (where) => () => { throw new Error(where + ' of Sami'); };
      addEventListener('touchstart', fail('handler'), { once: true, capture: true });
      setTimeout(fail('timer'));
      Promise.resolve().then(fail('promise'));`,
  });
  await openParentArea(app);
  for (const where of ['handler', 'timer', 'promise'])
    await expect(app.id('parent-area')).toContainText(`${where} of …`);
  expect(faults.splice(0)).toHaveLength(3);
});
