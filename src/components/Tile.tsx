import type { JSX } from 'react';
import styled from 'styled-components/native';
import { colours, radii, space } from '../theme';
import { Label } from './Label';
import { Touchable, type TouchableProps } from './Touchable';

interface TileProps extends TouchableProps {
  width: number;
  ground?: string;
}

/** A tinted card with its picture above its name. It says the name as it opens. */
export function Tile({ width, ground = colours.primaryPale, children, style, ...props }: TileProps): JSX.Element {
  return (
    <Plate speaks="press" {...props} style={[{ width, backgroundColor: ground }, style]}>
      {children}
      <Label size={width >= 200 ? 'heading' : 'body'}>{props.label}</Label>
    </Plate>
  );
}

const Plate = styled(Touchable)`
  justify-content: flex-start;
  padding: ${space.md - space.xs}px ${space.xs}px ${space.xs}px;
  border-radius: ${radii.lg}px;
`;
