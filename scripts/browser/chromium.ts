import type { LaunchOptions } from '@playwright/test';
import which from 'which';

/** The system's Chromium, or the browser that CHROMIUM names. */
export const CHROMIUM: LaunchOptions = {
  executablePath: which.sync(process.env.CHROMIUM ?? 'chromium'),
  args: ['--disable-quic', '--disable-background-networking', '--disable-component-update', '--disable-sync'],
};
