import { once } from 'node:events';
import fs from 'node:fs';
import http from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';

import { buildSync } from 'esbuild';

import { soundProblem } from '../content/speech';
import { FONT_FILES } from '../fonts/files';
import { compose } from '../pictures/compose';
import { decodeSound, encodeWav } from '../sounds/codec';
import { findSpeech } from '../voice/findSpeech';
import { writeWhole } from '../voice/manifest';
import { matchRecordings } from '../voice/recordings';
import type { Prompt } from './prompts';

export interface ListedPrompt extends Prompt {
  isRecorded: boolean;
}

export interface Booth {
  url: string;
  close: () => void;
}

type Reply = [status: number, type: string, body: string | Uint8Array];

const TEXT = 'text/plain; charset=utf-8';
const NOT_FOUND: Reply = [404, TEXT, 'not found'];
const LARGEST_UPLOAD = 10_000_000;

function pageFiles(): Map<string, Reply> {
  const script = buildSync({ entryPoints: [path.join(__dirname, 'page/index.ts')], bundle: true, write: false });
  return new Map([
    ['/', [200, 'text/html', fs.readFileSync(path.join(__dirname, 'page/index.html'))]],
    ['/index.js', [200, 'text/javascript', script.outputFiles[0].contents]],
    ['/font.ttf', [200, 'font/ttf', fs.readFileSync(FONT_FILES.taught.made)]],
  ]);
}

/** Serves the recording page on loopback, and saves what it records into `folder`. Port 0 takes any free one. */
export async function openBooth(prompts: Prompt[], folder: string, port: number): Promise<Booth> {
  const files = pageFiles();
  fs.mkdirSync(folder, { recursive: true });
  const { fileOf } = matchRecordings(fs.readdirSync(folder), new Map(prompts.map(({ text, id }) => [text, id])));

  /** The whole take is kept, so that it can be trimmed afresh. One that the check would refuse is not kept. */
  async function save({ id, text }: Prompt, request: http.IncomingMessage): Promise<Reply> {
    if (!(Number(request.headers['content-length']) <= LARGEST_UPLOAD)) return [413, TEXT, 'the recording is too long'];
    const wave = await decodeSound(await buffer(request));
    const problem = soundProblem(findSpeech(wave), { text, source: 'recording' });
    if (problem) throw new Error(`the recording ${problem}`);
    const [earlier, file] = [fileOf.get(text), `${id}.wav`];
    writeWhole(path.join(folder, file), encodeWav(wave));
    fileOf.set(text, file);
    // A file that someone added by hand is set aside, not lost: a name with a leading dot is ignored.
    if (earlier && earlier !== file) fs.renameSync(path.join(folder, earlier), path.join(folder, `.${earlier}`));
    return [200, TEXT, 'saved'];
  }

  async function answer(request: http.IncomingMessage): Promise<Reply> {
    // Another site could point its own name at loopback.
    if (!/^(127\.0\.0\.1|localhost):\d+$/.test(request.headers.host ?? '')) return [403, TEXT, 'loopback only'];
    const { url = '', method } = request;
    if (url === '/prompts') {
      const listed = prompts.map((prompt): ListedPrompt => ({ ...prompt, isRecorded: fileOf.has(prompt.text) }));
      return [200, 'application/json', JSON.stringify(listed)];
    }
    const [, kind, id] = url.split('/');
    const prompt = prompts.find((each) => each.id === id);
    if (kind === 'pictures' && prompt?.image) return [200, 'image/svg+xml', compose(prompt.image).svg];
    if (kind !== 'recordings' || !prompt) return files.get(url) ?? NOT_FOUND;
    if (method === 'PUT') return save(prompt, request);
    const file = fileOf.get(prompt.text);
    if (!file) return NOT_FOUND;
    return [200, 'audio/wav', encodeWav(findSpeech(await decodeSound(fs.readFileSync(path.join(folder, file)))))];
  }

  const server = http.createServer(async (request, response) => {
    const [status, type, body] = await answer(request).catch((error: Error): Reply => [422, TEXT, error.message]);
    response.writeHead(status, { 'content-type': type, 'cache-control': 'no-store' }).end(body);
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/`,
    close: () => server.close().closeAllConnections(),
  };
}
