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

/** Later than WebKit counts a click as recent. Only the second turn's clip is also loaded with no click. */
const TURNS_MS = [7000, 10_000];

const BEFORE_THE_APP = `<script>${LISTENER}
  window.faults = [];
  for (const type of ['error', 'unhandledrejection']) addEventListener(type, (e) => faults.push(String(e.message ?? e.reason)));
  if (!localStorage.length) for (const entry of ${JSON.stringify([...familyOf([{}])])}) localStorage.setItem(...entry);
</script>`;

test("WebKit speaks cards and today's lesson long after a tap, and with no server", async ({ webkit, host }) => {
  const noted = async (list: string) => (await webkit.run((name) => window[name], list)).map(clipAt);
  // On a busy machine GStreamer, which plays for this WebKit alone, leaves a few clips in a hundred unfinished.
  const sounded = async () => [...(await noted('begun')), ...(await noted('ended'))];
  const valueOf = (testId: string) =>
    webkit.run((id) => Number(document.querySelector(`[data-testid="${id}"]`)?.ariaValueNow), testId);
  const [first, second, third] = content('topics/fruits').map(({ wordAr }) => wordAr);
  const unheard = content('topics/animals')[0].wordAr;
  host.addClips([unheard]);
  fs.appendFileSync(path.join(host.folder, 'index.html'), BEFORE_THE_APP);
  await host.deploy('first', []);
  await webkit.send('url', { url: host.url });

  await test.step('sound is refused before the first tap', async () => {
    await expect.poll(() => host.served.filter((name) => name.endsWith('.mp3')), { timeout: 30_000 }).not.toEqual([]);
    await expect.poll(() => noted('refused')).not.toEqual([]);
    await webkit.run(() => (window['refused'].length = 0));
    await webkit.screenshot('home');
  });

  await test.step('cards that are turned with no gesture speak', async () => {
    await webkit.click('home-topics', 'topic-fruits');
    await expect.poll(sounded).toContain(first);
    const turnLater = (ms: number) =>
      setTimeout(
        () => document.body.dispatchEvent(new KeyboardEvent('keydown', { key: 'ArrowLeft', bubbles: true })),
        ms,
      );
    for (const ms of TURNS_MS) await webkit.run(turnLater, ms);
    await sleep(Math.max(...TURNS_MS) + 1500);
    await expect.poll(sounded).toEqual(expect.arrayContaining([second, third]));
    await expect.poll(() => valueOf('card-progress')).toBe(3);
    await webkit.screenshot('card');
  });

  await test.step("today's lesson speaks and moves on", async () => {
    await webkit.click('back', 'back', 'home-today');
    await expect.poll(sounded).toContain(labels.today.hello);
    await expect
      .poll(() => webkit.click('today-next').then(() => valueOf('today-progress')), { timeout: 40_000 })
      .toBeGreaterThan(0);
    await webkit.screenshot('today');
    expect([await noted('refused'), await noted('faults')]).toEqual([[], []]);
    expect(await noted('ended')).not.toEqual([]);
  });

  await test.step('a restart with no server keeps both', async () => {
    const progress = await valueOf('today-progress');
    const isAllKept = () => caches.match('complete', { ignoreSearch: true }).then(Boolean);
    await expect.poll(() => webkit.run(isAllKept)).toBe(true);
    host.stop();
    await webkit.send('refresh', {});
    await webkit.click('home-today');
    await expect.poll(() => valueOf('today-progress')).toBeGreaterThanOrEqual(progress);
    await webkit.click('back', 'home-topics');
    await expect.poll(() => valueOf('ring-fruits')).toBeGreaterThanOrEqual(20);
  });

  await test.step('a clip never heard before plays from the cache, which also answers for a range of it', async () => {
    await webkit.click('topic-animals');
    await expect.poll(sounded).toContain(unheard);
    const firstTwoBytes = async (url: string) => {
      const response = await fetch(url, { headers: { range: 'bytes=0-1' } });
      return [response.status, response.headers.get('content-type'), (await response.blob()).size];
    };
    const clip = host.served.find((name) => name.endsWith('.mp3') && clipAt(name) === unheard);
    expect(await webkit.run(firstTwoBytes, clip)).toEqual([206, 'audio/mpeg', 2]);
  });
});
