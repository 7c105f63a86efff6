import { useEffect, useEffectEvent } from 'react';
import { say } from '../../audio/narrator';

/** A right answer stays up this long, and longer while it is still being said. */
const LEAST_PAUSE_MS = 1100;
const LONGEST_PAUSE_MS = 6000;

/** While `active`, says a solved question's answer, and calls `onEnd` once it has been heard and seen. */
export function useConfirmation(active: boolean, text: string | undefined, onEnd: () => void): void {
  const end = useEffectEvent(onEnd);
  useEffect(() => {
    if (!active) return;
    const awaited = new Set(['pause', 'speech']);
    const arrive = (what: string): void => void (awaited.delete(what) && !awaited.size && end());
    const timers = [
      setTimeout(() => arrive('pause'), LEAST_PAUSE_MS),
      setTimeout(() => arrive('speech'), LONGEST_PAUSE_MS),
    ];
    const stop = say(text ?? [], { onClip: (index) => index === null && arrive('speech') });
    return () => {
      awaited.clear();
      timers.forEach(clearTimeout);
      stop();
    };
  }, [active, text]);
}
