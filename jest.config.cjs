const COMMON_OPTIONS = {
  modulePathIgnorePatterns: ['<rootDir>/build/'],
  // These packages ship only ES modules.
  transformIgnorePatterns: [
    '/node_modules/(?!(flatbush|flatqueue|@?react-native|react-native-url-polyfill)/)',
  ],
};
const STACK_OPTIONS = {
  globalSetup: '<rootDir>/test-utils/global-setup.cjs',
  globalTeardown: '<rootDir>/test-utils/global-teardown.cjs',
  testEnvironment: '<rootDir>/test-utils/stack-environment.cjs',
  setupFilesAfterEnv: ['<rootDir>/test-utils/stack-retries.js'],
};

function createProject(displayName, directory, options) {
  return {
    displayName,
    testMatch: [`<rootDir>/${directory}/**/*.test.js`],
    ...COMMON_OPTIONS,
    ...options,
  };
}

module.exports = {
  testTimeout: 240_000,
  // A browser and the emulators run beside each worker.
  maxWorkers: 2,
  projects: [
    createProject('unit', '__tests__/!(platform|backend)'),
    createProject('platform', '__tests__/platform', {
      preset: '@react-native/jest-preset',
      setupFilesAfterEnv: ['<rootDir>/test-utils/native-module-setup.js'],
    }),
    createProject('backend', '__tests__/backend', STACK_OPTIONS),
    createProject('e2e', 'e2e', STACK_OPTIONS),
  ],
};
