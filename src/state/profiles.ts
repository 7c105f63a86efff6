import type { ChildProfile, ProfileDraft } from '../contracts/records';
import { MAX_PROFILES, nameProblem, tidyName, type NameProblem } from '../rules/names';
import { childGroups } from '../storage/recordKinds';
import { closeGate } from './gate';
import { persistence } from './savedData';
import { changeSettings, getSettings } from './settings';
import { useSaved } from './store';

export type ProfileProblem = NameProblem | 'full';

export function useProfiles(): readonly ChildProfile[] {
  return useSaved((state) => state.profiles);
}

/** At launch this is the only child, or nobody when there are several to pick from. */
export function useActiveChild(): ChildProfile | undefined {
  return useSaved(({ profiles, settings }) => profiles.find(({ id }) => id === settings.activeChildId));
}

/** Hermes and pages served over plain HTTP have no `crypto.randomUUID`, and these ids are no secret. */
function newUuid(): string {
  return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () => Math.floor(Math.random() * 16).toString(16));
}

function siblingsOf(childId: string): ChildProfile[] {
  return useSaved.getState().profiles.filter(({ id }) => id !== childId);
}

export function saveProfiles(profiles: readonly ChildProfile[]): void {
  persistence().change({ kind: 'profiles' }, () => profiles);
  persistence().change({ kind: 'profilesCopy' }, () => profiles);
}

export function addProfile({ name, avatar }: ProfileDraft): ProfileProblem | null {
  const { profiles } = useSaved.getState();
  const problem = profiles.length >= MAX_PROFILES ? 'full' : nameProblem(name, profiles);
  if (problem) return problem;
  saveProfiles([...profiles, { id: newUuid(), name: tidyName(name), avatar, createdAt: new Date().toISOString() }]);
  return null;
}

export function editProfile(childId: string, { name, avatar }: ProfileDraft): ProfileProblem | null {
  const problem = nameProblem(name, siblingsOf(childId));
  if (problem) return problem;
  const { profiles } = useSaved.getState();
  saveProfiles(profiles.map((child) => (child.id === childId ? { ...child, name: tidyName(name), avatar } : child)));
  return null;
}

export function resetProgress(childId: string): void {
  persistence().erase(childGroups(childId));
}

export function deleteProfile(childId: string): void {
  if (getSettings().activeChildId === childId) leaveChild();
  saveProfiles(siblingsOf(childId));
  resetProgress(childId);
}

/** The child becomes active once their progress is in memory. */
export async function chooseChild(childId: string): Promise<void> {
  await persistence().load(childGroups(childId));
  if (useSaved.getState().profiles.some(({ id }) => id === childId)) changeSettings({ activeChildId: childId });
}

export function leaveChild(): void {
  changeSettings({ activeChildId: null });
}

export function returnToPicker(): void {
  leaveChild();
  closeGate();
}
