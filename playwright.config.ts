import { defineConfig } from '@playwright/test';

import { DEV_PORTS, LOOPBACK_HOST } from './dev/endpoints';
import { SAMPLE_ORIGIN } from './dev/forests/sampleArea';
import { getLaunchOptions } from './test/browser/support/chromium';

export default defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // A test that passes only on its retry is still listed as flaky.
  retries: process.env.CI ? 1 : 0,
  workers: '100%',
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  projects: [
    // These tests replace the one published catalogue, so they run one at a time.
    { name: 'publishing', grep: /@publishes/, workers: 1 },
    { name: 'app', grepInvert: /@publishes/ },
  ],
  use: {
    baseURL: `http://${LOOPBACK_HOST}:${DEV_PORTS.app}`,
    launchOptions: getLaunchOptions(),
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    reducedMotion: 'reduce',
    permissions: ['geolocation'],
    geolocation: { latitude: SAMPLE_ORIGIN.lat, longitude: SAMPLE_ORIGIN.lon, accuracy: 10 },
  },
});
