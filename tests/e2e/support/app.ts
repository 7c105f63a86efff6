import fs from 'node:fs';
import path from 'node:path';
import { test as base, expect } from '@playwright/test';
import { Driver, isUnshielded, type Point } from '../../../scripts/browser/driver';
import { LISTENER } from './listener';

const readJson = (file: string) => JSON.parse(fs.readFileSync(path.resolve(__dirname, '../../..', file), 'utf8'));

/** The compiled content, such as `topics`, `topics/fruits`, `lessons` or `exercises`. */
export const content = (name: string) => readJson(`src/content/generated/${name}.json`);

const textOfFile = new Map<string, string>(
  readJson('assets/speech/manifest.json').clips.map(({ file, text }) => [path.parse(file).name, text]),
);

/** A clip's text, or a sound's file name. */
export function clipAt(url: string): string {
  const [name] = path.basename(url).split('.');
  return textOfFile.get(name) ?? name;
}

export type { Point };

/** The shorter of the two times for which the app ignores a second tap. */
const SHIELD_MS = 500;

export class App extends Driver {
  private isClockFaked = false;

  /** The page's clock still runs, but can be moved on, and is moved past each shield that would be waited for. */
  async fakeClock(time?: Date): Promise<void> {
    await this.page.clock.install({ time });
    this.isClockFaked = true;
  }

  override async unshielded(): Promise<void> {
    if (!this.isClockFaked) return super.unshielded();
    while (!(await this.page.evaluate(isUnshielded))) await this.page.clock.fastForward(SHIELD_MS);
  }

  /** What has been played since the page loaded: a clip's text, or a sound's file name. */
  async heard(moment: 'played' | 'ended' = 'played'): Promise<string[]> {
    const urls: string[] = await this.page.evaluate(`window.${moment}`);
    return urls.map(clipAt);
  }

  /** From now on, and after a reload, every clip ends after `ms` of the page's clock, real or faked. */
  async shortenClips(ms = 20): Promise<void> {
    await this.page.addInitScript(`window.clipMs = ${ms}`);
    await this.page.evaluate(`window.clipMs = ${ms}`);
  }
}

/** Every journey fails on a console error, an uncaught error, or a request to another origin. */
export const test = base.extend<{ app: App; faults: string[] }>({
  faults: [
    async ({ context }, provide) => {
      const faults: string[] = [];
      context.on('console', (message) => message.type() === 'error' && faults.push(`console: ${message.text()}`));
      context.on('weberror', (error) => faults.push(`uncaught: ${error.error().stack}`));
      context.on('request', (request) => {
        const url = new URL(request.url());
        const home =
          request.serviceWorker()?.url() ?? (request.isNavigationRequest() ? url.href : request.frame().url());
        const isOurs = url.hostname === '127.0.0.1' && url.origin === new URL(home).origin;
        if (url.protocol.startsWith('http') && !isOurs) faults.push(`request: ${url}`);
      });
      await provide(faults);
      expect(faults).toEqual([]);
    },
    { auto: true },
  ],
  app: async ({ page }, provide) => {
    await page.addInitScript(LISTENER);
    await provide(new App(page));
  },
});

export { expect };
