import { defineConfig } from '@playwright/test';
import { findChromium } from './e2e/support/findChromium';
import { API_BASE_URL, getServerEnvironment } from './e2e/support/server';

const serverEnvironment = getServerEnvironment();

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  globalSetup: [
    './e2e/support/servePreview.ts',
    './e2e/support/waitForWorker.ts',
  ],
  webServer: serverEnvironment && {
    command: 'npm run --silent dev -- --server-only',
    url: `${API_BASE_URL}/health`,
    env: serverEnvironment,
    // The first run imports the road data.
    timeout: 300_000,
    gracefulShutdown: { signal: 'SIGTERM', timeout: 5000 },
  },
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      // Lets the map use software WebGL on a machine with no GPU.
      args: ['--enable-unsafe-swiftshader'],
    },
  },
  projects: [
    {
      name: 'behaviour',
      testMatch: '*.spec.ts',
      testIgnore: 'accessibility.spec.ts',
    },
    { name: 'accessibility', testMatch: 'accessibility.spec.ts' },
    {
      name: 'screenshots',
      testMatch: 'captureScreenshots.ts',
      use: { deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 1) },
    },
    {
      name: 'benchmark',
      testDir: 'benchmarks/screens',
      testMatch: 'timeFirstRender.ts',
      workers: 1,
    },
  ],
});
