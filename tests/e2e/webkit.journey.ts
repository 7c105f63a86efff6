import fs from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { mergeTests } from '@playwright/test';
import { familyOf } from '../../scripts/bench/families';
import { labels } from '../../src/content/labels';
import { clipAt, content, expect } from './support/app';
import { test as hostTest } from './support/host';
import { LISTENER } from './support/listener';
import { test as webkitTest } from './support/webkit';

const test = mergeTests(hostTest, webkitTest);

/** Longer than WebKit counts a click as recent. */
const QUIET_MS = 7000;

const BEFORE_THE_APP = `<script>${LISTENER}
  window.faults = [];
  for (const type of ['error', 'unhandledrejection']) addEventListener(type, (e) => faults.push(String(e.message ?? e.reason)));
  if (!localStorage.length) for (const entry of ${JSON.stringify([...familyOf([{}])])}) localStorage.setItem(...entry);
</script>`;

test("WebKit speaks cards and today's lesson long after a tap, and restarts offline", async ({ webkit, host }) => {
  const noted = async (list: string) => (await webkit.run((name) => window[name], list)).map(clipAt);
  const valueOf = (testId: string) =>
    webkit.run((id) => Number(document.querySelector(`[data-testid="${id}"]`)?.ariaValueNow), testId);
  const [first, second] = content('topics/fruits').map(({ wordAr }) => wordAr);
  fs.appendFileSync(path.join(host.folder, 'index.html'), BEFORE_THE_APP);
  await host.deploy('first', []);
  await webkit.send('url', { url: host.url });

  await test.step('sound is refused before the first tap', async () => {
    await expect.poll(() => host.served.filter((name) => name.endsWith('.mp3')), { timeout: 30_000 }).not.toEqual([]);
    await expect.poll(() => noted('refused')).not.toEqual([]);
    await webkit.run(() => (window['refused'].length = 0));
    await webkit.screenshot('home');
  });

  await test.step('a card that is turned with no gesture speaks', async () => {
    await webkit.click('home-topics', 'topic-fruits');
    await expect.poll(() => noted('ended')).toContain(first);
    const turnLater = (ms: number) =>
      setTimeout(
        () => document.body.dispatchEvent(new KeyboardEvent('keydown', { key: 'ArrowLeft', bubbles: true })),
        ms,
      );
    await webkit.run(turnLater, QUIET_MS);
    await sleep(QUIET_MS + 1500);
    await expect.poll(() => noted('ended')).toContain(second);
    await expect.poll(() => valueOf('card-progress')).toBe(2);
    await webkit.screenshot('card');
  });

  await test.step("today's lesson speaks and moves on", async () => {
    await webkit.click('back', 'back', 'home-today');
    await expect.poll(() => noted('ended')).toContain(labels.today.hello);
    await expect
      .poll(() => webkit.click('today-next').then(() => valueOf('today-progress')), { timeout: 40_000 })
      .toBeGreaterThan(0);
    await webkit.screenshot('today');
    expect([await noted('refused'), await noted('faults')]).toEqual([[], []]);
  });

  await test.step('a restart with no network keeps both', async () => {
    const progress = await valueOf('today-progress');
    await expect.poll(() => webkit.run(() => Boolean(navigator.serviceWorker.controller))).toBe(true);
    host.cut = /./;
    await webkit.send('refresh', {});
    await webkit.click('home-topics');
    await expect.poll(() => valueOf('ring-fruits')).toBe(20);
    await webkit.click('back', 'home-today');
    await expect.poll(() => valueOf('today-progress')).toBe(progress);
  });
});
