// Tests run in a device zone that differs from both UTC and the default home zone.
process.env.TZ = 'America/New_York';

const LOGIC_TESTS = '<rootDir>/{dev,plugins,reports,rules,store,utils}/**/*.test.js';
const PLATFORM_TESTS = '<rootDir>/{components,hooks,screens,services}/**/*.test.js';

const UNCOMPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@gorhom',
  '@shopify',
];

function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [PLATFORM_TESTS],
    setupFilesAfterEnv: ['<rootDir>/dev/testing/setupPlatform.js'],
    transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`],
    moduleNameMapper: { '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src' },
  };
}

module.exports = {
  // The first screen test in a worker also compiles React Native.
  testTimeout: 120_000,
  projects: [
    { displayName: 'logic', testMatch: [LOGIC_TESTS] },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
