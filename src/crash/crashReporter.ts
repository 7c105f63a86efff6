import type { CrashEntry } from '../contracts/records';
import { scrub } from './scrub';

const KEPT = 20;
const MAX_LENGTH = 300;

export interface CrashReporter {
  enable(): void;
  /** Also clears the log. */
  disable(): void;
  record(error: unknown): void;
}

/** Where the reporter keeps its switch and entries: saved data in the app, an array in tests. */
export interface CrashLog {
  isOn(): boolean;
  turn(on: boolean): void;
  edit(change: (entries: readonly CrashEntry[]) => readonly CrashEntry[]): void;
  childNames(): readonly string[];
}

export function createCrashReporter(log: CrashLog): CrashReporter {
  return {
    enable: () => log.turn(true),
    disable() {
      log.turn(false);
      log.edit(() => []);
    },
    record(error) {
      if (!log.isOn()) return;
      // Cut after scrubbing, or half a name could be left at the end.
      const message = scrub(String(error), log.childNames()).slice(0, MAX_LENGTH);
      const at = new Date().toISOString();
      log.edit((entries) => [...entries, { at, message }].slice(-KEPT));
    },
  };
}
