import fc from 'fast-check';
import type { Progress, Stars } from '../../src/contracts/records';
import { starTotal } from '../../src/rules/stars';
import { addProfile, chooseChild, deleteProfile, resetProgress } from '../../src/state/profiles';
import * as play from '../../src/state/progress';
import { persistence, openSavedData, repairDamaged } from '../../src/state/savedData';
import { progressOf, useSaved } from '../../src/state/store';
import { keyOf, ownerOf, spareKeyOf } from '../../src/storage/keys';
import { childGroups } from '../../src/storage/recordKinds';
import { OTHER_APPS } from '../support/otherApps';
import { createUnreliableStore, FATES, type Fate } from '../support/unreliableStore';

const HISTORIES = Number(process.env.HISTORIES ?? 150);

/** The model keeps each group as one number per entry, worked out apart from the app's rules. */
type Tally = Record<string, number>;
type Kind = Exclude<keyof Progress, 'days' | 'today'>;

const tally = <Value>(group: Partial<Record<string, Value>>, read: (value: Value) => number): Tally =>
  Object.fromEntries(Object.entries(group).map(([id, value]) => [id, read(value!)]));
const higher = (before: Tally, id: string, value: number) => ({ ...before, [id]: Math.max(before[id] ?? 0, value) });
const sum = (values: number[]) => values.reduce((a, b) => a + b, 0);

interface Activity {
  /** Plays in the app, and gives the group as it should now be. `level` is from 0 to 3. */
  play(before: Tally, id: string, level: number, childId: string): Tally;
  read(progress: Progress): Tally;
}

const activities: Record<Kind, Activity> = {
  seen: {
    play: (before, id) => (play.markSeen(id), { ...before, [id]: 1 }),
    read: ({ seen }) => tally(seen, () => 1),
  },
  celebrated: {
    play: (before, id) => (play.markCelebrated(id), { ...before, [id]: 1 }),
    read: ({ celebrated }) => tally(celebrated, () => 1),
  },
  memory: {
    play(before, id, level) {
      const record = { step: level, run: 0, due: 1, askedOn: 0 };
      play.changeProgress('memory', (memory) => ({ ...memory, [`${id}:read`]: record }));
      return { ...before, [`${id}:read`]: level };
    },
    read: ({ memory }) =>
      tally(Object.fromEntries(Object.entries(memory).filter(([id]) => id.endsWith(':read'))), ({ step }) => step),
  },
  places: {
    play: (before, id, level) => (play.keepPlace(id, String(level)), { ...before, [id]: level }),
    read: ({ places }) => tally(places, Number),
  },
  path: {
    play: (before, id) => (play.passStop(id), { ...before, [id]: 1 }),
    read: ({ path }) => tally(path, () => 1),
  },
  lessons: {
    play(before, id, level) {
      if (level === 3) play.finishLesson(id);
      else play.recordSlide(id, level);
      return higher(before, id, level === 3 ? 2 : 1);
    },
    read: ({ lessons }) => tally(lessons, ({ state }) => (state === 'done' ? 2 : 1)),
  },
  exercises: {
    play: (before, id, level) => (play.recordExercise(id, [3, 4, 7, 9][level], 10), higher(before, id, level)),
    read: ({ exercises }) => tally(exercises, ({ bestStars }) => bestStars),
  },
  traces: {
    play: (before, id, level) => (play.recordTrace(id, 'final', level as Stars), higher(before, `${id}:final`, level)),
    read: ({ traces }) => tally(traces, Number),
  },
  games: {
    play: (before, _id, level) => (play.recordGame('ball', [2, 3, 6, 10][level]), higher(before, 'ball', level)),
    read: ({ games }) => tally(games, (hits: number) => [2, 3, 6, 10].indexOf(hits)),
  },
  minutes: {
    play: ({ total = 0 }, _id, level, childId) => (play.addMinutes(childId, level + 1), { total: total + level + 1 }),
    read: ({ minutes }): Tally => (minutes ? { total: minutes } : {}),
  },
};
const kinds = Object.keys(activities) as Kind[];

const DAMAGE = '{"format":1,"da';
const LISTS = [keyOf({ kind: 'profiles' }), keyOf({ kind: 'profilesCopy' })];

const actions = {
  ...{ play: 14, answer: 10, answerAll: 2, acknowledge: 3, add: 2, reset: 1, delete: 1, restart: 2 },
  ...{ damage: 1, repair: 1, loseLists: 1 },
};
const step = fc.record({
  action: fc.constantFrom(...Object.entries(actions).flatMap(([action, weight]) => Array<string>(weight).fill(action))),
  child: fc.nat(5),
  kind: fc.constantFrom(...kinds),
  id: fc.constantFrom('a', 'b', 'c'),
  level: fc.nat(3),
  fate: fc.constantFrom<Fate>('lands', 'lands', ...FATES),
});
type Step = typeof step extends fc.Arbitrary<infer Value> ? Value : never;

