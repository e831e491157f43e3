import path from 'node:path';

import { defineConfig } from '@playwright/test';
import which from 'which';

import { API_PORT, API_URL, APP_PORT, APP_URL } from './e2e/support/addresses';

function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    ['chromium', 'chromium-browser']
      .map((name) => which.sync(name, { nothrow: true }))
      .find(Boolean);
  if (!executablePath) throw new Error('Chromium is not on PATH, and CHROMIUM_PATH is not set.');
  return executablePath;
}

export default defineConfig({
  testDir: path.join(__dirname, 'e2e'),
  testMatch: '*.spec.ts',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  retries: process.env.CI ? 1 : 0,
  timeout: 240_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: APP_URL,
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    contextOptions: { reducedMotion: 'reduce' },
    // A new context opens a browser window and compiles the app again, which outlasts most tests.
    reuseContext: true,
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--autoplay-policy=no-user-gesture-required',
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-gpu',
        '--disable-sync',
      ],
    },
  },
  webServer: [
    {
      command: `npm run serve --workspace dev -- --port ${APP_PORT}`,
      cwd: __dirname,
      url: APP_URL,
    },
    {
      command: 'npm run dev:ephemeral --prefix server',
      cwd: __dirname,
      url: `${API_URL}/dev/ready`,
      env: { PORT: String(API_PORT), CONTENT_PACK_DIRECTORY: path.join(__dirname, 'e2e/pack') },
      gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
    },
  ],
});
