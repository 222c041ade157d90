import { execFileSync } from 'node:child_process';

import { defineConfig } from '@playwright/test';

import { SERVER_PORT, SERVER_URL } from './e2e/support/server-url';

const chromiumPath =
  process.env.CHROMIUM_PATH ??
  execFileSync('sh', ['-c', 'command -v chromium || command -v chromium-browser || command -v google-chrome || true'])
    .toString()
    .trim();
if (!chromiumPath) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');

export default defineConfig({
  // Every test resets the one database.
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: SERVER_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/New_York',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: chromiumPath, args: ['--disable-gpu'] },
  },
  projects: [
    { name: 'tests', testDir: 'e2e/tests' },
    { name: 'screens', testDir: 'e2e/screens' },
  ],
  webServer: {
    command: 'npm --prefix server run --silent build:dev && exec node server/dist/dev/e2e-main.js',
    url: `${SERVER_URL}/health`,
    env: { PORT: SERVER_PORT },
    timeout: 180_000,
    gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
  },
});
