import { defineConfig, type PlaywrightTestConfig } from '@playwright/test';

import { findChromium } from './e2e/support/chromium';
import { APP_URL, PHONE_VIEWPORT, PORT_OFFSET } from './e2e/support/environment';

export const testStack = {
  command: 'poetry -C backend run python -m dev.stack.e2e',
  env: {
    CREWLINE_DEV_DATABASE_NAME: 'crewline_e2e',
    CREWLINE_DEV_PORT_OFFSET: String(PORT_OFFSET),
  },
  wait: { stdout: /The test stack is ready/ },
  timeout: 600_000,
  gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
} satisfies PlaywrightTestConfig['webServer'];

export default defineConfig({
  tsconfig: 'e2e/tsconfig.json',
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  workers: 2,
  timeout: 60_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: APP_URL,
    viewport: PHONE_VIEWPORT,
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/Amsterdam',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--disable-background-networking'] },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testIgnore: '**/e2e/screenshots/**', fullyParallel: true },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      // These specs share the seeded firm, so concurrent ones would change each other's screens.
      workers: 1,
      timeout: 120_000,
      use: { deviceScaleFactor: 2, contextOptions: { reducedMotion: 'reduce' } },
    },
  ],
  webServer: testStack,
});
