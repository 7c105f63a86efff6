import type { Primer } from '../../contracts/primer';
import type { Progress } from '../../contracts/records';
import type { Item, TopicSummary } from '../../contracts/topic';
import type { ConfusedSounds } from '../confusedSounds';
import type { Random } from '../random';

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
