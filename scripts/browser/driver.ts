import type { Locator, Page } from '@playwright/test';
import { readNumber } from '../../src/arabic/numberWords';

export type Point = { x: number; y: number };

/** The app as a finger meets it. */
export class Driver {
  constructor(readonly page: Page) {}

  /** Screens under the top one stay in the page, hidden. */
  id(testId: string | RegExp): Locator {
    return this.page.getByTestId(testId).filter({ visible: true });
  }

  async tap(...testIds: string[]): Promise<void> {
    for (const testId of testIds) await this.id(testId).tap();
  }

  async fillProfile(name: string, avatar: number): Promise<void> {
    await this.id('profile-name').fill(name);
    await this.tap(`avatar-${avatar}`, 'profile-save');
  }

  /** From a fresh install to Home. */
  async startAs(name = 'Sami', avatar = 3, url = './'): Promise<void> {
    await this.page.goto(url);
    await this.tap('welcome-start');
    await this.fillProfile(name, avatar);
    await this.tap('profile-tile');
    await this.id('home-topics').waitFor();
  }

  async gateChoice(answer: 'rightly' | 'wrongly'): Promise<Locator> {
    const [a, b] = (await this.id('gate-question').innerText()).split('×').map(readNumber);
    const choices = (await this.id('gate-choice').allInnerTexts()).map(readNumber);
    return this.id('gate-choice').nth(choices.findIndex((choice) => (choice === a * b) === (answer === 'rightly')));
  }

  async centre(target: Locator): Promise<Point> {
    const { x, y, width, height } = (await target.boundingBox())!;
    return { x: x + width / 2, y: y + height / 2 };
  }

  /** Real touch events along a path: one finger down, moved, and lifted. */
  async touch(points: Point[], pauseMs = 0): Promise<void> {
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

  async slide(from: Point, to: Point, steps = 10): Promise<void> {
    const along = (step: number): Point => ({
      x: from.x + ((to.x - from.x) * step) / steps,
      y: from.y + ((to.y - from.y) * step) / steps,
    });
    await this.touch(Array.from({ length: steps + 1 }, (_, step) => along(step)));
  }

  /** The next card lies to the left, so the finger moves right. */
  async swipeToNext(): Promise<void> {
    await this.slide({ x: 50, y: 380 }, { x: 350, y: 380 });
  }

  async drag(from: Locator, to: Locator): Promise<void> {
    await this.slide(await this.centre(from), await this.centre(to), 20);
  }
}
