import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { ignoreEdgeSwipe, useSystemBack } from '../../src/hooks/useSystemBack';
import { NavigationRoot } from '../../src/navigation/NavigationRoot';

const Stack = createNativeStackNavigator();
const listeners = [];
const [onOpen, takesBack] = [jest.fn(), jest.fn()];
const navigator = () => onOpen.mock.calls[0][0];
const openRoutes = () => navigator().getState().routes.length;

function Page({ navigation }) {
  onOpen(navigation);
  useSystemBack(takesBack);
  return null;
}

/** As Android does it: the newest listener first, and false leaves the app. */
function pressBack() {
  let taken;
  act(() => void (taken = listeners.some((listener) => listener())));
  return taken;
}

beforeEach(async () => {
  jest.useFakeTimers();
  onOpen.mockClear();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_event, listener) => {
    listeners.unshift(listener);
    return { remove: () => void listeners.splice(listeners.indexOf(listener), 1) };
  });
  render(
    <NavigationRoot>
      <Stack.Navigator>
        <Stack.Screen name="Home" component={Page} />
        <Stack.Screen name="Trace" component={Page} />
      </Stack.Navigator>
    </NavigationRoot>,
  );
  await act(async () => navigator().navigate('Trace'));
});

it('goes up one screen, and leaves the app only from the first', () => {
  expect([pressBack(), openRoutes(), pressBack()]).toEqual([true, 1, false]);
});

it('lets a screen take the press before the navigator does', () => {
  takesBack.mockReturnValueOnce(true);
  expect([pressBack(), openRoutes()]).toEqual([true, 2]);
});

it('stays for the Back that a stroke from the edge causes, and not for the next', () => {
  ignoreEdgeSwipe();
  expect([pressBack(), openRoutes(), pressBack(), openRoutes()]).toEqual([true, 2, true, 1]);
});

it('forgets a cancelled stroke that no Back followed', () => {
  ignoreEdgeSwipe();
  act(() => jest.advanceTimersByTime(4000));
  expect([pressBack(), openRoutes()]).toEqual([true, 1]);
});
