import type { FirstTry, Tested } from '../contracts/answer';
import type { LetterForm } from '../contracts/lesson';
import type { LetterId } from '../contracts/letter';
import type { Day, MemoryRecord } from '../contracts/memory';
import type { GameId, Progress, Records, Stars } from '../contracts/records';
import { addToDay, dayOf } from '../rules/days';
import { afterAsking, afterMeeting, byEar, remember, withRecord } from '../rules/memory';
import { afterAttempt, betterStars, traceId } from '../rules/stars';
import { persistence } from './savedData';
import { getSettings } from './settings';
import { progressOf, useSaved } from './store';

/** Selects from the active child's progress. Return a primitive or a stored value, never a fresh object. */
export function useProgress<Selected>(select: (progress: Progress) => Selected): Selected {
  return useSaved((state) => select(progressOf(state, state.settings.activeChildId)));
}

/** The active child's progress now, without subscribing. */
export function getProgress(): Progress {
  return progressOf(useSaved.getState(), getSettings().activeChildId);
}

export function changeProgress<Kind extends keyof Progress>(
  kind: Kind,
  edit: (group: Records[Kind]) => Records[Kind],
  childId = getSettings().activeChildId,
): void {
  // A screen's timer may outlive its child, and must not bring a deleted child's key back.
  const child = useSaved.getState().profiles.find(({ id }) => id === childId);
  if (child) persistence().change({ kind, childId: child.id }, edit);
}

function stampOnce(kind: 'seen' | 'celebrated', id: string): void {
  const now = new Date().toISOString();
  changeProgress(kind, (stamps) => (stamps[id] ? stamps : { ...stamps, [id]: now }));
}

export function getToday(): Day {
  return dayOf(new Date());
}

function touchMemory(tested: Tested, rule: (record: MemoryRecord | undefined, today: Day) => MemoryRecord): void {
  const today = getToday();
  changeProgress('memory', (memory) => withRecord(memory, tested, (record) => rule(record, today)));
}

/** The child was shown or taught this. */
export function markMet(tested: Tested): void {
  touchMemory(tested, afterMeeting);
}

export function markAsked(tested: Tested): void {
  touchMemory(tested, afterAsking);
}

/** Every activity's first tries end here. */
export function recordFirstTry(tried: FirstTry): void {
  const today = getToday();
  changeProgress('memory', (memory) => remember(memory, tried, today));
  if (!tried.timed) changeProgress('days', (days) => addToDay(days, today, { tries: 1, right: Number(tried.right) }));
}

export function markSeen(itemId: string): void {
  stampOnce('seen', itemId);
  markMet(byEar(itemId));
}

export function keepPlace(topicId: string, itemId: string): void {
  changeProgress('places', (places) => (places[topicId] === itemId ? places : { ...places, [topicId]: itemId }));
}

export function markCelebrated(topicId: string): void {
  stampOnce('celebrated', topicId);
}

export function passStop(stopId: string): void {
  const today = getToday();
  changeProgress('path', (path) => ({ [stopId]: today, ...path }));
}

/** Starts the lesson. One that is done stays done. */
export function recordSlide(lessonId: string, lastSlide: number): void {
  changeProgress('lessons', (lessons) => ({
    ...lessons,
    [lessonId]: { state: lessons[lessonId]?.state ?? 'started', lastSlide },
  }));
}

/** The next visit begins at the first slide again. */
export function finishLesson(lessonId: string): void {
  changeProgress('lessons', (lessons) => ({ ...lessons, [lessonId]: { state: 'done', lastSlide: 0 } }));
}

export function recordExercise(exerciseId: string, rightFirstTries: number, questions: number): void {
  const score = rightFirstTries / questions;
  changeProgress('exercises', (results) => ({ ...results, [exerciseId]: afterAttempt(results[exerciseId], score) }));
}

export function recordTrace(letterId: LetterId, form: LetterForm, stars: Stars): void {
  const id = traceId(letterId, form);
  changeProgress('traces', (traces) => ({ ...traces, [id]: betterStars(traces[id], stars) }));
}

export function recordGame(gameId: GameId, hits: number): void {
  changeProgress('games', (games) => ({ ...games, [gameId]: Math.max(games[gameId] ?? 0, hits) }));
}

/** Names its child, because the last seconds are saved while the screen closes and the child may have changed. */
export function addMinutes(childId: string, minutes: number): void {
  changeProgress('minutes', (total) => total + minutes, childId);
  const today = getToday();
  changeProgress('days', (days) => addToDay(days, today, { minutes }), childId);
}
