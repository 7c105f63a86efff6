/** @jest-environment node */
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import type { ExportedConfig } from 'expo/config-plugins';
import withOfflineRelease from '../../plugins/withOfflineRelease';
import { config } from '../support/nativeConfig';

type Element = { $: Record<string, string> };

const { android, ios } = config._internal.modResults;
const { manifest } = android.manifest;

const permissionsIn = (xml: string) =>
  [...xml.matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g)].map(([, name]) => name);

/** What the installed libraries' own manifests ask for, which Gradle merges in. */
function libraryPermissions(): string[] {
  const lock = JSON.parse(fs.readFileSync('package-lock.json', 'utf8'));
  return Object.keys(lock.packages)
    .filter((folder) => folder.startsWith('node_modules'))
    .map((folder) => path.join(folder, 'android/src/main/AndroidManifest.xml'))
    .filter((file) => fs.existsSync(file))
    .flatMap((file) => permissionsIn(fs.readFileSync(file, 'utf8')));
}

async function removedInRelease(): Promise<string[]> {
  const platformProjectRoot = fs.mkdtempSync(path.join(os.tmpdir(), 'release-manifest-'));
  const { mods } = withOfflineRelease({ name: 'app', slug: 'app' }) as ExportedConfig;
  await mods!.android!.dangerous!({ modRequest: { platformProjectRoot } } as never);
  const xml = fs.readFileSync(path.join(platformProjectRoot, 'app/src/release/AndroidManifest.xml'), 'utf8');
  fs.rmSync(platformProjectRoot, { recursive: true });
  return xml
    .split('\n')
    .filter((line) => line.includes('tools:node="remove"'))
    .flatMap(permissionsIn);
}

it('leaves an Android release only the permissions to play sound and vibrate', async () => {
  expect(config.plugins).toContain('./plugins/withOfflineRelease');
  const declared: Element[] = manifest['uses-permission'];
  const nameOf = ({ $ }: Element) => $['android:name'];
  const removed = [
    ...declared.filter(({ $ }) => $['tools:node'] === 'remove').map(nameOf),
    ...(await removedInRelease()),
  ];
  const kept = [...declared.map(nameOf), ...libraryPermissions()].filter((name) => !removed.includes(name));
  expect(new Set(kept)).toEqual(new Set(['android.permission.MODIFY_AUDIO_SETTINGS', 'android.permission.VIBRATE']));
});

it('has no backup and no service on Android', () => {
  const [application] = manifest.application;
  expect(application.$['android:allowBackup']).toBe('false');
  expect(Object.keys(application).sort()).toEqual(['$', 'activity', 'meta-data']);
});

it('has no permission, background mode or entitlement on iOS', () => {
  const allowed = [
    'CADisableMinimumFrameDurationOnPhone',
    'ExpoLocalization_forcesRTL',
    'ExpoLocalization_supportsRTL',
    'LSMinimumSystemVersion',
    'LSRequiresIPhoneOS',
    'NSAppTransportSecurity',
    'RCTMetroPort',
    'UIApplicationSceneManifest',
    'UILaunchStoryboardName',
    'UIRequiredDeviceCapabilities',
    'UIRequiresFullScreen',
    'UIStatusBarStyle',
    'UISupportedInterfaceOrientations',
    'UISupportedInterfaceOrientations~ipad',
    'UIUserInterfaceStyle',
    'UIViewControllerBasedStatusBarAppearance',
  ];
  expect(Object.keys(ios.infoPlist).filter((key) => !key.startsWith('CFBundle') && !allowed.includes(key))).toEqual([]);
  expect(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  expect(ios.entitlements).toEqual({});
});
