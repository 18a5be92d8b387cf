module.exports = {
  // The first test compiles the whole app.
  testTimeout: 240_000,
  maxWorkers: 2,
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: ['<rootDir>/tests/**/*.test.tsx'],
    resolver: 'react-native-worklets/jest/resolver',
    moduleNameMapper: { '\\.css$': '<rootDir>/tests/support/empty.js', '^@/(.*)$': '<rootDir>/$1' },
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/tests/support/setup.js'],
  })),
};
