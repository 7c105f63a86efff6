import type { Locator } from '@playwright/test';
import { expect, type App, type Point } from './app';
import { openParentArea } from './parent';

/** From Home, back to Home. */
export async function chooseSettings(app: App, ...testIds: string[]) {
  await openParentArea(app);
  await app.tap(...testIds, 'back');
}

/** Needs the sound off, so that the target is written. */
export async function choicesAt(app: App, turn: number): Promise<{ right: Locator; wrong: Locator }> {
  await expect(app.id(`turn-${turn}`)).toBeVisible();
  const named = app.page.getByLabel(await app.id('prompt-target').innerText(), { exact: true });
  const rightId = await app
    .id(/^choice-/)
    .and(named)
    .first()
    .getAttribute('data-testid');
  return {
    right: app.id(rightId!).first(),
    wrong: app.page.locator(`[data-testid^="choice-"]:not([data-testid="${rightId}"])`).first(),
  };
}

/** A finger does not wait for a thing to stand still, as a locator's tap does. */
export async function poke(app: App, choice: Locator) {
  await app.unshielded();
  const { x, y } = await app.centre(choice);
  await app.page.touchscreen.tap(x, y);
}

export async function runOutOfTime(app: App) {
  await app.page.clock.fastForward(60_000);
  await expect(app.id('result-stars')).toBeVisible();
}

/** Sends real touches of several fingers. An end names those that lift, or none for all. */
export async function touchesOn(app: App) {
  await app.unshielded();
  const session = await app.page.context().newCDPSession(app.page);
  return (type: 'touchStart' | 'touchMove' | 'touchEnd', ...touchPoints: (Point & { id: number })[]) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
}
