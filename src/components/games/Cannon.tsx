import type { JSX } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { pictures } from '../../content/labels';
import type { Point } from '../../contracts/guide';
import { FLIGHT_MS } from '../../rules/gameRound';
import { useGlide } from './useGlide';
import { Picture } from '../Picture';
import { bearing, scenery, type Box } from './gameLayout';
import { StillPicture } from './StillPicture';

/** Short enough that the barrel is on its mark before the ball is out of it. */
const AIM_MS = 60;

/** A toy that swings about the centre of its box, and kicks back as it fires. */
export function Cannon({ box, firingAt }: { box: Box; firingAt?: Point }): JSX.Element {
  const angle = useGlide(firingAt ? bearing(box, firingAt) : 0, AIM_MS);
  const fired = useGlide(firingAt ? 1 : 0, firingAt ? FLIGHT_MS : 0);
  const recoil = box.height * 0.07;
  const swinging = useAnimatedStyle(() => ({
    transform: [{ rotate: `${angle.get()}deg` }, { translateY: recoil * Math.sin(Math.PI * fired.get()) }],
  }));
  return (
    <>
      <Animated.View style={[scenery(box), swinging]}>
        <Picture image={pictures.games.barrel} size={box.width} />
      </Animated.View>
      <StillPicture image={pictures.games.carriage} box={box} />
    </>
  );
}
