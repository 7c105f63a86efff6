import type { JSX } from 'react';
import styled from 'styled-components/native';
import { AVATARS } from '../../content/labels';
import { radii, tints, type Tint } from '../../theme';
import { Picture } from '../Picture';

const TINTS = Object.values(tints);

/** Each animal keeps its colour everywhere, so that a child who can't read has two ways to find their own. */
export function avatarTint(avatar: number): Tint {
  return TINTS[avatar % TINTS.length];
}

interface AvatarProps {
  avatar: number;
  size: number;
  ringed?: boolean;
  ground?: string;
}

export function Avatar({ avatar, size, ringed, ground = avatarTint(avatar).pale }: AvatarProps): JSX.Element {
  return (
    <Disc
      style={{
        width: size,
        height: size,
        backgroundColor: ground,
        borderColor: ringed ? avatarTint(avatar).deep : ground,
      }}
    >
      <Picture image={AVATARS[avatar].image} size={size * 0.68} />
    </Disc>
  );
}

const Disc = styled.View`
  align-items: center;
  justify-content: center;
  border-width: 3px;
  border-radius: ${radii.round}px;
`;
