import type { JSX } from 'react';
import Svg, { Path } from 'react-native-svg';
import type { Figure } from '../../contracts/game';
import type { Colouring } from '../../rules/gameTurns';
import { colours } from '../../theme';
import { GRID, scenery, type Box } from './gameLayout';
import { StillPicture } from './StillPicture';

interface FigureViewProps {
  figure: Figure;
  frame: Box;
  fills: Colouring['fills'];
}

/** A figure's picture, under the regions that are there to be coloured. */
export function FigureView({ figure, frame, fills }: FigureViewProps): JSX.Element {
  return (
    <>
      <StillPicture image={figure.image} box={frame} />
      <Svg viewBox={`0 0 ${GRID} ${GRID}`} width={frame.width} height={frame.height} style={scenery(frame)} aria-hidden>
        {figure.regions.map(
          ({ id, outline }) =>
            outline && (
              <Path
                key={id}
                testID={`region-${id}`}
                d={outline}
                fill={fills[id] ?? colours.surface}
                stroke={colours.inkSoft}
                strokeWidth={0.9}
                strokeLinejoin="round"
              />
            ),
        )}
      </Svg>
    </>
  );
}
