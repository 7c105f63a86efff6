import { useEffect, useState, type ComponentType, type JSX } from 'react';
import { ActivityIndicator } from 'react-native';
import { Centre, Screen } from '../components';
import { labels } from '../content/shell';
import { colours } from '../theme';
import { loadSections, useSections, type Sections } from './sectionLoader';
import type { Routes, ScreenProps } from './types';

/** Not React.lazy, which holds its fallback for 300 ms even when the chunk has arrived. */
export function SectionScreen(props: ScreenProps<keyof Routes>): JSX.Element {
  const screens = useSections();
  const [error, setError] = useState<unknown>();
  useEffect(() => {
    if (!screens) loadSections().catch(setError);
  }, [screens]);
  if (error) throw error;
  if (!screens) {
    return (
      <Screen>
        <Centre>
          <ActivityIndicator size="large" color={colours.primary} aria-label={labels.app.name} />
        </Centre>
      </Screen>
    );
  }
  const Loaded = screens[props.route.name as keyof Sections & keyof Routes] as ComponentType<typeof props>;
  return <Loaded {...props} />;
}
