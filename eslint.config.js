const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

// Each list runs from the top down. A directory imports only from the ones below it.
const ENTRY_LAYERS = ['test', 'dev', 'release'];
const APP_LAYERS = [
  'app',
  'components',
  'hooks',
  'context',
  'sync',
  'stores',
  'firebase',
  'device',
  'constants',
];
const SERVER_LAYERS = ['scripts', 'functions'];
const SHARED_LAYERS = ['content', 'domain'];

const TEST_FILES = ['test/**', '**/__tests__/**'];

function restrictUpwardImports(layers, forbiddenLayers) {
  return layers
    .map((layer, index) => ({
      target: layer,
      from: [...forbiddenLayers, ...layers.slice(0, index)],
    }))
    .filter((zone) => zone.from.length > 0);
}

const zones = [
  ...restrictUpwardImports(ENTRY_LAYERS, []),
  ...restrictUpwardImports(APP_LAYERS, [...ENTRY_LAYERS, ...SERVER_LAYERS]),
  ...restrictUpwardImports(SERVER_LAYERS, [...ENTRY_LAYERS, ...APP_LAYERS]),
  ...restrictUpwardImports(SHARED_LAYERS, [...ENTRY_LAYERS, ...APP_LAYERS, ...SERVER_LAYERS]),
];

module.exports = defineConfig([
  globalIgnores([
    '**/dist',
    '.cache',
    'test-results',
    '**/.expo',
    '**/expo-env.d.ts',
    '**/generated',
    '**/functions/lib',
  ]),
  expoConfig,
  {
    rules: {
      // The type checker covers these, and they parse every imported package.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: [...APP_LAYERS, ...SHARED_LAYERS].map((layer) => `${layer}/**/*.{ts,tsx}`),
    ignores: ['firebase/**', ...TEST_FILES],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [{ regex: '^@?firebase', message: 'Only firebase/ imports the Firebase SDK.' }],
        },
      ],
    },
  },
]);
