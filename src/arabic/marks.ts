export const FATHATAN = '\u064B';
export const DAMMATAN = '\u064C';
export const KASRATAN = '\u064D';
export const FATHA = '\u064E';
export const DAMMA = '\u064F';
export const KASRA = '\u0650';
export const SHADDA = '\u0651';
export const SUKUN = '\u0652';
export const DAGGER_ALIF = '\u0670';
export const TATWEEL = '\u0640';

export interface MarkedLetter {
  letter: string;
  marks: string;
  /** Offsets in the text, marks included; the end is exclusive. */
  start: number;
  end: number;
}

/** Leaves hamza alone, which decomposing and dropping every combining mark would not. */
export function stripMarks(text: string): string {
  return text.replace(/[\u064B-\u0652\u0670]/g, '');
}

/** Each Arabic letter of the text with its marks. Spaces and punctuation are passed over. */
export function lettersOf(text: string): MarkedLetter[] {
  return [...text.matchAll(/([\u0621-\u063A\u0641-\u064A])([\u064B-\u0652\u0670]*)/g)].map((match) => ({
    letter: match[1],
    marks: match[2],
    start: match.index,
    end: match.index + match[0].length,
  }));
}
