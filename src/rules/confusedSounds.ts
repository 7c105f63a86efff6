/** Pairs of bare letters that the voice does not keep apart. Hamza is written أ. */
export type ConfusedSounds = readonly (readonly string[])[];

/** Whether two different texts differ only by such letters, so that the ear alone can't choose between them. */
export function soundAlike(one: string, other: string, pairs: ConfusedSounds): boolean {
  const [a, b] = [one, other].map((text) => [...text.replace(/آ/g, 'أَا').replace(/[إءؤئ]/g, 'أ')]);
  const confused = (letter: string, at: number): boolean =>
    letter === b[at] || pairs.some((pair) => pair.includes(letter) && pair.includes(b[at]));
  return one !== other && a.length === b.length && a.every(confused);
}
