import type { LetterId } from '../../contracts/letter';
import type { Primer } from '../../contracts/primer';
import type { Progress } from '../../contracts/records';
import type { Item, TopicSummary } from '../../contracts/topic';
import { soundAlike, type ConfusedSounds } from '../confusedSounds';
import { shuffled, type Random } from '../random';

export const OPTIONS = 4;

/** The content from which the path's questions are made. */
export interface PathSource extends Primer {
  confusedSounds: ConfusedSounds;
  prompts: Record<'name' | 'syllable' | 'firstSound' | 'find' | 'gap' | 'read' | 'build', string>;
  itemOf(itemId: string): Item;
  topicOf(itemId: string): TopicSummary | undefined;
}

export type Learner = Pick<Progress, 'path' | 'memory' | 'days' | 'traces'>;

/** What every rule of the path works from. */
export interface PathContext {
  source: PathSource;
  learner: Learner;
  random: Random;
}

export function oneOf<T>(list: readonly T[], random: Random): T {
  return list[Math.floor(random() * list.length)];
}

/** Shuffles the first few, so that the best come up most and no two lessons are the same. */
export function withHeadShuffled<T>(list: readonly T[], head: number, random: Random): T[] {
  return [...shuffled(list.slice(0, head), random), ...list.slice(head)];
}

/** The answer, then the first candidates that clash with nothing already taken. */
export function choicesFor<T>(
  answer: T,
  candidates: Iterable<T>,
  clash: (a: T, b: T) => boolean,
  count = OPTIONS,
): T[] {
  const chosen = [answer];
  for (const candidate of candidates) {
    if (!chosen.some((other) => other === candidate || clash(other, candidate))) chosen.push(candidate);
    if (chosen.length === count) break;
  }
  return chosen;
}

export function lettersSoundAlike({ letters, confusedSounds }: PathSource, a: LetterId, b: LetterId): boolean {
  return soundAlike(letters[a].glyph, letters[b].glyph, confusedSounds);
}
