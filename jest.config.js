const UNTRANSPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  '@shopify/react-native-skia',
  'dseg',
  'react-error-boundary',
  'reanimated-color-picker',
  'standard-navigation'
];

// Metro bundles Gesture Handler's sources. Jest would load its CommonJS build, in which the Worklets
// Babel plugin does not recognise the gesture callbacks.
const GESTURE_HANDLER_SOURCES = {
  '^(react-native-gesture-handler)$': '$1/src',
  '^(react-native-gesture-handler)/ReanimatedSwipeable$': '$1/src/components/ReanimatedSwipeable',
  '^(react-native-gesture-handler)/jest-utils$': '$1/src/jestUtils'
};

function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/{app,components,dev,hooks,screens,services}/**/*.test.js'],
    testEnvironment: '@shopify/react-native-skia/jestEnv.js',
    resolver: 'react-native-worklets/jest/resolver.js',
    moduleNameMapper: GESTURE_HANDLER_SOURCES,
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: [
      '@shopify/react-native-skia/jestSetup.js',
      '<rootDir>/test/support/setupPlatform.js'
    ],
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
      '/node_modules/(@react-native/babel-preset|react-native-worklets/plugin)/'
    ]
  };
}

module.exports = {
  testTimeout: 120000,
  workerIdleMemoryLimit: '2GB',
  projects: [
    {
      displayName: 'logic',
      testMatch: ['<rootDir>/test/{constants,libs,project,stores}/**/*.test.js']
    },
    createPlatformProject('ios'),
    createPlatformProject('android')
  ]
};
