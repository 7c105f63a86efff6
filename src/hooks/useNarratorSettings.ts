import { useEffect } from 'react';
import { tuneNarrator } from '../audio/narrator';
import { useSetting } from '../state/settings';

export function useNarratorSettings(): void {
  const [soundOn, rate] = [useSetting('soundOn'), useSetting('narrationRate')];
  useEffect(() => tuneNarrator(soundOn, rate), [soundOn, rate]);
}
