import type { JSX } from 'react';
import { View } from 'react-native';
import { spanOfWord } from '../../arabic/findWord';
import { colours } from '../../theme';
import { Picture } from '../Picture';
import { Sheet } from '../Sheet';
import { insideSheet } from '../sheetRoom';
import { SpokenText } from '../SpokenText';
import { taughtTextScale } from '../textScale';
import type { CardProps } from './cardProps';
import { pictureOn, wordCardLayout } from './cardLayout';
import { MovingPicture } from './MovingPicture';
import { NumberPicture } from './NumberPicture';
import { Stage } from './Stage';

/** A picture and its word, and under the word, smaller, its regional name and its sentence. */
export function WordCard(card: CardProps): JSX.Element {
  const { item, voice } = card;
  const { wordAr, alsoAr = '', sentenceAr = '' } = item;
  const { beside, stage, word, also, sentence, needs } = wordCardLayout(item, insideSheet(card), taughtTextScale());
  const onSay = (text: string): void => voice?.sayPart(text);
  return (
    <Sheet room={card} needs={needs} row={beside}>
      <Stage {...card} {...stage}>
        {item.motion ? (
          <MovingPicture layers={item.motion} size={pictureOn(stage)} take={voice?.replays ?? null} />
        ) : item.number === undefined ? (
          <Picture image={item.image} size={pictureOn(stage)} />
        ) : (
          <NumberPicture item={item} {...stage} />
        )}
      </Stage>
      <View>
        <SpokenText testID={voice && 'card-word'} text={wordAr} box={word} lit={voice?.lit} onSay={onSay} />
        {also && <SpokenText text={alsoAr} box={also} colour={colours.primaryDeep} onSay={onSay} />}
        {sentence && (
          <SpokenText
            testID={voice && 'card-sentence'}
            text={sentenceAr}
            box={sentence}
            lit={spanOfWord(wordAr, sentenceAr)}
            colour={colours.inkSoft}
            onSay={onSay}
          />
        )}
      </View>
    </Sheet>
  );
}
