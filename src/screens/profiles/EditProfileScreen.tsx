import type { JSX } from 'react';
import { Screen } from '../../components';
import { DeleteButton } from '../../components/parent/DeleteButton';
import { ProfileForm } from '../../components/profiles/ProfileForm';
import { labels } from '../../content/labels';
import type { ScreenProps } from '../../navigation/routes';
import { closeGate } from '../../state/gate';
import { editProfile, leaveChild, useProfiles } from '../../state/profiles';

function returnToPicker(): void {
  leaveChild();
  closeGate();
}

export function EditProfileScreen({ route }: ScreenProps<'EditProfile'>): JSX.Element {
  const child = useProfiles().find(({ id }) => id === route.params.childId);
  return (
    <Screen title={labels.parent.edit} body="form">
      {child && (
        <ProfileForm initial={child} onSave={(draft) => editProfile(child.id, draft)} onSaved={returnToPicker}>
          <DeleteButton child={child} onDeleted={returnToPicker} />
        </ProfileForm>
      )}
    </Screen>
  );
}
