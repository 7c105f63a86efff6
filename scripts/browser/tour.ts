import type { Locator } from '@playwright/test';
import type { Driver } from './driver';

export interface Stop {
  name: string;
  /** The test ids to tap, from Home. */
  path: string[];
  /** A test id, or the start of one, that only this screen shows. */
  shows: string;
}

const PASS_GATE = 'right answer';
const PARENT = ['home-gear', PASS_GATE];
export const GAMES = ['balloons', 'ball', 'cannon', 'kitchen', 'body'];

/** Every screen past Home. The journeys, the screenshots and the benchmark all walk this list. */
export const TOUR: Stop[] = (
  [
    ['topics', ['home-topics'], 'ring-'],
    ['cards', ['home-topics', 'topic-animals'], 'card-word'],
    ['letter-card', ['home-topics', 'topic-alphabet'], 'card-word'],
    ['overview', ['home-topics', 'topic-animals', 'card-overview'], 'overview-'],
    ['quiz', ['home-topics', 'topic-animals', 'card-overview', 'overview-exercise'], 'option'],
    ['foundation', ['home-foundation'], 'level-1'],
    ['lessons', ['home-foundation', 'level-1'], 'lesson-letter-'],
    ['lesson', ['home-foundation', 'level-1', 'lesson-letter-baa'], 'slide-text'],
    ['manners', ['home-manners'], 'lesson-manners-'],
    ['ablution', ['home-islam', 'lesson-islam-ablution'], 'slide-text'],
    ['exercises', ['home-exercises'], 'exercise-missing'],
    ['missing-letter', ['home-exercises', 'exercise-missing-letter'], 'option'],
    ['build-word', ['home-exercises', 'exercise-build-words'], 'option'],
    ['board-letters', ['home-board'], 'letter-'],
    ['board-forms', ['home-board', 'letter-ب'], 'form-'],
    ['board', ['home-board', 'letter-ب', 'form-isolated'], 'board-canvas'],
    ['games', ['home-games'], 'game-balloons'],
    ...GAMES.map((game) => [game, ['home-games', `game-${game}`], 'game-field']),
    ['gate', ['home-gear'], 'gate-question'],
    ['parent', PARENT, 'parent-area'],
    ['report', [...PARENT, 'parent-topics'], 'report-'],
    ['known-words', [...PARENT, 'parent-known'], 'report'],
    ['edit-profile', [...PARENT, 'profile-edit'], 'profile-name'],
    ['confirm', [...PARENT, 'profile-delete'], 'confirm-code'],
    ['about', [...PARENT, 'parent-about'], 'licence'],
  ] as [string, string[], string][]
).map(([name, path, shows]) => ({ name, path, shows }));

/** Walks to just before a stop, and gives what is left to tap. */
export async function approach(app: Driver, { path }: Stop): Promise<Locator> {
  const targetOf = async (step: string): Promise<Locator> =>
    step === PASS_GATE ? app.gateChoice('rightly') : app.reach(step);
  for (const step of path.slice(0, -1)) await (await targetOf(step)).tap();
  return targetOf(path[path.length - 1]);
}

export async function returnHome(app: Driver): Promise<void> {
  if (await app.id('confirm-cancel').count()) await app.tap('confirm-cancel');
  while (!(await app.id('home-topics').count())) {
    await app.tap('back');
    await app.id(/^(back|home-topics)$/).waitFor();
  }
}
