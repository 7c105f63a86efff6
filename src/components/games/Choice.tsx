import type { JSX } from 'react';
import type { Item } from '../../contracts/topic';
import { markOf, type Round } from '../../rules/gameRound';
import { Badge } from '../Badge';
import { Touchable, type TouchableProps } from '../Touchable';

interface ChoiceProps extends Omit<TouchableProps, 'label'> {
  item: Item;
  round: Round;
}

/** Anything in a field that can be the answer. It carries its word, and a tick or a cross once it is tried. */
export function Choice({ item, round, children, ...props }: ChoiceProps): JSX.Element {
  const mark = markOf(round, item.id);
  return (
    <Touchable testID={`choice-${item.id}`} label={item.wordAr} {...props}>
      {children}
      {mark && <Badge mark={mark} />}
    </Touchable>
  );
}
