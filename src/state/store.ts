import { create } from 'zustand';
import type { ById, DeviceRecords, Progress, RecordKind, Records } from '../contracts/records';
import { emptyDeviceRecords, emptyProgress, type RecordGroup } from '../storage/recordKinds';

/** `newer`: a later release wrote the data. `elsewhere`: another browser tab has taken over. */
export type LoadStatus = 'loading' | 'ready' | 'newer' | 'elsewhere';

export interface Fault extends RecordGroup {
  cause: 'damaged' | 'unreadable';
}

export interface SavedState extends DeviceRecords {
  status: LoadStatus;
  progress: ById<Progress>;
  /** Groups that could not be loaded. Play goes on, and what is stored for them is left alone. */
  faults: readonly Fault[];
  /** Some change is in memory only. */
  saveFailed: boolean;
  /** Never stored, so that a restart closes the gate. */
  gateOpen: boolean;
}

export const useSaved = create<SavedState>(() => ({
  ...emptyDeviceRecords,
  status: 'loading',
  progress: {},
  faults: [],
  saveFailed: false,
  gateOpen: false,
}));

export function progressOf(state: SavedState, childId: string | null): Progress {
  return (childId !== null && state.progress[childId]) || emptyProgress;
}

export function groupAt<Kind extends RecordKind>({ kind, childId }: RecordGroup<Kind>): Records[Kind] {
  const state = useSaved.getState();
  const groups: Partial<Records> = childId === undefined ? state : progressOf(state, childId);
  return groups[kind] as Records[Kind];
}

export function faultOf({ kind, childId }: RecordGroup): Fault | undefined {
  return useSaved.getState().faults.find((fault) => fault.kind === kind && fault.childId === childId);
}

/** Changes memory only. */
export function setGroupInMemory({ kind, childId }: RecordGroup, data: unknown): void {
  useSaved.setState((state) =>
    childId === undefined
      ? { [kind]: data }
      : { progress: { ...state.progress, [childId]: { ...progressOf(state, childId), [kind]: data } } },
  );
}
