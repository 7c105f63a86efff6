import type { JSX } from 'react';
import styled from 'styled-components/native';
import type { ChildProfile } from '../../contracts/records';
import { colours, radii, space } from '../../theme';
import { Label } from '../Label';
import { Touchable } from '../Touchable';
import { Avatar, avatarTint } from './Avatar';

interface ChildTileProps {
  child: ChildProfile;
  width: number;
  portrait: number;
  onPress: () => void;
}

export function ChildTile({ child, width, portrait, onPress }: ChildTileProps): JSX.Element {
  const size = width >= 240 ? 'title' : child.name.length > 12 ? 'caption' : 'heading';
  return (
    <Plate
      testID="profile-tile"
      label={child.name}
      speaks="never"
      onPress={onPress}
      style={{ width, backgroundColor: avatarTint(child.avatar).pale }}
    >
      <Avatar avatar={child.avatar} size={portrait} ground={colours.surface} />
      <Label size={size} numberOfLines={2} style={{ maxWidth: '100%' }}>
        {child.name}
      </Label>
    </Plate>
  );
}

const Plate = styled(Touchable)`
  padding: ${space.md - space.xs}px ${space.xs}px ${space.xs}px;
  border-radius: ${radii.lg}px;
`;
