/** A page can't read the device's volume, so it may always be silent. */
export function watchForSilence(onMaybeSilent: () => void): () => void {
  onMaybeSilent();
  return () => undefined;
}
