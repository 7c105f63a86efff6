import type { JSX } from 'react';
import { Screen } from '../../components';
import { GatePanel } from '../../components/parent/GatePanel';
import { labels } from '../../content/labels';
import type { ScreenProps } from '../../navigation/routes';

/** It never navigates inwards: the parent's screens exist only while the gate is open. */
export function GateScreen({ navigation }: ScreenProps<'Gate'>): JSX.Element {
  return (
    <Screen title={labels.parent.gate}>
      <GatePanel onWrong={navigation.goBack} />
    </Screen>
  );
}
