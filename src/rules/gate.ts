import type { GateRecord } from '../contracts/records';

const LOCK_MS = 30_000;
const TRIES = 3;

export const CLEAR_GATE: GateRecord = { wrongInARow: 0, lockedAt: null };

export interface GateQuestion {
  factors: [number, number];
  choices: number[];
}

function between(least: number, most: number, random: () => number): number {
  return least + Math.floor(random() * (most - least + 1));
}

/** The choices are a run of the same times table, with the answer at any place in it. */
export function gateQuestion(random: () => number): GateQuestion {
  const table = between(6, 9, random);
  const times = between(4, 9, random);
  const first = times - between(0, 3, random);
  return { factors: [table, times], choices: [0, 1, 2, 3].map((step) => table * (first + step)) };
}

export function afterWrongAnswer({ wrongInARow }: GateRecord, now: number): GateRecord {
  return wrongInARow + 1 >= TRIES
    ? { wrongInARow: 0, lockedAt: now }
    : { wrongInARow: wrongInARow + 1, lockedAt: null };
}

/** A clock set back to before the lock began ends it, since waiting for that clock could take years. */
export function lockLeftByClock({ lockedAt }: GateRecord, now: number): number {
  return lockedAt === null || now < lockedAt ? 0 : Math.max(0, lockedAt + LOCK_MS - now);
}

/** The number that a parent types to confirm a loss of data. */
export function confirmationCode(random: () => number): number {
  return between(1, 9, random) * 100 + between(21, 99, random);
}
