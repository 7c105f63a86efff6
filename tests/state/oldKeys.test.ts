import { dayOf } from '../../src/rules/days';
import { chooseChild, resetProgress } from '../../src/state/profiles';
import { addMinutes, markSeen } from '../../src/state/progress';
import { loadTheRest, openSavedData, persistence } from '../../src/state/savedData';
import { changeSettings } from '../../src/state/settings';
import { useSaved } from '../../src/state/store';
import { emptyProgress } from '../../src/storage/recordKinds';
import { format1, lina, sami } from '../support/format1';
import { createMemoryStore, sizeOf } from '../support/memoryStore';
import { OTHER_APPS } from '../support/otherApps';
import { addChild, restart } from '../support/savedData';
import { FATES, createUnreliableStore } from '../support/unreliableStore';

const state = useSaved.getState;
const old = (key: string) => JSON.parse(new Map(format1).get(key)!).data;
const unchanged = (kinds: string[], suffix = '') => Object.fromEntries(kinds.map((kind) => [kind, old(kind + suffix)]));
const oldKeysIn = (values: Map<string, string>) => [...values.keys()].filter((key) => !key.startsWith('hurufi:'));
const askedOn = dayOf(new Date('2027-01-03T08:00:00.000Z'));

function expectWhole() {
  expect(state()).toEqual({
    ...useSaved.getInitialState(),
    ...unchanged(['profiles', 'profilesCopy', 'settings', 'gate', 'crashes']),
    status: 'ready',
    progress: {
      [lina.id]: { ...emptyProgress, ...unchanged(['seen', 'games'], `:${lina.id}`) },
      [sami.id]: {
        ...emptyProgress,
        ...unchanged(['seen', 'celebrated', 'lessons', 'exercises', 'games', 'minutes'], `:${sami.id}`),
        memory: {
          'apple:hear': { step: 2, run: 3, due: null, askedOn, everKnown: true },
          'banana:hear': { step: 0, run: 0, due: askedOn + 1, askedOn, missedOn: askedOn },
        },
        traces: { 'baa:isolated': 3, 'ain:medial': 1 },
      },
    },
  });
}

/** Launches on format 1, and lets this many of the move's calls through. */
async function moveFor(calls: number) {
  const disk = createUnreliableStore(format1);
  await openSavedData(disk.store);
  await loadTheRest();
  for (let call = 0; call < calls; call++) await disk.answer('lands');
  return disk;
}

async function launch(store) {
  await openSavedData(store);
  await restart(store);
  return store;
}

afterEach(() => persistence().close());

it('opens format 1 whole, and moves its keys only after the first screen', async () => {
  const store = createMemoryStore(format1);
  await openSavedData(store);
  await persistence().flush();
  expect(store.values).toEqual(new Map(format1));
  await restart(store);
  expectWhole();
  expect([oldKeysIn(store.values), store.values.size]).toEqual([[], format1.length]);
  await restart(store);
  expectWhole();
});

it.each(FATES)('opens whole when the move is cut off at any call, which %s', async (fate) => {
  const calls = 2 * format1.length;
  for (let made = 0; made < calls; made++) {
    const disk = await moveFor(made);
    expect(oldKeysIn(disk.values)).not.toEqual([]);
    await disk.answer(fate);
    const store = await launch(createMemoryStore(disk.values));
    expectWhole();
    expect(oldKeysIn(store.values)).toEqual([]);
  }
  expect(oldKeysIn((await moveFor(calls)).values)).toEqual([]);
});

it('opens whole and saves on where there is no room for a second copy, and moves once there is', async () => {
  const store = createMemoryStore(format1);
  store.quota = sizeOf(store.values) + 10;
  await launch(store);
  expectWhole();
  addMinutes(sami.id, 1);
  await restart(store);
  expect(oldKeysIn(store.values)).toHaveLength(format1.length);
  expect(state().progress[sami.id]!.minutes).toBe(43.5);

  store.quota = Infinity;
  await restart(store);
  expect(oldKeysIn(store.values)).toEqual([]);
  expect(state().progress[sami.id]).toMatchObject({ minutes: 43.5, traces: { 'baa:isolated': 3 } });
});

it('lets no old key outlive a reset, or hide a later save', async () => {
  const store = createMemoryStore([...format1, [`hurufi:minutes:${sami.id}`, '{"format":1,"data":50}']]);
  await openSavedData(store);
  await chooseChild(sami.id);
  expect(state().progress[sami.id]!.minutes).toBe(50);
  resetProgress(sami.id);
  markSeen('fig');
  await restart(store);
  const { minutes, seen, games } = state().progress[sami.id]!;
  expect([minutes, Object.keys(seen), games]).toEqual([0, ['fig'], {}]);
});

it('reports damage under an old key, and leaves it for the parent', async () => {
  const key = `exercises:${sami.id}`;
  const store = await launch(createMemoryStore([...format1, [key, 'null']]));
  expect(state().faults).toEqual([{ kind: 'exercises', childId: sami.id, cause: 'damaged' }]);
  expect(oldKeysIn(store.values)).toEqual([key]);
});

it("neither reads nor touches another app's keys", async () => {
  const store = await launch(createMemoryStore(OTHER_APPS));
  expect(state()).toMatchObject({ faults: [], profiles: [] });
  await addChild('Sami');
  changeSettings({ soundOn: false });
  await restart(store);
  expect(state()).toMatchObject({ faults: [], settings: { soundOn: false } });
  expect([...store.values]).toEqual(expect.arrayContaining(OTHER_APPS));
});
