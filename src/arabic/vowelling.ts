import { isSunLetter } from './letters';
import { DAGGER_ALIF, DAMMA, FATHA, FATHATAN, KASRA, KASRATAN, SHADDA, SUKUN, lettersOf, stripMarks } from './marks';
import type { MarkedLetter } from './marks';

const STRAY = /[^\u0621-\u063A\u0641-\u0652\u0670 .،؟!:؛]/u;
const VOWEL_OR_SUKUN = /[\u064B-\u0650\u0652]/g;
const DAGGER_WORDS = /^[وف]?[بلك]?(هذا|هذه|هذان|هذين|هكذا|ذلك|لكن|لكنه|لكني|هؤلاء|أولئك|إله|الرحمن)$/;
const SILENT_LETTER_WORDS = new Set(['عَمْرو', 'عَمْرٌو', 'عَمْرٍو', 'وَعَمْرٌو', 'مِائَة', 'مِائَةٌ']);
/** What may stand in front of a joining alif inside one written word. */
const PREFIX = /^[وف]?[بكل]?(ال|ل)?$/;
const ARTICLE_LEAD = /^[وف]?([بك]?ا|ل)$/;

interface Position {
  letters: MarkedLetter[];
  index: number;
  opensPhrase: boolean;
  closesPhrase: boolean;
}

function has(letter: MarkedLetter | undefined, mark: string): boolean {
  return letter?.marks.includes(mark) ?? false;
}

function lead({ letters, index }: Position): string {
  return letters
    .slice(0, index)
    .map(({ letter }) => letter)
    .join('');
}

function alifProblem(at: Position): string | undefined {
  const { letters, index, opensPhrase } = at;
  const [before, { marks }, after] = [letters[index - 1], letters[index], letters[index + 1]];
  if (marks.includes(FATHATAN)) return 'fathatan goes on the letter before the alif';
  if (index === 0) {
    if (marks && !opensPhrase) return 'a joining alif takes a helper vowel only at the start of the text';
    if (marks && ![KASRA, DAMMA].includes(marks)) return 'an opening alif with this mark needs its hamza';
    if (after && !has(after, SUKUN) && !has(after, SHADDA) && after.letter !== 'ل') return 'the alif needs its hamza';
    return !marks && opensPhrase && after?.letter !== 'ل' ? 'an opening alif needs its helper vowel' : undefined;
  }
  if (marks) return 'an alif takes no mark';
  const isLong = has(before, FATHA);
  const isSilent = !after && (has(before, FATHATAN) || (before.letter === 'و' && ['', SUKUN].includes(before.marks)));
  const isJoining = PREFIX.test(lead(at)) && (has(after, SUKUN) || after?.letter === 'ل');
  return isLong || isSilent || isJoining ? undefined : 'a long alif needs a fatha before it';
}

function articleProblem(at: Position): string | undefined {
  const [{ marks }, after] = at.letters.slice(at.index);
  if (isSunLetter(after.letter)) {
    return !marks && has(after, SHADDA) ? undefined : 'a sun lam is bare, with a shadda on the next letter';
  }
  return marks && !has(after, SHADDA) ? undefined : 'a moon lam takes a sukun, with no shadda after it';
}

function isArticle(at: Position): boolean {
  const [before, { letter, marks }, after] = [at.letters[at.index - 1], ...at.letters.slice(at.index)];
  if (letter !== 'ل' || !after || !['', SUKUN].includes(marks) || !ARTICLE_LEAD.test(lead(at))) return false;
  return before.marks === (before.letter === 'ل' ? KASRA : '');
}

function consonantProblem({ letters, index, closesPhrase }: Position): string | undefined {
  const [before, here, after] = [letters[index - 1], letters[index], letters[index + 1]];
  const { letter, marks } = here;
  const vowels = marks.match(VOWEL_OR_SUKUN)?.length ?? 0;
  const lengthens = (letter === 'و' && has(before, DAMMA)) || (letter === 'ي' && has(before, KASRA));
  if (vowels > 1 || new Set(marks).size < marks.length) return 'it has more than one vowel';
  if (has(here, SHADDA) && (has(here, SUKUN) || !before)) return 'it cannot take a shadda here';
  if (has(here, SUKUN) && (!before || has(before, SUKUN))) return 'a sukun cannot open a word or follow another';
  if (has(here, DAGGER_ALIF) && !has(here, FATHA)) return 'a dagger alif goes with a fatha';
  if (letter === 'ة' && (after || !(has(before, FATHA) || 'اآ'.includes(before?.letter ?? '-')))) {
    return 'taa marbuta comes last, after a fatha or an alif';
  }
  if (letter === 'إ' && !has(here, KASRA) && !has(here, KASRATAN)) return 'a hamza under the alif takes a kasra';
  if (letter === 'أ' && has(here, KASRA)) return 'a hamza with a kasra sits under the alif';
  if (lengthens && marks === SUKUN) return 'a long vowel is bare';
  if (vowels || (lengthens && !marks)) return undefined;
  if (!marks && 'وي'.includes(letter) && has(before, FATHA)) return 'a diphthong takes a sukun';
  return !after && before && closesPhrase ? undefined : 'it has no vowel or sukun';
}

function letterProblem(at: Position): string | undefined {
  const [before, { letter, marks }, after] = [at.letters[at.index - 1], ...at.letters.slice(at.index)];
  if (letter === 'آ') return marks ? 'alif madda is bare' : undefined;
  if (letter === 'ا') return alifProblem(at);
  if (letter === 'ى') {
    const isRight = !marks && !after && (has(before, FATHA) || has(before, FATHATAN));
    return isRight ? undefined : 'alif maqsura is final and bare, after a fatha';
  }
  return isArticle(at) ? articleProblem(at) : consonantProblem(at);
}

function wordProblems(word: string, opensPhrase: boolean, closesPhrase: boolean): string[] {
  if (SILENT_LETTER_WORDS.has(word)) return [];
  const letters = lettersOf(word);
  if (letters[0]?.start !== 0) return [`${word} starts with a mark that has no letter`];
  if (word.includes(DAGGER_ALIF) && !DAGGER_WORDS.test(stripMarks(word))) {
    return [`${word} is not one of the words written with a dagger alif`];
  }
  return letters.flatMap(({ letter }, index) => {
    const problem = letterProblem({ letters, index, opensPhrase, closesPhrase });
    return problem ? [`${word}, letter ${index + 1} (${letter}): ${problem}`] : [];
  });
}

/** Why an NFC text is not fully vowelled. Complete marks can still be the wrong ones. */
export function vowellingProblems(text: string): string[] {
  const stray = STRAY.exec(text)?.[0];
  if (stray) {
    const code = stray.codePointAt(0)?.toString(16).toUpperCase().padStart(4, '0');
    return [`"${stray}" (U+${code}) is not an Arabic letter, mark or punctuation sign`];
  }
  return text.split(/[.،؟!:؛]/).flatMap((phrase) => {
    const words = phrase.split(' ').filter(Boolean);
    return words.flatMap((word, index) => wordProblems(word, index === 0, index === words.length - 1));
  });
}
