import { starTotal } from '../../src/rules/stars';
import { chooseChild, deleteProfile, resetProgress } from '../../src/state/profiles';
import { addMinutes, getProgress, markSeen, recordExercise } from '../../src/state/progress';
import { persistence, openSavedData, retrySaving, repairDamaged } from '../../src/state/savedData';
import { changeSettings, getSettings } from '../../src/state/settings';
import { groupAt, useSaved } from '../../src/state/store';
import { encode } from '../../src/storage/format';
import { createMemoryStore } from '../support/memoryStore';
import { keyOf, ownerOf } from '../../src/storage/keys';
import { childGroups, deviceGroups, recordKinds } from '../../src/storage/recordKinds';
import { lina, sami } from '../support/format1';
import { format2 as whole } from '../support/format2';
import { addChild, restart, startWithChild } from '../support/savedData';

const groups = [...deviceGroups, ...childGroups(sami.id)];
const state = useSaved.getState;
const storedData = (group) => JSON.parse(whole.get(keyOf(group))!).data;
const [LIST, COPY] = [keyOf({ kind: 'profiles' }), keyOf({ kind: 'profilesCopy' })];
const childKeys = (values: Map<string, string>) => new Map([...values].filter(([key]) => ownerOf(key)));

beforeEach(() => openSavedData(createMemoryStore()));
afterEach(() => persistence().close());

describe('opening', () => {
  it('opens every record kind whole, and rewrites nothing', async () => {
    const store = createMemoryStore(whole);
    await restart(store);
    for (const group of groups) expect(groupAt(group)).toEqual(storedData(group));
    expect(state().faults).toEqual([]);
    expect(starTotal(state().progress[sami.id]!)).toBe(2 + 3 + 1 + 2);
    expect(store.values).toEqual(whole);
  });

  it("reads no child's progress before the picker", async () => {
    const store = createMemoryStore(whole);
    const getItem = jest.spyOn(store, 'getItem');
    const getAllKeys = jest.spyOn(store, 'getAllKeys');
    await openSavedData(store);
    expect(state().status).toBe('ready');
    expect(getAllKeys).not.toHaveBeenCalled();
    expect(getItem.mock.calls.flat()).toEqual(deviceGroups.map(keyOf));
  });

  it('opens on an only child, and on nobody once there are two', async () => {
    const { store, childId } = await startWithChild();
    await restart(store);
    expect(getSettings().activeChildId).toBe(childId);
    await addChild('Lina');
    await restart(store);
    expect(getSettings().activeChildId).toBeNull();
  });

  it('adds a change made before the load to what is stored', async () => {
    const store = createMemoryStore(whole);
    await openSavedData(store);
    addMinutes(sami.id, 1);
    await persistence().flush();
    expect(store.values).toEqual(whole);
    await chooseChild(sami.id);
    await restart(store);
    expect(state().progress[sami.id]?.minutes).toBe(43.5);
  });

  it('does not let a late read undo a reset', async () => {
    await openSavedData(createMemoryStore(whole));
    const choosing = chooseChild(sami.id);
    resetProgress(sami.id);
    await choosing;
    expect(getProgress().seen).toEqual({});
  });
});

const damage: Record<string, (stored: string) => string> = {
  'truncated JSON': (stored) => stored.slice(0, -9),
  null: () => 'null',
  'null data': () => '{"format":1,"data":null}',
  'the wrong shape': () => '{"format":1,"data":[[1]]}',
  'wrong entries': () => '{"format":1,"data":{"apple":[]}}',
};

describe.each(groups.filter(({ kind }) => kind !== 'profilesCopy'))('the $kind key', (group) => {
  const key = keyOf(group);

  it.each(Object.keys(damage))('holding %s is kept until the parent agrees, then reset alone', async (name) => {
    const damaged = new Map(whole).set(key, damage[name](whole.get(key)!));
    const store = createMemoryStore(damaged);
    await restart(store);
    expect(state()).toMatchObject({ status: 'ready', faults: [{ ...group, cause: 'damaged' }] });
    expect(store.values).toEqual(damaged);

    repairDamaged();
    await restart(store);
    expect(state().faults).toEqual([]);
    expect(store.values).toEqual(
      group.kind === 'profiles' ? whole : new Map(whole).set(key, encode(group.kind, recordKinds[group.kind].empty)),
    );
  });

  it('is never reset for a failed read, and opens whole on a retry', async () => {
    const store = createMemoryStore(whole);
    store.unreadableKeys.add(key);
    await restart(store);
    expect(state()).toMatchObject({ status: 'ready', faults: [{ ...group, cause: 'unreadable' }] });
    repairDamaged();
    store.unreadableKeys.clear();
    await retrySaving();
    await persistence().flush();
    expect(state().faults).toEqual([]);
    expect(groupAt(group)).toEqual(storedData(group));
    expect(store.values).toEqual(whole);
  });
});

it.each(groups)('writes nothing once $kind turns out to be of a newer format', async (group) => {
  const newer = new Map(whole).set(keyOf(group), '{"format":9,"anything":true}');
  const store = createMemoryStore(newer);
  await restart(store);
  expect(state().status).toBe('newer');
  changeSettings({ soundOn: false });
  deleteProfile(sami.id);
  await persistence().flush();
  expect(store.values).toEqual(newer);
});

