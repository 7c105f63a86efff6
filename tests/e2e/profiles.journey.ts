import { expect, test } from './support/app';
import { openParentArea } from './support/parent';
import { launchWith } from './support/storage';

test('check 1: the first launch creates a profile', async ({ app, page }) => {
  await page.goto('./');
  await app.tap('welcome-start');
  await expect(app.id('profile-save')).toBeDisabled();
  await app.fillProfile('Sami', 3);
  await expect(app.id('profile-tile')).toHaveText(['Sami']);
  await app.tap('profile-tile');
  await expect(app.id('home-stars')).toHaveText('٠');

  await page.reload();
  await expect(app.id('home-child')).toHaveText('Sami');
});

test('names stay text, a refusal says why, and six is the most', async ({ app, page }) => {
  const names = ['سَامِي', '<b>Li</b>', '🦋', 'Lina', 'عبد الرحمن بن عبد ال', 'Omar'];
  await launchWith(page, [{ name: names[0] }]);
  await app.tap('home-child', 'profile-add');
  await app.fillProfile('\u200Fســامي ', 1);
  await expect(app.id('profile-error')).toContainText('لِطِفْلٍ آخَرَ');
  await app.fillProfile('a'.repeat(21), 1);
  await expect(app.id('profile-error')).toContainText('عِشْرِينَ');
  await app.tap('back', 'profile-stay');
  await expect(app.id('profile-name')).toHaveValue('a'.repeat(21));
  await app.tap('back', 'profile-leave');

  for (const [index, name] of names.slice(1).entries()) {
    await app.tap('profile-add');
    await app.fillProfile(name, index + 4);
  }
  await app.id('profile-tile').first().tap();
  await expect(app.id('home-topics')).toBeVisible();
  await page.reload();
  await expect(app.id('profile-tile')).toHaveText(names);
  await expect(app.id('profile-add')).toHaveCount(0);
});

test('a changed avatar is not dropped unasked, and an edit returns to the picker', async ({ app }) => {
  await launchWith(app.page, [{ avatar: 3 }]);
  await openParentArea(app);
  await app.tap('profile-edit');
  await expect(app.id('avatar-3')).toBeChecked();
  await app.tap('avatar-5', 'back', 'profile-stay');
  await expect(app.id('avatar-5')).toBeChecked();
  await app.fillProfile('Samir', 5);
  await expect(app.id('profile-tile')).toHaveText(['Samir']);
  await expect(app.id('back')).toHaveCount(0);
});
