import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, type JSX } from 'react';
import { hush } from '../audio/narrator';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { HomeScreen } from '../screens/home/HomeScreen';
import { NewProfileScreen } from '../screens/profiles/NewProfileScreen';
import { PickerScreen } from '../screens/profiles/PickerScreen';
import { WelcomeScreen } from '../screens/profiles/WelcomeScreen';
import { useGateOpen } from '../state/gate';
import { useActiveChild, useProfiles } from '../state/profiles';
import { colours } from '../theme';
import { preloadSections } from './sectionLoader';
import { SectionScreen } from './SectionScreen';
import { sectionsOf, type Routes, type StackName } from './routes';

const Stack = createNativeStackNavigator<Routes>();

/** Android's back button must silence a screen as the app's own does. */
const LISTENERS = { beforeRemove: () => hush() };

function sections(stack: StackName): JSX.Element[] {
  return sectionsOf(stack).map((name) => <Stack.Screen key={name} name={name} component={SectionScreen} />);
}

/** State picks the stack, so the parent's routes do not exist until the gate is passed. */
export function RootNavigator(): JSX.Element {
  const [hasProfiles, hasChild, gateOpen] = [useProfiles().length > 0, Boolean(useActiveChild()), useGateOpen()];
  const reducedMotion = useReducedMotion();
  useEffect(() => preloadSections(), []);

  const stack = (): JSX.Element | JSX.Element[] => {
    if (gateOpen) return sections('parent');
    if (hasChild) return [<Stack.Screen key="Home" name="Home" component={HomeScreen} />, ...sections('child')];
    return (
      <Stack.Group navigationKey={hasProfiles ? 'picker' : 'welcome'}>
        {hasProfiles ? (
          <Stack.Screen name="Picker" component={PickerScreen} />
        ) : (
          <Stack.Screen name="Welcome" component={WelcomeScreen} />
        )}
        <Stack.Screen name="NewProfile" component={NewProfileScreen} />
        {!hasProfiles && <Stack.Screen name="Restore" component={SectionScreen} />}
      </Stack.Group>
    );
  };
  // The back swipe is off, since it would fight the child's swipes, drags and tracing.
  const screenOptions = {
    headerShown: false,
    gestureEnabled: false,
    animation: reducedMotion ? 'none' : 'fade',
    animationDuration: 150,
    contentStyle: { backgroundColor: colours.ground },
  } as const;
  return (
    <Stack.Navigator screenOptions={screenOptions} screenListeners={LISTENERS}>
      {stack()}
    </Stack.Navigator>
  );
}