async function live(steps: Step[]): Promise<void> {
  const disk = createUnreliableStore(OTHER_APPS);
  /** Every value that each group has held since it was last acknowledged. A restart may show any, and no other. */
  const versions = new Map<string, Tally[]>();
  const versionsOf = (key: string) => versions.get(key) ?? versions.set(key, [{}]).get(key)!;
  const children = () => useSaved.getState().profiles.map(({ id }) => id);
  const list = (): Tally => Object.fromEntries(children().map((id) => [id, 1]));
  let born = 0;

  function add(): void {
    addProfile({ name: `child ${born++}`, avatar: 0 });
    versionsOf('list').push(list());
  }

  function acknowledge(): void {
    const latest = [...versions.values()].map((held) => [held, held.at(-1)!] as const);
    void persistence()
      .flush()
      .then((saved) => {
        if (saved) latest.forEach(([held, version]) => held.splice(0, held.indexOf(version)));
      });
  }

  function expectKept(key: string, found: Tally): void {
    expect(versionsOf(key)).toContainEqual(found);
    versions.set(key, [found]);
  }

  async function relaunch(fate: Fate): Promise<void> {
    persistence().close();
    disk.cutOff(fate);
    await openSavedData(disk.store);
    await persistence().load(children().flatMap(childGroups));
    await persistence().tidy();
  }

  /** Leaves no write under way, and no key of a deleted child. */
  async function settle(): Promise<void> {
    await restart('lands');
    await disk.answerAll();
  }

  async function damage(kind: Kind, childId: string): Promise<void> {
    const group = { kind, childId };
    if (!children().includes(childId) || disk.values.has(spareKeyOf(group))) return;
    disk.values.set(keyOf(group), DAMAGE);
    versions.set(`${kind}:${childId}`, [{}]);
    await restart('lands');
  }

  /** Each list is damaged or removed, by a bit of `ways`. Only a child with nothing stored may be lost. */
  async function loseLists(ways: number): Promise<void> {
    const owners = new Set([...disk.values.keys()].flatMap((key) => ownerOf(key) ?? []));
    LISTS.forEach((key, bit) => (ways & (1 << bit) ? disk.values.delete(key) : disk.values.set(key, DAMAGE)));
    await relaunch('lands');
    await disk.answerAll();
    repairDamaged();
    await disk.answerAll();
    expect(new Set(children())).toEqual(owners);
    versions.set('list', [list()]);
    await restart('lands');
  }

  async function restart(fate: Fate): Promise<void> {
    await relaunch(fate);
    const damaged = children()
      .flatMap(childGroups)
      .filter((group) => disk.values.get(keyOf(group)) === DAMAGE);
    expect(useSaved.getState().faults).toEqual(damaged.map((group) => ({ ...group, cause: 'damaged' })));
    expectKept('list', list());
    for (const id of children()) {
      const progress = progressOf(useSaved.getState(), id);
      kinds.forEach((kind) => expectKept(`${kind}:${id}`, activities[kind].read(progress)));
      const earned = ['exercises', 'traces', 'games'].flatMap((kind) => Object.values(versionsOf(`${kind}:${id}`)[0]));
      expect(starTotal(progress)).toBe(sum(earned));
    }
  }

  await openSavedData(disk.store);
  while (born < 6) add();
  acknowledge();
  await disk.answerAll();

  for (const { action, child, kind, id, level, fate } of steps) {
    const childId = children()[child % children().length];
    if (action === 'answer') await disk.answer(fate);
    else if (action === 'answerAll') await disk.answerAll();
    else if (action === 'acknowledge') acknowledge();
    else if (action === 'restart') await restart(fate);
    else if (action === 'repair') repairDamaged();
    else if (action === 'loseLists') await settle().then(() => loseLists(level));
    else if (action === 'add' || !childId) add();
    else if (action === 'reset') {
      resetProgress(childId);
      kinds.forEach((each) => versionsOf(`${each}:${childId}`).push({}));
    } else if (action === 'delete') {
      deleteProfile(childId);
      play.addMinutes(childId, 1);
      versionsOf('list').push(list());
    } else {
      if (action === 'damage') await settle().then(() => damage(kind, childId));
      if (!children().includes(childId)) continue;
      await chooseChild(childId);
      const held = versionsOf(`${kind}:${childId}`);
      held.push(activities[kind].play(held.at(-1)!, id, level, childId));
    }
  }

  await restart('halfLands');
  await disk.answerAll();
  expect([...disk.values.keys()].map(ownerOf).filter((owner) => owner && !children().includes(owner))).toEqual([]);
  if (children().length > 0) expect(disk.values.get(LISTS[1])).toBe(disk.values.get(LISTS[0]));
  expect([...disk.values]).toEqual(expect.arrayContaining(OTHER_APPS));
}

it(
  `loses and invents nothing in ${HISTORIES} histories of damage and of rejected, late and cut-off writes`,
  () =>
    fc.assert(fc.asyncProperty(fc.array(step, { minLength: 20, maxLength: 120, size: 'max' }), live), {
      seed: 1,
      numRuns: HISTORIES,
    }),
  HISTORIES * 400,
);
