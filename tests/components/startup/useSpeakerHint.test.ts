import { act, renderHook } from '@testing-library/react-native';
import { NativeModules } from 'react-native';
import { claimAudioSession } from '../../../src/audio/audioSession';
import { say, tuneNarrator, useNarration } from '../../../src/audio/narrator';
import { useSpeakerHint } from '../../../src/components/startup/useSpeakerHint';
import { wait } from '../../support/app';

const mockDevice = { volume: 1, listeners: new Set<(result: object) => void>() };

jest.mock('react-native-volume-manager', () => ({
  getVolume: async () => ({ volume: mockDevice.volume }),
  addVolumeListener(listener: (result: object) => void) {
    mockDevice.listeners.add(listener);
    return { remove: () => mockDevice.listeners.delete(listener) };
  },
}));

const turn = (volume: number, type?: string) =>
  act(() => mockDevice.listeners.forEach((listener) => listener({ volume, type })));

async function launchAndSpeak(volume: number | 'unreadable') {
  if (volume !== 'unreadable') mockDevice.volume = volume;
  NativeModules.VolumeManager = volume === 'unreadable' ? undefined : {};
  const { result } = renderHook(useSpeakerHint);
  await wait(0);
  expect(result.current).toBe(false);
  act(() => void say('word'));
  await wait(1000);
  return result;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.mocked(claimAudioSession).mockClear();
  useNarration.setState(useNarration.getInitialState());
});

it.each([0, 'unreadable'] as const)('hints at the first clip, and only then, when the volume is %s', async (volume) => {
  const hint = await launchAndSpeak(volume);
  expect(hint.current).toBe(true);
  await wait(4000);
  act(() => void say('another'));
  turn(0);
  await wait(0);
  expect(hint.current).toBe(false);
});

it('waits until the media volume is turned down to zero', async () => {
  const hint = await launchAndSpeak(0.4);
  turn(0, 'ring');
  expect(hint.current).toBe(false);
  turn(0, 'music');
  expect(hint.current).toBe(true);
});

it('gives no hint for the zero that iOS reports before its slider is set', async () => {
  mockDevice.volume = 0;
  NativeModules.VolumeManager = {};
  const { result } = renderHook(useSpeakerHint);
  act(() => void say('word'));
  await wait(200);
  mockDevice.volume = 0.5;
  await wait(2000);
  expect(result.current).toBe(false);
});

it('takes the audio session back from the volume reader', async () => {
  await launchAndSpeak(0.4);
  expect(claimAudioSession).toHaveBeenCalledTimes(1);
});

it('never hints while the parent has the sound off', async () => {
  tuneNarrator(false, 1);
  expect((await launchAndSpeak(0)).current).toBe(false);
});
