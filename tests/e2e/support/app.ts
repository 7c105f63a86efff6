import fs from 'node:fs';
import path from 'node:path';
import { test as base, expect, type Locator, type Page } from '@playwright/test';

const readJson = (file: string) => JSON.parse(fs.readFileSync(path.resolve(__dirname, '../../..', file), 'utf8'));

/** The compiled content, such as `topics`, `topics/fruits`, `lessons` or `exercises`. */
export const content = (name: string) => readJson(`src/content/generated/${name}.json`);

const textOfFile = new Map<string, string>(
  readJson('assets/speech/manifest.json').clips.map(({ file, text }) => [path.parse(file).name, text]),
);

export type Point = { x: number; y: number };

/** The app as a finger meets it. */
export class App {
  constructor(readonly page: Page) {}

  /** Screens under the top one stay in the page, hidden. */
  id(testId: string | RegExp): Locator {
    return this.page.getByTestId(testId).filter({ visible: true });
  }

  async tap(...testIds: string[]) {
    for (const testId of testIds) await this.id(testId).tap();
  }

  async fillProfile(name: string, avatar: number) {
    await this.id('profile-name').fill(name);
    await this.tap(`avatar-${avatar}`, 'profile-save');
  }

  /** From a fresh install to Home. */
  async startAs(name = 'Sami', avatar = 3) {
    await this.page.goto('./');
    await this.tap('welcome-start');
    await this.fillProfile(name, avatar);
    await this.tap('profile-tile');
    await expect(this.id('home-topics')).toBeVisible();
  }

  async centre(target: Locator): Promise<Point> {
    const { x, y, width, height } = (await target.boundingBox())!;
    return { x: x + width / 2, y: y + height / 2 };
  }

  /** Real touch events along a path: one finger down, moved, and lifted. */
  async touch(points: Point[], pauseMs = 0) {
    const session = await this.page.context().newCDPSession(this.page);
    for (const [index, point] of points.entries()) {
      await session.send('Input.dispatchTouchEvent', {
        type: index ? 'touchMove' : 'touchStart',
        touchPoints: [point],
      });
      if (pauseMs) await this.page.waitForTimeout(pauseMs);
    }
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    await session.detach();
  }

  async slide(from: Point, to: Point, steps = 10) {
    const along = (step: number) => ({
      x: from.x + ((to.x - from.x) * step) / steps,
      y: from.y + ((to.y - from.y) * step) / steps,
    });
    await this.touch(Array.from({ length: steps + 1 }, (_, step) => along(step)));
  }

  async drag(from: Locator, to: Locator) {
    await this.slide(await this.centre(from), await this.centre(to), 20);
  }

  /** What has been played since the page loaded: a clip's text, or a sound's file name. */
  async heard(): Promise<string[]> {
    const urls: string[] = await this.page.evaluate('window.played');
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
      const play = HTMLMediaElement.prototype.play;
      HTMLMediaElement.prototype.play = function () {
        window.played.push(this.src);
        return play.call(this);
      };
    `);
    await provide(new App(page));
  },
});

export { expect };
