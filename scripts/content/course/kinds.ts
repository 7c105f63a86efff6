import { isSunLetter, joins } from '../../../src/arabic/letters';
import * as mark from '../../../src/arabic/marks';
import { lettersOf, stripMarks, type MarkedLetter } from '../../../src/arabic/marks';
import { syllablesOf } from '../../../src/arabic/syllables';

/** The bin that a vowelled text belongs in, or nothing if the rule does not apply or is not clear-cut for it. */
type Kind = (text: string) => string | undefined;

const VOWELS = { kasra: mark.KASRA, damma: mark.DAMMA, fatha: mark.FATHA };
const TANWEENS = { kasra: mark.KASRATAN, damma: mark.DAMMATAN, fatha: mark.FATHATAN };
const MADDS = { alif: /\u064E\u0651?ا/, waw: /\u064F\u0651?و(?!\p{M})/u, yaa: /\u0650\u0651?ي(?!\p{M})/u };
const SEATS: Record<string, string> = { kasra: 'yaa', damma: 'waw', fatha: 'alif' };

function nameIn(table: Record<string, string>, marks = ''): string | undefined {
  return Object.keys(table).find((name) => marks.includes(table[name]));
}

function byLastLetter(bins: Record<string, string>): Kind {
  return (text) => bins[stripMarks(text).slice(-1)];
}

function lam(text: string): string | undefined {
  const [alif, article, first] = lettersOf(text);
  if (alif?.letter !== 'ا' || alif.marks || article?.letter !== 'ل' || !first) return undefined;
  return isSunLetter(first.letter) ? 'sun' : 'moon';
}

function madd(text: string): string | undefined {
  const found = Object.entries(MADDS).filter(([, pattern]) => pattern.test(text));
  return found.length > 1 ? undefined : (found[0]?.[0] ?? 'none');
}

function medialSeat(before: MarkedLetter, hamza: MarkedLetter): string | undefined {
  const isStill = !nameIn(VOWELS, before.marks);
  if (isStill && before.letter === 'ي') return 'yaa';
  if (isStill && 'او'.includes(before.letter) && hamza.marks.includes(mark.FATHA)) return 'line';
  return SEATS[nameIn(VOWELS, before.marks + hamza.marks) ?? ''];
}

/** Where the vowels put the word's last hamza, whatever seat it is written on. */
function hamzaSeat(text: string): string | undefined {
  const letters = lettersOf(text);
  const index = letters.findLastIndex(({ letter }) => 'أؤئء'.includes(letter));
  if (index < 1) return undefined;
  const [before, hamza, after] = letters.slice(index - 1);
  return after ? medialSeat(before, hamza) : (SEATS[nameIn(VOWELS, before.marks) ?? ''] ?? 'line');
}

/** The sign that the wording calls for, whichever sign is written. */
function punctuation(text: string): string | undefined {
  const words = text.replace(/[.،؟!:]/g, '');
  if (/^مَا أَ.ْ.َ.َ /.test(words)) return 'wonder';
  const [first, ...rest] = stripMarks(words).split(' ');
  if (['ما', 'ماذا', 'هل', 'أين', 'متى', 'كيف', 'كم'].includes(first)) return 'question';
  if (['قال', 'قالت'].includes(first)) return 'colon';
  if (rest.includes('ثم')) return 'comma';
  // Any other statement can be asked with a rising voice, so only a reply is sure of its full stop.
  return ['نعم', 'شكرا'].includes(first) ? 'stop' : undefined;
}

function tanweenAlif(text: string): string | undefined {
  if (!text.includes(mark.FATHATAN)) return undefined;
  return /(ة|اء|أ|ى)$/.test(stripMarks(text).replace(/ا$/, '')) ? 'without' : 'with';
}

/** The lessons teach pieces of two letters at most, by which كِتَاب has three, where the ear hears two. */
function syllables(text: string): string | undefined {
  const pieces = syllablesOf(text);
  return pieces.some(({ spoken }) => lettersOf(spoken).length > 2) ? undefined : String(pieces.length);
}

function silentLetter(text: string): string {
  return lam(text) === 'sun' || /\u064Fوا$|^عَمْرو$|^أُولَٰ/.test(text) ? 'silent' : 'spoken';
}

/** The rules whose keys follow from a word's letters and marks. The others list their words in rules.json. */
export const KINDS: Record<string, Kind | undefined> = {
  lam,
  madd,
  punctuation,
  syllables,
  'hamza-seat': hamzaSeat,
  'tanween-alif': tanweenAlif,
  'silent-letter': silentLetter,
  vowel: (text) => (lettersOf(text).length === 1 ? nameIn(VOWELS, text) : undefined),
  weight: (text) => (/^[خصضغطقظ]/.test(text) ? 'heavy' : /^[ارل]/.test(text) ? undefined : 'light'),
  sukun: (text) => (text.includes(mark.SUKUN) ? 'with' : 'without'),
  shadda: (text) => (text.includes(mark.SHADDA) ? 'with' : 'without'),
  'shadda-vowel': (text) => nameIn(VOWELS, lettersOf(text).find(({ marks }) => marks.includes(mark.SHADDA))?.marks),
  length: (text) => (madd(text) === 'none' ? 'short' : 'long'),
  tanween: (text) => nameIn(TANWEENS, text),
  noon: (text) => byLastLetter({ ن: 'noon' })(text) ?? (nameIn(TANWEENS, text) && 'tanween'),
  taa: byLastLetter({ ة: 'tied', ت: 'open', ه: 'haa' }),
  'soft-alif': byLastLetter({ ا: 'upright', ى: 'maqsura', ي: 'yaa' }),
  joining: (text) => (joins(text, mark.TATWEEL) ? 'joins' : 'apart'),
  'first-hamza': (text) => ({ ا: 'wasl', أ: 'qat', إ: 'qat' })[text[0]],
  'unwritten-alif': (text) => (text.includes(mark.DAGGER_ALIF) ? 'unwritten' : 'written'),
  doer: (text) => ({ أ: 'i', ن: 'we', ي: 'he', ت: 'she' })[text[0]],
  mine: (text) => (/\u0650\u0651?ي$/.test(text) ? 'mine' : 'other'),
};

/** The rules that are about one end of a word, and the index of that letter. */
export const DECIDING_LETTER: Record<string, 0 | -1 | undefined> = {
  'first-hamza': 0,
  taa: -1,
  'soft-alif': -1,
  'tanween-alif': -1,
};
