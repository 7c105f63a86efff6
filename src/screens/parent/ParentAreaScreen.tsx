import { useState, type JSX } from 'react';
import { Button, Column, Later, OfflineStatus, Screen } from '../../components';
import { BackupSection } from '../../components/parent/BackupSection';
import { ChildHeading } from '../../components/parent/ChildHeading';
import { ChildTabs } from '../../components/parent/ChildTabs';
import { DeleteButton } from '../../components/parent/DeleteButton';
import { FaultsSection } from '../../components/parent/FaultsSection';
import { Line } from '../../components/parent/Line';
import { ProgressSection } from '../../components/parent/ProgressSection';
import { ResetButton } from '../../components/parent/ResetButton';
import { Section } from '../../components/parent/Section';
import { SettingsSection } from '../../components/parent/SettingsSection';
import { labels } from '../../content/labels';
import type { ScreenProps } from '../../navigation/routes';
import { closeGate } from '../../state/gate';
import { useProfiles } from '../../state/profiles';
import { getSettings } from '../../state/settings';

export function ParentAreaScreen({ navigation }: ScreenProps<'ParentArea'>): JSX.Element {
  const profiles = useProfiles();
  const [chosenId, setChosenId] = useState(getSettings().activeChildId ?? profiles.at(0)?.id);
  const child = profiles.find(({ id }) => id === chosenId);

  return (
    <Screen testID="parent-area" title={labels.home.parents} onBack={closeGate}>
      <FaultsSection />
      {child && (
        <>
          <ChildTabs profiles={profiles} chosenId={child.id} onChoose={setChosenId} />
          <ProgressSection
            childId={child.id}
            onOpen={(part) => navigation.navigate('Report', { childId: child.id, part })}
          />
        </>
      )}
      <Later>
        <Column>
          {child && (
            <>
              <ChildHeading child={child} />
              <Button
                testID="profile-edit"
                variant="secondary"
                icon="pencil"
                label={labels.parent.edit}
                onPress={() => navigation.navigate('EditProfile', { childId: child.id })}
              />
              <ResetButton child={child} />
            </>
          )}
          <DeleteButton child={child} />
        </Column>
        <SettingsSection />
        <BackupSection onRestore={() => navigation.navigate('Restore')} />
        <OfflineStatus explained />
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
