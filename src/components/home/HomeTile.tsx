import type { JSX } from 'react';
import styled from 'styled-components/native';
import { labels, pictures } from '../../content/labels';
import type { Room } from '../../contracts/activity';
import { radii, space, type Tint } from '../../theme';
import { Label } from '../Label';
import { Picture } from '../Picture';
import { Touchable } from '../Touchable';

interface HomeTileProps extends Room {
  name: keyof typeof pictures.home;
  tint: Tint;
  onPress: () => void;
}

const LABEL_ROOM = 42;

export function HomeTile({ name, tint, width, height, onPress }: HomeTileProps): JSX.Element {
  const wide = width > 2 * height;
  return (
    <Plate
      testID={`home-${name}`}
      label={labels.home[name]}
      speaks="press"
      onPress={onPress}
      style={[
        { width, minHeight: height, backgroundColor: tint.pale },
        wide && { flexDirection: 'row', gap: space.lg },
      ]}
    >
      <Picture
        image={pictures.home[name]}
        size={wide ? height - space.sm : Math.min(height - LABEL_ROOM, height * 0.6, width * 0.7)}
      />
      <Label size={wide ? (height >= 160 ? 'hero' : 'title') : width >= 200 ? 'title' : 'caption'}>
        {labels.home[name]}
      </Label>
    </Plate>
  );
}

const Plate = styled(Touchable)`
  padding-top: ${space.xs}px;
  border-radius: ${radii.lg}px;
`;
