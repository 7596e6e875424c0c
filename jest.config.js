const preset = require('jest-expo/jest-preset');

const ESM_PACKAGES = ['@noble', '@backpackapp-io', '@shopify/flash-list'];

module.exports = {
  preset: 'jest-expo',
  testEnvironment: '<rootDir>/test/environment.js',
  roots: ['<rootDir>'],
  testMatch: ['**/*.test.ts?(x)'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  // The first screen test of a run transforms every route and library.
  testTimeout: 180_000,
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@(dev|test)/(.*)$': '<rootDir>/$1/$2',
  },
  transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${ESM_PACKAGES.join('|')}|`),
  ),
};
