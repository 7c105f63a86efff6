import { useEffect } from 'react';
import { AppState } from 'react-native';
import { hush, tuneNarrator } from '../audio/narrator';
import { useSetting } from '../state/settings';

/** Keeps the narrator to the parent's settings, and stops it when the app leaves the front. */
export function useNarratorSettings(): void {
  const [soundOn, rate] = [useSetting('soundOn'), useSetting('narrationRate')];
  useEffect(() => tuneNarrator(soundOn, rate), [soundOn, rate]);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => state === 'active' || hush());
    return () => subscription.remove();
  }, []);
}
