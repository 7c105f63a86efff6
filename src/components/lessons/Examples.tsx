import type { JSX } from 'react';
import styled from 'styled-components/native';
import type { Face } from '../../contracts/face';
import { layOutExamples } from '../../rules/slides';
import { TOUCH, colours, radii } from '../../theme';
import { FaceView } from '../FaceView';
import { GRID_GAP, Grid } from '../Grid';
import { Touchable } from '../Touchable';

interface ExamplesProps {
  examples: readonly Face[];
  /** The example that is being said. */
  sounding: number | null;
  width: number;
  height: number;
}

const BORDER = 3;
/** Leaves room for a kasra under a deep letter. */
const TEXT_SHARE = 0.8;

export function Examples({ examples, sounding, width, height }: ExamplesProps): JSX.Element {
  const cell = layOutExamples(examples, { width, height, gap: GRID_GAP, touch: TOUCH });
  return (
    <Grid style={{ width: cell.columns * (cell.width + GRID_GAP) - GRID_GAP }}>
      {examples.map((face, index) => (
        <Cell
          key={index}
          testID="slide-example"
          label={face.sayAr ?? ''}
          speaks="press"
          $sounding={index === sounding}
          style={{ height: cell.height }}
        >
          <FaceView
            face={face}
            width={cell.width - 2 * BORDER}
            height={(cell.height - 2 * BORDER) * (face.image ? 1 : TEXT_SHARE)}
          />
        </Cell>
      ))}
    </Grid>
  );
}

const Cell = styled(Touchable)<{ $sounding: boolean }>`
  border: ${BORDER}px solid ${({ $sounding }) => ($sounding ? colours.primary : colours.primaryPale)};
  border-radius: ${radii.md}px;
  background-color: ${colours.primaryPale};
`;
