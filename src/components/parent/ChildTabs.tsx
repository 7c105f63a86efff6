import type { JSX } from 'react';
import { labels } from '../../content/labels';
import type { ChildProfile } from '../../contracts/records';
import { TOUCH } from '../../theme';
import { Grid } from '../Grid';
import { Label } from '../Label';
import { Avatar } from '../profiles/Avatar';
import { Touchable } from '../Touchable';

interface ChildTabsProps {
  profiles: readonly ChildProfile[];
  chosenId: string;
  onChoose: (childId: string) => void;
}

export function ChildTabs({ profiles, chosenId, onChoose }: ChildTabsProps): JSX.Element {
  return (
    <Grid role="radiogroup" aria-label={labels.parent.profiles}>
      {profiles.map(({ id, name, avatar }) => (
        <Touchable
          key={id}
          testID="parent-child"
          role="radio"
          aria-checked={id === chosenId}
          label={name}
          speaks="never"
          onPress={() => onChoose(id)}
          style={{ width: 96 }}
        >
          <Avatar avatar={avatar} size={TOUCH} ringed={id === chosenId} />
          <Label size="caption" numberOfLines={1} style={{ maxWidth: '100%' }}>
            {name}
          </Label>
        </Touchable>
      ))}
    </Grid>
  );
}
