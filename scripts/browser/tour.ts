import type { Locator } from '@playwright/test';
import type { Driver } from './driver';

export interface Stop {
  name: string;
  /** The test ids to tap, from Home. */
  path: string[];
  /** A test id, or the start of one, that only this screen shows. */
  shows: string;
  /** A child's activity shows everything at once; her menus may scroll; an adult's screens teach nothing. */
  kind: 'activity' | 'menu' | 'adult';
}

const PASS_GATE = 'right answer';
const PARENT = ['home-gear', PASS_GATE];
const BAA_SUMMARY = ['home-foundation', 'level-1', 'lesson-letter-baa', ...Array<string>(4).fill('slide-next')];
export const GAMES = ['balloons', 'ball', 'cannon', 'kitchen', 'body'];

export function stops(kind: Stop['kind'], rows: [name: string, path: string[], shows: string][]): Stop[] {
  return rows.map(([name, path, shows]) => ({ name, path, shows, kind }));
}

/** Every screen past Home. The journeys, the screenshots and the benchmark all walk this list. */
export const TOUR: Stop[] = [
  ...stops('menu', [
    ['topics', ['home-topics'], 'ring-'],
    ['album', ['home-stars'], 'album'],
    ['overview', ['home-topics', 'topic-animals', 'card-overview'], 'overview-'],
    ['foundation', ['home-foundation'], 'level-1'],
    ['lessons', ['home-foundation', 'level-1'], 'lesson-letter-'],
    ['manners', ['home-manners'], 'lesson-manners-'],
    ['exercises', ['home-exercises'], 'exercise-missing'],
    ['board-letters', ['home-board'], 'letter-'],
    ['board-forms', ['home-board', 'letter-ب'], 'form-'],
    ['games', ['home-games'], 'game-balloons'],
  ]),
  ...stops('activity', [
    ['today', ['home-today'], 'today-next'],
    ['cards', ['home-topics', 'topic-animals'], 'card-word'],
    ['letter-card', ['home-topics', 'topic-alphabet'], 'card-word'],
    ['quiz', ['home-topics', 'topic-animals', 'card-overview', 'overview-exercise'], 'option'],
    ['lesson', ['home-foundation', 'level-1', 'lesson-letter-baa'], 'slide-text'],
    ['letter-summary', BAA_SUMMARY, 'lesson-quiz'],
    ['letter-quiz', [...BAA_SUMMARY, 'lesson-quiz'], 'option'],
    ['ablution', ['home-islam', 'lesson-islam-ablution'], 'slide-text'],
    ['missing-letter', ['home-exercises', 'exercise-missing-letter'], 'option'],
    ['build-word', ['home-exercises', 'exercise-build-words'], 'option'],
    ['board', ['home-board', 'letter-ب', 'form-isolated'], 'board-canvas'],
  ]),
  ...stops(
    'activity',
    GAMES.map((game) => [game, ['home-games', `game-${game}`], 'game-field']),
  ),
  ...stops('adult', [
    ['gate', ['home-gear'], 'gate-question'],
    ['parent', PARENT, 'parent-area'],
    ['report', [...PARENT, 'parent-topics'], 'report-'],
    ['known-words', [...PARENT, 'parent-known'], 'report'],
    ['known-letters', [...PARENT, 'parent-knownLetters'], 'report-'],
    ['restore', [...PARENT, 'backup-restore'], 'backup-pick'],
    ['edit-profile', [...PARENT, 'profile-edit'], 'profile-name'],
    ['confirm', [...PARENT, 'profile-delete'], 'confirm-code'],
    ['about', [...PARENT, 'parent-about'], 'licence'],
  ]),
];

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
