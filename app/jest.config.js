const ESM_PACKAGES = [
  'lucide-react-native',
  '@shopify/flash-list',
  '@gorhom',
  'p-limit',
  'yocto-queue',
  '@sentry',
  '@rapideditor',
];

function createProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [packagePattern, ...otherPatterns] = preset.transformIgnorePatterns;
  const { watchPlugins, ...projectOptions } = preset;
  return {
    ...projectOptions,
    testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
    resolver: 'react-native-worklets/jest/resolver.js',
    transform: {
      '\\.zip$': '<rootDir>/test/support/archiveTransformer.js',
      ...preset.transform,
      '\\.mjs$': preset.transform['\\.[jt]sx?$'],
    },
    transformIgnorePatterns: [packagePattern.replace('.pnpm', ESM_PACKAGES.join('|')), ...otherPatterns],
    moduleNameMapper: {
      '\\.css$': '<rootDir>/test/support/nativeStylesheet.ts',
      '^@/(.*)$': '<rootDir>/src/$1',
      // The Node build sends real requests; React Native's XMLHttpRequest needs the native layer.
      '^axios$': require.resolve('axios'),
    },
    setupFilesAfterEnv: ['<rootDir>/test/support/nativeMocks.ts', '<rootDir>/test/support/failOnDiagnostics.ts'],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  globalSetup: '<rootDir>/test/support/startSampleServer.js',
  globalTeardown: '<rootDir>/test/support/stopSampleServer.js',
  testTimeout: 120_000,
  maxWorkers: 2,
};
