import { defineConfig } from '@playwright/test';
import { appUrl } from './dev/environment';
import { getLaunchOptions, PHONE_VIEWPORT } from './dev/scripts/browser';

export default defineConfig({
  reporter: 'list',
  workers: 2,
  fullyParallel: true,
  forbidOnly: true,
  expect: { timeout: 20_000 },
  use: {
    baseURL: appUrl,
    viewport: PHONE_VIEWPORT,
    locale: 'vi-VN',
    permissions: ['clipboard-read', 'clipboard-write'],
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: getLaunchOptions(),
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e', timeout: 120_000 },
    { name: 'bench', testDir: 'test/bench', testMatch: '*.bench.ts', timeout: 600_000 },
  ],
});
