import type { JSX } from 'react';
import styled from 'styled-components/native';
import { labels } from '../../content/labels';
import { useDigits } from '../../hooks/useDigits';
import { starTotal } from '../../rules/stars';
import { leaveChild, useActiveChild } from '../../state/profiles';
import { useProgress } from '../../state/progress';
import { TOUCH, colours, radii, space } from '../../theme';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Label } from '../Label';
import { Avatar } from '../profiles/Avatar';
import { Touchable } from '../Touchable';

export function HomeHeader({ onStars, onGear }: { onStars: () => void; onGear: () => void }): JSX.Element | null {
  const child = useActiveChild();
  const stars = useDigits()(useProgress(starTotal));
  if (!child) return null;
  return (
    <>
      <Child testID="home-child" label={labels.home.switchChild} onPress={leaveChild}>
        <Avatar avatar={child.avatar} size={TOUCH} />
        <Label size="heading" numberOfLines={1} style={{ flexShrink: 1 }}>
          {child.name}
        </Label>
      </Child>
      <Total
        testID="home-stars"
        label={labels.today.album}
        aria-label={`${labels.today.album}. ${labels.app.stars} ${stars}`}
        speaks="press"
        onPress={onStars}
      >
        <Icon name="star" colour={colours.star} filled />
        <Label size="heading">{stars}</Label>
      </Total>
      <IconButton testID="home-gear" icon="gear" variant="quiet" label={labels.home.parents} onPress={onGear} />
    </>
  );
}

const Child = styled(Touchable)`
  flex: 1;
  flex-direction: row;
  justify-content: flex-start;
  gap: ${space.sm}px;
`;

const Total = styled(Touchable)`
  flex-direction: row;
  gap: ${space.xs}px;
  padding: 0 ${space.md}px;
  border-radius: ${radii.round}px;
  background-color: ${colours.starPale};
`;
