const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

// Imports point down this list only.
const LAYERS = [
  ['navigation'],
  ['features'],
  ['components', 'hooks'],
  ['services'],
  ['platform'],
  ['engine'],
  ['constants'],
];
const TESTS = ['**/*.test.{ts,tsx}', '**/testing/**', '**/__mocks__/**', 'e2e/**'];

const zones = LAYERS.slice(1).map((layer, above) => ({
  target: layer.map((folder) => `./${folder}`),
  from: [...LAYERS.slice(0, above + 1).flat(), 'testing', 'e2e', 'bench'].map((folder) => `./${folder}`),
}));

module.exports = defineConfig([
  {
    ignores: [
      'dist/',
      'bench/dist/',
      'public/runtime.js',
      'android/',
      'ios/',
      '.expo/',
      'test-results/',
      'playwright-report/',
    ],
  },
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      'no-restricted-imports': [
        'error',
        { patterns: [{ group: ['@/features/*/*'], message: 'Use the index of the feature.' }] },
      ],
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      'no-console': 'error',
    },
  },
  {
    files: ['engine/**/*.ts'],
    ignores: TESTS,
    rules: {
      'import/no-nodejs-modules': 'error',
      'no-restricted-imports': ['error', { patterns: ['react*', 'expo*', '@expo/*', '@react-*'] }],
      'no-restricted-globals': ['error', 'Buffer', 'WebAssembly', 'crypto', 'process'],
    },
  },
  { files: ['bench/**'], rules: { 'no-console': 'off' } },
]);
