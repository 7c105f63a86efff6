import { useEffect, type ComponentType, type JSX } from 'react';
import { ActivityIndicator } from 'react-native';
import { create } from 'zustand';
import { Centre, Screen } from '../components';
import { loadMedia } from '../content/media';
import { labels } from '../content/shell';
import { startCaching } from '../hooks/useCachedPercent';
import { colours } from '../theme';
import type { Routes, ScreenProps } from './types';

type Sections = typeof import('../screens/sections');

const useSections = create<{ screens?: Sections; error?: unknown }>(() => ({}));

async function loadSections(): Promise<void> {
  const [screens] = await Promise.all([import('../screens/sections'), loadMedia()]);
  useSections.setState({ screens });
}

const AFTER_FIRST_PAINT_MS = 100;

/** Everything past Home is one chunk, fetched once the first screen is up. Returns a way to call it off. */
export function preloadSections(): () => void {
  // A failure here is met again, and shown, when a section is opened.
  const timer = setTimeout(() => loadSections().then(startCaching, () => undefined), AFTER_FIRST_PAINT_MS);
  return () => clearTimeout(timer);
}

/** Not React.lazy, which holds its fallback for 300 ms even when the chunk has arrived. */
export function SectionScreen(props: ScreenProps<keyof Routes>): JSX.Element {
  const { screens, error } = useSections();
  useEffect(() => {
    if (!screens) loadSections().catch((cause: unknown) => useSections.setState({ error: cause }));
    return () => useSections.setState({ error: undefined });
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
  const Loaded = screens[props.route.name as keyof Sections] as ComponentType<typeof props>;
  return <Loaded {...props} />;
}
