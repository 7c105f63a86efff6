import type { JSX } from 'react';
import styled from 'styled-components/native';
import { labels } from '../../content/labels';
import type { Room } from '../../contracts/activity';
import type { Slide } from '../../contracts/lesson';
import { useDigits } from '../../hooks/useDigits';
import { colours, radii, space } from '../../theme';
import { Label } from '../Label';
import { Centre, Row } from '../layout';
import { FORM_ORDER, LetterForms } from '../LetterForms';
import { Picture } from '../Picture';
import { Sheet } from '../Sheet';
import { insideSheet } from '../sheetRoom';
import { SpokenText } from '../SpokenText';
import { taughtTextScale } from '../textScale';
import { Examples } from './Examples';
import { slideLayout } from './slideLayout';

interface SlideViewProps extends Room {
  slide: Slide;
  /** The example that is being said. */
  sounding: number | null;
  onSay: (text: string) => void;
}

export function SlideView({ slide, sounding, onSay, ...room }: SlideViewProps): JSX.Element {
  const { textAr, image, letterForms, examples, step } = slide;
  const digits = useDigits();
  const layout = slideLayout(slide, insideSheet(room), taughtTextScale());
  const { width, height } = layout.stage;
  return (
    <Sheet testID="slide" room={room} needs={layout.needs} row={layout.beside}>
      <Centre style={layout.stage}>
        {image && <Picture image={image} size={Math.min(width, height)} />}
        {letterForms && (
          <>
            <LetterForms forms={letterForms} width={width} height={Math.min(height * 0.7, width * 0.42)} />
            <Row style={{ width, alignItems: 'flex-start' }}>
              {FORM_ORDER.map((form) => (
                <Label
                  key={form}
                  size={width > 560 ? 'heading' : 'caption'}
                  colour={colours.inkSoft}
                  style={{ flex: 1 }}
                >
                  {labels.cards[form]}
                </Label>
              ))}
            </Row>
          </>
        )}
        {examples && layout.examples && (
          <Examples examples={examples} layout={layout.examples} sounding={sounding} onSay={onSay} />
        )}
      </Centre>
      <SpokenText testID="slide-text" text={textAr} box={layout.text} onSay={onSay} />
      {step !== undefined && (
        <Step>
          <Label testID="slide-step" size="title" colour={colours.surface}>
            {digits(step)}
          </Label>
        </Step>
      )}
    </Sheet>
  );
}

const Step = styled.View`
  position: absolute;
  top: ${space.sm}px;
  start: ${space.sm}px;
  min-width: 48px;
  border-radius: ${radii.round}px;
  background-color: ${colours.primaryDeep};
`;
