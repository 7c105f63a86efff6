import { chime, hush, say, tuneNarrator, useNarration } from '../../src/audio/narrator';
import { speaker } from '../support/speaker';

beforeEach(() => {
  jest.useFakeTimers();
  hush();
  speaker.reset();
  tuneNarrator(true, 1);
});

test('clips follow one another at the chosen speed', () => {
  const onClip = jest.fn();
  tuneNarrator(true, 0.8);
  say(['a', 'b'], { onClip });
  speaker.end();
  speaker.end();
  expect([speaker.played, speaker.rates, onClip.mock.calls.flat()]).toEqual([
    ['a', 'b'],
    [0.8, 0.8],
    [0, 1, null],
  ]);
});

test('a new clip stops the last speech, with all that was to follow it', () => {
  say(['a', 'b']);
  say('waiting', { wait: true });
  say('c');
  speaker.end();
  expect(speaker.played).toEqual(['a', 'c']);
});

test('waiting speech follows the clip now playing, unless it is called off', () => {
  say('title');
  say('word', { wait: true });
  expect(speaker.playing).toBe('title');
  speaker.end();
  expect(speaker.playing).toBe('word');
  say('late', { wait: true })();
  speaker.end();
  expect(speaker.playing).toBeUndefined();
});

test('stopping an old speech leaves a newer one alone', () => {
  const stop = say('a');
  say('b');
  stop();
  expect(speaker.playing).toBe('b');
});

test('with sound off nothing plays, and highlights still move', () => {
  const onClip = jest.fn();
  say('a');
  tuneNarrator(false, 1);
  expect(speaker.playing).toBeUndefined();
  say(['b', 'c'], { onClip });
  chime('right');
  jest.runAllTimers();
  expect([speaker.played, speaker.effects, onClip.mock.calls.flat()]).toEqual([['a'], [], [0, 1, null]]);
});

test('a failed clip is passed over, and counts as missing until it plays', () => {
  say(['a', 'b']);
  speaker.end('failed');
  expect([speaker.playing, useNarration.getState().missing.a]).toEqual(['b', true]);
  say('a');
  speaker.end();
  expect(useNarration.getState().missing.a).toBe(false);
});

test('all that waits is said, in turn', () => {
  say('title');
  say('word', { wait: true });
  say('praise', { wait: true });
  while (speaker.playing) speaker.end();
  expect(speaker.played).toEqual(['title', 'word', 'praise']);
});

test('a touch that names something only puts a question off, whether it had begun or not', () => {
  say('title');
  say(['where is', 'cat'], { wait: true, resumes: true });
  say('dog', { aside: true });
  speaker.end();
  say('hen', { aside: true });
  while (speaker.playing) speaker.end();
  expect(speaker.played).toEqual(['title', 'dog', 'where is', 'hen', 'where is', 'cat']);
});

test('a touch that says the question itself does not have it said twice', () => {
  say('question', { resumes: true });
  say('question', { aside: true });
  speaker.end();
  expect(speaker.playing).toBeUndefined();
});
