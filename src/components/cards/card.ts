import type { Span } from '../../contracts/face';
import type { Item } from '../../contracts/topic';
import type { Tint } from '../../theme';

/** What every kind of card is given. */
export interface CardProps {
  item: Item;
  tint: Tint;
  /** The room inside the card. */
  width: number;
  height: number;
  /** How often the card has been replayed, or null when it is not the one showing. */
  replays: number | null;
  lit?: Span;
  onReplay: () => void;
}
