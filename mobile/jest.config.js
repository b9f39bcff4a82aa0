const ES_MODULE_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'supercluster',
  'kdbush',
  'immer',
  'react-redux',
  '@reduxjs',
  'geodesy',
  'p-',
  'yocto-queue',
  'stemmer',
];

/** Adds the React Compiler, which the presets leave out, so that tests run the components that ship. */
function getTransform(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  const [pattern, [transformer, options]] = Object.entries(transform).find(([, value]) => value[1]?.caller);
  return {
    [pattern]: [transformer, { ...options, caller: { ...options.caller, supportsReactCompiler: true } }],
  };
}

module.exports = {
  // The first test of a file also pays for transforming React Native on a cold cache.
  testTimeout: 180_000,
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    transform: getTransform(platform),
    setupFiles: ['react-native-gesture-handler/jestSetup', './test/setup.js'],
    setupFilesAfterEnv: ['./test/setupAfterEnv.js'],
    // The store has no React Native imports and runs under Vitest.
    testPathIgnorePatterns: ['/node_modules/', '<rootDir>/store/'],
    moduleNameMapper: {
      // The prebuilt file's callbacks are not worklets.
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    transformIgnorePatterns: [
      `/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')}))`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  })),
};