describe('the profile list and its copy', () => {
  it.each(Object.keys(damage))('remakes a copy holding %s from the list', async (name) => {
    const store = createMemoryStore(new Map(whole).set(COPY, damage[name](whole.get(COPY)!)));
    await restart(store);
    expect(state().faults).toEqual([]);
    expect(store.values).toEqual(whole);
  });

  it('brings back a list that has vanished', async () => {
    const store = createMemoryStore(whole);
    store.values.delete(LIST);
    await restart(store);
    expect(store.values).toEqual(whole);
  });

  const losing = (losses: Record<string, string>) =>
    new Map(
      [...whole]
        .filter(([key]) => losses[key] !== 'missing')
        .map(([key, value]) => [key, losses[key] ? value.slice(0, 40) : value]),
    );

  it.each([
    ['damaged', 'damaged'],
    ['damaged', 'missing'],
    ['missing', 'damaged'],
    ['missing', 'missing'],
  ])('rebuilds the children from their keys when the list is %s and its copy %s', async (list, copy) => {
    const lost = losing({ [LIST]: list, [COPY]: copy });
    const store = createMemoryStore(lost);
    await restart(store);
    expect(state().faults).toContainEqual({ kind: 'profiles', cause: 'damaged' });
    expect(store.values).toEqual(lost);

    repairDamaged();
    await persistence().flush();
    expect(store.values.get(COPY)).toBe(store.values.get(LIST));
    await restart(store);
    expect(state()).toMatchObject({ faults: [], profiles: [{ id: sami.id }, { id: lina.id }] });
    expect(childKeys(store.values)).toEqual(childKeys(whole));
  });

  it('resets nothing while the keys that would rebuild the list cannot be listed', async () => {
    const lost = losing({ [LIST]: 'damaged', [COPY]: 'missing' });
    const store = createMemoryStore(lost);
    jest.spyOn(store, 'getAllKeys').mockRejectedValueOnce(new Error('Busy'));
    await restart(store);
    repairDamaged();
    await retrySaving();
    expect(state().profiles).toHaveLength(2);
    expect(store.values).toEqual(lost);
  });

  it.each(['damaged', 'missing'])('writes nothing over a %s list while the copy may yet be read', async (loss) => {
    const damaged = losing({ [LIST]: loss });
    const store = createMemoryStore(damaged);
    store.unreadableKeys.add(COPY);
    await restart(store);
    repairDamaged();
    await persistence().flush();
    expect(store.values).toEqual(damaged);
    store.unreadableKeys.clear();
    await retrySaving();
    expect(state().profiles).toEqual([sami, lina]);
  });
});

describe('play over a damaged group', () => {
  const key = keyOf({ kind: 'exercises', childId: sami.id });

  async function earnThreeStars() {
    const store = createMemoryStore(new Map(whole).set(key, '{'));
    await restart(store);
    await chooseChild(sami.id);
    recordExercise('missing-letter', 10, 10);
    expect(await persistence().flush()).toBe(true);
    return store;
  }

  it('is saved beside the damage, and outlasts a restart and the repair', async () => {
    const store = await earnThreeStars();
    expect(state().saveFailed).toBe(false);
    await restart(store);
    expect(store.values.get(key)).toBe('{');
    repairDamaged();
    await persistence().flush();
    await restart(store);
    expect(state().faults).toEqual([]);
    expect(state().progress[sami.id]!.exercises['missing-letter']?.bestStars).toBe(3);
    expect([...store.values.keys()]).toEqual([...whole.keys()]);
  });

  it('goes with a reset', async () => {
    const store = await earnThreeStars();
    resetProgress(sami.id);
    await persistence().flush();
    expect([...store.values.keys()].join()).not.toContain(sami.id);
  });
});

describe('when saving fails', () => {
  it('says so, works on in memory, and retries by itself', async () => {
    const { store, childId } = await startWithChild();
    jest.useFakeTimers();
    store.rejectWrites = true;
    markSeen('apple');
    expect(await persistence().flush()).toBe(false);
    expect(state().saveFailed).toBe(true);
    expect(getProgress().seen.apple).toBeDefined();

    store.rejectWrites = false;
    await jest.advanceTimersByTimeAsync(5000);
    jest.useRealTimers();
    expect(state().saveFailed).toBe(false);
    expect(store.values.get(`hurufi:seen:${childId}`)).toContain('apple');
  });

  it('keeps what was played over an unreadable group, and joins the two when it can be read', async () => {
    const store = createMemoryStore(whole);
    store.unreadableKeys.add(`hurufi:seen:${sami.id}`);
    await restart(store);
    await chooseChild(sami.id);
    markSeen('fig');
    expect(await persistence().flush()).toBe(false);
    expect(state().saveFailed).toBe(true);

    store.unreadableKeys.clear();
    await retrySaving();
    await restart(store);
    expect(Object.keys(state().progress[sami.id]!.seen)).toEqual(['apple', 'banana', 'fig']);
  });
});
