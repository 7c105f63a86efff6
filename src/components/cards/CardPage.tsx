import { createContext, use, type JSX } from 'react';
import type { ById } from '../../contracts/records';
import { Later } from '../Later';
import { Card } from './Card';
import type { CardProps } from './cardProps';
import type { CardVoice } from './useCardVoice';

/** The card in view. A context, so that a turn or a spoken syllable redraws that card and not the list. */
export const Showing = createContext<{ itemId?: string; voice?: CardVoice; seen: ById<string> }>({ seen: {} });

/** One page of the deck. */
export function CardPage(card: Omit<CardProps, 'voice'>): JSX.Element {
  const { itemId, voice, seen } = use(Showing);
  const inView = itemId === card.item.id;
  return (
    <Later now={inView}>
      <Card {...card} voice={inView ? voice : undefined} seen={Boolean(seen[card.item.id])} />
    </Later>
  );
}
