const PLAY_REJECTIONS = ['AbortError', 'NotAllowedError', 'NotSupportedError'];

/** expo-audio drops the promise of `play()`, which rejects on a quick replace, blocked autoplay or a bad file. */
export function ignoreInterruptedPlays(): void {
  window.addEventListener('unhandledrejection', (event) => {
    if (event.reason instanceof DOMException && PLAY_REJECTIONS.includes(event.reason.name)) event.preventDefault();
  });
}
