// Expo's rules, plus the import direction that docs/architecture.md describes.
const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

// A layer imports only from the layers after it.
const LAYERS = [
  'scripts',
  'dev',
  'index.js',
  'src/App.js',
  'src/screens',
  'src/components',
  'src/hooks',
  'src/state',
  'src/studies',
  'src/services',
  'src/rendering',
  'src/analysis',
  'src/color',
  'src/content',
  'src/constants',
];
const TEST_FILES = ['**/*.test.js', 'tests/**'];

const upwardImportZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer,
  from: LAYERS.slice(0, index + 1),
  message: `${layer} may import only from the layers listed after it in eslint.config.js.`,
}));

const serviceImportZone = {
  target: LAYERS.slice(LAYERS.indexOf('src/App.js'), LAYERS.indexOf('src/services')),
  from: 'src/services',
  message: 'Only the entry points import src/services; use the services passed to <App>.',
};

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'dev/public/', 'android/', 'ios/'] },
  expoConfig,
  {
    rules: {
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      curly: ['error', 'multi-line'],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'ImportDeclaration[source.value=/^zod(?!.v3$)/]',
          message: 'Import zod/v3: every other entry point bundles all of the locales.',
        },
      ],
    },
  },
  {
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: [...upwardImportZones, serviceImportZone] }],
    },
  },
  {
    files: ['src/{state,studies,rendering,analysis,color,content,constants}/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(react|react-native.*|expo.*|@expo.*|@shopify/.*)$',
              message: 'This layer runs unchanged in Node; it receives device APIs as arguments.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['scripts/**', 'plugins/**', '**/*.config.js', ...TEST_FILES],
    languageOptions: { globals: globals.node },
  },
  { files: TEST_FILES, languageOptions: { globals: globals.jest } },
]);
