import type { Room } from '../../contracts/activity';
import type { Item } from '../../contracts/topic';
import type { Tint } from '../../theme';
import type { CardVoice } from './useCardVoice';

/** What every kind of card is given. */
export interface CardProps extends Room {
  item: Item;
  tint: Tint;
  /** Given only to the card that shows, and not to its neighbours. */
  voice?: CardVoice;
}
