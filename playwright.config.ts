import { defineConfig } from '@playwright/test';
import { getPorts } from './dev/ports';
import { getChromiumLaunchOptions } from './dev/tooling/chromium';
import { readPortOffset, TEST_PORT_OFFSET } from './dev/tooling/environment';

const portOffset = readPortOffset(TEST_PORT_OFFSET);

export default defineConfig({
  outputDir: `.build/playwright-${portOffset}`,
  tsconfig: './tsconfig.json',
  fullyParallel: true,
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL: `http://localhost:${getPorts(portOffset).app}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-IE',
    timezoneId: 'UTC',
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: getChromiumLaunchOptions(),
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    { name: 'screens', testDir: 'test/screens' },
  ],
});
