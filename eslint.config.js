const js = require('@eslint/js');
const reactHooks = require('eslint-plugin-react-hooks');
const globals = require('globals');

const DEVICE_LIBRARIES = [
  '@dr.pogodin/react-native-fs',
  '@env',
  '@react-native-async-storage/async-storage',
  '@react-native-community/netinfo',
  '@react-native-documents/picker',
  '@rnmapbox/maps',
  '@sayem314/react-native-keep-awake',
  '@sentry/react-native',
  'react-native-blob-util',
  'react-native-date-picker',
  'react-native-device-info',
  'react-native-geolocation-service',
  'react-native-keychain',
  'react-native-localize',
  'react-native-nitro-image',
  'react-native-notify-kit',
  'react-native-pdf',
  'react-native-permissions',
  'react-native-share',
  'react-native-video',
  'react-native-view-shot',
  'react-native-vision-camera',
];

/** The directories that each layer under `src/` must not import. */
const FORBIDDEN_LAYERS = {
  screens: ['navigation'],
  hooks: ['navigation', 'screens'],
  components: ['navigation', 'screens', 'redux', 'sync', 'api'],
  redux: ['navigation', 'screens', 'hooks', 'components'],
  sync: ['navigation', 'screens', 'hooks', 'components'],
  api: ['navigation', 'screens', 'hooks', 'components', 'redux', 'sync'],
  domain: [
    'navigation',
    'screens',
    'hooks',
    'components',
    'redux',
    'sync',
    'api',
  ],
};

const DEV_PATTERN = {
  regex: '(^|/)dev/',
  message: 'Release code must not import dev/.',
};

const DEVICE_PATTERN = {
  group: [...DEVICE_LIBRARIES, '@services/*', '**/services/*'],
  message: 'Device capabilities arrive through the services object.',
};

const restrictImports = (files, patterns) => ({
  files,
  ignores: ['**/*.test.js'],
  rules: {'no-restricted-imports': ['error', {patterns}]},
});

module.exports = [
  {
    ignores: [
      '.dev/',
      'android/',
      'build/',
      'ios/',
      'server/target/',
      'test-results/',
    ],
  },
  js.configs.recommended,
  {
    languageOptions: {
      globals: {...globals.node, ...globals.browser},
      parserOptions: {ecmaFeatures: {jsx: true}},
    },
    rules: {
      curly: 'error',
      eqeqeq: ['error', 'smart'],
      'no-unused-vars': ['error', {ignoreRestSiblings: true}],
      'prefer-const': 'error',
    },
  },
  {
    files: ['src/**/*.js', 'dev/**/*.js'],
    plugins: {'react-hooks': reactHooks},
    rules: {
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
    },
  },
  {
    files: ['**/*.test.js', 'dev/testing/**/*.js'],
    languageOptions: {globals: globals.jest},
  },
  restrictImports(['src/**/*.js'], [DEV_PATTERN, DEVICE_PATTERN]),
  restrictImports(['index.js', 'src/services/**/*.js'], [DEV_PATTERN]),
  ...Object.entries(FORBIDDEN_LAYERS).map(([layer, forbiddenLayers]) =>
    restrictImports(
      [`src/${layer}/**/*.js`],
      [
        DEV_PATTERN,
        DEVICE_PATTERN,
        {
          group: forbiddenLayers.map(name => `@${name}/*`),
          message: `src/${layer}/ must not import this layer.`,
        },
      ],
    ),
  ),
];
