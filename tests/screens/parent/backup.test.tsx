import { act, fireEvent, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { AppState, Share } from 'react-native';
import { closeGateInBackground } from '../../../src/components/parent/gateClosers';
import { RestoreScreen } from '../../../src/screens/parent/RestoreScreen';
import { saveBackup } from '../../../src/state/backup';
import { resetProgress } from '../../../src/state/profiles';
import { getProgress, recordGame } from '../../../src/state/progress';
import { useSaved } from '../../../src/state/store';
import { openScreens } from '../../support/app';
import { restart, startWithChild } from '../../support/savedData';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

it("merges what a phone shared, and keeps the gate open behind Android's picker but no longer", async () => {
  const { childId } = await startWithChild();
  recordGame('ball', 9);
  recordGame('cannon', 1);
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await saveBackup();
  resetProgress(childId);
  recordGame('cannon', 5);

  const listen = jest.spyOn(AppState, 'addEventListener');
  closeGateInBackground();
  const moveApp = listen.mock.calls.at(-1)![1];
  useSaved.setState({ gateOpen: true });
  jest.mocked(getDocumentAsync).mockImplementation(async () => {
    moveApp('background');
    return { canceled: false, assets: [{ name: 'a', uri: 'file:///cache/a', lastModified: 0 }] };
  });
  const read = jest.fn(async () => ({ text: async () => share.mock.calls[0][0].message }));
  Object.assign(globalThis, { fetch: read });
  await openScreens({ Restore: RestoreScreen });
  await act(async () => fireEvent.press(screen.getByTestId('backup-pick')));
  fireEvent.press(await screen.findByTestId('naming-save'));
  await screen.findByTestId('done');
  expect(read).toHaveBeenCalledWith('file:///cache/a');
  expect(getProgress().games).toEqual({ ball: 9, cannon: 5 });
  expect(useSaved.getState().gateOpen).toBe(true);
  act(() => moveApp('background'));
  expect(useSaved.getState().gateOpen).toBe(false);
});

it('hands over no backup that lacks a group which could not be read', async () => {
  const { store, childId } = await startWithChild();
  store.unreadableKeys.add(`hurufi:memory:${childId}`);
  await restart(store);
  await expect(saveBackup()).rejects.toThrow('could not be read');
});
