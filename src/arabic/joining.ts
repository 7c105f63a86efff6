import type { Span } from '../contracts/face';
import { joins } from './letters';
import { TATWEEL, lettersOf, stripMarks } from './marks';

const JOINER = '\u200D';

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

/** A word with a question mark for one letter. Its neighbours keep the forms they have in the whole word. */
export function withGap(before: string, missing: string, after: string): string[] {
  const [head, , tail] = withJoiners([before, missing, after]).map((piece) => piece.replaceAll(JOINER, TATWEEL));
  return [head, ' ؟ ', tail];
}
