const BABEL_PATTERN = '\\.[jt]sx?$';

const sharedConfig = { clearMocks: true, modulePathIgnorePatterns: ['<rootDir>/dist/'] };

function createPhoneProject(platform) {
  const caller = { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true };
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    // The same compiler settings as the bundles, so that re-render counts are the app's.
    transform: { [BABEL_PATTERN]: ['babel-jest', { caller }] },
    testMatch: ['<rootDir>/tests/{acceptance,screens,services/device}/*.test.{ts,tsx}'],
    resolver: 'react-native-worklets/jest/resolver.js',
    // Metro bundles this package's source. Its CommonJS build defeats the worklets Babel plugin.
    moduleNameMapper: {
      '^react-native-gesture-handler$': 'react-native-gesture-handler/src',
      '^react-native-gesture-handler/(ReanimatedSwipeable)$':
        'react-native-gesture-handler/src/components/$1',
    },
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/phoneSetup.ts'],
  };
}

module.exports = {
  // The first render on a cold cache compiles React Native.
  testTimeout: 180_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'node',
      testEnvironment: '<rootDir>/tests/support/timeZoneEnvironment.js',
      testMatch: ['<rootDir>/tests/unit/**/*.test.ts', '<rootDir>/tests/services/*.test.ts'],
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
