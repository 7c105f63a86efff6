import { useState, type JSX } from 'react';
import { Button, Hero, Label, Screen } from '../../components';
import { ConfirmDialog } from '../../components/parent/ConfirmDialog';
import { GatePanel } from '../../components/parent/GatePanel';
import { Spoken } from '../../components/parent/Spoken';
import { labels, pictures } from '../../content/labels';
import { closeGate, useGateOpen } from '../../state/gate';
import { useProfiles } from '../../state/profiles';
import { repairDamaged, retrySaving } from '../../state/savedData';
import { useSaved, type Fault } from '../../state/store';
import { colours } from '../../theme';

/** It has a gate of its own, since there may be no Home to reach one from. */
export function RecoveryScreen({ onPostpone }: { onPostpone: () => void }): JSX.Element {
  const faults = useSaved((state) => state.faults);
  const profiles = useProfiles();
  const gateOpen = useGateOpen();
  const [atGate, setAtGate] = useState(false);
  const unreadable = faults.some(({ cause }) => cause === 'unreadable');
  const damaged = faults.some(({ cause }) => cause === 'damaged');

  function leaveGate(): void {
    setAtGate(false);
    closeGate();
  }

  function describe({ kind, childId }: Fault): string {
    const group = labels.parent[kind === 'profilesCopy' ? 'profiles' : kind];
    const child = profiles.find(({ id }) => id === childId);
    return child ? `${group}: ${child.name}` : group;
  }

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
      <Label testID="recovery-faults" size="caption" colour={colours.inkSoft}>
        {faults.map(describe).join('\n')}
      </Label>
    </>
  );
  // With the list restored from its copy, nothing is lost.
  const onlyTheList = faults.length === 1 && faults[0].kind === 'profiles' && profiles.length > 0;
  return (
    <Screen testID="recovery">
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
          effect={onlyTheList ? labels.parent.restoreEffect : labels.parent.repairEffect}
          onConfirm={repairDamaged}
          onClose={leaveGate}
        />
      )}
    </Screen>
  );
}
