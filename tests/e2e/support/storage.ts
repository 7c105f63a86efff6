import type { Page } from '@playwright/test';
import { familyOf, type SeededChild } from '../../../scripts/bench/families';
import type { RecordKind, Records, Settings } from '../../../src/contracts/records';
import { keyOf } from '../../../src/storage/keys';
import { emptyProgress, recordKinds } from '../../../src/storage/recordKinds';

/** Launches with these keys and values in the browser's storage. A reload does not write them again. */
export async function seed(page: Page, entries: Iterable<[string, string]>) {
  await page.addInitScript(
    (stored) => {
      if (location.protocol !== 'http:' || sessionStorage.getItem('seeded')) return;
      sessionStorage.setItem('seeded', 'yes');
      stored.forEach(([key, value]) => localStorage.setItem(key, value));
    },
    [...entries],
  );
  await page.goto('./');
}

/** Launches with these children: on Home with one, and on the picker with more. */
export function launchWith(page: Page, children: SeededChild[] = [{}], settings?: Partial<Settings>) {
  return seed(page, familyOf(children, settings));
}

export const stored = (page: Page): Promise<Record<string, string>> => page.evaluate(() => ({ ...localStorage }));

/** A saved group, or its empty value. `child` is a place in the profile list. */
export async function saved<Kind extends RecordKind>(page: Page, kind: Kind, child = 0): Promise<Records[Kind]> {
  const childId = kind in emptyProgress ? (await saved(page, 'profiles'))[child].id : undefined;
  const value = await page.evaluate((key) => localStorage.getItem(key), keyOf({ kind, childId }));
  return value === null ? recordKinds[kind].empty : JSON.parse(value).data;
}
