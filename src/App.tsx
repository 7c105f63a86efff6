import { NavigationContainer } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type JSX } from 'react';
import { SafeAreaProvider, initialWindowMetrics } from 'react-native-safe-area-context';
import { Direction } from './components';
import { labels } from './content/labels';
import { useLabelFont } from './hooks/useLabelFont';
import { useNarratorSettings } from './hooks/useNarratorSettings';
import { RootNavigator } from './navigation/RootNavigator';
import { SavedDataGuard } from './screens/startup/SavedDataGuard';
import { openSavedDataOnce } from './state/savedData';

const TITLE = { formatter: (): string => labels.app.name };

export function App(): JSX.Element | null {
  const fontReady = useLabelFont();
  useNarratorSettings();
  useEffect(() => openSavedDataOnce(), []);
  if (!fontReady) return null;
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
