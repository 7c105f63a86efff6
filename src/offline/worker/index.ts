// The web build's service worker. scripts/build/serviceWorker.ts bundles it with the release's list of files.
import { createPartialResponse } from 'workbox-range-requests';
import { CACHING_CHANNEL, type Release } from '../../contracts/caching';
import { createKeeper } from './keeper';

/** TypeScript's types for workers can't be loaded beside the page's. */
interface WorkerEvent {
  request: Request;
  waitUntil: (work: Promise<unknown>) => void;
  respondWith: (response: Promise<Response>) => void;
}

declare const RELEASE: Release;
declare const self: {
  registration: ServiceWorkerRegistration;
  clients: { claim: () => Promise<void> };
  addEventListener: (
    type: 'install' | 'activate' | 'message' | 'fetch',
    listener: (event: WorkerEvent) => void,
  ) => void;
};

const { registration } = self;
const { scope } = registration;
const channel = new BroadcastChannel(`${CACHING_CHANNEL} ${scope}`);
const keeper = createKeeper(RELEASE, scope, (caching) => channel.postMessage(caching));
const addresses = new Map([...RELEASE.shell, ...RELEASE.media].map((address) => [address.split('?')[0], address]));

/** A first release starts with its shell. An update must be whole first, or it would break an app that works offline. */
async function install(): Promise<void> {
  const outcome = await keeper.keep(registration.active ? 'everything' : 'shell');
  if (outcome !== 'kept') throw new Error(`The release could not be kept: ${outcome}`);
}

/** An update gets here only once the app is closed, so a running page never mixes two releases. */
async function activate(): Promise<void> {
  await self.clients.claim();
  if (!registration.installing && !registration.waiting) await keeper.prune();
}

async function keepTheRest(): Promise<void> {
  if ((await keeper.isComplete()) || registration.installing) return;
  // With no network the check fails, and the page's next message tries again.
  if ((await keeper.keep('everything')) === 'gone') await registration.update().catch(() => undefined);
}

async function answer(request: Request, address: string): Promise<Response> {
  const kept = await caches.match(address, { cacheName: scope }).catch(() => undefined);
  if (!kept) return fetch(request);
  // Safari asks for audio in ranges, and won't play a whole-file answer.
  return request.headers.has('range') ? createPartialResponse(request, kept) : kept;
}

self.addEventListener('install', (event) => event.waitUntil(install()));
self.addEventListener('activate', (event) => event.waitUntil(activate()));
self.addEventListener('message', (event) => event.waitUntil(Promise.race([keepTheRest(), aWhile()])));
self.addEventListener('fetch', (event) => {
  const [url] = event.request.url.split(/[?#]/);
  const address = url.startsWith(scope) && addresses.get(url.slice(scope.length) || 'index.html');
  if (address) event.respondWith(answer(event.request, address));
});

/** Chromium kills a worker whose event lasts five minutes, so each message keeps it only until well after the next. */
function aWhile(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 60_000));
}
