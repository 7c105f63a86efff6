import { act, render, screen } from '@testing-library/react-native';
import { ScrollView, View } from 'react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { hush } from '../../src/audio/narrator';
import { FingerRescue } from '../../src/components/touch/FingerRescue.android';
import { SCROLLS } from '../../src/components/touch/fingers';
import { TouchSurface } from '../../src/components/touch/TouchSurface';
import { Touchable } from '../../src/components/Touchable';
import { raiseShield } from '../../src/hooks/useTapShield';
import { wait } from '../support/app';
import { speaker } from '../support/speaker';

// Android's touch events, as React Native's JSTouchDispatcher sends them: all go to the view under the first finger.
const pressed: string[] = [];
const TOPS = { a: 100, b: 300 };
const finger = (identifier: number, pageY: number) => ({ identifier, pageX: 50, pageY });
const [thumb, onA, onB] = [finger(0, 700), finger(0, 150), finger(1, 350)];
const receiver = { isConnected: true };

function send(handler: string, firstTarget: string, changed, touches = [changed]) {
  const event = { target: receiver, nativeEvent: { changedTouches: [{ ...changed }], touches } };
  act(() => {
    for (let view = screen.getByTestId(firstTarget); view; view = view.parent)
      if (typeof view.type === 'string') view.props[handler]?.(event);
  });
}

function scroll(handler: string, y: number) {
  const [contentSize, layoutMeasurement] = [2000, 800].map((height) => ({ width: 400, height }));
  const nativeEvent = { contentOffset: { x: 0, y }, contentSize, layoutMeasurement };
  act(() => screen.getByTestId('margin').props[handler]({ nativeEvent }));
}

beforeAll(() => jest.useFakeTimers());
beforeEach(async () => {
  jest.mocked(View.prototype.measure).mockImplementation(function (answer) {
    answer(0, 0, 100, 100, 0, TOPS[this.props.testID]);
  });
  hush();
  speaker.reset();
  pressed.length = 0;
  receiver.isConnected = true;
  render(
    <FingerRescue>
      <TouchSurface>
        <ScrollView testID="margin" {...SCROLLS}>
          {Object.keys(TOPS).map((id) => (
            <Touchable key={id} testID={id} label={id} onPress={() => pressed.push(id)} />
          ))}
        </ScrollView>
      </TouchSurface>
    </FingerRescue>,
  );
  await wait(1000);
});

test('holding speaks and lifting acts, once, although the responder reports the press too', async () => {
  send('onTouchStart', 'a', onA);
  await wait(900);
  expect([speaker.played, pressed]).toEqual([['a'], []]);
  const responder = screen.UNSAFE_getAllByProps({ testID: 'a', role: 'button' })[0];
  act(() => responder.props.onPress({ nativeEvent: { changedTouches: [onA] } }));
  send('onTouchEnd', 'a', onA, []);
  expect(pressed).toEqual(['a']);
});

test.each([
  ['margin', thumb],
  ['a', onA],
])('with a thumb resting on %s, only what the other finger taps acts', async (under, resting) => {
  send('onTouchStart', under, resting);
  await wait(2000);
  send('onTouchStart', under, onB, [resting, onB]);
  send('onTouchEnd', under, onB, [resting]);
  send('onTouchEnd', under, resting, []);
  expect(pressed).toEqual(['b']);
});

test.each([
  [20, ['a']],
  [60, []],
])('a finger that moves %i points presses %j', (by, expected) => {
  send('onTouchStart', 'a', onA);
  send('onTouchMove', 'a', finger(0, 150 + by));
  send('onTouchEnd', 'a', finger(0, 150 + by), []);
  expect(pressed).toEqual(expected);
});

test.each([
  [100, 112, ['a']],
  [100, 200, []],
  [12, 0, []],
])('a touch that a list takes away, scrolling from %i to %i, presses %j', (from, to, expected) => {
  send('onTouchStart', 'a', onA);
  send('onTouchCancel', 'a', onA, []);
  scroll('onScrollBeginDrag', from);
  scroll('onScrollEndDrag', to);
  expect(pressed).toEqual(expected);
});

test('a touch that stops a coasting list presses nothing', async () => {
  send('onTouchMove', 'margin', thumb);
  for (let frame = 0; frame < 20; frame++) {
    await wait(16);
    scroll('onScroll', frame);
  }
  send('onTouchStart', 'a', onA);
  send('onTouchEnd', 'a', onA, []);
  expect(pressed).toEqual([]);
});

test('after a change, the spot last touched is shielded for a moment, and no other', async () => {
  const tap = (id: string, touch) => ['onTouchStart', 'onTouchEnd'].forEach((handler) => send(handler, id, touch));
  tap('a', onA);
  tap('a', onA);
  act(() => raiseShield('finger'));
  await wait(400);
  tap('a', onA);
  tap('b', onB);
  await wait(100);
  tap('a', onA);
  expect(pressed).toEqual(['a', 'a', 'b', 'a']);
});

describe('Gesture Handler sees every finger as well', () => {
  function see(handler: string, changed, touches = [changed]) {
    const dataOf = ({ identifier, pageX, pageY }) => ({ id: identifier, absoluteX: pageX, absoluteY: pageY });
    const event = { changedTouches: [dataOf(changed)], allTouches: touches.map(dataOf) };
    act(() => getByGestureTestId('finger-rescue').handlers[handler](event));
  }
  const seeTap = (touch, touches?) => ['onTouchesDown', 'onTouchesUp'].forEach((name) => see(name, touch, touches));
  const removeViewUnderThumb = () => (receiver.isConnected = false);

  beforeEach(() => send('onTouchStart', 'margin', thumb));

  test.each([
    ['the view under it is gone', removeViewUnderThumb],
    ['a drag has cancelled it', () => send('onTouchCancel', 'margin', thumb, [])],
  ])('a tap beside a resting thumb still acts once %s', (_, loseTouches) => {
    loseTouches();
    seeTap(onB, [thumb, onB]);
    expect(pressed).toEqual(['b']);
  });

  test.each([
    ['onTouchesMove', finger(1, 500)],
    ['onTouchesCancelled', onB],
  ])('%s takes such a tap back', (handler, touch) => {
    removeViewUnderThumb();
    see('onTouchesDown', onB, [thumb, onB]);
    see(handler, touch);
    see('onTouchesUp', onB);
    expect(pressed).toEqual([]);
  });

  test('a tap that React Native delivers is left to it', () => {
    seeTap(onB, [thumb, onB]);
    removeViewUnderThumb();
    seeTap(onA);
    expect(pressed).toEqual([]);
  });
});
