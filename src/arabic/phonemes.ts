import { DAGGER_ALIF, DAMMA, DAMMATAN, FATHA, FATHATAN, KASRA, KASRATAN, SHADDA, SUKUN } from './marks';
import type { MarkedLetter } from './marks';

/** A consonant letter (ء for every hamza), `HEAVY_LAM`, or a vowel: a i u aa ii uu. */
export type Sound = string;

export interface Phoneme {
  sound: Sound;
  /** The letters that write it, as offsets in the text. A silent letter goes with the sound before it. */
  start: number;
  end: number;
  /** The article's vowel and a joining vowel never take the stress. */
  role?: 'unstressable' | 'stressed';
}

/** The emphatic lam of اللَّه. */
export const HEAVY_LAM = 'ɫ';

const SHORT_VOWELS: Record<string, Sound> = { [FATHA]: 'a', [KASRA]: 'i', [DAMMA]: 'u' };
const TANWEEN_VOWELS: Record<string, Sound> = { [FATHATAN]: 'a', [KASRATAN]: 'i', [DAMMATAN]: 'u' };
const LENGTHENED: Record<string, Sound> = { ا: 'a', ى: 'a', و: 'u', ي: 'i' };
const DIVINE_NAME = /^[وف]?([بت]?ا|ل)?لله$|^اللهم$/;
const SILENT_WAW = /^[وف]?[بلك]?أول(ئك|و|ي|ات)$/;
const ARTICLE = /^[وف]?([بك]?ال|لل)/;
/** Nouns whose joining alif is said with i, whatever their ending. */
const JOINING_NOUNS = /^ا(سم|بن|مرؤ|ثن)/;

export function isVowel(sound: Sound | undefined): boolean {
  return sound !== undefined && 'aiu'.includes(sound[0]);
}

export function isLong(sound: Sound | undefined): boolean {
  return isVowel(sound) && sound?.length === 2;
}

function has(letter: MarkedLetter | undefined, mark: string): boolean {
  return letter?.marks.includes(mark) ?? false;
}

function vowelIn(table: Record<string, Sound>, letter: MarkedLetter): Sound | undefined {
  return [...letter.marks].map((mark) => table[mark]).find(Boolean);
}

function skeleton(letters: MarkedLetter[]): string {
  return letters.map(({ letter }) => letter).join('');
}

/** The vowel that a joining alif is said with when nothing comes before it. */
export function openingVowel(letters: MarkedLetter[]): Sound {
  const written = vowelIn(SHORT_VOWELS, letters[0]);
  if (written) return written;
  if (letters[1]?.letter === 'ل') return 'a';
  return has(letters[2], DAMMA) && !JOINING_NOUNS.test(skeleton(letters)) ? 'u' : 'i';
}

/** After وَ, فَ or كَ an alif is long (وَالِد) unless it opens the word behind that prefix (وَالْقَمَر). */
function joinsPrefix(letters: MarkedLetter[], index: number): boolean {
  const [prefix, rest] = [skeleton(letters.slice(0, index)), skeleton(letters.slice(index + 1))];
  const next = letters[index + 1];
  if (rest.length < 2 || !/^([وف]|[وف]?ك|ت)$/.test(prefix)) return false;
  if (prefix === 'ت') return rest === 'لله';
  if (next.letter === 'ل') {
    return !next.marks || has(next, SUKUN) || rest[1] === 'ا' || (has(next, SHADDA) && 'ذت'.includes(rest[1]));
  }
  return !prefix.endsWith('ك') && (has(next, SUKUN) || (next.letter === 'ت' && has(next, SHADDA)));
}

function isSilent(letters: MarkedLetter[], index: number, previous: Sound | undefined): boolean {
  const { letter, marks } = letters[index];
  const word = skeleton(letters);
  if (letter === 'ا') return index === 0 || previous !== 'a' || joinsPrefix(letters, index);
  if (letter === 'ى') return previous !== 'a';
  if (marks) return false;
  if (letter === 'ل') return has(letters[index + 1], SHADDA);
  if (letter !== 'و') return false;
  const opensUlu = letters[index - 1].letter === 'أ' && SILENT_WAW.test(word) && !has(letters[index + 2], SHADDA);
  return opensUlu || (word.endsWith('عمرو') && index === letters.length - 1 && previous !== 'u');
}

