// Calendar rules are tested in a time zone that has daylight saving and is behind UTC.
process.env.TZ = 'America/Chicago';

const UNTRANSPILED_PACKAGES = [
  '@?(jest-)?react-native',
  '@?expo',
  '@react-navigation',
  '@reduxjs',
  '@infinitered',
  'nativewind',
  'immer',
  'react-redux',
  'react-error-boundary',
  'marked',
  'standard-navigation',
];

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    moduleNameMapper: {
      '\\.css$': '<rootDir>/test/emptyModule.ts',
      '^@/(.*)$': '<rootDir>/$1',
      '^@data/(.*)$': '<rootDir>/../data/$1',
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
      '/node_modules/(@react-native/babel-preset|react-native-(reanimated|worklets)/plugin)/',
    ],
  };
}

module.exports = {
  testTimeout: 60_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    createProject('ios', ['**/*.test.ts?(x)']),
    // Pure rules do not depend on the platform, so Android runs only screens and services.
    createProject('android', ['**/*.test.tsx', '**/services/*.test.ts']),
  ],
};
