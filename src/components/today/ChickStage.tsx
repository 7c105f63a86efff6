import type { JSX, ReactNode } from 'react';
import styled from 'styled-components/native';
import type { Room } from '../../contracts/activity';
import { colours, radii, space } from '../../theme';
import { Label } from '../Label';
import { Chick, type Pose } from './Chick';
import { Sunburst } from './Sunburst';

interface ChickStageProps extends Room {
  pose: Pose;
  /** What the chick is saying. */
  text: string;
  testID?: string;
  children?: ReactNode;
}

/** The chick, large on violet, with its words under it or beside it. */
export function ChickStage({ pose, text, width, height, testID, children }: ChickStageProps): JSX.Element {
  const beside = width > 1.3 * height;
  const size = beside ? Math.min(height * 0.78, width * 0.42) : Math.min(height * 0.5, width * 0.78);
  return (
    <Stage testID={testID} style={{ width, height, flexDirection: beside ? 'row' : 'column' }}>
      <Sunburst size={size}>
        <Chick pose={pose} size={size} />
      </Sunburst>
      <Words>
        <Label size={size > 300 ? 'hero' : 'title'} colour={colours.surface}>
          {text}
        </Label>
        {children}
      </Words>
    </Stage>
  );
}

const Stage = styled.View`
  align-items: center;
  justify-content: space-evenly;
  overflow: hidden;
  padding: 0 ${space.sm}px;
  border-radius: ${radii.lg}px;
  background-color: ${colours.primaryDeep};
`;

const Words = styled.View`
  flex-shrink: 1;
  align-items: center;
  gap: ${space.md}px;
`;
