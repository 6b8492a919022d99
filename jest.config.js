/**
 * Two projects: "logic" runs in plain Node, and "app" loads the React Native environment, which
 * takes longer to start.
 */
const expoPreset = require('jest-expo/jest-preset');

const LOGIC_DIRECTORIES = [
  'dev',
  'engine',
  'i18n',
  'plugins',
  'scripts',
  'services/gateway',
  'store',
  'utils',
  '__tests__/network',
  '__tests__/properties',
].map((directory) => `<rootDir>/${directory}/`);

/** Name prefixes of the packages that ship ES modules or JSX. */
const TRANSFORMED_PACKAGES = [
  '@expo',
  '@noble',
  '@react-native',
  '@react-navigation',
  '@reduxjs',
  'culori',
  'expo',
  'immer',
  'make-plural',
  'react-error-boundary',
  'react-native',
  'react-redux',
  'reanimated-color-picker',
  'redux-remember',
  'standard-navigation',
  'toastify-react-native',
];

const transformOptions = {
  transform: expoPreset.transform,
  transformIgnorePatterns: [
    `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
};

module.exports = {
  // The first test of a file also pays for Babel on a cold cache.
  testTimeout: 120_000,
  projects: [
    {
      ...transformOptions,
      displayName: 'logic',
      testMatch: LOGIC_DIRECTORIES.map((directory) => `${directory}**/*.test.js`),
    },
    {
      ...transformOptions,
      displayName: 'app',
      preset: 'jest-expo',
      resolver: 'react-native-worklets/jest/resolver.js',
      setupFiles: ['react-native-gesture-handler/jestSetup.js'],
      setupFilesAfterEnv: ['<rootDir>/jest.setup.js'],
      testMatch: ['<rootDir>/**/*.test.js'],
      testPathIgnorePatterns: [
        '/node_modules/',
        '<rootDir>/__tests__/interop/',
        ...LOGIC_DIRECTORIES,
      ],
    },
  ],
};
