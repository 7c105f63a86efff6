import type { JSX } from 'react';
import { View } from 'react-native';
import styled from 'styled-components/native';
import type { Visual } from '../../contracts/visual';
import { colours, radii } from '../../theme';
import { VisualView } from '../VisualView';
import { Grid } from '../Grid';
import { TaughtText } from '../TaughtText';
import { Touchable } from '../Touchable';
import { EXAMPLE_BORDER, EXAMPLE_EMS, EXAMPLE_GAP, type ExampleLayout } from './slideLayout';

interface ExamplesProps {
  examples: readonly Visual[];
  layout: ExampleLayout;
  /** The example that is being said. */
  sounding: number | null;
  onSay: (text: string) => void;
}

export function Examples({ examples, layout, sounding, onSay }: ExamplesProps): JSX.Element {
  const { columns, width, height, textSize, unpicturedSize, picture, beside } = layout;
  const inside = { width: width - 2 * EXAMPLE_BORDER, height: height - 2 * EXAMPLE_BORDER };
  const caption = { width: inside.width - (beside ? picture : 0), height: textSize * EXAMPLE_EMS };
  const text = (label: string, lit: Visual['lit'], image?: string): JSX.Element =>
    image ? (
      <View style={{ ...caption, justifyContent: 'center' }}>
        <TaughtText text={label} lit={lit} size={textSize} fitWidth={caption.width} />
      </View>
    ) : (
      <VisualView visual={{ label, lit }} {...inside} textSize={unpicturedSize} />
    );
  return (
    <Grid style={{ width: columns * (width + EXAMPLE_GAP) - EXAMPLE_GAP, gap: EXAMPLE_GAP }}>
      {examples.map(({ label, lit, sayAr = '', ...pictured }, index) => (
        <Cell
          key={index}
          testID="slide-example"
          label={sayAr}
          onPress={() => onSay(sayAr)}
          $sounding={index === sounding}
          style={{ width, height, flexDirection: beside ? 'row' : 'column' }}
        >
          {pictured.image && <VisualView visual={pictured} width={picture} />}
          {label && text(label, lit, pictured.image)}
        </Cell>
      ))}
    </Grid>
  );
}

const Cell = styled(Touchable)<{ $sounding: boolean }>`
  border: ${EXAMPLE_BORDER}px solid ${({ $sounding }) => ($sounding ? colours.primary : colours.primaryPale)};
  border-radius: ${radii.md}px;
  background-color: ${colours.primaryPale};
`;
