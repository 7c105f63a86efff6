import type { JSX } from 'react';
import type { Room } from '../../contracts/activity';
import type { Item } from '../../contracts/topic';
import { faceOf } from '../../rules/cards';
import { space } from '../../theme';
import { FaceView } from '../FaceView';
import { pictureOn } from './cardLayout';

/** A stage shorter than this would squeeze the things to count if the digit stood under them. */
const TALL_STAGE = 256;

/** The things to count with their digit, under them or beside them. */
export function NumberPicture({ item, width, height }: Room & { item: Item }): JSX.Element {
  const { number, ...things } = faceOf(item);
  if (height >= TALL_STAGE) return <FaceView face={faceOf(item)} width={width - space.lg} height={height - space.lg} />;
  const side = pictureOn({ width: width * 0.66, height });
  return (
    <>
      <FaceView face={{ number }} width={width - side - space.lg} height={side * 0.7} />
      <FaceView face={things} width={side} />
    </>
  );
}
