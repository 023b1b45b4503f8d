// These packages ship ES modules or Flow to React Native.
const UNCOMPILED_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@reduxjs',
  'immer',
  'p-limit',
  'react-redux',
  'yocto-queue',
];

const createProject = platform => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: {defaultPlatform: platform, platforms: ['android', 'ios', 'native']},
  testMatch: ['<rootDir>/index.test.js', '<rootDir>/src/**/*.test.js'],
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/src/test/nativeModules.js',
  ],
  transformIgnorePatterns: [
    `node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`,
  ],
});

module.exports = {
  projects: ['android', 'ios'].map(createProject),
  globalSetup: '<rootDir>/src/test/globalSetup.js',
  globalTeardown: '<rootDir>/src/test/globalTeardown.js',
  // The first render in a worker compiles React Native with Babel.
  testTimeout: 300_000,
};
