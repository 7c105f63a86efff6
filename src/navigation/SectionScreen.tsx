import { useEffect, useState, type ComponentType, type JSX } from 'react';
import { ActivityIndicator } from 'react-native';
import { Centre, Screen } from '../components';
import { labels } from '../content/labels';
import { colours } from '../theme';
import { loadSections, useSections } from './sectionLoader';
import type { ScreenProps, SectionName, SectionScreens } from './routes';

/** Not React.lazy, which holds its fallback for 300 ms even when the chunk has arrived. */
export function SectionScreen<Name extends SectionName>(props: ScreenProps<Name>): JSX.Element {
  const screens: SectionScreens | null = useSections();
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
  const name: Name = props.route.name;
  const Loaded: ComponentType<ScreenProps<Name>> = screens[name];
  return <Loaded {...props} />;
}
