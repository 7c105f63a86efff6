import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { ROUND_SECONDS } from '../../rules/gameRound';
import { useInFront } from '../../hooks/useInFront';

const TICK_MS = 200;

/** The whole seconds left in a round. It runs only while the child can see the screen. */
export function useRoundClock(onEnd: () => void): number {
  const inFront = useInFront();
  const leftMs = useRef(ROUND_SECONDS * 1000);
  const [seconds, setSeconds] = useState(ROUND_SECONDS);
  const end = useEffectEvent(onEnd);

  useEffect(() => {
    if (!inFront) return;
    const endsAt = performance.now() + leftMs.current;
    const timer = setInterval(() => {
      leftMs.current = Math.max(0, endsAt - performance.now());
      setSeconds(Math.ceil(leftMs.current / 1000));
    }, TICK_MS);
    return () => clearInterval(timer);
  }, [inFront]);

  useEffect(() => {
    if (seconds === 0) end();
  }, [seconds]);
  return seconds;
}
