import { useEffect, useEffectEvent, useRef } from 'react';
import { say, type SayOptions } from '../audio/narrator';
import { useInFront } from './useInFront';

/**
 * Says the clips whenever `page` changes, and stops them when it changes again or the screen is left.
 * The first page lets the tile that opened the screen finish its name.
 */
export function useAutoSay(
  page: string | number | null,
  clips: readonly string[],
  onClip?: SayOptions['onClip'],
): void {
  const inFront = useInFront();
  const isFirst = useRef(true);
  const speak = useEffectEvent(() => say(clips, { wait: isFirst.current, onClip }));
  useEffect(() => {
    if (!inFront || page === null) return;
    const stop = speak();
    isFirst.current = false;
    return stop;
  }, [page, inFront]);
}
