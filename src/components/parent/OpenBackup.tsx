import { useState, type JSX } from 'react';
import { labels, pictures } from '../../content/labels';
import type { NamelessChild, OpenedBackup } from '../../contracts/backup';
import { hasRoomFor } from '../../state/backup';
import { readBackup } from '../../storage/backup/backupText';
import { pickBackup } from '../../storage/backup/pickBackup';
import { colours } from '../../theme';
import { Button } from '../Button';
import { Column, Row } from '../layout';
import { Picture } from '../Picture';
import { ErrorLabel } from './ErrorLabel';
import { keepGateOpenDuring } from './gateClosers';
import { Spoken } from './Spoken';
import { TextField } from './TextField';

/** Takes a backup as a file, or as pasted text, since a phone shares it as text. It passes on only one that can be restored. */
export function OpenBackup({ onOpened }: { onOpened: (children: NamelessChild[]) => void }): JSX.Element {
  const [refusal, setRefusal] = useState<string>();

  function take(opened: OpenedBackup | null): void {
    if (!opened) return;
    if ('problem' in opened) setRefusal(labels.parent[opened.problem]);
    else if (!hasRoomFor(opened.children)) setRefusal(labels.profiles.full);
    else onOpened(opened.children);
  }

  return (
    <Column style={{ alignSelf: 'center', width: '100%', maxWidth: 480 }}>
      <Row>
        <Picture image={pictures.parent.restoreCopy} size={72} />
        <Spoken start text={labels.parent.restoreNote} />
      </Row>
      <Button
        testID="backup-pick"
        icon="plus"
        label={labels.parent.pickFile}
        onPress={() => void keepGateOpenDuring(pickBackup).then(take)}
      />
      {refusal && <ErrorLabel testID="backup-error" text={refusal} />}
      <Spoken text={labels.parent.pasteCopy} colour={colours.inkSoft} />
      {/* It stays empty, so that no phone has to lay out thousands of lines. */}
      <TextField
        testID="backup-paste"
        label={labels.parent.pasteCopy}
        beside={null}
        value=""
        onChangeText={(text) => take(readBackup(text))}
      />
    </Column>
  );
}
