/** Start and end offsets in a string; the end is exclusive. */
export type Span = readonly [number, number];

/** Anything a child looks at and can hear: an option, the subject of a question, an example on a slide. */
export interface Visual {
  /** Shown as it is, so it may be a letter form or a gapped, unmarked or misspelt word. */
  label?: string;
  /** The part of the label that is highlighted. */
  lit?: Span;
  /** The vowelled text that is spoken for it. */
  sayAr?: string;
  image?: string;
  /** Drawn as a digit in the chosen numeral style. */
  number?: number;
  /** Draws the image this many times, to be counted. */
  count?: number;
}
