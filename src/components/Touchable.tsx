import type { JSX, ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { say } from '../audio/narrator';
import { TOUCH } from '../theme';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  /** Read by screen readers, and spoken on a long press. */
  label: string;
  /** `press` also speaks it on a tap. `never` is for children's names and the gate's numbers. */
  speaks?: 'hold' | 'press' | 'never';
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** Longer than a small child's ordinary tap. */
const HOLD_MS = 700;

/** The base of everything that can be tapped: large enough, visibly pressed, and spoken. */
export function Touchable({ label, speaks = 'hold', onPress, style, disabled, ...props }: TouchableProps): JSX.Element {
  const press = (): void => {
    if (speaks === 'press') say(label);
    onPress?.();
  };
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={press}
      onLongPress={speaks === 'never' ? undefined : () => say(label)}
      delayLongPress={HOLD_MS}
      {...props}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH, minHeight: TOUCH, alignItems: 'center', justifyContent: 'center', userSelect: 'none' },
  pressed: { opacity: 0.85, transform: [{ scale: 0.96 }] },
  disabled: { opacity: 0.4 },
});
