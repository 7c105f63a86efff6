import type { JSX } from 'react';
import { View } from 'react-native';
import { labels } from '../content/labels';
import { useCachedPercent } from '../offline/offlineCache';
import { colours } from '../theme';
import { Label } from './Label';
import { ProgressBar } from './ProgressBar';

export const OFFLINE_STATUS_HEIGHT = 38;

/** How far the web build has got with keeping itself for offline use. Phones show nothing. */
export function OfflineStatus(): JSX.Element | null {
  const percent = useCachedPercent();
  if (percent === null) return null;
  const label = percent === 100 ? labels.app.cached : labels.app.caching;
  return (
    <View>
      <Label size="caption" colour={colours.inkSoft}>
        {label}
      </Label>
      <ProgressBar testID="offline-progress" label={label} value={percent} max={100} colour={colours.right} />
    </View>
  );
}
