import { useEffect, useState, type ComponentType, type JSX } from 'react';
import { ActivityIndicator } from 'react-native';
import { Centre, Label, Screen } from '../components';
import { labels } from '../content/labels';
import { colours } from '../theme';
import { loadSections, useSections } from './sectionLoader';
import type { ScreenProps, SectionName, SectionScreens } from './routes';

/** Expo's name for the error of a chunk that could not be fetched. */
const NOT_DOWNLOADED = 'AsyncRequireError';
const RETRY_MS = 2000;

/** Not React.lazy, which holds its fallback for 300 ms even when the chunk has arrived. */
export function SectionScreen<Name extends SectionName>(props: ScreenProps<Name>): JSX.Element {
  const screens: SectionScreens | null = useSections();
  const [error, setError] = useState<Error>();
  useEffect(() => {
    if (screens) return;
    const timer = setTimeout(() => loadSections().catch(setError), error ? RETRY_MS : 0);
    return () => clearTimeout(timer);
  }, [screens, error]);
  if (error && error.name !== NOT_DOWNLOADED) throw error;
  if (!screens) {
    return (
      <Screen>
        <Centre>
          <ActivityIndicator size="large" color={colours.primary} aria-label={labels.app.name} />
          {error && <Label testID="needs-network">{labels.offline.needsNetwork}</Label>}
        </Centre>
      </Screen>
    );
  }
  const name: Name = props.route.name;
  const Loaded: ComponentType<ScreenProps<Name>> = screens[name];
  return <Loaded {...props} />;
}
