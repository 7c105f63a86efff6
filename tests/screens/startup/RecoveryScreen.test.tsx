import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RecoveryScreen } from '../../../src/screens/startup/RecoveryScreen';
import { useSaved } from '../../../src/state/store';
import { encode } from '../../../src/storage/format';
import { createMemoryStore } from '../../support/memoryStore';
import { openScreens } from '../../support/app';
import { format1, sami } from '../../support/format1';
import { openSavedData } from '../../../src/state/savedData';

it('offers a retry and no reset for a failed read, and still opens on the picker', async () => {
  const store = createMemoryStore(format1);
  const settings = { ...JSON.parse(store.values.get('settings')!).data, activeChildId: sami.id };
  store.values.set('settings', encode('settings', settings));
  store.unreadableKeys.add('settings');
  await openSavedData(store);
  await openScreens({ Recovery: RecoveryScreen });
  expect(screen.queryByTestId('recovery-repair')).toBeNull();

  store.unreadableKeys.clear();
  fireEvent.press(screen.getByTestId('recovery-retry'));
  await waitFor(() => expect(useSaved.getState().faults).toEqual([]));
  expect(useSaved.getState().settings).toEqual({ ...settings, activeChildId: null });
});
