import type { JSX } from 'react';
import styled from 'styled-components/native';
import { colours, radii } from '../../theme';

/** An empty place that waits for a tile. */
export function EmptyPlace({ width, height }: { width: number; height: number }): JSX.Element {
  return <Outline testID="slot" style={{ width, height }} />;
}

const Outline = styled.View`
  border: 3px dashed ${colours.primary};
  border-radius: ${radii.md}px;
  background-color: ${colours.surface};
`;
