import { StatusBar } from 'expo-status-bar';
import { useEffect, type JSX } from 'react';
import { SafeAreaProvider, initialWindowMetrics } from 'react-native-safe-area-context';
import { Direction } from './components';
import { FingerRescue } from './components/touch/FingerRescue';
import { useAppFonts } from './hooks/useAppFonts';
import { useNarratorSettings } from './hooks/useNarratorSettings';
import { NavigationRoot } from './navigation/NavigationRoot';
import { RootNavigator } from './navigation/RootNavigator';
import { SavedDataGuard } from './screens/startup/SavedDataGuard';
import { openSavedDataOnce } from './state/savedData';

export function App(): JSX.Element | null {
  const fontsReady = useAppFonts();
  useNarratorSettings();
  useEffect(() => openSavedDataOnce(), []);
  if (!fontsReady) return null;
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <StatusBar style="dark" />
      <Direction dir="rtl" style={{ flex: 1 }}>
        <FingerRescue>
          <NavigationRoot>
            <SavedDataGuard>
              <RootNavigator />
            </SavedDataGuard>
          </NavigationRoot>
        </FingerRescue>
      </Direction>
    </SafeAreaProvider>
  );
}
