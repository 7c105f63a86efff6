import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, I18nManager, KeyboardAvoidingView, PixelRatio, StyleSheet, View } from 'react-native';
import { say } from '../../src/audio/narrator';
import { Label, TaughtText } from '../../src/components';
import { Pager } from '../../src/components/cards/Pager';
import { labels } from '../../src/content/labels';
import { itemsOf } from '../../src/content/topics';
import { RootNavigator } from '../../src/navigation/RootNavigator';
import { NewProfileScreen } from '../../src/screens/profiles/NewProfileScreen';
import { leaveChild } from '../../src/state/profiles';
import { openScreens, wait } from '../support/app';
import { startWithChild } from '../support/savedData';
import { speaker } from '../support/speaker';

const styleOf = (element) => StyleSheet.flatten(element.props.style);

beforeEach(async () => {
  jest.useRealTimers();
  await startWithChild();
  jest.useFakeTimers();
});
afterEach(() => jest.restoreAllMocks());

test.each([true, false])('the card that settles is the one in view, with right-to-left forced: %s', async (isRTL) => {
  jest.replaceProperty(I18nManager, 'isRTL', isRTL);
  const [items, width, onSettle] = [itemsOf('fruits'), 400, jest.fn()];
  render(
    <Pager
      ref={null}
      items={items}
      firstIndex={0}
      width={width - 32}
      height={584}
      renderPage={() => <View />}
      onSettle={onSettle}
    />,
  );
  const list = screen.getByTestId('card-list');
  const [layoutMeasurement, contentSize] = [1, items.length].map((pages) => ({ width: pages * width, height: 600 }));
  fireEvent(list, 'layout', { nativeEvent: { layout: layoutMeasurement } });
  fireEvent(list, 'contentSizeChange', contentSize.width, contentSize.height);
  await wait(200);

  // The second card is second from the right, and phones report the offset from the left edge.
  const x = width * (items.length - 2);
  fireEvent.scroll(list, { nativeEvent: { contentOffset: { x, y: 0 }, contentSize, layoutMeasurement } });
  await wait(200);
  expect(onSettle).toHaveBeenLastCalledWith(items[1].id);
});

test.each([
  [1, 24],
  [1.25, 30],
  [2, 31],
])('at a system text size of %s, a line keeps in step with its font of %s', (scale, fontSize) => {
  jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(scale);
  render(
    <>
      <Label size="title">label</Label>
      <TaughtText text="taught" size={24} />
    </>,
  );
  expect(styleOf(screen.getByText('label'))).toMatchObject({ fontSize: fontSize * 0.92, lineHeight: fontSize * 2 });
  expect(styleOf(screen.getByText('taught'))).toMatchObject({ fontSize, lineHeight: fontSize * 2.4 });
  expect(screen.getAllByText(/./).map(({ props }) => props.allowFontScaling)).toEqual([false, false]);
});

test('the profile form ends above the keyboard', async () => {
  await openScreens({ NewProfile: NewProfileScreen });
  const frame = () => screen.UNSAFE_getByType(KeyboardAvoidingView).findByType(View);
  await act(() => frame().props.onLayout({ persist() {}, nativeEvent: { layout: { y: 80, height: 720 } } }));
  await act(async () => void DeviceEventEmitter.emit('keyboardWillShow', { endCoordinates: { screenY: 500 } }));
  expect(styleOf(frame()).paddingBottom).toBe(300);
});

test("going back without the app's own button stops the speech", async () => {
  leaveChild();
  const navigation = createNavigationContainerRef();
  render(
    <NavigationContainer ref={navigation}>
      <RootNavigator />
    </NavigationContainer>,
  );
  fireEvent.press(screen.getByTestId('profile-add'));
  act(() => void say(labels.profiles.pickAvatar));
  expect(speaker.playing).toBe(labels.profiles.pickAvatar);
  act(() => navigation.goBack());
  expect(speaker.playing).toBeUndefined();
});
