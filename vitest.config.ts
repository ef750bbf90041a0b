import { fileURLToPath } from 'node:url';
import { defaultExclude, defineConfig } from 'vitest/config';

const BUILT_SERVER_TESTS = 'dev/tests/deployment/**/*.test.ts';

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('app/src', import.meta.url)) } },
  test: {
    setupFiles: ['dev/testing/seedPropertyTests.ts'],
    // Each test server opens up to 18 connections, and PostgreSQL allows 100 by default.
    maxWorkers: 3,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 15_000 } },
    projects: [
      {
        extends: true,
        test: {
          name: 'source',
          include: ['{core,api,dev}/**/*.test.ts', 'app/src/**/*.test.ts'],
          exclude: [...defaultExclude, BUILT_SERVER_TESTS],
        },
      },
      {
        extends: true,
        test: { name: 'built', include: [BUILT_SERVER_TESTS], globalSetup: 'dev/testing/buildProductionServer.ts' },
      },
    ],
  },
});
