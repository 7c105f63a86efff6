import type { Page } from '../../hooks/usePage';
import { fonts, space, textSizes } from '../../theme';
import { cellWidth } from '../Grid';
import { scaledSize } from '../textScale';

interface RowLayout {
  columns: number;
  height: number;
  cover: number;
  title: keyof typeof textSizes;
}

/** The narrowest row in which the longest title takes two lines at the body size. */
const FULL_ROW = 340;
/** How far a row's text follows the system's text size. */
export const ROW_TEXT_SCALE = 1.3;

/** Rows are all as tall as the longest title needs, so that a list knows where each one lies. */
export function rowLayout({ width, roomy }: Page): RowLayout {
  const columns = !roomy && width >= 2 * FULL_ROW ? 2 : 1;
  const title = roomy ? 'title' : cellWidth(width, columns) >= FULL_ROW ? 'body' : 'caption';
  const line = (size: number): number => scaledSize(size, ROW_TEXT_SCALE) * fonts.label.lineHeight;
  const cover = roomy ? 96 : 64;
  const words = (roomy ? 1 : 2) * line(textSizes[title]) + line(textSizes.caption) + space.sm;
  return { columns, title, cover, height: Math.max(cover + space.lg, words) };
}
