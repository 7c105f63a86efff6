interface Hermes {
  enablePromiseRejectionTracker(options: { allRejections: true; onUnhandled(id: number, error: unknown): void }): void;
}

/** An effect. Hears of errors in handlers, timers and promises, which reach no error boundary. See the web twin. */
export function watchUncaughtErrors(log: (error: unknown) => Promise<unknown>): () => void {
  const previous = ErrorUtils.getGlobalHandler();
  // React Native's handler ends the app on a fatal error, so it waits until the log is saved.
  ErrorUtils.setGlobalHandler((error, isFatal) => void log(error).finally(() => previous(error, isFatal)));
  // Hermes has one tracker, which React Native uses in development.
  if (!__DEV__) {
    const { HermesInternal: hermes } = globalThis as { HermesInternal?: Hermes };
    hermes?.enablePromiseRejectionTracker({ allRejections: true, onUnhandled: (_id, error) => void log(error) });
  }
  return () => ErrorUtils.setGlobalHandler(previous);
}
