import { useState, type JSX } from 'react';
import { numberInWords, readNumber } from '../../arabic/numberWords';
import { labels } from '../../content/labels';
import type { ChildProfile } from '../../contracts/records';
import { confirmationCode } from '../../rules/gate';
import { TOUCH, colours } from '../../theme';
import { Button } from '../Button';
import { Dialog } from '../Dialog';
import { Label } from '../Label';
import { Row } from '../layout';
import { Avatar } from '../profiles/Avatar';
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
      {child && (
        <Row>
          <Avatar avatar={child.avatar} size={TOUCH * 0.75} />
          <Label size="heading" style={{ flexShrink: 1 }}>
            {child.name}
          </Label>
        </Row>
      )}
      <Spoken text={effect} />
      <Spoken text={labels.parent.typeNumber} size="caption" colour={colours.inkSoft} />
      <Label testID="confirm-words" size="heading" colour={colours.primaryDeep}>
        {numberInWords(code)}
      </Label>
      <TextField
        testID="confirm-code"
        label={labels.parent.typeNumber}
        labelShown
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
