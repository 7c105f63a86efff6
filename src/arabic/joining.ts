import type { Span } from '../contracts/visual';
import { joins } from './letters';
import { TATWEEL, lettersOf, stripMarks } from './marks';

const JOINER = '\u200D';
/** A dotted ring, since a question mark or dots could be the very thing that is missing. */
const GAP = ' \u25CC ';

/** Gives each piece of a word its own joiners, since Android shapes differently styled pieces apart. */
function withJoiners(pieces: readonly string[]): string[] {
  const bare = pieces.map(stripMarks);
  const joinsAt = (cut: number): boolean => joins(bare.slice(0, cut).join('').at(-1), bare.slice(cut).join('').at(0));
  return pieces.map((piece, i) => piece && (joinsAt(i) ? JOINER : '') + piece + (joinsAt(i + 1) ? JOINER : ''));
}

/** The text before, inside and after a span. Lam-alif is one shape, so a span that cuts it takes both halves. */
export function splitAround(text: string, [from, to]: Span): string[] {
  const letters = lettersOf(text);
  const ligatures = letters.flatMap((lam, i) => {
    const alif = letters[i + 1];
    return lam.letter === 'ل' && alif?.start === lam.end && 'اأإآ'.includes(alif.letter) ? { lam, alif } : [];
  });
  const start = ligatures.find(({ alif }) => alif.start === from)?.lam.start ?? from;
  const end = ligatures.find(({ alif }) => alif.start === to)?.alif.end ?? to;
  return withJoiners([text.slice(0, start), text.slice(start, end), text.slice(end)]);
}

/** A letter form without the strokes that join it, ready to stand in a word. */
export function withoutJoins(form: string): string {
  return form.replaceAll(TATWEEL, '');
}

function joinedForms(before: string, piece: string, after: string): string[] {
  return withJoiners([before, withoutJoins(piece), after]).map((form) => form.replaceAll(JOINER, TATWEEL));
}

/** The form that a letter or syllable would take in a gap: بَـ at the start of بَقَرَة. */
export function formInGap(before: string, piece: string, after: string): string {
  return joinedForms(before, piece, after)[1];
}

/** A text with an empty place for one piece. Its neighbours keep the forms they have in the whole text. */
export function withGap(before: string, missing: string, after: string): string[] {
  const [head, , tail] = joinedForms(before, missing, after);
  return [head, GAP, tail];
}
