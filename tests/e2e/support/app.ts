import fs from 'node:fs';
import path from 'node:path';
import { test as base, expect } from '@playwright/test';
import { Driver, type Point } from '../../../scripts/browser/driver';

const readJson = (file: string) => JSON.parse(fs.readFileSync(path.resolve(__dirname, '../../..', file), 'utf8'));

/** The compiled content, such as `topics`, `topics/fruits`, `lessons` or `exercises`. */
export const content = (name: string) => readJson(`src/content/generated/${name}.json`);

const textOfFile = new Map<string, string>(
  readJson('assets/speech/manifest.json').clips.map(({ file, text }) => [path.parse(file).name, text]),
);

export type { Point };

export class App extends Driver {
  /** What has been played since the page loaded: a clip's text, or a sound's file name. */
  async heard(moment: 'played' | 'ended' = 'played'): Promise<string[]> {
    const urls: string[] = await this.page.evaluate(`window.${moment}`);
    return urls.map((url) => path.basename(url).split('.')[0]).map((name) => textOfFile.get(name) ?? name);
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
    await page.addInitScript(`
      window.played = [];
      window.ended = [];
      const play = HTMLMediaElement.prototype.play;
      HTMLMediaElement.prototype.play = function () {
        const { src } = this;
        window.played.push(src);
        this.addEventListener('pause', () => this.ended && window.ended.push(src));
        return play.call(this);
      };
    `);
    await provide(new App(page));
  },
});

export { expect };
