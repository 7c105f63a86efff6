import type { JSX } from 'react';
import { View } from 'react-native';
import { labels } from '../content/labels';
import type { Caching } from '../contracts/caching';
import { useCaching } from '../offline/offlineCache';
import { colours } from '../theme';
import { Label } from './Label';
import { ProgressBar } from './ProgressBar';
import { Touchable } from './Touchable';

/** Its height unless it is `explained`. */
export const OFFLINE_STATUS_HEIGHT = 38;

const LOOKS: Record<Caching['state'], { brief: string; colour: string }> = {
  saving: { brief: labels.offline.saving, colour: colours.primary },
  waiting: { brief: labels.offline.waitingBriefly, colour: colours.star },
  full: { brief: labels.offline.fullBriefly, colour: colours.wrong },
  ready: { brief: labels.offline.ready, colour: colours.right },
  impossible: { brief: labels.offline.needsNetwork, colour: colours.wrong },
};

/** How far the web build has got with keeping itself: in one line, or `explained` aloud. Phones show nothing. */
export function OfflineStatus({ explained }: { explained?: boolean }): JSX.Element | null {
  const caching = useCaching();
  if (!caching) return null;
  const { state, percent } = caching;
  const { brief, colour } = LOOKS[state];
  return (
    <View testID={`offline-${state}`}>
      {explained ? (
        <Touchable label={labels.offline[state]} speaks="press">
          <Label>{labels.offline[state]}</Label>
        </Touchable>
      ) : (
        <Label size="caption" colour={colours.inkSoft} numberOfLines={1}>
          {brief}
        </Label>
      )}
      <ProgressBar testID="offline-progress" label={labels.offline.title} value={percent} max={100} colour={colour} />
    </View>
  );
}
