export function watchUncaughtErrors(log: (error: unknown) => Promise<unknown>): () => void {
  const listening = new AbortController();
  // Waits for the other listeners, since the speaker excuses the rejections of clips that it cut off.
  const logUnlessExcused = (event: Event, error: unknown): void =>
    void setTimeout(() => event.defaultPrevented || log(error));
  const { signal } = listening;
  window.addEventListener('error', (event) => logUnlessExcused(event, event.error ?? event.message), { signal });
  window.addEventListener('unhandledrejection', (event) => logUnlessExcused(event, event.reason), { signal });
  return () => listening.abort();
}
