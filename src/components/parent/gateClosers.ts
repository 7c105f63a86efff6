import { AppState } from 'react-native';
import { closeGate } from '../../state/gate';

let keptOpen = false;

/** Android's file picker puts the app in the background, and the parent must find the gate still open after it. */
export function keepGateOpenDuring<Result>(errand: () => Promise<Result>): Promise<Result> {
  keptOpen = true;
  return errand().finally(() => (keptOpen = false));
}

/** An effect. A parent who puts the phone down must not leave the gate open for the child. */
export function closeGateInBackground(): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state !== 'background') return;
    if (!keptOpen) closeGate();
    // Once only, since some browsers never say that their picker was dismissed.
    keptOpen = false;
  });
  return () => subscription.remove();
}
