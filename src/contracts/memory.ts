import type { Skill } from './answer';

/** A local calendar day, counted from 1970. */
export type Day = number;

/** How well a child holds one thing. */
export interface MemoryRecord {
  /** Its rung on the ladder of gaps, from 0. */
  step: number;
  /** Null is due at once and never overdue: a word that format 1 called known, until it is next asked. */
  due: Day | null;
  /** Counted right tries in a row, up to the number that makes it known. */
  run: number;
  /** Missing while it has only been met. */
  askedOn?: Day;
  missedOn?: Day;
  /** It has been known at some time, which earns a sticker for good. */
  everKnown?: true;
  /** The item picked instead at its last miss, until it is known. */
  mistakenFor?: string;
}

export type MemoryId = `${string}:${Skill}`;
export type Memory = Readonly<Partial<Record<MemoryId, MemoryRecord>>>;

/** What a child did on one day. */
export interface DayRecord {
  minutes: number;
  tries: number;
  right: number;
}
