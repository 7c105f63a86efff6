import { useState, type JSX } from 'react';
import { Screen } from '../../components';
import { DoneDialog } from '../../components/parent/DoneDialog';
import { NamingForm } from '../../components/parent/NamingForm';
import { OpenBackup } from '../../components/parent/OpenBackup';
import { labels } from '../../content/labels';
import type { NamelessChild } from '../../contracts/backup';
import type { ScreenProps } from '../../navigation/routes';
import { restoreBackup } from '../../state/backup';
import { useProfiles } from '../../state/profiles';

/** Opened from Welcome, it gives way to the picker as soon as there are children. */
export function RestoreScreen({ navigation }: ScreenProps<'Restore'>): JSX.Element {
  const profiles = useProfiles();
  const [found, setFound] = useState<NamelessChild[]>();
  const [restored, setRestored] = useState(false);
  return (
    <Screen title={labels.parent.restoreCopy} body="form">
      {found ? (
        <NamingForm
          found={found}
          here={profiles}
          action={labels.parent.restoreCopy}
          onNamed={(newcomers) => void restoreBackup(found, newcomers).then(() => setRestored(true))}
        />
      ) : (
        <OpenBackup onOpened={setFound} />
      )}
      {restored && <DoneDialog text={labels.parent.restored} onClose={navigation.goBack} />}
    </Screen>
  );
}
