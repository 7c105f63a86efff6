import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { test as base, expect } from '@playwright/test';

import { CHROMIUM } from '../../scripts/browser/chromium';
import { inProject } from '../../scripts/paths';
import { decodeSound, encodeWav } from '../../scripts/sounds/codec';
import { RATE, joined, silence } from '../../scripts/sounds/wave';
import { clipId } from '../../scripts/voice/clipSpecs';
import { findSpeech } from '../../scripts/voice/findSpeech';

const PEN = inProject('tests/scripts/voice/fixtures/pen.mp3');
const [ALIF, BAA, TAA] = ['أَلِف', 'بَاء', 'تَاء'];

const test = base.extend<{ folder: string; booth: string }>({
  folder: async ({ browserName }, provide) => {
    const folder = fs.mkdtempSync(path.join(os.tmpdir(), `booth-${browserName}-`));
    fs.copyFileSync(PEN, path.join(folder, `${BAA}.mp3`));
    await provide(folder);
    fs.rmSync(folder, { recursive: true });
  },
  booth: async ({ folder }, provide) => {
    const options = ['--no-open', '--port', '0', '--out', folder];
    const server = spawn(process.execPath, ['--import', 'tsx', inProject('scripts/record/index.ts'), ...options], {
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    await provide(/http\S+/.exec(String(await once(server.stdout, 'data')))![0]);
    server.kill();
  },
  // Chromium's fake microphone says a word every few seconds.
  page: async ({ playwright, folder }, provide) => {
    const voice = path.join(folder, '.microphone.wav');
    fs.writeFileSync(voice, encodeWav(joined([silence(1500), await decodeSound(fs.readFileSync(PEN)), silence(1500)])));
    const fakes = ['device-for-media-stream', 'ui-for-media-stream'].map((name) => `--use-fake-${name}`);
    const args = [...(CHROMIUM.args ?? []), ...fakes, `--use-file-for-fake-audio-capture=${voice}`];
    const browser = await playwright.chromium.launch({ ...CHROMIUM, args });
    await provide(await browser.newPage({ viewport: { width: 1100, height: 720 }, isMobile: false }));
    await browser.close();
  },
});

test('the booth records with one key, retakes with another, and resumes', async ({ page, booth, folder }) => {
  const [text, file] = [page.getByRole('heading'), path.join(folder, `${clipId(ALIF)}.wav`)];
  await page.goto(booth);
  await expect(text).toHaveText(ALIF);
  await expect(page.getByText('1 من 28')).toBeVisible();
  await expect(page.locator('img')).not.toHaveJSProperty('naturalWidth', 0);

  const playback = page.waitForResponse((response) => response.headers()['content-type'] === 'audio/wav');
  await page.keyboard.press('Space');
  await playback;
  await expect(text).toHaveText(TAA);
  const first = fs.readFileSync(file);
  const [said, heard] = [await decodeSound(fs.readFileSync(PEN)), await decodeSound(first)].map(findSpeech);
  expect(Math.abs(heard.length - said.length) / RATE).toBeLessThan(0.25);

  await page.keyboard.press('r');
  await expect(text).toHaveText(ALIF);
  // The fake voice may be in mid-word when a retake starts, and the booth refuses half a word.
  await expect(async () => {
    if (await page.locator('[data-status=failed]').count()) await page.keyboard.press('r');
    expect(await text.textContent()).toBe(TAA);
  }).toPass();
  expect(fs.readFileSync(file).equals(first)).toBe(false);

  await page.reload();
  await expect(text).toHaveText(TAA);
  await expect(page.getByText('2 من 28')).toBeVisible();
});

test('the booth keeps no bad take, and loses no file that was added by hand', async ({ request, booth, folder }) => {
  const put = (id: string, data: Uint8Array) => request.put(`${booth}recordings/${id}`, { data: Buffer.from(data) });
  expect(await (await put(clipId(BAA), encodeWav(silence(900)))).text()).toContain('silent');
  expect(await (await put(clipId(BAA), Buffer.from('not sound'))).text()).toContain('cannot be read');
  expect((await put('s_unknown', fs.readFileSync(PEN))).status()).toBe(404);
  expect(fs.readdirSync(folder)).toEqual([`${BAA}.mp3`]);

  await put(clipId(BAA), fs.readFileSync(PEN));
  expect(fs.readdirSync(folder).sort()).toEqual([`.${BAA}.mp3`, `${clipId(BAA)}.wav`]);
});
