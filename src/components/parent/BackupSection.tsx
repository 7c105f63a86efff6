import { useState, type JSX } from 'react';
import { Platform } from 'react-native';
import { labels, pictures } from '../../content/labels';
import { saveBackup } from '../../state/backup';
import { colours } from '../../theme';
import { ErrorLabel } from './ErrorLabel';
import { Line } from './Line';
import { Section } from './Section';
import { Spoken } from './Spoken';

export function BackupSection({ onRestore }: { onRestore: () => void }): JSX.Element {
  const [failed, setFailed] = useState(false);
  const save = (): void => {
    setFailed(false);
    saveBackup().catch(() => setFailed(true));
  };
  return (
    <Section title={labels.parent.backup}>
      <Spoken start text={labels.parent.copyNote} size="caption" colour={colours.inkSoft} />
      {Platform.OS !== 'web' && <Spoken start text={labels.parent.shareNote} size="caption" colour={colours.inkSoft} />}
      <Line
        testID="backup-save"
        label={labels.parent.saveCopy}
        visual={{ image: pictures.parent.saveCopy }}
        icon="next"
        onPress={save}
      />
      {failed && <ErrorLabel testID="backup-error" text={labels.parent.copyFailed} />}
      <Line
        testID="backup-restore"
        label={labels.parent.restoreCopy}
        visual={{ image: pictures.parent.restoreCopy }}
        icon="next"
        onPress={onRestore}
      />
    </Section>
  );
}
