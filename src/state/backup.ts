import type { LastingProgress, NamelessChild } from '../contracts/backup';
import type { ChildProfile, Records } from '../contracts/records';
import { LASTING_KINDS, MERGES } from '../rules/mergeProgress';
import { MAX_PROFILES } from '../rules/names';
import { writeBackup } from '../storage/backup/backupText';
import { shareText } from '../storage/backup/shareText';
import { childGroups } from '../storage/recordKinds';
import { saveProfiles } from './profiles';
import { persistence } from './savedData';
import { progressOf, useSaved } from './store';

/** Rejects if some progress could not be read, rather than hand over a backup that silently lacks it. */
export async function saveBackup(): Promise<void> {
  await persistence().load(useSaved.getState().profiles.flatMap(({ id }) => childGroups(id)));
  const state = useSaved.getState();
  if (state.faults.some(({ cause, childId }) => cause === 'unreadable' && childId)) {
    throw new Error('Some progress could not be read');
  }
  const children = state.profiles.map(({ id, avatar }) => ({ id, avatar, progress: progressOf(state, id) }));
  await shareText(`hurufi-${new Date().toISOString().split('T')[0]}.txt`, writeBackup(children));
}

export function hasRoomFor(children: readonly NamelessChild[]): boolean {
  return new Set([...useSaved.getState().profiles, ...children].map(({ id }) => id)).size <= MAX_PROFILES;
}

function mergeGroup<Kind extends keyof LastingProgress>(kind: Kind, { id, progress }: NamelessChild): void {
  persistence().change({ kind, childId: id }, (ours) => MERGES[kind](ours, progress[kind]) as Records[Kind]);
}

/** `newcomers` are the profiles of those children who are not here yet. */
export async function restoreBackup(
  children: readonly NamelessChild[],
  newcomers: readonly ChildProfile[],
): Promise<void> {
  const { profiles } = useSaved.getState();
  saveProfiles([...profiles, ...newcomers.filter(({ id }) => profiles.every((here) => here.id !== id))]);
  children.forEach((child) => LASTING_KINDS.forEach((kind) => mergeGroup(kind, child)));
  await persistence().load(children.flatMap(({ id }) => childGroups(id)));
}
