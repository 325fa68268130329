import { defineConfig } from '@playwright/test';

import { getChromiumLaunchOptions } from './dev/chromium';

const PORT = 8090;

export default defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    launchOptions: getChromiumLaunchOptions(),
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 15_000,
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.js' },
    {
      name: 'screenshots',
      testDir: 'e2e',
      testMatch: 'screenshots.js',
      use: { deviceScaleFactor: 2 },
    },
    { name: 'benchmark', testDir: 'benchmarks', testMatch: 'preview.js', timeout: 600_000 },
  ],
  webServer: { command: `sirv dev/dist --host 127.0.0.1 --port ${PORT} --quiet`, port: PORT },
});
