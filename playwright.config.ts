import { execFileSync } from 'node:child_process';

import { defineConfig } from '@playwright/test';

import { PHONE_VIEWPORT } from './e2e/support/display';
import { getServerUrl, SERVER_URL, WORKER_COUNT } from './e2e/support/server-url';

const chromiumPath =
  process.env.CHROMIUM_PATH ??
  execFileSync('sh', ['-c', 'command -v chromium || command -v chromium-browser || command -v google-chrome || true'])
    .toString()
    .trim();
if (!chromiumPath) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');

export default defineConfig({
  workers: WORKER_COUNT,
  fullyParallel: true,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: SERVER_URL,
    viewport: PHONE_VIEWPORT,
    locale: 'en-US',
    timezoneId: 'America/New_York',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: chromiumPath, args: ['--disable-gpu'] },
  },
  projects: [
    { name: 'tests', testDir: 'e2e/tests' },
    { name: 'screens', testDir: 'e2e/screens', timeout: 400_000 },
    { name: 'benchmarks', testDir: 'e2e/benchmarks', timeout: 400_000 },
  ],
  webServer: Array.from({ length: WORKER_COUNT }, (_, workerIndex) => ({
    command: 'exec node server/dist/dev/e2e-main.js',
    url: `${getServerUrl(workerIndex)}/health`,
    env: { PORT: new URL(getServerUrl(workerIndex)).port },
    timeout: 180_000,
    gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 } as const,
  })),
});
