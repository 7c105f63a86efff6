import type { Room } from '../contracts/activity';
import { TOUCH, space } from '../theme';

export interface ControlLayout {
  /** The buttons stand beside the page, and not under it. */
  sideways: boolean;
  button: number;
  /** What is left for the card or the slide. */
  page: Room;
}

export const CONTROL_GAP = space.sm;
/** A progress bar with the air under it. */
export const PROGRESS_HEIGHT = 2 * space.sm;

/** A phone on its side. A tablet on its side is still tall enough to stack things. */
export function isSideways({ width, height }: Room): boolean {
  return width > height && height < 440;
}

/** Shares a room between a page and its round buttons: one row of them, or `columns` of them when sideways. */
export function controlLayout({ width, height }: Room, columns = 1): ControlLayout {
  const sideways = isSideways({ width, height });
  const button = Math.min(width, height) >= 560 ? 88 : TOUCH;
  const taken = button + CONTROL_GAP;
  const page = sideways ? { width: width - columns * taken, height } : { width, height: height - taken };
  return { sideways, button, page };
}
