import { addProfile, chooseChild } from '../../src/state/profiles';
import { persistence, loadTheRest, openSavedData } from '../../src/state/savedData';
import { useSaved } from '../../src/state/store';
import { createMemoryStore, type MemoryStore } from './memoryStore';

/** Adds a child, makes them the active one, and gives their id. */
export async function addChild(name: string, avatar = 3): Promise<string> {
  const problem = addProfile({ name, avatar });
  if (problem) throw new Error(`${name} was refused: ${problem}`);
  const { id } = useSaved.getState().profiles.at(-1)!;
  await chooseChild(id);
  return id;
}

/** A fresh install with one active child. */
export async function startWithChild(name = 'Sami'): Promise<{ store: MemoryStore; childId: string }> {
  const store = createMemoryStore();
  await openSavedData(store);
  return { store, childId: await addChild(name) };
}

/** Saves what can be saved, then launches again and reads every child. Needs real timers. */
export async function restart(store: MemoryStore): Promise<void> {
  await persistence().flush();
  await openSavedData(store);
  await loadTheRest();
  await persistence().flush();
}
