import {defineConfig} from '@playwright/test';

import {chromiumLaunch} from './scripts/chromium';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: {timeout: 15_000},
  forbidOnly: true,
  reporter: 'list',
  use: {
    viewport: {width: 390, height: 844},
    launchOptions: chromiumLaunch,
    // With no graphics card, each frame of a moving map is dear.
    contextOptions: {reducedMotion: 'reduce'},
    screenshot: 'only-on-failure',
    actionTimeout: 20_000,
  },
});
