import { useState, type JSX } from 'react';
import { View } from 'react-native';
import styled from 'styled-components/native';
import { numberInWords, readNumber } from '../../arabic/numberWords';
import { labels } from '../../content/labels';
import type { ChildProfile } from '../../contracts/records';
import { confirmationCode } from '../../rules/gate';
import { colours } from '../../theme';
import { Button } from '../Button';
import { Dialog } from '../Dialog';
import { Label } from '../Label';
import { Row } from '../layout';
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
      <Pair>
        <Label testID="confirm-words" size="heading" colour={colours.primaryDeep} style={HALF}>
          {numberInWords(code)}
        </Label>
        <View style={HALF}>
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
        </View>
      </Pair>
      <Pair>
        <Button
          testID="confirm-yes"
          style={HALF}
          variant="danger"
          label={action}
          disabled={!matches}
          onPress={confirm}
        />
        <Button testID="confirm-cancel" style={HALF} variant="quiet" label={labels.parent.cancel} onPress={onClose} />
      </Pair>
    </Dialog>
  );
}

/** Two halves share a line only in the widest dialog, which then fits a phone held sideways. */
const HALF = { flexGrow: 1, flexBasis: 196 };

const Pair = styled(Row)`
  flex-wrap: wrap;
`;
