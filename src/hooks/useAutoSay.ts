import { useEffect, useEffectEvent, useRef } from 'react';
import { say, type SayOptions } from '../audio/narrator';
import { useInFront } from './useInFront';

/**
 * Says the clips whenever `page` changes, and stops them when it changes again or the screen is left.
 * The first page lets the tile that opened the screen finish its name, and a label that a touch says only puts
 * the clips off. `manner` changes either.
 */
export function useAutoSay(
  page: string | number | null,
  clips: readonly string[],
  onClip?: SayOptions['onClip'],
  manner?: Pick<SayOptions, 'wait' | 'resumes'>,
): void {
  const inFront = useInFront();
  const isFirst = useRef(true);
  const speak = useEffectEvent(() => say(clips, { wait: isFirst.current, resumes: true, onClip, ...manner }));
  useEffect(() => {
    if (!inFront || page === null) return;
    const stop = speak();
    isFirst.current = false;
    return stop;
  }, [page, inFront]);
}
