import { defineConfig } from '@playwright/test';

import { launchOptions } from './scripts/chromium';

const PORT = Number(process.env.TEST_PORT ?? 8391);

/** Everything that drives the web export: the tests, the benchmark and the README's pictures. */
export default defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 240_000,
  expect: { timeout: 15_000 },
  projects: [
    { name: 'tests', testDir: 'test/browser' },
    { name: 'bench', testDir: 'bench', testMatch: '*.bench.ts', timeout: 1_200_000, workers: 1 },
    { name: 'screenshots', testDir: 'scripts', testMatch: 'screenshots.ts' },
  ],
  use: {
    launchOptions,
    baseURL: `http://127.0.0.1:${PORT}`,
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'Europe/Berlin',
  },
  webServer: {
    command: `serve --no-clipboard --no-request-logging --no-compression --no-port-switching -l tcp://127.0.0.1:${PORT} dev/dist`,
    env: { NO_UPDATE_CHECK: '1' },
    url: `http://127.0.0.1:${PORT}`,
  },
});
