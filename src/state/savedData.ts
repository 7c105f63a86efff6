import AsyncStorage from '@react-native-async-storage/async-storage';
import type { ChildProfile } from '../contracts/records';
import type { KeyValueStore } from '../storage/keyValueStore';
import { childGroups, deviceGroups } from '../storage/recordKinds';
import { claimStorage } from '../storage/soleTab';
import { createPersistence, type Persistence } from './persistence';
import { faultOf, setGroupInMemory, useSaved, type Fault, type LoadStatus } from './store';

let current: Persistence | undefined;

export function persistence(): Persistence {
  if (!current) throw new Error('Saved data was used before openSavedData()');
  return current;
}

export function useLoadStatus(): LoadStatus {
  return useSaved((state) => state.status);
}

export function useHasFault(cause: Fault['cause']): boolean {
  return useSaved(({ faults }) => faults.some((fault) => fault.cause === cause));
}

/** The copy follows the list, once the list can be trusted. */
function refreshProfilesCopy(): void {
  const { profiles, profilesCopy } = useSaved.getState();
  if (faultOf({ kind: 'profiles' })) return;
  if (faultOf({ kind: 'profilesCopy' }) || JSON.stringify(profiles) !== JSON.stringify(profilesCopy)) {
    setGroupInMemory({ kind: 'profilesCopy' }, profiles);
    persistence().overwrite({ kind: 'profilesCopy' });
  }
}

/** Reads only what the first screen needs: the shared groups, and the progress of an only child. */
export async function openSavedData(store: KeyValueStore = AsyncStorage): Promise<void> {
  current?.close();
  const opened = (current = createPersistence(store));
  const stillLoading = (): boolean => current === opened && useSaved.getState().status === 'loading';
  useSaved.setState(useSaved.getInitialState());
  claimStorage(() => {
    opened.close();
    useSaved.setState({ status: 'elsewhere' });
  });

  await opened.load(deviceGroups);
  if (!stillLoading()) return;
  refreshProfilesCopy();
  const { profiles, settings } = useSaved.getState();
  const onlyChild = profiles.length === 1 ? profiles[0] : undefined;
  if (onlyChild) await opened.load(childGroups(onlyChild.id));
  if (!stillLoading()) return;
  useSaved.setState({ status: 'ready', settings: { ...settings, activeChildId: onlyChild?.id ?? null } });
}

/** Android can mount the app again without restarting it, and reopening would drop what is not yet saved. */
export function openSavedDataOnce(): void {
  if (!current) void openSavedData();
}

/** For after the first screen: reads the other children, one to a task, and then tidies the keys. */
export async function loadTheRest(): Promise<void> {
  const opened = persistence();
  for (const { id } of useSaved.getState().profiles) {
    await new Promise((resume) => setTimeout(resume));
    await opened.load(childGroups(id));
  }
  await opened.tidy();
}

/** Reads again what could not be read, and writes again what could not be written. */
export async function retrySaving(): Promise<void> {
  const { faults, settings } = useSaved.getState();
  await persistence().load(faults);
  // Settings that have only now been read name the last launch's child.
  setGroupInMemory({ kind: 'settings' }, { ...useSaved.getState().settings, activeChildId: settings.activeChildId });
  refreshProfilesCopy();
  await persistence().flush();
}

/** The list and its copy are both lost, so the children in memory were found by their keys and have no names. */
export function useNamesLost(): boolean {
  return useSaved(
    ({ faults, profiles, profilesCopy }) =>
      faults.some(({ kind }) => kind === 'profiles') && profiles.length > profilesCopy.length,
  );
}

export function repairWithProfiles(named: readonly ChildProfile[]): void {
  setGroupInMemory({ kind: 'profiles' }, named);
  repairDamaged();
}

/** Only for a parent who has confirmed it. What was played meanwhile replaces the damage. */
export function repairDamaged(): void {
  const damaged = useSaved.getState().faults.filter(({ cause }) => cause === 'damaged');
  damaged.forEach((fault) => persistence().overwrite(fault));
  refreshProfilesCopy();
}
