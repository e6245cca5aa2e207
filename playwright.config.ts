import { defineConfig } from '@playwright/test';

import { getLaunchOptions } from './dev/tools/chromium';

const PREVIEW_URL = 'http://127.0.0.1:4173';

export default defineConfig({
  fullyParallel: true,
  reporter: 'list',
  timeout: 60_000,
  use: {
    baseURL: PREVIEW_URL,
    launchOptions: getLaunchOptions(),
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-US',
    timezoneId: 'America/New_York',
    actionTimeout: 10_000,
  },
  projects: [
    { name: 'e2e', testDir: 'tests/e2e' },
    { name: 'screenshots', testDir: 'tests/screenshots' },
    { name: 'benchmark', testDir: 'benchmarks', testMatch: '*.spec.ts' },
  ],
  webServer: {
    command: 'serve dist/preview --listen tcp://127.0.0.1:4173 --no-clipboard --no-request-logging',
    url: PREVIEW_URL,
    env: { NO_UPDATE_CHECK: '1' },
  },
});
