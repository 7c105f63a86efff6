import fc from 'fast-check';
import { loadMedia } from '../../src/content/media';
import { labels } from '../../src/content/labels';

// Every asset is 1 in Jest, so a clip found in the real table stands for its own file.
jest.mock('../../src/content/media', () => {
  const media = jest.requireActual('../../src/content/media');
  return { ...media, clipAsset: (clip) => media.clipAsset(clip) && clip };
});

const mockPlayers = [];
jest.mock('expo-audio', () => ({
  setAudioModeAsync: jest.fn(),
  createAudioPlayer: () => {
    const listeners = new Set<any>();
    const player = {
      playing: false,
      rate: 1,
      replace: (source) => Object.assign(player, { source, rate: 1, isLoaded: false, plays: 0 }),
      setPlaybackRate: (rate) => (player.rate = rate),
      plays: 0,
      play: () => Object.assign(player, { playing: true, plays: player.plays + 1 }),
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
const { name: clip, next, back: broken } = labels.app;
const finishLoading = () => mockPlayers.forEach((player) => (player.isLoaded = true));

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

test('a cued clip starts without loading again, unless it never loaded', () => {
  deviceSpeaker.cue(next);
  finishLoading();
  deviceSpeaker.play(next, 0.8, jest.fn());
  expect(sounding()).toMatchObject([{ source: next, isLoaded: true, rate: 0.8 }]);

  deviceSpeaker.cue(broken);
  const replace = jest.spyOn(
    mockPlayers.find(({ source }) => source === broken),
    'replace',
  );
  deviceSpeaker.play(broken, 1, jest.fn());
  expect(replace.mock.calls).toEqual([[broken]]);
});

test('whatever is cued, what sounds is the clip last asked for, from its start', () => {
  const step = fc.tuple(fc.constantFrom('play', 'cue', 'load', 'stop'), fc.constantFrom(clip, next, 'no such clip'));
  const property = fc.property(fc.array(step, { maxLength: 40, size: 'max' }), (steps) => {
    deviceSpeaker.stop();
    let expected = [];
    for (const [act, source] of steps) {
      if (act === 'load') finishLoading();
      else deviceSpeaker[act](source, 1, () => undefined);
      if (act === 'stop' || act === 'play') expected = [];
      if (act === 'play' && source !== 'no such clip') expected = [{ source, plays: 1 }];
      expect(sounding()).toMatchObject(expected);
    }
  });
  fc.assert(property, { seed: 7, numRuns: 200 });
});

test('an effect does not stop the narration', () => {
  deviceSpeaker.play(clip, 1, jest.fn());
  deviceSpeaker.playEffect('effect-right');
  expect(sounding()).toHaveLength(2);
});
