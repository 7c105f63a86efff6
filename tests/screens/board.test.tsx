import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions, StyleSheet } from 'react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { TraceBoard } from '../../src/components/board/TraceBoard';
import { guideOf } from '../../src/content/guides';
import { labels } from '../../src/content/labels';
import type { Stroke } from '../../src/contracts/guide';
import { BoardScreen } from '../../src/screens/board/BoardScreen';
import { TraceScreen } from '../../src/screens/board/TraceScreen';
import { getProgress } from '../../src/state/progress';
import { changeSettings } from '../../src/state/settings';
import { openScreens, wait } from '../support/app';
import { startWithChild } from '../support/savedData';
import { speaker } from '../support/speaker';

const press = (...testIds: string[]) => testIds.forEach((testId) => fireEvent.press(screen.getByTestId(testId)));
const stars = () => screen.getByTestId('board-stars').props['aria-valuenow'];
const [body, dot] = guideOf('baa', 'isolated').strokes;

async function draw(...strokes: Stroke[]) {
  const size = StyleSheet.flatten(screen.getByTestId('board-canvas').props.style).width;
  for (const stroke of strokes) {
    const { handlers } = getByGestureTestId('ink') as never as { handlers: Record<string, (event: object) => void> };
    const events = stroke.map(({ x, y }) => ({ changedTouches: [{ id: 0, x: x * size, y: y * size }] }));
    act(() => {
      handlers.onTouchesDown(events[0]);
      events.forEach(handlers.onTouchesMove);
      handlers.onTouchesUp(events.at(-1)!);
    });
    await wait(1);
  }
}

async function open(letterId: string) {
  await openScreens({ Board: BoardScreen, Trace: TraceScreen }, { letterId });
  press('form-isolated');
  await wait(1);
}

beforeEach(async () => {
  jest.useFakeTimers();
  Dimensions.set({ window: { width: 390, height: 844, scale: 2, fontScale: 1 } });
  await startWithChild();
});

test('a forgotten dot is pointed out, and can be added to the same drawing', async () => {
  await open('baa');
  await draw(body);
  expect(screen.queryByTestId('board-stars')).toBeNull();
  press('board-done');
  expect([stars(), screen.queryByTestId('cheer'), screen.queryByTestId('board-next')]).toEqual([2, null, null]);
  expect(screen.getByTestId('board-message')).toHaveTextContent(labels.board.dots);
  await draw(dot);
  press('board-done');
  expect([stars(), getProgress().traces]).toEqual([3, { 'baa:isolated': 3 }]);
  expect(screen.getByTestId('cheer')).toBeTruthy();
});

test('a scribble saves nothing, and the next touch starts again', async () => {
  await open('baa');
  await draw([0, 1, 0, 1, 0].map((x, row) => ({ x, y: row / 4 })));
  press('board-done');
  expect([stars(), getProgress().traces]).toEqual([0, {}]);
  await draw(body, dot);
  press('board-done');
  expect(stars()).toBe(3);
});

test('a worse try keeps the best stars', async () => {
  await open('baa');
  await draw(body, dot);
  press('board-done', 'board-draw');
  expect(screen.getByTestId('board-done')).toBeDisabled();
  await draw(body.slice(0, 36));
  press('board-done');
  expect([stars(), getProgress().traces]).toEqual([1, { 'baa:isolated': 3 }]);
});

test('the demo plays on opening and on request, and gives way to drawing', async () => {
  const playing = () => screen.queryByTestId('board-pencil') !== null;
  await open('baa');
  expect(playing()).toBe(true);
  await wait(6000);
  expect(playing()).toBe(false);
  press('board-demo');
  expect(playing()).toBe(true);
  press('board-draw');
  expect(playing()).toBe(false);
  press('board-demo');
  await draw(dot);
  expect(playing()).toBe(false);
});

test('starts are numbered in the chosen numerals, and alif follows yaa', async () => {
  changeSettings({ numerals: 'western' });
  await open('yaa');
  ['1', '2', '3'].forEach((digit, index) =>
    expect(screen.getAllByTestId('board-start')[index]).toHaveTextContent(digit),
  );
  await draw(...guideOf('yaa', 'isolated').strokes);
  press('board-done', 'board-next');
  await wait(1);
  await draw(...guideOf('alif', 'isolated').strokes);
  press('board-done');
  expect(getProgress().traces).toEqual({ 'yaa:isolated': 3, 'alif:isolated': 3 });
});

test('Draw keeps a letter that the child was told to finish', async () => {
  await open('baa');
  await draw(body);
  press('board-done', 'board-draw');
  await draw(dot);
  press('board-done');
  expect(stars()).toBe(3);
});

test('three stars outlast a touch, and Next outlasts Clear', async () => {
  await open('baa');
  await draw(body, dot);
  press('board-done');
  await wait(1);
  await draw(dot);
  expect([stars(), screen.queryByTestId('board-done')]).toEqual([3, null]);
  press('board-clear');
  expect(screen.getByTestId('board-done')).toBeDisabled();
  expect(screen.getByTestId('board-next')).toBeEnabled();
});

test('in a lesson the voice leads to Done, and a second try earns Next however it went', async () => {
  const [onScore, onNext, guide] = [jest.fn(), jest.fn(), guideOf('baa', 'isolated')];
  const Lesson = () => <TraceBoard inLesson guide={guide} width={358} height={700} onScore={onScore} onNext={onNext} />;
  await openScreens({ Lesson });
  await draw(body.slice(0, 36));
  await wait(4000);
  expect(speaker.playing).toBe(labels.board.pressDone);
  press('board-done');
  expect(screen.queryByTestId('today-next')).toBeNull();
  press('board-again');
  await draw(body.slice(0, 10));
  press('board-done');
  act(() => speaker.end());
  expect(speaker.played.slice(-2)).toEqual([labels.board.goodTry, labels.board.moveOn]);
  press('today-next');
  expect([onScore.mock.calls, onNext.mock.calls.length, getProgress().traces]).toEqual([[[1]], 1, {}]);
});
