import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { codeBehind, synthesisCode } from '../../../scripts/voice/fingerprint';

const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'fingerprint-'));
afterAll(() => fs.rmSync(folder, { recursive: true }));

const GAIN = `export function gain(level: number) { return [level * 0.5, 'dB']; }`;

function codeWith(imported: string): string {
  fs.writeFileSync(path.join(folder, 'say.ts'), `import { gain } from './gain'; export const say = () => gain(2);`);
  fs.writeFileSync(path.join(folder, 'gain.ts'), imported);
  return codeBehind(`export { say } from './say';`, folder);
}

it.each([
  ['a comment', `/** Halves it. */ ${GAIN} // Quietly.`],
  ['layout', `export function gain(\n  level: number,\n) {\n  return [(level * .50), "dB",]\n}`],
  ['a type', `type Zzzzzzzzzzzzzzzzzzzzzzzzz = number; ${GAIN.replace('number', 'Zzzzzzzzzzzzzzzzzzzzzzzzz')}`],
  ['an unused function', `${GAIN} export function other() { return 1; }`],
])('ignores %s', (_, source) => {
  expect(codeWith(source)).toBe(codeWith(GAIN));
});

it('notices a changed number in an imported file', () => {
  expect(codeWith(GAIN.replace('0.5', '0.6'))).not.toBe(codeWith(GAIN));
});

it('covers the speakers, the shaping and the encoder, and not the takes', () => {
  const code = synthesisCode();
  for (const part of ['hm_omega', 'pharynx', 'audio/mpeg']) expect(code).toContain(part);
  expect(code).not.toContain('stressedVowel');
});
