import type { Visual } from './visual';
import type { LetterId } from './letter';

export type LetterForm = 'isolated' | 'initial' | 'medial' | 'final';
export type LetterForms = Record<LetterForm, string>;

export interface Slide {
  textAr: string;
  image?: string;
  letterForms?: LetterForms;
  /** Worked examples, spoken in turn after the text. */
  examples?: Visual[];
  /** Its number among the steps of ablution or prayer. */
  step?: number;
}

export interface Lesson {
  id: string;
  kind: 'foundation' | 'manners' | 'islam';
  level: 1 | 2 | 3 | null;
  order: number;
  titleAr: string;
  /** Its row in a list: a picture or a large letter. */
  cover: Visual;
  /** The letter that the lesson teaches, which its summary offers to trace. */
  letterId?: LetterId;
  slides: Slide[];
  exerciseIds: string[];
}
