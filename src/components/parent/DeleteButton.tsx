import { useState, type JSX } from 'react';
import { labels } from '../../content/labels';
import type { ChildProfile } from '../../contracts/records';
import { deleteProfile, returnToPicker } from '../../state/profiles';
import { ConfirmButton } from './ConfirmButton';
import { DoneDialog } from './DoneDialog';

/** It outlives its child to say so, and then leaves for the picker, so that no sibling inherits the button. */
export function DeleteButton({ child }: { child: ChildProfile | undefined }): JSX.Element | undefined {
  const [deleted, setDeleted] = useState<ChildProfile>();
  if (!child) return deleted && <DoneDialog text={labels.parent.wasDeleted} child={deleted} onClose={returnToPicker} />;
  const confirm = (): void => {
    setDeleted(child);
    deleteProfile(child.id);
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
