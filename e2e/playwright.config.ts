import { defineConfig } from '@playwright/test';
import { findChromium } from './support/chromium';

export default defineConfig({
  globalSetup: './support/build-server.ts',
  // Next's output is compiled already.
  build: { external: ['**/.next/**'] },
  reporter: 'list',
  forbidOnly: true,
  fullyParallel: true,
  // Each worker runs a server and a database as well as a browser.
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-IN',
    timezoneId: 'Asia/Kolkata',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-background-networking', '--autoplay-policy=no-user-gesture-required'],
    },
  },
});
