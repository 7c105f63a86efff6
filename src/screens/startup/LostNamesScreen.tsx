import type { JSX } from 'react';
import { Screen } from '../../components';
import { NamingForm } from '../../components/parent/NamingForm';
import { labels } from '../../content/labels';
import { repairWithProfiles } from '../../state/savedData';
import { progressOf, useSaved } from '../../state/store';

/** The list of children was rebuilt from their progress. It is saved once the parent has named them. */
export function LostNamesScreen({ onBack }: { onBack: () => void }): JSX.Element {
  const saved = useSaved();
  const found = saved.profiles.map(({ id, avatar }) => ({ id, avatar, progress: progressOf(saved, id) }));
  return (
    <Screen title={labels.parent.profiles} body="form" onBack={onBack}>
      <NamingForm found={found} here={[]} action={labels.profiles.save} onNamed={repairWithProfiles} />
    </Screen>
  );
}
