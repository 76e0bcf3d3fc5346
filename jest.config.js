/** These do not depend on the platform, so they run once. */
const NODE_DIRECTORIES = ['<rootDir>/test/native/', '<rootDir>/test/stress/'];

function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/**/*.test.ts?(x)'],
    testPathIgnorePatterns: NODE_DIRECTORIES,
    modulePathIgnorePatterns: ['<rootDir>/build/'],
    transform: { '\\.mjs$': 'babel-jest' },
    setupFiles: ['<rootDir>/test/support/mocks.js'],
    setupFilesAfterEnv: ['<rootDir>/test/support/console-guard.js'],
    transformIgnorePatterns: [
      '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@shopify/flash-list|lucide-react-native|react-error-boundary))',
    ],
  };
}

const nodeProject = {
  displayName: 'node',
  testEnvironment: 'node',
  testMatch: NODE_DIRECTORIES.map((directory) => `${directory}*.test.ts`),
  setupFilesAfterEnv: ['<rootDir>/test/support/console-guard.js'],
  modulePathIgnorePatterns: ['<rootDir>/build/'],
};

module.exports = {
  projects: [createPhoneProject('ios'), createPhoneProject('android'), nodeProject],
  testTimeout: 180_000,
};
