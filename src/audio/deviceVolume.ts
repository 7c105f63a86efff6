import { NativeModules } from 'react-native';
import type * as VolumeManager from 'react-native-volume-manager';
import { claimAudioSession } from './audioSession';

/** On iOS the reader asks a slider that it has only just made, which stands at 0 until the system sets it. */
const SETTLE_MS = 1000;

/**
 * Calls `onMaybeSilent` whenever the media volume is zero. Where the volume can't be read
 * (Expo Go), it calls once. Gives a way to stop.
 */
export function watchForSilence(onMaybeSilent: () => void): () => void {
  if (!NativeModules.VolumeManager) {
    onMaybeSilent();
    return () => undefined;
  }
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- importing it throws where it is not linked
  const { addVolumeListener, getVolume } = require('react-native-volume-manager') as typeof VolumeManager;
  const check = ({ volume, type = 'music' }: VolumeManager.VolumeResult): void => {
    if (type === 'music' && volume === 0) onMaybeSilent();
  };
  const listener = addVolumeListener(check);
  // Starting the reader sets iOS's audio category to one that the ring switch mutes.
  claimAudioSession();
  const timer = setTimeout(() => void getVolume().then(check), SETTLE_MS);
  return () => {
    clearTimeout(timer);
    listener.remove();
  };
}
