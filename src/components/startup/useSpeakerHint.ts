import { useEffect, useState } from 'react';
import { watchForSilence } from '../../audio/deviceVolume';
import { useNarration } from '../../audio/narrator';

const SHOWN_MS = 4000;

/** True for a few seconds, once in a session, when the app speaks and may not be heard. */
export function useSpeakerHint(): boolean {
  const speaking = useNarration(({ hasSpoken, soundOn }) => hasSpoken && soundOn);
  const [hint, setHint] = useState<'unused' | 'showing' | 'used'>('unused');

  useEffect(() => {
    if (hint === 'unused' && speaking) return watchForSilence(() => setHint('showing'));
    if (hint !== 'showing') return;
    const timer = setTimeout(() => setHint('used'), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [hint, speaking]);

  return hint === 'showing';
}
