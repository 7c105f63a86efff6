import { BackHandler } from 'react-native';

/** Calls `goUp` at each press of the system's Back, and leaves the app if it answers false. Gives a way to stop. */
export function listenToBack(goUp: () => boolean, _depth: () => number): () => void {
  const subscription = BackHandler.addEventListener('hardwareBackPress', goUp);
  return () => subscription.remove();
}
