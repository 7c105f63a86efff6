// Opens the recording booth: npm run record -- [--port N] [--out DIR] [--no-open]
import { parseArgs } from 'node:util';

import open from 'open';

import { loadContent } from '../content/load';
import { report } from '../content/report';
import { FOLDERS } from '../voice/clipSpecs';
import { promptsOf } from './prompts';
import { openBooth } from './server';

async function main(): Promise<void> {
  // A fixed port, because a browser remembers its leave to use the microphone by address.
  const { values } = parseArgs({
    options: {
      port: { type: 'string', default: '4180' },
      out: { type: 'string', default: FOLDERS.recordings },
      'no-open': { type: 'boolean' },
    },
  });
  const problems: string[] = [];
  const content = loadContent(problems);
  if (problems.length > 0) return report(problems, '');
  const { url } = await openBooth(promptsOf(content), values.out, Number(values.port));
  console.log(`The booth is at ${url}\nEnd it with Ctrl+C. Then npm run voice puts the recordings into the app.`);
  if (!values['no-open']) await open(url);
}

main().catch((error: Error) => report([error.message], ''));
