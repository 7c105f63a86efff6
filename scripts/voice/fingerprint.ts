import { buildSync } from 'esbuild';

import { dependencies } from './package.json';
import { REFERENCE, planOf } from './plan';

/** The code that these exports run, with all that they import from the project, less comments, layout and types. */
export function codeBehind(exports: string, folder: string, external: string[] = []): string {
  const { outputFiles } = buildSync({
    stdin: { contents: exports, resolveDir: folder },
    external,
    packages: 'external',
    bundle: true,
    platform: 'node',
    format: 'esm',
    minifyWhitespace: true,
    legalComments: 'none',
    write: false,
  });
  return outputFiles[0].text;
}

/** All that turns a plan into an MP3. The planning itself is left out, since each clip's plan is hashed by itself. */
export function synthesisCode(): string {
  const exports = `export { loadKokoro } from './kokoro'; export { speak } from './speak'; export { encodeMp3 } from '../sounds/mp3';`;
  return codeBehind(exports, __dirname, ['./plan', '../../src/*']) + JSON.stringify([dependencies, planOf(REFERENCE)]);
}
