import { useState, type JSX } from 'react';
import { Button, Hero, Screen } from '../../components';
import { ConfirmDialog } from '../../components/parent/ConfirmDialog';
import { FaultList } from '../../components/parent/FaultList';
import { GatePanel } from '../../components/parent/GatePanel';
import { Spoken } from '../../components/parent/Spoken';
import { labels, pictures } from '../../content/labels';
import { closeGate, useGateOpen } from '../../state/gate';
import { useProfiles } from '../../state/profiles';
import { repairDamaged, retrySaving, useHasFault, useNamesLost } from '../../state/savedData';
import { useSaved } from '../../state/store';
import { LostNamesScreen } from './LostNamesScreen';

/** It has a gate of its own, since there may be no Home to reach one from. */
export function RecoveryScreen({ onPostpone }: { onPostpone: () => void }): JSX.Element {
  const faults = useSaved((state) => state.faults);
  const profiles = useProfiles();
  const gateOpen = useGateOpen();
  const [atGate, setAtGate] = useState(false);
  const [naming, setNaming] = useState(false);
  const [unreadable, damaged, namesLost] = [useHasFault('unreadable'), useHasFault('damaged'), useNamesLost()];

  function leaveGate(): void {
    setAtGate(false);
    closeGate();
  }

  if (naming) return <LostNamesScreen onBack={() => setNaming(false)} />;
  if (atGate && !gateOpen) {
    return (
      <Screen title={labels.parent.gate} onBack={leaveGate}>
        <GatePanel onWrong={leaveGate} />
      </Screen>
    );
  }
  const detail = (
    <>
      <Spoken text={damaged ? labels.parent.damaged : labels.parent.unreadable} />
      <FaultList />
    </>
  );
  // With the list restored from its copy, nothing is lost.
  const onlyTheList = faults.length === 1 && faults[0].kind === 'profiles' && profiles.length > 0;
  return (
    <Screen testID="recovery" header={<></>}>
      <Hero image={pictures.parent.repair} title={labels.parent.needAdult} detail={detail}>
        {unreadable && (
          <Button testID="recovery-retry" icon="again" label={labels.parent.retry} onPress={() => void retrySaving()} />
        )}
        {damaged && (
          <Button testID="recovery-repair" icon="lock" label={labels.parent.repair} onPress={() => setAtGate(true)} />
        )}
        {faults.every(({ kind }) => kind !== 'profiles') && (
          <Button testID="recovery-later" variant="secondary" label={labels.parent.later} onPress={onPostpone} />
        )}
      </Hero>
      {gateOpen && (
        <ConfirmDialog
          action={labels.parent.repair}
          effect={labels.parent[namesLost ? 'rebuildEffect' : onlyTheList ? 'restoreEffect' : 'repairEffect']}
          onConfirm={namesLost ? () => setNaming(true) : repairDamaged}
          onClose={leaveGate}
        />
      )}
    </Screen>
  );
}
