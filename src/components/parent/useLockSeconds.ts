import { useEffect, useState } from 'react';
import { lockLeftMs } from '../../state/gate';

function secondsLeft(): number {
  return Math.ceil(lockLeftMs() / 1000);
}

/** Counts down the gate's lock. Zero means that the gate can be answered. */
export function useLockSeconds(): number {
  const [seconds, setSeconds] = useState(secondsLeft);
  const locked = seconds > 0;
  useEffect(() => {
    if (!locked) return;
    const timer = setInterval(() => setSeconds(secondsLeft()), 250);
    return () => clearInterval(timer);
  }, [locked]);
  return seconds;
}
