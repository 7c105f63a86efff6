import type { JSX } from 'react';
import { Animated, StyleSheet, View, type ViewStyle } from 'react-native';
import { labels } from '../../content/labels';
import type { Room } from '../../contracts/activity';
import type { Visual } from '../../contracts/visual';
import { useDigits } from '../../hooks/useDigits';
import { usePlayhead } from '../../hooks/usePlayhead';
import { colours, radii } from '../../theme';
import { Badge } from '../Badge';
import { VisualView } from '../VisualView';
import { Touchable } from '../Touchable';
import { Pulse } from './Pulse';
import { TILE_BORDER, TILE_EDGE, insideTile } from './tileLayout';

/** `loose` lies on the card to be dragged, `lit` is picked up or being named, and `passed` is left over at the end. */
export type TileState = 'plain' | 'loose' | 'lit' | 'hinted' | 'right' | 'wrong' | 'passed';

interface PlateProps extends Room {
  visual: Visual;
  textSize?: number;
  state?: TileState;
  testID?: string;
}

const MOVE_MS = 450;
const BEATS = [0, 0.25, 0.5, 0.75, 1];

function radiusOf({ width, height }: Room): number {
  return Math.min(radii.lg, Math.min(width, height) / 4);
}

function plateStyle({ width, height, state = 'plain' }: PlateProps): ViewStyle[] {
  return [looks.plain, looks[state], { width, height, borderRadius: radiusOf({ width, height }) }];
}

/** Right and wrong show as a mark as well as a colour. */
function Contents({ visual, width, height, textSize, state }: PlateProps): JSX.Element {
  const badge = Math.max(20, Math.min(40, width * 0.24, height * 0.34));
  return (
    <>
      <VisualView visual={visual} {...insideTile(visual, { width, height })} textSize={textSize} />
      {state === 'right' && <Badge mark="check" size={badge} />}
      {state === 'wrong' && <Badge mark="cross" size={badge} />}
    </>
  );
}

/** A tile that lies in its place, and is no touch target of its own. */
export function PlacedTile(props: PlateProps): JSX.Element {
  return (
    <View testID="placed" style={plateStyle(props)}>
      <Contents {...props} />
    </View>
  );
}

/** A tile to tap. It never speaks by itself, since an option's name could give the answer away. */
export function VisualTile({ onPress, ...props }: PlateProps & { onPress: () => void }): JSX.Element {
  const { visual, state, testID } = props;
  const digits = useDigits();
  const isJudged = state === 'right' || state === 'wrong';
  const playhead = usePlayhead(isJudged ? state : null, MOVE_MS);
  const through = (outputRange: number[]): Animated.AnimatedInterpolation<number> =>
    playhead.interpolate({ inputRange: BEATS, outputRange });
  const move =
    state === 'wrong' ? { translateX: through([0, -7, 7, -4, 0]) } : { scale: through([1, 1.07, 0.98, 1.02, 1]) };
  const name =
    visual.label ?? visual.sayAr ?? (visual.number === undefined ? labels.runner.choice : digits(visual.number));
  return (
    <Animated.View style={{ transform: [move] }}>
      {state === 'hinted' && <Pulse testID="hint" colour={colours.star} radius={radiusOf(props)} reach={7} />}
      <Touchable
        testID={testID}
        label={isJudged ? `${name} ${labels.runner[state]}` : name}
        speaks="never"
        onPress={onPress}
        style={plateStyle(props)}
      >
        <Contents {...props} />
      </Touchable>
    </Animated.View>
  );
}

const looks = StyleSheet.create({
  plain: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: TILE_BORDER,
    borderBottomWidth: TILE_EDGE,
    borderColor: `${colours.primary}4D`,
    backgroundColor: colours.primaryPale,
  },
  loose: { borderColor: `${colours.star}80`, backgroundColor: colours.surface },
  lit: { borderColor: colours.primaryDeep },
  hinted: { borderColor: colours.star, backgroundColor: colours.starPale },
  right: { borderColor: colours.right, backgroundColor: colours.rightPale },
  wrong: { borderColor: colours.wrong, backgroundColor: colours.wrongPale },
  passed: { opacity: 0.35 },
});
