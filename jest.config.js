// Pure modules run in plain Node; `*.phone.test.js` files run under both phone presets.
const TEST_ROOTS = ['src', 'dev', 'scripts', 'plugins', 'tests'];
const PHONE_SETUP_DIRECTORY = '<rootDir>/tests/support/phone/setup';

// Path prefixes of the packages that publish ES modules, JSX, Flow or TypeScript.
const UNTRANSPILED_PACKAGES = [
  '@?expo',
  '@?react-native',
  '@gorhom',
  '@react-navigation',
  '@shopify/(?!react-native-skia/lib/commonjs)',
  'culori',
  'standard-navigation',
];

const sharedConfig = {
  modulePathIgnorePatterns: ['<rootDir>/dev/(dist|public)/'],
  // A global lookup in Jest's sandbox is slow enough to dominate a loop over pixels.
  sandboxInjectedGlobals: ['Math'],
};

function matchTests(suffix) {
  return [`<rootDir>/{${TEST_ROOTS}}/**/*${suffix}`];
}

function createPhoneProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: matchTests('.phone.test.js'),
    resolver: 'react-native-reanimated/jest/resolver',
    moduleNameMapper: {
      // The entry points that Metro picks. Jest's would load a second copy of Reanimated.
      '^(@gorhom/bottom-sheet|react-native-reanimated)$': '$1/src',
      // Needs no transform, unlike the ES module build that Skia's jestSetup names.
      '^@shopify/react-native-skia/lib/module/(.*)': '@shopify/react-native-skia/lib/commonjs/$1',
    },
    transform: {
      '\\.ttf$': `${PHONE_SETUP_DIRECTORY}/fontTransformer.js`,
    },
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
    setupFiles: [
      `${PHONE_SETUP_DIRECTORY}/loadCanvasKit.js`,
      '@shopify/react-native-skia/jestSetup.js',
      'react-native-gesture-handler/jestSetup.js',
    ],
    setupFilesAfterEnv: [`${PHONE_SETUP_DIRECTORY}/index.js`],
    restoreMocks: true,
  };
}

module.exports = {
  testTimeout: 120_000,
  maxWorkers: '100%',
  // Each test file leaves its CanvasKit heap behind in the worker.
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      ...sharedConfig,
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: matchTests('.test.js'),
      testPathIgnorePatterns: ['\\.phone\\.test\\.js$'],
      transformIgnorePatterns: ['/node_modules/(?!culori/)'],
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
