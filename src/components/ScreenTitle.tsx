import type { JSX } from 'react';
import { stripMarks } from '../arabic/marks';
import { usePage } from '../hooks/usePage';
import { TOUCH, space, textSizes } from '../theme';
import { Label } from './Label';
import { Touchable } from './Touchable';

/** A label's letters are about this wide, in ems. */
const LETTER_EMS = 0.46;
/** Two lines hold less than twice one, since they break between words. */
const TWO_LINES = 1.7;

/** One large line or two small ones, so that the header keeps its height and a screen its room. */
export function ScreenTitle({ title }: { title: string }): JSX.Element {
  const room = usePage().width - 2 * (TOUCH + space.sm);
  const fitting = room / (stripMarks(title).length * LETTER_EMS);
  const size = fitting >= textSizes.title ? 'title' : fitting * TWO_LINES >= textSizes.body ? 'body' : 'caption';
  return (
    <Touchable label={title} speaks="press">
      <Label size={size} numberOfLines={2} maxFontSizeMultiplier={1.1}>
        {title}
      </Label>
    </Touchable>
  );
}
