import type { Tested } from './answer';
import type { Visual } from './visual';

export interface Option extends Visual {
  id: string;
  /** The word or letter that it stands for, so that a miss can say what was taken for what. */
  itemId?: string;
}

interface Asked {
  promptAr: string;
  /** What the question is about: shown above the options, and spoken after the prompt. */
  subject?: Visual;
  /** Said once it is solved, in place of the subject. */
  solvedAr?: string;
  /** Shuffled when asked and silent until chosen, except the bins of `classify`. */
  options: Option[];
  /** Set only where the question can't be answered without that skill. */
  tests?: Tested;
  /** Only one option is rightly written, so the question is fair without hearing its subject. */
  bySight?: boolean;
  /** The options are read out after the prompt, as bins always are. Only for names that give nothing away. */
  namesOptions?: boolean;
}

/**
 * `drag-to-target` drags an option onto the subject.
 * `classify` drags the subject into an option, which is a bin.
 */
export interface PickQuestion extends Asked {
  type: 'choose-one' | 'odd-one-out' | 'drag-to-target' | 'classify';
  answer: string;
}

/** A word or a phrase with a gap: `before`, the right option's label without its joining strokes, and `after`. */
export interface GapQuestion extends Asked {
  type: 'missing-letter';
  before: string;
  after: string;
  answer: string;
}

/** `order-letters` reorders every option. `build-word` fills slots, and may have spare tiles. */
export interface ArrangeQuestion extends Asked {
  type: 'order-letters' | 'build-word';
  /** Option ids in reading order. Any order that spells the same text is right too. */
  answer: string[];
  /** The tiles are separate words or letters of the alphabet, and are not joined up. */
  spaced?: boolean;
}

export type Question = PickQuestion | GapQuestion | ArrangeQuestion;

export interface Exercise {
  id: string;
  titleAr: string;
  level: 1 | 2 | 3 | null;
  /** Its row in a list: a picture or a large letter. */
  cover: Visual;
  questions: Question[];
}
