import { useEffect, useEffectEvent } from 'react';
import { useInFront } from '../../hooks/useInFront';

const SEEN_AFTER_MS = 1000;

/** Reports the settled card after one unbroken second with the app in front. */
export function useSeenTimer(settledId: string | null, onSeen: (itemId: string) => void): void {
  const inFront = useInFront();
  const report = useEffectEvent(onSeen);
  useEffect(() => {
    if (!inFront || settledId === null) return;
    const timer = setTimeout(() => report(settledId), SEEN_AFTER_MS);
    return () => clearTimeout(timer);
  }, [inFront, settledId]);
}
