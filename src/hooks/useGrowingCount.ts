import { startTransition, useEffect, useState } from 'react';

/** How many rows to draw: those that fit the screen at once, then all of them without holding up a tap. */
export function useGrowingCount(first: number, total: number): number {
  const [whole, setWhole] = useState(false);
  useEffect(() => {
    const frame = requestAnimationFrame(() => startTransition(() => setWhole(true)));
    return () => cancelAnimationFrame(frame);
  }, []);
  return whole ? total : first;
}
