const ESM_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@sentry/react-native',
  '@rnmapbox',
  '@solar-icons',
  '@shopify/flash-list',
  '@gorhom',
  '@reduxjs',
  'immer',
  'react-redux',
  'kdbush',
  'cheap-ruler',
  'tinyqueue',
];

const sharedConfig = {
  modulePathIgnorePatterns: ['<rootDir>/server', '<rootDir>/dev/dist', '<rootDir>/dist'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  transformIgnorePatterns: [
    `/node_modules/(?!${ESM_PACKAGES.join('|')})`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
};

function createPlatformProject(platform, testDirectories) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: testDirectories.map((name) => `<rootDir>/__tests__/${name}/**/*.test.ts?(x)`),
    resolver: 'react-native-worklets/jest/resolver.js',
    transform: { '\\.mjs$': 'babel-jest' },
    moduleNameMapper: {
      ...sharedConfig.moduleNameMapper,
      '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src',
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        '<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable',
      '^@solar-icons/react-native/(.*)$':
        '<rootDir>/node_modules/@solar-icons/react-native/dist/icons/$1.mjs',
    },
    setupFiles: ['react-native-gesture-handler/jestSetup', '@rnmapbox/maps/setup-jest'],
    setupFilesAfterEnv: ['<rootDir>/__tests__/support/setup.ts'],
  };
}

module.exports = {
  maxWorkers: '100%',
  testTimeout: 60_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'domain',
      testMatch: ['<rootDir>/__tests__/{config,domain,i18n,utils}/**/*.test.ts'],
    },
    createPlatformProject('ios', ['acceptance', 'app', 'components', 'hooks', 'services', 'store']),
    createPlatformProject('android', ['acceptance', 'services']),
  ],
};
