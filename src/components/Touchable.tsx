import { useRef, type JSX, type ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type View, type ViewStyle } from 'react-native';
import { say } from '../audio/narrator';
import { TOUCH } from '../theme';
import { usePress } from './touch/usePress';

export interface TouchableProps extends PressableProps {
  /** Read by screen readers, and spoken on a long press. */
  label: string;
  /** `press` also speaks it on a tap. `never` is for children's names and the gate's numbers. */
  speaks?: 'hold' | 'press' | 'never';
  /** Runs as the finger lifts, however long it stayed. */
  onPress?: () => void;
  /** Runs as a finger lands. */
  onPressIn?: () => void;
  /** What holding does in place of saying the label. If it is `onPress` itself, lifting does not repeat it. */
  onLongPress?: () => void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of everything that can be tapped: large enough, visibly pressed, and spoken. */
export function Touchable({
  label,
  speaks = 'hold',
  onPress,
  onPressIn,
  onLongPress,
  style,
  disabled,
  ...props
}: TouchableProps): JSX.Element {
  const view = useRef<View>(null);
  const sayLabel = (): void => void say(label, { aside: true });
  const [pressed, press] = usePress(view, Boolean(disabled), {
    onLand: onPressIn,
    onHold: onLongPress ?? (speaks === 'never' ? undefined : sayLabel),
    onPress: (held) => {
      if (speaks === 'press' && !held) sayLabel();
      if (!held || onPress !== onLongPress) onPress?.();
    },
  });
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      {...props}
      {...press}
      ref={view}
      style={[styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH, minHeight: TOUCH, alignItems: 'center', justifyContent: 'center', userSelect: 'none' },
  pressed: { opacity: 0.85, transform: [{ scale: 0.96 }] },
  disabled: { opacity: 0.4 },
});
