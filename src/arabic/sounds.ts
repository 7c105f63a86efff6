import { lettersOf, stripMarks } from './marks';
import type { MarkedLetter } from './marks';
import { isLong, isVowel, openingVowel, weighLam, wordPhonemes } from './phonemes';
import type { Phoneme, Sound } from './phonemes';
import { vowellingProblems } from './vowelling';

/** Words said in one breath. `close` is the punctuation sign after them, or '' where the text just ends. */
export interface Phrase {
  words: Phoneme[][];
  close: string;
}

/** The vowel that lets a word ending in a consonant run into a joining alif. */
function linkingVowel(written: string, next: MarkedLetter[]): Sound {
  if (/^(وَ|فَ)?مِنْ$/.test(written) && next[1]?.letter === 'ل') return 'a';
  return /([هكت]ُمْ|هِمْ|وْا)$/.test(written) ? 'u' : 'i';
}

/** The last syllable if it is overlong, else the one before if that is heavy, else the third from the end. */
function markStress(word: Phoneme[]): void {
  const vowels = word.flatMap(({ sound, role }, index) => (isVowel(sound) && !role ? [index] : []));
  const weights = vowels.map((at, order) => {
    const syllableEnd = order + 1 < vowels.length ? vowels[order + 1] - 1 : word.length;
    return word[at].sound.length + syllableEnd - at - 1;
  });
  const last = vowels.length - 1;
  const fromEnd = weights[last] >= 3 ? 0 : weights[last - 1] >= 2 ? 1 : 2;
  if (last >= 0) word[vowels[Math.max(0, last - fromEnd)]].role = 'stressed';
}

function phraseWords(phrase: string, offset: number, isStopped: boolean): Phoneme[][] {
  const written = [...phrase.matchAll(/\S+/g)];
  const words: Phoneme[][] = [];
  written.forEach((match, index) => {
    const at = offset + match.index;
    const letters = lettersOf(match[0]).map((letter) => ({
      ...letter,
      start: letter.start + at,
      end: letter.end + at,
    }));
    const phonemes = wordPhonemes(letters, isStopped && index === written.length - 1);
    const previous: Phoneme[] | undefined = words[index - 1];
    if (letters[0].letter === 'ا') {
      const span = { start: letters[0].start, end: letters[0].end };
      const last = previous?.[previous.length - 1];
      if (!last) {
        const isArticle = letters[1]?.letter === 'ل' && !letters[0].marks;
        const role = isArticle || stripMarks(match[0]).length > 4 ? 'unstressable' : undefined;
        phonemes.unshift({ ...span, sound: 'ء' }, { ...span, sound: openingVowel(letters), role });
      } else if (isLong(last.sound)) {
        last.sound = last.sound[0];
      } else if (!isVowel(last.sound)) {
        previous.push({ ...span, sound: linkingVowel(written[index - 1][0], letters), role: 'unstressable' });
      }
    }
    // The alif of أَنَا is said only when no word follows.
    if (index < written.length - 1 && /^(وَ|فَ)?أَنَا$/.test(match[0])) phonemes[phonemes.length - 1].sound = 'a';
    weighLam(letters, phonemes, previous?.[previous.length - 1].sound);
    markStress(phonemes);
    words.push(phonemes);
  });
  return words;
}

/**
 * How a fully vowelled text is said. A word before punctuation is said in pause, and any other exactly as written.
 * Offsets are those of the text's NFC form. Throws on a text that is not fully vowelled.
 */
export function soundsOf(text: string): Phrase[] {
  const normal = text.normalize('NFC');
  const [problem] = vowellingProblems(normal);
  if (problem) throw new Error(`Cannot say "${normal}": ${problem}`);
  const phrases = [...normal.matchAll(/([^.،؟!:؛]+)([.،؟!:؛]?)/g)]
    .filter(([, words]) => words.trim())
    .map((match) => ({ words: phraseWords(match[1], match.index, match[2] !== ''), close: match[2] }));
  const isSayable =
    phrases.length > 0 && phrases.every(({ words }) => words.flat().some(({ sound }) => isVowel(sound)));
  if (!isSayable) throw new Error(`Cannot say "${normal}": it has no vowel`);
  return phrases;
}
