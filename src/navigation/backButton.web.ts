/** Entries beyond the open screens: for the screen that a tap opens, a sheet on it, and a dialog. */
const SPARE_ENTRIES = 3;

function entryNow(): number {
  return (history.state as { entry?: number } | null)?.entry ?? 0;
}

/**
 * Keeps blank entries in the browser's history for Back to use up. They name no screen,
 * so neither Forward nor a reload can lead past the gate.
 */
export function listenToBack(goUp: () => boolean, depth: () => number): () => void {
  let entry = entryNow();
  const fillTo = (count: number): void => {
    while (entry < count) history.pushState({ entry: ++entry }, '');
  };
  // Back skips entries that were not added during a gesture.
  const onGesture = (): void => fillTo(depth() + SPARE_ENTRIES);
  const onMove = (): void => {
    const wentBack = entryNow() < entry;
    entry = entryNow();
    if (!wentBack) return;
    if (goUp()) fillTo(1);
    else history.back();
  };
  const listening = new AbortController();
  const options = { capture: true, signal: listening.signal };
  window.addEventListener('pointerup', onGesture, options);
  window.addEventListener('keydown', ({ key }) => (key === 'Enter' || key === ' ') && onGesture(), options);
  window.addEventListener('popstate', onMove, options);
  return () => listening.abort();
}
