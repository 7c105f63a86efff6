import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { AppState } from 'react-native';
import { addMinutes } from '../state/progress';
import { useSetting } from '../state/settings';

const SAVE_EVERY_MS = 15_000;
/** A longer gap between saves means that the device slept without telling the app. */
const LONGEST_GAP_MS = 2 * SAVE_EVERY_MS;

/** Counts the active child's minutes while the calling screen is on top and the app is in front. */
export function usePracticeClock(): void {
  const childId = useSetting('activeChildId');

  useFocusEffect(
    useCallback(() => {
      if (childId === null) return;
      let since = AppState.currentState === 'background' ? null : performance.now();
      const save = (keepCounting: boolean): void => {
        const now = performance.now();
        if (since !== null && now > since) addMinutes(childId, Math.min(now - since, LONGEST_GAP_MS) / 60_000);
        since = keepCounting ? now : null;
      };
      const timer = setInterval(() => save(since !== null), SAVE_EVERY_MS);
      const appState = AppState.addEventListener('change', (state) => save(state === 'active'));
      return () => {
        clearInterval(timer);
        appState.remove();
        save(false);
      };
    }, [childId]),
  );
}
