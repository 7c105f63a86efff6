import { create } from 'zustand';
import { CACHING_CHANNEL } from '../contracts/caching';

/** How much of the app is kept for offline use, or null while that is unknown or impossible. */
export const useCachedPercent = create<number | null>(() => null);

export function startCaching(): void {
  // Browsers offer service workers only to secure pages.
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  const channel = new BroadcastChannel(CACHING_CHANNEL);
  channel.onmessage = ({ data }: MessageEvent<number>) => useCachedPercent.setState(data);
  void navigator.serviceWorker.ready.then(() => {
    channel.close();
    useCachedPercent.setState(100);
  });
  // A refused or broken download shows no progress, and is taken up again at the next launch.
  const giveUp = (): void => useCachedPercent.setState((percent) => (percent === 100 ? percent : null));
  navigator.serviceWorker.register('./sw.js').then((registration) => {
    const worker = registration?.installing;
    worker?.addEventListener('statechange', () => worker.state === 'redundant' && giveUp());
  }, giveUp);
}

export function useIsCaching(): boolean {
  return useCachedPercent((percent) => percent !== null && percent < 100);
}
