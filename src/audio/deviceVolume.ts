import { NativeModules } from 'react-native';
import type * as VolumeManager from 'react-native-volume-manager';
import { claimAudioSession } from './deviceSpeaker';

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
  void getVolume().then(check).finally(claimAudioSession);
  return () => listener.remove();
}
