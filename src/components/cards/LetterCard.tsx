import type { JSX } from 'react';
import { View } from 'react-native';
import { formsOf } from '../../arabic/letters';
import { lettersOf } from '../../arabic/marks';
import type { Item } from '../../contracts/topic';
import { TOUCH, colours, fonts, space } from '../../theme';
import { LetterForms } from '../LetterForms';
import { Picture } from '../Picture';
import { Sheet } from '../Sheet';
import { insideSheet } from '../sheetRoom';
import { SpokenText } from '../SpokenText';
import { TaughtText } from '../TaughtText';
import { fittingSize, type TextBox } from '../textBox';
import type { CardProps } from './cardProps';
import { letterCardLayout, pictureOn } from './cardLayout';
import { Stage } from './Stage';

/** The height that holds the deepest tail, as of ج, under a centred line. */
const GLYPH_EMS = 1.8;

/** The letter beside its example's picture; its name, sound and example; and its four forms. */
export function LetterCard({ letter, ...card }: CardProps & { letter: NonNullable<Item['letter']> }): JSX.Element {
  const { item, tint, voice } = card;
  const { stage, words, forms, needs } = letterCardLayout(insideSheet(card));
  const picture = pictureOn({ ...stage, width: stage.width / 2 });
  const glyphWidth = Math.min(stage.width - picture - space.sm, picture * 1.4);
  const [nameWidth, soundWidth] = [0.3, 0.22].map((share) => Math.max(TOUCH, Math.floor(words.width * share)));
  const part = (text: string, width: number): { text: string; box: TextBox; onSay: (text: string) => void } => {
    const size = Math.min(Math.floor(words.height / fonts.taught.lineHeight), fittingSize(text, width));
    return { text, box: { size, lines: 1, width, height: words.height }, onSay: () => voice?.sayPart(text) };
  };
  const [first] = lettersOf(letter.exampleAr);
  return (
    <Sheet room={card} needs={needs}>
      <Stage {...card} {...stage}>
        <TaughtText
          text={letter.glyph}
          size={Math.min(glyphWidth * 0.95, stage.height / GLYPH_EMS)}
          fitWidth={glyphWidth}
          colour={tint.deep}
          style={{ width: glyphWidth }}
        />
        <Picture image={item.image} size={picture} />
      </Stage>
      <View style={{ flexDirection: words.width < stage.width ? 'row' : 'column', alignItems: 'flex-end' }}>
        <View style={{ flexDirection: 'row' }}>
          <SpokenText testID={voice && 'card-word'} {...part(item.wordAr, nameWidth)} />
          <SpokenText {...part(letter.soundAr, soundWidth)} colour={colours.lit} />
          <SpokenText
            {...part(letter.exampleAr, words.width - nameWidth - soundWidth)}
            lit={voice?.lit ?? [first.start, first.end]}
          />
        </View>
        <LetterForms forms={formsOf(letter.glyph)} {...forms} />
      </View>
    </Sheet>
  );
}
