import { matchRecordings } from '../../../scripts/voice/recordings';

const TEXTS = ['أَرْنَب', 'سُكَّر', 'جَمَل', 'جُمَل', 'قَالَ: نَعَمْ.', 'رَائِع', 'رَائِع!'].map((text) => text.normalize('NFC'));
const ids = new Map(TEXTS.map((text, at) => [text, `s_${at}`]));

it.each([
  ['its id', 'S_2.wav', 2],
  ['a decomposed hamza, as macOS writes it', `${TEXTS[0].normalize('NFD')}.wav`, 0],
  ['a shadda typed first', 'س\u064Fك\u0651\u064Eر.mp3', 1],
  ['tatweel and a direction mark', '\u200Fجَـمَـل.WAV', 2],
  ['bare letters that only one text has', 'سكر.wav', 1],
  ['no punctuation, as Windows needs', 'قَالَ نَعَمْ.wav', 4],
  ['the exact text, where punctuation alone differs', 'رَائِع!.wav', 6],
])('knows a file by %s', (_, file, text) => {
  expect(matchRecordings([file, 'README.md', '.DS_Store', 'Thumbs.db'], ids)).toEqual({
    fileOf: new Map([[TEXTS[text], file]]),
    problems: [],
  });
});

it.each([
  [['قلم.wav'], 'قلم.wav: its name matches no clip'],
  [['جمل.wav'], 'جمل.wav: its name matches several clips (جَمَل | جُمَل)'],
  [['سكر.wav', 's_1.mp3'], 's_1.mp3: سكر.wav is a recording of the same text'],
])('refuses %s', (files, problem) => {
  expect(matchRecordings(files, ids).problems).toEqual([expect.stringContaining(problem)]);
});
