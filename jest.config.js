const { transformIgnorePatterns } = require('jest-expo/jest-preset');

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/jest-setup.ts'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
    modulePathIgnorePatterns: ['<rootDir>/server', '<rootDir>/dev/dist', '<rootDir>/dist'],
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', '(?!(gifted-charts-core|'),
    ),
    fakeTimers: { enableGlobally: true, doNotFake: ['nextTick', 'queueMicrotask'] },
  };
}

// Components run as both platforms. Tests without JSX do not depend on the platform, and run once.
module.exports = {
  testTimeout: 60_000,
  projects: [
    createProject('ios', ['**/__tests__/**/*.test.{ts,tsx}']),
    createProject('android', ['**/__tests__/**/*.test.tsx']),
  ],
};
