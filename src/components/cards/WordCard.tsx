import type { JSX } from 'react';
import { View } from 'react-native';
import styled from 'styled-components/native';
import { faceOf } from '../../rules/cards';
import { TOUCH, colours, fonts, space } from '../../theme';
import { FaceView } from '../FaceView';
import { TaughtText } from '../TaughtText';
import { Touchable } from '../Touchable';
import type { CardProps } from './card';
import { Stage } from './Stage';
import { MovingPicture } from './MovingPicture';

const WORD_SHARE = 0.28;
const LARGEST_WORD = 104;

export function WordCard(card: CardProps): JSX.Element {
  const { item, width, height, replays, lit } = card;
  const wordHeight = Math.min(height * WORD_SHARE, LARGEST_WORD * fonts.taught.lineHeight);
  const stageHeight = height - wordHeight - (item.alsoAr ? TOUCH : 0);
  const inner = { width: width - 2 * space.md, height: stageHeight - 2 * space.md };
  return (
    <>
      <Stage {...card} height={stageHeight}>
        {item.motion ? (
          <MovingPicture layers={item.motion} size={Math.min(inner.width, inner.height)} take={replays} />
        ) : (
          <FaceView face={faceOf(item)} {...inner} />
        )}
      </Stage>
      <View style={{ height: wordHeight, justifyContent: 'center' }}>
        <TaughtText
          testID={replays === null ? undefined : 'card-word'}
          text={item.wordAr}
          lit={lit}
          size={wordHeight / fonts.taught.lineHeight}
          fitWidth={width}
        />
      </View>
      {item.alsoAr && (
        <OtherName label={item.alsoAr} speaks="press">
          <TaughtText text={item.alsoAr} size={26} fitWidth={width - 2 * space.md} colour={colours.inkSoft} />
        </OtherName>
      )}
    </>
  );
}

const OtherName = styled(Touchable)`
  align-self: stretch;
  border-top-width: 1px;
  border-color: ${colours.line};
`;
