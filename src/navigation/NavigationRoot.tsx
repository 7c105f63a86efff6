import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { useEffect, type JSX, type ReactNode } from 'react';
import { labels } from '../content/labels';
import { offerBack } from '../hooks/useSystemBack';
import { listenToBack } from './backButton';

const TITLE = { formatter: (): string => labels.app.name };

/** The navigation container, in which the system's Back goes up one step. */
export function NavigationRoot({ children }: { children: ReactNode }): JSX.Element {
  const navigation = useNavigationContainerRef();
  // This runs after the container's own effect, and Android asks the newest listener first.
  useEffect(() => {
    const depth = (): number => (navigation.isReady() ? (navigation.getRootState()?.index ?? 0) : 0);
    const goUp = (): boolean => {
      if (offerBack()) return true;
      if (depth() === 0) return false;
      navigation.goBack();
      return true;
    };
    return listenToBack(goUp, depth);
  }, [navigation]);
  return (
    <NavigationContainer ref={navigation} direction="rtl" documentTitle={TITLE}>
      {children}
    </NavigationContainer>
  );
}
