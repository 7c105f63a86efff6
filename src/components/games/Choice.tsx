import { useRef, type JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Item } from '../../contracts/topic';
import { markOf, showsAnswer } from '../../rules/gameRound';
import { colours, radii } from '../../theme';
import { Badge } from '../Badge';
import { Touchable, type TouchableProps } from '../Touchable';
import type { SceneProps } from './sceneProps';

interface ChoiceProps extends Pick<TouchableProps, 'style' | 'children'>, Pick<SceneProps, 'round' | 'turn'> {
  item: Item;
  /** Acts as the finger lands, for a thing that would drift out from under a slow press. */
  instant?: boolean;
  onPress: () => void;
}

/** Anything in a scene that can be the answer. It fades while a miss is named, since it takes no touch then. */
export function Choice({ item, round, turn, instant, onPress, style, children }: ChoiceProps): JSX.Element {
  const touchedAt = useRef<number>(undefined);
  const mark = markOf(round, item.id);
  const ringed = showsAnswer(round) && item === turn.target;

  const land = (): void => {
    touchedAt.current = round.turn;
    if (instant) onPress();
  };
  const lift = (): void => {
    // A thumb that has rested here since an earlier turn has chosen nothing.
    if ((touchedAt.current ?? round.turn) === round.turn) onPress();
    touchedAt.current = undefined;
  };
  return (
    <Touchable
      testID={`choice-${item.id}`}
      label={item.wordAr}
      speaks="never"
      onPressIn={land}
      onPress={lift}
      style={[style, round.phase === 'missed' && !ringed && round.shot !== item.id && styles.faded]}
    >
      {children}
      {ringed && <View testID="game-answer" style={[StyleSheet.absoluteFill, styles.ring]} />}
      {mark && <Badge mark={mark} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  faded: { opacity: 0.45 },
  ring: { borderWidth: 5, borderColor: colours.star, borderRadius: radii.lg, pointerEvents: 'none' },
});
