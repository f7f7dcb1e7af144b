const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

// Each layer may import only from itself and the layers after it.
const LAYERS = ['navigation', 'screens', 'components', 'hooks', 'stores', 'libs', 'constants'];
const ROOT_MODULES = ['App.js', 'i18n.js'];

const importZones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: layer,
    from: LAYERS.slice(0, index + 1),
    message: `Imports point one way: ${LAYERS.join(' → ')}.`
  })),
  {
    target: [...LAYERS, ...ROOT_MODULES],
    from: ['services', 'modules'],
    message: 'Get services from useServices(); only entry points and tests import them.'
  },
  {
    target: [...LAYERS, ...ROOT_MODULES, 'index.js', 'services', 'modules', 'plugins'],
    from: ['dev', 'test', 'scripts'],
    message: 'Production code does not import from dev/, test/ or scripts/.'
  }
];

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'android/', 'ios/', 'test-results/'] },
  expoConfig,
  {
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
      'no-nested-ternary': 'error',
      'no-shadow': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error'
    }
  },
  {
    files: ['libs/**', 'constants/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(@?react|@?expo|@shopify/)',
              message: 'libs/ and constants/ import no React, React Native or Expo.'
            }
          ]
        }
      ]
    }
  },
  {
    files: ['**/*.config.js', 'plugins/**', 'scripts/**', 'test/**'],
    languageOptions: { globals: globals.node }
  },
  // The rule resolves expo-audio to its web build, which has no AudioModule.AudioRecorder.
  { files: ['services/microphone.js'], rules: { 'import/namespace': 'off' } },
  { files: ['test/**'], languageOptions: { globals: globals.jest } }
]);
