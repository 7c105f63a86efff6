/** The height that a text's ink needs, and how far below its line's centre that hangs, both in ems. */
export interface Ink {
  ems: number;
  sag: number;
}

/** The first kind that a text matches is its own. */
const KINDS: [pattern: RegExp, ink: Ink][] = [
  // No vowel mark, and no alif that carries a sign.
  [/^[^\u064B-\u0652\u0670آأإ]*$/, { ems: 1.65, sag: 0.15 }],
  // One syllable, whose kasra may hang under a deep bowl, as in عِ. All share a height, so that a row of them is level.
  [/^ـ?[^آأإ][\u064D-\u0650][اوي]?ـ?$/, { ems: 2, sag: 0.16 }],
  // Marks stacked on a tall letter, or a tanween under a deep one.
  [/[أطظل]\u0651?[\u064B\u064F]|[\u064D\u0670]/, { ems: 2.3, sag: 0 }],
];
const WORD: Ink = { ems: 2, sag: 0 };

/** How tall a line of taught text is, so that it can be sized before it is drawn. Its box is taller, and overhangs unseen. */
export function inkOf(text: string): Ink {
  return KINDS.find(([pattern]) => pattern.test(text))?.[1] ?? WORD;
}

/** The height that a text needs where it is drawn on its line's centre, and not lifted. */
export function centredEms(text: string): number {
  const { ems, sag } = inkOf(text);
  return ems + 2 * sag;
}
