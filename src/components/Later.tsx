import { useDeferredValue, type ReactNode } from 'react';

/** Mounts what is out of sight after the frame in hand, in slices that hold up no touch. `now` mounts it at once. */
export function Later({ now = false, children }: { now?: boolean; children: ReactNode }): ReactNode {
  return useDeferredValue(true, now) || now ? children : null;
}
