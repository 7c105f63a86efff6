import { once } from 'node:events';
import fs from 'node:fs';
import http from 'node:http';
import type { AddressInfo } from 'node:net';
import os from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import sirv from 'sirv';
import { hashOf, namesUnder } from '../../../scripts/build/files';
import { isDroppedByHosts } from '../../../scripts/build/hosts';
import { releaseOf, writeServiceWorker } from '../../../scripts/build/serviceWorker';
import { clipAt, test as base } from './app';

export const BUILD = process.env.E2E_DIR ?? 'dist/web';
const SUB_PATH = '/some/folder';

/** A static host on a sub-path, which drops the names that real ones drop, behind a network that can be made bad. */
export class Host {
  /** The build without its media, which is served from where it lies. */
  readonly folder = fs.mkdtempSync(path.join(os.tmpdir(), 'site-'));
  url = '';
  latencyMs = 0;
  /** Requests that match get no answer. */
  cut?: RegExp;
  served: string[] = [];
  mostAtOnce = 0;
  private atOnce = 0;
  private readonly shell = sirv(this.folder, { dev: true });
  private readonly media = sirv(BUILD, { dev: true });

  readonly server = http.createServer(async (request, response) => {
    const name = (request.url = request.url!.slice(SUB_PATH.length));
    this.mostAtOnce = Math.max(this.mostAtOnce, ++this.atOnce);
    if (this.latencyMs) await sleep(this.latencyMs);
    this.atOnce--;
    if (this.cut?.test(name)) return response.destroy();
    this.served.push(name.slice(1).split('?')[0]);
    const missing = () => response.writeHead(404).end();
    if (isDroppedByHosts(name)) return missing();
    this.shell(request, response, () => (name.startsWith('/assets/') ? this.media(request, response) : missing()));
  });

  /** Makes the real clips of these texts part of every release that follows. */
  addClips(texts: string[]) {
    const clips = namesUnder(BUILD).filter((name) => name.endsWith('.mp3') && texts.includes(clipAt(name)));
    for (const name of clips) fs.cpSync(path.join(BUILD, name), path.join(this.folder, name));
  }

  stop() {
    this.server.close().closeAllConnections();
  }

  /** A release with scripts of new names, and in place of its media some small files of these names. */
  async deploy(name: string, media: string[]) {
    const at = (...parts: string[]) => path.join(this.folder, ...parts);
    const renamed = (text: string) =>
      text.replace(/(?<=(?:index|media|sections)-)\w{32}(?=\.js)/g, (hash) => hashOf(hash + name));
    for (const file of ['index.html', ...fs.readdirSync(at('js')).map((script) => `js/${script}`)]) {
      const text = fs.readFileSync(at(file), 'utf8');
      fs.rmSync(at(file));
      fs.writeFileSync(at(renamed(file)), renamed(text));
    }
    fs.appendFileSync(at('index.html'), `<meta name="${name}">`);
    fs.rmSync(at('media'), { recursive: true, force: true });
    fs.mkdirSync(at('media'));
    for (const file of media) fs.writeFileSync(at('media', `${file}.mp3`), Buffer.alloc(20_000, file));
    await writeServiceWorker(this.folder, releaseOf(this.folder, media));
  }
}

export const test = base.extend<{ host: Host }>({
  host: async ({ faults, page }, provide) => {
    const host = new Host();
    fs.cpSync(BUILD, host.folder, {
      recursive: true,
      filter: (from) => !from.endsWith(path.join('assets', 'bundled')),
    });
    await once(host.server.listen(0, '127.0.0.1'), 'listening');
    host.url = `http://127.0.0.1:${(host.server.address() as AddressInfo).port}${SUB_PATH}/`;
    await provide(host);
    // An open page would go on asking for files.
    await page.close();
    host.stop();
    fs.rmSync(host.folder, { recursive: true });
    // Chromium logs each request that a cut leaves unanswered.
    faults.splice(0, faults.length, ...faults.filter((fault) => !/net::ERR_|A network error occurred/.test(fault)));
  },
});
