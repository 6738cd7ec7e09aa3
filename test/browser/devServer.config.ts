import { defineConfig } from '@playwright/test';

import config from '../../playwright.config';

const baseURL = 'http://localhost:8392';

/** The acceptance tests and one tour against `npm run dev`, where React also reports misuse. */
export default defineConfig({
  ...config,
  outputDir: '../../test-results',
  projects: [{ name: 'dev server', testMatch: /(acceptance|accessibility)\.spec/ }],
  use: { ...config.use, baseURL },
  webServer: { command: `npm run dev -- --port ${new URL(baseURL).port}`, url: baseURL },
});
