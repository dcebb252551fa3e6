// Jest runs only what needs React Native's own preset. Vitest runs the rest.
const BUILD_TESTS = 'build\\.test\\.js$';

const onPhone = platform => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: {defaultPlatform: platform, platforms: [platform, 'native']},
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/test/native'],
  // Metro takes this library's source; the build that Jest would take lacks a file.
  moduleNameMapper: {
    '^react-native-nitro-image$': 'react-native-nitro-image/src',
  },
  testPathIgnorePatterns: [BUILD_TESTS],
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/test/native/setup.js',
  ],
  transformIgnorePatterns: [
    'node_modules/(?!.*(react-native|@react-navigation|@gorhom|@shopify|gifted-charts|expo-checkbox|redux|immer|p-limit|yocto-queue|uuid))',
  ],
  clearMocks: true,
});

module.exports = {
  testTimeout: 120_000,
  // On two cores Jest would take one worker, and all else would wait for the bundles.
  maxWorkers: 2,
  projects: [
    onPhone('android'),
    onPhone('ios'),
    {
      displayName: 'build',
      roots: ['<rootDir>/test/native'],
      testRegex: BUILD_TESTS,
    },
  ],
};
