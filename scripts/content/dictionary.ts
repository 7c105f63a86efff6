// Compares the vocabulary with a list of vowelled headwords: npm run dictionary -- HEADWORDS.tsv [TOPIC...]
import fs from 'node:fs';
import { stripMarks } from '../../src/arabic/marks';
import { loadContent } from './load';
import { cardsOf, wordKey } from './vocabulary';

/** Evens out what dictionaries vary in: the ending, marks that a long vowel implies, and where lam-alif's go. */
function comparable(word: string): string {
  return wordKey(word.normalize('NFC').replace(/لا([\u064E\u0651]+)/g, 'ل$1ا'))
    .replace(/\u064E(\u0651?[اىة])/g, '$1')
    .replace(/\u064B(\u0651?ى)$/, '$1')
    .replace(/(\u064F\u0651?و|\u0650\u0651?ي)\u0652/g, '$1');
}

/** The bare past tenses that a present-tense verb could come from. */
function pastForms(word: string): string[] {
  const stem = /^[يأت][\u064E\u064F]/.test(word) ? stripMarks(word).slice(1) : '';
  if (!stem) return [];
  const stems = [
    stem,
    stem.replace(/[وي](.)$/, 'ا$1'),
    stem.replace(/[وي]$/, 'ى'),
    stem.replace(/[وي]$/, 'ا'),
    stem.replace(/ى$/, 'ي'),
  ];
  return stems.flatMap((form) => ['', 'ا', 'أ', 'و'].map((prefix) => prefix + form));
}

const [file, ...only] = process.argv.slice(2);
if (!file) throw new Error('Usage: npm run dictionary -- HEADWORDS.tsv [TOPIC...]');
const headwords = new Map<string, string[]>();
for (const [bare, vowelled] of fs
  .readFileSync(file, 'utf8')
  .split('\n')
  .map((line) => line.split('\t'))) {
  if (vowelled) headwords.set(bare, [...(headwords.get(bare) ?? []), vowelled]);
}

const VERDICTS = ['matches', 'verb', 'absent', 'differs'] as const;
const counts = { matches: 0, verb: 0, absent: 0, differs: 0 };
for (const { topic, item } of cardsOf(loadContent([]).topics)) {
  if (item.letter || (only.length && !only.includes(topic.id))) continue;
  const ranks = item.wordAr.split(' ').map((word) => {
    const entries = headwords.get(stripMarks(wordKey(word))) ?? [];
    if (entries.some((entry) => comparable(entry) === comparable(word))) return 0;
    const pasts =
      word.endsWith('\u064F') || /[وىي]$/.test(word)
        ? pastForms(word).flatMap((form) => headwords.get(form) ?? [])
        : [];
    const rank = pasts.length ? 1 : entries.length ? 3 : 2;
    console.log(
      [VERDICTS[rank], `${topic.id}/${item.id}`, word, [...new Set([...entries, ...pasts])].join(' ')].join('\t'),
    );
    return rank;
  });
  counts[VERDICTS[Math.max(...ranks)]]++;
}
console.log('Cards, each counted by its least certain word:', counts);
