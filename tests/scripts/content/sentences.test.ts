/** @jest-environment node */
import fs from 'node:fs';
import { vocabularyProblems } from '../../../scripts/content/vocabulary';
import type { Entry, Topic } from '../../../src/contracts/topic';

const fruits: Topic = JSON.parse(fs.readFileSync('content/topics/fruits.json', 'utf8'));
const BOTH = 'مَعِي تُفَّاحَةٌ وَمَوْزَةٌ.'.normalize('NFC');

function problemsWith(sentence: string | undefined, rest: Partial<Entry> = {}): string[] {
  const changes: Record<string, Partial<Entry>> = {
    apple: { sentenceAr: sentence?.normalize('NFC'), ...rest },
    banana: { sentenceAr: BOTH },
  };
  const items = fruits.items
    .filter(({ id }) => id in changes)
    .map((item) => ({ ...item, alike: [], ...changes[item.id] }));
  return vocabularyProblems([{ ...fruits, items }], (image) => image);
}

test('a short sentence that holds its word passes', () => {
  expect(problemsWith('مَا أَطْيَبَ التُّفَّاحَةَ!')).toEqual([]);
});

test('a card that is itself a sentence needs no other', () => {
  expect(problemsWith(undefined, { isSentence: true })).toEqual([]);
});

test.each([
  [undefined, /apple: it needs a sentenceAr/],
  ['مَا أَطْيَبَ الْعِنَبَ!', /apple > sentenceAr: it does not hold/],
  ['التُّفَّاحَةُ حَمْرَاءُ.', /apple > sentenceAr: it has 2 words/],
  ['أَنَا آكُلُ تُفَّاحَةً حَمْرَاءَ كُلَّ يَوْمٍ.', /apple > sentenceAr: it has 6 words/],
  ['مَا أَطْيَبَ التُّفَّاحَةَ', /apple > sentenceAr: it must end with/],
  [BOTH, /banana: its sentence is also that of .*apple/],
])('a faulty sentence is named (%#)', (sentence, message) => {
  expect(problemsWith(sentence)).toEqual([expect.stringMatching(message)]);
});
