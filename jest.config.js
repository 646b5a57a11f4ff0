const androidPreset = require('jest-expo/android/jest-preset');

const shared = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/.cache', '<rootDir>/android'],
};

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...shared,
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['**/*.test.ts'],
    },
    {
      ...shared,
      displayName: 'screens',
      preset: 'jest-expo/android',
      testMatch: ['**/*.test.tsx'],
      // The bottom sheet's worklets need Babel, like those of the libraries that the preset lists.
      transformIgnorePatterns: androidPreset.transformIgnorePatterns.map(
        (pattern) => `${pattern}(?!@gorhom)`,
      ),
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/dev/testing/setup-screen-tests.js'],
    },
  ],
};
