import { useEffect, useEffectEvent, useState } from 'react';
import { feedback } from '../../hooks/feedback';
import { useAutoSay } from '../../hooks/useAutoSay';
import { useInFront } from '../../hooks/useInFront';
import { usePageSay } from '../../hooks/usePageSay';
import type { Blend } from '../../rules/letters/blends';

export const SLIDE_MS = 1400;
/** A child who touches nothing for this long is shown the next piece. */
const WAIT_MS = 5000;

export interface Blending {
  phase: 'apart' | 'sliding' | 'joined';
  /** How many pieces have been sounded in reading order. */
  heard: number;
  sounding: number | null;
  sound(at: number): void;
}

/** The pieces are sounded from the right, slide together once the last has been heard, and are said as one. */
export function useBlending({ pieces, wholeAr }: Blend, promptAr: string | undefined, noteAr?: string): Blending {
  const inFront = useInFront();
  const [heard, setHeard] = useState(0);
  const [sounding, setSounding] = useState<number | null>(null);
  const [prompting, setPrompting] = useState(false);
  const [joined, setJoined] = useState(false);
  const say = usePageSay(wholeAr);
  const allHeard = heard === pieces.length;

  const sound = (at: number): void => {
    say([pieces[at].sayAr], { onClip: (clip) => setSounding(clip === null ? null : at) });
    if (at === heard) setHeard(at + 1);
  };
  const moveOn = useEffectEvent(() => {
    if (!allHeard) return sound(heard);
    feedback('right');
    setJoined(true);
  });

  useAutoSay(heard ? null : 'prompt', promptAr ? [promptAr] : [], (clip) => setPrompting(clip !== null));
  useAutoSay(joined ? 'whole' : null, noteAr ? [wholeAr, noteAr, wholeAr] : [wholeAr]);
  const isWaiting = inFront && !joined && !prompting && sounding === null;
  useEffect(() => {
    if (!isWaiting) return;
    const timer = setTimeout(moveOn, allHeard ? SLIDE_MS : WAIT_MS);
    return () => clearTimeout(timer);
  }, [isWaiting, heard, allHeard]);

  return { phase: joined ? 'joined' : allHeard && sounding === null ? 'sliding' : 'apart', heard, sounding, sound };
}
