const { availableParallelism } = require('node:os');

// These ship ES modules or JSX, which Node cannot require as they are.
const UNTRANSPILED = [
  '(@|jest-)?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@bugsnag',
  '@noble',
  '@reduxjs',
  '@shopify',
  'country-to-currency',
  'immer',
  'react-redux',
];

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  testMatch: ['<rootDir>/__tests__/**/*.test.{js,jsx}'],
  // What lies under the screens is the same on both platforms, so it runs once.
  testPathIgnorePatterns: platform === 'ios' ? [] : ['<rootDir>/__tests__/client/'],
  runtime: '<rootDir>/test-utils/relaunchRuntime.js',
  modulePathIgnorePatterns: ['<rootDir>/dist/'],
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['<rootDir>/test-utils/nativeModules.js'],
  setupFilesAfterEnv: ['<rootDir>/test-utils/betweenTests.js'],
  transformIgnorePatterns: [
    `/node_modules/(?!${UNTRANSPILED.join('|')})`,
    '/node_modules/react-native-(reanimated|worklets)/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
});

module.exports = {
  projects: ['ios', 'android'].map(project),
  maxWorkers: Math.min(4, availableParallelism()),
  // With a cold cache, the first launch in a file compiles the whole app.
  testTimeout: 180_000,
};
