import { useLayoutEffect, useState, type JSX } from 'react';
import { StyleSheet, View, type GestureResponderEvent, type ViewProps } from 'react-native';
import { SHIELD_RADIUS, raiseShield, useShield } from '../../hooks/useTapShield';
import { Direction } from '../Direction';
import { FOLLOWS_FINGERS, changedIn } from './fingers';
import { SurfaceContext, addSurface, isMisdirected, landByPosition, type Surface } from './secondFinger';

function onTouchStart(event: GestureResponderEvent): void {
  FOLLOWS_FINGERS.onTouchStart();
  if (isMisdirected(event)) changedIn(event).forEach(landByPosition);
}

/** The root of a screen or a dialog, as large as the window. It shields both itself and what it uncovers. */
export function TouchSurface({ children, ...props }: ViewProps): JSX.Element {
  const [surface] = useState<Surface>(() => new Map());
  useLayoutEffect(() => {
    const remove = addSurface(surface);
    raiseShield('finger');
    return () => {
      remove();
      raiseShield('finger');
    };
  }, [surface]);
  return (
    <View {...props} {...FOLLOWS_FINGERS} onTouchStart={onTouchStart}>
      <SurfaceContext value={surface}>{children}</SurfaceContext>
      <Shield />
    </View>
  );
}

/** A view, so that it keeps touches from drags and the board too. It stays mounted to see the end of any that it took. */
function Shield(): JSX.Element {
  const { over } = useShield();
  const place =
    over === 'everywhere'
      ? StyleSheet.absoluteFill
      : over && [styles.patch, { transform: [{ translateX: over.x - REACH }, { translateY: over.y - REACH }] }];
  return (
    <Direction dir="ltr" style={[StyleSheet.absoluteFill, styles.layer]}>
      <View testID="tap-shield" collapsable={false} style={[styles.shield, place]} onTouchEnd={preventClick} />
    </Direction>
  );
}

/** Keeps a browser from following a touch with a click. */
export function preventClick(event: GestureResponderEvent): void {
  if (event.cancelable) event.preventDefault();
}

/** A point wider than the rule, so that rounding leaves no rim where a touch passes the view and is still ignored. */
const REACH = SHIELD_RADIUS + 1;

const styles = StyleSheet.create({
  layer: { pointerEvents: 'box-none', overflow: 'hidden' },
  // On Android, Gesture Handler looks through a view that has no background.
  shield: { backgroundColor: '#FFFFFF01' },
  patch: { width: 2 * REACH, height: 2 * REACH },
});
