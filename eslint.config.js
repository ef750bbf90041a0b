import js from '@eslint/js';
import i18next from 'eslint-plugin-i18next';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'api/test/**', 'app/test/**', 'e2e/**'];
const HERMES_MESSAGE = 'Hermes does not implement this API.';

/** Layers from top to bottom. A directory imports only from itself and from later layers. */
const API_LAYERS = [
  ['routes', 'realtime', 'jobs'],
  ['middleware'],
  ['services'],
  ['repositories', 'adapters'],
  ['lib'],
];
const APP_LAYERS = [
  ['screens'],
  ['features', 'providers'],
  ['components'],
  ['hooks'],
  ['sync'],
  ['services'],
  ['stores'],
  ['adapters'],
  ['lib'],
  ['theme'],
];

const DEV_IMPORTS = {
  regex: '^@shotline/(dev|preview)|^(\\.\\./)+(dev|e2e|bench)/',
  message: 'Shipped code must not import development code.',
};
const API_IMPORTS = {
  regex: '^@shotline/api|^(\\.\\./)+api/|^node:',
  message: 'Phone code must not import server code.',
};
const APP_IMPORTS = { regex: '^@shotline/app|^@/|^(\\.\\./)+app/', message: 'Only the app imports app code.' };
const BARREL_IMPORTS = {
  regex: '^(lucide-react-native|date-fns)$',
  allowTypeImports: true,
  message: 'Import the single module: Metro bundles the whole index.',
};

function restrictImports(files, patterns) {
  return { files, ignores: TEST_FILES, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

function restrictLayers(rootDirectory, layers, basePatterns) {
  return layers.flatMap((layer, layerIndex) =>
    layer.map((directory) => {
      const forbiddenDirectories = layers
        .slice(0, layerIndex + 1)
        .flat()
        .filter((name) => name !== directory);
      const layerPattern = {
        regex: `^(@/|(\\.\\./)+)(${forbiddenDirectories.join('|')})/`,
        message: `${directory}/ must import only from lower layers.`,
      };
      return restrictImports([`${rootDirectory}/${directory}/**`], [...basePatterns, layerPattern]);
    }),
  );
}

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', 'app/android/', 'app/ios/', 'test-results/']),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['app/*.config.*', 'dev/preview/*.config.*', 'app/test/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  {
    files: ['e2e/*.spec.ts'],
    rules: {
      'no-restricted-properties': [
        'error',
        { property: 'reload', message: 'Use restartApp, which waits for the URL.' },
      ],
    },
  },
  restrictImports(['core/**/*.ts'], [DEV_IMPORTS, API_IMPORTS, APP_IMPORTS, BARREL_IMPORTS]),
  restrictImports(['api/**/*.ts'], [DEV_IMPORTS, APP_IMPORTS]),
  restrictImports(['app/index.ts', 'app/{app,src}/**/*.{ts,tsx}'], [DEV_IMPORTS, API_IMPORTS, BARREL_IMPORTS]),
  restrictLayers('api/server', API_LAYERS, [DEV_IMPORTS, APP_IMPORTS]),
  restrictLayers('app/src', APP_LAYERS, [DEV_IMPORTS, API_IMPORTS, BARREL_IMPORTS]),
  {
    files: ['app/src/**/*.{ts,tsx}', 'core/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'formatToParts', 'isWellFormed'].map((property) => ({ property, message: HERMES_MESSAGE })),
        ...[
          'Object.groupBy',
          'Map.groupBy',
          'crypto.randomUUID',
          'Intl.DisplayNames',
          'Intl.RelativeTimeFormat',
          'Intl.ListFormat',
          'Intl.Segmenter',
        ].map((name) => {
          const [object, property] = name.split('.');
          return { object, property, message: HERMES_MESSAGE };
        }),
      ],
      'no-restricted-syntax': ['error', { selector: 'Property[key.name="notation"]', message: HERMES_MESSAGE }],
    },
  },
  {
    files: ['app/src/**/*.{ts,tsx}', 'dev/preview/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['app/src/**/*.tsx'],
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: [
              'label',
              'title',
              'subtitle',
              'message',
              'text',
              'hint',
              'description',
              'placeholder',
              'submitLabel',
              'aria-label',
              'accessibilityLabel',
            ],
          },
          callees: { exclude: ['.*'] },
        },
      ],
    },
  },
);
