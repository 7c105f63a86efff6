import type { Ending, Player } from './speaker';

/** Buttons prevent the click that would follow a touch. */
const GESTURES = ['touchend', 'click', 'keydown'];

let hasBeenTapped = false;

/** WebKit grants sound to each element separately, and expo-audio makes a new one for every clip. This one lasts. */
export function createPlayer(): Player {
  const audio = new Audio();
  audio.preload = 'auto';
  let isUnlocked = false;
  let listener: ((ending: Ending) => void) | undefined;

  function unlock(): void {
    // The touch that ends a scroll grants nothing.
    if (isUnlocked || navigator.userActivation?.isActive === false) return;
    isUnlocked = hasBeenTapped = true;
    // Loading during a gesture wins the grant for good, and makes no sound.
    if (!listener) audio.load();
  }
  for (const gesture of GESTURES) window.addEventListener(gesture, unlock, { capture: true, passive: true });
  // A recent tap may or may not still win the grant, so the next one unlocks it all the same.
  if (navigator.userActivation?.isActive) audio.load();

  // An event may have been queued for the clip before.
  audio.addEventListener('ended', () => audio.ended && listener?.('finished'));
  audio.addEventListener('error', () => audio.error && listener?.('failed'));

  function start(rate: number, onEnd: (ending: Ending) => void): void {
    listener = onEnd;
    audio.defaultPlaybackRate = audio.playbackRate = rate;
    audio.play().catch(({ name }: DOMException) => {
      const isRefused = name === 'NotAllowedError';
      if (isRefused) isUnlocked = false;
      if (listener === onEnd) onEnd(isRefused && !hasBeenTapped ? 'withheld' : 'failed');
    });
  }

  function rewind(): void {
    listener = undefined;
    audio.pause();
    if (audio.currentTime > 0) audio.currentTime = 0;
  }

  return {
    // The web build's sounds are addresses, not the phones' numbers.
    load: (asset) => void (audio.src = String(asset)),
    isUsable: () => !audio.error,
    start,
    rewind,
    seconds: () => audio.currentTime,
  };
}
