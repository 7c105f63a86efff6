/** A phone holds every file from the start, so there is nothing to report; see the web twin. */
export function useCachedPercent(): number | null {
  return null;
}

export function startCaching(): void {}

export function useIsCaching(): boolean {
  return false;
}
