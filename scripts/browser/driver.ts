import type { Locator, Page } from '@playwright/test';
import { readNumber } from '../../src/arabic/numberWords';

export type Point = { x: number; y: number };

/** Whether rows, and no blank that stands in for rows, fill a list's view. It runs in the page. */
function isFilled(list: Element | null): boolean {
  const view = list!.getBoundingClientRect();
  return [...list!.firstElementChild!.children].every((row) => {
    const { top, bottom } = row.getBoundingClientRect();
    return row.childElementCount > 0 || bottom <= view.top + 1 || top >= view.bottom - 1;
  });
}

/** Whether a view is there, and under the shield. If it is not there, the list is scrolled on. It runs in the page. */
function lookFor(testId: string): 'clear' | 'shielded' | false {
  const [target, list] = [testId, 'list'].map((id) =>
    [...document.querySelectorAll(`[data-testid="${id}"]`)].find((view) => view.checkVisibility()),
  );
  if (target) {
    const { x, y, width, height } = target.getBoundingClientRect();
    const onTop = document.elementFromPoint(x + width / 2, y + height / 2);
    return onTop?.matches('[data-testid=tap-shield]') ? 'shielded' : 'clear';
  }
  if (!list) return false;
  const atEnd = list.scrollTop + list.clientHeight >= list.scrollHeight - 1;
  list.scrollTop = atEnd ? 0 : list.scrollTop + list.clientHeight;
  return false;
}

/** It runs in the page. */
export function isUnshielded(): boolean {
  return [...document.querySelectorAll<HTMLElement>('[data-testid=tap-shield]')].every((view) => !view.offsetHeight);
}

/** The app as a finger meets it. */
export class Driver {
  constructor(readonly page: Page) {}

  /** Screens under the top one stay in the page, hidden. */
  id(testId: string | RegExp): Locator {
    return this.page.getByTestId(testId).filter({ visible: true });
  }

  async tap(...testIds: string[]): Promise<void> {
    for (const testId of testIds) await (await this.reach(testId)).tap();
  }

  /** Waits until a test id can be touched, scrolling the screen's list for as long as its row is not mounted. */
  async reach(testId: string): Promise<Locator> {
    const standing = await this.page.waitForFunction(lookFor, testId, { polling: 100 }).catch((cause: unknown) => {
      throw new Error(`"${testId}" did not appear`, { cause });
    });
    if ((await standing.jsonValue()) === 'shielded') await this.unshielded();
    return this.id(testId);
  }

  /** Scrolls through the screen's list, and gives the text or an attribute of all that match, by test id. */
  async listed(testId: RegExp, attribute?: string): Promise<Record<string, string | null>> {
    const found: Record<string, string | null> = {};
    const rows = this.id('list').getByTestId(testId);
    const { height, end } = await this.id('list').evaluate((list) => ({
      height: list.clientHeight,
      end: list.scrollHeight,
    }));
    for (let top = 0; top < end; top += height) {
      await this.id('list').evaluate((list, offset) => void (list.scrollTop = offset), top);
      await this.page.waitForFunction(isFilled, await this.id('list').elementHandle());
      const read = (views: HTMLElement[], name?: string): (string | null | undefined)[][] =>
        views.map((view) => [view.dataset.testid, name ? view.getAttribute(name) : view.innerText]);
      Object.assign(found, Object.fromEntries(await rows.evaluateAll(read, attribute)));
    }
    return found;
  }

  /** Waits until a touch anywhere counts. A locator's `tap` waits by itself; a touch at a point does not. */
  async unshielded(): Promise<void> {
    await this.page.waitForFunction(isUnshielded, null, { polling: 20 });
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

  /** Real touch events along a path: one finger down, moved, and lifted. Meanwhile a thumb may rest on the glass. */
  async touch(points: Point[], pauseMs = 0, thumb?: Point): Promise<void> {
    await this.unshielded();
    const session = await this.page.context().newCDPSession(this.page);
    const send = (type: 'touchStart' | 'touchMove' | 'touchEnd', touchPoints: Point[]): Promise<unknown> =>
      session.send('Input.dispatchTouchEvent', { type, touchPoints });
    const resting = thumb ? [{ ...thumb, id: 1 }] : [];
    const path = points.map((point) => ({ ...point, id: 0 }));
    if (thumb) await send('touchStart', resting);
    for (const [index, point] of path.entries()) {
      await send(index ? 'touchMove' : 'touchStart', [...resting, point]);
      if (pauseMs) await this.page.waitForTimeout(pauseMs);
    }
    if (thumb) await send('touchEnd', path.slice(-1));
    await send('touchEnd', []);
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
    await this.slide(await this.centre(from), await this.centre(to), 5);
  }
}
