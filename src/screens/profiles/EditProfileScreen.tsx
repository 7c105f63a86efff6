import type { JSX } from 'react';
import { Column, Screen } from '../../components';
import { DeleteButton } from '../../components/parent/DeleteButton';
import { FORM_WIDTH, ProfileForm } from '../../components/profiles/ProfileForm';
import { labels } from '../../content/labels';
import type { ScreenProps } from '../../navigation/routes';
import { editProfile, returnToPicker, useProfiles } from '../../state/profiles';

export function EditProfileScreen({ route }: ScreenProps<'EditProfile'>): JSX.Element {
  const child = useProfiles().find(({ id }) => id === route.params.childId);
  return (
    <Screen title={labels.parent.edit} body="form">
      {child && (
        <ProfileForm initial={child} onSave={(draft) => editProfile(child.id, draft)} onSaved={returnToPicker} />
      )}
      <Column style={{ alignSelf: 'center', width: '100%', maxWidth: FORM_WIDTH }}>
        <DeleteButton child={child} />
      </Column>
    </Screen>
  );
}
