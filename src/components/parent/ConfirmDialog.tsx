import { useState, type JSX } from 'react';
import { numberInWords, readNumber } from '../../arabic/numberWords';
import { labels } from '../../content/labels';
import type { ChildProfile } from '../../contracts/records';
import { confirmationCode } from '../../rules/gate';
import { colours } from '../../theme';
import { Button } from '../Button';
import { Dialog } from '../Dialog';
import { Label } from '../Label';
import { ChildHeading } from './ChildHeading';
import { TextField } from './TextField';
import { Spoken } from './Spoken';

interface ConfirmDialogProps {
  action: string;
  /** What will be lost. */
  effect: string;
  child?: ChildProfile;
  onConfirm: () => void;
  onClose: () => void;
}

/** Random tapping can pass the gate, but can't type a number that is shown in words. */
export function ConfirmDialog({ action, effect, child, onConfirm, onClose }: ConfirmDialogProps): JSX.Element {
  const [code] = useState(() => confirmationCode(Math.random));
  const [typed, setTyped] = useState('');
  const matches = readNumber(typed) === code;
  const confirm = (): void => {
    onClose();
    onConfirm();
  };
  return (
    <Dialog testID="confirm" label={action} onClose={onClose}>
      {child && <ChildHeading child={child} />}
      <Spoken text={effect} />
      <Spoken text={labels.parent.typeNumber} size="caption" colour={colours.inkSoft} />
      <Label testID="confirm-words" size="heading" colour={colours.primaryDeep}>
        {numberInWords(code)}
      </Label>
      <TextField
        testID="confirm-code"
        label={labels.parent.typeNumber}
        beside={null}
        inputMode="numeric"
        value={typed}
        onChangeText={setTyped}
        error={typed.length >= 3 && !matches ? labels.parent.wrongNumber : undefined}
        errorTestID="confirm-error"
      />
      <Button testID="confirm-yes" variant="danger" label={action} disabled={!matches} onPress={confirm} />
      <Button testID="confirm-cancel" variant="quiet" label={labels.parent.cancel} onPress={onClose} />
    </Dialog>
  );
}
