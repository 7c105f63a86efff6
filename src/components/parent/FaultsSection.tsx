import type { JSX } from 'react';
import { labels } from '../../content/labels';
import { repairDamaged, retrySaving, useHasFault } from '../../state/savedData';
import { useSaved } from '../../state/store';
import { space } from '../../theme';
import { Button } from '../Button';
import { Column } from '../layout';
import { ConfirmButton } from './ConfirmButton';
import { FaultList } from './FaultList';
import { Section } from './Section';

/** Offers again what was put off at start-up, and a retry of a failed save. */
export function FaultsSection(): JSX.Element | null {
  const saveFailed = useSaved((state) => state.saveFailed);
  const [damaged, unreadable] = [useHasFault('damaged'), useHasFault('unreadable')];
  if (!saveFailed && !damaged && !unreadable) return null;
  return (
    <Section title={labels.parent[damaged ? 'damaged' : unreadable ? 'unreadable' : 'saveFailed']}>
      <Column style={{ paddingBottom: space.sm }}>
        <FaultList />
        {(saveFailed || unreadable) && (
          <Button
            testID="save-retry"
            variant="secondary"
            icon="again"
            label={labels.parent.retry}
            onPress={() => void retrySaving()}
          />
        )}
        {damaged && (
          <ConfirmButton
            testID="recovery-repair"
            icon="gear"
            action={labels.parent.repair}
            effect={labels.parent.repairEffect}
            onConfirm={repairDamaged}
          />
        )}
      </Column>
    </Section>
  );
}
