import fc from 'fast-check';

// A clip stands for its own file.
jest.mock('../../src/content/media', () => ({
  isMediaLoaded: () => true,
  clipAsset: (clip) => (clip === 'unknown' ? undefined : clip),
}));

let mockPlayers = [];
jest.mock('expo-audio', () => ({
  createAudioPlayer: () => {
    const listeners = new Set<any>();
    const player = {
      playing: false,
      currentTime: 0,
      loads: 0,
      replace: (source) =>
        Object.assign(player, { source, rate: 1, isLoaded: false, currentTime: 0, loads: player.loads + 1 }),
      setPlaybackRate: (rate) => Object.assign(player, { rate }),
      play: () => Object.assign(player, { playing: true, from: player.currentTime }),
      pause: () => (player.playing = false),
      seekTo: (currentTime) => Promise.resolve().then(() => void Object.assign(player, { currentTime })),
      addListener: (_event, listener) => (listeners.add(listener), { remove: () => listeners.delete(listener) }),
      emit: (status) => [...listeners].forEach((listener) => listener(status)),
    };
    mockPlayers.push(player);
    return player;
  },
}));

let speaker, onEnd;
const sounding = () => mockPlayers.filter(({ playing }) => playing);
const loads = () => mockPlayers.reduce((sum, player) => sum + player.loads, 0);

/** Time passes, in which players load and play. */
function sound(ms = 100) {
  for (const player of mockPlayers) player.isLoaded = true;
  for (const player of sounding()) player.currentTime += ms / 1000;
  jest.advanceTimersByTime(ms);
}

async function act(verb, clip, rate = 1) {
  speaker[verb](clip, rate, onEnd);
  for (let turn = 0; turn < 3; turn++) await Promise.resolve();
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllTimers();
  jest.resetModules();
  mockPlayers = [];
  onEnd = jest.fn();
  speaker = jest.requireActual('../../src/audio/deviceSpeaker').deviceSpeaker;
});

test('any number of clips share eight players, and one sounds at a time, at its rate', async () => {
  for (let clip = 0; clip < 100; clip++) await act('play', `clip ${clip}`, 1.2);
  expect(mockPlayers).toHaveLength(8);
  expect(sounding()).toMatchObject([{ source: 'clip 99', rate: 1.2 }]);
});

test('the audio session is left alone until there is something to say', async () => {
  const { claimAudioSession } = require('../../src/audio/audioSession');
  speaker.prepare();
  expect(claimAudioSession).not.toHaveBeenCalled();
  for (const clip of ['a', 'b']) await act('play', clip);
  expect(claimAudioSession).toHaveBeenCalledTimes(1);
});

test('a clip ends once, and never by a late event from the clip before', async () => {
  await act('play', 'a');
  const [old] = sounding();
  await act('play', 'b');
  old.emit({ didJustFinish: true });
  expect(onEnd).not.toHaveBeenCalled();
  const [player] = sounding();
  player.emit({ didJustFinish: true });
  player.emit({ didJustFinish: true });
  jest.advanceTimersByTime(10_000);
  expect(onEnd.mock.calls).toEqual([['finished']]);
});

test('an unknown clip and a bad file both fail, and the bad file is loaded afresh next time', async () => {
  await act('play', 'unknown');
  await act('play', 'a');
  sound();
  sounding()[0].emit({ error: 'Source error' });
  await act('play', 'a');
  expect(onEnd.mock.calls).toEqual([['failed'], ['failed']]);
  expect(loads()).toBe(2);
});

test('a long clip plays on, and fails once it is paused with no event', async () => {
  await act('play', 'a');
  for (let beat = 0; beat < 40; beat++) sound(500);
  expect(onEnd).not.toHaveBeenCalled();
  sounding()[0].pause();
  jest.advanceTimersByTime(1500);
  expect(onEnd.mock.calls).toEqual([['failed']]);
});

test('a clip that never begins fails after five seconds', async () => {
  await act('play', 'a');
  jest.advanceTimersByTime(4999);
  expect(onEnd).not.toHaveBeenCalled();
  jest.advanceTimersByTime(1);
  expect([onEnd.mock.calls, sounding()]).toEqual([[['failed']], []]);
});

test("a card's clips and the next card's start without loading again", async () => {
  for (const clip of 'abc') await act('play', clip);
  for (const clip of 'def') await act('cue', clip);
  sound();
  for (const clip of 'aabcdef') await act('play', clip);
  expect(loads()).toBe(6);
});

test('a cued clip that never loaded is loaded again', async () => {
  await act('cue', 'a');
  await act('play', 'a');
  expect(loads()).toBe(2);
});

test('whatever is cued, what sounds is the clip last asked for, from its start', async () => {
  const step = fc.tuple(fc.constantFrom('play', 'cue', 'cue', 'stop'), fc.constantFrom(...'abcdefgh', 'unknown'));
  const property = fc.asyncProperty(fc.array(step, { maxLength: 40, size: 'max' }), async (steps) => {
    speaker.stop();
    let expected = [];
    for (const [verb, source] of steps) {
      await act(verb, source);
      sound();
      if (verb !== 'cue') expected = verb === 'play' && source !== 'unknown' ? [{ source, from: 0 }] : [];
      expect(sounding()).toMatchObject(expected);
    }
  });
  await fc.assert(property, { seed: 7, numRuns: 100 });
});

test('neither an effect nor any number of cues stops the narration', async () => {
  await act('play', 'a');
  await act('playEffect', 'effect-right');
  for (const clip of 'bcdefghij') await act('cue', clip);
  expect(sounding()).toMatchObject([{ source: 'a' }, { source: 'effect-right' }]);
});
