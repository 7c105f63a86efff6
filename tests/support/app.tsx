import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render } from '@testing-library/react-native';
import { hush, tuneNarrator } from '../../src/audio/narrator';
import { useNarratorSettings } from '../../src/hooks/useNarratorSettings';
import { useShield } from '../../src/hooks/useTapShield';
import { speaker } from './speaker';

const Stack = createNativeStackNavigator();

function Screens({ screens, params }) {
  useNarratorSettings();
  return (
    <NavigationContainer>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {Object.entries(screens).map(([name, component], index) => (
          <Stack.Screen key={name} name={name} component={component} initialParams={index ? undefined : params} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

/** Opens the first of the screens, with `params`, in a real navigator. Call `startWithChild` first. */
export async function openScreens(screens, params?) {
  hush();
  useShield.setState({ over: null });
  tuneNarrator(true, 1);
  speaker.reset();
  render(<Screens screens={screens} params={params} />);
  await act(async () => undefined);
}

/** Needs fake timers. */
export async function wait(ms: number) {
  await act(() => jest.advanceTimersByTimeAsync(ms));
}

/** Lets all speech end, and gives what was said since the last call. */
export function hearOut(): string[] {
  act(() => {
    while (speaker.playing) speaker.end();
  });
  return speaker.played.splice(0);
}
