const { transformIgnorePatterns } = require('jest-expo/jest-preset');

/** Packages that ship only ES modules, in addition to those that the preset transforms. */
const ES_MODULE_PACKAGES = 'd3-|internmap';

function createProject(platform) {
  const caller = { name: 'metro', bundler: 'jest', platform };
  const babelTransform = ['babel-jest', { presets: ['babel-preset-expo'], caller }];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src'],
    testMatch: ['**/__tests__/*.test.tsx'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: [
      '<rootDir>/dev/testing/dateLocale.js',
      '<rootDir>/dev/testing/jestSetup.js',
      '<rootDir>/dev/testing/videoMock.js',
    ],
    transform: { '\\.[jt]sx?$': babelTransform, '\\.mjs$': babelTransform },
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES}|`),
    ),
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@core/(.*)$': '<rootDir>/core/src/$1',
      '^@dev/(.*)$': '<rootDir>/dev/$1',
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
      '^axios$': 'axios/dist/browser/axios.cjs',
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    },
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // The default leaves one core idle, which is half of a small CI machine.
  maxWorkers: '100%',
  testTimeout: 120_000,
};
