import { useState, type JSX } from 'react';
import { labels } from '../../content/labels';
import type { ChildProfile } from '../../contracts/records';
import { resetProgress } from '../../state/profiles';
import { ConfirmButton } from './ConfirmButton';
import { DoneDialog } from './DoneDialog';

export function ResetButton({ child }: { child: ChildProfile }): JSX.Element {
  const [done, setDone] = useState(false);
  const confirm = (): void => {
    resetProgress(child.id);
    setDone(true);
  };
  return (
    <>
      <ConfirmButton
        testID="profile-reset"
        icon="again"
        action={labels.parent.reset}
        effect={labels.parent.resetEffect}
        child={child}
        onConfirm={confirm}
      />
      {done && <DoneDialog text={labels.parent.wasReset} child={child} onClose={() => setDone(false)} />}
    </>
  );
}
