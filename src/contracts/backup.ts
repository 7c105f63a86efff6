import type { Progress } from './records';

/** The lesson under way stays on its device. */
export type LastingProgress = Omit<Progress, 'today'>;

/** A child as a backup holds them: with no name. */
export interface NamelessChild {
  id: string;
  avatar: number;
  progress: LastingProgress;
}

export type BackupProblem = 'copyCutOff' | 'copyForeign' | 'copyNewer' | 'copyOversized' | 'copyUnreadable';

export type OpenedBackup = { children: NamelessChild[] } | { problem: BackupProblem };
