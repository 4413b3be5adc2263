import { defineConfig } from '@playwright/test';
import which from 'which';

import { API_PORT, API_URL, APP_PORT, APP_URL } from './e2e/support/addresses';

const FIRST_BUILD_TIMEOUT_MS = 30 * 60_000;

const TIME_ZONE = 'America/Chicago';
// Tests build records dated today, which must be the browser's today.
process.env.TZ = TIME_ZONE;

const ownServers = [
  { command: `npx tsx scripts/startTestServer.ts ${API_PORT}`, url: `${API_URL}/health` },
  { command: `npx tsx scripts/startTestApp.ts ${APP_PORT} ${API_URL}`, url: APP_URL },
];

export default defineConfig({
  testDir: 'e2e',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  reporter: 'list',
  projects: [
    { name: 'journeys', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: '*.capture.ts', timeout: 600_000 },
    { name: 'bench', testMatch: '*.bench.ts', workers: 1 },
  ],
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-US',
    timezoneId: TIME_ZONE,
    actionTimeout: 20_000,
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') },
  },
  webServer: process.env.E2E_APP_URL
    ? []
    : ownServers.map((server) => ({ ...server, cwd: '..', timeout: FIRST_BUILD_TIMEOUT_MS })),
});
