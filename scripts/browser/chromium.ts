import type { LaunchOptions } from '@playwright/test';
import which from 'which';

/** Each new window loads these hidden pages beside ours, which takes over a second of a core. */
const ADDRESS_BAR = ['WebUIOmniboxPopup', 'WebUIOmniboxAimPopup'];

/** Our list replaces Playwright's, so this repeats what keeps the browser off the network and automation steady. */
const PLAYWRIGHTS = [
  'AimEnabled',
  'AvoidCorsURLLoaderRestartOnRedirect',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsFirstBalancedModeAutoEnable',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
  'ThirdPartyStoragePartitioning',
];

/** The system's Chromium, or the browser that CHROMIUM names. */
export const CHROMIUM: LaunchOptions = {
  executablePath: which.sync(process.env.CHROMIUM ?? 'chromium'),
  args: [
    '--disable-quic',
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-sync',
    `--disable-features=${[...ADDRESS_BAR, ...PLAYWRIGHTS].join()}`,
  ],
};

/** A journey's page lives for seconds, too few to repay compiling every script ahead or optimising any. */
const LESS_COMPILING = '--js-flags=--max-lazy --no-turbofan --no-maglev --min-semi-space-size=32';

/** Chromium's headless shell, if HEADLESS_SHELL names it. It opens a page with less work, but can't install an app. */
export const LIGHT_CHROMIUM: LaunchOptions = process.env.HEADLESS_SHELL
  ? { executablePath: which.sync(process.env.HEADLESS_SHELL), args: [...CHROMIUM.args!, LESS_COMPILING] }
  : CHROMIUM;
