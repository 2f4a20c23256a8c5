import { defineConfig } from '@playwright/test';
import { findProgram } from './scripts/set-up.ts';

export const phone = { viewport: { width: 390, height: 844 }, hasTouch: true, isMobile: true };
export const launchOptions = {
  executablePath: process.env.CHROMIUM_PATH ?? findProgram('chromium', 'google-chrome'),
};

export default defineConfig({
  testDir: 'tests/acceptance',
  fullyParallel: true,
  workers: 3,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: { launchOptions, locale: 'en-US', actionTimeout: 20_000, screenshot: 'only-on-failure' },
  projects: [
    { name: 'phone', testIgnore: 'console/**', use: phone },
    { name: 'console', testMatch: 'console/**/*.spec.ts', use: { viewport: { width: 1280, height: 860 } } },
  ],
});
