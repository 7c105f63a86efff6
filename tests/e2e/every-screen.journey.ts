import { widthInEms } from '../../src/arabic/width';
import type { Step, Task } from '../../src/contracts/today';
import { dayOf } from '../../src/rules/days';
import { TOUR, approach, returnHome, stops, type Stop } from '../../scripts/browser/tour';
import { writeBackup } from '../../src/storage/backup/backupText';
import { emptyProgress } from '../../src/storage/recordKinds';
import { sami } from '../support/format1';
import { format2 } from '../support/format2';
import { content, expect, test, type App } from './support/app';
import { expectAccessible, inspect } from './support/inspect';
import { answerGate, confirm, openParentArea } from './support/parent';
import { launchWith, seed } from './support/storage';
import { SOON, playToday } from './support/today';

const longest = (entries, textOf) =>
  entries.reduce((a, b) => (widthInEms(textOf(b) ?? '') > widthInEms(textOf(a) ?? '') ? b : a));
const cards = content('topics').flatMap(({ id: topicId, itemIds }) =>
  content(`topics/${topicId}`).map((item, index) => {
    const steps = itemIds.length < 12 ? Array(index).fill('card-next') : ['card-overview', `overview-${item.id}`];
    return { ...item, path: ['home-topics', `topic-${topicId}`, ...steps] };
  }),
);

/** With no `slide`, to the lesson's summary. */
function pathToLesson(lessonId: string, slide?: number): string[] {
  const { level, slides } = content('lessons').find(({ id }) => id === lessonId);
  return ['home-foundation', `level-${level}`, `lesson-${lessonId}`, ...slides.slice(0, slide).fill('slide-next')];
}

/** The content that is hardest to fit. */
const TIGHTEST = [
  ...stops('activity', [
    ['longest-word', longest(cards, ({ wordAr }) => wordAr).path, 'card-word'],
    ['longest-sentence', longest(cards, ({ sentenceAr }) => sentenceAr).path, 'card-sentence'],
    ['two-names', longest(cards, ({ alsoAr, sentenceAr }) => alsoAr && sentenceAr).path, 'card-sentence'],
    ['last-letter', cards.findLast(({ letter }) => letter).path, 'card-exercise'],
    ['last-number', cards.findLast(({ number }) => number).path, 'card-exercise'],
    ['preposition', cards.find(({ motion }) => motion).path, 'card-word'],
    ['letter-forms', pathToLesson('letter-ain', 1), 'letter-forms'],
    ['longest-slide', pathToLesson('spelling-soft-alif', 2), 'slide-text'],
    ['summary', pathToLesson('spelling-tanween'), 'lesson-summary'],
    ['punctuation', [...pathToLesson('spelling-punctuation'), 'exercise-spelling-punctuation-inside'], 'option'],
    ['build-sentence', [...pathToLesson('first-sentences'), 'exercise-first-sentences-build'], 'option'],
    ['madd-types', ['home-exercises', 'exercise-madd-types'], 'option'],
    ['shared-letter', ['home-exercises', 'exercise-shared-letter'], 'option'],
    ['letter-order', ['home-exercises', 'exercise-letter-order'], 'option'],
  ]),
  ...stops('menu', [
    ['worded-overview', ['home-topics', 'topic-hijri-months', 'card-overview'], 'overview-'],
    ['longest-titles', ['home-foundation', 'level-3'], 'lesson-spelling-'],
  ]),
];

// Nothing is then on its way to its place.
test.use({ contextOptions: { reducedMotion: 'reduce' } });
test.beforeEach(({ app }) => app.fakeClock());

/** Waits for a screen that the tour can't reach by taps alone, and checks it as the tour's are. */
async function check(app: App, name: string, shows: string, kind: Stop['kind'] = 'adult') {
  await app.id(shows).first().waitFor();
  await inspect(app, name, kind);
  await expectAccessible(app, name);
}

test('screens of the first launch fit every size, and are accessible', async ({ app, page }) => {
  await page.goto('./');
  await check(app, 'welcome', 'welcome-start', 'activity');
  await app.tap('welcome-start');
  await check(app, 'new-profile', 'profile-name');
  await app.fillProfile('سَامِي', 3);
  await check(app, 'picker', 'profile-tile', 'menu');
  await app.tap('profile-tile');
  await check(app, 'home', 'home-topics', 'menu');
});

test('so do the screens that mend damaged data', async ({ app, page }) => {
  const damaged = ['profiles', 'profilesCopy', `seen:${sami.id}`].map((key) => [`hurufi:${key}`, '['] as const);
  await seed(page, new Map([...format2, ...damaged]));
  await check(app, 'recovery', 'recovery-repair');
  await app.tap('recovery-repair');
  await answerGate(app, 'rightly');
  await check(app, 'recovery-confirm', 'confirm-code');
  await confirm(app);
  await check(app, 'lost-names', 'child-name');
});

