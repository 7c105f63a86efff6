import type { LetterForm } from '../contracts/lesson';
import type { LetterId } from '../contracts/letter';
import type { ExerciseResult, Progress, Stars } from '../contracts/records';

/** `thresholds` are the least values that earn one, two and three stars. */
export function starsFor(value: number, thresholds: readonly [number, number, number]): Stars {
  return thresholds.filter((least) => value >= least).length as Stars;
}

/** `score` is the share of questions answered rightly at the first try. */
export function exerciseStars(score: number): Stars {
  return starsFor(score, [0.4, 0.7, 0.9]);
}

export function gameStars(hits: number): Stars {
  return starsFor(hits, [3, 6, 10]);
}

export function betterStars(best: Stars | undefined, stars: Stars): Stars {
  return best !== undefined && best > stars ? best : stars;
}

export function afterAttempt(result: ExerciseResult | undefined, score: number): ExerciseResult {
  return {
    bestStars: betterStars(result?.bestStars, exerciseStars(score)),
    attempts: (result?.attempts ?? 0) + 1,
    lastScore: score,
  };
}

export function traceId(letterId: LetterId, form: LetterForm): string {
  return `${letterId}:${form}`;
}

/** Summed afresh from the best results, so that no replay or repeated write can inflate it. */
export function starTotal({ exercises, traces, games }: Pick<Progress, 'exercises' | 'traces' | 'games'>): number {
  return [
    ...Object.values(exercises).map((result) => result?.bestStars),
    ...Object.values(traces),
    ...Object.values(games).map(gameStars),
  ].reduce<number>((sum, stars = 0) => sum + stars, 0);
}
