import type { JSX } from 'react';
import { labels } from '../../content/labels';
import { useProfiles } from '../../state/profiles';
import { useSaved } from '../../state/store';
import { colours } from '../../theme';
import { Label } from '../Label';

/** Names each group that is damaged or unreadable, and its child. */
export function FaultList(): JSX.Element {
  const profiles = useProfiles();
  const lines = useSaved((state) => state.faults).map(({ kind, childId }) => {
    const group = labels.parent[kind === 'profilesCopy' ? 'profiles' : kind];
    const child = profiles.find(({ id }) => id === childId);
    return child ? `${group}: ${child.name}` : group;
  });
  return (
    <Label testID="recovery-faults" size="caption" colour={colours.inkSoft}>
      {[...new Set(lines)].join('\n')}
    </Label>
  );
}
