import { defineConfig } from '@playwright/test';

import { findChromium } from './dev/findChromium';
import { getPrintServerPort } from './dev/printProtocol';

const appPort = Number(process.env.DECKLE_PORT ?? 8090);
export const DEV_SERVER_PORT = getPrintServerPort(appPort) + 1;

export default defineConfig({
  testDir: 'e2e/tests',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // The retry only tells a flaky test from a broken one in the report. Both fail the run.
  retries: process.env.CI ? 1 : 0,
  failOnFlakyTests: true,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: `http://localhost:${appPort}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'UTC',
    actionTimeout: 20_000,
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: findChromium() },
    screenshot: 'only-on-failure',
  },
  webServer: [
    {
      command: `tsx scripts/runExpoOffline.ts serve dev/dist --port ${appPort}`,
      cwd: __dirname,
      port: appPort,
    },
    {
      command: `tsx dev/printServer.ts ${appPort}`,
      cwd: __dirname,
      port: getPrintServerPort(appPort),
    },
  ],
});
