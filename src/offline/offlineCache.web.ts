import { create } from 'zustand';
import { CACHING_CHANNEL, type Caching } from '../contracts/caching';

const NUDGE_MS = { first: 1000, longest: 15_000 };

/** Null until the service worker has reported. */
export const useCaching = create<Caching | null>(() => null);

let hasStarted = false;
let registration: ServiceWorkerRegistration | undefined;
let timer: ReturnType<typeof setTimeout> | undefined;

function report(caching: Caching): void {
  // An update that is still downloading does not make this release less ready.
  if (useCaching.getState()?.state !== 'ready') useCaching.setState(caching, true);
}

async function register(): Promise<void> {
  try {
    registration = await navigator.serviceWorker.register('./sw.js');
  } catch (error) {
    report({ state: error instanceof TypeError ? 'waiting' : 'impossible', percent: 0 });
  }
}

/** A browser stops a worker that hears nothing. Each message keeps it going, or makes it try again. */
function nudge(nextInMs = NUDGE_MS.first): void {
  clearTimeout(timer);
  if (useCaching.getState()?.state === 'ready') return;
  const worker = registration?.waiting ?? registration?.active;
  if (worker) worker.postMessage('keep');
  else if (!registration?.installing) void register();
  timer = setTimeout(() => {
    const isSaving = useCaching.getState()?.state === 'saving';
    nudge(isSaving ? NUDGE_MS.first : Math.min(1.5 * nextInMs, NUDGE_MS.longest));
  }, nextInMs);
}

export function startCaching(): void {
  if (__DEV__ || hasStarted) return;
  hasStarted = true;
  // Browsers offer service workers only to secure pages.
  if (!('serviceWorker' in navigator)) return report({ state: 'impossible', percent: 0 });
  const channel = new BroadcastChannel(`${CACHING_CHANNEL} ${new URL('./', location.href)}`);
  channel.onmessage = ({ data }: MessageEvent<Caching>) => report(data);
  window.addEventListener('online', () => nudge());
  void navigator.serviceWorker.ready.then(register).then(() => nudge());
  nudge();
}

/** Whether keeping has begun and is not done, for whatever reason. */
export function useIsCaching(): boolean {
  return useCaching((caching) => caching !== null && caching.state !== 'ready' && caching.state !== 'impossible');
}

/** Opens the new release if the host has replaced this page's, whose other scripts are then gone. */
export async function reloadIfReplaced(): Promise<void> {
  const entryOf = (page: Document): string | null | undefined =>
    page.querySelector('script[src*="js/index-"]')?.getAttribute('src');
  try {
    const response = await fetch('./', { cache: 'reload' });
    const entry = entryOf(new DOMParser().parseFromString(await response.text(), 'text/html'));
    if (entry && entry !== entryOf(document)) location.reload();
  } catch {
    // With no network there is no other release to open.
  }
}
