const UNTRANSPILED_PACKAGES = [
  '@?react-native[^/]*',
  '@gorhom',
  '@noble',
  '@notifee',
  '@react-navigation',
  '@shopify/flash-list',
  'kdbush',
  'supercluster',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver.js',
  // Metro reads this package's source. Its CommonJS build has broken worklets.
  moduleNameMapper: {'^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src'},
  roots: ['<rootDir>/__tests__', '<rootDir>/dev', '<rootDir>/src'],
  testMatch: ['<rootDir>/__tests__/**/*.test.{js,jsx}'],
  transform: {'\\.(jsx|mjs)$': 'babel-jest'},
  transformIgnorePatterns: [
    `node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`,
  ],
  setupFiles: [
    'react-native-gesture-handler/jestSetup.js',
    '@shopify/flash-list/jestSetup.js',
    '<rootDir>/__tests__/support/mockLibraries.js',
  ],
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/setUpTests.js'],
  // The first test of a file also pays for transforming the screens it renders.
  testTimeout: 60_000,
};
