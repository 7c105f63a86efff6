import fs from 'node:fs';
import { lina, sami } from '../support/format1';
import { format2 } from '../support/format2';
import { unpack } from '../../src/storage/backup/packedText';
import { familyOf } from '../../scripts/bench/families';
import { expect, test, type App } from './support/app';
import { openParentArea } from './support/parent';
import { saved, seed, stored } from './support/storage';

async function openAsFirstChild(app: App) {
  await app.id('profile-tile').first().tap();
  await openParentArea(app);
}

async function saveBackup(app: App): Promise<string> {
  await seed(app.page, format2);
  await openAsFirstChild(app);
  const [download] = await Promise.all([app.page.waitForEvent('download'), app.tap('backup-save')]);
  return fs.readFileSync(await download.path(), 'utf8');
}

async function becomeDevice(app: App, entries: [string, string][]) {
  await app.page.evaluate((held) => {
    localStorage.clear();
    held.forEach(([key, value]) => localStorage.setItem(key, value));
  }, entries);
  await app.page.reload();
}

async function pick(app: App, text: string) {
  const [chooser] = await Promise.all([app.page.waitForEvent('filechooser'), app.tap('backup-pick')]);
  await chooser.setFiles({ name: 'DOC-0001.bin', mimeType: 'application/octet-stream', buffer: Buffer.from(text) });
}

test('progress moves to a new device without names, and restoring it again changes nothing', async ({ app, page }) => {
  const backup = await saveBackup(app);
  expect(unpack(backup)).toEqual({ json: expect.not.stringMatching(`${sami.name}|${lina.name}`) });
  const memory = await saved(page, 'memory');

  await becomeDevice(app, []);
  await app.tap('backup-restore');
  await pick(app, `\uFEFF${backup.replaceAll('\n', '\r\n')}`);
  await expect(app.id('parent-stars')).toHaveText(['٨', '٣']);
  await app.id('child-name').first().fill('أحمد');
  await app.id('child-name').last().fill('احمد');
  await app.tap('naming-save');
  await expect(app.id('profile-error')).toContainText('لِطِفْلٍ آخَرَ');
  expect(await stored(page)).toEqual({});
  await app.id('child-name').last().fill('Lina');
  await app.tap('naming-save');
  await expect(app.id('profile-tile')).toHaveText(['أحمد', 'Lina']);
  await page.reload();
  await openAsFirstChild(app);
  await expect(app.id('parent-stars')).toHaveText('٨');
  expect(await saved(page, 'memory')).toEqual(memory);

  const once = await stored(page);
  await app.tap('backup-restore');
  await app.id('backup-paste').fill(backup);
  await expect(app.id('child-heading')).toHaveText(['أحمد', 'Lina']);
  await app.tap('naming-save', 'done-ok');
  await expect(app.id('parent-area')).toBeVisible();
  expect(await stored(page)).toEqual(once);
});

test('a file that cannot be restored says why, and changes nothing', async ({ app, page }) => {
  const backup = await saveBackup(app);
  await becomeDevice(app, familyOf([{}, {}, {}, {}, {}]));
  await openAsFirstChild(app);
  await app.tap('backup-restore');
  const before = await stored(page);
  for (const [text, reason] of [
    [backup.slice(0, -100), 'نَاقِصَةٌ'],
    ['Milk, eggs', 'لَيْسَتْ نُسْخَةً'],
    [backup.replace('backup-1', 'backup-2'), 'أَحْدَثَ'],
    [backup.padEnd(1_000_001), 'أَكْبَرُ'],
    [backup, 'لَا مَكَانَ'],
  ]) {
    await pick(app, text);
    await expect(app.id('backup-error')).toContainText(reason);
  }
  expect(await stored(page)).toEqual(before);
});
