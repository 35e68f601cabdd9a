import { launchOptions } from '@benchpot/dev/chromium';
import { defineConfig } from '@playwright/test';
import { availableParallelism } from 'node:os';

export default defineConfig({
  globalSetup: './support/buildWeb.ts',
  outputDir: '../test-results',
  reporter: 'list',
  forbidOnly: true,
  // Each worker runs up to two servers, and PostgreSQL allows 100 connections by default.
  workers: Math.min(3, availableParallelism()),
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    launchOptions,
    actionTimeout: 15_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-IE',
    timezoneId: 'Europe/Amsterdam',
    permissions: ['clipboard-read', 'clipboard-write'],
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'flows', testDir: 'flows' },
    { name: 'production', testDir: 'production', fullyParallel: true },
    { name: 'screens', testDir: 'screens', testMatch: '*.screens.ts' },
  ],
});
