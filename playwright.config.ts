import { defineConfig } from '@playwright/test';

import {
  API_URL,
  EXTERNAL_PREVIEW_URL,
  INBOX_URL,
  PORTS,
  PREVIEW_URL,
} from './e2e/support/environment';
import { findChromium } from './e2e/support/find-chromium';

const inboxServer = {
  command: `maildev --ip 127.0.0.1 --web-ip 127.0.0.1 --smtp ${PORTS.smtp} --web ${PORTS.inbox} --silent`,
  url: INBOX_URL,
};

const apiServer = {
  command: 'node dev/run-python.js -m dev',
  url: `${API_URL}/health`,
  timeout: 180_000,
  // The server drops its temporary database when it is asked to stop.
  gracefulShutdown: { signal: 'SIGTERM', timeout: 15_000 } as const,
  env: {
    DEV_HOST: '127.0.0.1',
    DEV_API_PORT: String(PORTS.api),
    DEV_GATEWAY_PORT: String(PORTS.gateway),
    DEV_SMTP_PORT: String(PORTS.smtp),
    DEV_START_TIME: '12:00',
    DEV_TEMPORARY_DATABASE: '1',
    DEV_SIMULATE_WAITS: '0',
  },
};

const previewServer = {
  command: `sirv dev/dist --single --quiet --host 127.0.0.1 --port ${PORTS.preview}`,
  url: PREVIEW_URL,
};

export default defineConfig({
  // The tests share one resort, and some of them close its rides.
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  forbidOnly: Boolean(process.env.CI),
  // The report lists a test that needed its retry as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    // Not the resort's zone, so that a time shown in the phone's zone fails a test.
    timezoneId: 'America/New_York',
    reducedMotion: 'reduce',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testDir: 'e2e/screenshots', testMatch: '*.screens.ts' },
    {
      name: 'benchmarks',
      testDir: 'e2e/benchmarks',
      testMatch: '*.bench.ts',
      // Hermes interprets its bytecode, as V8 does without its compilers.
      use: { launchOptions: { executablePath: findChromium(), args: ['--js-flags=--jitless'] } },
    },
  ],
  webServer: [inboxServer, apiServer, ...(EXTERNAL_PREVIEW_URL ? [] : [previewServer])],
});
