import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { LIGHT_CHROMIUM } from './scripts/browser/chromium';

const port = Number(process.env.E2E_PORT ?? 4173);

export default defineConfig({
  testDir: 'tests/e2e',
  testMatch: '*.journey.ts',
  outputDir: `test-results/${port}`,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: availableParallelism(),
  retries: 0,
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${port}/`,
    viewport: { width: 390, height: 844 },
    screenshot: 'only-on-failure',
    hasTouch: true,
    isMobile: true,
    actionTimeout: 20_000,
    // Only the offline journey wants thousands of files cached.
    serviceWorkers: 'block',
    launchOptions: LIGHT_CHROMIUM,
  },
  webServer: {
    command: `npx sirv "${process.env.E2E_DIR ?? 'dist/web'}" --host 127.0.0.1 --port ${port} --etag --quiet`,
    port,
  },
});
