import { useState, type JSX } from 'react';
import { Screen } from '../../components';
import { ProfileForm } from '../../components/profiles/ProfileForm';
import { AVATARS, labels } from '../../content/labels';
import type { ScreenProps } from '../../navigation/routes';
import { addProfile, useProfiles } from '../../state/profiles';

export function NewProfileScreen({ navigation }: ScreenProps<'NewProfile'>): JSX.Element {
  const siblings = useProfiles();
  // A child finds their tile by its picture, so start on one that no sibling has.
  const [avatar] = useState(() => AVATARS.findIndex((_, index) => siblings.every((child) => child.avatar !== index)));
  return (
    <Screen title={labels.profiles.whoAmI} body="form">
      <ProfileForm initial={{ name: '', avatar }} onSave={addProfile} onSaved={navigation.goBack} />
    </Screen>
  );
}
