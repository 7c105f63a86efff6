import type { JSX } from 'react';
import { labels } from '../../content/labels';
import type { ProfileDraft } from '../../contracts/records';
import { Button } from '../Button';
import { Dialog } from '../Dialog';
import { ChildHeading } from './ChildHeading';
import { Spoken } from './Spoken';

interface DoneDialogProps {
  text: string;
  child?: ProfileDraft;
  onClose: () => void;
}

/** Says what has just been done, and to whom. */
export function DoneDialog({ text, child, onClose }: DoneDialogProps): JSX.Element {
  return (
    <Dialog testID="done" label={text} onClose={onClose}>
      {child && <ChildHeading child={child} />}
      <Spoken text={text} size="heading" />
      <Button testID="done-ok" icon="check" label={labels.parent.ok} onPress={onClose} />
    </Dialog>
  );
}
