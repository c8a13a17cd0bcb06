const ES_MODULE_PACKAGES = ['flatbush', 'flatqueue'];
const REACT_NATIVE_PACKAGES = [
  '[^/]*react-native[^/]*',
  '@react-navigation',
  '@shopify',
  '@dr.pogodin',
];

function createProject(displayName, testMatch, transformedPackages = []) {
  const packagePattern = [...ES_MODULE_PACKAGES, ...transformedPackages].join(
    '|',
  );
  return {
    displayName,
    testMatch,
    modulePathIgnorePatterns: ['<rootDir>/build/'],
    transformIgnorePatterns: [`/node_modules/(?!(${packagePattern})/)`],
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    createProject('unit', [
      '<rootDir>/__tests__/!(native|backend)/**/*.test.js',
    ]),
    {
      ...createProject(
        'native',
        ['<rootDir>/__tests__/native/**/*.test.js'],
        REACT_NATIVE_PACKAGES,
      ),
      preset: '@react-native/jest-preset',
    },
    createProject('backend', ['<rootDir>/__tests__/backend/**/*.test.js']),
    createProject('e2e', ['<rootDir>/e2e/**/*.test.js']),
  ],
};
