import { labels } from '../../src/content/shell';
import { loadMedia } from '../../src/content/media';

const mockPlayers = [];
jest.mock('expo-audio', () => ({
  setAudioModeAsync: jest.fn(),
  createAudioPlayer: () => {
    const listeners = new Set<any>();
    const player = {
      playing: false,
      rate: 1,
      replace: () => (player.rate = 1),
      setPlaybackRate: (rate) => (player.rate = rate),
      play: () => (player.playing = true),
      pause: () => (player.playing = false),
      addListener: (_event, listener) => (listeners.add(listener), { remove: () => listeners.delete(listener) }),
      emit: (status) => [...listeners].forEach((listener) => listener(status)),
    };
    mockPlayers.push(player);
    return player;
  },
}));

const { deviceSpeaker } = jest.requireActual('../../src/audio/deviceSpeaker');
const sounding = () => mockPlayers.filter(({ playing }) => playing);
const clip = labels.app.name;

beforeAll(loadMedia);

test('any number of clips share three players, and one sounds at a time, at its rate', () => {
  for (let i = 0; i < 100; i++) deviceSpeaker.play(clip, 1.2, jest.fn());
  expect(mockPlayers).toHaveLength(3);
  expect(sounding().map(({ rate }) => rate)).toEqual([1.2]);
});

test('a clip ends once, and never by a late event from the clip before', () => {
  const [first, second] = [jest.fn(), jest.fn()];
  deviceSpeaker.play(clip, 1, first);
  const [old] = sounding();
  deviceSpeaker.play(clip, 1, second);
  old.emit({ didJustFinish: true });
  expect(second).not.toHaveBeenCalled();
  const [player] = sounding();
  player.emit({ didJustFinish: true });
  player.emit({ didJustFinish: true });
  expect([first.mock.calls, second.mock.calls]).toEqual([[], [['finished']]]);
});

test('an unknown clip and a bad file both fail without throwing', () => {
  const onEnd = jest.fn();
  deviceSpeaker.play('no such clip', 1, onEnd);
  deviceSpeaker.play(clip, 1, onEnd);
  sounding()[0].emit({ error: 'Source error' });
  expect(onEnd.mock.calls).toEqual([['failed'], ['failed']]);
});

test('an effect does not stop the narration', () => {
  deviceSpeaker.play(clip, 1, jest.fn());
  deviceSpeaker.playEffect('effect-right');
  expect(sounding()).toHaveLength(2);
});
