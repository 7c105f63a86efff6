import { NavigationContainer } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type JSX } from 'react';
import { SafeAreaProvider, initialWindowMetrics } from 'react-native-safe-area-context';
import { Direction } from './components';
import { labels } from './content/shell';
import { useAppFonts } from './hooks/useAppFonts';
import { useNarratorSettings } from './hooks/useNarratorSettings';
import { RootNavigator } from './navigation/RootNavigator';
import { SavedDataGuard } from './screens/parent/SavedDataGuard';
import { openSavedDataOnce } from './state/savedData';

const TITLE = { formatter: (): string => labels.app.name };

export function App(): JSX.Element | null {
  const fontsReady = useAppFonts();
  useNarratorSettings();
  useEffect(() => openSavedDataOnce(), []);
  if (!fontsReady) return null;
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <StatusBar style="dark" />
      <Direction dir="rtl" style={{ flex: 1 }}>
        <NavigationContainer direction="rtl" documentTitle={TITLE}>
          <SavedDataGuard>
            <RootNavigator />
          </SavedDataGuard>
        </NavigationContainer>
      </Direction>
    </SafeAreaProvider>
  );
}
