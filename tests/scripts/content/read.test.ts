/** @jest-environment node */
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { idProblems } from '../../../scripts/content/ids';
import { withLine } from '../../../scripts/content/lines';
import { readContent } from '../../../scripts/content/read';
import { vocabularyProblems } from '../../../scripts/content/vocabulary';
import { topicSchema } from '../../../src/contracts/topic';

const fruits = JSON.parse(fs.readFileSync('content/topics/fruits.json', 'utf8'));
// A hamza in the title gives decomposing something to do.
const clean = JSON.stringify({ ...fruits, titleAr: 'أَكْل' }, null, 2);
const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'content-'));
afterAll(() => fs.rmSync(folder, { recursive: true }));

function read(data: string | Buffer) {
  const [file, problems] = [path.join(folder, 'fruits.json'), []];
  fs.writeFileSync(file, data);
  return { topic: readContent(file, topicSchema, problems), problems: problems.map(withLine).join('\n') };
}

function edited(change) {
  const topic = JSON.parse(clean);
  change(topic.items[0], topic);
  return JSON.stringify(topic);
}

test.each([
  ['saved on Windows', `\uFEFF${clean.replaceAll('\n', '\r\n')}`],
  ['with shadda typed first', clean.replace(/([\u064B-\u0650])\u0651/g, '\u0651$1')],
  ['decomposed', clean.normalize('NFD')],
  ['with pasted direction marks and spaces', clean.replace(/"wordAr": "/g, '$& \u200F')],
])('a file %s reads the same', (_, text) => {
  expect(text).not.toBe(clean);
  expect(read(text)).toEqual({ topic: read(clean).topic, problems: '' });
});

test.each([
  [edited((item) => (item.wordAr = 'مَكتَب')), /fruits\.json:1: items > apple > wordAr: .*letter 2.*no vowel/],
  [edited((item) => delete item.en), /fruits\.json:1: items > apple > en: the field is missing/],
  [edited((item) => (item.word = 'x')), /fruits\.json:1: items > apple > word: there is no such field/],
  [edited((item) => (item.image = 'apple.png')), /items > apple > image: a picture is named like/],
])('a fault names its file, entry and cause (%#)', (data, message) => {
  expect(read(data).problems).toMatch(message);
});

const banana = '"id": "banana",';
const bananaLine = clean.slice(0, clean.indexOf(banana)).split('\n').length;
const [head, tail] = clean.split(banana).map((text) => Buffer.from(text));

test.each([
  ['"id": "banana"،', 'this is an Arabic comma'],
  ['"id": "banana"', 'a comma is missing'],
  ['"id": "banana", "motion": [1,\n],', 'remove the last comma'],
  ['"id": “banana”,', '“ is out of place'],
  ['"id": "banana,', 'a quotation mark is missing'],
  ['"id": "banana", "id": "fig",', 'the field "id" is there twice'],
  ['"Id": "banana",', 'there is no such field, and "id" is missing'],
  ['"id": "banana", "alsoAr": "موز",', 'items > banana > alsoAr: موز, letter 1'],
  [Buffer.from([0x22, 0xca, 0xdd, 0x22]), 'the file is not UTF-8'],
])('the slip %s gives one error, with its line', (slip, cause) => {
  const { problems } = read(Buffer.concat([head, Buffer.from(slip), tail]));
  expect(problems.split('\n')).toEqual([expect.stringMatching(`fruits.json:${bananaLine}: .*${cause}`)]);
});

test.each([
  [(item, { items }) => (item.wordAr = `الْ${items[1].wordAr}`), /banana: its word is also that of .*apple/],
  [(item, { items }) => (item.image = items[1].image), /banana: its picture is also that of .*apple/],
  [(item) => (item.id = 'banana'), /banana: its id is also/],
  [(item) => (item.alike = ['quince']), /"quince" is not another item/],
  [(item) => (item.letter = { glyph: 'ت', soundAr: 'تَ', exampleAr: item.wordAr }), /does not start with the sound تَ/],
])('repeats and broken links are found (%#)', (change, message) => {
  expect(vocabularyProblems([JSON.parse(edited(change))], (image) => image).join('\n')).toMatch(message);
});

test('a released id may leave only by being retired, and never comes back', () => {
  const released = ['item/a', 'item/b'];
  expect(idProblems(['item/a'], { released, retired: ['item/b'] })).toEqual([]);
  expect(idProblems(['item/a'], { released, retired: [] })).toEqual([expect.stringMatching(/item\/b.*vanished/)]);
  expect(idProblems(released, { released, retired: ['item/b'] })).toEqual([
    expect.stringMatching(/item\/b.*may not be used again/),
  ]);
  expect(idProblems([...released, 'item/c'], { released, retired: [] })).toEqual([
    expect.stringMatching(/item\/c.*new/),
  ]);
});
