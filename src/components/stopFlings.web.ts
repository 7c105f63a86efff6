const prevent = (event: Event): void => event.preventDefault();

/** Chromium takes a quick stroke for a fling, even under `touch-action: none`, and swallows the next tap to stop it. */
export function stopFlings(view: HTMLElement | null): void {
  view?.addEventListener('touchmove', prevent, { passive: false });
}