test('so do the screens that stop the app', async ({ app, page }) => {
  await launchWith(page);
  await app.id('home-topics').waitFor();
  await page.evaluate(() => {
    localStorage.setItem('hurufi:settings', '{"format":2,"data":{}}');
    new BroadcastChannel('hurufi-wa-kalimati').postMessage('claimed');
  });
  await check(app, 'stopped-elsewhere', 'continue-here');
  await app.tap('continue-here');
  await check(app, 'stopped-newer', 'stopped-newer');
});

test('so does the screen that follows a crash, which leads back to the first', async ({ app, page, faults }) => {
  await page.addInitScript(`{
    const create = document.createElement.bind(document);
    document.createElement = (tag) => create(tag === 'input' ? 'no such tag' : tag);
  }`);
  await page.goto('./');
  await app.tap('welcome-start');
  await check(app, 'crashed', 'crash-home');
  await app.tap('crash-home');
  await expect(app.id('welcome-start')).toBeVisible();
  expect(faults.splice(0)).toEqual([expect.stringContaining('no such tag')]);
});

test('the question before deleting a child shows its buttons on a phone held sideways', async ({ app, page }) => {
  await page.setViewportSize({ width: 844, height: 390 });
  await launchWith(page);
  await openParentArea(app);
  await app.tap('profile-delete');
  for (const id of ['confirm-code', 'confirm-yes', 'confirm-cancel'])
    await expect(app.id(id)).toBeInViewport({ ratio: 0.8 });
});

test('so do the dialogs that say what a parent has done', async ({ app, page }) => {
  await launchWith(page, [{ name: 'سَامِي' }]);
  await openParentArea(app);
  await app.tap('backup-restore');
  await app.id('backup-paste').fill(writeBackup([{ id: 'lina', avatar: 5, progress: emptyProgress }]));
  await check(app, 'restore-names', 'child-name');
  await app.id('child-name').fill('لِينَا');
  await app.tap('naming-save');
  await check(app, 'restored', 'done-ok');
  for (const action of ['reset', 'delete']) {
    await app.tap('done-ok', `profile-${action}`);
    await confirm(app);
    await check(app, `${action}-done`, 'done-ok');
    // A ring round the message would make it look like a field.
    await expect(app.id('done').locator(':focus')).toHaveCount(0);
  }
});

const EVERY_TASK: Record<Step['part'], Task[]> = {
  remember: [{ type: 'read', itemId: 'fish' }],
  newWords: [
    { type: 'card', itemId: 'apple' },
    { type: 'hear', itemId: 'apple' },
  ],
  letters: [
    { type: 'slides', lessonId: 'letter-meem', brief: true },
    { type: 'compare', letterId: 'baa', otherId: 'noon' },
    { type: 'name', letterId: 'meem' },
    { type: 'consonant', letterId: 'meem', vowel: 'i' },
    { type: 'vowel', letterId: 'jeem', vowel: 'ii' },
    { type: 'first-sound', letterId: 'meem' },
    { type: 'find', letterId: 'meem' },
    { type: 'gap', letterId: 'meem' },
    { type: 'stretch', letterId: 'laam', vowel: 'aa' },
    { type: 'blend', itemId: 'fish' },
    { type: 'build', itemId: 'fish' },
    { type: 'trace', letterId: 'meem', form: 'isolated' },
  ],
};

test("so does each kind of step in today's lesson", async ({ app, page }) => {
  test.slow();
  const steps = Object.entries(EVERY_TASK).flatMap(([part, tasks]) => tasks.map((task) => ({ part, task })));
  await launchWith(page, [{ today: { day: dayOf(new Date()), steps, at: 0 } }]);
  await app.tap('home-today');
  const onStep = async ({ task: { type } }: Step) => {
    await inspect(app, `today-${type}`, 'activity');
    if (['read', 'card', 'blend'].includes(type)) await expectAccessible(app, type);
    if (type !== 'blend' && type !== 'stretch') return;
    await expect.poll(() => page.clock.fastForward(5000).then(() => app.id('today-next').count()), SOON).toBe(1);
    await inspect(app, `today-${type}-joined`, 'activity');
  };
  await playToday(app, { onStep });
  await check(app, 'today-goodbye', 'today-done', 'activity');
});

// A launch costs more than a stop, so each test walks several.
const STOPS = [...TOUR, ...TIGHTEST];
const STOPS_A_WALK = 13;
for (let first = 0; first < STOPS.length; first += STOPS_A_WALK) {
  const walk = STOPS.slice(first, first + STOPS_A_WALK);
  test(`the screens from ${walk[0].name} to ${walk.at(-1)!.name} fit every size`, async ({ app }) => {
    test.slow();
    await launchWith(app.page, [{ name: 'سَامِي' }]);
    for (const stop of walk) {
      await (await approach(app, stop)).tap();
      await app
        .id(new RegExp(`^${stop.shows}`))
        .first()
        .waitFor();
      await inspect(app, stop.name, stop.kind);
      if (TOUR.includes(stop) || stop.name === 'summary') await expectAccessible(app, stop.name);
      await returnHome(app);
    }
  });
}
