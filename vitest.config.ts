import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('app/src', import.meta.url)) } },
  test: {
    include: ['{core,api,dev}/**/*.test.ts', 'app/src/**/*.test.ts'],
    setupFiles: ['dev/testing/seedPropertyTests.ts'],
    // Each test server opens up to 16 connections, and PostgreSQL allows 100 by default.
    maxWorkers: 3,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 15_000 } },
  },
});
