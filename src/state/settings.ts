import type { Settings } from '../contracts/records';
import { persistence } from './savedData';
import { useSaved } from './store';

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  return useSaved((state) => state.settings[name]);
}

export function getSettings(): Settings {
  return useSaved.getState().settings;
}

export function changeSettings(changes: Partial<Settings>): void {
  persistence().change({ kind: 'settings' }, (settings) => ({ ...settings, ...changes }));
}
