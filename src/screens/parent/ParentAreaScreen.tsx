import { useFocusEffect } from '@react-navigation/native';
import { useState, type JSX } from 'react';
import { Button, Column, Later, OfflineStatus, Screen } from '../../components';
import { ChildTabs } from '../../components/parent/ChildTabs';
import { ConfirmButton } from '../../components/parent/ConfirmButton';
import { DeleteButton } from '../../components/parent/DeleteButton';
import { Line } from '../../components/parent/Line';
import { ProgressSection } from '../../components/parent/ProgressSection';
import { Section } from '../../components/parent/Section';
import { SettingsSection } from '../../components/parent/SettingsSection';
import { labels } from '../../content/labels';
import { closeGateOnBackButton } from '../../components/parent/gateClosers';
import type { ScreenProps } from '../../navigation/routes';
import { closeGate } from '../../state/gate';
import { resetProgress, useProfiles } from '../../state/profiles';
import { retrySaving } from '../../state/savedData';
import { getSettings } from '../../state/settings';
import { useSaved } from '../../state/store';

export function ParentAreaScreen({ navigation }: ScreenProps<'ParentArea'>): JSX.Element {
  const profiles = useProfiles();
  const saveFailed = useSaved((state) => state.saveFailed);
  const [chosenId, setChosenId] = useState(getSettings().activeChildId);
  const child = profiles.find(({ id }) => id === chosenId) ?? profiles.at(0);
  useFocusEffect(closeGateOnBackButton);

  return (
    <Screen testID="parent-area" title={labels.home.parents} onBack={closeGate}>
      {saveFailed && (
        <Section title={labels.parent.saveFailed}>
          <Line testID="save-retry" label={labels.parent.retry} icon="again" onPress={() => void retrySaving()} />
        </Section>
      )}
      {child && (
        <>
          <ChildTabs profiles={profiles} chosenId={child.id} onChoose={setChosenId} />
          <ProgressSection
            childId={child.id}
            onOpen={(part) => navigation.navigate('Report', { childId: child.id, part })}
          />
          <Later>
            <Column>
              <Button
                testID="profile-edit"
                variant="secondary"
                icon="pencil"
                label={labels.parent.edit}
                onPress={() => navigation.navigate('EditProfile', { childId: child.id })}
              />
              <ConfirmButton
                testID="profile-reset"
                icon="again"
                action={labels.parent.reset}
                effect={labels.parent.resetEffect}
                child={child}
                onConfirm={() => resetProgress(child.id)}
              />
              <DeleteButton child={child} onDeleted={() => profiles.length === 1 && closeGate()} />
            </Column>
          </Later>
        </>
      )}
      <Later>
        <SettingsSection />
        <OfflineStatus />
        <Section>
          <Line
            testID="parent-about"
            label={labels.parent.about}
            icon="next"
            onPress={() => navigation.navigate('About')}
          />
        </Section>
      </Later>
    </Screen>
  );
}
