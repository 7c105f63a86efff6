import type { JSX } from 'react';
import { labels } from '../../content/labels';
import { useAutoSay } from '../../hooks/useAutoSay';
import { colours } from '../../theme';
import { Button } from '../Button';
import { Label } from '../Label';
import { Centre } from '../layout';
import { SpeakButton } from '../SpeakButton';

/** Stands in for an exercise that has no fair question without sound. */
export function NeedsSound({ onBack }: { onBack: () => void }): JSX.Element {
  const clips = [labels.runner.needsSound, labels.runner.askForSound];
  useAutoSay('needs-sound', clips);
  return (
    <>
      <Centre testID="needs-sound">
        <SpeakButton size={96} clips={clips} />
        <Label size="title">{labels.runner.needsSound}</Label>
        <Label colour={colours.inkSoft}>{labels.runner.askForSound}</Label>
      </Centre>
      <Button testID="result-back" icon="back" label={labels.app.back} onPress={onBack} />
    </>
  );
}
