import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from './e2e/support/chromium';

const BASE_URL = 'http://localhost:8081';

export default defineConfig({
  testDir: 'e2e',
  outputDir: 'build/playwright',
  timeout: 180_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  workers: '75%',
  reporter: 'list',
  use: {
    baseURL: BASE_URL,
    launchOptions: getLaunchOptions(),
    viewport: { width: 390, height: 844 },
    locale: 'en-IE',
    timezoneId: 'Europe/Berlin',
    actionTimeout: 20_000,
  },
  projects: [
    { name: 'journeys', testMatch: 'journeys/*.spec.ts' },
    { name: 'accessibility', testMatch: 'accessibility.spec.ts' },
    { name: 'screenshots', testMatch: 'screenshots.spec.ts', use: { deviceScaleFactor: 2 } },
  ],
  webServer: {
    command: 'npm run dev -- --port 8081',
    url: BASE_URL,
    reuseExistingServer: !process.env.CI,
    timeout: 180_000,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
  },
});
