import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

const listeners = new Set<(state: AppStateStatus) => void>();

beforeEach(() => {
  AppState.currentState = 'active';
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_event, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
});

/** Sends the app to the background, or brings it back. */
export function moveAppTo(state: AppStateStatus): void {
  AppState.currentState = state;
  act(() => [...listeners].forEach((listener) => listener(state)));
}
