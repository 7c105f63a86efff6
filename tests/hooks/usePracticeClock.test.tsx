import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render } from '@testing-library/react-native';
import { usePracticeClock } from '../../src/hooks/usePracticeClock';
import { getProgress } from '../../src/state/progress';
import { moveAppTo } from '../support/appState';
import { startWithChild } from '../support/savedData';

type Routes = { Activity: undefined; Menu: undefined };
const Stack = createNativeStackNavigator<Routes>();
const navigation = createNavigationContainerRef<Routes>();
const wait = (seconds: number) => act(() => jest.advanceTimersByTimeAsync(seconds * 1000));
const seconds = () => Math.round(getProgress().minutes * 60);

function Activity() {
  usePracticeClock();
  return null;
}

beforeEach(async () => {
  jest.useFakeTimers();
  await startWithChild();
  render(
    <NavigationContainer ref={navigation}>
      <Stack.Navigator>
        <Stack.Screen name="Activity" component={Activity} />
        <Stack.Screen name="Menu">{() => null}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
  );
});

it('saves every 15 s and on leaving, and counts nothing under another screen', async () => {
  await wait(20);
  expect(seconds()).toBe(15);
  act(() => navigation.navigate('Menu'));
  await wait(60);
  expect(seconds()).toBe(20);
});

it('pauses in the background', async () => {
  await wait(5);
  moveAppTo('background');
  await wait(600);
  moveAppTo('active');
  await wait(7);
  moveAppTo('background');
  expect(seconds()).toBe(12);
});

it('ignores a change of the time of day', async () => {
  jest.setSystemTime(Date.now() + 3_600_000);
  await wait(15);
  expect(seconds()).toBe(15);
});
