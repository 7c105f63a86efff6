import type { JSX } from 'react';
import { formsOf } from '../../arabic/letters';
import { lettersOf } from '../../arabic/marks';
import type { Item } from '../../contracts/topic';
import { TOUCH, colours, fonts, space } from '../../theme';
import { Row } from '../layout';
import { LetterForms } from '../LetterForms';
import { Picture } from '../Picture';
import { TaughtText } from '../TaughtText';
import { Touchable } from '../Touchable';
import type { CardProps } from './card';
import { Stage } from './Stage';

/** The height that holds the deepest tail, as of ج, under a centred line. */
const GLYPH_EMS = 1.8;

/** The letter beside its example's picture; its name, sound and example; and its four forms. */
export function LetterCard({ letter, ...card }: CardProps & { letter: NonNullable<Item['letter']> }): JSX.Element {
  const { item, tint, width, height, replays, lit } = card;
  const [wordsHeight, formsHeight] = [0.24, 0.2].map((share) => Math.max(TOUCH, height * share));
  const stageHeight = height - wordsHeight - formsHeight;
  const half = Math.min(width / 2 - space.md, stageHeight - space.md);
  const size = wordsHeight / fonts.taught.lineHeight;
  const [first] = lettersOf(letter.exampleAr);
  return (
    <>
      <Stage {...card} height={stageHeight}>
        <TaughtText
          text={letter.glyph}
          size={Math.min(half * 0.95, stageHeight / GLYPH_EMS)}
          fitWidth={width / 2}
          colour={tint.deep}
          style={{ width: width / 2 - space.md }}
        />
        <Picture image={item.image} size={half} />
      </Stage>
      <Row style={{ width, height: wordsHeight, justifyContent: 'space-around', gap: 0 }}>
        <Touchable label={item.wordAr} speaks="press">
          <TaughtText
            testID={replays === null ? undefined : 'card-word'}
            text={item.wordAr}
            size={size}
            fitWidth={width * 0.3}
          />
        </Touchable>
        <Touchable label={letter.soundAr} speaks="press">
          <TaughtText text={letter.soundAr} size={size} fitWidth={width * 0.22} colour={colours.lit} />
        </Touchable>
        <Touchable label={letter.exampleAr} speaks="press">
          <TaughtText
            text={letter.exampleAr}
            lit={lit ?? [first.start, first.end]}
            size={size}
            fitWidth={width * 0.46}
          />
        </Touchable>
      </Row>
      <LetterForms forms={formsOf(letter.glyph)} width={width} height={formsHeight} />
    </>
  );
}