function letterSounds(here: MarkedLetter, isDivine: boolean): Sound[] {
  if (here.letter === 'آ') return ['ء', 'aa'];
  const [vowel, tanween] = [vowelIn(SHORT_VOWELS, here), vowelIn(TANWEEN_VOWELS, here)];
  const feminine = vowel || tanween ? 'ت' : 'ه';
  const consonant = 'أإؤئ'.includes(here.letter) ? 'ء' : here.letter === 'ة' ? feminine : here.letter;
  const consonants = has(here, SHADDA) ? [consonant, consonant] : [consonant];
  if (tanween) return [...consonants, tanween, 'ن'];
  if (has(here, DAGGER_ALIF) || (isDivine && consonant === 'ل' && has(here, SHADDA))) return [...consonants, 'aa'];
  return vowel ? [...consonants, vowel] : consonants;
}

/** A word's ending as it is said before a stop: no short vowel, no tanween, and ة as h. */
function stopped(phonemes: Phoneme[], letters: MarkedLetter[]): Phoneme[] {
  const ending = [...letters].reverse().find(({ letter }) => !'اى'.includes(letter)) ?? letters[0];
  const hasTanween = vowelIn(TANWEEN_VOWELS, ending) !== undefined;
  const vowelAt = phonemes.length - (hasTanween ? 2 : 1);
  const { sound } = phonemes[vowelAt];
  const kept = phonemes.slice(0, vowelAt);
  // A lone syllable, هُوَ and هِيَ would be unrecognisable without their vowel.
  const isKeptWhole = !kept.some((phoneme) => isVowel(phoneme.sound)) || /^[وف]?ه[وي]$/.test(skeleton(letters));
  if (!isVowel(sound) || isLong(sound) || isKeptWhole) return phonemes;
  const { end } = letters[letters.length - 1];
  if (hasTanween && sound === 'a' && ending.letter !== 'ة')
    return [...kept, { ...phonemes[vowelAt], sound: 'aa', end }];
  const [before, last] = kept.slice(-2);
  if (LENGTHENED[last.sound] === before.sound) {
    return [...kept.slice(0, -2), { ...before, sound: before.sound.repeat(2), end }];
  }
  return [...kept.slice(0, -1), { ...last, sound: ending.letter === 'ة' ? 'ه' : last.sound, end }];
}

/** One written word's sounds, without those of an opening joining alif, which depend on what precedes it. */
export function wordPhonemes(letters: MarkedLetter[], isStopped: boolean): Phoneme[] {
  const word = skeleton(letters);
  const isDivine = DIVINE_NAME.test(word);
  const article = ARTICLE.exec(word)?.[0].length ?? 0;
  const hasArticle = article > 0 && (!has(letters[article - 1], KASRA) || word[article] === 'ا');
  const phonemes: Phoneme[] = [];
  letters.forEach((here, index) => {
    const last: Phoneme | undefined = phonemes[phonemes.length - 1];
    if (isSilent(letters, index, last?.sound)) {
      if (last) last.end = here.end;
    } else if (last && !here.marks && LENGTHENED[here.letter] === last.sound) {
      Object.assign(last, { sound: last.sound.repeat(2), end: here.end });
    } else {
      // The i on the lam of الِاسْم is the noun's own vowel.
      const isNouns = has(here, SHADDA) || (index === article - 1 && has(here, KASRA));
      const role = hasArticle && index < article && !isNouns ? 'unstressable' : undefined;
      phonemes.push(
        ...letterSounds(here, isDivine).map((sound): Phoneme => ({ sound, start: here.start, end: here.end, role })),
      );
    }
  });
  return isStopped ? stopped(phonemes, letters) : phonemes;
}

/** The lam of اللَّه is heavy unless an i comes before it. */
export function weighLam(letters: MarkedLetter[], phonemes: Phoneme[], before: Sound | undefined): void {
  const at = phonemes.findIndex(({ sound }, index) => sound === 'ل' && phonemes[index + 1]?.sound === 'ل');
  if (at < 0 || !DIVINE_NAME.test(skeleton(letters)) || (phonemes[at - 1]?.sound ?? before) === 'i') return;
  phonemes[at].sound = phonemes[at + 1].sound = HEAVY_LAM;
}
