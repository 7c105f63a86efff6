import { useEffect, type JSX } from 'react';
import { hush } from '../../audio/narrator';
import { Button, Hero, Screen } from '../../components';
import { labels, pictures } from '../../content/labels';
import { openSavedData } from '../../state/savedData';

/** Shown while playing on would overwrite the data of a later release or of another tab. */
export function StoppedScreen({ reason }: { reason: 'newer' | 'elsewhere' }): JSX.Element {
  useEffect(() => hush(), []);
  return (
    <Screen testID={`stopped-${reason}`} header={<></>}>
      <Hero image={reason === 'newer' ? pictures.parent.update : pictures.app.logo} title={labels.parent[reason]}>
        {reason === 'elsewhere' && (
          <Button
            testID="continue-here"
            icon="play"
            label={labels.parent.continueHere}
            onPress={() => void openSavedData()}
          />
        )}
      </Hero>
    </Screen>
  );
}
