import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { getChromiumOptions } from '@shotline/dev/testing/chromium';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  // Four test servers fit in PostgreSQL's default 100 connections.
  workers: Math.min(4, availableParallelism()),
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: { launchOptions: getChromiumOptions(), actionTimeout: 30_000, screenshot: 'only-on-failure' },
});
