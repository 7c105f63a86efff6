import { piecesOf } from '../../../src/arabic/rude';
import { guideOf } from '../../../src/content/guides';
import { PATH } from '../../../src/content/letterPath';
import { LETTERS } from '../../../src/contracts/letter';
import type { Step } from '../../../src/contracts/today';
import { optionNamed } from './answers';
import { expect, type App } from './app';
import { saved } from './storage';

export const SOON = { intervals: [20, 50, 100] };
const GLYPHS = new Map(Object.values(PATH.letters).map(({ nameAr, glyph }) => [nameAr, glyph]));
/** Past a right answer's pause, a part's greeting or a shield. */
const PAUSE_MS = 1200;

export const savedLesson = (app: App) => saved(app.page, 'today');

/** Cuts the lesson that has just been opened down to some of its parts, and launches again. */
export async function keepParts({ page }: App, parts: Step['part'][]) {
  await expect.poll(async () => (await saved(page, 'today')).at, SOON).toBe(0);
  await page.evaluate((kept) => {
    const key = Object.keys(localStorage).find((each) => each.includes('today:'))!;
    const stored = JSON.parse(localStorage[key]);
    stored.data.steps = stored.data.steps.filter(({ part }) => kept.includes(part));
    localStorage[key] = JSON.stringify(stored);
  }, parts);
  await page.reload();
}

async function nameHeard(app: App, names: string[]): Promise<string> {
  let name = '';
  const lastHeard = async () => {
    const clip = (await app.heard()).at(-1)!;
    // عَيْن is both a word and a letter.
    return (name = names.includes(clip) ? clip : (GLYPHS.get(clip) ?? clip));
  };
  await expect.poll(lastHeard, SOON).toMatch(new RegExp(`^(${names.join('|')})$`));
  return name;
}

/** What to tap, in order. A question that is asked aloud is answered by its clip alone. */
async function rightNames(app: App, task, names: string[]): Promise<string[]> {
  const holding = (has) => [names.find((name) => has(name.normalize('NFD'), LETTERS[task.letterId]))!];
  switch (task.type) {
    case 'read':
      return [PATH.itemOf(task.itemId).wordAr];
    case 'build':
      return piecesOf(PATH.itemOf(task.itemId).wordAr).map(({ written }) => written);
    case 'first-sound':
      return holding((name, letter) => name.startsWith(letter));
    case 'find':
    case 'gap':
      return holding((name, letter) => name.includes(letter));
    default:
      return [await nameHeard(app, names)];
  }
}

async function trace(app: App, { letterId, form }) {
  const { x, y, width } = (await app.id('board-canvas').boundingBox())!;
  for (const stroke of guideOf(letterId, form).strokes) {
    const sparse = stroke.filter((_, at) => at % 3 === 0 || at === stroke.length - 1);
    await app.touch(sparse.map((point) => ({ x: x + point.x * width, y: y + point.y * width })));
  }
  await app.tap('board-done');
}

interface Playing {
  /** Words to get wrong at the first tap, each time they are asked. */
  misses?: string[];
  /** Stops as this step is shown. */
  until?: (step: Step, at: number) => boolean;
  /** Called as each step is shown. */
  onStep?: (step: Step, at: number) => Promise<unknown>;
}

async function playStep(app: App, { task }: Step, at: number, misses: string[]) {
  if (task.type === 'trace') await trace(app, task);
  const names = await app.id('option').evaluateAll((tiles) => tiles.map((tile) => tile.getAttribute('aria-label')!));
  const right = names.length ? await rightNames(app, task, names) : [];
  const wrong = misses.includes(right[0]) ? [names.find((name) => name !== right[0])!] : [];
  for (const name of [...wrong, ...right]) await optionNamed(app, name).tap();
  const hasEnded = async () => (await savedLesson(app)).at > at;
  const moveOn = async () => {
    if (names.length) return app.page.clock.fastForward(PAUSE_MS).then(hasEnded);
    if (await hasEnded()) return true;
    // The arrow beckons, and a tap that is not forced would wait for it to stop.
    if (await app.id('today-next').count()) await (await app.reach('today-next')).tap({ force: true });
    else await app.page.clock.fastForward(PAUSE_MS);
    return false;
  };
  await expect.poll(moveOn, { ...SOON, timeout: 60_000 }).toBe(true);
}

/** Plays the open lesson to its goodbye, and gives its steps. It needs a faked clock that runs. */
export async function playToday(app: App, { misses = [], until, onStep }: Playing = {}): Promise<Step[]> {
  await app.shortenClips();
  await app.id('today-progress').waitFor();
  for (;;) {
    await expect
      .poll(() => app.page.clock.fastForward(PAUSE_MS).then(() => app.id('today-intro').count()), SOON)
      .toBe(0);
    const { steps, at } = await savedLesson(app);
    if (at === steps.length || until?.(steps[at], at)) return steps;
    await onStep?.(steps[at], at);
    await playStep(app, steps[at], at, misses);
  }
}
