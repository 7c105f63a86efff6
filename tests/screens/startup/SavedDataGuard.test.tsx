import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Button } from 'react-native';
import { SavedDataGuard } from '../../../src/screens/startup/SavedDataGuard';
import { crashReporter } from '../../../src/state/crashes';
import { useSaved } from '../../../src/state/store';
import { wait } from '../../support/app';
import { startWithChild } from '../../support/savedData';

const Stack = createNativeStackNavigator();

function Home({ navigation }) {
  return <Button testID="home" title="home" onPress={() => navigation.navigate('Broken')} />;
}

function Broken(): never {
  throw new Error('No picture for Sami');
}

it('gives the child a way home from a crash, and logs it without the name', async () => {
  jest.useFakeTimers();
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  await startWithChild('Sami');
  crashReporter.enable();
  render(
    <NavigationContainer>
      <SavedDataGuard>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Home" component={Home} />
          <Stack.Screen name="Broken" component={Broken} />
        </Stack.Navigator>
      </SavedDataGuard>
    </NavigationContainer>,
  );
  fireEvent.press(screen.getByTestId('home'));
  await wait(500);
  fireEvent.press(screen.getByTestId('crash-home'));
  await wait(500);
  expect(screen.getByTestId('home')).toBeTruthy();
  expect(useSaved.getState().crashes.map(({ message }) => message)).toEqual(['error: no picture for …']);
});
