import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribe(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

function isAppActive(): boolean {
  return AppState.currentState !== 'background' && AppState.currentState !== 'inactive';
}

/** Whether the child can see this screen: it is on top, and the app is in the foreground. */
export function useInFront(): boolean {
  const appIsActive = useSyncExternalStore(subscribe, isAppActive);
  return useIsFocused() && appIsActive;
}
