import type { Locator } from '@playwright/test';
import type { App } from './app';

/** Stops a faked clock, so that what follows happens in an instant however busy the machine is. */
export async function stopClock({ page }: App) {
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
}

/** Two real taps a few points and 300 ms apart. It needs a faked clock. */
export async function doubleTap(app: App, target: Locator) {
  await target.tap({ trial: true });
  const { x, y } = await app.centre(target);
  await stopClock(app);
  await app.page.touchscreen.tap(x, y);
  await app.page.clock.runFor(300);
  await app.page.touchscreen.tap(x + 6, y - 6);
  await app.page.clock.resume();
}
