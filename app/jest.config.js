/** Packages that publish ES modules or untranspiled source for React Native. */
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@formatjs',
  '@reduxjs',
  'react-redux',
  'immer',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  // Vitest runs the *.test.ts files, which do not import React Native.
  testMatch: ['<rootDir>/src/**/*.test.tsx'],
  transformIgnorePatterns: [`node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
  // Lazy screens use import(), which Jest's CommonJS runtime cannot execute.
  transform: {
    '^.+\\.(js|ts|tsx)$': ['babel-jest', { plugins: ['@babel/plugin-transform-dynamic-import'] }],
  },
  globalSetup: './test/startServer.mjs',
  globalTeardown: './test/stopServer.mjs',
  testTimeout: 120_000,
};
