import { numberInWords } from '../../../src/arabic/numberWords';
import { expect, type App } from './app';

export async function answerGate(app: App, answer: 'rightly' | 'wrongly') {
  await (await app.gateChoice(answer)).tap();
}

/** From Home. */
export async function openParentArea(app: App) {
  await app.tap('home-gear');
  await answerGate(app, 'rightly');
  await expect(app.id('parent-area')).toBeVisible();
}

/** Types the number that the open confirmation spells out, and confirms. */
export async function confirm(app: App) {
  const words = await app.id('confirm-words').innerText();
  const code = Array.from({ length: 1000 }, (_, number) => number).findLast(
    (number) => number % 100 > 20 && numberInWords(number) === words,
  );
  await app.id('confirm-code').fill(String(code));
  await app.tap('confirm-yes');
}
