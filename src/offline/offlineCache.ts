import type { Caching } from '../contracts/caching';

/** A phone holds every file from the start, so there is nothing to report; see the web twin. */
export function useCaching(): Caching | null {
  return null;
}

export function startCaching(): void {}

export function useIsCaching(): boolean {
  return false;
}

export async function reloadIfReplaced(): Promise<void> {}
