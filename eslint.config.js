const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const jestPlugin = require('eslint-plugin-jest');
const globals = require('globals');

const TEST_FILES = ['**/__tests__/**', 'jest.setup.js'];
const TOOLING_FILES = ['dev/**', 'e2e/**', 'plugins/**', 'scripts/**', '*.config.js'];

const DEV_IMPORTS = {
  regex: '^[./]+/dev/',
  message: 'Production code must not import from dev/.',
};
const IMPURE_IMPORTS = {
  regex: '^(react|expo|@react|@expo|@reduxjs)|/(services|store)/',
  message: 'engine/ must not import React, React Native, Redux or services/.',
};

module.exports = defineConfig([
  { ignores: ['dist/', 'android/', 'ios/', 'coverage/', 'test-results/', '**/.expo/'] },
  expoConfig,
  {
    rules: {
      eqeqeq: 'error',
      'import/order': ['error', { alphabetize: { order: 'asc', caseInsensitive: true } }],
      'no-nested-ternary': 'error',
      'no-shadow': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  {
    ignores: [...TEST_FILES, ...TOOLING_FILES],
    rules: {
      // A log statement could leak the security code or the psk.
      'no-console': 'error',
      'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS] }],
    },
  },
  {
    files: ['engine/**'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS, IMPURE_IMPORTS] }] },
  },
  { files: [...TEST_FILES, ...TOOLING_FILES], languageOptions: { globals: globals.node } },
  { files: TEST_FILES, ...jestPlugin.configs['flat/recommended'] },
]);
