import { useEffect, useState } from 'react';
import { piecesOf } from '../../arabic/rude';
import { cue } from '../../audio/narrator';
import type { Span } from '../../contracts/visual';
import type { Item } from '../../contracts/topic';
import { usePageSay } from '../../hooks/usePageSay';
import { clipsOf, slowWordOf } from '../../rules/cards';

export interface CardVoice {
  /** The syllable now sounding. */
  lit?: Span;
  /** How often this card has been asked to speak again. */
  replays: number;
  replay: () => void;
  saySlowly: () => void;
  /** Says one of the card's texts alone. */
  sayPart: (text: string) => void;
}

/** Long enough for this card to have been drawn and begun to speak. */
const CUE_AFTER_MS = 300;

/** What a card says on request, which stops when the card is left. It also readies its neighbours' clips. */
export function useCardVoice(item: Item, previous?: Item, next?: Item): CardVoice {
  const [lit, setLit] = useState<Span>();
  const [{ itemId, replays }, setReplayed] = useState({ itemId: item.id, replays: 0 });
  if (itemId !== item.id) setReplayed({ itemId: item.id, replays: 0 });
  const say = usePageSay(item.id);
  useEffect(() => {
    const timer = setTimeout(() => [previous, next].forEach((card) => card && cue(clipsOf(card)[0])), CUE_AFTER_MS);
    return () => clearTimeout(timer);
  }, [previous, next, replays]);

  const replay = (): void => {
    say(clipsOf(item));
    setReplayed({ itemId, replays: replays + 1 });
  };
  const saySlowly = (): void => {
    const word = slowWordOf(item);
    const pieces = piecesOf(word);
    const onClip = (index: number | null): void => setLit(index === null ? undefined : pieces[index]?.span);
    say([...pieces.map(({ spoken }) => spoken), word], { onClip, slowly: pieces.length === 0 });
  };
  return { lit, replays, replay, saySlowly, sayPart: (text) => say([text]) };
}
