const NATIVE_CHECKS = '<rootDir>/test/native/';

function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/**/*.test.ts?(x)'],
    testPathIgnorePatterns: [NATIVE_CHECKS],
    modulePathIgnorePatterns: ['<rootDir>/build/'],
    transform: { '\\.mjs$': 'babel-jest' },
    setupFiles: ['<rootDir>/test/support/mocks.js'],
    setupFilesAfterEnv: ['<rootDir>/test/support/console-guard.js'],
    transformIgnorePatterns: [
      '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@shopify/flash-list|lucide-react-native|react-error-boundary))',
    ],
  };
}

const nativeChecksProject = {
  displayName: 'native',
  testEnvironment: 'node',
  testMatch: [`${NATIVE_CHECKS}*.test.ts`],
  modulePathIgnorePatterns: ['<rootDir>/build/'],
};

module.exports = {
  projects: [createPhoneProject('ios'), createPhoneProject('android'), nativeChecksProject],
  testTimeout: 180_000,
};
