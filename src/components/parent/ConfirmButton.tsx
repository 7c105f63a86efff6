import { useState, type ComponentProps, type JSX } from 'react';
import { Button } from '../Button';
import type { IconName } from '../Icon';
import { ConfirmDialog } from './ConfirmDialog';

interface ConfirmButtonProps extends Omit<ComponentProps<typeof ConfirmDialog>, 'onClose'> {
  icon: IconName;
  testID: string;
}

export function ConfirmButton({ icon, testID, ...dialog }: ConfirmButtonProps): JSX.Element {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button testID={testID} variant="secondary" icon={icon} label={dialog.action} onPress={() => setAsking(true)} />
      {asking && <ConfirmDialog {...dialog} onClose={() => setAsking(false)} />}
    </>
  );
}
