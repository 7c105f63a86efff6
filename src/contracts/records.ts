import type { Day, DayRecord, Memory } from './memory';
import type { TodayLesson } from './today';

export type Stars = 0 | 1 | 2 | 3;
export type GameId = 'balloons' | 'ball' | 'cannon' | 'kitchen' | 'body';
export type Numerals = 'arabic' | 'western';
export type NarrationRate = 0.8 | 1 | 1.2;

/** A child's stars are summed from their results, and their minutes are part of their progress. */
export interface ChildProfile {
  id: string;
  name: string;
  /** 0 to 11. */
  avatar: number;
  createdAt: string;
}

export type ProfileDraft = Pick<ChildProfile, 'name' | 'avatar'>;

export interface Settings {
  soundOn: boolean;
  narrationRate: NarrationRate;
  numerals: Numerals;
  crashReports: boolean;
  activeChildId: string | null;
}

export interface GateRecord {
  wrongInARow: number;
  /** Wall-clock milliseconds. */
  lockedAt: number | null;
}

export interface CrashEntry {
  at: string;
  message: string;
}

/** A lesson with no record is new. */
export interface LessonProgress {
  state: 'started' | 'done';
  /** Counted from 0. */
  lastSlide: number;
}

export interface ExerciseResult {
  bestStars: Stars;
  attempts: number;
  lastScore: number;
}

export type ById<Value, Id extends string = string> = Readonly<Partial<Record<Id, Value>>>;

/** One child's record groups. Each has a key of its own. */
export interface Progress {
  /** Item id to when it was first seen. */
  seen: ById<string>;
  /** Topic id to the card that the child left it on. */
  places: ById<string>;
  memory: Memory;
  /** The last few weeks, by day. */
  days: ById<DayRecord>;
  /** A stop on the letter path to the day when it was passed. */
  path: ById<Day>;
  today: TodayLesson;
  /** Topic id to when finishing it was celebrated. */
  celebrated: ById<string>;
  lessons: ById<LessonProgress>;
  exercises: ById<ExerciseResult>;
  /** `traceId(letterId, form)` to the best stars. */
  traces: ById<Stars>;
  /** The most first-try hits in one round. */
  games: ById<number, GameId>;
  minutes: number;
}

/** The record groups that all children share. */
export interface DeviceRecords {
  profiles: readonly ChildProfile[];
  /** The last good profile list, so that damage to the list orphans nobody's progress. */
  profilesCopy: readonly ChildProfile[];
  settings: Settings;
  gate: GateRecord;
  crashes: readonly CrashEntry[];
}

export type Records = DeviceRecords & Progress;
export type RecordKind = keyof Records;
