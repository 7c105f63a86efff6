import type { Room } from '../../contracts/activity';
import { TOUCH } from '../../theme';
import { CONTROL_GAP, PROGRESS_HEIGHT, controlLayout, type ControlLayout } from '../controlLayout';

export interface DeckLayout extends ControlLayout {
  card: Room;
  /** Where each of these buttons stands: among the round ones, in a bar under the card, or on the card's corner. */
  exercise?: 'controls' | 'bar' | 'corner';
  trace?: 'controls' | 'bar';
}

/** A word card shorter than this has no height to give to a bar. */
const TALL_CARD = 520;

export function deckLayout({ width, height }: Room, offers: { exercise: boolean; trace: boolean }): DeckLayout {
  const frame = controlLayout({ width, height: height - PROGRESS_HEIGHT }, 2);
  const { sideways, button, page } = frame;
  const tracePlace = sideways || width >= 5 * button ? 'controls' : 'bar';
  const exercisePlace = sideways ? 'controls' : offers.trace || page.height >= TALL_CARD ? 'bar' : 'corner';
  const trace = offers.trace ? tracePlace : undefined;
  const exercise = offers.exercise ? exercisePlace : undefined;
  const bar = trace === 'bar' || exercise === 'bar' ? TOUCH + CONTROL_GAP : 0;
  return { ...frame, exercise, trace, card: { width: page.width, height: page.height - bar } };
}
