import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

const STEPS: Record<string, number | undefined> = { ArrowLeft: 1, ArrowRight: -1 };

/** The next page lies to the left. */
export function useArrowKeys(onStep: (step: number) => void): void {
  const focused = useIsFocused();
  const onKey = useEffectEvent((event: KeyboardEvent) => {
    const step = STEPS[event.key];
    if (!step || event.altKey || event.metaKey) return;
    event.preventDefault();
    onStep(step);
  });
  useEffect(() => {
    if (!focused) return;
    const listener = (event: KeyboardEvent): void => onKey(event);
    window.addEventListener('keydown', listener);
    return () => window.removeEventListener('keydown', listener);
  }, [focused]);
}
