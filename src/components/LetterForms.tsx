import type { JSX } from 'react';
import styled from 'styled-components/native';
import { labels } from '../content/labels';
import type { LetterForm, LetterForms as Forms } from '../contracts/lesson';
import { colours, radii, space } from '../theme';
import { VisualView } from './VisualView';
import { Row } from './layout';
import { Touchable } from './Touchable';

export const FORM_ORDER: readonly LetterForm[] = ['isolated', 'initial', 'medial', 'final'];

interface LetterFormsProps {
  forms: Forms;
  width: number;
  height?: number;
}

/** A letter's four forms side by side. A tap says where in a word that form stands. */
export function LetterForms({ forms, width, height = 76 }: LetterFormsProps): JSX.Element {
  const gap = width < 300 ? space.xs : space.sm;
  const cell = Math.floor((width - 3 * gap) / 4);
  return (
    <Row testID="letter-forms" style={{ gap }}>
      {FORM_ORDER.map((form) => (
        <Box key={form} label={labels.cards[form]} speaks="press" style={{ height }}>
          <VisualView visual={{ label: forms[form] }} width={cell} height={height * 0.9} />
        </Box>
      ))}
    </Row>
  );
}

const Box = styled(Touchable)`
  border-radius: ${radii.md}px;
  background-color: ${colours.primaryPale};
`;
