import { starTotal } from '../../src/rules/stars';
import { addProfile, chooseChild, deleteProfile, editProfile, resetProgress } from '../../src/state/profiles';
import { finishLesson, getProgress, recordExercise, recordGame, recordSlide } from '../../src/state/progress';
import { persistence, openSavedData } from '../../src/state/savedData';
import { getSettings } from '../../src/state/settings';
import { useSaved } from '../../src/state/store';
import { createMemoryStore } from '../support/memoryStore';
import { sami } from '../support/format1';
import { format2 } from '../support/format2';
import { startWithChild } from '../support/savedData';

describe('profiles', () => {
  it('refuses a seventh child', async () => {
    await startWithChild();
    const problems = [...'bcdefg'].map((name) => addProfile({ name, avatar: 0 }));
    expect(problems).toEqual([null, null, null, null, null, 'full']);
  });

  it("lets a child keep their own name, but not take a sibling's", async () => {
    const { childId } = await startWithChild('Sami');
    addProfile({ name: 'Lina', avatar: 0 });
    expect(editProfile(childId, { name: 'lina', avatar: 1 })).toBe('taken');
    expect(editProfile(childId, { name: ' SAMI ', avatar: 1 })).toBeNull();
    expect(useSaved.getState().profiles[0]).toMatchObject({ id: childId, name: 'SAMI', avatar: 1 });
  });

  it("resets all of one child's progress and nothing else", async () => {
    const store = createMemoryStore(format2);
    await openSavedData(store);
    resetProgress(sami.id);
    await persistence().flush();
    expect(store.values).toEqual(new Map([...format2].filter(([key]) => !key.includes(sami.id))));
  });

  it('leaves no trace of a deleted child', async () => {
    const store = createMemoryStore(format2);
    await openSavedData(store);
    await chooseChild(sami.id);
    deleteProfile(sami.id);
    await persistence().flush();
    expect(getSettings().activeChildId).toBeNull();
    expect([...store.values].flat().join()).not.toMatch(new RegExp(`${sami.id}|${sami.name}`));
  });
});

describe('progress', () => {
  beforeEach(() => startWithChild());

  it('adds only gains over the best stars', () => {
    const totalAfter = (right) => (recordExercise('missing-letter', right, 10), starTotal(getProgress()));
    expect([7, 4].map(totalAfter)).toEqual([2, 2]);
    expect(getProgress().exercises['missing-letter']).toEqual({ bestStars: 2, attempts: 2, lastScore: 0.4 });
    expect(totalAfter(9)).toBe(3);
    expect([2, 3, 6, 5, 10].map((hits) => (recordGame('ball', hits), starTotal(getProgress())))).toEqual([
      3, 4, 5, 5, 6,
    ]);
  });

  it('keeps a lesson done when it is opened again', () => {
    finishLesson('sukun');
    recordSlide('sukun', 2);
    expect(getProgress().lessons.sukun).toEqual({ state: 'done', lastSlide: 2 });
  });
});
