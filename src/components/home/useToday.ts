import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import type { Day } from '../../contracts/memory';
import { getToday } from '../../state/progress';

const LOOK_EVERY_MS = 60_000;

function watchClock(onChange: () => void): () => void {
  const [timer, appState] = [setInterval(onChange, LOOK_EVERY_MS), AppState.addEventListener('change', onChange)];
  return () => {
    clearInterval(timer);
    appState.remove();
  };
}

/** For a screen that may stay open overnight. */
export function useToday(): Day {
  return useSyncExternalStore(watchClock, getToday);
}
