import type { JSX } from 'react';
import { labels } from '../../content/labels';
import type { ChildProfile } from '../../contracts/records';
import { deleteProfile } from '../../state/profiles';
import { ConfirmButton } from './ConfirmButton';

export function DeleteButton({ child, onDeleted }: { child: ChildProfile; onDeleted: () => void }): JSX.Element {
  const confirm = (): void => {
    deleteProfile(child.id);
    onDeleted();
  };
  return (
    <ConfirmButton
      testID="profile-delete"
      icon="bin"
      action={labels.parent.delete}
      effect={labels.parent.deleteEffect}
      child={child}
      onConfirm={confirm}
    />
  );
}
