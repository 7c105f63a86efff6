import { setAudioModeAsync } from 'expo-audio';
import { Platform } from 'react-native';

/** Lets iOS speak with the ring switch off. Android does so anyway, and there this call turns the speakerphone on. */
export function claimAudioSession(): void {
  if (Platform.OS !== 'ios') return;
  const mode = { playsInSilentMode: true, shouldPlayInBackground: false, interruptionMode: 'mixWithOthers' } as const;
  // If iOS refuses, clips still play, though the ring switch mutes them.
  setAudioModeAsync(mode).catch(() => undefined);
}
