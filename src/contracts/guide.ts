import type { LetterForm } from './lesson';
import type { LetterId } from './letter';

export interface Point {
  x: number;
  y: number;
}

/** One touch, from finger down to finger up. In a guide, a stroke of one point is a dot. */
export type Stroke = Point[];

/** Strokes in the order and direction of writing, on a unit square whose y grows downwards. */
export interface LetterGuide {
  letterId: LetterId;
  form: LetterForm;
  strokes: Stroke[];
}
