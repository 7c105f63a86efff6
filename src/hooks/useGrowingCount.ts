import { startTransition, useEffect, useState } from 'react';
import { usePage } from './usePage';

/** How many entries of a list to draw: a screenful at once, then another each frame, without holding up a tap. */
export function useGrowingCount(rowHeight: number, total: number, columns = 1): number {
  const screenful = columns * Math.ceil(usePage().height / rowHeight);
  const [count, setCount] = useState(screenful);
  useEffect(() => {
    if (count >= total) return;
    const frame = requestAnimationFrame(() => startTransition(() => setCount(count + screenful)));
    return () => cancelAnimationFrame(frame);
  }, [count, total, screenful]);
  return count;
}
