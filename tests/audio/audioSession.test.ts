import { setAudioModeAsync } from 'expo-audio';
import { Platform } from 'react-native';

jest.mock('expo-audio', () => ({ setAudioModeAsync: jest.fn(async () => undefined) }));

const { claimAudioSession } = jest.requireActual('../../src/audio/audioSession');

test('the audio mode is set on iOS, and never on Android, where it turns the speakerphone on', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  claimAudioSession();
  expect(setAudioModeAsync).not.toHaveBeenCalled();
  jest.replaceProperty(Platform, 'OS', 'ios');
  claimAudioSession();
  expect(setAudioModeAsync).toHaveBeenCalledWith(expect.objectContaining({ playsInSilentMode: true }));
});
