// A device zone other than the Dutch one exposes any use of the device's local time.
process.env.TZ ??= 'America/New_York';

const UNTRANSPILED_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@shopify/flash-list',
  '@gorhom',
  'lucide-react-native',
  'pbf',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  testMatch: ['**/__tests__/**/*.test.{ts,tsx}'],
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
    '<rootDir>/dev/testing/mockNodeHandles.ts',
    '<rootDir>/dev/testing/reduceRenderCost.ts',
    '<rootDir>/dev/testing/unrefQueryTimers.ts',
  ],
  setupFilesAfterEnv: ['<rootDir>/dev/testing/failOnConsoleOutput.ts'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    `node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`,
  ],
  // Metro resolves both packages to their source; Jest would load their builds.
  moduleNameMapper: {
    '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src',
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      '<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
  // A global is slow to read in Jest's sandbox; these become module variables.
  sandboxInjectedGlobals: ['Array', 'Error', 'Math', 'Object', 'Reflect'],
  // The first test of a file includes the transformation of lazily loaded modules.
  testTimeout: 120000,
};
