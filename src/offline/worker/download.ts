/** `gone` means that the host answered without the file, as it does once it holds another release. */
export type Outcome = 'kept' | 'gone' | 'unreachable' | 'full';

/** More than HTTP/1.1's six connections, so that none of them waits for the disk. */
const AT_ONCE = 16;
const MEDIA_TIMEOUT_MS = 30_000;

/** Fetches one file into the cache, if `isRight` accepts what the host sent. */
async function keep(
  cache: Cache,
  address: string,
  options: RequestInit,
  isRight: (body: Blob) => boolean | Promise<boolean>,
): Promise<Outcome> {
  try {
    const response = await fetch(address, options);
    // Chromium keeps a script's compiled code only with the response that the host sent.
    const script = address.endsWith('.js') ? response.clone() : undefined;
    const body = await response.blob();
    if (response.status >= 500) return 'unreachable';
    if (!response.ok || !(await isRight(body))) return 'gone';
    // The rest is made anew, since a browser will not open a page from a response that was redirected.
    await cache.put(address, script ?? new Response(body));
    return 'kept';
  } catch (error) {
    return (error as Error).name === 'QuotaExceededError' ? 'full' : 'unreachable';
  }
}

/** Some hosts answer for a missing file with their home page. */
function isNoPage(body: Blob): boolean {
  return !body.type.startsWith('text/html');
}

/** A deployment may fall between the worker and its page, so the page must be the one that loads `entry`. */
export function keepShellFile(cache: Cache, address: string, entry: string): Promise<Outcome> {
  return keep(cache, address, {}, async (body) =>
    address.startsWith('index.html')
      ? (await body.text()).includes(entry)
      : address.includes('.html') || isNoPage(body),
  );
}

/** It bypasses the browser's own cache, which would hold everything a second time. */
export function keepMediaFile(cache: Cache, address: string): Promise<Outcome> {
  const signal = AbortSignal.timeout(MEDIA_TIMEOUT_MS);
  return keep(cache, address, { cache: 'no-store', priority: 'low', signal }, isNoPage);
}

/** Keeps the files in order, several at once. It passes over those that are gone, and stops at any other failure. */
export async function keepAll(addresses: string[], keepOne: (address: string) => Promise<Outcome>): Promise<Outcome> {
  const queue = addresses.values();
  let hindrance: Outcome | undefined;
  let result: Outcome = 'kept';
  const work = async (): Promise<void> => {
    for (const address of queue) {
      const outcome = await keepOne(address);
      if (outcome === 'gone') result = outcome;
      else if (outcome !== 'kept') hindrance ??= outcome;
      if (hindrance) return;
    }
  };
  await Promise.all(Array.from({ length: AT_ONCE }, work));
  return hindrance ?? result;
}
