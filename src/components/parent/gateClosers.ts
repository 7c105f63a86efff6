import { AppState, BackHandler, Platform } from 'react-native';
import { closeGate } from '../../state/gate';

/** An effect. A parent who puts the phone down must not leave the gate open for the child. */
export function closeGateInBackground(): () => void {
  const subscription = AppState.addEventListener('change', (state) => state === 'background' && closeGate());
  return () => subscription.remove();
}

/** An effect. The Parent Area is the root of its stack, where Android's back button would leave the app. */
export function closeGateOnBackButton(): (() => void) | undefined {
  if (Platform.OS !== 'android') return undefined;
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    closeGate();
    return true;
  });
  return () => subscription.remove();
}
