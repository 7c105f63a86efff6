import type { Caching, Release } from '../../contracts/caching';
import { keepAll, keepMediaFile, keepShellFile, type Outcome } from './download';

export interface Keeper {
  /** Fetches what is still missing. A call made meanwhile joins the one under way. */
  keep: (part: 'shell' | 'everything') => Promise<Outcome>;
  /** Reports that everything is kept, if it is. */
  isComplete: () => Promise<boolean>;
  /** Deletes the files of every other release. */
  prune: () => Promise<void>;
}

/** Keeps a release in the one cache that all releases share, so that an unchanged file is never fetched again. */
export function createKeeper(release: Release, scope: string, report: (caching: Caching) => void): Keeper {
  const { id, entry, shell, media } = release;
  const files = [...shell, ...media];
  /** Written last, so that a launch need not list thousands of files. */
  const receipt = `complete?v=${id}`;
  let missing: Set<string> | undefined;
  let running: Promise<Outcome> | undefined;

  async function keptIn(cache: Cache): Promise<Set<string>> {
    return new Set((await cache.keys()).map(({ url }) => url.slice(scope.length)));
  }

  async function missingFrom(cache: Cache): Promise<Set<string>> {
    const kept = await keptIn(cache);
    return new Set(files.filter((file) => !kept.has(file)));
  }

  async function isComplete(): Promise<boolean> {
    const found = await caches.match(receipt, { cacheName: scope });
    if (found) report({ state: 'ready', percent: 100 });
    return Boolean(found);
  }

  async function keep(part: 'shell' | 'everything'): Promise<Outcome> {
    const cache = await caches.open(scope);
    const due = (missing ??= await missingFrom(cache));
    const percent = (): number => Math.min(99, Math.floor(100 - (100 * due.size) / files.length));
    let reported: number | undefined;
    const outcome = await keepAll(
      (part === 'shell' ? shell : files).filter((file) => due.has(file)),
      async (file) => {
        const result = await (shell.includes(file) ? keepShellFile(cache, file, entry) : keepMediaFile(cache, file));
        if (result !== 'kept') return result;
        due.delete(file);
        if (reported !== percent()) report({ state: 'saving', percent: (reported = percent()) });
        return result;
      },
    );
    if (outcome !== 'kept') report({ state: outcome === 'full' ? 'full' : 'waiting', percent: percent() });
    if (due.size === 0) await cache.put(receipt, new Response()).then(isComplete);
    return outcome;
  }

  /** Even opening the cache fails on a full disk, and where a browser blocks storage. */
  function onStorageError({ name }: Error): Outcome {
    report({ state: name === 'QuotaExceededError' ? 'full' : 'impossible', percent: 0 });
    return 'full';
  }

  async function prune(): Promise<void> {
    const cache = await caches.open(scope);
    const others = await keptIn(cache);
    for (const file of [...files, receipt]) others.delete(file);
    const otherCaches = (await caches.keys()).filter((name) => name !== scope && name.endsWith(scope));
    await Promise.all([
      ...[...others].map((file) => cache.delete(file)),
      ...otherCaches.map((name) => caches.delete(name)),
    ]);
  }

  return {
    keep: (part) =>
      (running ??= keep(part)
        .catch(onStorageError)
        .finally(() => (running = undefined))),
    isComplete,
    prune,
  };
}
