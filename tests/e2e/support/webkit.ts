import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import net, { type AddressInfo } from 'node:net';
import { test as base, expect } from '@playwright/test';
import which from 'which';

const CAPABILITIES = { 'webkitgtk:browserOptions': { args: ['--automation', '--autoplay-policy=deny'] } };

async function call(url: string, body?: object, method = body ? 'POST' : 'GET') {
  const response = await fetch(url, { method, body: JSON.stringify(body) });
  const { value } = await response.json();
  if (!response.ok) throw new Error(`${value.error}: ${value.message}`);
  return value;
}

async function freePort() {
  const server = net.createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** Debian's WebKitGTK, which Playwright can't drive, over WebDriver. It is not Safari. */
export class WebKit {
  constructor(private readonly session: string) {}

  send(command: string, body?: object) {
    return call(`${this.session}/${command}`, body);
  }

  /** Runs a function in the page. WebKit may count that as a gesture. */
  run(script: (...args: any[]) => unknown, ...args: unknown[]) {
    return this.send('execute/sync', { script: `return (${script})(...arguments)`, args });
  }

  /** Waits until the element is shown and nothing covers it. */
  async click(...testIds: string[]) {
    const centreOf = (testId: string) => {
      for (const view of document.querySelectorAll(`[data-testid="${testId}"]`)) {
        const box = view.getBoundingClientRect();
        const [x, y] = [box.x + box.width / 2, box.y + box.height / 2].map(Math.round);
        if (view.contains(document.elementFromPoint(x, y))) return { x, y };
      }
    };
    for (const testId of testIds) {
      let centre;
      await expect.poll(async () => (centre = await this.run(centreOf, testId)), { message: testId }).toBeTruthy();
      const presses = ['pointerDown', 'pointerUp'].map((type) => ({ type, button: 0 }));
      const actions = [{ type: 'pointerMove', ...centre }, ...presses];
      await this.send('actions', { actions: [{ type: 'pointer', id: 'mouse', actions }] });
    }
  }

  /** It fails if a picture can't be drawn. */
  async screenshot(name: string) {
    await this.run(() => Promise.all([...document.images].map((image) => image.decode())));
    // A large picture is painted only some frames after it is first asked for.
    await this.send('screenshot');
    await this.run(() => new Promise((resume) => setTimeout(resume, 300)));
    fs.writeFileSync(base.info().outputPath(`${name}.png`), await this.send('screenshot'), 'base64');
  }
}

export const test = base.extend<{ webkit: WebKit }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  webkit: async ({}, provide) => {
    base.skip(!process.env.CI && !which.sync('WebKitWebDriver', { nothrow: true }), 'It needs webkit2gtk-driver');
    const port = await freePort();
    const url = `http://127.0.0.1:${port}`;
    const driver = spawn('xvfb-run', ['-a', 'WebKitWebDriver', `--port=${port}`, '--host=127.0.0.1'], {
      detached: true,
      stdio: 'ignore',
    });
    try {
      await expect(() => call(`${url}/status`)).toPass({ timeout: 30_000 });
      const { sessionId } = await call(`${url}/session`, { capabilities: { alwaysMatch: CAPABILITIES } });
      await provide(new WebKit(`${url}/session/${sessionId}`));
      await call(`${url}/session/${sessionId}`, undefined, 'DELETE');
    } finally {
      process.kill(-driver.pid!);
    }
  },
});
