import { execFileSync } from 'node:child_process';
import { inProject } from '../paths';

export const PLATFORMS = ['web', 'android', 'ios'] as const;
export type Platform = (typeof PLATFORMS)[number];

/** An export needs no network, and without these Expo tries to use it. */
const OFFLINE = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_NEW_ARCH_COMPAT_CHECK: '1',
  EXPO_NO_DEPENDENCY_VALIDATION: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  EXPO_UNSTABLE_BONJOUR: '0',
};

/** Exports the Expo project in `root`. Its list of thousands of assets is shown only if it fails. */
export function exportApp(platform: Platform, outputDir: string, root = inProject()): void {
  const args = [require.resolve('expo/bin/cli'), 'export', '--platform', platform, '--output-dir', outputDir];
  execFileSync(process.execPath, args, {
    cwd: root,
    env: { ...process.env, ...OFFLINE },
    encoding: 'utf8',
    stdio: 'pipe',
    maxBuffer: 2 ** 26,
  });
}
