import { dayOf } from '../../src/rules/days';
import { starTotal } from '../../src/rules/stars';
import { chooseChild, deleteProfile, resetProgress } from '../../src/state/profiles';
import { addMinutes, getProgress, markSeen } from '../../src/state/progress';
import { persistence, openSavedData, retrySaving, resetDamaged } from '../../src/state/savedData';
import { changeSettings, getSettings } from '../../src/state/settings';
import { groupAt, useSaved } from '../../src/state/store';
import { encode } from '../../src/storage/format';
import { createMemoryStore } from '../support/memoryStore';
import { childGroups, deviceGroups, keyOf, recordKinds } from '../../src/storage/recordKinds';
import { format1, lina, sami } from '../support/format1';
import { addChild, restart, startWithChild } from '../support/savedData';

const groups = [...deviceGroups, ...childGroups(sami.id)];
const state = useSaved.getState;
const askedOn = dayOf(new Date('2027-01-03T08:00:00.000Z'));
const migrated = {
  memory: {
    'apple:hear': { step: 2, run: 3, due: null, askedOn, everKnown: true },
    'banana:hear': { step: 0, run: 0, due: askedOn + 1, askedOn, missedOn: askedOn },
  },
  traces: { 'baa:isolated': 3, 'ain:medial': 1 },
};
/** Format 1, with an empty group of each kind that it lacks. */
const whole = new Map([
  ...groups.map((group) => [keyOf(group), encode(group.kind, recordKinds[group.kind].empty)]),
  ...format1,
]);
const storedData = (group) => migrated[group.kind] ?? JSON.parse(whole.get(keyOf(group))!).data;

beforeEach(() => openSavedData(createMemoryStore()));
afterEach(() => persistence().close());

describe('opening', () => {
  it('opens every record kind of format 1 whole, and rewrites nothing', async () => {
    const store = createMemoryStore(format1);
    await restart(store);
    for (const group of groups) expect(groupAt(group)).toEqual(storedData(group));
    expect(state().faults).toEqual([]);
    expect(starTotal(state().progress[sami.id]!)).toBe(2 + 3 + 1 + 2);
    expect(store.values).toEqual(new Map(format1));
  });

  it("reads no child's progress before the picker", async () => {
    const store = createMemoryStore(whole);
    const getItem = jest.spyOn(store, 'getItem');
    await openSavedData(store);
    expect(state().status).toBe('ready');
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

    resetDamaged();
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
    resetDamaged();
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
    const store = createMemoryStore(new Map(whole).set('profilesCopy', damage[name](whole.get('profilesCopy')!)));
    await restart(store);
    expect(state().faults).toEqual([]);
    expect(store.values).toEqual(whole);
  });

  it('brings back a list that has vanished', async () => {
    const store = createMemoryStore(whole);
    store.values.delete('profiles');
    await restart(store);
    expect(store.values).toEqual(whole);
  });

  it('sweeps no progress, and resets nothing, while the copy may yet be read', async () => {
    const damaged = new Map(whole).set('profiles', '[');
    const store = createMemoryStore(damaged);
    store.unreadableKeys.add('profilesCopy');
    await restart(store);
    resetDamaged();
    await persistence().flush();
    expect(store.values).toEqual(damaged);
    store.unreadableKeys.clear();
    await retrySaving();
    expect(state().profiles).toEqual([sami, lina]);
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
    expect(store.values.get(`seen:${childId}`)).toContain('apple');
  });

  it('keeps what was played over an unreadable group, and joins the two when it can be read', async () => {
    const store = createMemoryStore(whole);
    store.unreadableKeys.add(`seen:${sami.id}`);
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
