import type { LetterForm } from '../contracts/lesson';
import type { Award, GameId, Progress, Records, Stars } from '../contracts/records';
import { afterAttempt, betterStars, exerciseStars, gameStars, starTotal, traceId } from '../rules/stars';
import { afterAnswer } from '../rules/wordRecord';
import { ledger } from './savedData';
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

function change<Kind extends keyof Progress>(
  kind: Kind,
  edit: (group: Records[Kind]) => Records[Kind],
  childId = getSettings().activeChildId,
): void {
  // A screen's timer may outlive its child, and must not bring a deleted child's key back.
  const child = useSaved.getState().profiles.find(({ id }) => id === childId);
  if (child) ledger().change({ kind, childId: child.id }, edit);
}

function stampOnce(kind: 'seen' | 'celebrated', id: string): void {
  const now = new Date().toISOString();
  change(kind, (stamps) => (stamps[id] ? stamps : { ...stamps, [id]: now }));
}

function award(stars: Stars, save: () => void): Award {
  const before = starTotal(getProgress());
  save();
  return { stars, gained: starTotal(getProgress()) - before };
}

export function markSeen(itemId: string): void {
  stampOnce('seen', itemId);
}

export function markCelebrated(topicId: string): void {
  stampOnce('celebrated', topicId);
}

export function recordAnswer(itemId: string, rightFirstTime: boolean): void {
  const now = new Date();
  change('words', (words) => ({ ...words, [itemId]: afterAnswer(words[itemId], rightFirstTime, now) }));
}

/** Starts the lesson. One that is done stays done. */
export function recordSlide(lessonId: string, lastSlide: number): void {
  change('lessons', (lessons) => ({
    ...lessons,
    [lessonId]: { state: lessons[lessonId]?.state ?? 'started', lastSlide },
  }));
}

/** The next visit begins at the first slide again. */
export function finishLesson(lessonId: string): void {
  change('lessons', (lessons) => ({ ...lessons, [lessonId]: { state: 'done', lastSlide: 0 } }));
}

export function recordExercise(exerciseId: string, rightFirstTries: number, questions: number): Award {
  const score = rightFirstTries / questions;
  return award(exerciseStars(score), () =>
    change('exercises', (results) => ({ ...results, [exerciseId]: afterAttempt(results[exerciseId], score) })),
  );
}

export function recordTrace(letter: string, form: LetterForm, stars: Stars): Award {
  const id = traceId(letter, form);
  return award(stars, () => change('traces', (traces) => ({ ...traces, [id]: betterStars(traces[id], stars) })));
}

export function recordGame(gameId: GameId, hits: number): Award {
  return award(gameStars(hits), () =>
    change('games', (games) => ({ ...games, [gameId]: Math.max(games[gameId] ?? 0, hits) })),
  );
}

/** Names its child, because the last seconds are saved while the screen closes and the child may have changed. */
export function addMinutes(childId: string, minutes: number): void {
  change('minutes', (total) => total + minutes, childId);
}
