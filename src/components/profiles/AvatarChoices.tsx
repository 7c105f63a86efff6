import type { JSX } from 'react';
import { AVATARS, labels } from '../../content/labels';
import { Badge } from '../Badge';
import { Grid, cellWidth } from '../Grid';
import { Touchable } from '../Touchable';
import { Avatar } from './Avatar';

interface AvatarChoicesProps {
  width: number;
  chosen: number;
  onChoose: (avatar: number) => void;
}

export function AvatarChoices({ width, chosen, onChoose }: AvatarChoicesProps): JSX.Element {
  return (
    <Grid role="radiogroup" aria-label={labels.profiles.pickAvatar}>
      {AVATARS.map(({ nameAr }, avatar) => (
        <Touchable
          key={nameAr}
          testID={`avatar-${avatar}`}
          role="radio"
          aria-checked={avatar === chosen}
          label={nameAr}
          speaks="press"
          onPress={() => onChoose(avatar)}
        >
          <Avatar avatar={avatar} size={cellWidth(width, 4)} ringed={avatar === chosen} />
          {avatar === chosen && <Badge mark="check" size={26} />}
        </Touchable>
      ))}
    </Grid>
  );
}
