// npm run voice                                 makes the clips that are missing or out of date
// npm run voice -- --list                       lists every clip's id and text, in the order for recording
// npm run voice -- --say TEXTS.txt --out DIR    speaks any lines into DIR, with a clips.tsv
// npm run voice -- --measure                    measures the lengths and formants of every consonant and vowel
// --model DIR uses a copy of the model instead of downloading it.
import fs from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { lock } from 'proper-lockfile';

import { loadContent } from '../content/load';
import { report } from '../content/report';
import { spokenTexts } from '../content/spoken';
import { inProject } from '../paths';
import { promptsOf } from '../record/prompts';
import { downloadedModel, installRuntime } from './install';
import { writeWhole } from './manifest';
import { measure } from './measure';
import { FOLDERS, clipId, failure, clipSpecsFor } from './clipSpecs';
import { shareOut, startWorkers } from './workerPool';
import type { WorkerPool } from './workerPool';
import { updateClips } from './update';

const { values: options } = parseArgs({
  options: {
    list: { type: 'boolean' },
    measure: { type: 'boolean' },
    say: { type: 'string' },
    out: { type: 'string' },
    model: { type: 'string' },
  },
});

async function installedModel(): Promise<string> {
  installRuntime();
  return options.model ? inProject(options.model) : downloadedModel();
}

async function workersFor(count: number): Promise<WorkerPool> {
  return startWorkers(await installedModel(), count);
}

function showProgress(done: number, total: number): void {
  if (process.stdout.isTTY) process.stdout.write(`\r${done} of ${total} clips${done === total ? '\n' : ''}`);
  else if (done % 100 === 0 || done === total) console.log(`${done} of ${total} clips`);
}

async function makeMissing(): Promise<void> {
  fs.mkdirSync(inProject('.cache'), { recursive: true });
  // A second run waits its turn, and reads the content only then.
  const release = await lock(inProject('.cache/voice'), {
    realpath: false,
    stale: 60_000,
    retries: { forever: true, maxTimeout: 2000 },
  });
  const unreadable: string[] = [];
  const texts = spokenTexts(loadContent(unreadable));
  const { specs, problems } = clipSpecsFor(texts, FOLDERS.recordings);
  // Content that cannot be read would look unused, and lose its clips.
  const isWhole = unreadable.length === 0;
  const failures = await updateClips(FOLDERS.speech, specs, {
    startWorkers: workersFor,
    onProgress: showProgress,
    prunes: isWhole,
  });
  await release();
  report([...unreadable, ...problems, ...failures], `All ${specs.length} clips are up to date.`);
}

async function sayLines(file: string, folder: string): Promise<void> {
  const lines = fs
    .readFileSync(file, 'utf8')
    .normalize('NFC')
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean);
  const pool = await workersFor(lines.length);
  const [rows, failures]: string[][] = [[], []];
  fs.mkdirSync(folder, { recursive: true });
  await shareOut(pool, lines, async (text, worker) => {
    const clip = path.join(folder, `${clipId(text)}.mp3`);
    try {
      writeWhole(clip, await pool.say(text, worker));
      rows.push(`${text}\t${clip}\n`);
    } catch (error) {
      failures.push(failure({ text, kind: 'sentence', where: file }, error));
    }
    showProgress(rows.length + failures.length, lines.length);
  });
  fs.writeFileSync(path.join(folder, 'clips.tsv'), rows.join(''));
  report(failures, `The clips are in ${folder}.`);
}

async function main(): Promise<void> {
  if (options.list) {
    for (const { id, group, text } of promptsOf(loadContent([]))) console.log(`${id}\t${group}\t${text}`);
  } else if (options.measure) {
    const folder = await installedModel();
    const { loadKokoro } = await import('./kokoro');
    report(await measure(await loadKokoro(folder)), 'Every measurement is within its rule.');
  } else if (options.say && options.out) {
    await sayLines(inProject(options.say), inProject(options.out));
  } else if (options.say || options.out) {
    throw new Error('--say and --out go together.');
  } else {
    await makeMissing();
  }
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
