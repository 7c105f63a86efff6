import fc from 'fast-check';
import { readBackup, writeBackup } from '../../src/storage/backup/backupText';
import { pack, unpack } from '../../src/storage/backup/packedText';
import { anyProgress, sixVariedChildren } from '../support/progress';

const named = (held) => held.map((progress, avatar) => ({ id: `child-${avatar}`, avatar, progress }));
const children = named(fc.sample(anyProgress, { seed: 1, numRuns: 2 }));
const text = writeBackup(children);

function edited(edit): string {
  const backup = JSON.parse((unpack(text) as { json: string }).json);
  edit(backup);
  return pack(JSON.stringify(backup));
}

it('reads back whatever it wrote', () => {
  const families = fc.array(anyProgress, { minLength: 1, maxLength: 6 }).map(named);
  fc.assert(
    fc.property(families, (family) => expect(readBackup(writeBackup(family))).toEqual({ children: family })),
    { seed: 1 },
  );
});

it("fits six children who have done everything in half of Android's 1 MB, at two bytes a character", () => {
  const family = sixVariedChildren();
  const backup = writeBackup(family);
  expect(backup.length).toBeLessThan(250_000);
  expect(readBackup(backup)).toMatchObject({
    children: family.map(({ progress: { memory } }) => ({ progress: { memory } })),
  });
});

it.each(
  Object.entries({
    'a byte order mark': `\uFEFF${text}`,
    'Windows line ends': text.replaceAll('\n', '\r\n'),
    'old Mac line ends': text.replaceAll('\n', '\r'),
    'no line ends': text.replaceAll('\n', ''),
    'a quoted reply around it': `مرحبا [end]\n${text.replace(/^/gm, '> ')}\nSent from my phone`,
  }),
)('reads a backup with %s', (_, changed) => {
  expect(readBackup(changed)).toEqual({ children });
});

it('refuses a backup that is cut anywhere, lacks a line, or has a character changed', () => {
  const [start, lines] = [text.indexOf('\n') + 1, text.trim().split('\n')];
  const spoilt = lines.slice(1).map((lost) => lines.filter((line) => line !== lost).join('\n'));
  for (let at = start; at < text.length - 1; at++) spoilt.push(text.slice(0, at));
  for (let at = start; at < text.length - 20; at += 7)
    spoilt.push(text.slice(0, at) + (text[at] === 'A' ? 'B' : 'A') + text.slice(at + 1));
  for (const each of spoilt) expect(readBackup(each)).toEqual({ problem: 'copyCutOff' });
});

it.each([
  ['an empty file', 'copyForeign', ''],
  ["another app's file", 'copyForeign', '{"format":1,"data":[]}'],
  ['one child twice', 'copyForeign', edited(({ children }) => (children[1].id = children[0].id))],
  ['an id that would break a key', 'copyForeign', edited(({ children }) => (children[1].id = 'a:b'))],
  ['a thirteenth avatar', 'copyForeign', edited(({ children }) => (children[1].avatar = 12))],
  [
    "a bad value in the last child's last group",
    'copyCutOff',
    edited(({ kinds }) => (kinds.minutes.data.children[1][''] = [-1])),
  ],
  ['a later wrapping', 'copyNewer', text.replace('backup-1', 'backup-2')],
  ['a later format of one kind', 'copyNewer', edited(({ kinds }) => kinds.games.format++)],
  ['a kind that is not ours yet', 'copyNewer', edited(({ kinds }) => (kinds.songs = kinds.games))],
  ['a huge text', 'copyOversized', text.padEnd(1_000_001)],
  ['a small text that inflates hugely', 'copyOversized', pack(' '.repeat(5_000_000))],
])('refuses %s as %s', (_, problem, backup) => {
  expect(readBackup(backup)).toEqual({ problem });
});
