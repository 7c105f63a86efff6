import type { JSX } from 'react';
import type { Room } from '../../contracts/activity';
import type { Item } from '../../contracts/topic';
import { visualOf } from '../../rules/cards';
import { space } from '../../theme';
import { VisualView } from '../VisualView';
import { pictureOn } from './cardLayout';

/** A stage shorter than this would squeeze the things to count if the digit stood under them. */
const TALL_STAGE = 256;

/** The things to count with their digit, under them or beside them. */
export function NumberPicture({ item, width, height }: Room & { item: Item }): JSX.Element {
  const { number, ...things } = visualOf(item);
  if (height >= TALL_STAGE)
    return <VisualView visual={visualOf(item)} width={width - space.lg} height={height - space.lg} />;
  const side = pictureOn({ width: width * 0.66, height });
  return (
    <>
      <VisualView visual={{ number }} width={width - side - space.lg} height={side * 0.7} />
      <VisualView visual={things} width={side} />
    </>
  );
}
