import { createCrashReporter } from '../crash/crashReporter';
import { watchUncaughtErrors } from '../crash/uncaughtErrors';
import { persistence } from './savedData';
import { changeSettings, getSettings } from './settings';
import { useSaved } from './store';

export const crashReporter = createCrashReporter({
  // Until the profiles are loaded, there is no knowing which names to hide.
  isOn: () => useSaved.getState().status === 'ready' && getSettings().crashReports,
  turn: (crashReports) => changeSettings({ crashReports }),
  edit: (change) => persistence().change({ kind: 'crashes' }, change),
  childNames: () => useSaved.getState().profiles.map(({ name }) => name),
});

/** An effect. */
export function logUncaughtErrors(): () => void {
  return watchUncaughtErrors(async (error) => {
    crashReporter.record(error);
    await persistence().flush();
  });
}
