import { useEffect, useRef, useState } from 'react';
import { syllablesOf } from '../../arabic/syllables';
import { cue, say } from '../../audio/narrator';
import type { Span } from '../../contracts/face';
import type { Item } from '../../contracts/topic';
import { clipsOf, slowWordOf } from '../../rules/cards';
import { useAutoSay } from '../../hooks/useAutoSay';

export interface CardVoice {
  /** The syllable now sounding. */
  lit?: Span;
  /** Rises each time the card is asked to speak again. */
  replays: number;
  replay: () => void;
  saySlowly: () => void;
}

/** Long enough for this card to have been drawn and begun to speak. */
const CUE_AFTER_MS = 300;

/** Speaks a card when it settles and on request, and falls silent when it moves. */
export function useCardVoice(item: Item, settled: boolean, next?: Item): CardVoice {
  const [lit, setLit] = useState<Span>();
  const [replays, setReplays] = useState(0);
  const stopRequested = useRef<() => void>(undefined);
  useEffect(() => () => stopRequested.current?.(), [item, settled]);
  useAutoSay(settled ? item.id : null, clipsOf(item));
  useEffect(() => {
    if (!next || !settled) return;
    const timer = setTimeout(() => cue(clipsOf(next)[0]), CUE_AFTER_MS);
    return () => clearTimeout(timer);
  }, [next, settled, replays]);

  const replay = (): void => {
    stopRequested.current = say(clipsOf(item));
    setReplays((count) => count + 1);
  };
  const saySlowly = (): void => {
    const word = slowWordOf(item);
    const syllables = syllablesOf(word);
    const onClip = (index: number | null): void => setLit(index === null ? undefined : syllables[index]?.span);
    stopRequested.current = say([...syllables.map(({ spoken }) => spoken), word], { onClip });
  };
  return { lit, replays, replay, saySlowly };
}
