import { defineConfig } from '@playwright/test';

import baseConfig, { testStack } from '../../playwright.config';
import { findChromium } from '../support/chromium';
import { MICROPHONE_PATH } from './audio';

/** `npm run test:calls` runs this inside a network namespace. */
export default defineConfig({
  ...baseConfig,
  tsconfig: '../tsconfig.json',
  outputDir: '../../test-results',
  // The tests share one customer phone and one call controller.
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 30_000 },
  projects: [{ name: 'sip', testMatch: '*.sip.ts' }],
  use: {
    ...baseConfig.use,
    actionTimeout: 30_000,
    permissions: ['microphone'],
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-background-networking',
        '--use-fake-device-for-media-stream',
        `--use-file-for-fake-audio-capture=${MICROPHONE_PATH}`,
      ],
    },
  },
  webServer: {
    ...testStack,
    cwd: '../..',
    command: 'poetry -C backend run python -m dev.sip.stack',
  },
});
