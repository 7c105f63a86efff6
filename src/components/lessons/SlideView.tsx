import type { JSX } from 'react';
import styled from 'styled-components/native';
import { widthInEms } from '../../arabic/width';
import { labels } from '../../content/labels';
import type { Slide } from '../../contracts/lesson';
import { useDigits } from '../../hooks/useDigits';
import { usePage } from '../../hooks/usePage';
import { TOUCH, colours, fonts, radii, space } from '../../theme';
import { Label } from '../Label';
import { CARD, Centre, Row } from '../layout';
import { FORM_ORDER, LetterForms } from '../LetterForms';
import { Picture } from '../Picture';
import { TaughtText } from '../TaughtText';
import { Touchable } from '../Touchable';
import { Examples } from './Examples';

interface SlideViewProps {
  slide: Slide;
  /** The example that is being said. */
  sounding: number | null;
  /** The height that it should keep within. It grows past this only for large system text. */
  height: number;
}

const PADDING = space.sm + space.xs;
const LEAST_PICTURE = 140;

export function SlideView({ slide, sounding, height }: SlideViewProps): JSX.Element {
  const { textAr, image, letterForms, examples, step } = slide;
  const page = usePage();
  const digits = useDigits();
  const width = page.width - 2 * PADDING;
  const size = page.roomy ? 38 : height > 520 ? 28 : 23;
  const lines = Math.ceil((widthInEms(textAr) * size) / width);
  const stage = Math.max(LEAST_PICTURE, height - 2 * PADDING - Math.max(TOUCH, lines * size * fonts.taught.lineHeight));
  return (
    <Card testID="slide" style={CARD}>
      <Centre>
        {image && <Picture image={image} size={Math.min(width, stage)} />}
        {letterForms && (
          <>
            <LetterForms forms={letterForms} width={width} height={Math.min(stage * 0.7, width * 0.42)} />
            <Row style={{ width, alignItems: 'flex-start' }}>
              {FORM_ORDER.map((form) => (
                <Label
                  key={form}
                  size={page.roomy ? 'heading' : 'caption'}
                  colour={colours.inkSoft}
                  style={{ flex: 1 }}
                >
                  {labels.cards[form]}
                </Label>
              ))}
            </Row>
          </>
        )}
        {examples && <Examples examples={examples} sounding={sounding} width={width} height={stage} />}
      </Centre>
      <Touchable label={textAr} speaks="press">
        <TaughtText testID="slide-text" text={textAr} size={size} />
      </Touchable>
      {step !== undefined && (
        <Step>
          <Label testID="slide-step" size="title" colour={colours.surface}>
            {digits(step)}
          </Label>
        </Step>
      )}
    </Card>
  );
}

const Card = styled.View`
  flex-grow: 1;
  padding: ${PADDING}px;
`;

const Step = styled.View`
  position: absolute;
  top: ${space.sm}px;
  start: ${space.sm}px;
  min-width: 48px;
  border-radius: ${radii.round}px;
  background-color: ${colours.primaryDeep};
`;
