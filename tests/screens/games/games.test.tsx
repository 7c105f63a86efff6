import { act, fireEvent, screen } from '@testing-library/react-native';
import { GAMES } from '../../../src/content/games';
import { labels } from '../../../src/content/labels';
import { GameScreen } from '../../../src/screens/games/GameScreen';
import { getProgress, markSeen } from '../../../src/state/progress';
import { changeSettings } from '../../../src/state/settings';
import { openScreens, wait } from '../../support/app';
import { moveAppTo } from '../../support/appState';
import { startWithChild } from '../../support/savedData';
import { speaker } from '../../support/speaker';

const TURN_MS = [450, 900];

async function open(gameId: string, prepare?: () => void) {
  await startWithChild();
  jest.useFakeTimers();
  prepare?.();
  await openScreens({ Game: GameScreen }, { gameId });
}

/** Lets the voice finish, and gives the last word that it said. */
function listen(): string {
  while (speaker.playing) act(() => speaker.end());
  return speaker.played.at(-1)!;
}

async function choose(word: string) {
  fireEvent.press(screen.getAllByLabelText(word)[0]);
  for (const ms of TURN_MS) await wait(ms);
}

afterEach(() => jest.useRealTimers());

test.each(GAMES)('$id is played by ear, and ten hits earn three stars', async ({ id }) => {
  await open(id);
  expect(screen.queryByTestId('prompt-target')).toBeNull();
  for (let turn = 0; turn < 10; turn++) await choose(listen());
  await wait(47_000);
  expect(screen.getByTestId('result-stars').props['aria-valuenow']).toBe(3);
  expect(getProgress().games[id]).toBe(10);
  expect(getProgress().minutes).toBeCloseTo(1);
});

test('a miss is named, the target is asked again, and its hit scores nothing', async () => {
  await open('cannon');
  const target = listen();
  const words = screen.getAllByTestId(/^choice-/).map(({ props }) => props.accessibilityLabel);
  const wrong = words.find((word) => word !== target);
  await choose(wrong);
  await wait(2100);
  listen();
  expect(speaker.played).toEqual([labels.games.aim, target, wrong, labels.games.aim, target]);
  await choose(target);
  expect(speaker.effects).toEqual(['effect-wrong', 'effect-right']);
  expect(screen.getByTestId('turn-1')).toBeTruthy();
  expect(screen.getByTestId('game-score').props.children).toBe('٠');
});

test('the speaker button says the whole prompt again', async () => {
  await open('kitchen');
  await choose(listen());
  const target = listen();
  speaker.reset();
  fireEvent.press(screen.getByTestId('prompt-listen'));
  listen();
  expect(speaker.played).toEqual([labels.games.cook, target]);
});

test('a balloon pops as the finger lands', async () => {
  await open('balloons');
  const finger = { identifier: 0, pageX: 100, pageY: 400 };
  const nativeEvent = { ...finger, touches: [finger], changedTouches: [finger] };
  fireEvent(screen.getByLabelText(listen()), 'touchStart', { nativeEvent });
  await wait(0);
  expect(speaker.effects.at(-1)).toBe('effect-pop');
});

test('a round lasts sixty seconds in front, and falls silent behind', async () => {
  await open('ball');
  await wait(20_000);
  moveAppTo('background');
  expect(speaker.playing).toBeUndefined();
  await wait(120_000);
  moveAppTo('active');
  expect(speaker.playing).toBe(labels.games.kick);
  await wait(39_700);
  expect(screen.queryByTestId('result-stars')).toBeNull();
  await wait(300);
  expect(screen.getByTestId('result-stars')).toBeTruthy();
});

test('a round that is left half way keeps its hits, with the shot in the air', async () => {
  await open('cannon');
  await choose(listen());
  fireEvent.press(screen.getByLabelText(listen()));
  screen.rerender(<></>);
  expect(getProgress().games).toEqual({ cannon: 2 });
});

test.each(['balloons', 'kitchen'])('a second miss in %s rings the answer', async (gameId) => {
  await open(gameId);
  const target = listen();
  const words = screen.getAllByTestId(/^choice-/).map(({ props }) => props.accessibilityLabel);
  for (const wrong of words.filter((word) => word !== target).slice(0, 2)) {
    expect(screen.queryByTestId('game-answer')).toBeNull();
    await choose(wrong);
    await wait(2600);
  }
  expect(screen.getByLabelText(target)).toContainElement(screen.getByTestId('game-answer'));
});

test.each([
  [true, 1],
  [false, 0],
])('with sound %s, a hit on a letter that is due leaves it on step %d', async (soundOn, step) => {
  await open('balloons', () => {
    markSeen('baa');
    changeSettings({ soundOn });
    jest.setSystemTime(Date.now() + 2 * 86_400_000);
  });
  fireEvent.press(screen.getByTestId('choice-baa'));
  expect(getProgress().memory['baa:name']).toMatchObject({ step, askedOn: expect.any(Number) });
});
