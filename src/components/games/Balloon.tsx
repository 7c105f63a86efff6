import type { JSX } from 'react';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import type { Item } from '../../contracts/topic';
import { useGlide } from './useGlide';
import { HIT_MS } from '../../rules/gameRound';
import { colours } from '../../theme';
import { Confetti } from './Confetti';
import { Choice } from './Choice';
import { placed, square, type Box } from './gameLayout';
import type { SceneProps } from './sceneProps';
import { TargetText } from './TargetText';

interface BalloonProps extends Pick<SceneProps, 'round' | 'turn'> {
  item: Item;
  colour: string;
  /** Where it comes to rest, so that it never leaves the screen unanswered. */
  rest: Box;
  /** How far below that it sets out. */
  climb: number;
  riseMs: number;
  onPop: () => void;
}

/** A balloon's height over its width, without its string. */
export const BALLOON_SHAPE = 1.2;
const SKIN = { position: 'absolute', top: 0, pointerEvents: 'none' } as const;

export function Balloon({ item, round, turn, colour, rest, climb, riseMs, onPop }: BalloonProps): JSX.Element {
  const { y, width, height } = rest;
  const popped = round.phase === 'hit' && round.shot === item.id;
  const risen = useGlide(1, riseMs);
  const escaped = useGlide(round.phase === 'hit' && !popped ? 1 : 0, HIT_MS);
  const floating = useAnimatedStyle(() => {
    const below = climb * (1 - risen.get());
    return {
      opacity: interpolate(risen.get(), [0, 0.05, 1], [0.3, 1, 1]),
      transform: [
        { translateY: below - escaped.get() * (y + below + 2 * height) },
        { rotate: `${5 * Math.sin(risen.get() * 4 * Math.PI)}deg` },
      ],
    };
  });
  return (
    <Animated.View style={[placed(rest), floating]}>
      <Choice item={item} round={round} turn={turn} instant onPress={onPop} style={{ width, height }}>
        {!popped && (
          <Svg width={width} height={width * 1.8} viewBox="0 0 100 180" style={SKIN} aria-hidden>
            <Path d="M50 122q-10 16 0 28t0 28" fill="none" stroke={colours.surface} strokeWidth={2.5} />
            <Path d="M50 2C78 2 98 24 98 54S70 112 53 116l5 9H42l5-9C30 112 2 84 2 54S22 2 50 2z" fill={colour} />
            <Path
              d="M15 38q4-16 19-23"
              fill="none"
              stroke={colours.surface}
              strokeOpacity={0.7}
              strokeWidth={6}
              strokeLinecap="round"
            />
          </Svg>
        )}
        <TargetText item={item} size={width} />
      </Choice>
      {popped && <Confetti around={square(width / 2, height / 2, width)} />}
    </Animated.View>
  );
}
