import { useEffect, useRef } from 'react';
import { say, type SayOptions } from '../audio/narrator';
import { useInFront } from './useInFront';

/** A `say` whose speech stops when `page` changes or the screen is left. */
export function usePageSay(page: string | number): (clips: readonly string[], options?: SayOptions) => void {
  const inFront = useInFront();
  const stop = useRef<() => void>(undefined);
  useEffect(() => () => stop.current?.(), [page, inFront]);
  return (clips, options) => {
    stop.current = say(clips, options);
  };
}
