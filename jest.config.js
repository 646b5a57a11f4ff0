const shared = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/.cache', '<rootDir>/android'],
};

module.exports = {
  testTimeout: 120_000,
  // Each screen test file leaves about 100 MB of garbage. Freeing a larger heap than this can take
  // longer than the 500 ms that jest gives a worker to exit.
  workerIdleMemoryLimit: '400MB',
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
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/dev/testing/setup-screen-tests.js'],
    },
  ],
};
